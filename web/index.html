<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Likeness</title>
    <link rel="icon" href="../src/assets/icon.png" />
    <style>
      @font-face {
        font-family: FontAwesome6Free-Solid;
        src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      [role='slider'] {
        touch-action: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
