<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>T - Sample glossary</title></head>
<body>
<main class="pcg-main" role="main"><article class="pcg-content">
<p class="CLASS_12"><b>T</b></p>
<p class="CLASS_14 glossary-term-definition glossary-term-entry" id="TEXT_TO_SPEECH"><dfn class="term-name">TEXT TO SPEECH</dfn>- The phone's own voice, which reads a section aloud.</p>
<p class="CLASS_14 glossary-term-definition glossary-term-entry" id="TTS"><dfn class="term-name">TTS</dfn>-</p>
<p class="CLASS_13 glossary-cross-reference has-see-ref"><span class="cross-ref see-ref"><span class="cross-ref-label">See</span> <a class="glossary-term cross-ref-link" href="glossary-t.html#TEXT_TO_SPEECH">TEXT TO SPEECH</a></span></p>
</article></main>
</body>
</html>
