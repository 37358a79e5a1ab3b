import {getDigit, getPowerOfTen} from '../../math/decimals';
import {formatKanjiNumeral, listMyriadGroups} from '../../math/kanjiNumerals';
import {
  buildPlaceChart,
  listExponents,
} from '../../rules/arithmetic/placeValueFigures';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {
  NUMBER,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, buildChoiceAnswer} from '../../rules/wording/answers';
import {
  getLatestGrade,
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

export const kanjiNumerals = defineUnit({
  id: 'E2/kanjiNumerals',
  grade: 'E2',
  topic: '数の 読み方と 書き方',
  prerequisiteId: 'E1/placeValue',
  keywords: ['数字で', '漢字で', '読み'],
  examples: [
    '三千五十二を 数字で 書きましょう。',
    '数字で書きましょう。\n四億七百万二十',
    '次の数を漢字で書きましょう。\n20506000',
    '3億500万を数字で書きましょう。',
  ],
  parentGuide: {
    method:
      '位取りの表に数字を入れて、読み方と書き方を行き来します。万・億・兆は、右から4けたごとの区切りです。',
    commonMistake: '読まない位の0を書き落としがちです。',
    questions: ['「いちばん大きい位は何の位？」', '「読まない位はどこ？」'],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const asksKanji =
      reader.takeMatches(/(?:漢|かん)数?字で|[読よ]み(?:方|かた|なさい)?/)
        .length > 0;
    const number =
      (asksKanji || reader.takeMatch(/数字(?:だけ)?[でに](?!す)/)) &&
      reader.takeMatch(NUMBER);
    if (
      !number ||
      !reader.isFullyRead() ||
      /^\d+$/.test(number[0]) !== asksKanji ||
      number[0].includes('frac')
    ) {
      return null;
    }
    const {value} = parseNumber(number[0]);
    return value.d === 1n && value.gte(10)
      ? {value, given: number[0], asksKanji}
      : null;
  },

  buildExplanation({value, given, asksKanji}) {
    const kanji = formatKanjiNumeral(value);
    const exponents = listExponents([value]);
    const isLarge = value.gte(10000);
    const pieces = isLarge
      ? listMyriadGroups(value).flatMap(({digits, unit}) =>
          Number(digits) > 0 ? Number(digits) + unit : [],
        )
      : exponents
          .map(exponent =>
            getPowerOfTen(exponent).mul(getDigit(value, exponent)),
          )
          .filter(piece => piece.gt(0));
    const emptyExponents = exponents.filter(
      exponent => getDigit(value, exponent) === 0,
    );
    const neighbours = [value.div(10).floor(), value.mul(10)];
    const answer = asksKanji
      ? buildChoiceAnswer(
          kanji,
          [kanji, ...neighbours.map(formatKanjiNumeral)].sort(),
        )
      : buildAnswer(value);
    const chart = buildPlaceChart(
      [asksKanji ? value : {hidden: value}],
      emptyExponents,
    );
    return spellDraftForGrade(getLatestGrade('E2', getNumberGrade([value])), {
      topic: '数の 読み方と 書き方',
      hints: [
        {
          title: 'くぎって みよう',
          body: `${given}は、どこで くぎると わかりやすいかな。`,
          narration: isLarge
            ? '万や億は、右から4けたごとの区切りだったね。'
            : '千、百、十という、位の名前に目をつけよう。',
          figure: {type: 'expression', lines: [{text: given}]},
        },
        {
          title: '位の 表に 入れよう',
          body: `いちばん 大きい 位は ${getPlaceName(exponents[0])}だね。\n読まない 位は あるかな。`,
          narration: `全部で${exponents.length}けたの数だよ。左の位から、1つずつ見ていこう。`,
          figure: buildPlaceChart([asksKanji ? value : {hidden: value}]),
        },
      ],
      steps: [
        {
          title: asksKanji ? '位ごとに 読む' : '位ごとに 書く',
          body: `${pieces.join('と ')}を あわせた 数だね。\n${asksKanji ? '0の 位は 読まないよ。どれに なるかな。' : '位が ずれないように、ない 位には 0を 書くと □'}`,
          narration:
            emptyExponents.length > 0
              ? '色のついた位には、何もないね。読まないけれど、数字では0を書く所だよ。'
              : '左の位から順に、位の名前と数字を合わせていこう。',
          reason: `0を とばすと ${exponents.length}けたに ならず、ほかの 数字の 位が ずれて しまうからだよ。`,
          figure: chart,
        },
      ],
      answer,
      conclusion: {
        check: asksKanji ? `数字に もどすと ${value}` : `読むと ${kanji}`,
        takeaway: isLarge
          ? '右から 4けたごとに くぎろう。'
          : '読まない 位には 0が 入るよ。',
        narration: `答えは${value}。${exponents.length}けたになっているか、確かめよう。`,
        figure: buildPlaceChart([value]),
      },
      mistakes: [
        ...neighbours.map(neighbour => ({
          name: '位のずれ',
          answerText: asksKanji
            ? formatKanjiNumeral(neighbour)
            : `${neighbour}`,
          hint: `いちばん 大きい 位は ${getPlaceName(exponents[0])}だよ。けたを 数えて みよう。`,
        })),
        ...(asksKanji
          ? []
          : [
              {
                name: '空位の0の書き忘れ',
                answerText: `${value}`.replaceAll('0', ''),
                hint: '読まない 位にも 0を 書くよ。',
              },
            ]),
      ],
      simplerExplanations: [
        `ますを ${exponents.length}こ かいて、右から 一、十、百…と 位の 名前を つけて みよう。`,
        '二百五は、百が 2こ、十は なくて、一が 5こ。だから まん中に 0が 入るね。',
      ],
      alternativeMethod: `${pieces.join('、')}を、位を そろえて たてに ならべて 考えても いいよ。`,
    });
  },

  generateSimilarProblems({value}, random) {
    const template = `${value}`.slice(0, 15);
    const formatProblem = (chosen: string) =>
      `${formatKanjiNumeral(pickDecimal(chosen, random))}を 数字で 書きましょう。`;
    return [
      formatProblem(template),
      `${pickDecimal(template, random)}を かん字で 書きましょう。`,
      formatProblem(`10${template.slice(2)}1`),
    ];
  },
});
