<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="Plan and log a week of mixed sports. Offline, with no account." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F6F4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1013" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="favicon.png" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <style>
      /* The app's background, so that nothing flashes before its script runs. */
      html {
        background: #f6f6f4;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0e1013;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Hybrid Planner needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
