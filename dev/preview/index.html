<!DOCTYPE html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<link rel="icon" href="data:," />
<style>
  html, body { height: 100%; margin: 0; overflow: hidden; background: #24212a; color-scheme: dark; }
  /* The transform confines fixed-position sheets to the phone-sized body. */
  body { max-width: 430px; margin: 0 auto; transform: translateZ(0); }
  #root { display: flex; height: 100%; }
  input:focus, textarea:focus { outline: none; }
  @font-face { font-family: Inter-Regular; src: url(/assets/src/assets/fonts/Inter-Regular.ttf); }
  @font-face { font-family: Inter-SemiBold; src: url(/assets/src/assets/fonts/Inter-SemiBold.ttf); }
  @font-face { font-family: Inter-Bold; src: url(/assets/src/assets/fonts/Inter-Bold.ttf); }
  @font-face { font-family: BarlowCondensed-Bold; src: url(/assets/src/assets/fonts/BarlowCondensed-Bold.ttf); }
  @font-face { font-family: BarlowCondensed-ExtraBoldItalic; src: url(/assets/src/assets/fonts/BarlowCondensed-ExtraBoldItalic.ttf); }
</style>
<style id="tailwind"></style>
<body data-api-port="%API_PORT%">
<div id="root"></div>
<script src="/dev/preview.bundle?platform=web&dev=%DEV_MODE%"></script>
</body>
