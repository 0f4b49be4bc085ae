<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <script>
      // Before the first paint, so that a stored dark theme never starts on a white page.
      document.documentElement.dataset.theme =
        /"theme":"(\w+)"/.exec(localStorage.getItem('preferences'))?.[1] ?? '';
    </script>
    <style>
      [data-theme='light'] {
        color-scheme: light;
      }
      [data-theme='dark'],
      [data-theme='night'] {
        color-scheme: dark;
        background: black;
      }
      /* What the browser draws itself is otherwise bright in any theme. */
      #root * {
        scrollbar-color: var(--grid) transparent;
      }
      #root :focus-visible:not(input, textarea) {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      ::selection {
        color: var(--ink);
        background: var(--selection);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone, a covered screen keeps its layout and so its lists keep their place. */
      div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      [aria-hidden='true'] [data-testid='page'] {
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
