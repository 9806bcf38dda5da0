<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Dayward</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #111;
        color-scheme: dark;
      }
      * {
        scrollbar-width: none;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 480px;
        margin: auto;
        overflow: hidden;
        background: #000;
      }
      /* As on a phone, a covered screen keeps its layout. Without one, its list would draw every row. */
      [aria-hidden='true'][style*='display: none'],
      [style*='z-index: -1'] > [aria-hidden='true'] {
        display: flex !important;
        visibility: hidden;
      }
      #dev-page {
        position: fixed;
        top: 0;
        right: 0;
        width: calc(50% - 260px);
        height: 100%;
        border: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
