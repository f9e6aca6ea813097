<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f5f5f4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1c1917" media="(prefers-color-scheme: dark)" />
    <title>Shiftpoints</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      /* The app has its own pull and swipe, so the browser's are turned off. */
      html,
      body {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
        background: var(--color-ground);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
      }
      html {
        font-family: system-ui, sans-serif;
        line-height: 1.5;
        -webkit-text-size-adjust: 100%;
        -webkit-tap-highlight-color: transparent;
      }
      button,
      input,
      textarea {
        color: inherit;
        font: inherit;
      }
      /* Cards are buttons, and browsers centre a button's text. */
      button {
        background: none;
        text-align: start;
        cursor: pointer;
      }
      svg {
        display: block;
      }
      /* React Native's defaults, for View.web.tsx. Any class outweighs them. It is not
         `relative`, since a browser gives every such box a layer of its own to paint. */
      :where(.view) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
      }
      [data-initials]::before {
        content: attr(data-initials);
      }
      .glyph {
        flex-shrink: 0;
        fill: none;
        stroke-width: 2;
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      /* `contain` spares the browser from measuring the content to find these boxes' sizes. */
      .scroller {
        flex: 1 1 0;
        contain: strict;
        overflow: hidden auto;
      }
      .scenes {
        contain: strict;
      }
      .scene {
        position: absolute;
        inset: 0;
        contain: strict;
        background: var(--color-ground);
      }
      /* A screen behind the one in front is neither drawn nor reached, but keeps its layout. */
      .scene[aria-hidden="true"] {
        z-index: -1;
        content-visibility: hidden;
      }
      /* A screen can give the printer a plain page of its own. */
      #printed {
        display: none;
        color: black;
        font: 11pt sans-serif;
      }
      #printed h1 {
        font-size: 16pt;
        font-weight: bold;
      }
      #printed table {
        width: 100%;
        margin-top: 16pt;
        border-collapse: collapse;
      }
      #printed :is(th, td) {
        padding: 3pt 6pt;
        border-bottom: 1px solid #bbb;
        text-align: right;
      }
      #printed :is(th, td):first-child {
        text-align: left;
      }
      @media print {
        :is(html, body):has(#printed) {
          height: auto;
          overflow: visible;
          background: white;
          color-scheme: light;
        }
        body:has(#printed) #root {
          display: none;
        }
        #printed {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Shiftpoints needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
