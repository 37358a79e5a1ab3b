import type {Problem} from '../../problem/types';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {buildFractionBars} from '../../rules/fractions/figures';
import {formatUnitFraction} from '../../rules/fractions/steps';
import {formatUnit, UNIT} from '../../rules/quantities/quantity';
import {
  FRACTION,
  matchQuestion,
  NUMBER_OR_BLANK,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const PIECE = String.raw`\\frac\{1\}\{(?<denominator>\d+)\}(?<unit>${UNIT})?`;
const COUNT = String.raw`(?<count>\d+(?=[こつ])|□)[こつ]?分?`;
const TOTAL = `(?<total>${NUMBER_OR_BLANK})(?<totalUnit>${UNIT})?`;
const AMOUNT =
  '(?:集め(?:た|ると)|で(?![すし]))?(?:の?(?:数|長さ|かさ|重さ|大きさ))?';
const PATTERNS = [
  String.raw`分母が(?<denominator>\d+)[で,]分子が(?<count>\d+)の分数`,
  String.raw`分子が(?<count>\d+)[で,]分母が(?<denominator>\d+)の分数`,
  `${TOTAL}は${PIECE}[をのが]${COUNT}${AMOUNT}`,
  `${PIECE}[をのが]${COUNT}${AMOUNT}[はが]?(?:${TOTAL})?`,
  String.raw`(?:1(?<unit>${UNIT})?(?:の(?:テープ|リボン|ひも|水|ジュース))?|もとの大きさ)を(?:(?:同じ(?:大きさ|長さ)に)?(?<denominator>\d+)(?:等分し|つに分け)た)(?:うちの)?${COUNT}${AMOUNT}は?(?:□分の[□一1](?:\k<unit>)?|${TOTAL})?`,
  String.raw`同じ(?:大きさ|長さ)に(?<denominator>\d+)つに分けた(?<count>1)[つこ]分(?:の大きさ)?[をは]もとの(?:大きさ|長さ)の□(?:分の[□一1])?(?:といいますか?)?`,
];

function readPieces(problem: Problem) {
  const groups = matchQuestion(problem, PATTERNS, /分数で/);
  if (!groups || (groups.totalUnit && groups.totalUnit !== groups.unit)) {
    return null;
  }
  const denominator = Number(groups.denominator);
  const total = new RegExp(`^(?:${FRACTION}|\\d+)$`).test(groups.total)
    ? parseNumber(groups.total)
    : null;
  const count = Number(total?.value.mul(denominator) ?? groups.count);
  const hasOneBlank = total
    ? groups.count === '□'
    : (groups.total ?? '□') === '□';
  return hasOneBlank && Number.isInteger(count) && count > 0 && denominator > 1
    ? {
        denominator,
        count,
        totalLatex: total?.latex,
        unit: formatUnit({symbol: groups.unit ?? ''}),
      }
    : null;
}

export const unitFractions = defineUnit({
  id: 'E3/unitFractions',
  grade: 'E3',
  topic: '分数のしくみ',
  prerequisiteId: 'E2/simpleFractions',
  keywords: ['分数', '等分', 'こ分'],
  examples: [
    '$\\frac{1}{5}$の3こ分はいくつですか。',
    '$\\frac{4}{7}$Lは$\\frac{1}{7}$Lの何こ分ですか。',
    '1mを6等分した5こ分の長さは何mですか。',
    '$\\frac{1}{8}$を□こ集めると1になります。',
  ],
  parentGuide: {
    method:
      '分母は「1を何等分したか」、分子は「その何こ分か」を表します。テープの図で、1こ分の大きさを先にたしかめます。',
    commonMistake: '分母と分子を逆に書いてしまいがちです。',
    questions: ['「1を何等分している？」', '「それが何こ分？」'],
  },

  recognizeProblem: readPieces,

  buildExplanation({denominator, count, totalLatex, unit}, {grade}) {
    const piece = formatUnitFraction(denominator) + unit;
    const fraction = `\\frac{${count}}{${denominator}}`;
    const answer = totalLatex
      ? buildAnswer(count, 'こ')
      : buildAnswer(count === denominator ? 1 : fraction, unit);
    const buildBar = (numerator: number) => {
      const figure = buildFractionBars([{whole: 0, numerator, denominator}]);
      return figure
        ? {...figure, bars: [{...figure.bars[0], label: undefined}]}
        : buildArrowFigure(`1${unit}`, `${denominator}等分`, '?');
    };
    const goal = totalLatex
      ? `$${totalLatex}$${unit}は ${piece}の □こ分`
      : `${denominator}等分した ${count}こ分は □${unit}`;
    return spellDraftForGrade(grade === 'E2' && count === 1 ? 'E2' : 'E3', {
      hints: [
        {
          title: '1こ分の 大きさ',
          body: `テープ 1本が 1${unit}だよ。\n1ます分は、1${unit}を いくつに 分けた 大きさかな。`,
          narration: '同じ大きさのますが、いくつ並んでいるかを数えてみよう。',
          figure: buildBar(1),
        },
        {
          title: '分数の 上と 下',
          body: `分けた 数の ${denominator}は、分数の 下に 書くね。\n上の 数は 何を 表すのかな。`,
          narration: '色のついたますの数に、目をつけよう。',
          figure: buildBar(count),
        },
      ],
      steps: [
        {
          title: 'いくつ分かを 見る',
          body: `下は 分けた 数、上は その いくつ分かを 表すよ。${count === denominator ? 'テープは ぜんぶ ぬられたね。' : `${denominator}こ分で 1${unit}だね。`}\n${goal}`,
          narration: `${count === 1 ? 'ますは全部でいくつかな' : `1ます分は${piece}`}。色のついたますは、いくつあるかな。`,
          reason: `ますの 大きさは ${piece}の まま かわらないから、ますの 数だけで 大きさが きまるんだ。`,
          figure: buildBar(count),
        },
      ],
      answer,
      conclusion: {
        check:
          count < denominator
            ? `あと ${denominator - count}こ分で 1${unit}に なる`
            : `${denominator}こ分で ちょうど 1${unit}に なる`,
        takeaway: '分数は、1を 分けた 1こ分の いくつ分かを 表すよ。',
        narration: `答えは${answer.text}。${piece}が${count}個で、$${fraction}$${unit}だね。`,
        figure: buildBar(count),
      },
      mistakes: [
        {
          name: '分母と分子のとりちがえ',
          answerText: totalLatex
            ? `${denominator}こ`
            : `$\\frac{${denominator}}{${count}}$${unit}`,
          hint: `${denominator}は 分けた 数だよ。いくつ分かは、上と 下の どちらの 数かな。`,
        },
        ...(totalLatex
          ? []
          : [
              {
                name: '分母もふやす',
                answerText: `$\\frac{${count}}{${denominator * count}}$${unit}`,
                hint: 'あつめても、1ます分の 大きさは かわらないよ。',
              },
            ]),
      ],
      simplerExplanations: [
        `ピザ 1まいを ${denominator}切れに 分けたよ。何切れ分の 話かを 考えよう。`,
        '半分に 切った 1切れは $\\frac{1}{2}$。2切れ あつめると、もとの 1に もどるね。',
      ],
      alternativeMethod: `0から 1までを ${denominator}めもりに 分けた 数直線で 考えても いいよ。`,
    });
  },

  generateSimilarProblems(_pieces, {pickInteger}) {
    const [first, second, third] = [
      pickInteger(5, 9),
      pickInteger(5, 10),
      pickInteger(3, 9),
    ];
    return [
      `$\\frac{1}{${first}}$の${pickInteger(2, first - 1)}こ分はいくつですか。`,
      `$\\frac{${pickInteger(2, second - 1)}}{${second}}$mは$\\frac{1}{${second}}$mの何こ分ですか。`,
      `$\\frac{1}{${third}}$を何こ集めると${pickInteger(1, 2)}になりますか。`,
    ];
  },
});
