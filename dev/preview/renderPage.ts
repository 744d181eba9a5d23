import { fonts } from '../../src/design-system/tokens/typography';

export function renderPage({ apiUrl, bundlePath }: { apiUrl: string; bundlePath: string }): string {
  const fontFaces = Object.values(fonts).map(
    name => `@font-face { font-family: '${name}'; src: url('/assets/assets/fonts/${name}.ttf'); }`,
  );
  return `<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/assets/assets/logo.svg" />
    <title>Tiệm Lộc</title>
    <style>
      ${fontFaces.join('\n')}
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; }
      * { scrollbar-width: none; }
      /* A browser scrolls clipped ancestors to reveal a focused input, which displaces a sheet that is sliding in. */
      div:has([role='dialog']) { overflow: clip !important; }
      input, textarea { outline: none; }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="${apiUrl}"></div>
    <script src="${bundlePath}"></script>
  </body>
</html>`;
}
