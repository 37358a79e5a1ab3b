import {getPowerOfTen, isTerminating} from '../../math/decimals';
import {listIntegers} from '../../math/integers';
import {formatWithMyriads} from '../../math/kanjiNumerals';
import type {Problem} from '../../problem/types';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {
  isWholeOperation,
  recognizeOperation,
} from '../../rules/arithmetic/recognize';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {findExponent} from '../../rules/shortQuestions/placeTerms';
import {
  matchQuestion,
  NUMBER,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {
  getLatestGrade,
  getNumberGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const BASE = `(?<base>${NUMBER})`;
const PATTERNS = [
  `${BASE}[をの](?<factor>${NUMBER})倍(?:に?した|に?すると)?`,
  String.raw`${BASE}[をの](?<factor>\\frac\{1\}\{10+\})(?:にした|にすると)?`,
  `${BASE}を(?<divisor>10+)でわ(?:った|ると)`,
  `${BASE}(?<=[万億兆]\\d*)(?:×(?<factor>10+)|÷(?<divisor>10+))`,
  String.raw`(?<target>${NUMBER})は${BASE}[をの](?<asked>□倍|□分の[一1]|\\frac\{1\}\{□\})(?:に?した)?`,
];

function readScaling(problem: Problem): Record<string, string> | null {
  const operation = recognizeOperation(problem, ['×', '÷']);
  if (!operation) {
    return matchQuestion(problem, PATTERNS, /計算/);
  }
  const {left, right, operator} = operation;
  const hasRemainder =
    operator === '÷' &&
    isWholeOperation(operation) &&
    !left.value.divisible(right.value) &&
    /E[1-4]/.test(problem.grade);
  return hasRemainder
    ? null
    : {
        base: left.latex,
        [operator === '×' ? 'factor' : 'divisor']: right.latex,
      };
}

export const timesTen = defineUnit({
  id: 'E3/timesTen',
  grade: 'E3',
  topic: '10倍した数、10でわった数',
  prerequisiteId: 'E2/countingUnits',
  keywords: ['10倍', '100倍', '10でわ', '小数点'],
  examples: [
    '350を10倍した数はいくつですか。',
    '$4700÷10$',
    '$2.74×100$',
    '3.6を$\\frac{1}{100}$にした数を書きましょう。',
    '4000億を10倍した数を書きましょう。',
    '314は3.14を何倍した数ですか。',
    '0.25は25を何分の一にした数ですか。',
  ],
  parentGuide: {
    method:
      '10倍すると各数字の位が1つ上がり、10でわると1つ下がることを、位取りの表で見ます。「0をつける」「小数点を動かす」は、その結果です。',
    commonMistake:
      '小数にそのまま0をつけたり、小数点を逆向きに動かしたりしがちです。',
    questions: [
      '「もとの数より大きくなる？ 小さくなる？」',
      '「位はいくつ動く？」',
    ],
  },

  recognizeProblem(problem) {
    const groups = readScaling(problem);
    if (
      !groups ||
      `${groups.base}${groups.target}`.includes('frac') ||
      groups.base === '0'
    ) {
      return null;
    }
    const {base, target, factor, divisor, asked} = groups;
    const {value} = parseNumber(base);
    const scale = target
      ? parseNumber(target).value.div(value)
      : factor
        ? parseNumber(factor).value
        : parseNumber(divisor).value.inverse();
    const shift = findExponent(scale);
    return shift &&
      isTerminating(value.mul(scale)) &&
      (shift < 0 || !asked || asked === '□倍')
      ? {base, value, shift, target, asked}
      : null;
  },

  buildExplanation({base, value, shift, target, asked}) {
    const result = value.mul(getPowerOfTen(shift));
    const formatNumber = /[万億兆]/.test(base) ? formatWithMyriads : String;
    const count = Math.abs(shift);
    const scale = getPowerOfTen(count);
    const [single, whole, movement, side] =
      shift > 0
        ? ['10倍する', `${scale}倍`, '上がる', '右']
        : ['10でわる', `$\\frac{1}{${scale}}$`, '下がる', '左'];
    const hasDecimal = value.d > 1n || result.d > 1n;
    const effect = hasDecimal
      ? `小数点は${side}へ${count}けた動くね。`
      : `右はしの0が${count}こ${shift > 0 ? 'ふえる' : 'へる'}ね。`;
    const buildScaledAnswer = (offset: number) => {
      const [scaled, factor] = [result, getPowerOfTen(shift)].map(each =>
        each.mul(getPowerOfTen(offset)),
      );
      if (!asked) {
        return {text: formatNumber(scaled), values: [`${scaled}`]};
      }
      return asked === '□倍'
        ? buildAnswer(factor, '倍')
        : buildAnswer(
            asked.includes('frac')
              ? factor.inverse()
              : `\\frac{1}{${factor.inverse()}}`,
          );
    };
    const answer = buildScaledAnswer(0);
    const rows = listIntegers(0, Math.min(count, 3) - 1).map(index =>
      value.mul(getPowerOfTen(index * Math.sign(shift))),
    );
    return {
      grade: getLatestGrade('E3', getNumberGrade([value, result])),
      hints: [
        {
          title: '位はどうなる？',
          body: `${base}を${single}と、それぞれの数字の位はどうなるかな。`,
          narration: `${shift > 0 ? '1が10個で10、10が10個で100' : '100を10個に分けると10、10を10個に分けると1'}だったね。`,
          figure: buildPlaceChart([value]),
        },
        {
          title: 'いくつ動く？',
          body: target
            ? `${base}と${target}は、数字のならびが同じだね。\n位はいくつずれているかな。`
            : `${whole}にするのは、${single}ことの何回分かな。`,
          narration: `${single}たびに、位が1つ${movement}よ。`,
          figure: buildArrowFigure(base, target ? '?' : whole, target ?? '□'),
        },
      ],
      steps: [
        {
          title: `位が${count}つ${movement}`,
          body: `1回${single}ごとに位が1つ${movement}よ。${count}回分だから、${effect}\n${target ? `${target}は${base}の${asked === '□倍' ? '□倍' : asked.includes('frac') ? '□分の1' : '□'}` : `${base}の${whole}は□`}`,
          narration: `数字の並び方は変わらずに、位だけが動くよ。${hasDecimal ? 'あいた位には0を書こう。' : ''}`,
          reason: `となりの位どうしは、大きさが10倍ちがうからだよ。${base}のどの数字も、いっしょに動くんだ。`,
          figure: buildPlaceChart([
            ...rows,
            target ? result : {hidden: result},
          ]),
        },
      ],
      answer,
      conclusion: {
        check: `$${result}${shift > 0 ? '÷' : '×'}${scale}=${value}$`,
        takeaway: `${single}と、位が1つ${movement}よ。`,
        narration: `答えは${answer.text}。位を${count}つ戻すと、もとの数になるね。`,
        figure: buildPlaceChart([value, result]),
      },
      mistakes: [
        ...[1, -1].map(offset => ({
          name: '位を動かす数のまちがい',
          answerText: buildScaledAnswer(offset).text,
          hint: '位をいくつ動かしたかな。1つずつ数えなおそう。',
        })),
        ...(asked || !isTerminating(value.div(scale))
          ? []
          : [
              {
                name: '動かす向きのまちがい',
                answerText: buildScaledAnswer(-2 * shift).text,
                hint: `${base}より大きくなるのかな、小さくなるのかな。`,
              },
            ]),
      ],
      simplerExplanations: [
        shift > 0
          ? 'さいふの1円玉が全部10円玉に、10円玉が全部100円玉にかわると、お金は10倍になるね。'
          : '100円を10人で分けると10円、10円を10人で分けると1円だね。',
        `${base}のいちばん左の数字だけを見よう。${single}と、何の位に動くかな。`,
      ],
      alternativeMethod: `${base}を位ごとに分けて、それぞれを${whole}にしてから合わせてもいいよ。`,
    };
  },

  generateSimilarProblems({base, value, shift}, random) {
    const formatNumber = /[万億兆]/.test(base) ? formatWithMyriads : String;
    const scale = getPowerOfTen(Math.abs(shift));
    const pickSmaller = () =>
      pickDecimal(`${shift > 0 ? value : value.div(scale)}`, random);
    const pickProblem = (chosen: typeof scale) =>
      shift > 0
        ? `${formatNumber(pickSmaller())}を${chosen}倍した数はいくつですか。`
        : `${formatNumber(pickSmaller().mul(chosen))}を${chosen}でわった数はいくつですか。`;
    const other = pickSmaller();
    return [
      pickProblem(scale),
      `${formatNumber(other.mul(scale))}は${formatNumber(other)}を何倍した数ですか。`,
      pickProblem(scale.mul(10)),
    ];
  },
});
