import {getValue} from '../../math/evaluatePolynomial';
import {pickDistinct} from '../../rules/algebra/practice';
import {
  buildOptionTable,
  buildSubsetAnswer,
  OPTION_TRIGGER,
  takeOptionRequest,
  takeOptions,
} from '../../rules/questions/optionQuestion';
import {defineQuestion} from '../../rules/questions/problemForms';
import {formatValue} from '../../rules/wording/answers';

// prettier-ignore
const WORDINGS = {
  積: {operator: '×', operand: 'かける数', rule: '1より小さい数をかけると、1つ分にたりないから、積はもとより小さくなるよ。', scene: '1mが100円のリボンを0.5mだけ買うと、代金は100円より高いかな、安いかな。'},
  商: {operator: '÷', operand: 'わる数', rule: '1より小さい数でわると、たくさん取れるから、商はもとより大きくなるよ。', scene: '2mのリボンを1mずつ切るときと、0.5mずつ切るときでは、どちらが本数が多いかな。'},
};

/** 「積が8より小さくなるのはどれですか」 */
export function defineResultSizeQuestion(resultName: keyof typeof WORDINGS) {
  const {operator, operand, rule, scene} = WORDINGS[resultName];
  return defineQuestion({
    trigger: OPTION_TRIGGER,
    readQuestion(reader) {
      const [, bound, direction] =
        reader.takeMatch(
          `(?:${resultName}|答え)が,?(?:<number>|${resultName === '積' ? 'かけられる' : 'わられる'}数)よりも?(大き|小さ)(?:くなる|い)`,
        ) ?? [];
      const options = direction
        ? takeOptions(reader, `<number>${operator}<number>`)
        : [];
      const labels = takeOptionRequest(reader, options.length);
      const base = bound ?? options[0]?.[0];
      const expectedSign =
        (direction === '大き') === (resultName === '積') ? 1 : -1;
      const operands = options.map(([, right]) => right);
      const selected = operands.filter(
        right => Math.sign(getValue(right).compare(1)) === expectedSign,
      );
      return (
        labels &&
        selected.length > 0 &&
        options.every(
          ([left, right]) =>
            left === base &&
            [left, right].every(value => getValue(value).compare(0) > 0),
        ) && {base, direction, operands, selected, labels}
      );
    },
    buildExplanation({base, direction, operands, selected, labels}) {
      const formatOption = (right: string) => base + operator + right;
      const answer = buildSubsetAnswer(
        operands.map(formatOption),
        selected.map(formatOption),
        {labels, formatOption: formatValue},
      );
      const figure = buildOptionTable(
        ['式', operand],
        operands.map(right => [formatOption(right), right]),
      );
      const sample = formatOption(selected[0]);
      return {
        grade: operands.join().includes('frac') ? 'E6' : 'E5',
        topic: `${operand}と${resultName}の大きさ`,
        hints: [
          {
            title: 'ちがう所はどこ？',
            body: `どの式も${formatValue(base)}から始まるね。\n${operand}がいくつなら、${resultName}は${formatValue(base)}のままかな。`,
            narration: '全部計算しなくても、式を見くらべれば分かるよ。',
          },
          {
            title: '1とくらべよう',
            body: `それぞれの${operand}は、1より大きいかな、小さいかな。`,
            narration: '1がさかい目になって、答えの変わり方が反対になるんだ。',
            figure,
          },
        ],
        steps: [
          {
            title: `${operand}で決める`,
            body: `${rule}1より大きい数なら、その反対だね。\n${resultName}が${direction}くなるのは、どれかな。`,
            narration: '表の右の列を、上から順に1とくらべてみよう。',
            reason: `${operand}が1のとき、${resultName}はちょうど${formatValue(base)}だね。そこから${operand}が変わると、${resultName}も決まった向きに変わるんだ。`,
            figure,
          },
        ],
        answer,
        conclusion: {
          check: `$${sample}=${getValue(sample)}$`,
          takeaway: `${resultName}の大きさは、${operand}を1とくらべるとわかるよ。`,
          narration: `答えは${answer.text}。この見方は、計算の答えの見当をつけるときにも使えるよ。`,
        },
        mistakes: answer.choices.map(answerText => ({
          name: `${operand}と${resultName}の関係の取りちがえ`,
          answerText,
          hint: `えらんだ式の${operand}を、1とくらべてみよう。ほかにも、あてはまる式はないかな。`,
        })),
        simplerExplanations: [
          scene,
          `$2${operator}2$と$2${operator}0.5$を計算して、2とくらべてみよう。`,
        ],
        alternativeMethod: `1つずつ計算して、${formatValue(base)}とくらべてもいいよ。`,
      };
    },
    generateSimilarProblems({operands}, random) {
      const {pickInteger} = random;
      const pickOperands = () => {
        const count = pickInteger(2, 8);
        return operands.join().includes('frac')
          ? [
              `\\frac{${count}}{${count + 1}}`,
              `\\frac{${count + 2}}{${count + 1}}`,
              '1',
              `\\frac{1}{${count}}`,
            ]
          : [
              `0.${count}`,
              `1.${pickInteger(1, 9)}`,
              `1.0${count}`,
              `0.9${count}`,
            ];
      };
      const formatProblem = (direction: string, optionCount: number) => {
        const base = pickInteger(3, 24);
        const options = pickDistinct(
          random,
          pickOperands().slice(0, optionCount),
          optionCount,
        );
        return `${resultName}が${base}より${direction}くなるのはどれですか。\n${options.map(right => `$${base}${operator}${right}$`).join('、')}`;
      };
      return [
        formatProblem('小さ', 3),
        formatProblem('大き', 3),
        formatProblem(random.pickItem(['大き', '小さ']), 4),
      ];
    },
  });
}
