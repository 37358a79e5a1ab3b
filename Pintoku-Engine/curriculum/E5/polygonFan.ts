import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  listRegularVertices,
} from '../../rules/mensuration/drawing';
import {
  countSides,
  formatPolygonName,
  SIDE_COUNT,
} from '../../rules/mensuration/polygonNames';
import type {ProblemForm} from '../../rules/questions/problemForms';
import {matchQuestion} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';

const SUBJECT = `(?<shape>正?${SIDE_COUNT}角形)[のはをで]1つの頂点から`;
const DRAWN = '(?:[ひ引]いた対角線(?:で|によって)|対角線を[ひ引]くと)';
const TRIANGLE_REQUEST =
  '(?:□こ?の三角形(?:に分け(?:られ|ることができ)|ができ)|三角形[がは]□こ?でき)ますか';
const DIAGONAL_REQUEST =
  '(?:[ひ引]ける対角線(?:は□本|の本?数)|対角線[はが]□本[ひ引]けますか)';

// prettier-ignore
const COUNTED_PARTS = {
  三角形: {counter: 'こ', excludedCount: 2, question: '三角形は、どの辺に1こずつできるかな。', rule: '三角形は、その頂点につながる2本の辺をのぞいて、辺1本に1こずつできるよ。'},
  対角線: {counter: '本', excludedCount: 3, question: '対角線がひけない頂点は、どれかな。', rule: 'その頂点自身と、両どなりの頂点には、対角線をひけないよ。'},
};

/** The diagonals from one vertex of a polygon, or the triangles that they make. */
export const polygonFanQuestion: ProblemForm<{
  shape: string;
  part: keyof typeof COUNTED_PARTS;
}> = {
  recognizeProblem(problem) {
    const groups =
      problem.sentence.includes('対角線') &&
      matchQuestion(
        problem,
        `${SUBJECT}(?:(?<triangles>${DRAWN}${TRIANGLE_REQUEST})|${DIAGONAL_REQUEST})`,
      );
    return groups && countSides(groups.shape) > 3
      ? {shape: groups.shape, part: groups.triangles ? '三角形' : '対角線'}
      : null;
  },

  buildExplanation({shape, part}) {
    const {counter, excludedCount, question, rule} = COUNTED_PARTS[part];
    const sideCount = countSides(shape);
    const vertices = listRegularVertices(sideCount);
    const diagonals = vertices
      .slice(2, -1)
      .map(vertex => drawSegment(vertices[0], vertex));
    const drawFan = (diagonalCount?: number) =>
      buildDrawing(drawPolygon(vertices), diagonals.slice(0, diagonalCount), {
        kind: 'point',
        at: vertices[0],
        isHighlighted: true,
      });
    const answer = buildAnswer(sideCount - excludedCount, counter);
    return {
      hints: [
        {
          title: '頂点を1つ決めよう',
          body: `${shape}の、しるしをつけた頂点から線をひくよ。\nどの頂点と結ぶと、対角線になるかな。`,
          narration: 'となりの頂点と結んだ線は、辺だったね。',
          figure: drawFan(0),
        },
        {
          title: '続きをひこう',
          body: `1本ひいてみたよ。\n${question}`,
          narration: '残りの対角線を、指で順になぞってみよう。',
          figure: drawFan(1),
        },
      ],
      steps: [
        {
          title: `${part}の数を求める`,
          body: `${rule}\n$${sideCount}-${excludedCount}=□$`,
          narration: '全部の数から、あてはまらない分を引けばいいね。',
          reason: `${shape}には頂点も辺も${sideCount}ずつあって、となりの頂点へひいた線は辺と重なってしまうからだよ。`,
          figure: drawFan(),
        },
      ],
      answer,
      conclusion: {
        check: `図の${part}を数えても同じ`,
        takeaway: `${part}の数は、頂点の数より${excludedCount}少ないよ。`,
        narration: `答えは${answer.text}。頂点がもっと多い形でも、同じように考えられるよ。`,
        figure: drawFan(),
      },
      mistakes: [0, 1, 2, 3].map(count => ({
        name: 'のぞく数のまちがい',
        answerText: sideCount - count + counter,
        hint: question,
      })),
      simplerExplanations: [
        `${shape}を紙にかいて、1つの頂点から順に線をひいてみよう。`,
        `頂点が1つふえると、${part}はいくつふえるかな。少ない形から順に調べよう。`,
      ],
      alternativeMethod: `図の${part}に、番号をつけて数えてもいいよ。`,
    };
  },

  generateSimilarProblems({part}, {pickInteger}) {
    const pickShape = () => formatPolygonName(pickInteger(5, 10));
    const texts = [
      `${pickShape()}は、1つの頂点からひいた対角線で、いくつの三角形に分けられますか。`,
      `${pickShape()}の1つの頂点からひける対角線は何本ですか。`,
    ];
    const [same, other] = part === '三角形' ? texts : texts.toReversed();
    return [same, other, `${pickShape()}の角の大きさの和は何度ですか。`];
  },
};
