import type {SingleFigure} from '@pintoku/common';
import {buildDrawing, drawPolygon, drawSegment} from '../mensuration/drawing';
import {
  countSides,
  formatPolygonName,
  listNeighbourSideCounts,
  MAX_DRAWN_SIDE_COUNT,
  SIDE_COUNT,
} from '../mensuration/polygonNames';
import {buildPrismFigure} from '../mensuration/shapeFigures';
import type {ProblemForm} from '../questions/problemForms';
import {matchDescription} from './nameRequest';
import {buildNamingDraft} from './namingDraft';

const formatPrismName = (sideCount: number) =>
  formatPolygonName(sideCount).replace('形', '柱');

export const prismNameQuestion: ProblemForm<number> = {
  recognizeProblem(problem) {
    const base = matchDescription(
      problem,
      `底面(?:の形)?が(${SIDE_COUNT}角形)(?:の|である)角柱`,
    )?.[1];
    return base && countSides(base) <= MAX_DRAWN_SIDE_COUNT
      ? countSides(base)
      : null;
  },

  buildExplanation(sideCount) {
    return buildNamingDraft({
      grade: 'E5',
      topic: '角柱の名前',
      name: formatPrismName(sideCount),
      definitions: Object.fromEntries(
        listNeighbourSideCounts(sideCount).map(count => [
          formatPrismName(count),
          `底面が${formatPolygonName(count)}の角柱`,
        ]),
      ),
      criterion: '底面の形',
      question:
        '上と下で向かい合った2つの面が、底面だよ。\n底面の辺は、何本あるかな。',
      finding: `側面は、どの角柱でも長方形だね。ちがうのは底面で、辺が${sideCount}本あるよ。`,
      clue: '底面の形の名前に、柱という字を組み合わせるよ。',
      figure: buildPrismFigure(sideCount),
      markedFigure: buildPrismFigure(sideCount, {baseLabel: '底面'}),
      model: `${formatPolygonName(sideCount)}のカードを、まっすぐ上に積み重ねた形を思いうかべよう。`,
    });
  },

  generateSimilarProblems: (_sideCount, {pickInteger}) => [
    `底面が${formatPolygonName(pickInteger(3, 8))}の角柱を何といいますか。`,
    `${formatPrismName(pickInteger(3, 6))}の面はいくつありますか。`,
    `${formatPrismName(pickInteger(5, 8))}の辺は何本ありますか。`,
  ],
};

interface Revolution {
  /** Pattern source for the plane shape and its axis. */
  source: string;
  wording: string;
  profile: Parameters<typeof buildDrawing>[0];
  solid: SingleFigure;
  definition: string;
  finding: string;
}

// prettier-ignore
const REVOLUTIONS: Record<string, Revolution> = {
  円柱: {source: '[長正]方形[をの](?:その)?1辺', wording: '長方形を，その1辺', profile: drawPolygon([[0, 0], [3, 0], [3, 6], [0, 6]]), solid: {type: 'solid', shape: 'cylinder', width: 6, height: 6}, definition: '合同な2つの円を底面とする立体', finding: '軸と平行な辺は、軸から同じ距離のまま回る。だから、どの高さでも同じ大きさの円ができるね。'},
  円錐: {source: '直角三角形[をの]直角をはさむ(?:1辺|辺の1つ|2辺のうちの1辺|辺)', wording: '直角三角形を，直角をはさむ1辺', profile: drawPolygon([[0, 0], [3, 0], [0, 6]]), solid: {type: 'solid', shape: 'cone', width: 6, height: 6}, definition: '底面が1つの円で、先のとがった立体', finding: '斜辺は、上へいくほど軸に近づく。だから、できる円はだんだん小さくなって、最後は点になるね。'},
  球: {source: '半円[をの](?:その)?直径', wording: '半円を，その直径', profile: {kind: 'sector', center: [0, 3], radius: 3, startDegrees: -90, endDegrees: 90, tone: 'primary'}, solid: {type: 'solid', shape: 'sphere', width: 6}, definition: 'どこから見ても円に見える立体', finding: '弧の上の点は、どれも中心から同じ距離にある。回しても、その距離は変わらないね。'},
};

export const revolutionNameQuestion: ProblemForm<string> = {
  recognizeProblem: problem =>
    Object.keys(REVOLUTIONS).find(name =>
      matchDescription(
        problem,
        `${REVOLUTIONS[name].source}を(?:回転の)?軸(?:として|にして|に)1?回転(?:させ|し|す)(?:[てた]|ると)(?:ときに?)?(?:できる(?:立体|回転体))?`,
      ),
    ) ?? null,

  buildExplanation(name) {
    const {profile, solid, finding} = REVOLUTIONS[name];
    const draft = buildNamingDraft({
      grade: 'J1',
      topic: '回転体',
      name,
      definitions: Object.fromEntries(
        Object.entries(REVOLUTIONS).map(([key, {definition}]) => [
          key,
          definition,
        ]),
      ),
      criterion: '軸からの距離',
      question:
        '図形の上の1つの点は、軸のまわりに円をえがくよ。\nその円の大きさは、高さによってどう変わるかな。',
      finding,
      clue: 'できた円を、下から上まで積み重ねたところを思いうかべよう。',
      figure: buildDrawing(
        profile,
        drawSegment([0, -1], [0, 7], '軸', {isDashed: true}),
      ),
      model:
        'この形の紙を棒にはって、棒をすばやく回したときに見える形を考えよう。',
    });
    return {...draft, conclusion: {...draft.conclusion, figure: solid}};
  },

  generateSimilarProblems: (_name, {pickInteger, pickItem}) => [
    `${pickItem(Object.values(REVOLUTIONS)).wording}を軸として1回転させてできる立体の名前を答えなさい。`,
    `底面の半径が${pickInteger(2, 5)}cm，高さが${pickInteger(3, 9)}cmの円柱の体積を求めなさい。`,
    `底面の半径が${pickInteger(2, 5)}cm，高さが${3 * pickInteger(1, 4)}cmの円錐の体積を求めなさい。`,
  ],
};
