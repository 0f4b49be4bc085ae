<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>Sample glossary</title></head>
<body>
<nav class="pcg-sidebar-nav"><ul class="pcg-letter-nav">
<li><a href="glossary-c.html">C</a></li>
<li><a href="glossary-d.html">D</a></li>
<li><a href="glossary-p.html">P</a></li>
<li><a href="glossary-s.html">S</a></li>
<li><a href="glossary-t.html">T</a></li>
</ul></nav>
<main class="pcg-main" role="main">
<aside class="pcg-publication-summary"><div class="pcg-pub-dates">
<p>Effective: 1/2/25</p>
<p>Change: 1</p>
</div></aside>
</main>
</body>
</html>
