import {escape} from 'es-toolkit';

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
<link rel="stylesheet" href="/assets/base.css">
${headHtml}
</head>
<body>${bodyHtml}</body>
</html>`;
}

export function renderParentPage(title: string, cardHtml: string): string {
  return renderDocument(
    title,
    `<header class="banner">
      <p class="brand"><img src="/assets/mark.svg" alt="">ピンとく</p>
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
