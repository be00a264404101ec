<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <link rel="icon" href="data:," />
    <title>Seamline</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        flex-direction: column;
        /* Unlike `hidden`, this cannot be scrolled to a field that takes focus. */
        overflow: clip;
      }
      * {
        /* A phone keeps the scroll offset when a row moves; a browser follows the row. */
        overflow-anchor: none;
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* A phone draws SVG text in the system font; a browser defaults to serif. */
      svg {
        font-family: Roboto, system-ui, sans-serif;
      }
      input,
      textarea {
        outline: none;
      }

      /* react-native-safe-area-context reads the insets from this element's padding. */
      body > div[style*='safe-area-inset'] {
        padding: 44px 0 24px !important;
      }
      @media (max-height: 600px) {
        body > div[style*='safe-area-inset'] {
          padding: 20px 0 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="app.js"></script>
  </body>
</html>
