<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f3f3f8;
      }
      #root {
        display: flex;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0b0e;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
