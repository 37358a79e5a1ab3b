import type {Figure} from '@pintoku/common';
import {getSum} from '../../math/integers';
import {
  buildCalculationSteps,
  roundDecimal,
  type CalculationStep,
} from '../../rules/figureReading/steps';
import {buildAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const SUBJECT = '「[^「」]+」|いちばん(?:多い|少ない)もの';
const ITEM = '「([^「」]+)」は([●■]+|\\d+(?:\\.\\d+)?)(めもり)?';
const PATTERN = new RegExp(
  [
    `^(?:(?<tickCount>\\d+)めもりが(?<markValue>[\\d.]+)を表す)?(?<source>グラフ|表|ますのず)で(?<items>(?:,${ITEM}){2,13})です。`,
    `(?:ぜんぶで|(?<first>${SUBJECT})(?:は|と(?<second>${SUBJECT})(?:(?<difference>のちがいは)|をあわせると)))`,
    '(?:いくつ|何(?<unit>[^倍%割]{1,3}))ですか$',
  ].join(''),
);

export const chartReading = defineUnit({
  id: 'E3/chartReading',
  grade: 'E3',
  topic: '表とグラフ',
  prerequisiteId: 'E2/scaleReading',
  keywords: ['ぼうグラフ', '棒グラフ', '折れ線グラフ'],
  examples: [
    '5めもりが10を表すグラフで、「犬」は7めもり、「ねこ」は4めもり、「鳥」は2めもりです。「犬」と「ねこ」のちがいは何人ですか。',
    'グラフで、「りんご」は●●●●、「みかん」は●●●●●●●、「もも」は●●●です。いちばん多いものは何こですか。',
    '表で、「赤」は12、「青」は9、「白」は6です。ぜんぶで何台ですか。',
  ],
  parentGuide: {
    method:
      '聞かれている項目を見つけ、1めもりの大きさをたしかめてから数を読み、必要ならたしたりひいたりします。',
    commonMistake: 'めもりの数を、そのまま答えにしてしまいがちです。',
    questions: [
      '「1めもりは、いくつを表している？」',
      '「どれとどれを見ればいい？」',
    ],
  },

  recognizeProblem({sentence}) {
    const groups = PATTERN.exec(sentence)?.groups;
    if (!groups) {
      return null;
    }
    const {source, first, second, unit = '', tickCount, markValue} = groups;
    const step = tickCount ? Number(markValue) / Number(tickCount) : 1;
    const items = Array.from(
      groups.items.matchAll(new RegExp(ITEM, 'g')),
      ([, name, shown]) => {
        const count = /[●■]/.test(shown) ? shown.length : Number(shown);
        return {name, count, value: roundDecimal(count * step)};
      },
    );
    const sorted = items.toSorted((low, high) => low.value - high.value);
    const subjects = [first, second].filter(Boolean);
    const selected = first
      ? subjects.flatMap(subject =>
          subject.startsWith('「')
            ? items.filter(({name}) => subject === `「${name}」`)
            : sorted.at(subject.includes('多い') ? -1 : 0)!,
        )
      : items;
    return (first && new Set(selected).size !== subjects.length) ||
      !(step > 0) ||
      step !== Number(step.toFixed(3))
      ? null
      : {
          source,
          items,
          selected,
          unit,
          step,
          tickCount,
          markValue,
          isPictograph: /[●■]/.test(groups.items),
          isDifference: Boolean(groups.difference),
        };
  },

  buildExplanation({
    source,
    items,
    selected,
    unit,
    step,
    tickCount,
    markValue,
    isPictograph,
    isDifference,
  }) {
    const values = selected.map(({value}) => value);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const result = roundDecimal(isDifference ? high - low : getSum(values));
    const drawFigure = (isMarked: boolean, hasValues = false): Figure => {
      const getTone = (item: (typeof items)[number]) =>
        isMarked && selected.includes(item) ? 'primary' : 'secondary';
      if (source === '表') {
        return {
          type: 'table',
          hasHeaderRow: true,
          rows: [
            items.map(({name}) => name),
            items.map(item => ({text: `${item.value}`, tone: getTone(item)})),
          ],
        };
      }
      return isPictograph
        ? {
            type: 'counters',
            rows: items.map(item => ({
              label: item.name,
              runs: [{count: item.count, tone: getTone(item)}],
            })),
          }
        : {
            type: 'barChart',
            bars: items.map(item => ({
              value: item.value,
              label: item.name,
              tone: getTone(item),
              valueLabel:
                !isMarked || !selected.includes(item)
                  ? ''
                  : hasValues || !tickCount
                    ? `${item.value}`
                    : `${item.count}めもり`,
            })),
          };
    };
    const scaleSteps: CalculationStep[] = tickCount
      ? [
          {
            title: '1めもりの 大きさ',
            body: `${tickCount}めもりで ${markValue}${unit}だから、1めもり分を 求めよう。`,
            expression: `${markValue}÷${tickCount}`,
            result: step,
            narration: 'グラフによって、1めもりの大きさはちがうよ。',
            reason: 'めもりは、同じ 大きさずつ ふえるからだよ。',
            figure: drawFigure(true),
          },
          ...(selected.length > 2 ? [] : selected).map(
            ({name, count, value}) => ({
              title: `「${name}」を 読む`,
              body: `「${name}」は、${step}${unit}の ${count}こ分だね。`,
              expression: `${step}×${count}`,
              result: value,
              narration: '1めもりの大きさに、めもりの数をかけよう。',
              reason: `1めもり ふえるごとに、${step}${unit} ふえるからだよ。`,
              figure: drawFigure(true),
            }),
          ),
        ]
      : [];
    const combiningSteps: CalculationStep[] =
      selected.length > 1
        ? [
            {
              title: isDifference ? 'ちがいを 求める' : 'あわせる',
              body: `${selected.length > 2 ? '' : `${selected.map(({name, value}) => `「${name}」は ${value}`).join('、')}。`}${isDifference ? '多い ほうから 少ない ほうを ひこう。' : '読んだ 数を 全部 たそう。'}`,
              expression: isDifference ? `${high}-${low}` : values.join('+'),
              result,
              narration: isDifference
                ? 'はみ出している分が、ちがいだよ。'
                : 'たしわすれがないように、はしから順にたそう。',
              reason: isDifference
                ? '同じ 数だけ とった 残りが、ちがいだからだよ。'
                : 'あわせた 数は、たし算で わかるからだよ。',
              figure: drawFigure(true, true),
            },
          ]
        : [];
    const steps = buildCalculationSteps([...scaleSteps, ...combiningSteps]);
    return spellDraftForGrade(
      isPictograph ? 'E1' : source === '表' && high < 20 ? 'E2' : 'E3',
      {
        topic: '表と グラフ',
        hints: [
          {
            title: '見る ところ',
            body: `聞かれて いるのは、${source}の どこかな。`,
            narration: '問題の言葉と、書いてある名前を見くらべよう。',
            figure: drawFigure(false),
          },
          {
            title: '数を 読む',
            body: tickCount
              ? '1めもりは、いくつを 表して いるかな。'
              : 'いろの ちがう ところは、いくつかな。',
            narration: '見るところが決まったら、数を読み取ろう。',
            figure: drawFigure(true),
          },
        ],
        steps:
          steps.length > 0
            ? steps
            : [
                {
                  title: '数を しらべる',
                  body: `見るのは「${selected[0].name}」だね。\n□${unit}`,
                  narration: '色のちがうところだけを見よう。いくつあるかな。',
                  reason: 'ならべて くらべると、どれを 見るか わかるからだよ。',
                  figure: drawFigure(true),
                },
              ],
        answer: buildAnswer(result, unit),
        conclusion: {
          check: isDifference
            ? `$${low}+${result}=${high}$`
            : `もう 一度 ${source}と くらべよう。`,
          takeaway: tickCount
            ? 'グラフは、1めもりの 大きさから 読もう。'
            : 'ならべると、多い 少ないが よく わかるよ。',
          narration: `答えは${result}${unit}。見るところを決めてから読むのが、こつだよ。`,
        },
        mistakes: [
          ...(step === 1
            ? []
            : [
                {
                  name: 'めもりの数を答える',
                  answerText: `${roundDecimal(result / step)}${unit}`,
                  hint: 'それは めもりの 数だね。1めもりは いくつかな。',
                },
              ]),
          ...(isDifference
            ? [
                {
                  name: 'ちがいをたし算で求める',
                  answerText: `${roundDecimal(high + low)}${unit}`,
                  hint: 'ちがいは、何算で わかるかな。',
                },
              ]
            : []),
        ],
        simplerExplanations: [
          '1つずつ 数を 読んで、名まえの よこに 書いて おこう。',
          '使わない ところを 手で かくして みよう。',
        ],
        alternativeMethod: isDifference
          ? 'はみ出して いる ところだけを 数えても いいよ。'
          : '5や 10の まとまりを つくって 数えても いいよ。',
      },
    );
  },

  generateSimilarProblems(
    {source, tickCount, isPictograph},
    {pickInteger, pickItem},
  ) {
    const pickProblem = (request: string) => {
      const items = ['いぬ', 'ねこ', 'うさぎ'].map((name, index) => {
        const count = pickInteger(7 - 3 * index, 9 - 3 * index);
        return `「${name}」は${isPictograph ? '●'.repeat(count) : count}${tickCount ? 'めもり' : ''}`;
      });
      return `${tickCount ? `5めもりが${pickItem([10, 25, 50])}を表す` : ''}${source}で、${items.join('、')}です。${request}いくつですか。`;
    };
    return [
      pickProblem('いちばん多いものは'),
      pickProblem('「ねこ」と「うさぎ」をあわせると'),
      pickProblem('いちばん多いものといちばん少ないもののちがいは'),
    ];
  },
});
