import {buildPartWholeFigure} from '../../../rules/arithmetic/figures';
import {
  buildVertexLabels,
  getTrianglePositions,
} from '../../../rules/formulas/planeFigures';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
} from '../../../rules/mensuration/drawing';
import {buildNamingDraft} from '../../../rules/naming/namingDraft';
import {listDefinitions, PLANE_SHAPES} from '../../../rules/naming/planeShapes';
import {defineQuestion} from '../../../rules/questions/problemForms';

const TRIANGLE_DEFINITIONS = {
  鋭角三角形: '3つの内角がすべて90°より小さい三角形',
  直角三角形: '1つの内角が90°の三角形',
  鈍角三角形: '1つの内角が90°より大きい三角形',
};

export const triangleClassQuestion = defineQuestion<number[]>({
  trigger: /鈍角三角形/,
  readQuestion(reader) {
    const choices = reader.takeMatch(
      /鋭角三角形,直角三角形,鈍角三角形の(?:うち,?)?どれ/,
    );
    const match =
      reader.takeMatch(/2つの内?角<is>(\d+)°[,と](\d+)°/) ??
      reader.takeMatch(/∠A=(\d+)°,∠[BC]=(\d+)°/) ??
      reader.takeMatch(/∠B=(\d+)°,∠C=(\d+)°/);
    reader.takeMatches(/△ABC|三角形(?:ABC)?/);
    const [first, second] = match?.slice(1).map(Number) ?? [];
    const angles = [first, second, 180 - first - second];
    return choices && angles.every(angle => angle > 0) && angles;
  },
  buildExplanation(angles) {
    const [first, second, third] = angles;
    const [apex, ...baseEnds] = getTrianglePositions(first, second);
    const vertices = [...baseEnds, apex];
    const drawTriangle = (thirdLabel: string) =>
      buildDrawing(
        drawPolygon(vertices),
        [`${first}°`, `${second}°`, thirdLabel].map((label, index) => ({
          kind: 'angle',
          vertex: vertices[index],
          from: vertices.at(index - 1)!,
          to: vertices.at(index - 2)!,
          label,
        })),
      );
    return buildNamingDraft({
      grade: 'J2',
      topic: '角による三角形の分類',
      name: Object.keys(TRIANGLE_DEFINITIONS)[
        Math.sign(Math.max(...angles) - 90) + 1
      ],
      definitions: TRIANGLE_DEFINITIONS,
      criterion: 'いちばん大きい内角',
      question: `${first}°と${second}°のほかに、内角はもう1つあるね。\nその角は、どうすれば求められるかな。`,
      steps: [
        {
          title: '残りの内角を求める',
          body: `三角形の内角の和は180°だから、わかっている2つをひけばいい。\n$180-(${first}+${second})=${third}$`,
          narration:
            '書かれていない角が、いちばん大きいこともあるよ。3つそろえてからくらべよう。',
          reason:
            '1つでも90°以上の角があると分類が変わるから、3つとも調べるんだ。',
          figure: buildPartWholeFigure(
            '180°',
            angles.map(angle => [angle, `${angle}°`]),
          ),
        },
      ],
      finding: `3つの内角は、${angles.join('°、')}°。いちばん大きい角を、90°とくらべよう。`,
      clue: '90度より小さい角が鋭角、大きい角が鈍角だったね。',
      figure: drawTriangle('?'),
      model:
        '3つの角にノートのかどを当てるつもりで、はみ出す角や、ぴったりの角があるかを調べよう。',
    });
  },
  generateSimilarProblems(_angles, {pickInteger}) {
    const formatProblem = (first: number, second: number) =>
      `2つの内角が${first}°，${second}°である三角形は，鋭角三角形，直角三角形，鈍角三角形のどれですか。`;
    const pickAngle = (min: number, max: number) => 5 * pickInteger(min, max);
    const angle = pickInteger(21, 44);
    return [
      formatProblem(pickAngle(4, 16), pickAngle(4, 16)),
      formatProblem(pickAngle(4, 12), pickAngle(12, 22)),
      formatProblem(angle, 90 - angle + pickInteger(-1, 1)),
    ];
  },
});

