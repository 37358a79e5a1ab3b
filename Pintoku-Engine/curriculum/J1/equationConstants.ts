import {stripDecorations} from '@pintoku/common';
import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import {
  buildEquationFigure,
  createBinding,
  createLetterAnswer,
  formatAssignments,
} from '../../rules/algebra/display';
import {pickDistinct, pickSigned} from '../../rules/algebra/practice';
import {
  buildEquationSteps,
  buildQuadraticSteps,
  buildSystemSteps,
  listEquationLines,
  solveLinearEquation,
  solveQuadraticEquation,
  solveSystem,
} from '../../rules/equations';
import {EquationDerivation} from '../../rules/equations/EquationDerivation';
import {substituteIntoEquation} from '../../rules/equations/solveSystem';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import type {QuestionReader} from '../../rules/questions/QuestionReader';

type Values = Record<string, Polynomial>;

interface ConstantQuestion {
  /** LaTeX, as given and after substituting each solution. */
  equations: string[];
  substituted: string[];
  solutions: Values[];
  asksConstants: boolean;
  asksOtherRoot: boolean;
}

function readSolutions(reader: QuestionReader): Values[] {
  const lead = '(?:解(?:の[1一]つ|のひとつ)?[がは],?)';
  const [x, y] = [
    ...reader.takeValues(
      `${lead}?(?<![!-+\\--~])x=<number>,y=<number>(?![a-z])`,
    ),
    ...reader.takeValues(`${lead}?\\(x,y\\)=\\(<number>,<number>\\)`),
  ];
  if (y) {
    return [{x, y}];
  }
  const list = '(?:x=)?<number>(?:[,と](?:x=)?<number>)?';
  return [
    ...reader.takeValues(lead + list),
    ...reader.takeValues(`${list}(?:を解に(?:もつ|持つ)|が(?=.*の解))`),
  ].map(root => ({x: root}));
}

/** Solves for the constants: each from its own equation, or both from a system. */
function solveConstants(substituted: string[], endsWithBlank: boolean) {
  const solutions = substituted
    .map(equation => solveLinearEquation(equation))
    .filter(solution => solution !== null);
  if (
    new Set(solutions.map(solution => solution.letter)).size ===
    substituted.length
  ) {
    const last = solutions.at(-1)!;
    const steps =
      solutions.length === 1 && endsWithBlank
        ? buildEquationSteps(last, {endsWithBlank})
        : solutions.map((solution, index): StepDraft => {
            const isBlank = endsWithBlank && solution === last;
            return {
              title: `$${solution.letter}$を求める`,
              body: `この式の文字は$${solution.letter}$だけだから、一次方程式として解ける。\n$${solution.letter}=${isBlank ? '\\square' : solution.value}$`,
              narration:
                '数の部分を先に計算してから、いつものように移項しよう。',
              reason: `求める文字が$${solution.letter}$に変わっただけで、等式の性質は同じように使えるよ。`,
              figure: buildEquationFigure(
                substituted[index],
                ...listEquationLines(solution, {endsWithBlank: isBlank}),
              ),
            };
          });
    const entries = solutions
      .map(({letter, value}) => [letter, value] as const)
      .sort();
    return {steps, last, values: Object.fromEntries(entries)};
  }
  const system = solveSystem(substituted);
  return (
    system && {
      steps: buildSystemSteps(system, {endsWithBlank}),
      last: system.second,
      values: system.values,
    }
  );
}

function findOtherRoot(
  {equations, solutions}: ConstantQuestion,
  constants: Values,
) {
  const [left, right] = equations[0]
    .split('=')
    .map(side => getValue(side).substituteValues(constants));
  const quadratic = solveQuadraticEquation(`${left}=${right}`);
  const root = quadratic?.roots.find(
    candidate => !candidate.equals(solutions[0].x),
  );
  if (!quadratic || !root) {
    return null;
  }
  const steps = buildQuadraticSteps(quadratic, {endsWithBlank: true});
  const last = steps.pop()!;
  const restoringStep: StepDraft = {
    title: 'もとの方程式にもどす',
    body: `$${formatAssignments(constants)}$を入れると、方程式は$${left}=${right}$と決まる。これを解けば、解が2つともわかるね。`,
    narration: '係数が全部わかったから、ふつうの二次方程式として解けるよ。',
    reason: `$${solutions[0].x}$は解の片方にすぎない。もう片方は、完成した方程式を解かないとわからないんだ。`,
    figure: buildEquationFigure(equations[0], `${left}=${right}`),
  };
  return {
    root,
    steps: [
      restoringStep,
      ...steps,
      {
        ...last,
        body: last.body.replace('\n', `\n$${solutions[0].x}$でないほうの解は `),
      },
    ],
  };
}

