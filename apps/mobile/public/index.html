<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#EEF3F4" />
    <title>Multipush</title>
    <link rel="manifest" href="%APP_PATH%/manifest.webmanifest" />
    <link rel="icon" href="%APP_PATH%/icon-192.png" />
    <link rel="apple-touch-icon" href="%APP_PATH%/icon-maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overscroll-behavior: none;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#eef3f4, #0b1416);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Multipush needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
