<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="robots" content="noindex" />
    <!-- Android's WebView grants the camera to any origin, so no foreign script or frame may load. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; connect-src ws: wss:; frame-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <title>Chalkbell camera</title>
  </head>
  <body>
    <p hidden>The Chalkbell app uses this page to broadcast. There’s nothing to do here.</p>
    <script type="module" src="./capture.js"></script>
  </body>
</html>
