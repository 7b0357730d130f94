<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone, a multiline field grows with its text and a scroll bar takes no space. */
      textarea {
        field-sizing: content;
        resize: none;
      }
      /* On a phone, a covered screen keeps its layout. With display: none, FlashList measures each
         row as 0 high, so it mounts all of them and loses the scroll position. */
      #root div[aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      @media (width < 900px) {
        * {
          scrollbar-width: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
