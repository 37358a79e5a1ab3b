import {readFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import katex from 'katex';
import {findChromium} from '../../../../e2e/support/findChromium';

const KATEX_STYLESHEET = require.resolve('katex/dist/katex.min.css');
// The recognizer was not trained on this font.
const FONT_FILE =
  require.resolve('@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf');

const embedFile = (filePath: string) =>
  `url(data:;base64,${readFileSync(filePath, 'base64')})`;

export async function createWorksheetRenderer() {
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage({viewport: {width: 1200, height: 900}});
  const katexStyles = readFileSync(KATEX_STYLESHEET, 'utf8').replace(
    /url\((fonts\/[^)]+\.woff2)\)/g,
    (_, fontPath) =>
      embedFile(path.join(path.dirname(KATEX_STYLESHEET), fontPath)),
  );
  await page.setContent(`<!doctype html><style>
    ${katexStyles}
    @font-face {font-family: Worksheet; src: ${embedFile(FONT_FILE)}}
    main {display: inline-block; max-width: 24em; padding: 40px; font: 32px/1.9 Worksheet; background: white}
    .pencil {color: #888; font-size: 1.25em}
    .box {display: inline-block; min-width: 2.4em; height: 1.5em; line-height: 1.4; border: 2px solid black; text-align: center; vertical-align: middle}
    </style><main></main>`);

  return {
    /** Returns a PNG of `html`, in which `$…$` is LaTeX. */
    async renderWorksheet(html: string, style = ''): Promise<Buffer> {
      const innerHTML = html.replace(/\$(.+?)\$/g, (_, latex) =>
        katex.renderToString(`\\displaystyle ${latex}`, {output: 'html'}),
      );
      const main = page.locator('main');
      await main.evaluate(
        (element, properties) => Object.assign(element, properties),
        {innerHTML, style},
      );
      return main.screenshot({omitBackground: true});
    },
    close: () => browser.close(),
  };
}
