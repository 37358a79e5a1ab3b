<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>ピンとく</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #dde1e8;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0a0c11;
        }
      }
      @media (min-width: 900px) and (pointer: fine) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
        }
        #root {
          width: 410px;
          height: min(100% - 24px, 880px);
          border-radius: 32px;
          box-shadow: 0 12px 40px #0003;
        }
      }
      * {
        scrollbar-width: thin;
      }

      /* expo-font registers every face as regular; this one is the 700 weight. */
      [style*='ZenMaruGothic-Bold'] {
        font-weight: 700;
        font-synthesis: none;
      }

      /* What the phone's system would draw: its photo picker, its alerts and its notifications. */
      .system {
        box-sizing: border-box;
        width: min(100% - 24px, 386px);
        padding: 16px;
        border: 0;
        border-radius: 20px;
        background: #fff;
        color: #2d3748;
        font:
          15px/1.5 ZenMaruGothic-Medium,
          sans-serif;
        box-shadow: 0 8px 28px #0005;
      }
      .system::backdrop {
        background: #0f12199e;
      }
      .system h2 {
        grid-column: 1 / -1;
        margin: 0;
        font:
          18px ZenMaruGothic-Bold,
          sans-serif;
      }
      dialog.system[open] {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 10px;
      }
      .system button {
        grid-column: 1 / -1;
        min-height: 48px;
        padding: 0;
        border: 2px solid #e2e8f0;
        border-radius: 14px;
        background: #f7fafc;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
      .system button:has(img) {
        grid-column: auto;
        min-height: auto;
        padding-bottom: 4px;
        font-size: 13px;
      }
      .system img {
        display: block;
        width: 100%;
        height: 76px;
        margin-bottom: 4px;
        border-radius: 12px 12px 0 0;
        background: #efe9dc;
        object-fit: contain;
      }
      .notification {
        position: fixed;
        inset: 12px 0 auto;
        margin: auto;
        text-align: left;
        white-space: pre-line;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
