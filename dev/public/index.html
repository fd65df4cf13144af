<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Lampleaf preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #2b323c !important;
      }
      #root {
        display: flex;
        position: relative;
        width: 100%;
        height: 100%;
        overflow: clip;
        user-select: none;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-web colours a switch's thumb teal when it is on, as no phone does. */
      div:has(+ input[role='switch']) {
        background: #fff !important;
      }
      /* On a phone, a screen under another keeps its layout, and so its lists keep their place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A browser would scroll the pager sideways to show a focused element. */
      div:has(> [data-testid='page']) {
        overflow: clip !important;
      }
      /* In a browser, the pager's swipe would also claim the drags that scroll the page. */
      div:has(> [data-testid='page']) {
        touch-action: pan-y !important;
      }
      /* A phone draws no ring round a field in use, and cannot drag a picture out of the page. */
      input,
      textarea {
        outline: none;
      }
      img {
        pointer-events: none;
      }
      /* A browser places a tap within the window, which may be larger than the app. */
      [data-testid='tap-shield'] {
        position: fixed !important;
      }
      /* A desktop window shows the app at the size of a phone. */
      @media (min-width: 500px) and (hover: hover) {
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 20px;
        }
      }
    </style>
    <!-- Metro cannot bundle SQLite's WebAssembly build, so the page imports it. -->
    <script>
      window.sqliteModule = import('/vendor/sqlite/index.mjs');
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
