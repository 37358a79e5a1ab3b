import {
  createNumeral,
  formatOperation,
  isWholeNumeral,
} from '../../math/numeral';
import {formatFraction} from '../../math/rational';
import {fillBlanks} from '../../rules/arithmetic/laws';
import {pickProperFraction} from '../../rules/arithmetic/variation';
import {buildFractionBars} from '../../rules/fractions/figures';
import {
  convertToImproper,
  formatParts,
  getFractionParts,
} from '../../rules/fractions/moves';
import {
  buildScalingTable,
  findScaling,
  getAdditiveResult,
} from '../../rules/fractions/scaling';
import {
  DECIMAL,
  FRACTION,
  matchQuestion,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, buildListAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const SIDE = String.raw`(?:\\frac(?:\{□\}\{[1-9]\d*\}|\{[1-9]\d*\}\{□\})|${FRACTION}|${DECIMAL})`;

export const equalFractions = defineUnit({
  id: 'E5/equalFractions',
  grade: 'E5',
  topic: '大きさの等しい分数',
  prerequisiteId: 'E3/unitFractions',
  keywords: ['等しい分数', '分母と分子'],
  examples: [
    '$\\frac{2}{3}=\\frac{□}{12}$',
    '$\\frac{18}{24}=\\frac{□}{12}=\\frac{3}{□}$',
  ],
  parentGuide: {
    method:
      '分母と分子に同じ数をかけても、同じ数でわっても、大きさは変わりません。テープを細かく切り直しても量は同じ、という図でたしかめます。',
    commonMistake: '分母と分子に、同じ数を「たす」と考えがちです。',
    questions: [
      '「分母（分子）は何倍になっている？」',
      '「もう一方は、どうすればいい？」',
    ],
  },

  recognizeProblem(problem) {
    const equation = /[a-z]/.test(problem.sentence.replaceAll('frac', ''))
      ? undefined
      : matchQuestion(
          problem,
          `(?<equation>${SIDE}(?:=${SIDE}){1,3})`,
          /大きさの?|等しい分数|なるように/,
        )?.equation;
    const sides = equation?.split('=') ?? [];
    const knowns = sides.filter(side => !side.includes('□')).map(parseNumber);
    if (
      knowns.length === 0 ||
      knowns.length === sides.length ||
      knowns.some(
        ({value}) => value.equals(0) || !value.equals(knowns[0].value),
      )
    ) {
      return null;
    }
    const base = convertToImproper(getFractionParts(knowns[0]));
    const targets = sides
      .filter(side => side.includes('□'))
      .map(side => {
        const [given, asked] = side.startsWith('\\frac{□')
          ? (['denominator', 'numerator'] as const)
          : (['numerator', 'denominator'] as const);
        return {
          given,
          scaling: findScaling(
            createNumeral(base[given]),
            parseNumber(/\d+/.exec(side)![0]),
            createNumeral(base[asked]),
          ),
        };
      });
    return targets.every(({scaling}) => isWholeNumeral(scaling.result))
      ? {equation: equation!, base, value: knowns[0].value, targets}
      : null;
  },

  buildExplanation({equation, base, value, targets}) {
    const getNames = (given: string) =>
      given === 'denominator' ? ['分母', '分子'] : ['分子', '分母'];
    const getLayout = (given: string) => ({
      headers: ['分子', '分母'],
      askedRowIndex: given === 'denominator' ? 0 : 1,
    });
    const [{given, scaling: first}] = targets;
    const values = targets.map(({scaling}) => scaling.result.latex);
    const [numerator, denominator] = (
      given === 'denominator'
        ? [first.result, first.to]
        : [first.to, first.result]
    ).map(numeral => Number(numeral.value));
    const answer = buildListAnswer(values);
    return {
      hints: [
        {
          title: '切り方を変えると',
          body: `$${formatParts(base)}$のテープを、ちがう細かさに切りなおすよ。\n色のついた量は変わるかな。`,
          narration:
            'ますの大きさを変えると、全体のますの数も、色のついたますの数も、一緒に変わるね。',
          figure: buildFractionBars([base]),
        },
        {
          title: `${getNames(given)[0]}をくらべよう`,
          body: `${getNames(given)[0]}は、${first.from.latex}から${first.to.latex}になっているね。\nどんなかけ算やわり算をしたのかな。`,
          narration: '両方とも分かっている所を見ると、変わり方が分かるよ。',
          figure: buildScalingTable(first, getLayout(given), false),
        },
      ],
      steps: targets.map((target, index) => {
        const {from, to, action, operation, result} = target.scaling;
        const [givenName, askedName] = getNames(target.given);
        return {
          title: `${askedName}も同じように`,
          body: `${givenName}の${from.latex}は、${action}と${to.latex}。大きさを変えないためには、${askedName}も同じようにするよ。\n$${formatOperation(operation)}=${index === targets.length - 1 ? '□' : result.latex}$`,
          narration: `片方だけ変えると、大きさが変わってしまうよ。上と下に、必ず同じ計算をしよう。`,
          reason: `ますを切ったりまとめたりすると、${from.latex}も${operation.left.latex}も、同じ割合で変わるからだよ。`,
          figure: buildScalingTable(
            target.scaling,
            getLayout(target.given),
            true,
          ),
        };
      }),
      answer,
      blank: buildAnswer(values.at(-1)!),
      hintValues: [`${base.numerator}`, `${base.denominator}`, first.to.latex],
      conclusion: {
        result: `$${fillBlanks(
          equation,
          values.map(each => `\\markA{${each}}`),
        )}$`,
        check: `約分すると、どれも$${formatFraction(value)}$`,
        takeaway:
          '分母と分子に同じ数をかけても、同じ数でわっても、大きさは同じ。',
        narration: `答えは${answer.text}。ますの細かさはちがっても、大きさは同じだね。`,
        figure: buildFractionBars([base, {whole: 0, numerator, denominator}]),
      },
      mistakes: [
        {
          name: '同じ数をたす・ひく',
          answerText: buildListAnswer(
            targets.map(({scaling}) => getAdditiveResult(scaling)),
          ).text,
          hint: '同じ数をたしたりひいたりすると、大きさが変わるよ。何倍かで考えよう。',
        },
      ],
      simplerExplanations: [
        `ケーキを${base.denominator}切れに分けても${denominator}切れに分けても、同じ量を取ることはできるね。何切れ取ればいいかな。`,
        '半分のケーキをもう一度半分に切ると、$\\frac{1}{2}=\\frac{2}{4}$。分母も分子も2倍だね。',
      ],
      alternativeMethod: `${base.denominator}等分と${denominator}等分の数直線をならべて、同じ位置のめもりを読んでもいいよ。`,
    };
  },

  generateSimilarProblems(_parsed, random) {
    const {n: numerator, d: denominator} = pickProperFraction(random);
    const [small, large] = [
      random.pickInteger(2, 3),
      random.pickInteger(4, 6),
    ].map(BigInt);
    return [
      `$\\frac{${numerator}}{${denominator}}=\\frac{□}{${denominator * small}}$`,
      `$\\frac{${(denominator - numerator) * large}}{${denominator * large}}=\\frac{${denominator - numerator}}{□}$`,
      `$\\frac{${numerator * 2n}}{${denominator * 2n}}=\\frac{□}{${denominator}}=\\frac{${numerator * 2n * large}}{□}$`,
    ];
  },
});
