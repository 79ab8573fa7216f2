<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #0d1b2a;
        color: #fff;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #2b8fbb;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Remote Drone needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
