import type {StepDraft} from '../../explanation/types';
import {
  createNumeral,
  createOperation,
  formatOperation,
} from '../../math/numeral';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {MOVERS, takeSpeeds} from '../../rules/quantities/speeds';
import {formatUnitRelation} from '../../rules/quantities/unitFacts';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const speedConversion = defineUnit({
  id: 'E5/speedConversion',
  grade: 'E5',
  topic: '時速・分速・秒速',
  prerequisiteId: 'E5/speed',
  keywords: ['時速', '分速', '秒速'],
  examples: [
    '時速72kmは分速何mですか。',
    '秒速15m＝時速□km',
    '時速54kmは分速何mですか。また、秒速何mですか。',
  ],
  parentGuide: {
    method:
      '「1時間に72km」を「1分あたり」になおすなら60でわる、というように、速さの意味から考えます。時間と長さの単位は、1つずつなおします。',
    commonMistake: '60をかけるか、60でわるかを取りちがえがちです。',
    questions: [
      '「短い時間では、進む道のりは長い？ 短い？」',
      '「長さの単位もなおした？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const speeds = takeSpeeds(reader);
    const [given, ...targets] = speeds[0]?.amount ? speeds : speeds.reverse();
    const isConversion =
      given?.amount &&
      targets.length > 0 &&
      targets.every(target => !target.amount && target.name !== given.name);
    return isConversion &&
      reader.isFullyRead(`${MOVERS}|[で](?:走る|進む|歩く)|速さ`)
      ? {
          amount: given.amount!,
          stages: [given, ...targets].map(stage => ({
            ...stage,
            lengthUnit: stage.lengthUnit ?? given.lengthUnit!,
          })),
        }
      : null;
  },

  buildExplanation({amount, stages}) {
    const [given, first] = stages;
    const formatSpeed = (stage: typeof given, latex: string) =>
      stage.name + formatValue(latex) + stage.lengthUnit.symbol;
    const steps: StepDraft[] = [];
    const results: string[] = [];
    let current = amount;
    stages.slice(1).forEach((target, index) => {
      const source = stages[index];
      const kinds = (['lengthUnit', 'timeUnit'] as const).filter(
        kind => source[kind] !== target[kind],
      );
      // Multiplying first avoids a quotient that does not terminate.
      for (const kind of source.timeUnit.size.gt(target.timeUnit.size)
        ? kinds
        : kinds.reverse()) {
        const [larger, smaller] = [source[kind], target[kind]].sort(
          (left, right) => right.size.compare(left.size),
        );
        const isProduct = (larger === source[kind]) === (kind === 'lengthUnit');
        const operation = createOperation(
          current,
          isProduct ? '×' : '÷',
          larger.size.div(smaller.size),
        );
        current = computeOperation(operation);
        const shown =
          target === stages.at(-1) && kind === kinds.at(-1)
            ? '□'
            : current.latex;
        steps.push({
          title:
            kind === 'timeUnit'
              ? `${target.name}になおす`
              : `${target.lengthUnit.symbol}になおす`,
          body: `${formatUnitRelation(larger, smaller)}だから、${kind === 'timeUnit' ? `1${target.timeUnit.symbol}に進む道のり` : `${target.lengthUnit.symbol}で表した数`}は${operation.right.latex}${isProduct ? '倍' : 'でわった大きさ'}になるよ。\n$${formatOperation(operation)}=${shown}$`,
          narration:
            kind === 'timeUnit'
              ? `時間が${isProduct ? '長く' : '短く'}なれば、進む道のりも${isProduct ? '長く' : '短く'}なるね。`
              : '時間はそのままで、長さの単位だけを直そう。',
          reason: `速さは同じままで、${source[kind].symbol}を${target[kind].symbol}に言いかえているだけだよ。`,
          figure: buildArrowFigure(
            formatValue(operation.left.latex),
            `$${operation.operator}${operation.right.latex}$`,
            formatValue(shown),
          ),
        });
      }
      results.push(current.latex);
    });
    const text = results
      .map((latex, index) => formatSpeed(stages[index + 1], latex))
      .join('、');
    const givenLength = formatValue(amount.latex) + given.lengthUnit.symbol;
    return {
      hints: [
        {
          title: '速さの意味',
          body: `${formatSpeed(given, amount.latex)}は、1${given.timeUnit.symbol}に${givenLength}進む速さだね。\n${first.name}は、どれだけの時間に進む道のりかな。`,
          narration: '同じ速さでも、はかる時間がちがうと、数が変わるよ。',
        },
        {
          title: '時間をくらべよう',
          body: `1${first.timeUnit.symbol}に進む道のりは、${givenLength}より長いかな、短いかな。`,
          narration: '先に大きさの見当をつけると、かけるか割るかで迷わないよ。',
          figure: {
            type: 'table',
            hasHeaderColumn: true,
            rows: [
              [
                '時間',
                `1${given.timeUnit.symbol}`,
                `1${first.timeUnit.symbol}`,
              ],
              ['道のり', givenLength, {text: '?', isHighlighted: true}],
            ],
          },
        },
      ],
      steps,
      answer: {text, values: results},
      blank: buildAnswer(current.latex),
      conclusion: {
        check: `逆になおすと${formatSpeed(given, amount.latex)}`,
        takeaway: '時間の単位と長さの単位は、1つずつなおそう。',
        narration: `答えは${text}。表し方がちがうだけで、同じ速さだね。`,
      },
      mistakes: [
        {
          name: '長さの単位のなおし忘れ',
          answerText: formatSpeed(
            first,
            createNumeral(
              amount.value.mul(first.timeUnit.size).div(given.timeUnit.size),
            ).latex,
          ),
          hint: `${given.lengthUnit.symbol}を${first.lengthUnit.symbol}になおしたかな。`,
        },
      ],
      simplerExplanations: [
        '1秒に1m歩く人は、1分では60m進むね。時間が60倍なら、道のりも60倍だよ。',
        `まず、1${given.timeUnit.symbol}と1${first.timeUnit.symbol}の関係だけを書いてみよう。`,
      ],
      alternativeMethod:
        '時間の単位と長さの単位は、どちらを先になおしても同じ答えになるよ。',
    };
  },

  generateSimilarProblems: (_parsed, {pickInteger}) => [
    `時速${pickInteger(5, 15) * 6}kmは分速何mですか。`,
    `秒速${pickInteger(3, 12)}mは分速何mですか。`,
    `秒速${pickInteger(1, 6) * 5}mは時速何kmですか。`,
  ],
});
