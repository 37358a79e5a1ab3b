import type {ExplanationDraft, StepDraft} from '../../../explanation/types';
import {Polynomial, ZERO} from '../../../math/Polynomial';
import {
  buildEquationFigure,
  createLetterAnswer,
  formatEvaluation,
  formatSubstitution,
} from '../../../rules/algebra/display';
import {listEquationLines, solveLinearEquation} from '../../../rules/equations';
import {
  buildGraph,
  listStepSegments,
} from '../../../rules/functions/graphFigure';
import {
  buildFormulaAnswer,
  createFunction,
  formatPoint,
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctions,
  readPoints,
  skipFunctionWords,
  type Point,
  type SchoolFunction,
} from '../../../rules/functions/schoolFunction';
import {
  answerValueRequest,
  FORMULA_REQUEST_PATTERN,
  readValueRequest,
  type ValueRequest,
} from '../../../rules/functions/valueQuestions';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {QuestionReader} from '../../../rules/questions/QuestionReader';

/** `basis` says how the problem gives the value. */
type Slope = {value: Polynomial; basis: string};

const COEFFICIENT_NAMES: Record<string, string> = {a: '傾き', b: '切片'};

interface LineConditions {
  line: SchoolFunction;
  slope: Slope | undefined;
  points: Point[];
  askedLetters: string[];
  /** True when a and b are asked for as 傾き and 切片. */
  asksByName: boolean;
  request: ValueRequest | null;
}

/** The straight line that stands before `suffix`, a pattern source. */
function readOtherLine(
  reader: QuestionReader,
  suffix: string,
): SchoolFunction[] {
  const equation = reader.takeMatch(
    `<expression>=<expression>(?=(?:のグラフ)?[とに],?${suffix})`,
  )?.[0];
  const lines = equation
    ? readFunctions(new QuestionReader(equation)).filter(
        ({formula}) => formula.degree === 1,
      )
    : [];
  if (lines.length > 0) {
    reader.takeMatch(`[とに],?${suffix}`);
  }
  return lines;
}

function readSlopes(reader: QuestionReader, sentence: string): Slope[] {
  const [run, rise] = [
    ...reader.takeValues(
      'x<is><number>(?:だけ|ずつ)?(?:増加する|増える|ふえる)(?:とき|と|ごとに),?y<is><number>(?:だけ|ずつ)?(?:(?:増加|減少)(?:する|し)|[増ふ]える?|減[るり])',
    ),
    ...reader.takeValues(
      'xの増加量<is><number>のとき[の,]?yの増加量<is><number>',
    ),
  ];
  const signedRise = rise?.mul(sentence.includes('減') ? -1 : 1);
  return [
    ...reader.takeValues('(?:傾き|変化の割合)<is><number>').map(value => ({
      value,
      basis: '$y=ax+b$の$a$は変化の割合で、グラフの傾きでもある。',
    })),
    ...readOtherLine(reader, '平行な?').map(({a}) => ({
      value: a,
      basis: '平行な2直線は、同じかたむき方をしているから傾きが等しい。',
    })),
    ...reader.takeValues('y=([^,=ab]*x)\\+b').map(term => ({
      value: term.getCoefficient('x'),
      basis: '$x$の係数は、式にもう書いてある。',
    })),
    ...(run
      ? [
          {
            value: signedRise.div(run),
            basis: `傾きは、$y$の増加量$${signedRise}$を$x$の増加量$${run}$でわった値。`,
          },
        ]
      : []),
  ];
}

