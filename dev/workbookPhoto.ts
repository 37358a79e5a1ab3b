import {parseMarkup, type MarkupToken} from '@pintoku/common';
import type {BrowserContext} from '@playwright/test';
import katex from 'katex';
import {pathToFileURL} from 'node:url';

const resolveFileUrl = (modulePath: string) =>
  pathToFileURL(require.resolve(modulePath)).href;

const KATEX_STYLES_URL = resolveFileUrl('katex/dist/katex.min.css');
const FONT_URL = resolveFileUrl(
  '@expo-google-fonts/zen-maru-gothic/400Regular/ZenMaruGothic_400Regular.ttf',
);

/** Print on warm paper, unevenly lit, slightly tilted and slightly out of focus. */
const STYLES = `
  @import url(${KATEX_STYLES_URL});
  @font-face {font-family: Workbook; src: url(${FONT_URL})}
  main {width: max-content; padding: 44px 64px; background: radial-gradient(circle at 30% 20%, #faf6ec, #ddd5c4)}
  section {color: #26242a; font: 44px/1.5 Workbook; transform: rotate(-0.8deg); filter: blur(0.5px)}
  p {margin: 18px 0; white-space: pre}
  p:empty {height: 50px}
`;

function renderToken(token: MarkupToken): string {
  switch (token.type) {
    case 'math':
      return katex.renderToString(`\\displaystyle ${token.latex}`);
    case 'ruby':
      return `<ruby>${token.base}<rt>${token.reading}</rt></ruby>`;
    case 'text':
      return token.text;
  }
}

/** Returns a JPEG of a workbook page. Each line is trusted markup; an empty one is a gap. */
export async function drawWorkbookPhoto(
  context: BrowserContext,
  lines: string[],
): Promise<Buffer> {
  const page = await context.newPage();
  try {
    const paragraphs = lines.map(
      line => `<p>${parseMarkup(line).map(renderToken).join('')}</p>`,
    );
    await page.setViewportSize({width: 1000, height: 900});
    // Only a page with a file: origin may load the fonts.
    await page.goto(KATEX_STYLES_URL.replace('katex.min.css', ''));
    await page.setContent(
      `<!doctype html><style>${STYLES}</style><main><section>${paragraphs.join('')}</section></main>`,
    );
    return await page.locator('main').screenshot({type: 'jpeg', quality: 80});
  } finally {
    await page.close();
  }
}
