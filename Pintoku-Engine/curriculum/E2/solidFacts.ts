import {
  formatPartCount,
  getPartCounter,
  readPartCountQuestion,
} from '../../rules/mensuration/partCounts';
import {countSides, SIDE_COUNT} from '../../rules/mensuration/polygonNames';
import {buildPrismFigure} from '../../rules/mensuration/shapeFigures';
import {getSum} from '../../math/integers';
import {buildAnswer, buildListAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

/** What each part is, and how many a prism has at one end and around its side. */
function describeParts(sideCount: number): Record<
  string,
  {
    meaning: string;
    perEnd: number;
    around: number;
    highlighted?: 'edges' | 'vertices';
  }
> {
  return {
    底面: {meaning: '上下に向かい合った、合同な面', perEnd: 1, around: 0},
    側面: {meaning: 'まわりの四角形の面', perEnd: 0, around: sideCount},
    面: {meaning: 'たいらな ところ', perEnd: 1, around: sideCount},
    辺: {
      meaning: '面と 面の さかいの 線',
      perEnd: sideCount,
      around: sideCount,
      highlighted: 'edges',
    },
    頂点: {
      meaning: 'とがった かど',
      perEnd: sideCount,
      around: 0,
      highlighted: 'vertices',
    },
  };
}

export const solidFacts = defineUnit({
  id: 'E2/solidFacts',
  grade: 'E2',
  topic: 'はこの 形',
  prerequisiteId: 'E2/shapeFacts',
  keywords: ['はこの形', '直方体', '立方体', '角柱', '頂点'],
  examples: [
    'はこの 形には、へんが いくつ ありますか。',
    '直方体の面、辺、頂点の数をそれぞれ答えましょう。',
    '五角柱の辺の数はいくつですか。',
    '六角柱の側面はいくつありますか。',
  ],
  parentGuide: {
    method:
      '立体を「上」「下」「まわり」に分けて数えると、見えない所も数え落としません。実物の箱をさわってたしかめるのが効果的です。',
    commonMistake: '見取図で見えている所だけを数えがちです。',
    questions: [
      '「上にいくつ？ 下にいくつ？」',
      '「まわりには、いくつある？」',
    ],
  },

  recognizeProblem: problem =>
    readPartCountQuestion(
      problem,
      `(?:箱|さいころ|サイコロ)の形|[直立]方体|${SIDE_COUNT}角柱`,
      '[底側]?面|辺|頂点',
    ),

  buildExplanation({shape, parts}) {
    const sideCount = countSides(shape);
    const facts = parts.map(part => describeParts(sideCount)[part]);
    const termLists = facts.map(({perEnd, around}) =>
      [perEnd, perEnd, around].filter(Boolean),
    );
    const counts = termLists.map(getSum);
    const answer = buildListAnswer(counts);
    const result = parts
      .map((part, index) => formatPartCount(part, counts[index]))
      .join('、');
    return spellDraftForGrade(
      shape.endsWith('形') ? 'E2' : shape.endsWith('体') ? 'E4' : 'E5',
      {
        topic: shape.replace('箱', 'はこ'),
        hints: [
          {
            title: '形を 思いうかべよう',
            body: `すけて 見えるように かいたよ。\n「${parts[0]}」は、どこの ことかな。`,
            narration: '向こう側や下側にも、かくれている所があるよ。',
            figure: buildPrismFigure(sideCount),
          },
          {
            title: '分けて 数えよう',
            body: `${parts[0]}は、${facts[0].meaning}だよ。\n上、下、まわりに、それぞれ いくつ あるかな。`,
            narration: '場所ごとに分けると、数え落としがなくなるよ。',
            figure: buildPrismFigure(sideCount, facts[0]),
          },
        ],
        steps: facts.map((fact, index) => {
          const count = index === parts.length - 1 ? '□' : counts[index];
          const places = [
            fact.perEnd &&
              `上と 下に ${fact.perEnd}${getPartCounter(parts[index])}ずつ`,
            fact.around && `まわりに 上の 辺と 同じ 数だけ`,
          ].filter(Boolean);
          return {
            title: `${parts[index]}を 数える`,
            body: `${parts[index]}は、${places.join('、')} あるよ。\n${termLists[index].length > 1 ? `$${termLists[index].join('+')}=${count}$` : `ぜんぶで ${count}`}`,
            narration:
              termLists[index].length > 1
                ? `上と下は、同じ形だね。その形の辺は${sideCount}本だよ。`
                : '図を指でおさえながら、向こう側まで数えてみよう。',
            reason: `上と 下の 同じ 形を、${sideCount}本の たての 辺で つないだ 形だからだよ。`,
            figure: buildPrismFigure(sideCount, fact),
          };
        }),
        answer,
        blank: buildAnswer(counts.at(-1)!),
        conclusion: {
          result,
          check: '図に しるしを つけて 数える',
          takeaway: '上、下、まわりに 分けて 数えよう。',
          narration: `${result}だよ。見えない所も、忘れずに数えられたね。`,
        },
        mistakes: [
          {
            name: '見えない部分の数え落とし',
            answerText: facts
              .map((fact, index) => counts[index] - (fact.perEnd || 1))
              .join('、'),
            hint: '下がわや むこうがわも 数えたかな。',
          },
        ],
        simplerExplanations: [
          'ひごと ねん土玉と 紙で 作ると 考えよう。ひごが 辺、ねん土玉が 頂点、紙が 面だよ。',
          sideCount === 4
            ? 'ティッシュの はこを 手に とって、さわりながら 数えて みよう。'
            : `まず、上の 面だけを 見よう。辺も 頂点も ${sideCount}ずつ あって、下の 面も 同じ 形だね。`,
        ],
        alternativeMethod: `図の ${parts[0]}に 1つずつ 番ごうを つけて 数えても いいよ。`,
      },
    );
  },

  generateSimilarProblems({shape}, {pickItem}) {
    const shapes = shape.endsWith('柱')
      ? ['三角柱', '五角柱', '六角柱', '八角柱']
      : shape.endsWith('体')
        ? ['直方体', '立方体']
        : ['はこの 形', 'さいころの 形'];
    return [
      `${pickItem(shapes)}の 面は いくつですか。`,
      `${pickItem(shapes)}の ちょう点は いくつですか。`,
      `${pickItem(shapes)}の へんは いくつですか。`,
    ];
  },
});
