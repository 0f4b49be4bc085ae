<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>Sample manual</title></head>
<body>
<nav class="nav-menu"><ul>
<li><a class="nav-link" href="chap_90.html">Chapter 90. Sample Manual</a>
<ul>
<li><a class="nav-link" href="chap90_section_1.html">Section 1. Reading the Manual</a></li>
<li><a class="nav-link" href="chap90_section_2.html">Section 2. Studying</a></li>
</ul>
</li>
<li><a class="nav-link" href="./appendix_90.html">Appendix 90. Sample Abbreviations</a></li>
</ul></nav>
<div class="main-content usa-content" id="main"><main role="main"><article role="article">
<div class="publication-summary"><div class="publication-info-left">
<p><strong>Effective:</strong> 1/2/2025</p>
<p><strong>Change:</strong> Change 1</p>
</div></div>
</article></main></div>
</body>
</html>
