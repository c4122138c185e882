<!doctype html>
<!-- `npm run content:render` opens this page and injects the bundle of main.tsx. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Question gallery</title>
    <link rel="stylesheet" href="../fonts.css" />
    <style>
      body {
        margin: 0;
        background: gray;
      }
      [role='img'],
      [data-testid^='choice'] {
        break-inside: avoid;
      }
    </style>
  </head>
  <body></body>
</html>
