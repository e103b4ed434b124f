<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cueline</title>
    <link rel="icon" href="/assets/assets/images/logo.svg" />
    <link rel="stylesheet" href="/phone.css" />
    <script defer src="/config.js"></script>
    <script defer src="/bundle.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
