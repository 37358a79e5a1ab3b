import type {Binding, StepDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {Polynomial} from '../../math/Polynomial';
import {
  buildEquationFigure,
  createBinding,
  describeSubstitution,
  markLatex,
  type WorkingLine,
} from '../algebra/display';
import {stackFigures} from '../arithmetic/figures';
import {buildAreaFigure, buildPairTable} from '../factoring/factorFigures';
import {formatFactors, type Factorization} from '../factoring/factorFormulas';
import {buildEquationSteps} from './equationSlides';
import type {QuadraticSolution} from './solveQuadratic';

export const QUADRATIC_FORMULA = '\\frac{-b±\\sqrt{b^2-4ac}}{2a}';

interface Ending {
  /** The last line of the last slide. */
  result: string;
  endsWithBlank: boolean;
}

function describeFactorization({kind, parts, factors}: Factorization): string {
  const [first, second, third] = parts;
  switch (kind) {
    case 'commonFactor':
      return `どちらの項にも$${first}$があるから、くくり出せる。$${first}$は0かもしれないので、両辺を$${first}$でわってはいけないよ。`;
    case 'differenceOfSquares':
      return `左辺は$${first}$の2乗と$${second}$の2乗の差だから、和と差の積になおせる。`;
    case 'perfectSquare':
      return `両はしが$${first}$と$${second.abs()}$の2乗で、真ん中がその積の2倍だから、左辺は2乗の形になおせる。`;
    case 'sumAndProduct':
      return `$${first}$の式とみて、積が$${second.mul(third)}$、和が$${second.add(third)}$になる2数をさがすと、$${second}$と$${third}$。左辺を積の形になおせる。`;
    default:
      return `展開すると左辺にもどる組をさがすと、$${factors[0]}$と$${factors[1]}$。左辺を積の形になおせる。`;
  }
}

function buildFactoringSteps(
  {letter, equation}: QuadraticSolution,
  factors: Polynomial[],
  factorization: Factorization | undefined,
  result: string,
): StepDraft[] {
  const product = factorization ? `${formatFactors(factors)}=0` : equation;
  const cases = [...new Set(factors.map(factor => `$${factor}=0$`))];
  const zeroProductStep: StepDraft = {
    title: '積が0になるのは？',
    body:
      cases.length === 1
        ? `2乗して0になる数は0だけ。だから${cases[0]}で、解は1つになる。\n${result}`
        : `かけて0になるのは、少なくとも一方が0のときだけ。だから${cases.join('または')}\n${result}`,
    narration: `0でない数どうしをかけても、0にはならないね。それぞれの因数を0にする$${letter}$の値を考えよう。`,
    reason: `$${factors[0]}$が0なら、相手がいくつでも積は0になる。この考えを使いたいから、右辺を0にして左辺を積の形にするんだ。`,
    figure: {
      type: 'expression',
      lines: [
        {text: `$${product}$`},
        {text: cases.join(' または '), note: '積が0', isHighlighted: true},
      ],
    },
  };
  if (!factorization) {
    return [zeroProductStep];
  }
  const [, left, right] = factorization.parts;
  const picture =
    factorization.kind === 'sumAndProduct'
      ? buildPairTable(left.mul(right).toNumber(), left.add(right).toNumber(), {
          showsSums: true,
        })
      : buildAreaFigure(factors[0].splitTerms(), factors[1].splitTerms());
  return [
    {
      title: '左辺を因数分解する',
      body: describeFactorization(factorization),
      narration:
        '右辺が0のとき、左辺をかけ算の形にできれば、一次方程式に分けて考えられるよ。',
      reason: `たし算の形のままでは、いつ0になるかわからない。$${formatFactors(factors)}$という積の形なら、0になる場合がすぐわかるんだ。`,
      figure: stackFigures(
        picture,
        buildEquationFigure(equation, [product, '因数分解']),
      ),
    },
    zeroProductStep,
  ];
}

function buildSquareRootSteps(
  letter: string,
  base: Polynomial,
  square: Polynomial,
  {result, endsWithBlank}: Ending,
): StepDraft[] {
  const equation = `${base.toBase()}^2=${square}`;
  const plusMinus = square.isZero ? '' : '±';
  const rootLine: WorkingLine = [
    `${base}=${plusMinus}\\sqrt{${square}}`,
    '平方根を考える',
  ];
  const body = square.isZero
    ? `2乗して0になる数は0だけ。だから$${base}$は0だよ。`
    : `$${base}$は、2乗すると$${square}$になる数。つまり$${square}$の平方根で、正と負の2つがあるよ。`;
  const rootStep = {
    title: '平方根を考える',
    narration:
      '2乗をもとにもどすのが平方根だったね。負の数も、2乗すると正になることを思い出そう。',
    reason: `$${square.sqrt().neg().toBase()}^2=${square}$のように、符号を変えた数も2乗すれば同じになる。だから正と負の両方を考えるんだ。`,
  };
  if (base.equals(Polynomial.fromLetter(letter))) {
    const figure = buildEquationFigure(equation, rootLine);
    return [{...rootStep, body: `${body}\n${result}`, figure}];
  }
  const root = `${plusMinus}${square.sqrt()}`;
  const simplified = `${base}=${root}`;
  const constant = base.getCoefficient(letter, 0);
  const transposed = `${base.sub(constant)}=${markLatex(constant.neg())}${square.isZero ? '' : root}`;
  return [
    {
      ...rootStep,
      body: `かっこの中をひとまとまりとみよう。${body}`,
      figure: buildEquationFigure(
        equation,
        rootLine,
        ...(simplified === rootLine[0] ? [] : [simplified]),
      ),
    },
    {
      title: `$${letter}$だけを残す`,
      body: `ほしいのは$${letter}$の値だから、$${constant}$を符号を変えて移項する。\n${result}`,
      narration: square.sqrt().hasRoot
        ? '根号のある数とない数は、これ以上まとめられないよ。プラスマイナスを使ったまま答えよう。'
        : '根号が残っていないから、最後まで計算できるね。プラスの場合とマイナスの場合を、それぞれ考えよう。',
      reason: `わかったのは$${base}$の値で、$${letter}$の値ではないからだよ。あとは一次方程式と同じように解けるね。`,
      figure: buildEquationFigure(simplified, [
        endsWithBlank ? `${base.sub(constant)}=\\square` : transposed,
        '移項',
      ]),
    },
  ];
}

function buildCompletingStep(
  {letter, equation}: QuadraticSolution,
  base: Polynomial,
  square: Polynomial,
): StepDraft {
  const half = base.getCoefficient(letter, 0);
  const addend = markLatex(`+${half.abs().toBase()}^2`);
  const sides = equation.split('=').map(side => `${getValue(side)}${addend}`);
  return {
    title: '左辺を2乗の形にする',
    body: `$${letter}$の係数$${half.mul(2)}$の半分は$${half}$。その2乗の$${half.pow(2)}$を両辺にたすと、左辺がちょうど$${base.toBase()}^2$になる。`,
    narration:
      '図の正方形を完成させるには、すみの小さな正方形が足りないね。その分を、右辺にも同じようにたすよ。',
    reason: `$${base.toBase()}^2=${base.pow(2)}$だから、足りないのは$${half.pow(2)}$だけ。2乗の形になれば、平方根の考えで解けるんだ。`,
    figure: stackFigures(
      buildAreaFigure(base.splitTerms(), base.splitTerms()),
      buildEquationFigure(sides.join('='), `${base.toBase()}^2=${square}`),
    ),
  };
}

function buildFormulaSteps(
  {letter, coefficients}: QuadraticSolution,
  {result, endsWithBlank}: Ending,
): StepDraft[] {
  const [a, b, c] = coefficients;
  const [markedA, markedB, markedC] = (['A', 'B', 'C'] as const).map(
    (markName, index) => markLatex(coefficients[index].toOperand(), markName),
  );
  const substituted = `${letter}=\\frac{-${markedB}±\\sqrt{${markedB}^2-4×${markedA}×${markedC}}}{2×${markedA}}`;
  const fourAc = a.mul(c).mul(4);
  const discriminant = b.pow(2).sub(fourAc);
  const root = discriminant.sqrt();
  const formatQuotient = (rootLatex: string) =>
    `${letter}=\\frac{${b.neg()}±${markLatex(rootLatex)}}{${a.mul(2)}}`;
  const [computed, simplified] = [`\\sqrt{${discriminant}}`, `${root}`].map(
    formatQuotient,
  );
  const rootAdvice = root.isRational
    ? '根号がなくなるから、＋の場合と−の場合をそれぞれ計算しよう。'
    : '分子の2つの項と分母がどれも同じ数でわれるときだけ、約分できるよ。';
  const substitutingStep = {
    title: '解の公式に代入する',
    body: `解の公式$${QUADRATIC_FORMULA}$は、どんな二次方程式にも使える。$a$に$${a}$、$b$に$${b}$、$c$に$${c}$を代入しよう。`,
    narration: `係数は、符号もいっしょに読み取るよ。${describeSubstitution(coefficients)}`,
    reason:
      '解の公式は、左辺を2乗の形になおして解く手順を、文字のまま最後まで進めた結果なんだ。だから係数を入れるだけで解が出るよ。',
    figure: stackFigures(
      {
        type: 'table',
        hasHeaderRow: true,
        rows: [['$a$', '$b$', '$c$'], coefficients.map(value => `$${value}$`)],
      },
      buildEquationFigure(substituted),
    ),
  };
  const radicandStep = {
    title: '根号の中を計算する',
    body: `根号の中は1つの数だから、先に計算する。\n$${b.pow(2)}-${fourAc.toOperand()}=${discriminant}$`,
    narration: `ここがいちばん符号をまちがえやすいところだよ。$${b.pow(2)}$から$${fourAc}$をひこう。`,
    reason: `根号はかっこと同じで、中を計算してからでないと簡単にできないんだ。$4×${a}×${c.toOperand()}=${fourAc}$をひくよ。`,
    figure: buildEquationFigure(substituted, computed),
  };
  if (computed === simplified) {
    return [
      substitutingStep,
      {
        ...radicandStep,
        body: `${radicandStep.body}\n2乗の因数がないから、根号はこのまま残る。符号と分母も計算しよう。\n${result}`,
        figure: buildEquationFigure(substituted),
      },
    ];
  }
  return [
    substitutingStep,
    radicandStep,
    {
      title: 'できるだけ簡単にする',
      body: `$\\sqrt{${discriminant}}=${root}$となおせる。${rootAdvice}\n${result}`,
      narration:
        '根号の中を小さくできないか、約分できないか。この2つを確かめてから答えよう。',
      reason:
        '±は、＋の場合と−の場合の2つの解をまとめて書いたもの。答えは、根号の中も分数も、いちばん簡単な形にする約束だよ。',
      figure: buildEquationFigure(
        computed,
        ...(endsWithBlank ? [] : [simplified]),
      ),
    },
  ];
}

/** With `endsWithBlank` the last slide stops at 「x＝□」, which takes all the roots. */
export function buildQuadraticSteps(
  solution: QuadraticSolution,
  {endsWithBlank = false} = {},
): StepDraft[] {
  const {letter, plan, resultLatex} = solution;
  const result = endsWithBlank ? `$${letter}=\\square$` : `$${resultLatex}$`;
  const steps = buildEquationSteps(solution);
  if (plan.method === 'quadraticFormula') {
    return [...steps, ...buildFormulaSteps(solution, {result, endsWithBlank})];
  }
  if (plan.method === 'factoring') {
    const {factors, factorization} = plan;
    return [
      ...steps,
      ...buildFactoringSteps(solution, factors, factorization, result),
    ];
  }
  const {method, base, square} = plan;
  return [
    ...steps,
    ...(method === 'completingSquare'
      ? [buildCompletingStep(solution, base, square)]
      : []),
    ...buildSquareRootSteps(letter, base, square, {result, endsWithBlank}),
  ];
}

/** One binding per root, under which every line of buildQuadraticSteps holds. */
export function listRootBindings({
  letter,
  roots,
}: QuadraticSolution): Binding[] {
  return roots.map(root => createBinding({[letter]: root}));
}
