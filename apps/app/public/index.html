<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <title>Nearby</title>
    <style>
      html, body, #root { height: 100%; margin: 0;
        overscroll-behavior: none; }
      body { overflow: hidden; -webkit-font-smoothing: antialiased; }
      #root { display: flex; }
      #root * { scrollbar-width: thin; -webkit-tap-highlight-color: transparent; }
      :focus-visible { outline: 2px solid var(--highlight); outline-offset: -2px; }
      @font-face { font-family: CormorantGaramond-SemiBold; src: url(/fonts/CormorantGaramond-SemiBold.woff2); }
      @font-face { font-family: PlusJakartaSans-Regular; src: url(/fonts/PlusJakartaSans-Regular.woff2); }
      @font-face { font-family: PlusJakartaSans-SemiBold; src: url(/fonts/PlusJakartaSans-SemiBold.woff2); }
      @font-face { font-family: JetBrainsMono-Medium; src: url(/fonts/JetBrainsMono-Medium.woff2); }
    </style>
  </head>
  <body>
    <noscript>Nearby needs JavaScript. Nearby richiede JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
