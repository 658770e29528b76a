<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- The app pads for the notch and the home bar itself, and keeps a screen's main button above the keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-180.png" />
    <meta name="apple-mobile-web-app-title" content="GF Trips" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The app's lists scroll, never the page, so a pull must not reload it. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f0f0f;
          color: #f2f2f7;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
