/** @jest-environment ./Pintoku-Backend/__tests__/reader/support/onnxEnvironment.js */
import {normalizeNotation} from '@pintoku/common';
import {createCipheriv} from 'node:crypto';
import sharp from 'sharp';
import {createReader} from '../../generation/reader';
import {createWorksheetRenderer} from './support/worksheet';

const {raw} = String;
const INSTRUCTION = '次の計算をしなさい。';

let reader;
let renderer;

beforeAll(async () => {
  [reader, renderer] = await Promise.all([
    createReader(),
    createWorksheetRenderer(),
  ]);
});
afterAll(() => renderer.close());

const normalizeText = text => normalizeNotation(text).replace(/[\s$]/g, '');

async function expectReading(image, text, properties = {}) {
  const reading = await reader.readImage(image);
  expect({...reading, text: normalizeText(reading.text ?? '')}).toMatchObject({
    status: 'read',
    text: normalizeText(text),
    ...properties,
  });
}

describe('notation', () => {
  it.each([
    raw`288\div 3=`,
    raw`3.43-2.6`,
    raw`3\frac{1}{4}-1\frac{2}{15}`,
    raw`\frac{\frac{1}{2}}{3}+1`,
    raw`\left(-\frac{2}{3}\right)^2\times 18`,
    raw`\frac{2x-1}{5}=\frac{x}{2}+7`,
    raw`18a^2b\div (-6ab)`,
    raw`\sqrt{50}-3\sqrt{2}`,
    raw`\sqrt{\frac{3}{4}}\times 6`,
    raw`\begin{cases}2x+y=9 \\ x-3y=-13\end{cases}`,
    raw`\begin{array}{r}517 \\ \times 48 \\ \hline\end{array}`,
    raw`6\overline{)852}`,
  ])('reads %s under an instruction and a problem number', async latex => {
    await expectReading(
      await renderer.renderWorksheet(`${INSTRUCTION}<br>(3)　$${latex}$`),
      INSTRUCTION + latex,
    );
  });

  it('leaves out furigana, the point value, the frame and the answer fields', async () => {
    const image =
      await renderer.renderWorksheet(`<div style="border: 2px solid; padding: 20px">
      4.　1<ruby>個<rt>こ</rt></ruby>85円のボールを6個<ruby>買<rt>か</rt></ruby>います。<ruby>代金<rt>だいきん</rt></ruby>は何円ですか。（5点）
      <br>式<br>答え　<span class="box"></span></div>`);
    await expectReading(
      image,
      '1個85円のボールを6個買います。代金は何円ですか。',
      {writtenAnswer: null},
    );
  });

  it('leaves out a sliver of the next problem', async () => {
    const image = await renderer.renderWorksheet(
      '(1)　36＋47＝<br>(2)　58＋29＝',
    );
    const {width} = await sharp(image).metadata();
    await expectReading(
      await sharp(image)
        .extract({left: 0, top: 0, width, height: 131})
        .toBuffer(),
      '36+47=',
    );
  });

  it.each([
    ['98÷7＝<span class="pencil">15</span>', '98÷7=', '15'],
    [
      '<span class="box"><span class="pencil">63</span></span>－28＝45',
      '□-28=45',
      '63',
    ],
  ])(
    'separates the written answer in %s',
    async (html, text, writtenAnswer) => {
      await expectReading(await renderer.renderWorksheet(html), text, {
        writtenAnswer,
      });
    },
  );

  it('offers each problem of a two-column drill as a choice', async () => {
    const image = await renderer.renderWorksheet(
      '(1)　6＋7　　　(2)　9－4<br>(3)　8×5　　　(4)　6÷2',
    );
    expect(await reader.readImage(image)).toEqual({
      status: 'ambiguous',
      choices: ['$6+7$', '$9-4$', raw`$8\times 5$`, raw`$6\div 2$`],
    });
  });
});

