<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Tripspan</title>
    <script src="/google-return.js"></script>
  </head>
</html>
