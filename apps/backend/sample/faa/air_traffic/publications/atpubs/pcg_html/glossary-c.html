<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>C - Sample glossary</title></head>
<body>
<main class="pcg-main" role="main"><article class="pcg-content">
<p class="CLASS_12"><b>C</b></p>
<p class="CLASS_14 glossary-term-definition glossary-term-entry" id="CONTENT_EDITION"><dfn class="term-name">CONTENT EDITION</dfn>- One book as it stood on one date. The app holds an edition of each of these:</p>
<ol type="a" class="glossary-sub-list">
<li>The regulations.</li>
<li>The manual.</li>
<li>The glossary.</li>
</ol>
<p class="CLASS_13 glossary-cross-reference has-refer-ref"><span class="cross-ref refer-ref"><span class="cross-ref-label">Refer to</span> <span class="cross-ref-target">14 CFR part 9001</span></span></p>
</article></main>
</body>
</html>
