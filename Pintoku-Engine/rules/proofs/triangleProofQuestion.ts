import {
  formatLatex,
  type FigureOf,
  type GeometryElement,
} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {pickDistinct} from '../algebra/practice';
import {buildSegment, buildVertexLabels} from '../formulas/planeFigures';
import {defineQuestion} from '../questions/problemForms';
import {measurePart} from './configurations';
import {CRITERIA, proveTriangles, type TriangleProof} from './proveTriangles';
import {readTriangleFacts, type Claim, type Equality} from './triangleFacts';

const TONES = ['primary', 'secondary', 'accent'] as const;

/** By a word of the basis: what a teacher says, and why the basis holds. */
const REMARKS: [string, string, string][] = [
  [
    '共通',
    '2つの三角形が、同じものをいっしょに使っているね。',
    '同じ辺や角は、自分自身と等しいからだよ。当たり前に見えても、根拠として書くんだ。',
  ],
  [
    '対頂角',
    '2本の直線が交わってできる、向かい合った角だね。',
    'どちらも、同じとなりの角と合わせると180°になるからだよ。',
  ],
  [
    '平行線',
    '平行線を見たら、錯角や同位角を探そう。',
    '平行な2直線は向きが同じだから、1本の直線と同じ角度で交わるんだ。',
  ],
  [
    '平行四辺形',
    'すでに証明された性質は、根拠として使っていいよ。',
    '平行四辺形は、対角線で合同な2つの三角形に分かれるからだよ。',
  ],
  [
    '',
    '問題文に書いてあることは、そのまま根拠にできるよ。',
    '「そうであるとき」と問題で決められていることだから、証明の出発点にしていいんだ。',
  ],
];

function getPartName(part: string): string {
  return part.length === 3 ? `∠${part}` : part;
}

function formatEquality({left, right}: Equality): string {
  return `$${[left, right].map(part => formatLatex({type: 'variable', name: getPartName(part)})).join('=')}$`;
}

/** The figure with the first `markedCount` equalities marked. */
function buildProofFigure(
  {facts, placement, equalities}: TriangleProof,
  markedCount: number,
): FigureOf<'geometry'> {
  const getPositions = (name: string) =>
    [...name].map(letter => placement[letter]);
  const marks = equalities
    .slice(0, markedCount)
    .flatMap(({left, right}, index) =>
      [left, right].map((part): GeometryElement => {
        const [first, second, third] = getPositions(part);
        const style = {
          tone: TONES[index],
          isHighlighted: index === markedCount - 1,
        };
        return third
          ? {kind: 'angle', from: first, vertex: second, to: third, ...style}
          : {
              ...buildSegment(first, second),
              mark: (['tick', 'doubleTick'] as const)[index],
              ...style,
            };
      }),
    );
  return {
    type: 'geometry',
    elements: [
      ...facts.triangles.map(triangle => ({
        kind: 'polygon' as const,
        points: getPositions(triangle),
      })),
      ...facts.parallels
        .slice(0, 1)
        .flat()
        .map(getPositions)
        .map(([from, to]) => ({
          ...buildSegment(from, to),
          mark: 'parallel' as const,
        })),
      ...marks,
      ...buildVertexLabels(
        Object.values(placement),
        Object.keys(placement).join(''),
      ),
    ],
  };
}

