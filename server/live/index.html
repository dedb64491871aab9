<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="{night}" />
    <title>Game Night live</title>
    <link rel="icon" href="{.png}" />
    <link rel="stylesheet" href="{.css}" />
    <script defer src="{.js}"></script>
  </head>
  <body>
    <noscript>Switch on JavaScript to follow a game live.</noscript>
  </body>
</html>
