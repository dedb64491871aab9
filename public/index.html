<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A thumb that slides on the keypad must not leave or reload the game. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: #161638;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: rgba(255, 255, 255, 0.4) transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Game Night needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
