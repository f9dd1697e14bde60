<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Letterlark</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- The worker of expo-sqlite requires lazy=true. -->
    <script src="/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.routerRoot=app"></script>
  </body>
</html>
