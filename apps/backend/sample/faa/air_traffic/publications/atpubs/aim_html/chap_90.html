<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>Chapter 90. Sample Manual</title></head>
<body>
<div class="main-content usa-content" id="main"><main role="main"><article role="article">
<h1 class="title topictitle1">Chapter 90. Sample Manual</h1>
<div class="chapter-sections"><ol class="book-chapter">
<li class="collapsible-section">
<div class="section-header"><span class="section-number">Section 1. </span><a href="./chap90_section_1.html">Reading the Manual</a></div>
<div class="section-content"><ul class="paragraph-list">
<li><a href="./chap90_section_1.html#90-1-1">90-1-1. About This Sample</a></li>
<li><a href="./chap90_section_1.html#90-1-2">90-1-2. Boxes, Tables and Figures</a></li>
</ul></div>
</li>
<li class="collapsible-section">
<div class="section-header"><span class="section-number">Section 2. </span><a href="./chap90_section_2.html">Studying</a></div>
<div class="section-content"><ul class="paragraph-list">
<li><a href="./chap90_section_2.html#90-2-1">90-2-1. Study Tracks</a></li>
<li><a href="./chap90_section_2.html#90-2-2">90-2-2. Listening</a></li>
</ul></div>
</li>
</ol></div>
</article></main></div>
</body>
</html>
