import {escape} from 'es-toolkit';
import {BASE_STYLES, MARK_URL} from './inlineAssets';

export const BRAND_HTML = `<img src="${MARK_URL}" alt="">ピンとく`;

/** `bodyHtml` and `headHtml` are trusted; callers escape any text that they put in. */
export function renderDocument(
  title: string,
  bodyHtml: string,
  headHtml = '',
): string {
  return `<!doctype html>
<html lang="ja">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}｜ピンとく</title>
<link rel="icon" href="/assets/mark.svg">
<style>${BASE_STYLES}</style>
${headHtml}
</head>
<body>${bodyHtml}</body>
</html>`;
}

export function renderParentPage(title: string, cardHtml: string): string {
  return renderDocument(
    title,
    `<header class="banner">
      <p class="brand">${BRAND_HTML}</p>
      <h1>${escape(title)}</h1>
    </header>
    <main class="card">${cardHtml}</main>`,
  );
}

export function renderExpiredLinkPage(): string {
  return renderParentPage(
    'リンクの期限が切れました',
    '<p>お手数ですが、アプリに戻って、もう一度操作してください。</p>',
  );
}
