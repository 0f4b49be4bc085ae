<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>S - Sample glossary</title></head>
<body>
<main class="pcg-main" role="main"><article class="pcg-content">
<p class="CLASS_12"><b>S</b></p>
<p class="CLASS_14 glossary-term-definition glossary-term-entry" id="STUDY_TRACK"><dfn class="term-name">STUDY TRACK</dfn>- The sections to read for one certificate, in order.</p>
<p class="CLASS_13 glossary-cross-reference has-see-ref"><span class="cross-ref see-ref"><span class="cross-ref-label">See</span> <a class="glossary-term cross-ref-link" href="glossary-c.html#CONTENT_EDITION">CONTENT EDITION</a></span></p>
</article></main>
</body>
</html>
