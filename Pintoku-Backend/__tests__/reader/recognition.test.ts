import {createPlane} from '../../generation/reader/image/plane';
import {crossCheckLines} from '../../generation/reader/recognition/crossCheck';
import {checkAgainstInk} from '../../generation/reader/recognition/inkChecks';
import {
  decodeFrames,
  joinBestTexts,
} from '../../generation/reader/recognition/tokens';
import {createVocabularyRescorer} from '../../generation/reader/recognition/vocabulary';
import {createTokens} from './support/tokens';

describe('decodeFrames', () => {
  const decodePresences = presences =>
    joinBestTexts(
      decodeFrames(
        Float32Array.from(
          presences.flatMap(presence => [1 - presence, presence]),
        ),
        ['', '3'],
      ),
    );

  it.each([
    [[0, 1, 1, 0], '3'],
    [[1, 1, 0.05, 1], '33'],
    [[0, 0.45, 0.45, 0], '3'],
    [[0, 0.2, 0], ''],
  ])('decodes presences %j as "%s"', (presences, expected) => {
    expect(decodePresences(presences)).toBe(expected);
  });

  it.each([
    [[0, 0.7, 0.3, 0, 0.4, 0.6], 'x'],
    [[0, 1, 0, 0, 0, 1], 'xX'],
  ])('decodes the adjacent frames %j as "%s"', (probabilities, expected) => {
    expect(
      joinBestTexts(
        decodeFrames(Float32Array.from(probabilities), ['', 'x', 'X']),
      ),
    ).toBe(expected);
  });
});

describe('crossCheckLines', () => {
  async function crossCheck(ownText, stockText) {
    const line = {strip: createPlane(200, 40), tokens: createTokens(ownText)};
    const [{tokens}] = await crossCheckLines([line], {
      recognizeWithStockModel: async () => createTokens(stockText),
    });
    return tokens;
  }

  it('settles a doubt on which the recognizers agree', async () => {
    const tokens = await crossCheck('[38]+4', '3+4');
    expect(tokens[0].candidates[0].probability).toBeGreaterThan(0.95);
  });

  it.each([
    ['3+4', '8+4', 0],
    ['3+4', '3÷4', 1],
  ])(
    'doubts %s when the stock recognizer reads %s',
    async (ownText, stockText, index) => {
      const tokens = await crossCheck(ownText, stockText);
      expect(tokens[index].candidates[0].probability).toBeLessThan(0.9);
    },
  );

  it('keeps a certain ÷ that the stock recognizer reads without its dots', async () => {
    const tokens = await crossCheck('8÷4', '8-4');
    expect(tokens[1].candidates[0]).toEqual({
      text: '÷',
      probability: expect.closeTo(1, 1),
    });
  });
});

describe('checkAgainstInk', () => {
  const createBox = (centerX, top = 0, bottom = 25, width = 14) => ({
    left: centerX - width / 2,
    right: centerX + width / 2,
    top,
    bottom,
  });

  it('accepts characters that match the ink', () => {
    expect(
      joinBestTexts(
        checkAgainstInk(createTokens('26'), [createBox(20), createBox(40)]),
      ),
    ).toBe('26');
  });

  it.each([
    ['ink without a character', [createBox(20), createBox(60)]],
    ['one digit for two', [createBox(12), createBox(29)]],
    ['digits above each other', [createBox(20, 0, 15), createBox(20, 22, 37)]],
  ])('marks %s as not text', (_, boxes) => {
    expect(joinBestTexts(checkAgainstInk(createTokens('3'), boxes))).toContain(
      '�',
    );
  });

  it('doubts a number with an unread dot in it', () => {
    const tokens = checkAgainstInk(createTokens('26'), [
      createBox(20),
      createBox(30, 21, 25, 4),
      createBox(40),
    ]);
    expect(tokens[1].candidates.map(candidate => candidate.text)).toEqual([
      '.',
      '',
    ]);
  });
});

describe('createVocabularyRescorer', () => {
  const rescoreTokens = createVocabularyRescorer({
    mathPairs: '確率',
    commonPairs: 'のり',
  });

  it.each([
    ['確[卒率]', '確率'],
    ['の[1り]', 'の1'],
  ])('reads %s as %s', (text, expected) => {
    expect(joinBestTexts(rescoreTokens(createTokens(text)))).toBe(expected);
  });
});