function readLinePoints(reader: QuestionReader): Point[] {
  const intercepts = [
    ...reader.takeValues('y?切片<is><number>'),
    ...reader.takeValues('y=ax(?=[-+])<number>'),
    ...readOtherLine(
      reader,
      '(?:y軸上で交わ[るり]|切片が(?:等し[いく]|同じ))',
    ).map(({b}) => b),
    ...(reader.takeMatch(/原点O?/) ? [ZERO] : []),
  ];
  const roots = readOtherLine(reader, 'x軸上で交わ[るり]').map(({a, b}) =>
    b.neg().div(a),
  );
  reader.takeMatches(
    /[xy]軸と(?:の交点(?:の座標)?(?=[がは][点A-Z]*\())?|で交わ[るり]/,
  );
  return [
    ...intercepts.map(y => ({x: ZERO, y})),
    ...roots.map(x => ({x, y: ZERO})),
    ...readPoints(reader),
  ];
}

function buildSlopeStep(
  {line, slope, points}: LineConditions,
  isBlank: boolean,
): StepDraft {
  const [start, end = getPoint(line, start.x.add(line.a.getDenominator()))] =
    points.toSorted((left, right) => left.x.compare(right.x));
  const quotient = `\\frac{${end.y}-${start.y.toOperand()}}{${end.x}-${start.x.toOperand()}}`;
  const result = isBlank ? '\\square' : line.a;
  return {
    title: '傾きを求める',
    body: slope
      ? `${slope.basis}\n$a=${result}$`
      : `傾きは、右へ1進むときの上がり方。${formatPoint(start)}から${formatPoint(end)}までの$y$の増加量を、$x$の増加量でわる。\n$a=${quotient}=${result}$`,
    narration: `右へ$${end.x.sub(start.x)}$進む間に、${line.a.hasMinusSign ? '下' : '上'}へ$${end.y.sub(start.y).abs()}$進む直線だね。`,
    reason:
      '直線は、どこで測っても「縦の変化÷横の変化」が同じ。その値が、式の$x$の係数になるんだ。',
    figure: {
      ...buildGraph(
        [line],
        [start, end].map(point => ({...point, label: ''})),
      ),
      segments: listStepSegments(start, end, [
        `$${end.x.sub(start.x)}$`,
        `$${end.y.sub(start.y)}$`,
      ]),
    },
  };
}

function sortByAxisDistance(points: Point[]): Point[] {
  return points.toSorted((left, right) => left.x.abs().compare(right.x.abs()));
}

function buildInterceptStep(
  {line, points}: LineConditions,
  isBlank: boolean,
): StepDraft {
  const [point] = sortByAxisDistance(points);
  const template = `${line.formula.sub(line.b)}+b`;
  const equation = `${formatSubstitution(template, {x: point.x})}=${point.y}`;
  const basis = point.x.isZero
    ? `切片は、$x$が0のときの$y$の値。この直線は$y$軸上の${formatPoint(point)}を通るね。`
    : `直線上の点の座標は、式を成り立たせる。だから$y=${template}$に${formatPoint(point)}を代入すれば、$b$が決まる。`;
  return {
    title: '切片を求める',
    body: `${basis}\n$b=${isBlank ? '\\square' : line.b}$`,
    narration:
      '傾きが同じ直線はたくさんあるけれど、この点を通るものは1本だけだよ。',
    reason: `${formatPoint(point)}を通るとは、$x$が$${point.x}$のとき$y$が$${point.y}$になるということだからだよ。`,
    figure: point.x.isZero
      ? buildGraph([line], [point])
      : buildEquationFigure(
          equation,
          ...listEquationLines(solveLinearEquation(equation)!, {
            endsWithBlank: isBlank,
          }),
        ),
  };
}

function buildLineDraft(conditions: LineConditions): ExplanationDraft {
  const {line, slope, points, askedLetters, request} = conditions;
  const {a, b, formula} = line;
  const requested = request && answerValueRequest(line, request);
  const buildLineAnswer = (
    values: Record<string, Polynomial>,
    letters = askedLetters,
  ) => {
    if (conditions.asksByName) {
      return {
        text: letters
          .map(letter => `${COEFFICIENT_NAMES[letter]}$${values[letter]}$`)
          .join('、'),
        values: letters.map(letter => `${values[letter]}`),
      };
    }
    return letters.length > 0
      ? createLetterAnswer(
          Object.fromEntries(letters.map(letter => [letter, values[letter]])),
        )
      : buildFormulaAnswer(
          values.a.mul(Polynomial.fromLetter('x')).add(values.b),
        );
  };
  const answer = requested?.answer ?? buildLineAnswer({a, b});
  const lastLetter = askedLetters.at(-1);
  // The point that gave the intercept would fit a wrong slope too.
  const checkedPoint = sortByAxisDistance(points).at(-1)!;
  const steps = [
    buildSlopeStep(conditions, lastLetter === 'a'),
    buildInterceptStep(conditions, lastLetter === 'b'),
    {
      title: '式にまとめる',
      body: `傾きと切片が決まれば、直線は1本に決まる。$y=ax+b$の$a$に$${a}$、$b$に$${b}$を入れよう。\n$y=${request ? formula : '\\square'}$`,
      narration: '$x$と$y$は文字のまま残すよ。符号に気をつけて書こう。',
      reason: `$y$軸上の高さ$${b}$から出発して、$x$が1ふえるごとに$${a}$ずつ変わる、という意味の式になるんだ。`,
      figure: buildGraph([line], points),
    },
  ].slice(0, lastLetter ? 'ab'.indexOf(lastLetter) + 1 : undefined);
  return {
    hints: [
      {
        title: '何がわかれば決まる？',
        body: `求める式は$y=ax+b$の形だね。${formatPoint(checkedPoint)}などの条件から、傾き$a$と切片$b$のどちらが先にわかるかな。`,
        narration: '直線は、かたむき方と、通る場所が1つわかれば決まるよ。',
        figure: buildGraph([], points),
      },
      {
        title: slope ? '通る点を使う' : '2点の間の変化',
        body: slope
          ? `この直線は${formatPoint(checkedPoint)}を通るね。その座標を式に代入すると、何がわかるかな。`
          : `${points.map(formatPoint).join('から')}まで、横と縦にそれぞれいくつ進むかな。`,
        narration:
          '直線を思いうかべて、右上がりか右下がりか、$y$軸のどのあたりを通るかを予想しよう。',
        figure: {
          ...buildGraph([], points),
          segments: slope
            ? []
            : listStepSegments(points[0], points[1], ['?', '?']),
        },
      },
    ],
    hintValues: points.map(formatPoint),
    steps: requested ? [...steps, requested.step] : steps,
    blank: lastLetter ? buildLineAnswer({a, b}, [lastLetter]) : answer,
    answer,
    conclusion: {
      check: `$x=${checkedPoint.x}$のとき $${formatEvaluation(formula, {x: checkedPoint.x}, checkedPoint.y)}$`,
      takeaway: '直線の式は、傾き → 切片の順に決めよう。',
      narration: `答えは${answer.text}。通る点を代入すれば、自分で確かめられるね。`,
    },
    bindings: [
      ...(requested?.bindings ?? []),
      ...listFunctionBindings(line, [...points, ...(requested?.points ?? [])]),
    ],
    mistakes: requested
      ? [requested.mistake]
      : [
          {
            name: '切片の符号のまちがい',
            answerText: buildLineAnswer({a, b: b.neg()}).text,
            hint: `${formatPoint(checkedPoint)}を代入すると成り立つかな。$b$を求めるときの移項を見直そう。`,
          },
          {
            name: '通る点の座標を切片とする',
            answerText: buildLineAnswer({a, b: checkedPoint.y}).text,
            hint: '切片は、$x$が0のときの$y$の値だよ。その点は$y$軸上にあるかな。',
          },
          {
            name: '傾きの符号のまちがい',
            answerText: buildLineAnswer({a: a.neg(), b}).text,
            hint: 'グラフは右上がりかな、右下がりかな。傾きの符号とくらべよう。',
          },
        ],
    simplerExplanations: [
      `${formatPoint(checkedPoint)}から、直線にそって$y$軸まで歩いてみよう。1歩ごとの上がり下がりが$a$、着いた高さが$b$だよ。`,
      'タクシー料金なら、最初の料金が$b$、1kmごとにふえる料金が$a$。この2つがわかれば式が作れるね。',
    ],
    alternativeMethod: slope
      ? `${formatPoint(checkedPoint)}から$x$を1ずつ0に近づけた表を作って、切片を見つけてもいいよ。`
      : '2点の座標をそれぞれ$y=ax+b$に代入して、$a$と$b$の連立方程式を解いてもいいよ。',
  };
}

export const lineFromConditionsQuestion = defineQuestion<LineConditions>({
  trigger: /一次関数|直線|y=ax[-+]|x\+b/,
  readQuestion(reader, {sentence}) {
    reader.takeMatches(
      /y[はが]xの(?=一次関数)|y=ax\+b|3(?=点)|(?:一|同じ|同一)(?=直線上)|(?<=直線)上にある(?:ように)?/,
    );
    const askedNames =
      reader
        .takeMatch(
          /(?<=(?:直線|グラフ)の)(?:傾きと切片|傾き|切片)(?=を(?:求め|答え))/,
        )?.[0]
        .split('と') ?? [];
    const request = readValueRequest(reader);
    const slopes = readSlopes(reader, sentence);
    const points = readLinePoints(reader);
    const askedLetters = reader
      .takeMatches(/(?:定数)?([ab])(?:の値)?と?/)
      .map(match => match[1])
      .concat(
        askedNames.map(name => (name === COEFFICIENT_NAMES.a ? 'a' : 'b')),
      );
    const asksFormula = reader.takeMatches(FORMULA_REQUEST_PATTERN).length > 0;
    skipFunctionWords(reader);
    const [first, second] = points;
    const requestCount = [asksFormula, askedLetters.length, request].filter(
      Boolean,
    ).length;
    if (
      !first ||
      slopes.length + points.length !== 2 ||
      second?.x.equals(first.x) ||
      requestCount > 1 ||
      /(?:グラフ|直線)を書き/.test(sentence) ||
      !'ab'.includes(askedLetters.join(''))
    ) {
      return null;
    }
    const a =
      slopes[0]?.value ?? second.y.sub(first.y).div(second.x.sub(first.x));
    const line = createFunction(
      Polynomial.fromLetter('x').sub(first.x).mul(a).add(first.y),
    );
    return (
      line && {
        line,
        slope: slopes[0],
        points,
        askedLetters,
        asksByName: askedNames.length > 0,
        request,
      }
    );
  },
  buildExplanation: buildLineDraft,
  generateSimilarProblems({slope}, random) {
    const [first, second, third] = [0, 1, 2].map(() =>
      pickFunction('linear', random),
    );
    const pickPoint = (line: SchoolFunction, sign = 1) =>
      formatPoint(getPoint(line, sign * random.pickInteger(1, 3)));
    const bySlope = `傾きが $${first.a}$ で，点${pickPoint(first)}を通る直線の式を求めなさい。`;
    const byPoints = `2点${pickPoint(second, -1)}，${pickPoint(second)}を通る直線の式を求めなさい。`;
    const harder = `直線 $y=${third.formula.add(7)}$ に平行で，点${pickPoint(third, -1)}を通る直線の式を求めなさい。`;
    return slope ? [bySlope, byPoints, harder] : [byPoints, bySlope, harder];
  },
});
