import {getValue} from '../../math/evaluatePolynomial';
import {formatEvaluation} from '../algebra/display';
import {defineQuestion} from '../questions/problemForms';
import {buildAnswer} from '../wording/answers';
import {CONSTANT_WORDING} from './constantQuestion';
import {buildValueTable} from './graphFigure';
import {buildSolvingForYSteps} from './graphQuestion';
import {
  buildFormulaAnswer,
  createFunction,
  FUNCTION_KINDS,
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctionOfKind,
  type SchoolFunction,
} from './schoolFunction';
import {FORMULA_REQUEST_PATTERN} from './valueQuestions';

/** 比例定数 from the formula, or the formula from 比例定数. */
export function defineConstantMeaningQuestion(
  kind: keyof typeof CONSTANT_WORDING,
) {
  const {pattern, name, invariant, example} = CONSTANT_WORDING[kind];
  const {template, relation} = FUNCTION_KINDS[kind];
  return defineQuestion<{schoolFunction: SchoolFunction; asksFormula: boolean}>(
    {
      trigger: /比例定数/,
      readQuestion(reader) {
        const a = reader.takeValue('比例定数<is><number>');
        const schoolFunction = a
          ? reader.takeMatch(pattern) &&
            reader.takeMatch(FORMULA_REQUEST_PATTERN) &&
            createFunction(getValue(template).substituteValues({a}))
          : reader.takeMatch(/比例定数/) && readFunctionOfKind(reader, kind);
        reader.takeMatch(/式/);
        return schoolFunction && {schoolFunction, asksFormula: a !== undefined};
      },
      buildExplanation({schoolFunction, asksFormula}) {
        const {a, formula} = schoolFunction;
        const points = [2, 3, 6].map(x => getPoint(schoolFunction, x));
        const buildResult = (sign: number) =>
          asksFormula
            ? buildFormulaAnswer(formula.mul(sign))
            : buildAnswer(a.mul(sign));
        return {
          hints: [
            {
              title: '式の形を思い出そう',
              body: `${name}の式は、比例定数を$a$とすると、どんな形だったかな。`,
              narration: '変わっていく数と、ずっと変わらない数があったね。',
            },
            {
              title: '$a$の場所は？',
              body: `$y=${template}$の$a$にあたるのは、この問題ではどの数かな。`,
              narration: '符号や分母も、見落とさないようにしよう。',
            },
          ],
          steps: [
            ...buildSolvingForYSteps(schoolFunction),
            {
              title: `$y=${template}$とくらべる`,
              body: `比例定数は、$x$や$y$が変わっても変わらない数で、式の$a$にあたる。${invariant}が、いつもこの値になるよ。\n${asksFormula ? '$y=\\square$' : '比例定数は □'}`,
              narration:
                '表のどの列で計算しても、同じ数になることを確かめよう。',
              reason: `$y=${template}$を$a$について解くと、${invariant}になるからだよ。`,
              figure: buildValueTable(points),
            },
          ],
          answer: buildResult(1),
          conclusion: {
            check: `$x=1$のとき $${formatEvaluation(formula, {x: 1}, a)}$`,
            takeaway: '比例定数は、$x$が1のときの$y$の値と同じ。',
            narration: `答えは${buildResult(1).text}。比例定数は、負の数や分数のこともあるよ。`,
          },
          bindings: listFunctionBindings(schoolFunction, [
            getPoint(schoolFunction, 1),
          ]),
          mistakes: [
            {
              name: '比例定数の符号のまちがい',
              answerText: buildResult(-1).text,
              hint: '符号も、比例定数の一部だよ。',
            },
          ],
          simplerExplanations: [
            `$y=${template}$と問題の条件を上下にならべて、$a$と同じ場所にくる数を探そう。`,
            example,
          ],
          alternativeMethod:
            '$x$に1を代入すると、$y$の値がそのまま比例定数になるよ。',
        };
      },
      generateSimilarProblems(_, random) {
        const [first, second] = [0, 1].map(() => pickFunction(kind, random));
        return [
          `関数 $y=${first.formula}$ の比例定数を答えなさい。`,
          `${relation}，比例定数は $${second.a}$ です。$y$ を $x$ の式で表しなさい。`,
          `${relation}，$x=-2$ のとき $y=${getPoint(first, -2).y}$ です。比例定数を求めなさい。`,
        ];
      },
    },
  );
}
