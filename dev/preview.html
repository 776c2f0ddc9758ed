<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Morrowmark preview</title>
    <link rel="icon" href="/stand-in/image.png" />
    <style>
      body {
        display: flex;
        justify-content: center;
        align-items: flex-start;
        margin: 0;
        background: #d9d4cb;
        color: #25211b;
        font: 14px/1.4 system-ui;
      }
      html {
        scrollbar-width: none;
      }
      #root {
        display: flex;
        position: relative;
        width: 100vw;
        height: 100vh;
        overflow: clip;
        background: #f6f1e7;
      }
      #root:empty::after {
        content: 'Building the preview. The first time takes about a minute.';
        margin: auto;
        padding: 32px;
        text-align: center;
      }
      #panel {
        display: none;
        width: 280px;
        padding: 24px;
      }
      #panel fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin: 0 0 12px;
        border: 1px solid #b5ad9c;
        border-radius: 8px;
      }
      #panel :is(textarea, p) {
        width: 100%;
        margin: 0;
      }
      @media (min-width: 800px) {
        #panel {
          display: block;
        }
      }
      @media (min-width: 600px) {
        #root {
          width: 390px;
          height: min(844px, 100vh - 48px);
          margin: 24px;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" aria-label="Device controls"></aside>
    <script>
      // sqlite-wasm warns that its file system is unavailable, which the preview does not use.
      globalThis.sqlite3ApiConfig = { warn: console.debug };
    </script>
    <script src="/sqlite/sqlite3.js"></script>
    <script src="BUNDLE_PATH" onerror="setTimeout(() => location.reload(), 2000)"></script>
  </body>
</html>
