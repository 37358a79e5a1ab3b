import type {GeometryElement} from '@pintoku/common';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  listRegularVertices,
  type Point,
} from '../../rules/mensuration/drawing';
import {
  countSides,
  MAX_DRAWN_SIDE_COUNT,
  SIDE_COUNT,
} from '../../rules/mensuration/polygonNames';
import {
  formatPartCount,
  readPartCountQuestion,
} from '../../rules/mensuration/partCounts';
import {PLANE_SHAPES} from '../../rules/naming/planeShapes';
import {buildAnswer, buildListAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const RIGHT_ANGLE_COUNTS: Record<string, number> = {
  長方形: 4,
  正方形: 4,
  直角三角形: 1,
};

const MEANINGS: Record<string, string> = {
  辺: 'まわりの まっすぐな 線',
  頂点: '辺と 辺が 出あう かどの 点',
  直角: 'ノートの かどと ぴったり かさなる かど',
  角: '2本の 辺で できる かどの 形',
  対角線: 'となり合わない頂点どうしを結ぶ直線',
};

function drawParts(
  part: string,
  vertices: Point[],
  rightAngleCount: number,
): GeometryElement[] {
  return vertices.flatMap((vertex, index): GeometryElement[] => {
    const [from, to] = [
      vertices.at(index - 1)!,
      vertices[(index + 1) % vertices.length],
    ];
    const angle = {
      kind: 'angle',
      vertex,
      from,
      to,
      isHighlighted: true,
    } as const;
    const elements: Record<string, GeometryElement[]> = {
      辺: [drawSegment(vertex, to, undefined, {isHighlighted: true})],
      頂点: [{kind: 'point', at: vertex, isHighlighted: true}],
      直角: index < rightAngleCount ? [{...angle, isRight: true}] : [],
      角: [angle],
      対角線: vertices
        .slice(index + 2)
        .filter(other => other !== from)
        .map(other =>
          drawSegment(vertex, other, undefined, {isHighlighted: index === 0}),
        ),
    };
    return elements[part];
  });
}

export const shapeFacts = defineUnit({
  id: 'E2/shapeFacts',
  grade: 'E2',
  topic: '三角形と 四角形',
  keywords: ['三角形', '四角形', 'ちょう点', '対角線'],
  examples: [
    '三角形には、へんと ちょう点が それぞれ いくつ ありますか。',
    '長方形に 直角は いくつ ありますか。',
    '六角形の対角線は全部で何本ですか。',
  ],
  parentGuide: {
    method:
      '「辺」「頂点」「直角」などのことばの意味をたしかめ、図をかいて、しるしをつけながら数えます。',
    commonMistake: 'ことばを取りちがえたり、同じ所を2回数えたりしがちです。',
    questions: ['「それは、図のどこのこと？」', '「どこから数え始めた？」'],
  },

  recognizeProblem(problem) {
    const question = readPartCountQuestion(
      problem,
      `[長正]方形|台形|ひし形|平行四辺形|(?:直角(?=三)|正)?${SIDE_COUNT}角形`,
      Object.keys(MEANINGS).join('|'),
    );
    const isDetermined =
      question &&
      (question.shape in RIGHT_ANGLE_COUNTS ||
        !question.parts.includes('直角'));
    return isDetermined && countSides(question.shape) <= MAX_DRAWN_SIDE_COUNT
      ? question
      : null;
  },

  buildExplanation({shape, parts}) {
    const sideCount = countSides(shape);
    const vertices =
      PLANE_SHAPES[shape]?.vertices ?? listRegularVertices(sideCount);
    const rightAngleCount = RIGHT_ANGLE_COUNTS[shape] ?? 0;
    const drawings = parts.map(part =>
      drawParts(part, vertices, rightAngleCount),
    );
    const counts = drawings.map(drawing => drawing.length);
    const answer = buildListAnswer(counts);
    const hasDiagonals = parts.includes('対角線');
    const result = parts
      .map((part, index) => formatPartCount(part, counts[index]))
      .join('、');
    return spellDraftForGrade(hasDiagonals || sideCount > 4 ? 'E4' : 'E2', {
      topic: `${shape}の ${parts.join('と ')}`,
      hints: [
        {
          title: '形を かこう',
          body: `これが ${shape}だよ。\n「${parts[0]}」は、どこの ことかな。`,
          narration: '図の中で、その場所を指さしてみよう。',
          figure: buildDrawing(drawPolygon(vertices)),
        },
        {
          title: '1つ 見つけよう',
          body: `${parts[0]}は、${MEANINGS[parts[0]]}だよ。\nほかにも あるかな。`,
          narration: '数え始めた所に印をつけておくと、間違えないよ。',
          figure: buildDrawing(drawPolygon(vertices), drawings[0].slice(0, 1)),
        },
      ],
      steps: parts.map((part, index) => {
        const count = index === parts.length - 1 ? '□' : counts[index];
        return {
          title: `${part}を 数える`,
          body:
            part === '対角線'
              ? `1つの頂点から${sideCount - 3}本ひけるね。どの線も両はしで2回数えるから、2でわるよ。\n$${sideCount - 3}×${sideCount}÷2=${count}$`
              : `${MEANINGS[part]}を、ひと回り 数えよう。\n${part}の 数は ${count}`,
          narration: '色のついた所を、順番に指でおさえていこう。',
          reason:
            part === '対角線'
              ? `自分と両どなりの頂点には対角線をひけないから、${sideCount}この頂点から${sideCount - 3}本ずつだね。同じ線を両はしから2回数えているから、2でわるんだ。`
              : `${part}とは、${MEANINGS[part]}の ことだよ。ひと回り 順に 数えると、とばしたり 2回 数えたり しないんだ。`,
          figure: buildDrawing(drawPolygon(vertices), drawings[index]),
        };
      }),
      answer,
      blank: buildAnswer(counts.at(-1)!),
      conclusion: {
        result,
        check: hasDiagonals
          ? '図の 線を 1本ずつ 数えても 同じ'
          : 'ぎゃく回りに 数えても 同じ',
        takeaway: '図を かいて、しるしを つけて 数えよう。',
        narration: `${result}だよ。向きや大きさが変わっても、${shape}ならいつも同じだよ。`,
      },
      mistakes: [
        {
          name: '重ねて数える',
          answerText: counts
            .map(count => (hasDiagonals ? count * 2 : count + 1))
            .join('、'),
          hint: '同じ ところを 2回 数えて いないかな。',
        },
      ],
      simplerExplanations: [
        hasDiagonals
          ? `${sideCount}人が輪になって、となりではない人と1本ずつひもを持ち合うと考えよう。ひもは何本いるかな。`
          : parts[0] === '直角'
            ? `ノートの かどを、${shape}の かどに 1つずつ あてて みよう。ぴったり かさなるのは どこかな。`
            : `ぼうと ねん土玉で ${shape}を 作ると 考えよう。ぼうが 辺、ねん土玉が 頂点だよ。`,
        `${shape}を 紙に かいて、数えた ところに 1、2、…と 番ごうを つけよう。`,
      ],
      alternativeMethod: hasDiagonals
        ? '頂点を1つずつ回って、まだひいていない対角線の数をたしていってもいいよ。'
        : `へやの 中で ${shape}の ものを さがして、さわって 数えても いいよ。`,
    });
  },

  generateSimilarProblems({parts}, {pickItem}) {
    if (parts.includes('対角線')) {
      return [
        `${pickItem(['四', '五'])}角形の対角線は何本ですか。`,
        `${pickItem(['五', '六', '八'])}角形の辺はいくつありますか。`,
        `${pickItem(['六', '七', '八'])}角形の対角線は何本ですか。`,
      ];
    }
    return [
      `${pickItem(['三', '四'])}角形の ${pickItem(['へん', 'ちょう点'])}は いくつ ありますか。`,
      `${pickItem(Object.keys(RIGHT_ANGLE_COUNTS))}には 直角が いくつ ありますか。`,
      `はこの 形には ${pickItem(['へん', 'ちょう点'])}が いくつ ありますか。`,
    ];
  },
});