describe('stories', () => {
  const LINES = [
    '185円のノートを4さつ買って、1000円さつ',
    'を出しました。おつりは何円になりますか。',
  ];
  const STORY = LINES.join('<br>');
  const drawOverlay = style =>
    `<span style="position: absolute; ${style}"></span>`;
  const renderStory = html =>
    renderer.renderWorksheet(
      `<div style="position: relative">${html}</div>`,
      'max-width: none',
    );

  it.each([
    [
      'a bare problem number',
      `<div style="display: flex; gap: .7em"><b>3</b><div>${STORY}</div></div>`,
    ],
    [
      'a tinted box with round corners',
      `<div style="background: #cde; border: 2px solid #48c; border-radius: 1em; padding: .4em .7em">${STORY}</div>`,
    ],
    [
      "a teacher's circle over its first digit",
      drawOverlay(
        'left: -1.1em; top: -.9em; width: 1.7em; height: 3.4em; border: 3px solid #d33; border-radius: 50%',
      ) +
        LINES[0] +
        `<br>　　${LINES[1]}`,
    ],
    [
      'a pencil underline that touches it',
      drawOverlay(
        'left: 0; top: 1.38em; width: 8em; border-top: 2px solid #555',
      ) + STORY,
    ],
    [
      'an illustration beside it',
      `<svg width="110" height="100" style="float: right"><path d="M40 10h50l15 20-30 50-50-40z" fill="#555"/></svg>${STORY}`,
    ],
    ['a point value after it', `${STORY}<small>　1つ5〔10点〕</small>`],
    [
      'a reference to the textbook',
      `${STORY}<div align="right"><small>教科書42ページ</small></div>`,
    ],
  ])('reads a story with %s', async (_, html) => {
    await expectReading(await renderStory(html), LINES.join(''));
  });

  it.each(['う。', 'ょう。'])('keeps a last line of only %s', async ending => {
    const text = '8と12の最小公倍数をくふうして求めましょう。';
    await expectReading(
      await renderStory(text.replace(new RegExp(`${ending}$`), '<br>$&')),
      text,
    );
  });

  it('keeps the scores in a story about points', async () => {
    const lines = [
      '算数と国語のテストがありました。70点',
      'と90点でした。平均は何点ですか。',
    ];
    await expectReading(await renderStory(lines.join('<br>')), lines.join(''));
  });

  it('keeps a full-width digit that stands left of indented lines', async () => {
    const lines = [
      '　あめを同じ数ずつ分けます。あめは全部で',
      '１２個あって、子どもは３人います。',
      '　１人分は何個になりますか。',
    ];
    const reading = await reader.readImage(
      await renderStory(lines.join('<br>')),
    );
    expect(normalizeText(reading.text ?? reading.choices.join())).toContain(
      '全部で12個',
    );
  });

  it('refuses a story with an illegible sentence instead of leaving it out', async () => {
    const image = await renderStory(
      'あめが 9こ あります。<div style="transform: scaleY(-1); color: #777">あねから 3こ もらいました。</div>2こ たべました。<br>のこりは なんこですか。',
    );
    expect(await reader.readImage(image)).toMatchObject({
      status: 'rejected',
      reason: 'unreadable',
    });
  });

  it('leaves out a point value after a formula', async () => {
    await expectReading(
      await renderer.renderWorksheet('407×58　<small>20点（1つ5）</small>'),
      '407×58',
    );
  });

  it('does not take a problem number for the whole part of a fraction', async () => {
    const latex = raw`\frac{2}{7}+\frac{3}{7}`;
    await expectReading(await renderer.renderWorksheet(`4　$${latex}$`), latex);
  });
});

