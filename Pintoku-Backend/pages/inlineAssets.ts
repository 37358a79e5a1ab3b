// A phone prints a page from its HTML alone, without an origin to load assets from.
import {readFileSync} from 'node:fs';
import path from 'node:path';

/** The faces that school notation needs; the others load from the server. */
const INLINED_FONT_PATTERN =
  /_(Main-Regular|Math-Italic|AMS-.+|Size.+)\.woff2$/;

function readAsset(fileName: string): string {
  return readFileSync(path.join(__dirname, 'assets', fileName), 'utf8');
}

function readKatexFile(fileName: string, encoding: BufferEncoding): string {
  return readFileSync(require.resolve(`katex/dist/${fileName}`), encoding);
}

export const MARK_URL = `data:image/svg+xml,${encodeURIComponent(readAsset('mark.svg'))}`;

export const BASE_STYLES = readAsset('base.css');

export const WORKSHEET_STYLES =
  readKatexFile('katex.min.css', 'utf8').replace(/fonts\/[\w.-]+/g, font =>
    INLINED_FONT_PATTERN.test(font)
      ? `data:font/woff2;base64,${readKatexFile(font, 'base64')}`
      : `/assets/katex/${font}`,
  ) + readAsset('worksheet.css');
