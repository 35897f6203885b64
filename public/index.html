<!doctype html>
<html lang="en">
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

      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }

      /* The pain slider, which sets these variables. */
      input[type='range'] {
        appearance: none;
        position: relative;
        height: 44px;
        margin: 0;
        cursor: pointer;
        touch-action: pan-y;
        background: linear-gradient(to right, var(--thumb) var(--filled), var(--track) 0) center /
          100% 4px no-repeat;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 32px;
        height: 32px;
        border: 3px solid var(--rim);
        border-radius: 50%;
        background: var(--thumb);
      }
    </style>
    <script>
      // A reload keeps nothing of a form, so it leads to Today.
      if (location.pathname.startsWith('/entry/')) history.replaceState(null, '', '/');
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