describe('photos', () => {
  const latex = raw`4.8\div \frac{3}{5}`;
  const renderProblem = style =>
    renderer.renderWorksheet(`${INSTRUCTION}<br>$${latex}$`, style);

  it.each([
    ['dim', image => image.linear(0.25, 40)],
    ['blurred', image => image.blur(1.5)],
    ['small', image => image.resize(230)],
    ['tilted', image => image.rotate(12, {background: 'white'})],
    [
      'sheared',
      image => image.affine([1, 0.12, 0.04, 0.9], {background: 'white'}),
    ],
    ['sideways', image => image.rotate(90)],
    ['upside-down', image => image.rotate(180)],
    [
      'mirrored, EXIF-corrected',
      image => image.flop().withMetadata({orientation: 2}),
    ],
    [
      'desk-bordered',
      image =>
        image.extend({
          top: 80,
          left: 120,
          bottom: 60,
          right: 40,
          background: '#543',
        }),
    ],
  ])('reads a %s photo', async (_, addDefect) => {
    await expectReading(
      await addDefect(sharp(await renderProblem()))
        .jpeg({quality: 75})
        .toBuffer(),
      INSTRUCTION + latex,
    );
  });

  it.each([
    ['shadowed', 'linear-gradient(110deg, #eee 40%, #777 50%)'],
    ['sharply shadowed', 'linear-gradient(110deg, #eee 45%, #888 46%)'],
    ['coloured', '#f6b8c8'],
    ['ruled', 'repeating-linear-gradient(white 0 37px, #9bd 37px 39px)'],
  ])('reads %s paper', async (_, background) => {
    await expectReading(
      await renderProblem(`background: ${background}`),
      INSTRUCTION + latex,
    );
  });
});

describe('tight crops', () => {
  it('reads a short problem between slivers of two long ones', async () => {
    const image = await renderer.renderWorksheet(
      '968＋335＝<br>4×6＝<br>286＋539＝',
      'line-height: 40px; padding: 10px',
    );
    const {width} = await sharp(image).metadata();
    await expectReading(
      await sharp(image)
        .extract({left: 0, top: 39, width, height: 68})
        .toBuffer(),
      '4×6=',
    );
  });
});

describe('screenshots', () => {
  it.each([
    ['12 * 7 = ?', 'background: white'],
    ['144 / 12 = ?', 'background: #1e1e1e; color: #ddd'],
    ['Solve for x: 3x - 4 = 11', 'background: transparent'],
    ['9 - 4', 'border: 1px solid #444; padding: 20px'],
    ['25 + 17', 'background: transparent; color: white'],
  ])('reads "%s" with %s', async (text, style) => {
    await expectReading(
      await renderer.renderWorksheet(
        text,
        `font-family: KaTeX_SansSerif; ${style}`,
      ),
      text,
    );
  });
});

describe('bad input', () => {
  const encodePixels = (pixels, width, height) =>
    sharp(pixels, {raw: {width, height, channels: 1}})
      .png()
      .toBuffer();
  const createNoise = length =>
    createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
      Buffer.alloc(length),
    );

  it.each([
    ['blank paper', Buffer.alloc(640 * 480, 230), 640, 480],
    ['one pixel', Buffer.alloc(1), 1, 1],
    ['a one-pixel strip', createNoise(1600), 1600, 1],
    ['noise', createNoise(1600 * 1200), 1600, 1200],
  ])('rejects %s as no_math', async (_, pixels, width, height) => {
    expect(
      await reader.readImage(await encodePixels(pixels, width, height)),
    ).toMatchObject({status: 'rejected', reason: 'no_math'});
  });

  it('rejects a whole page of problems as unreadable', async () => {
    const problems = Array.from(
      {length: 80},
      (_, index) => `${index + 11}＋${97 - index}＝`,
    );
    const image = await renderer.renderWorksheet(
      problems.join('<br>'),
      'font-size: 18px; columns: 4; column-gap: 4em; max-width: none; width: 40em',
    );
    expect(await reader.readImage(image)).toMatchObject({
      status: 'rejected',
      reason: 'unreadable',
    });
  });

  it('throws for a file that is not an image', async () => {
    await expect(reader.readImage(Buffer.from('not an image'))).rejects.toThrow(
      'unsupported image format',
    );
  });
});
