<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FAF6F2" />
    <meta name="color-scheme" content="only light" />
    <meta name="referrer" content="no-referrer" />
    <title>Time Capsule</title>
    <link rel="icon" type="image/svg+xml" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2eff4;
        -webkit-font-smoothing: antialiased;
        /* Hinting would merge the dot of an i into its stem. */
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      input,
      textarea,
      button {
        text-rendering: inherit;
      }
      /* White inside graphite, so that the ring shows on pastel and on the dark Viewer alike. */
      :is([role], button, a):focus-visible {
        outline: 2px solid #26222e;
        outline-offset: 2px;
        box-shadow: 0 0 0 2px #fff;
      }
      :is(input, textarea):focus-visible {
        outline: 2px solid #26222e;
        outline-offset: -1px;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Time Capsule needs JavaScript: it encrypts your memories in this browser.</noscript>
    <div id="root"></div>
  </body>
</html>
