<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data:; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; form-action 'none'"
    />
    <meta name="color-scheme" content="dark light" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0B1026" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FBF7F2" />
    <title>Gradual Sleep Alarm</title>
    <link rel="manifest" href="%BASE%/app.webmanifest" />
    <link rel="icon" href="%BASE%/icon-192.png" />
    <link rel="apple-touch-icon" href="%BASE%/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fbf7f2;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #4552b8;
        outline-offset: 2px;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1026;
        }
        :focus-visible {
          outline-color: #9dabff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>The alarm needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
