// Bundles the document, KaTeX and the fonts into one HTML asset that loads nothing else.
import {build, type Plugin} from 'esbuild';
import {createHash} from 'node:crypto';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

const OUTPUT_FILE = path.join(__dirname, '../slideDocument.generated.html');
const DIGITS_SUFFIX = '?digits';
const LAST_LEVEL_ONE_ROW = 47;
const CELLS_PER_ROW = 94;

/** Latin-1 and JIS X 0208 through level 1. A rarer kanji uses the system font. */
function listCommonCharacters(): string {
  const eucBytes = Array.from(
    {length: LAST_LEVEL_ONE_ROW * CELLS_PER_ROW},
    (_, index) => [
      0xa1 + Math.floor(index / CELLS_PER_ROW),
      0xa1 + (index % CELLS_PER_ROW),
    ],
  );
  const latin = String.fromCharCode(...Array(0x100).keys());
  const characters = `${latin}−〜ℓ${new TextDecoder('euc-jp').decode(Uint8Array.from(eucBytes.flat()))}`;
  // This font's degree and prime signs are full-width, so KaTeX's are used instead.
  return characters.replace(/[°′]/g, '');
}

const fontSubsetPlugin: Plugin = {
  name: 'fontSubset',
  setup({onLoad}) {
    onLoad({filter: /ZenMaruGothic.*\.ttf$/}, async font => ({
      loader: 'dataurl',
      contents: await subsetFont(
        await readFile(font.path),
        font.suffix === DIGITS_SUFFIX
          ? '0123456789.%?'
          : listCommonCharacters(),
        {targetFormat: 'woff', noLayoutClosure: true},
      ),
    }));
  },
};

async function buildDocument(): Promise<void> {
  const {outputFiles} = await build({
    absWorkingDir: __dirname,
    entryPoints: ['main.tsx', 'styles/index.css'],
    outdir: '.',
    write: false,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: ['safari16', 'chrome100'],
    loader: {'.woff2': 'dataurl', '.woff': 'empty', '.ttf': 'empty'},
    plugins: [fontSubsetPlugin],
  });
  const [script, styles] = outputFiles.map(file => file.text);
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
  ].join('; ');
  await writeFile(
    OUTPUT_FILE,
    `<!doctype html>
<html lang="ja">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>ピンとく</title>
<style>${styles.replaceAll(DIGITS_SUFFIX, '')}</style>
</head>
<body><div id="root"></div><script>${script}</script></body>
</html>
`,
  );
}

buildDocument();
