import type {GeometryElement} from '@pintoku/common';
import {buildVertexLabels} from '../../rules/formulas/planeFigures';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  type Point,
} from '../../rules/mensuration/drawing';
import {sortVertexNames} from '../../rules/mensuration/polygonNames';
import {buildSubsetAnswer} from '../../rules/questions/optionQuestion';
import {defineQuestion} from '../../rules/questions/problemForms';
import {buildAnswer} from '../../rules/wording/answers';

/** Width, depth and height of each vertex. E is below A, as the name ABCD-EFGH states. */
// prettier-ignore
const VERTICES: Record<string, number[]> = {
  A: [0, 0, 1], B: [1, 0, 1], C: [1, 1, 1], D: [0, 1, 1],
  E: [0, 0, 0], F: [1, 0, 0], G: [1, 1, 0], H: [0, 1, 0],
};
// prettier-ignore
const PARTS: Record<string, string[]> = {
  辺: ['AB', 'BC', 'CD', 'AD', 'AE', 'BF', 'CG', 'DH', 'EF', 'FG', 'GH', 'EH'],
  面: ['ABCD', 'EFGH', 'AEFB', 'BFGC', 'DHGC', 'AEHD'],
};
const MEANINGS: Record<string, string> = {
  平行な: '間のはばがどこでも同じで、のばしても交わらない',
  垂直な: '直角に交わる',
  ねじれの位置にある: '平行ではないのに、のばしても交わらない',
};
const RELATIONS = Object.keys(MEANINGS);

/** The axes along which an edge or a face extends. */
function listAxes(part: string): number[] {
  return [0, 1, 2].filter(
    axis => new Set([...part].map(vertex => VERTICES[vertex][axis])).size > 1,
  );
}

/** Undefined when one part contains the other. */
function getRelation(left: string, right: string): string | undefined {
  const [smaller, larger] = [left, right].sort(
    (first, second) => first.length - second.length,
  );
  const sharedCount = [...smaller].filter(vertex =>
    larger.includes(vertex),
  ).length;
  if (listAxes(smaller).every(axis => listAxes(larger).includes(axis))) {
    return sharedCount === 0 ? '平行な' : undefined;
  }
  return sharedCount > 0 ? '垂直な' : 'ねじれの位置にある';
}

function projectVertex(vertex: string): Point {
  const [width, depth, height] = VERTICES[vertex];
  return [7 * width + 3 * depth, 5 * height + 2 * depth];
}

function drawCuboid(given: string, marked: string[] = []) {
  const drawPart = (
    part: string,
    tone: 'primary' | 'secondary',
  ): GeometryElement => {
    const points = [...part].map(projectVertex);
    return part.length > 2
      ? drawPolygon(points, {tone})
      : drawSegment(points[0], points[1], undefined, {
          tone,
          isHighlighted: true,
        });
  };
  const names = Object.keys(VERTICES);
  return buildDrawing(
    PARTS.辺.map(([from, to]) =>
      drawSegment(projectVertex(from), projectVertex(to), undefined, {
        isDashed: to === 'H',
      }),
    ),
    marked.map(part => drawPart(part, 'secondary')),
    drawPart(given, 'primary'),
    buildVertexLabels(names.map(projectVertex), names.join('')),
  );
}

