import {
  formatLatex,
  isJuniorHigh,
  listVariables,
  type RelationNode,
} from '@pintoku/common';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import {getValue, parsePolynomial} from '../../math/evaluatePolynomial';
import {formatLetter} from '../../math/term';
import {
  createBinding,
  formatAssignments,
  formatSubstitution,
} from '../../rules/algebra/display';
import {pickDistinct} from '../../rules/algebra/practice';
import {
  buildEquationHints,
  buildEquationSteps,
} from '../../rules/equations/equationSlides';
import {isolateLetter, type Isolation} from '../../rules/equations/solveLinear';
import {findNotation} from '../../rules/questions/instructions';
import {defineUnit} from '../unit';

/** Distinct primes keep a denominator such as a−b away from 0. */
const SAMPLE_VALUES = [2, 5, 11, 17, 29];

export const literalEquations = defineUnit<
  Isolation & {relation: RelationNode}
>({
  id: 'J2/literalEquations',
  grade: 'J2',
  topic: '等式の変形',
  prerequisiteId: 'J1/linearEquations',
  keywords: ['について解', '等式'],
  examples: [
    '$3x+2y=8$を$y$について解きなさい。',
    '$S=\\frac{1}{2}ah$を$h$について解きなさい。',
    '$\\ell=2(a+b)$を$a$について解きなさい。',
    '$S=\\frac{(a+b)h}{2}$を$h$について解きなさい。',
  ],
  parentGuide: {
    method:
      '解きたい文字だけを未知数、ほかの文字をただの数とみて、方程式と同じ手順で変形します。一次関数や理科の公式で使う力です。',
    commonMistake:
      '両辺をわるときに、右辺の一部の項だけをわってしまいがちです。',
    questions: [
      '「左辺に残したい文字はどれ？」',
      '「じゃまなものは、たしてある？ かけてある？」',
    ],
  },

  recognizeProblem(problem) {
    const letter = problem.calculation?.instruction.targetVariable;
    const relation = findNotation(problem, {
      task: ['solve'],
      targetVariable: [letter],
    });
    const letters = relation ? listVariables(relation) : [];
    if (
      relation?.type !== 'relation' ||
      letters.length < 2 ||
      letters.length > SAMPLE_VALUES.length
    ) {
      return null;
    }
    const isolations = (letter ? [letter] : letters)
      .map(candidate => isolateLetter(relation, candidate))
      .filter((isolation): isolation is Isolation =>
        Boolean(isolation?.moves.length),
      );
    if (!letter && isolations.length > 0 && isJuniorHigh(problem.grade)) {
      throw new ProblemRejection(
        'needs_confirmation',
        'the letter to solve for is not given',
        isolations.map(
          isolation =>
            `$${formatLatex(relation)}$ を $${formatLetter(isolation.letter)}$ について解きなさい。`,
        ),
      );
    }
    return letter && isolations.length > 0
      ? {...isolations[0], relation}
      : null;
  },

  buildExplanation(isolation) {
    const {relation, letter, resultLatex} = isolation;
    const unknown = formatLetter(letter);
    const others = listVariables(relation).filter(name => name !== letter);
    const samples = Object.fromEntries(
      others.map((name, index) => [name, SAMPLE_VALUES[index]]),
    );
    const sampleResult = getValue(formatSubstitution(resultLatex, samples));
    const value = parsePolynomial(resultLatex);
    const lastTerm = value?.splitTerms().findLast(term => term.degree > 0);
    return {
      ...buildEquationHints(isolation),
      steps: buildEquationSteps(isolation, {endsWithBlank: true}),
      answer: {text: `$${unknown}=${resultLatex}$`, values: [resultLatex]},
      conclusion: {
        check: `$${formatAssignments(samples)}$なら$${unknown}=${sampleResult}$で、もとの式も成り立つ。`,
        takeaway: 'ほかの文字は数とみて、方程式と同じように解こう。',
        narration: `左辺が$${unknown}$だけになったね。ほかの文字の値がわかれば、すぐに$${unknown}$を計算できるよ。`,
      },
      bindings: [
        {[letter]: resultLatex},
        createBinding({...samples, [letter]: sampleResult}),
      ],
      mistakes:
        value && lastTerm
          ? [
              {
                name: '変形での符号のまちがい',
                answerText: `$${unknown}=${value.sub(lastTerm.mul(2))}$`,
                hint: '符号が変わるのは、移項するときと、負の数をかけたりわったりするときだよ。1行ずつ確かめよう。',
              },
            ]
          : [],
      simplerExplanations: [
        `$${formatLetter(others[0])}$を${SAMPLE_VALUES[0]}のような数だと思って、$${unknown}$の方程式を解いてみよう。手順はまったく同じだよ。`,
        `$${unknown}$に丸をつけよう。丸のまわりのものを、たし算はひき算で、かけ算はわり算で取りのぞくよ。`,
      ],
      alternativeMethod: `先にかっこや分母を全部なくして、$${unknown}$をふくむ項だけを左辺に集め、最後に1回でわってもいいよ。形がちがっても、同じ式になるんだ。`,
    };
  },

  generateSimilarProblems(_, random) {
    const [a, b, c] = pickDistinct(random, [2, 3, 4, 5], 3);
    return [
      `$${a * b}x+${b}y=${b * c}$ を $y$ について解きなさい。`,
      `$V=\\frac{1}{${a}}Sh$ を $h$ について解きなさい。`,
      `$m=\\frac{${b}a+b}{${c}}$ を $a$ について解きなさい。`,
    ];
  },
});
