<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; script-src {{scriptHash}}" />
    <style>{{style}}</style>
  </head>
  <body>
    <div id="map" role="group"></div>
    <div id="overlay">
      <div id="buttons"><button id="zoomIn"></button><button id="zoomOut"></button><button id="fit"></button></div>
      <div id="locator" aria-hidden="true" hidden></div>
      <div id="notice" role="status"></div>
      <div id="footer"><span id="credit"></span></div>
    </div>
    <script>{{script}}</script>
  </body>
</html>
