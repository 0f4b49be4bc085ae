<!DOCTYPE html>
<html lang="en">
<head><meta charset="UTF-8"><title>Sample publications</title></head>
<body>
<article id="content" class="content">
<ul>
<li><a href="atpubs/aim_html/index.html">Aeronautical Information Manual (<abbr>AIM</abbr>) Basic with Change 1</a> <small>(<abbr>HTML</abbr>)</small> <small>(effective 1/2/2025)</small></li>
<li><a href="atpubs/pcg_html/index.html">Pilot/Controller Glossary Basic with Change 1</a> <small>(<abbr>HTML</abbr>)</small> <small>(effective 1/2/2025)</small></li>
</ul>
</article>
</body>
</html>
