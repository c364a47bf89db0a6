<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#e1e7f2, #050912);
      }
      /* The product has no desktop layout, so a wide window shows it at phone width. */
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      /* A phone's fallback font keeps the weight of the Manrope face; a browser's does not. */
      @font-face {
        font-family: Manrope-Bold;
        src: local('Noto Sans CJK JP Bold'), local('Hiragino Sans W6'), local('Yu Gothic Bold');
        unicode-range: U+3000-9FFF, U+AC00-D7AF, U+FF00-FFEF;
      }
      @font-face {
        font-family: Manrope-SemiBold;
        src: local('Noto Sans CJK JP Bold'), local('Hiragino Sans W6'), local('Yu Gothic Bold');
        unicode-range: U+3000-9FFF, U+AC00-D7AF, U+FF00-FFEF;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A sheet renders outside #root. */
      @media (width > 430px) {
        [aria-modal='true'] div:has(> [role='heading']) {
          width: 100%;
          max-width: 430px;
          align-self: center;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
