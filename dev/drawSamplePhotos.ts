import {chromium} from '@playwright/test';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {findChromium} from '../e2e/support/findChromium';
import {drawWorkbookPhoto} from './workbookPhoto';

const OUTPUT_DIRECTORY = path.join(
  __dirname,
  '../Pintoku-Client/dev/samplePhotos',
);

const LINES_BY_FILE_NAME = {
  addition: ['けいさんを しましょう。', '① 8＋5＝'],
  drillPage: [
    'けいさんを しましょう。',
    '',
    '① 9＋4＝',
    '',
    '② 13−9＝',
    '',
    '③ 47＋38＝',
    '',
    '④ 82−35＝',
  ],
  multiplication: ['｜次《つぎ》の計算をしましょう。', '(3)　46×27'],
  wordProblem: [
    'あめが24こあります。',
    '6人で同じ数ずつ分けると、',
    '1人分は何こになりますか。',
  ],
  fractions: ['次の計算をしましょう。', '(2)　$\\frac{2}{3}+\\frac{1}{4}$'],
  linearEquation: ['次の方程式を解きなさい。', '(1)　$5x-7=2x+8$'],
  equationSystem: [
    '次の連立方程式を解きなさい。',
    '$\\begin{cases}2x+y=11\\\\x-y=1\\end{cases}$',
  ],
  quadraticEquation: ['次の方程式を解きなさい。', '(4)　$x^2-5x+6=0$'],
};

async function drawSamplePhotos() {
  const browser = await chromium.launch({executablePath: findChromium()});
  const context = await browser.newContext();
  for (const [fileName, lines] of Object.entries(LINES_BY_FILE_NAME)) {
    await writeFile(
      path.join(OUTPUT_DIRECTORY, `${fileName}.jpg`),
      await drawWorkbookPhoto(context, lines),
    );
  }
  await browser.close();
}

drawSamplePhotos();
