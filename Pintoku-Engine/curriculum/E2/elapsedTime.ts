import Fraction from 'fraction.js';
import {
  buildClockFace,
  buildTimeLine,
  CLOCK_TIME,
  formatClockTime,
  formatDuration,
  listClockStops,
  MINUTES_PER_DAY,
  parseClockTime,
} from '../../rules/quantities/clockTime';
import {
  buildQuantityAnswer,
  fillQuantity,
  fitTemplate,
  formatQuantity,
  getUnit,
  parseQuantity,
} from '../../rules/quantities/quantity';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

export const elapsedTime = defineUnit({
  id: 'E2/elapsedTime',
  grade: 'E2',
  topic: '時間を もとめる',
  prerequisiteId: 'E1/clockReading',
  keywords: ['までの時間', '何分間', '何時間'],
  examples: [
    '8時10分から 8時45分までの 時間は 何分ですか。',
    '午前9時から 午後3時までは 何時間ですか。',
    '午前10時40分から午後1時10分までの時間をもとめましょう。',
  ],
  parentGuide: {
    method:
      '「時刻」は点、「時間」はその間の長さです。時間の線をかき、「ちょうど何時」や正午で区切ってから合わせます。',
    commonMistake:
      '時刻をふつうの数のようにひいて、1時間を100分として計算しがちです。',
    questions: [
      '「ちょうどの時刻までは何分？」',
      '「そこから終わりまでは何分？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const span = reader.takeMatch(`(${CLOCK_TIME})から(${CLOCK_TIME})まで`);
    const asked = span && reader.takeMatch(/□時間(?:□分)?|□分/);
    if (!span || !reader.isFullyRead(/時間|間/)) {
      return null;
    }
    const [start, end] = span.slice(1).map(parseClockTime);
    const cycle =
      MINUTES_PER_DAY /
      (start.style !== 'day' &&
      end.style !== 'day' &&
      [start.style, end.style].includes('dial')
        ? 2
        : 1);
    const duration = (end.minutes - start.minutes + MINUTES_PER_DAY) % cycle;
    const template = asked
      ? parseQuantity(asked[0])
      : fitTemplate(['時間', '分'].map(getUnit), new Fraction(duration * 60));
    // 「8時45分から8時10分まで」 is a misprint rather than most of a day.
    return duration > 0 && duration <= cycle - 60
      ? {start, end, duration, template}
      : null;
  },

  buildExplanation({start, end, duration, template}) {
    const [startText, endText] = [start, end].map(formatClockTime);
    const stops = listClockStops(start.minutes, start.minutes + duration);
    const legs = stops
      .slice(1)
      .map((stop, index) => formatDuration(stop - stops[index]));
    const buildDurationAnswer = (minutes: number) =>
      buildQuantityAnswer(
        template,
        fillQuantity(template, new Fraction(minutes * 60)),
      );
    const answer = buildDurationAnswer(duration);
    const hand = duration % 60 === 0 ? 'みじかい はり' : '長い はり';
    const isSplit = legs.length > 1;
    const borrowsHour = end.minutes % 60 < start.minutes % 60;
    const splitting = {
      title: 'くぎって 数える',
      body: `${stops
        .slice(1, -1)
        .map(minutes => formatClockTime({minutes, style: 'dial'}))
        .join('と ')}で くぎると 数えやすいよ。\n${legs.join('と ')}だね。`,
      narration:
        '時間の線を、ちょうどの時刻で区切ったよ。1つずつの長さを見てみよう。',
      reason: `${startText}と ${endText}の 数を そのまま ひいても、時間には ならないからだよ。`,
      figure: buildTimeLine(stops),
    };
    return spellDraftForGrade(isSplit && duration % 60 !== 0 ? 'E3' : 'E2', {
      topic: '時間を 求める',
      hints: [
        {
          title: '2つの 時計',
          body: `${startText}から ${endText}までに、${hand}は どれだけ うごくかな。`,
          narration:
            '時刻と時刻の間の長さが、時間だよ。2つの時計を見比べよう。',
          figure: {type: 'clock', faces: [start, end].map(buildClockFace)},
        },
        {
          title: '時間の 線で 見よう',
          body: isSplit
            ? `${startText}の あとに くる、きりの いい 時こくは 何時かな。`
            : `${hand}が 数字 1つ分 すすむと、どれだけの 時間かな。`,
          narration: '求めるのは、矢印の長さだよ。数えやすい方法を考えよう。',
          figure: buildTimeLine([stops[0], stops.at(-1)!], 'leg'),
        },
      ],
      steps: [
        ...(isSplit ? [splitting] : []),
        {
          title: isSplit ? 'あわせる' : 'すすんだ 分を 数える',
          body: `${isSplit ? `${legs.join('と ')}を あわせると、ぜんぶの 時間だよ。` : `${hand}が すすんだ 分が、たった 時間だよ。`}\n${formatQuantity(template)}`,
          narration: isSplit
            ? '区切った時間を、全部合わせよう。60分は、1時間と同じだよ。'
            : `${startText}の所から、目盛りを数えてみよう。`,
          reason: `時間は、${startText}から ${endText}までの 間の 長さの ことだからだよ。`,
          figure:
            duration < 60
              ? {
                  type: 'clock',
                  faces: [{...buildClockFace(start), sweepMinutes: duration}],
                }
              : buildTimeLine(stops, isSplit ? undefined : 'leg'),
        },
      ],
      answer,
      hintValues: [startText, endText],
      conclusion: {
        check: `${startText}の ${formatDuration(duration)}後は ${endText}`,
        takeaway: '時こくと 時こくの 間が 時間だよ。',
        narration: `答えは${answer.text}。はじめの時刻から進めると、ちょうど${endText}になるね。`,
      },
      mistakes: [
        {
          name: '1時間を100分とする',
          answerText: buildDurationAnswer(duration + (borrowsHour ? 40 : 0))
            .text,
          hint: 'ふつうの 数のように ひいたかな。1時間は 60分だよ。',
        },
        {
          name: '1時間多く数える',
          answerText: buildDurationAnswer(
            duration + (borrowsHour || duration >= 60 ? 60 : 0),
          ).text,
          hint: `${startText}から その 時間が たつと、${endText}に なるかな。`,
        },
      ],
      simplerExplanations: [
        `本ものの 時計を ${startText}に あわせて、${endText}まで 回して みよう。`,
        '長い はりは 数字 1つ分で 5分、ひと回りで 1時間だよ。',
      ],
      alternativeMethod:
        duration < 60
          ? `${startText}から 5分ずつ、${endText}に なるまで 数えても いいよ。`
          : `${startText}から 1時間ずつ すすめて${duration % 60 === 0 ? '、何回 すすめたかを 数えて' : '、さいごに のこりの 分を たして'}も いいよ。`,
    });
  },

  generateSimilarProblems({start, duration}, {pickInteger}) {
    const hour = pickInteger(2, 9);
    const problems = [
      `${hour}時${pickInteger(1, 4) * 5}分から ${hour}時${pickInteger(7, 11) * 5}分までの 時間は 何分ですか。`,
      `${hour}時${pickInteger(4, 5)}0分から ${hour + 1}時${pickInteger(1, 3)}0分までの 時間は 何分ですか。`,
      `${hour}時${pickInteger(3, 5)}5分から ${hour + 2}時${pickInteger(1, 3)}0分までの 時間は 何時間何分ですか。`,
    ].slice(Number((start.minutes % 60) + (duration % 60) > 60));
    return [
      problems[0],
      `午前${pickInteger(7, 11)}時から 午後${pickInteger(1, 5)}時までは 何時間ですか。`,
      problems[1],
    ];
  },
});
