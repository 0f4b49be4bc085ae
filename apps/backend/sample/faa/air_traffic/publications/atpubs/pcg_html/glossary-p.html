<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>P - Sample glossary</title></head>
<body>
<main class="pcg-main" role="main"><article class="pcg-content">
<p class="CLASS_12"><b>P</b></p>
<p class="CLASS_14 glossary-term-definition glossary-term-entry" id="PARAGRAPH_PATH"><dfn class="term-name">PARAGRAPH PATH</dfn>- The labels that lead from a section down to one of its paragraphs.</p>
<aside class="glossary-note"><span class="note-label">Note:</span> <span class="note-content">A copied paragraph carries its path in its citation.</span></aside>
</article></main>
</body>
</html>
