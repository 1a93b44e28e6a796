<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Stowvolt</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./browser.jsx"></script>
  </body>
</html>
