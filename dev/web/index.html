<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Tuckaphone</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" aria-label="Stand-ins"></aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
