<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cueline preview</title>
    <link rel="icon" href="/assets/assets/images/logo.svg" />
    <link rel="stylesheet" href="/desktop.css" />
    <script defer src="/config.js"></script>
    <script defer src="/desktop.js"></script>
  </head>
  <body>
    <aside>
      <h1>Cueline preview</h1>
      <p id="sign-in-hint"></p>
      <button id="add-phone">Add a phone</button>
      <button id="rotate">Rotate</button>
    </aside>
    <main></main>
  </body>
</html>
