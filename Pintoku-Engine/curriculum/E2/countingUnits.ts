import type {Figure} from '@pintoku/common';
import {getPowerOfTen} from '../../math/decimals';
import {formatWithMyriads} from '../../math/kanjiNumerals';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {
  findExponent,
  readCountTerms,
} from '../../rules/shortQuestions/placeTerms';
import {buildAnswer} from '../../rules/wording/answers';
import {
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {formatPlaceUnit, getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

export const countingUnits = defineUnit({
  id: 'E2/countingUnits',
  grade: 'E2',
  topic: 'あつめた 数',
  prerequisiteId: 'E1/placeValue',
  keywords: ['集めた数', 'あつめた数', '何こ分'],
  examples: [
    '10を 23こ あつめた 数は いくつですか。',
    '3400は 100を 何こ あつめた 数ですか。',
    '10が 8こで □',
    '1000を270こ集めた数を書きましょう。',
    '2.5は0.01を何こ集めた数ですか。',
  ],
  parentGuide: {
    method:
      '「10こ集まると位が1つ上がる」ことをもとに、数を10や100、0.1のいくつ分かで見ます。この見方が、大きい数や小数の計算を支えます。',
    commonMistake:
      'その位の数字1つだけを答えたり、0の数をまちがえたりしがちです。',
    questions: [
      '「10こ集めるといくつ？」',
      '「お金（10円玉や100円玉）なら何まい？」',
    ],
  },

  recognizeProblem(problem) {
    const {terms = [], total = null} = readCountTerms(problem) ?? {};
    const exponent =
      terms.length === 1 && !terms[0].unit.parts && !total?.parts
        ? findExponent(terms[0].unit.value)
        : null;
    if (
      exponent === null ||
      problem.calculation ||
      /位|くらい|分数で/.test(problem.sentence)
    ) {
      return null;
    }
    const count = terms[0].count ?? total!.value.div(terms[0].unit.value);
    return count.d === 1n && count.gt(0)
      ? {exponent, count, asksTotal: total === null}
      : null;
  },

  buildExplanation({exponent, count, asksTotal}) {
    const unit = formatPlaceUnit(exponent);
    const total = count.mul(getPowerOfTen(exponent));
    const bundleExponent = Math.max(1, `${count}`.length - 1);
    const [bundleCount, bundle] = [
      `${getPowerOfTen(bundleExponent)}`,
      formatPlaceUnit(exponent + bundleExponent),
    ];
    const answer = asksTotal ? buildAnswer(total) : buildAnswer(count, 'こ');
    const result = asksTotal ? total : count;
    const place = getPlaceName(exponent);
    const chart = buildPlaceChart(
      [asksTotal ? {hidden: total} : total],
      [exponent],
    );
    const pieces: Figure | undefined =
      asksTotal && count.lt(70)
        ? {
            type: 'groups',
            groupCount: Number(count.n / 10n),
            itemCount: 10,
            remainderCount: Number(count.n % 10n),
            groupLabel: '10こ',
          }
        : undefined;
    return spellDraftForGrade(
      getNumberGrade([total, getPowerOfTen(exponent)]),
      {
        topic: `${unit}を あつめた 数`,
        hints: [
          {
            title: `${unit}ずつ 数えよう`,
            body: `${unit}が 1こ、2こ、3こ…と ふえると、数は どう かわるかな。`,
            narration: `${unit}ずつ、声に出して数えてみよう。10個集まると、どうなるかな。`,
            figure: buildArrowFigure(unit, '10こ', '?'),
          },
          {
            title: '位を そろえよう',
            body: `${unit}の 数は、どの 位を 見ると わかるかな。`,
            narration: `${unit}が10個集まると、1つ上の位のまとまりになるね。`,
            figure: pieces ?? chart,
          },
        ],
        steps: [
          ...(count.lte(10)
            ? []
            : [
                {
                  title: '位が 上がる',
                  body: `10こ あつまる ごとに 位が 1つ 上がるよ。\n${unit}が ${bundleCount}こで ${bundle}だね。`,
                  narration: `${place}より左の位も、くずせば${unit}の集まりとして数えられるんだ。`,
                  reason: `${bundle}を くずすと、${unit}が ${bundleCount}こに なるからだよ。`,
                  figure: buildArrowFigure(unit, `${bundleCount}こ`, bundle),
                },
              ]),
          {
            title: `${place}に そろえる`,
            body: asksTotal
              ? `${unit}の 数だから、${count}の 右はしを ${place}に そろえて 書くよ。\n${unit}が ${count}こで □`
              : `${unit}の 数だから、左はしから ${place}までを 読むよ。\n${total}は ${unit}が □こ`,
            narration: `色のついた位が、${unit}の位だよ。数字のない位は、0と考えよう。`,
            reason: `${place}は ${unit}が 1こ、その 左の 位は ${unit}が 10こ あつまった 大きさだからだよ。`,
            figure: chart,
          },
        ],
        answer,
        hintValues: [unit],
        conclusion: {
          result:
            asksTotal && total.gte(10000)
              ? `${total}（${formatWithMyriads(total)}）`
              : undefined,
          check: asksTotal
            ? `${place}までを 読むと ${count}`
            : `${unit}が ${count}こで ${total}`,
          takeaway: '10こ あつまると、位が 1つ 上がるよ。',
          narration: `答えは${result}。${total}は、${unit}を${count}個集めた数だね。`,
          figure: buildPlaceChart([getPowerOfTen(exponent), total], [exponent]),
        },
        mistakes: [result.mul(10), result.div(10)]
          .filter(value => value.d === 1n || (asksTotal && exponent < 0))
          .map(value => ({
            name: '位のずれ',
            answerText: `${value}${asksTotal ? '' : 'こ'}`,
            hint: `位が 1つ ずれて いるよ。${unit}が 10こで ${formatPlaceUnit(exponent + 1)}に なる ことから 考えよう。`,
          })),
        simplerExplanations: [
          `${unit}の カードを 10まいずつ たばに して みよう。1たばは ${formatPlaceUnit(exponent + 1)}だね。`,
          '10円玉が 12まいなら、10まいで 100円、のこりの 2まいで 20円だね。',
        ],
        alternativeMethod: `${asksTotal ? `${count}こ` : total}を 位ごとに 分けて、1つずつ 考えてから あわせても いいよ。`,
      },
    );
  },

  generateSimilarProblems({exponent, count, asksTotal}, random) {
    const pickProblem = (template: string, isTotalAsked: boolean) => {
      const chosen = pickDecimal(template, random);
      const unit = formatPlaceUnit(exponent);
      return isTotalAsked
        ? `${unit}を ${chosen}こ あつめた かずは □`
        : `${chosen.mul(getPowerOfTen(exponent))}は ${unit}を □こ あつめた かず`;
    };
    const template = `${count}`.slice(0, 3);
    return [
      pickProblem(template, asksTotal),
      pickProblem(template, !asksTotal),
      pickProblem(`${template}0`, asksTotal),
    ];
  },
});
