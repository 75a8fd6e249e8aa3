<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Lintel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/global.css" />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/canvaskit/canvaskit.js"></script>
    <script src="/filament/filament.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module">
      // React Native Skia reads the `CanvasKit` global when its module loads.
      globalThis.CanvasKit = await CanvasKitInit({ locateFile: name => `/canvaskit/${name}` });
      const script = document.createElement('script');
      // The page's query passes Metro options, such as `dev=false` for a release build.
      script.src = `/dev/preview/main.bundle?platform=web&${location.search.slice(1)}`;
      document.body.append(script);
    </script>
  </body>
</html>
