import type {FigureOf} from '@pintoku/common';
import type {ExplanationDraft} from '../../../explanation/types';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../../rules/questions/problemForms';
import {
  createAngleBisectorProcedure,
  createBisectorProcedure,
  createCenterProcedure,
  createEquilateralProcedure,
  createHalfAngleProcedure,
  createPerpendicularProcedure,
  createTangentProcedure,
  PRINCIPLES,
  type Procedure,
} from './procedures';

const LINE = '(?:直線(?:[ℓlm]|[A-Z]{2})?|ℓ)';
const PERPENDICULAR = `(?:を通[るり]|から),?${LINE}?(?:への垂線|の垂線|に垂線|垂線|に垂直な直線|に[ひ引]いた垂線)`;

const PROCEDURE_READERS: [string, (names: string[]) => Procedure][] = [
  [
    '(?:線分|辺)([A-Z]{2})の(垂直二等分線|中点)[A-Z]?',
    ([segment, goal]) => createBisectorProcedure(segment, goal),
  ],
  ['∠([A-Z]{3})の二等分線', ([angle]) => createAngleBisectorProcedure(angle)],
  [
    `${LINE}上(?:の|にある)点([A-Z])${PERPENDICULAR}`,
    ([point]) => createPerpendicularProcedure(point, true),
  ],
  [
    `(?:${LINE}(?:上にない|外の))?点([A-Z])${PERPENDICULAR}`,
    ([point]) => createPerpendicularProcedure(point, false),
  ],
  [
    '(?:円Oの|円)?周上の点([A-Z])(?:を通る|における|を接点とする|で接する),?(?:円Oの)?接線',
    ([point]) => createTangentProcedure(point),
  ],
  [
    '(?:線分([A-Z]{2})を1辺とする)?正三角形(?:[A-Z]{3})?',
    ([segment = 'AB']) => createEquilateralProcedure(segment, '正三角形'),
  ],
  [
    '(?<!\\d)60°の(?:大きさの)?角',
    () => createEquilateralProcedure('OA', '60°の角'),
  ],
  [
    '(?<!\\d)90°の(?:大きさの)?角',
    () => createPerpendicularProcedure('O', true),
  ],
  [
    '(?<!\\d)(30|45)°の(?:大きさの)?角',
    ([degrees]) => createHalfAngleProcedure(degrees === '30' ? 30 : 45),
  ],
  [
    '3点A,B,C(?:を通る円O?(?:の中心O?)?|から(?:等しい距離にある|の距離が等しい)点[A-Z]?)|円の中心O?',
    () => createCenterProcedure('3点から等しい距離にある点'),
  ],
];

function buildConstructionDraft({
  goal,
  given,
  hints,
  strokes,
  principle,
  check,
  foldingAnalogy,
}: Procedure): ExplanationDraft {
  const buildFigure = (strokeCount: number): FigureOf<'geometry'> => ({
    type: 'geometry',
    elements: [
      ...given,
      ...strokes.slice(0, strokeCount).flatMap(({elements}, index) =>
        elements.map(element => ({
          ...element,
          ...(element.kind !== 'circle' && {
            tone:
              index === strokeCount - 1
                ? ('primary' as const)
                : ('secondary' as const),
          }),
        })),
      ),
    ],
  });
  const figure = buildFigure(strokes.length);
  return {
    hints: [
      {
        title: 'できあがりを考えよう',
        body: hints[0],
        narration: `${goal}がかけたとして、どんな性質があるかを先に考えよう。`,
        figure: buildFigure(0),
      },
      {
        title: 'コンパスでできること',
        body: hints[1],
        narration: 'コンパスは、等しい長さをとるための道具だよ。',
        figure: buildFigure(0),
      },
    ],
    steps: [
      ...strokes.map(({title, body, narration, reason}, index) => ({
        title,
        body,
        narration,
        reason,
        figure: buildFigure(index + 1),
      })),
      {
        title: 'なぜかけるのかな',
        body: `この手順で${goal}がかけるのは、何をしたからかな。あてはまるものを選ぼう。`,
        narration: 'コンパスで等しくした長さが、図のどこにあるかを見なおそう。',
        reason: `コンパスでとった等しい長さが、${goal}になることの根拠だからだよ。どの長さを等しくしたのかを思い出そう。`,
        figure,
      },
    ],
    answer: {text: principle, values: [], choices: PRINCIPLES},
    conclusion: {
      result: `図のとおり。${principle}。`,
      check,
      takeaway: '作図は、コンパスで等しい長さをとって進める。',
      narration: `これで、${goal}の作図ができたね。自分のノートでも、同じ順にかいてみよう。`,
      figure,
    },
    mistakes: PRINCIPLES.map(choice => ({
      name: '作図の根拠の取りちがえ',
      answerText: choice,
      hint: '最後にひいた線の上の点は、何から等しい距離にあるかな。',
    })),
    simplerExplanations: [
      foldingAnalogy,
      `${goal}の作図は、左右対称な形をつくることだよ。同じ幅のコンパスを両側から使うと、真ん中が見つかるんだ。`,
    ],
    alternativeMethod: `コンパスの幅を変えてかいても、対になる2つの円の関係が同じなら、同じ${goal}になるよ。ためしてみよう。`,
  };
}

const constructionQuestion = defineQuestion<Procedure>({
  trigger: /作図/,
  readQuestion(reader) {
    reader.takeMatches(
      /(?:[右下]の)?図(?<!作図)(?:のような|において)?|(?:定規とコンパス|コンパスと定規)(?:だけ)?を使って|作図(?:によって|して)?|△[A-Z]{3}(?=[でのに])/,
    );
    for (const [pattern, createProcedure] of PROCEDURE_READERS) {
      const match = reader.takeMatch(pattern);
      if (match) {
        return createProcedure(match.slice(1));
      }
    }
    return null;
  },
  buildExplanation: buildConstructionDraft,
  generateSimilarProblems({principle}, random) {
    const bisector = `線分${random.pickItem(['CD', 'PQ', 'XY'])}の${random.pickItem(['垂直二等分線', '中点'])}を作図しなさい。`;
    const angle = `∠${random.pickItem(['XOY', 'PQR', 'ABC'])}の二等分線を作図しなさい。`;
    return [
      principle === PRINCIPLES[1] ? angle : bisector,
      `直線ℓ上にない点${random.pickItem([...'APQ'])}を通る，ℓの垂線を作図しなさい。`,
      `${random.pickItem([30, 45])}°の角を作図しなさい。`,
    ];
  },
});

export const constructions = defineUnitFromForms({
  id: 'J1/constructions',
  grade: 'J1',
  topic: '基本の作図',
  keywords: ['作図', '垂直二等分線', '二等分線', '垂線', '移動'],
  examples: [
    '線分ABの垂直二等分線を作図しなさい。',
    '∠AOBの二等分線を作図しなさい。',
    '円Oの周上の点Aを通る接線を作図しなさい。',
    '30°の角を作図しなさい。',
    '3点A，B，Cを通る円を作図しなさい。',
  ],
  parentGuide: {
    method:
      '定規は直線をひくためだけに使い、長さはコンパスでとります。ひし形やたこ形が線対称であることが、どの作図でも根拠になります。',
    commonMistake:
      '途中でコンパスの幅を変えたり、作図に使った線を消したりしがちです。',
    questions: [
      '「同じ長さになっているのは、どことどこ？」',
      '「折ると重なるのは、どの部分？」',
    ],
  },
  forms: [constructionQuestion],
});
