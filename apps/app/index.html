<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Tripspan</title>
    <meta
      name="description"
      content="Cross out the days you can’t go, and find the dates that work for the whole group."
    />
    <meta name="theme-color" content="#FAF7F0" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="When can you go? · Tripspan" />
    <meta
      property="og:description"
      content="Cross out the days you can’t go. It takes twenty seconds."
    />
    <meta property="og:image" content="%ORIGIN%/preview.png" vite-ignore />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <script type="module" src="/web/main.tsx"></script>
  </head>
  <body>
    <noscript>Tripspan needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