/** What each condition adds to parallelogram ABCD. */
// prettier-ignore
const CONDITIONS = [
  {pattern: /∠[A-D]=90°|∠[AC]=∠[BD]|∠[BD]=∠[AC]/, name: '長方形', consequence: '平行四辺形では、向かい合う角は等しく、となり合う角の和は180°。だから、4つの角はすべて90°になる。'},
  {pattern: /AC=BD/, name: '長方形', consequence: '△ABCと△DCBは3組の辺が等しく、合同になる。∠Bと∠Cが等しいから、4つの角はすべて90°になる。'},
  {pattern: /(?:AB|CD)=(?:BC|AD|DA)|(?:BC|AD|DA)=(?:AB|CD|DC)/, name: 'ひし形', consequence: '平行四辺形の向かい合う辺は等しい。となり合う辺も等しいから、4つの辺はすべて等しくなる。'},
  {pattern: /AC(?:⊥|\\perp)BD/, name: 'ひし形', consequence: '対角線はそれぞれの中点で交わるから、垂直なら合同な直角三角形が4つできる。だから、4つの辺はすべて等しくなる。'},
];

export const parallelogramClassQuestion = defineQuestion<
  ((typeof CONDITIONS)[number] & {text: string})[]
>({
  trigger: /どんな四角形|どのような四角形/,
  readQuestion(reader) {
    const subject = reader.takeMatch(/(?:平行四辺形|▱)ABCD/);
    const conditions = CONDITIONS.flatMap(condition => {
      const text = reader
        .takeMatch(condition.pattern)?.[0]
        .replace('\\perp', '⊥')
        .replace('=', '＝');
      return text ? {...condition, text} : [];
    });
    reader.takeMatches(
      /(?:という)?条件[をが](?:加え|加わ|つけ加え)ると|ど(?:んな|のような)四角形|かつ/,
    );
    return subject && conditions.length > 0 && conditions;
  },
  buildExplanation(conditions) {
    const [b, c, d, a] = PLANE_SHAPES.平行四辺形.vertices;
    const figure = buildDrawing(
      drawPolygon([a, b, c, d]),
      drawSegment(a, c, undefined, {isDashed: true}),
      drawSegment(b, d, undefined, {isDashed: true}),
      buildVertexLabels([a, b, c, d], 'ABCD'),
    );
    const names = new Set(conditions.map(condition => condition.name));
    const equalParts = [...names].map(name =>
      name === '長方形' ? '4つの角' : '4つの辺',
    );
    return buildNamingDraft({
      grade: 'J2',
      topic: '特別な平行四辺形',
      name: names.size > 1 ? '正方形' : conditions[0].name,
      definitions: listDefinitions(['長方形', 'ひし形', '正方形']),
      criterion: '辺と角',
      question: `${conditions[0].text}になるように、図を動かしてみよう。\n等しくなるのは、辺と角のどちらかな。`,
      steps: conditions.map(({text, consequence}) => ({
        title: `${text}からいえること`,
        body: consequence,
        narration:
          '平行四辺形がもともと持っている性質と、新しい条件を組み合わせるよ。',
        reason:
          '四角形の名前は辺と角で定義されているから、条件を辺や角のことに言いかえるんだ。',
        figure,
      })),
      finding: `必ず等しくなるといえるのは、${equalParts.join('と')}だね。`,
      clue: 'たまたまそうなる形ではなく、いつでもいえる形を選ぼう。',
      figure,
      model:
        '4本の棒で作った平行四辺形を、条件に合うまでかたむけたり、のばしたりしてみよう。',
    });
  },
  generateSimilarProblems(_conditions, {pickItem}) {
    const formatProblem = (condition: string) =>
      `平行四辺形ABCDに，${condition}という条件を加えると，どんな四角形になりますか。`;
    return [
      formatProblem(pickItem(['∠A＝90°', 'AB＝BC'])),
      formatProblem(pickItem(['AC＝BD', 'AC⊥BD'])),
      formatProblem(
        `${pickItem(['∠A＝90°', 'AC＝BD'])}，${pickItem(['AB＝BC', 'AC⊥BD'])}`,
      ),
    ];
  },
});