function buildConstantDraft(question: ConstantQuestion): ExplanationDraft {
  const {equations, substituted, solutions, asksConstants, asksOtherRoot} =
    question;
  const {steps, last, values} = solveConstants(substituted, !asksOtherRoot)!;
  const other = asksOtherRoot ? findOtherRoot(question, values) : null;
  const otherValues: Values = other ? {x: other.root} : {};
  const given = `$${formatAssignments(solutions[0])}$`;
  const constants = Object.keys(values)
    .map(letter => `$${letter}$`)
    .join('と');
  const answer = createLetterAnswer({
    ...(asksConstants && values),
    ...otherValues,
  });
  const sideValue = getValue(equations[0].split('=')[1]).substituteValues({
    ...values,
    ...solutions[0],
  });
  return {
    hints: [
      {
        title: '「解」の意味',
        body: `${given}が解だということは、式に入れるとどうなるということかな。`,
        narration: 'いつもと逆に、解のほうが先にわかっている問題だね。',
        figure: buildEquationFigure(...equations),
      },
      {
        title: '代入してみよう',
        body: `${given}を代入すると、式に残る文字は何かな。`,
        narration: 'わかっている値を入れれば、わからない文字が減るよ。',
      },
    ],
    hintValues: [given],
    steps: [
      {
        title: '解を代入する',
        body: `解は、方程式を成り立たせる値。だから代入しても等号は成り立ち、${constants}についての方程式ができる。`,
        narration:
          '解を入れると、その文字が式から消えるね。残った文字の方程式として見なおそう。',
        reason: `${given}で左辺と右辺が等しくなるように、${constants}の値を決めればいいからだよ。`,
        figure: buildEquationFigure(...substituted),
      },
      ...steps,
      ...(other?.steps ?? []),
    ],
    blank: createLetterAnswer(
      other ? otherValues : {[last.letter]: last.value},
    ),
    answer,
    conclusion: {
      check: `$${formatAssignments(values)}$、${given}のとき、両辺とも $${sideValue}$`,
      takeaway: '解がわかっているときは、まず代入しよう。',
      narration: `答えは${answer.text}。もとの式に全部入れて、成り立つことを確かめよう。`,
    },
    bindings: [...solutions, otherValues].map(solution =>
      createBinding({...values, ...solution}),
    ),
    mistakes: [
      {
        name: '代入したあとの符号のまちがい',
        answerText: createLetterAnswer({
          ...values,
          ...otherValues,
          [last.letter]: last.value.neg(),
        }).text,
        hint: `その値と${given}をもとの式に入れてみよう。移項の符号は合っているかな。`,
      },
    ],
    simplerExplanations: [
      `式の中の$x$を消しゴムで消して、代わりに$${solutions[0].x}$と書こう。残った${constants}が、新しく求める文字だよ。`,
      `${constants}を□だと思えば、「□に何を入れたら式が正しくなるか」という問題だね。`,
    ],
    alternativeMethod: `先にもとの式を$${last.letter}$について整理してから、${given}を代入してもいいよ。`,
  };
}