function buildProofDraft(proof: TriangleProof): ExplanationDraft {
  const {claim, facts, placement, equalities, criterion} = proof;
  const [first, second] = facts.triangles.map(triangle => `△${triangle}`);
  const numbers = [...'①②③'].slice(0, equalities.length);
  const choices = [
    ...new Set([...Object.keys(CRITERIA[claim]).slice(0, 3), criterion]),
  ];
  const correspondence = [...facts.triangles[0]]
    .map((letter, index) => `${letter}と${facts.triangles[1][index]}`)
    .join('、');
  const figure = buildProofFigure(proof, equalities.length + 1);
  const parts = equalities.flatMap(({left, right}) => [left, right]);
  return {
    hints: [
      {
        title: '仮定と結論',
        body: `示したいのは、${first}と${second}が${claim}であること。問題文から、等しいとわかる辺や角はどれかな。`,
        narration: 'まず、わかっていることを図に書きこもう。',
        figure: buildProofFigure(proof, 0),
      },
      {
        title: '図からわかること',
        body: `${formatEquality(equalities[0])}がいえるね。${claim}条件を使うには、あと、どこが等しければいいかな。`,
        narration:
          '共通な辺や角、対頂角、平行線の角は、問題文になくても使えるよ。',
        figure: buildProofFigure(proof, 1),
      },
    ],
    steps: [
      ...equalities.map((equality, index) => {
        const [, narration, reason] = REMARKS.find(([word]) =>
          equality.basis.includes(word),
        )!;
        return {
          title: `根拠${numbers[index]}`,
          body: `${index === 0 ? `${first}と${second}で、\n` : ''}${equality.basis}、\n${formatEquality(equality)} …${numbers[index]}`,
          narration,
          reason,
          figure: buildProofFigure(proof, index + 1),
        };
      }),
      {
        title: `${claim}条件を選ぶ`,
        body: `${numbers.join('')}がそろうと、三角形の形が1つに決まる。印の位置を見て、何がそれぞれ等しいのかを選ぼう。`,
        narration:
          '等しいものの個数だけでなく、辺と角の位置の関係も確かめよう。',
        reason: `${claim}条件は、三角形をかくときに形を決める条件と同じ。だから、残りの辺や角は調べなくていいんだ。`,
        figure,
      },
    ],
    answer: {text: criterion, values: [], choices},
    conclusion: {
      result: `${numbers.join('')}より、${criterion}がそれぞれ等しいから、${first}${claim === '合同' ? '≡' : '∽'}${second}`,
      check: `${correspondence}が対応している。`,
      takeaway: '等しいものには、1つずつ根拠をそえよう。',
      narration: `${criterion}がそれぞれ等しいので、2つの三角形は${claim}だといえたね。頂点は、対応する順に書こう。`,
    },
    bindings: [
      Object.fromEntries(
        parts.map(part => [
          getPartName(part),
          `${measurePart(placement, part)}`,
        ]),
      ),
    ],
    mistakes: choices.map(choice => ({
      name: `${claim}条件の選びまちがい`,
      answerText: choice,
      hint: `${numbers.join('')}のうち、辺はいくつで、角はいくつかな。`,
    })),
    simplerExplanations: [
      `${first}と${second}を、向きをそろえて別々にかいてみよう。${correspondence}が同じ位置にくるよ。`,
      '証明は、相手を納得させる説明だよ。「ここが同じ。なぜなら…」を、必要な数だけならべればいいんだ。',
    ],
    alternativeMethod: `結論から逆に、「${claim}条件のどれなら使えそうか」「そのために足りないものは何か」と考えていってもいいよ。`,
  };
}

/** `problems` are ordered by difficulty and use the letters A to E, M and O. */
export function defineTriangleProofQuestion(claim: Claim, problems: string[]) {
  return defineQuestion<TriangleProof>({
    trigger: /△.*証明/,
    readQuestion(reader) {
      const facts = readTriangleFacts(reader, claim);
      return facts && proveTriangles(facts, claim);
    },
    buildExplanation: buildProofDraft,
    generateSimilarProblems(_, random) {
      const renameVertices = (text: string) =>
        text.replace(/[A-E]/g, letter => 'PQRST'['ABCDE'.indexOf(letter)]);
      const picked = pickDistinct(random, problems, 3);
      return problems
        .filter(problem => picked.includes(problem))
        .map(problem => `${renameVertices(problem)}使う条件はどれですか。`) as [
        string,
        string,
        string,
      ];
    },
  });
}
