import {formatLatex, listChildNodes} from '@pintoku/common';
import {pickDistinct} from '../../rules/algebra/practice';
import {solveLinearEquation} from '../../rules/equations';
import {
  buildLinearDraft,
  varyEquation,
  type LinearEquation,
} from '../../rules/equations/linearForm';
import {findNotation} from '../../rules/questions/instructions';
import {defineUnit} from '../unit';

export const proportionEquations = defineUnit<LinearEquation>({
  id: 'J1/proportionEquations',
  grade: 'J1',
  topic: '比例式',
  prerequisiteId: 'J1/linearEquations',
  keywords: ['比例式', 'の比'],
  examples: ['$x:12=3:4$', '$(x-2):6=x:9$', '$\\frac{2}{3}:x=4:9$'],
  parentGuide: {
    method:
      '比の値が等しいことから「外側の項の積＝内側の項の積」を導き、方程式になおして解きます。何倍かが見つけにくい比でも使えるためです。',
    commonMistake:
      'かける組を取りちがえたり、式になっている項にかっこをつけ忘れたりしがちです。',
    questions: [
      '「外側の2つと、内側の2つはどれ？」',
      '「答えを入れると、2つの比は同じになる？」',
    ],
  },

  recognizeProblem(problem) {
    const relation = findNotation(problem, {task: ['solve', 'calculate']});
    if (
      relation?.type !== 'relation' ||
      relation.operands[0].type !== 'ratio'
    ) {
      return null;
    }
    const solution = solveLinearEquation(relation);
    return solution && {...solution, relation};
  },

  buildExplanation(equation) {
    const draft = buildLinearDraft(equation);
    const [left, right] = equation.relation.operands.map(
      ratio => `$\\frac{${listChildNodes(ratio).map(formatLatex).join('}{')}}$`,
    );
    return {
      ...draft,
      conclusion: {
        ...draft.conclusion,
        check: draft.conclusion.check.replace(
          '左辺も右辺も',
          '比の値はどちらも',
        ),
        takeaway: '比例式は「外側の積＝内側の積」で方程式になおせる。',
      },
      simplerExplanations: [
        `比の値で書くと、${left}と${right}が等しいということ。分母をはらうと、ななめにかけた形になるよ。`,
        '$1:2=5:10$でためそう。外側の$1×10$と内側の$2×5$は、同じ数になるね。',
      ],
      alternativeMethod:
        '左の比の項を何倍すると右の比の項になるかを調べて、もう一方の項も同じだけ倍にしてもいいよ。',
    };
  },

  generateSimilarProblems(equation, random) {
    const [a, b] = pickDistinct(random, [2, 3, 5, 7], 2).sort();
    const scale = random.pickInteger(2, 6);
    const formatProblem = (latex: string) => `比例式 $${latex}$ を解きなさい。`;
    return [
      formatProblem(
        varyEquation(equation, random) ?? `x:${b * scale}=${a}:${b}`,
      ),
      formatProblem(`${a * 2}:${b * 2}=${a * (scale + 1)}:x`),
      formatProblem(`x:(x+${(b - a) * scale})=${a}:${b}`),
    ];
  },
});
