<!doctype html>
<html lang="en">
  <head>
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <title>Needlebook preview</title>
  </head>
  <body></body>
</html>
