import {
  formatFixed,
  getDigit,
  getLeadingExponent,
  getPowerOfTen,
  roundDown,
  roundHalfUp,
} from '../../math/decimals';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {ANY_UNIT, formatUnit} from '../../rules/quantities/quantity';
import {
  buildTickLine,
  formatRoundingTarget,
  getKeptExponent,
  ROUNDING_WORDS,
  takeRoundingTarget,
} from '../../rules/shortQuestions/roundingTarget';
import {
  NUMBER,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

export const rounding = defineUnit({
  id: 'E4/rounding',
  grade: 'E4',
  topic: 'がい数と四捨五入',
  prerequisiteId: 'E1/placeDigits',
  keywords: ['がい数', '四捨五入', '約'],
  examples: [
    '37482を四捨五入して、千の位までのがい数にしましょう。',
    '264900を四捨五入して、上から2けたのがい数で表しましょう。',
    '百の位で四捨五入しましょう。\n9961',
    '3.146を四捨五入して、$\\frac{1}{10}$の位までのがい数にしましょう。',
    '4120を切り上げて、千の位までのがい数にしましょう。',
    '58300は約何万ですか。',
  ],
  parentGuide: {
    method:
      '数直線で「どちらのきりのよい数に近いか」を考え、それが1つ下の位の数字だけで決まることから四捨五入を学びます。',
    commonMistake:
      '「千の位まで」と言われて、千の位の数字を四捨五入してしまいがちです。',
    questions: ['「残す位はどこまで？」', '「見るのは、どの位の数字？」'],
  },

  recognizeProblem(problem) {
    const isResultGiven =
      /(?:と|たら|とき),?約?\d[\d.万億]*(?:です|で[あし]|にな|。|$)|(?:[□何]|ある数)を|がい数が,?約?\d/.test(
        problem.sentence,
      );
    if (
      isResultGiven ||
      !/四捨五入|がい数|切り[上捨す]|[約そ][何□]/.test(problem.sentence)
    ) {
      return null;
    }
    const reader = new ShortQuestionReader(problem);
    const scaleText =
      reader.takeMatch(`(?:約|およそ)□([百千万億])${ANY_UNIT}?`)?.[1] ?? '';
    const scale = parseNumber(scaleText || '1').value;
    const explicitTarget = takeRoundingTarget(reader);
    const isWholeAsked = reader.takeMatch(/整数[でに]/);
    const target =
      explicitTarget ??
      (scaleText || isWholeAsked
        ? {exponent: getLeadingExponent(scale)}
        : null);
    const direction = reader.takeMatch(/切り(?:(上げ)|[捨す]て)て?/);
    reader.takeMatches(ROUNDING_WORDS);
    // The subject of 「ある市の人口は…人です」 does not affect the rounding.
    reader.takeMatch(
      `^[^\\d□。,]{1,25}は(?=${NUMBER}${ANY_UNIT}(?:です|でした)。)`,
    );
    const number = reader.takeMatch(`(${NUMBER})(${ANY_UNIT})?`);
    if (
      !target ||
      !number ||
      (direction && problem.sentence.includes('四捨五入')) ||
      number[1].includes('frac') ||
      !reader.isFullyRead(
        String.raw`小数|でした|\(\)の中の位まで|□${number[2]?.replace('^', '\\^') ?? ''}`,
      )
    ) {
      return null;
    }
    const {value} = parseNumber(number[1]);
    const mode = direction
      ? direction[1]
        ? '切り上げ'
        : '切り捨て'
      : '四捨五入';
    return {
      value,
      target,
      mode,
      scale,
      unit: scaleText + formatUnit({symbol: number[2] ?? ''}),
    };
  },

  buildExplanation({value, target, mode, scale, unit}) {
    const exponent = getKeptExponent(target, value);
    const step = getPowerOfTen(exponent);
    const low = roundDown(value, exponent);
    const [middle, high] = [low.add(step.div(2)), low.add(step)];
    const digit = getDigit(value, exponent - 1);
    const isNearest = mode === '四捨五入';
    const goesUp = isNearest
      ? digit >= 5
      : mode === '切り上げ' && value.gt(low);
    const buildRoundedAnswer = (rounded: typeof value) =>
      buildAnswer(formatFixed(rounded.div(scale), -exponent), unit);
    const answer = buildRoundedAnswer(goesUp ? high : low);
    const [keptPlace, checkedPlace] = [exponent, exponent - 1].map(
      getPlaceName,
    );
    const line = buildTickLine([low, middle, high], {
      points: [{value: Number(value), label: `${value}`, isHighlighted: true}],
    });
    const decision = isNearest
      ? `${goesUp ? '5から9なら、大きい' : '0から4なら、小さい'}ほうに近いね。${digit}は切り${goesUp ? '上げ' : '捨て'}るよ。`
      : `${mode}だから、はしたの${value.sub(low)}を${goesUp ? step : 0}とみるよ。`;
    return {
      hints: [
        {
          title: '残す位はどこ？',
          body: `${formatRoundingTarget(target)}のがい数にするんだね。\n${value}の、どの数字までを残すのかな。`,
          narration: 'まず、残す位の右に、区切りの線を引いてみよう。',
          figure: buildPlaceChart([value]),
        },
        {
          title: 'どの数字を見る？',
          body: `残すのは${keptPlace}までだね。\nそのままにするか、1大きくするかは、どこを見て決めるのかな。`,
          narration:
            '色のついた位までを残すよ。その数字を変えるかどうかは、別の位で決まるんだ。',
          figure: buildPlaceChart([value], [exponent]),
        },
      ],
      steps: [
        {
          title: '1つ下の位を見る',
          body: isNearest
            ? `どちらに近いかは、残す位の1つ下で決まるよ。\n${checkedPlace}の数字は${digit}だね。`
            : `${checkedPlace}から下が、${keptPlace}にたりないはしたの数だよ。`,
          narration: `見るのは、${keptPlace}ではなくて、その右どなりだよ。`,
          reason: !isNearest
            ? `${keptPlace}まで残すと${low}で、${value}のうちの${value.sub(low)}があまるね。これがはしたの数だよ。`
            : `${low}と${high}のまん中は${middle}。${checkedPlace}を見れば、${value}がその間のどのあたりかわかるからだよ。`,
          figure: buildPlaceChart([value], [exponent - 1]),
        },
        {
          title: isNearest ? '四捨五入する' : `${mode}る`,
          body: `${decision}${exponent > 0 ? '下の位は0にしよう。' : ''}\n${value}は、約□${unit}`,
          narration:
            '数直線で、点のある場所を見てみよう。両はしの、どちらの数にするのかな。',
          reason: isNearest
            ? `${value}は、まん中の${middle}${goesUp ? '以上' : 'より小さい数'}だからだよ。`
            : `${mode}では、どちらに近いかに関係なく、いつも同じ向きにそろえるんだ。`,
          figure: line,
        },
      ],
      answer,
      conclusion: {
        result: `約${answer.text}`,
        check: isNearest
          ? `${value}は${goesUp ? `${middle}以上${high}` : `${low}以上${middle}`}未満`
          : `${value}は${low}以上${high}未満`,
        takeaway: isNearest
          ? '残す位の1つ下を四捨五入しよう。'
          : '切り上げは大きいほうに、切り捨ては小さいほうにそろえるよ。',
        narration: `答えは、約${answer.text}。数直線で見ると、もとの数のすぐ近くだね。`,
        figure: line,
      },
      mistakes: [
        {
          name: '切り上げと切り捨てのとりちがえ',
          answerText: buildRoundedAnswer(goesUp ? low : high).text,
          hint: `${checkedPlace}の数字は${digit}だよ。${mode}では、どちらにするのかな。`,
        },
        ...(isNearest ? [1, -1] : []).map(offset => ({
          name: '四捨五入する位のまちがい',
          answerText: buildRoundedAnswer(roundHalfUp(value, exponent + offset))
            .text,
          hint: `残すのは${keptPlace}までだよ。見る位はどこかな。`,
        })),
      ],
      simplerExplanations: [
        `${value}の所に立っていると考えよう。${low}の駅と${high}の駅の間の、どのあたりかな。`,
        isNearest
          ? '小さい数で考えよう。23は20に近く、27は30に近いね。一の位を見ればわかるよ。'
          : '23円のおかしを10円玉だけで買うなら30円いるね。これが切り上げで、はしたの3円をないものとするのが切り捨てだよ。',
      ],
      alternativeMethod: !isNearest
        ? `${step}ずつのめもりの数直線で、${value}のすぐ${mode === '切り上げ' ? '右' : '左'}のめもりを読んでもいいよ。`
        : `${value}と、${low}や${high}とのちがいを、ひき算でくらべてもいいよ。`,
    };
  },

  generateSimilarProblems({value, target}, random) {
    const formatProblem = (number: unknown, chosen: typeof target) =>
      `${number}を四捨五入して、${formatRoundingTarget(chosen)}のがい数にしましょう。`;
    return [
      formatProblem(
        pickDecimal(`${value}`.replace(/\d/g, '1'), random),
        target,
      ),
      formatProblem(
        pickDecimal('11111', random),
        'exponent' in target ? {significantDigits: 2} : {exponent: 3},
      ),
      formatProblem(
        `${random.pickInteger(1, 8)}9${random.pickInteger(501, 989)}`,
        {exponent: 3},
      ),
    ];
  },
});
