import Fraction from 'fraction.js';
import type {Problem} from '../../problem/types';
import {getPolarPosition} from '../../rules/formulas/planeFigures';
import {buildDrawing, drawSegment} from '../../rules/mensuration/drawing';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

/** A turn as `count` of the `partCount` equal parts of a full turn. */
interface Turn {
  subject: string;
  partName: string;
  partCount: number;
  count: number;
}

function takeTurn(reader: ShortQuestionReader): Turn | null {
  const rotation = reader.takeMatch(/([半1一])回転/);
  if (rotation) {
    return {
      subject: rotation[0],
      partName: '直角',
      partCount: 4,
      count: rotation[1] === '半' ? 2 : 4,
    };
  }
  const hands = reader
    .takeMatches(/(長)い?はり|短い?はり/)
    .map(match => Boolean(match[1]));
  const [time, amount, unit] =
    reader.takeMatch(/(\d+)(時間|分|時)(?:ちょうど)?/) ?? [];
  const count = Number(amount);
  if (hands.length === 2 && unit === '時' && count <= 6) {
    return {
      subject: `${time}の2本のはりの間`,
      partName: '数字1つ分',
      partCount: 12,
      count,
    };
  }
  return hands.length === 1 && unit === (hands[0] ? '分' : '時間')
    ? {
        subject: `はりが${time}で回る角`,
        partName: `1${unit}で回る角`,
        partCount: hands[0] ? 60 : 12,
        count,
      }
    : null;
}

function readTurn(problem: Problem) {
  const reader = new ShortQuestionReader(problem);
  const turn = takeTurn(reader);
  const units = reader.takeMatches(/□(直角|°)/).map(match => match[1]);
  const isAngleAsked =
    reader.takeMatches(/角度|角(?:の大きさ)?/).length + units.length > 0;
  return turn &&
    turn.count > 0 &&
    turn.count <= turn.partCount &&
    isAngleAsked &&
    (!units.includes('直角') || (turn.count * 4) % turn.partCount === 0) &&
    reader.isFullyRead(
      /時計|(?:回|まわ)(?:る|りますか)|動く|進む|つくる|小さいほう|間/,
    )
    ? {...turn, units: units.length > 0 ? units : ['°']}
    : null;
}

export const turningAngles = defineUnit({
  id: 'E4/turningAngles',
  grade: 'E4',
  topic: '回転の角の大きさ',
  prerequisiteId: 'E2/shapeFacts',
  keywords: ['回転', '角度', '直角'],
  examples: [
    '半回転の角度は何度ですか。',
    '1回転の角度は□直角で、□°です。',
    '時計の長いはりが25分間に回る角度は何度ですか。',
    '4時のとき、時計の長いはりと短いはりがつくる小さいほうの角は何度ですか。',
  ],
  parentGuide: {
    method:
      '角の大きさを「回転の量」としてとらえます。直角は90°、1回転は直角4つ分であることをもとに、そのいくつ分かを考えます。',
    commonMistake: '時計の「分」の数を、そのまま角度としてしまいがちです。',
    questions: ['「直角より大きい？ 半回転より大きい？」', '「1つ分は何度？」'],
  },

  recognizeProblem: readTurn,

  buildExplanation({subject, partName, partCount, count, units}) {
    const partDegrees = 360 / partCount;
    const degrees = partDegrees * count;
    const values = units.map(
      unit => `${new Fraction(degrees, unit === '°' ? 1 : 90)}`,
    );
    const text = values.map((value, index) => value + units[index]).join('、');
    const buildFigure = (endDegrees: number) =>
      buildDrawing(
        {
          kind: 'circle',
          center: [0, 0],
          radius: 5,
          ...(endDegrees === 360 && {tone: 'primary'}),
        },
        endDegrees < 360 && {
          kind: 'sector',
          center: [0, 0],
          radius: 5,
          startDegrees: 90 - endDegrees,
          endDegrees: 90,
          tone: 'primary',
        },
        Array.from({length: partCount}, (_, index) =>
          drawSegment(
            getPolarPosition(partCount > 12 ? 4.5 : 0, index * partDegrees),
            getPolarPosition(5, index * partDegrees),
          ),
        ),
      );
    return {
      hints: [
        {
          title: 'どれだけ回る？',
          body: `${subject}を、図にかいたよ。\n直角より大きいかな、小さいかな。`,
          narration: '角の大きさは、辺がどれだけ回ったかで決まるよ。',
          figure: buildFigure(degrees),
        },
        {
          title: '1つ分の角',
          body: `ひと回りを${partCount}等分した1つ分が、${partName}だね。\nそれは何度かな。`,
          narration: '1つ分が分かれば、そのいくつ分かで求められるね。',
          figure: buildFigure(partDegrees),
        },
      ],
      steps: [
        {
          title: partName,
          body:
            partCount === 4
              ? '直角を90等分した1つ分が1°だから、直角は90°だよ。'
              : `ひと回りの360°を、${partCount}等分するよ。\n$360÷${partCount}=${partDegrees}$`,
          narration: `${partName}が${partCount}個で、ちょうどひと回りだね。この角を、ものさしの代わりにするよ。`,
          reason: `${partName}を${partCount}こ合わせると、ちょうどひと回りになるからだよ。`,
          figure: buildFigure(partDegrees),
        },
        {
          title: 'いくつ分かをかける',
          body: `${subject}は、${partName}の${count}こ分だね。\n$${partDegrees}×${count}=□$`,
          narration: '色のついた所の目盛りを数えて、かけ算をしよう。',
          reason: `角も長さと同じように、${partDegrees}°のいくつ分かで大きさを表せるからだよ。`,
          figure: buildFigure(degrees),
        },
      ],
      answer: {text, values},
      blank: buildAnswer(degrees, '°'),
      conclusion: {
        check: `$${degrees}÷${partDegrees}=${count}$`,
        takeaway: '直角は90°、半回転は180°、1回転は360°だよ。',
        narration: `答えは${text}。図の開き具合と、合っているかな。`,
      },
      mistakes: [
        {
          name: 'めもりの数を角度とする',
          answerText: `${count}°`,
          hint: `${count}は、${partName}がいくつあるかの数だよ。1つ分は何度かな。`,
        },
      ],
      simplerExplanations: [
        `丸いケーキを${partCount}等分した、${count}切れ分の角と考えよう。`,
        '前を向いて立って、右を向くと90°回ったことになるよ。体でためしてみよう。',
      ],
      alternativeMethod: `${subject}を紙にかいて、分度器ではかってもいいよ。`,
    };
  },

  generateSimilarProblems: (_turn, {pickInteger}) => [
    `${pickInteger(2, 4)}直角は何度ですか。`,
    `時計の長いはりが${pickInteger(1, 5) * 5}分間に回る角度は何度ですか。`,
    `時計の短いはりが${pickInteger(2, 8)}時間に回る角度は何度ですか。`,
  ],
});
