<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>D - Sample glossary</title></head>
<body>
<main class="pcg-main" role="main"><article class="pcg-content">
<p class="CLASS_12"><b>D</b></p>
<p class="CLASS_14 glossary-term-definition glossary-term-entry" id="DEFINITION_SHEET"><dfn class="term-name">DEFINITION SHEET</dfn>- The panel that opens over the reader when you tap a glossary term.</p>
</article></main>
</body>
</html>
