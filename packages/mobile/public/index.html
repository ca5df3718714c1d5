<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Hanekumi 羽組</title>
    <meta name="description" content="バドミントンクラブの出欠、組み合わせ、記録をひとつに。" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#ffffff" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#1e293b" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f172a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>羽組を使うには JavaScript を有効にしてください。Hanekumi needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
