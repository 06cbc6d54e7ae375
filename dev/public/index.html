<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // The ground that the app last chose, so that no other colour flashes while it loads.
      document.documentElement.style.cssText = localStorage.getItem('dev:ground') ?? '';

      // Held in memory, because a browser asks for its icon again on every change of address.
      fetch('/favicon.png').then(async (icon) => {
        document.querySelector('[rel=icon]').href = URL.createObjectURL(await icon.blob());
      });
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
