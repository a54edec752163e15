<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Dozeline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/assets/dev/browser/page.css" />
    <link rel="stylesheet" href="/assets/dev/browser/quirks.css" />
    <link rel="stylesheet" href="/assets/dev/map/map.css" />
    <link rel="stylesheet" href="/assets/dev/panel/panel.css" />
  </head>
  <body>
    <main id="phone">
      <p id="loading" role="status">
        <strong>Building Dozeline…</strong>
        The first build takes about a minute.
      </p>
    </main>
    <div id="panel"></div>
    <audio id="speaker" loop></audio>
    <script
      async
      src="/dev/main.bundle?platform=web"
      onerror="
        document.getElementById('loading').textContent =
          'The build failed. The terminal shows why.'
      "
    ></script>
  </body>
</html>
