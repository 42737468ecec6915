<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="strict-origin" />
    <title>Chalkbell</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Chalkbell needs JavaScript. Turn it on, then reload this page.</noscript>
    <script type="module" src="./main.js"></script>
  </body>
</html>
