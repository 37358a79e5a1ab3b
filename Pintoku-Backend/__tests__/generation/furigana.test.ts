import {
  findKanjiWithoutRuby,
  replaceRubyWithReading,
  stripRuby,
} from '@pintoku/common';
import fc from 'fast-check';
import {createTextAnalyzer} from '../../generation/furigana';
import lexicon from '../../generation/furigana/lexicon.json';

let analyzer;
beforeAll(async () => {
  analyzer = await createTextAnalyzer();
});

const readText = text => replaceRubyWithReading(analyzer.annotateRuby(text));
// prettier-ignore
const oddText = fc.string({
  unit: fc.constantFrom(...'漢字分の人二三十々ぁンー 12.,x$｜《》\n\0<>😀𠮷％\\{}', '\ud800'),
  maxLength: 20,
});

describe('annotateRuby', () => {
  it.each([
    ['見取り図', '｜見取《みと》り｜図《ず》'],
    ['2人で3日', '｜2人《ふたり》で｜3日《みっか》'],
    ['｜角《かど》と角', '｜角《かど》と｜角《かく》'],
    ['$2\\times 3$本', '$2\\times 3$｜本《ぼん》'],
    ['$2$人', '｜2人《ふたり》'],
    ['$3\\text{本}+x$', '$3$｜本《ぼん》$+x$'],
    ['<b>数</b>😀｜《', '<b>｜数《かず》</b>😀｜《'],
  ])('writes %s as %s', (text, expected) => {
    expect(analyzer.annotateRuby(text)).toBe(expected);
  });

  it.each([
    ['6匹、3本、何本、10分後', '6ぴき、3ぼん、なんぼん、10ぷんご'],
    ['100本、1000本、1万本、x本', '100ぽん、1000ぼん、1まんぼん、xほん'],
    ['2.1分、4分、12人、14日', '2.1ぷん、4ぷん、12にん、じゅうよっか'],
    ['4分の3と10分の休み', '4ぶんの3と10ぷんのやすみ'],
    ['2割5分、3人分、2L分', '2わり5ぶ、3にんぶん、2Lぶん'],
    ['5月1日から1日に2時間', '5がつついたちから1にちに2じかん'],
    [
      '三百六十と八千、十分の一の位',
      'さんびゃくろくじゅうとはっせん、じゅうぶんのいちのくらい',
    ],
    ['コインの表を表にまとめる', 'コインのおもてをひょうにまとめる'],
    ['左は和か、わった値か', 'ひだりはわか、わったあたいか'],
    [
      '抽出した生徒数とその数自身',
      'ちゅうしゅつしたせいとすうとそのかずじしん',
    ],
    ['時間を分に直す', 'じかんをふんになおす'],
    [
      '硬貨の表と裏を表や樹形図で',
      'こうかのおもてとうらをひょうやじゅけいずで',
    ],
    ['もれや重なりなく得られる', 'もれやかさなりなくえられる'],
    ['何を何枚', 'なにをなんまい'],
    ['大きい方の求め方', 'おおきいほうのもとめかた'],
    ['辺AB上の点の上', 'へんABじょうのてんのうえ'],
  ])('reads %s as %s', (text, expected) => {
    expect(readText(text)).toBe(expected);
  });

  it('reads every lexicon entry as listed', () => {
    const entries = {...lexicon.terms, ...lexicon.singleKanjiWords};
    const readings = Object.keys(entries).map(word => [word, readText(word)]);
    expect(Object.fromEntries(readings)).toEqual(entries);
  });

  it('annotates text far longer than the engine buffer', () => {
    const text = '三角形の面積'.repeat(1000) + 'ア'.repeat(1000);
    const markup = analyzer.annotateRuby(text);
    expect(findKanjiWithoutRuby(markup)).toEqual([]);
    expect(stripRuby(markup)).toBe(text);
  });

  it('keeps odd text as it is', () => {
    fc.assert(
      fc.property(oddText, text => {
        const removeMarks = markup => stripRuby(markup).replace(/[$\s]/g, '');
        expect(removeMarks(analyzer.annotateRuby(text))).toBe(
          removeMarks(text),
        );
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('analyzeMorphemes', () => {
  it('separates numbers from counters and gives base forms', () => {
    expect(analyzer.analyzeMorphemes('1人で1,200円使った')).toMatchObject([
      {surface: '1', subcategories: ['数']},
      {surface: '人', subcategories: ['接尾', '助数詞']},
      {surface: 'で'},
      {surface: '1,200', subcategories: ['数']},
      {surface: '円'},
      {surface: '使っ', partOfSpeech: '動詞', baseForm: '使う'},
      {surface: 'た'},
    ]);
  });

  it('returns surfaces that concatenate to the text', () => {
    fc.assert(
      fc.property(oddText, text => {
        const morphemes = analyzer.analyzeMorphemes(text);
        expect(morphemes.map(({surface}) => surface).join('')).toBe(text);
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});