const constantQuestion = defineQuestion<ConstantQuestion>({
  trigger: /=.*解(?![きくい])/,
  readQuestion(reader) {
    const asksOtherRoot =
      reader.takeMatch(
        /(?:もう[1一]つ|もうひとつ|もう一方|他|ほか|残り)の解も?/,
      ) !== null;
    reader.takeMatches(
      /x(?:,y)?についての|(?:連立|[一二]次)?方程式|[12]つの(?=解)|\\(?:begin|end)\{cases\}|\\\\|定数/,
    );
    const solutions = readSolutions(reader);
    const equations = [0, 1].flatMap(
      () => reader.takeMatch('<expression>=<expression>')?.[0] ?? [],
    );
    const askedLetters = reader
      .takeMatches(/[a-w](?:の値)?と?/)
      .map(([match]) => match[0]);
    reader.takeMatch(/の解/);
    if (
      solutions.length === 0 ||
      equations.length === 0 ||
      !equations.every(equation => EquationDerivation.from(equation))
    ) {
      return null;
    }
    const substituted = equations.flatMap(equation =>
      solutions.map(solution => substituteIntoEquation(equation, solution)),
    );
    const question = {
      equations,
      substituted,
      solutions,
      asksConstants: askedLetters.length > 0,
      asksOtherRoot,
    };
    const values = solveConstants(
      substituted.map(stripDecorations),
      false,
    )?.values;
    const isAsked =
      values &&
      (askedLetters.length > 0
        ? `${askedLetters}` === `${Object.keys(values)}`
        : asksOtherRoot);
    return (
      isAsked && (!asksOtherRoot || findOtherRoot(question, values)) && question
    );
  },
  buildExplanation: buildConstantDraft,
  generateSimilarProblems({equations, solutions}, random) {
    const [p, q] = pickDistinct(random, [2, 3, 4, 5], 2);
    const a = pickSigned(random, 2, 5);
    if (equations.length === 2) {
      const formatProblem = (upper: string, lower: string, y: number) => {
        const rows = [upper, lower].map(
          left =>
            `${left}=${getValue(left).substituteValues({a, b: q, x: p, y})}`,
        );
        return `連立方程式 $\\begin{cases}${rows.join(' \\\\ ')}\\end{cases}$ の解が $x=${p}$，$y=${y}$ であるとき，$a$，$b$ の値を求めなさい。`;
      };
      return [
        formatProblem('ax+by', 'bx+ay', 1),
        formatProblem('ax+y', '2x-by', -1),
        formatProblem('ax-by', 'bx+ay', -q),
      ];
    }
    if (solutions.length === 2 || equations[0].includes('^')) {
      return [
        `二次方程式 $x^2+ax-${p * q}=0$ の解の1つが${p}であるとき，$a$ の値ともう1つの解を求めなさい。`,
        `二次方程式 $x^2-${p}x+a=0$ の解の1つが $-${q}$ であるとき，$a$ の値を求めなさい。`,
        `二次方程式 $x^2+ax+b=0$ の解が${p}と $-${q}$ であるとき，$a$，$b$ の値を求めなさい。`,
      ];
    }
    const formatProblem = (latex: string, root: number) =>
      `方程式 $${latex}$ の解が $x=${root}$ であるとき，$a$ の値を求めなさい。`;
    return [
      formatProblem(`ax+${q}=${a * p + q}`, p),
      formatProblem(`${q}x-a=x+${p}`, a),
      formatProblem(`ax-${q}=${getValue(`x+a+${-a * p - q + p - a}`)}`, -p),
    ];
  },
});

export const equationConstants = defineUnitFromForms({
  id: 'J1/equationConstants',
  grade: 'J1',
  topic: '方程式の解から係数を求める',
  prerequisiteId: 'J1/linearEquations',
  keywords: ['の解が', 'aの値', '解の1つ'],
  examples: [
    '$x$についての方程式$3x+a=x-4$の解が$x=-5$であるとき，$a$の値を求めなさい。',
    '連立方程式$\\begin{cases}ax+by=8 \\\\ bx-ay=1\\end{cases}$の解が$x=2$，$y=1$であるとき，$a$，$b$の値を求めなさい。',
    '二次方程式$x^2+ax-12=0$の解の1つが2であるとき，$a$の値ともう1つの解を求めなさい。',
  ],
  parentGuide: {
    method:
      '「解とは、代入すると式が成り立つ値」という意味にもどり、解を代入して、残った文字の方程式を解きます。',
    commonMistake:
      'どの文字を求めるのかを見失ったり、解を別の文字に代入したりしがちです。',
    questions: [
      '「解って、どういう数のこと？」',
      '「代入したあとに残る文字はどれ？」',
    ],
  },
  forms: [constantQuestion],
});
