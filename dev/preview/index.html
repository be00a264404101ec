<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Seamline preview</title>
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100dvh;
        margin: 0;
        background: #dde3ec;
        color: #111827;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        box-sizing: content-box;
        flex: none;
        width: 390px;
        height: min(844px, 100dvh - 40px);
        border: 10px solid #0f172a;
        border-radius: 48px;
        background: #fff;
        box-shadow: 0 20px 50px #0f172a40;
      }
      #control-panel {
        width: 320px;
        max-height: min(864px, 100dvh - 20px);
        overflow-y: auto;
      }
      section {
        display: grid;
        gap: 8px;
        margin-bottom: 12px;
        padding: 14px 16px;
        border-radius: 14px;
        background: #fff;
      }
      h2 {
        margin: 0;
        color: #4b5563;
        font-size: 12px;
        letter-spacing: 0.5px;
        text-transform: uppercase;
      }
      p {
        margin: 0;
        color: #4b5563;
      }
      label,
      form {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 8px;
      }
      form label {
        flex: 1;
      }
      input,
      select,
      button {
        font: inherit;
        accent-color: #2563eb;
      }
      input[type='text'],
      select {
        width: 110px;
        padding: 6px;
        border: 1px solid #9ca3af;
        border-radius: 8px;
      }
      input[type='file'] {
        width: 180px;
      }
      button {
        padding: 8px 12px;
        border: 0;
        border-radius: 8px;
        background: #eff6ff;
        color: #1d4ed8;
        font-weight: 600;
        cursor: pointer;
      }
      button:disabled {
        opacity: 0.5;
      }

      @media (max-width: 800px) {
        iframe {
          width: 100%;
          height: 100%;
          border: 0;
          border-radius: 0;
        }
        #control-panel {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <aside id="control-panel" style="order: 1"></aside>
    <!-- The iframe confines window dimensions and modals to the phone. -->
    <iframe src="phone.html" title="Seamline"></iframe>
  </body>
</html>
