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
        margin: 0;
        overflow: hidden;
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #starting {
        margin: auto;
        text-align: center;
        font:
          800 18px system-ui,
          sans-serif;
      }
      #starting svg {
        animation: starting 1s ease-in-out infinite alternate;
      }
      @keyframes starting {
        to {
          transform: scale(1.12);
        }
      }
      @media (prefers-reduced-motion: reduce) {
        #starting svg {
          animation: none;
        }
      }
      html {
        background: #f8f9fa;
        color: #2e2e2e;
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
    <div id="root">
      <!-- Shows while the scripts download, until the app draws over it. It is the logo of src/theme/logo.js. -->
      <div id="starting" role="progressbar" aria-label="Gluten Free Trip Planner">
        <svg width="76" height="76" viewBox="0 0 100 100" aria-hidden="true">
          <rect width="100" height="100" rx="30" fill="#3F7A1E" />
          <path
            d="M50 13c-16.6 0-29 12.6-29 28.5C21 61 42 80 47.6 85.6a3.4 3.4 0 0 0 4.8 0C58 80 79 61 79 41.5 79 25.6 66.6 13 50 13z"
            fill="#FFFFFF"
          />
          <path d="M64.5 27C47 26 36 33.5 36 44.5 36 51.5 41.5 56 48 56c11.5 0 17.5-12 16.5-29z" fill="#8BC34A" />
          <path
            d="M37 58c3.5-9 9.5-16 18-21.5"
            fill="none"
            stroke="#3F7A1E"
            stroke-width="2.6"
            stroke-linecap="round"
          />
        </svg>
        <p>Gluten Free Trip Planner</p>
      </div>
    </div>
  </body>
</html>