/** The edges or faces of cuboid ABCD-EFGH that are parallel, perpendicular or skew to a named one. */
export const cuboidPartQuestion = defineQuestion({
  trigger: /ABCD.EFGH/,
  readQuestion(reader) {
    const solid = reader.takeMatch(/[直立]方体ABCD[-ー]EFGH(?:において)?/);
    const [, givenKind, given, relationText, kind] =
      reader.takeMatch(
        /([辺面])([A-H]+)[とに](平行な|垂直な|垂直に交わる|ねじれの位置にある)([辺面])/,
      ) ?? [];
    if (
      !solid ||
      !PARTS[givenKind]?.map(sortVertexNames).includes(sortVertexNames(given))
    ) {
      return null;
    }
    const relation = RELATIONS.find(name => name[0] === relationText[0])!;
    const asksCount =
      reader.takeMatch(/(?:全部で)?(?:何[本個]|いくつ)|の本?数/) !== null;
    reader.takeMatches(/すべて|全部|どれ/);
    return (
      PARTS[kind].some(part => getRelation(given, part) === relation) && {
        givenKind,
        given,
        relation,
        kind,
        asksCount,
      }
    );
  },
  buildExplanation({givenKind, given, relation, kind, asksCount}) {
    const listParts = (name: string) =>
      PARTS[kind].filter(part => getRelation(given, part) === name);
    const found = listParts(relation);
    const subject = givenKind + given;
    const counter = kind === '辺' ? '本' : 'つ';
    const apart = PARTS[kind].filter(
      part => ![...part].some(vertex => given.includes(vertex)),
    );
    const rivals = [
      ...RELATIONS.map(listParts),
      apart,
      found.slice(0, found.length / 2),
    ];
    const answer = asksCount
      ? buildAnswer(found.length, counter)
      : buildSubsetAnswer(PARTS[kind], found, {
          rivals,
          formatOption: part => kind + part,
        });
    return {
      grade: relation.startsWith('ねじれ') ? 'J1' : 'E4',
      hints: [
        {
          title: `${subject}はどこ？`,
          body: `色のついた所が${subject}だよ。\n「${relation}」とは、どんな関係のことだったかな。`,
          narration:
            '見取図では、直角もななめに見えるよ。本物の箱を思いうかべよう。',
          figure: drawCuboid(given),
        },
        {
          title: '交わる？ 交わらない？',
          body: `${subject}と同じ頂点をもつ${kind}は、どれかな。`,
          narration:
            '名前に同じ文字が入っているかどうかで、2つの仲間に分けられるよ。',
          figure: drawCuboid(given),
        },
      ],
      steps: [
        {
          title: `あてはまる${kind}をさがす`,
          body: `${relation}${kind}は、${subject}と${MEANINGS[relation]}${kind}だよ。\n${asksCount ? `全部で□${counter}` : 'あてはまるのは、どれかな。'}`,
          narration: `同じ頂点を${relation === '垂直な' ? 'もつ' : 'もたない'}${kind}の中から、向きを見て選ぼう。点線の所も忘れないでね。`,
          reason:
            'どの面も長方形や正方形だから、となり合う所は垂直に、向かい合う所は平行になるんだ。',
          figure: drawCuboid(given),
        },
      ],
      answer,
      conclusion: {
        result: asksCount
          ? `${answer.text}（${kind}${found.join('、')}）`
          : undefined,
        check: '箱に頂点の名前を書いて、指でなぞる',
        takeaway: '交わるかどうかと、向きで見分けよう。',
        narration: `答えは${answer.text}。図の色のついた所と、見くらべてみよう。`,
        figure: drawCuboid(given, found),
      },
      mistakes: (
        answer.choices ?? rivals.map(parts => parts.length + counter)
      ).map(answerText => ({
        name: '位置関係の取りちがえ',
        answerText,
        hint: `${MEANINGS[relation]}${kind}だけを、もれなく選べているかな。`,
      })),
      simplerExplanations: [
        `教室を大きな箱と考えて、${subject}にあたる場所を決めてみよう。`,
        `${kind}の名前を全部書き出して、あてはまらないものから消していこう。`,
      ],
      alternativeMethod:
        'えんぴつを辺、下じきを面の代わりにして、同じ向きに持って調べてもいいよ。',
    };
  },
  generateSimilarProblems({relation}, {pickItem}) {
    const formatProblem = (givenKind: string, request: string) =>
      `直方体ABCD-EFGHで、${givenKind}${pickItem(PARTS[givenKind])}と${request}`;
    return [
      formatProblem('辺', `${relation}辺をすべて答えましょう。`),
      formatProblem(
        '面',
        `${pickItem(RELATIONS.slice(0, 2))}面はいくつありますか。`,
      ),
      formatProblem(
        '面',
        `${pickItem(RELATIONS.slice(0, 2))}辺をすべて答えましょう。`,
      ),
    ];
  },
});
