import fc from 'fast-check';
import {
  findKanjiWithoutRuby,
  formatRuby,
  parseMarkup,
  shouldShowRuby,
} from '..';

describe('parseMarkup', () => {
  it('separates text, ruby and LaTeX', () => {
    expect(parseMarkup('3｜本《ぼん》は$x$<b>')).toEqual([
      {type: 'text', text: '3'},
      {type: 'ruby', base: '本', reading: 'ぼん'},
      {type: 'text', text: 'は'},
      {type: 'math', latex: 'x'},
      {type: 'text', text: '<b>'},
    ]);
  });

  it('loses no character of text with stray marks', () => {
    const formatToken = ({type, text, latex, base, reading}) =>
      ({text, math: `$${latex}$`, ruby: formatRuby(base, reading)})[type];
    fc.assert(
      fc.property(
        fc.string({unit: fc.constantFrom(...'｜《》$本a\n'), maxLength: 40}),
        markup => {
          expect(parseMarkup(markup).map(formatToken).join('')).toBe(markup);
        },
      ),
      {seed: 1, numRuns: 2000},
    );
  });
});

it('lists the kanji that have no ruby', () => {
  expect(findKanjiWithoutRuby('｜答《こた》えは3円')).toEqual(['円']);
});

it.each([
  ['一', 'all', 'J3', true],
  ['錐', 'none', 'E1', false],
  ['計算', 'difficult', 'E1', true],
  ['計算', 'difficult', 'E2', false],
  ['面積', 'difficult', 'E3', true],
  ['割合', 'difficult', 'J1', false],
  ['円錐', 'difficult', 'J3', true],
])('shouldShowRuby(%s, %s, %s) is %s', (base, mode, grade, expected) => {
  expect(shouldShowRuby(base, mode, grade)).toBe(expected);
});
