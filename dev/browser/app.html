<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foyer</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      main {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      main {
        display: flex;
      }
      /* As on a phone, where nothing shrinks unless told to. */
      svg {
        flex-shrink: 0;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <main></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
