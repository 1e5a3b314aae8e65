<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pawtally</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/preview/preview.css" />
  </head>
  <body>
    <div id="root"><p class="loading">Loading Pawtally…</p></div>
    <script src="/dev/index.bundle?platform=web" defer></script>
  </body>
</html>
