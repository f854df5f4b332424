<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rafu</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        font-family: system-ui, sans-serif;
      }
      /* On a wide screen, the preview keeps the width of a large phone. */
      #root {
        display: flex;
        position: relative;
        height: 100%;
        max-width: 440px;
        margin: 0 auto;
        overflow: hidden;
        box-shadow: 0 0 0 1px #8884;
      }
      /* On a phone, text in a row overflows unless it may shrink, and then has no minimum width. */
      :where(#root [dir]) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      /* Focusing an input must not scroll a sheet that is still sliding in. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
