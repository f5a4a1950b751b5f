<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nowtleft</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'Figtree-Regular';
        font-weight: 100 900;
        src: url('/assets/assets/fonts/Figtree-Regular.ttf');
      }
      @font-face {
        font-family: 'Figtree-Medium';
        font-weight: 100 900;
        src: url('/assets/assets/fonts/Figtree-Medium.ttf');
      }
      @font-face {
        font-family: 'Figtree-SemiBold';
        font-weight: 100 900;
        src: url('/assets/assets/fonts/Figtree-SemiBold.ttf');
      }
      @font-face {
        font-family: 'Figtree-Bold';
        font-weight: 100 900;
        src: url('/assets/assets/fonts/Figtree-Bold.ttf');
      }
      @font-face {
        font-family: 'Figtree-ExtraBold';
        font-weight: 100 900;
        src: url('/assets/assets/fonts/Figtree-ExtraBold.ttf');
      }

      html {
        height: 100%;
        background: #22302b;
      }
      /* The transform confines modals, which are fixed, to the column. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
        background: #fff;
        user-select: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* Phones draw neither scroll bars that take space nor input outlines. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }

      /* A covered screen keeps its layout on a phone. Without one, FlashList
         measures every row as empty and mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* react-native-safe-area-context measures the insets on this element. */
      body > div[style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }
      /* The camera cutout and the home indicator. */
      body::before,
      body::after {
        content: '';
        position: fixed;
        left: 50%;
        z-index: 100000;
        transform: translateX(-50%);
        border-radius: 16px;
        pointer-events: none;
      }
      body::before {
        top: 10px;
        width: 104px;
        height: 28px;
        background: #000;
      }
      body::after {
        bottom: 8px;
        width: 134px;
        height: 5px;
        background: #7d8884;
      }

      /* fontScale.ts sets the attribute and both variables. */
      [data-font-scaled] {
        font-size: var(--scaled-font-size) !important;
        line-height: var(--scaled-line-height) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/bundle.js"></script>
  </body>
</html>
