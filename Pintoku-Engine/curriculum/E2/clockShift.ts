import {
  buildClockFace,
  buildTimeLine,
  CLOCK_TIME,
  formatClockTime,
  formatDuration,
  listClockStops,
  MINUTES_PER_DAY,
  parseClockTime,
  splitClockTime,
} from '../../rules/quantities/clockTime';
import {matchQuestion} from '../../rules/shortQuestions/ShortQuestionReader';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const DURATION = String.raw`(?=\d)(?:(?<hours>\d+)時間)?(?:(?<minutes>\d+)分|(?<half>半))?`;
const DIRECTION = '(?:(?<earlier>前)|後|あと|ご|た(?:った|つと)|すぎた)';
const ASKED = '(?:の?時こく)?は?(?:午[前後])?(?:□時(?:□分)?)?';
const PATTERN = `(?<start>${CLOCK_TIME})(?:です。)?(?:の|から|より)?${DURATION}${DIRECTION}${ASKED}`;

export const clockShift = defineUnit({
  id: 'E2/clockShift',
  grade: 'E2',
  topic: '時こくを もとめる',
  prerequisiteId: 'E1/clockReading',
  keywords: ['時こく', '時刻', '分後', '分前'],
  examples: [
    '3時10分の 20分後の 時こくは 何時何分ですか。',
    '午前9時40分から50分後の時こくをもとめましょう。',
    '午後1時15分の1時間30分前の時こくは何時何分ですか。',
    '午前10時の 3時間後は 午後何時ですか。',
  ],
  parentGuide: {
    method:
      '時計や時間の線を使い、「ちょうど何時」でいったん区切って考えます。60分で1時間になるため、ふつうの筆算とはくり上がり方がちがいます。',
    commonMistake:
      '「ちょうど何時」をこえたのに「時」を変え忘れたり、前と後を逆にしたりしがちです。',
    questions: [
      '「ちょうどの時刻まで、あと何分？」',
      '「はりは進める？ もどす？」',
    ],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERN, /今|いま|時こく|□時□分/);
    if (!groups) {
      return null;
    }
    const duration =
      Number(groups.hours ?? 0) * 60 +
      Number(groups.half ? 30 : (groups.minutes ?? 0));
    const asksMinute = /(?:何|なん|□)(?:分|ぷん|ふん)/.test(problem.sentence);
    return duration > 0 && duration < MINUTES_PER_DAY
      ? {
          start: parseClockTime(groups.start),
          shift: groups.earlier ? -duration : duration,
          asksMinute,
        }
      : null;
  },

  buildExplanation({start, shift, asksMinute}) {
    const formatAt = (minutes: number) => formatClockTime({...start, minutes});
    const end = {...start, minutes: start.minutes + shift};
    const {period, hour, minute} = splitClockTime(end);
    const hasMinute = minute > 0 || asksMinute;
    const stops = listClockStops(start.minutes, end.minutes);
    const duration = formatDuration(Math.abs(shift));
    const [word, opposite, verb] =
      shift > 0 ? ['後', '前', 'すすめる'] : ['前', '後', 'もどす'];
    const changesHour = hour !== splitClockTime(start).hour;
    return spellDraftForGrade(
      stops.length > 2 && shift % 60 !== 0 ? 'E3' : 'E2',
      {
        topic: '時こくを 求める',
        hints: [
          {
            title: 'すすめる？ もどす？',
            body: `${formatAt(start.minutes)}の ${duration}${word}だね。\nはりは すすめるかな、もどすかな。`,
            narration:
              '時計の針を、頭の中で動かしてみよう。どちら向きに回すのかな。',
            figure: {
              type: 'clock',
              faces: [
                {
                  ...buildClockFace(start),
                  highlightedHand: shift % 60 === 0 ? 'hour' : 'minute',
                },
              ],
            },
          },
          {
            title: '時間の 線で 見よう',
            body:
              shift % 60 === 0
                ? `1時間で みじかい はりは 数字 1つ分 うごくよ。\n${duration}では いくつ分かな。`
                : `${duration} ${verb} 間に、長い はりは 12を 通るかな。`,
            narration: '長い針が12を通るたびに、何時の所が1つ変わるよ。',
            figure: buildTimeLine([start.minutes, end.minutes], 'stop'),
          },
        ],
        steps: stops.slice(1).map((stop, index) => {
          const leg = formatDuration(Math.abs(stop - stops[index]));
          const isLast = stop === end.minutes;
          return {
            title: `${leg} ${verb}`,
            body: isLast
              ? `${index > 0 ? `${duration}の うち、のこりは ${leg}` : `${duration}${word}`}だから、${formatAt(stops[index])}から ${leg} ${verb}よ。\n${period}□時${hasMinute ? '□分' : ''}`
              : `ちょうどの 時こくで くぎると 考えやすいよ。\n${leg} ${verb}と ${formatAt(stop)}だね。`,
            narration: isLast
              ? `${formatAt(stops[index])}から${leg}動かすと、針はどこを指すかな。`
              : `いっぺんに動かさずに、まず${formatAt(stop)}で止めよう。`,
            reason: !isLast
              ? `長い はりが 12に くると「何時」が かわるね。だから ${formatAt(stop)}で いちど とめると、まちがえにくいんだ。`
              : shift % 60 === 0
                ? `1時間 ${verb}ごとに「何時」が 1つ かわって、長い はりは 同じ 場所に もどるからだよ。`
                : `「${word}」の 時こくは、はりを ${verb}と わかるよ。長い はりは 1分で 1めもり うごくから、${formatAt(stops[index])}から ${leg}だけ うごかすんだ。`,
            figure: buildTimeLine(
              stops.slice(0, index + 2),
              isLast ? 'stop' : undefined,
            ),
          };
        }),
        answer: {
          text: formatAt(end.minutes),
          values: [hour, minute].slice(0, hasMinute ? 2 : 1).map(String),
        },
        hintValues: [duration, formatAt(start.minutes)],
        conclusion: {
          check: `${duration}${opposite}は ${formatAt(start.minutes)}`,
          takeaway: '長い はりが 12を 通るか たしかめよう。',
          narration: `答えは${formatAt(end.minutes)}。逆に${duration}動かすと、はじめの時刻に戻るね。`,
          figure: {
            type: 'clock',
            faces: [start, end]
              .sort((left, right) => left.minutes - right.minutes)
              .map(buildClockFace),
          },
        },
        mistakes: [
          {
            name: '前と後のとりちがえ',
            answerText: formatAt(start.minutes - shift),
            hint: `それは ${duration}${opposite}だね。はりは どちらへ 回すのかな。`,
          },
          {
            name: '「時」の変え忘れ',
            answerText: formatAt(
              end.minutes - (changesHour ? Math.sign(shift) * 60 : 0),
            ),
            hint: '「何時」を 見なおそう。長い はりは 12を 何回 通ったかな。',
          },
        ],
        simplerExplanations: [
          `本ものの 時計を ${formatAt(start.minutes)}に あわせて、はりを 回して みよう。`,
          shift % 60 === 0
            ? `みじかい はりは、数字 1つ分で 1時間だよ。1、2、3…と 数えながら ${verb}と いいね。`
            : `長い はりは、数字 1つ分で 5分だよ。5、10、15…と 数えながら ${verb}と いいね。`,
        ],
        alternativeMethod: `時は 時どうし、分は 分どうしで ${shift > 0 ? 'たして' : 'ひいて'}も いいよ。${changesHour && shift % 60 !== 0 ? '60分と 1時間は とりかえられるね。' : ''}`,
      },
    );
  },

  generateSimilarProblems({start, shift}, {pickInteger}) {
    const crossesHour =
      listClockStops(start.minutes, start.minutes + shift).length > 2;
    const pickProblem = (isLater: boolean, crosses: boolean, hours = 0) => {
      const minute =
        isLater === crosses ? pickInteger(4, 5) : pickInteger(1, 2);
      const duration = formatDuration(
        hours * 60 + (crosses ? pickInteger(3, 5) : pickInteger(2, 3)) * 10,
      );
      return `${pickInteger(3, 9)}時${minute}0分の ${duration}${isLater ? '後' : '前'}の 時こくは 何時何分ですか。`;
    };
    return [
      pickProblem(shift > 0, crossesHour),
      pickProblem(shift < 0, crossesHour),
      pickProblem(shift > 0, true, Number(crossesHour)),
    ];
  },
});
