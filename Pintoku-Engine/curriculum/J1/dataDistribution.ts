import {isTerminating} from '../../math/decimals';
import type {Random} from '../../math/random';
import {buildPartWholeFigure} from '../../rules/arithmetic/figures';
import {defineFormulaQuestion} from '../../rules/formulas/formulaQuestion';
import type {FormulaModel, QuantityValues} from '../../rules/formulas/types';
import {
  hasNewNoun,
  isSameAttribute,
  readCountStory,
} from '../../rules/probability/countStory';
import {
  buildEstimationDraft,
  hasWholeEstimate,
  type Estimation,
} from '../../rules/probability/estimation';
import {
  defineUnitFromForms,
  type ProblemForm,
} from '../../rules/questions/problemForms';

const CLASS_PATTERN = '<number>[^\\d以]{0,2}以上,?<number>[^\\d未]{0,2}未満';
const OTHER_CLASS_PATTERN = /階級.*(?:次|前|上|下|となり|隣|最初|最後)の階級/;

function listPractice(random: Random): [string, string, string] {
  const [total, count] = [
    random.pickItem([20, 40, 50]),
    2 * random.pickInteger(2, 8),
  ];
  const hitCount = 10 * random.pickInteger(21, 45);
  return [
    `度数の合計が${total}人で，ある階級の度数が${count}人のとき，この階級の相対度数を求めなさい。`,
    `生徒${total * 2}人の記録で，ある階級の相対度数は0.${random.pickItem([15, 25, 35])}でした。この階級の度数を求めなさい。`,
    `画びょうを1000回投げたところ，上向きが${hitCount}回出ました。${random.pickInteger(3, 8)}000回投げると，上向きはおよそ何回出ると考えられますか。`,
  ];
}

function convertToDecimals(
  values: Record<string, QuantityValues[string] | undefined>,
): QuantityValues {
  return Object.fromEntries(
    Object.entries(values).flatMap(([letter, value]) =>
      value ? [[letter, value.withDecimals()]] : [],
    ),
  );
}

const RELATIVE_FREQUENCY: FormulaModel = {
  topic: '相対度数',
  trigger: /相対度数/,
  subject: /階級/,
  quantities: {
    f: {name: '度数', unit: 1},
    n: {name: '度数の合計', unit: 1},
    r: {name: '相対度数', unit: ''},
  },
  readSpecialParts(reader, {sentence}) {
    const counter = /\d([人個回日])(?!以上|未満)/.exec(sentence)?.[1] ?? '';
    reader.takeMatches(/1(?:か月|週間|日(?=[のにあ]))|\d年生?(?:\d組)?|\d+,走/);
    const r = reader.takeValue('相対度数<is><number>');
    const total = reader.takeValue(
      '(?:度数の合計|総度数|全体の[度人]数|全体|全部で)<is><number>',
    );
    const frequency = reader.takeValue('(?:度数|人数)<is><number>');
    // An unlabelled count is the total before the class is named, and the frequency after it.
    const count = `<number>${counter || '人'}(?!以上|未満)`;
    const n =
      total ??
      reader.takeValue(`(?<!(?:階級|未満).*)${count}|${count}(?=中|のうち)`);
    const f =
      frequency ??
      reader.takeValue(
        `(?<=(?:階級|未満).*)${count}|(?<=(?:中|のうち),?)${count}(?![^。階未]*。[^こそ]*階級)`,
      );
    reader.takeMatch(CLASS_PATTERN);
    const askPatterns = {
      r: /相対度数/,
      n: /度数の合計|(?:全体|全員|クラス)の(?:人数|生徒数)|全部で何人/,
      f: /階級の(?:度数|人数)|階級[^。]*何人/,
    };
    const asked = Object.entries(askPatterns).flatMap(([letter, pattern]) =>
      reader.takeMatch(pattern) ? letter : [],
    );
    reader.skipDataDescription(
      /度数(?:の合計)?|人数|生徒数|何人(?:いますか|いるか)?/,
    );
    const isExact = !f || !n || isTerminating(f.div(n).coefficient, 3);
    return isExact && !OTHER_CLASS_PATTERN.test(sentence)
      ? {givens: convertToDecimals({r, n, f}), asked, unit: counter}
      : null;
  },
  isPossible: ({f, n}) => f <= n && Number.isInteger(f) && Number.isInteger(n),
  rules: [
    {
      target: 'r',
      formula: 'f÷n',
      hint: '全体の<n>を1とみると、<f>はどれだけにあたるかな。',
      body: '[r]は、全体を1とみたときの割合。だから[f]を[n]でわり、小数で表す。',
      narration: '部分を全体でわるから、答えは必ず1以下になるよ。',
      reason:
        '割合になおしておくと、全体の数がちがうデータどうしでもくらべられるんだ。',
      mistake: {
        formula: 'n÷f',
        name: 'わる数とわられる数の取りちがえ',
        hint: '1より大きくなっていないかな。もとにする量は、全体のほうだよ。',
      },
    },
    {
      target: 'f',
      formula: 'n×r',
      hint: '全体の<n>を1とみたとき、<r>にあたる数は、どんな計算で求められるかな。',
      body: '相対度数<r>は、度数が全体の<r>倍という意味。だから全体にかければいい。',
      narration: 'もとにする量に割合をかける、小学校の割合と同じ計算だね。',
      reason:
        '度数を全体でわると相対度数になるから、その逆の計算をしているんだ。',
      mistake: {
        formula: 'r×100',
        name: '割合と度数の混同',
        hint: 'それは百分率の数だね。全体は100ではなく<n>だよ。',
      },
    },
    {
      target: 'n',
      formula: 'f÷r',
      hint: '<f>が全体の<r>倍にあたるよ。全体は、どんな計算で求められるかな。',
      body: '全体の<r>倍が<f>。かけ算をもとにもどすから、度数を相対度数でわる。',
      narration: '1より小さい数でわるから、答えは度数より大きくなるよ。',
      reason: '相対度数が1にあたる数が、度数の合計だからだよ。',
    },
  ],
  buildFigure: ({sizes: {r}, getLabel}) =>
    buildPartWholeFigure(`全体 ${getLabel('n')}（割合1）`, [
      [Math.max(r, 0.45), `${getLabel('f')}（${getLabel('r')}）`],
      [1 - r, 'そのほか'],
    ]),
  observation:
    '[r]は、全体に対する割合のことだね。この問題で「全体」にあたるのはどれかな。',
  takeaway: '相対度数は、度数÷度数の合計。',
  simplerExplanation:
    '10人のうち1人なら0.1、10人のうち5人なら0.5。「全体のどれだけか」を小数で表したものだよ。',
  alternativeMethod:
    '「度数：度数の合計＝相対度数：1」という比例式で考えてもいいよ。',
  listPractice,
};

const EMPIRICAL_PROBABILITY: FormulaModel = {
  ...RELATIVE_FREQUENCY,
  topic: '多数回の試行と確率',
  trigger: /\d\d回.*(?:確率|相対度数)/,
  readSpecialParts(reader, {sentence}) {
    const [, hitClause = '', question] =
      /\d回[^,。]*?(?:ところ|とき|結果|うち|と|で|中)?[,。](.*?\d回[^,。]*)[,。](.*(?:確率|相対度数))/.exec(
        sentence,
      ) ?? [];
    const [n, f, ...others] = reader.takeAllValues('<number>回').flat();
    reader.takeMatches(/1[個枚つ]の|相対度数/);
    reader.skipDataDescription(/確率|相対度数/);
    return f &&
      !/^\D*(?:1[個枚つ]\D*)?[がは]\d+回[,出で]/.test(sentence) &&
      !hasNewNoun(question, sentence.replace(question, '')) &&
      others.length === 0 &&
      isSameAttribute(hitClause, question) &&
      isTerminating(f.div(n).coefficient, 3)
      ? {
          givens: convertToDecimals({n, f}),
          asked: ['r'],
          unit: '回',
          names: {
            r: question.endsWith('確率') ? '確率とみなす相対度数' : '相対度数',
            f: '起こった回数',
            n: '全部の回数',
          },
        }
      : null;
  },
};

const COMPLEMENT: FormulaModel = {
  topic: '起こらない確率',
  trigger: /起こらない確率/,
  subject: /ある|ことがら|事柄|A/,
  quantities: {
    p: {name: '起こる確率', label: '起こる確率', unit: ''},
    q: {name: '起こらない確率', label: '起こらない確率', unit: ''},
  },
  rules: ['qp', 'pq'].map(([target, source]) => ({
    target,
    formula: `1-${source}`,
    hint: `必ず起こることの確率は、いくつかな。そのうちの<${source}>を除くと、どれだけ残るかな。`,
    body: '起こるか起こらないかの、どちらかに必ずなる。だから2つの確率の和は1になる。',
    narration: '全体の1から、わかっているほうをひこう。',
    reason:
      '起こる場合と起こらない場合を合わせると、ちょうど全部の場合になるからだよ。',
    mistake: {
      formula: source,
      name: '起こらない場合を答える',
      hint: `それは[${source}]だね。`,
    },
  })),
  buildFigure: ({sizes, getLabel}) =>
    buildPartWholeFigure('全体 1', [
      [sizes.p, `${getLabel('p')}`],
      [sizes.q, `${getLabel('q')}`],
    ]),
  observation: '「起こる」と「起こらない」のほかに、ありうる場合はあるかな。',
  takeaway: '起こる確率と起こらない確率の和は1。',
  simplerExplanation:
    '雨の確率が30%なら、降らない確率は70%だね。100%を1と書いただけだよ。',
  alternativeMethod:
    '分母を全部の場合の数とみて、残りの場合の数を数えてもいいよ。',
  listPractice,
};

const CLASS_INTERVAL: FormulaModel = {
  topic: '階級値と階級の幅',
  trigger: /階級値|階級の幅/,
  subject: /度数分布表|階級/,
  quantities: {
    a: {name: '階級の下のはし', unit: 1},
    b: {name: '階級の上のはし', unit: 1},
    m: {name: '階級値', label: '階級値', unit: 1},
    w: {name: '階級の幅', label: '階級の幅', unit: 1},
  },
  readSpecialParts(reader, {sentence}) {
    const [a, b] = reader.takeValues(CLASS_PATTERN);
    return OTHER_CLASS_PATTERN.test(sentence)
      ? null
      : {
          givens: convertToDecimals({a, b}),
          unit: /\d([^\d]{0,2})未満/.exec(sentence)?.[1],
        };
  },
  rules: [
    {
      target: 'm',
      formula: '(a+b)÷2',
      hint: '<a>と<b>のちょうど真ん中は、どんな計算で求められるかな。',
      body: '階級値は、その階級を代表する真ん中の値。両はしの平均を求めればいい。',
      narration: 'この階級のデータは、全部この値だったとみなして使うよ。',
      reason:
        '1つ1つの値がわからないとき、真ん中の値を使うと、ずれがいちばん小さくてすむからだよ。',
      mistake: {
        formula: 'b-a',
        name: '階級値と階級の幅の混同',
        hint: 'それは区間の幅だね。真ん中の値を求めよう。',
      },
    },
    {
      target: 'w',
      formula: 'b-a',
      hint: '<a>から<b>までは、どれだけはなれているかな。',
      body: '階級の幅は、区間の長さのこと。上のはしから下のはしをひけばいい。',
      narration: '未満でも、幅を求めるときは、はしの値をそのまま使うよ。',
      reason:
        '<b>ちょうどは入らないけれど、そのすぐ手前までは全部入るからだよ。',
    },
  ],
  buildFigure: ({sizes, getLabel}) => ({
    type: 'numberLine',
    range: [sizes.a - sizes.w / 3, sizes.b + sizes.w / 3],
    ticks: [...'amb'].map(letter => ({
      value: sizes[letter],
      label: getLabel(letter) ?? '',
    })),
    intervals: [
      {from: sizes.a, to: sizes.b, label: getLabel('w'), tone: 'primary'},
    ],
    points: [{value: sizes.a}, {value: sizes.b, isOpen: true}],
  }),
  observation:
    '階級は、データを分ける区間のことだね。聞かれているのは、区間の真ん中かな、長さかな。',
  takeaway: '階級値は区間の真ん中、階級の幅は区間の長さ。',
  simplerExplanation:
    'ものさしの<a>と<b>に指を置こう。指の間の長さが幅、ちょうど真ん中の目もりが階級値だよ。',
  alternativeMethod:
    '階級値は、下のはしの<a>に、幅の半分をたしても求められるよ。',
  listPractice,
};

const predictionForm: ProblemForm<Estimation> = {
  recognizeProblem({sentence}) {
    const story = sentence.includes('投げ') ? readCountStory(sentence) : null;
    const [trials, hits, planned] = story?.clauses ?? [];
    if (
      !story ||
      trials.subject ||
      hits.count >= trials.count ||
      !story.question.includes(planned.text) ||
      !planned.text.includes('投げ') ||
      !isSameAttribute(hits.text, story.question)
    ) {
      return null;
    }
    const estimation: Estimation = {
      story,
      rowNames: ['実験', '予想'],
      columnNames: ['起こる回数', '投げる回数'],
      sample: [hits.count, trials.count],
      whole: ['x', planned.count],
      basis: '何度もくり返すと、相対度数はほぼ一定の値に近づく。',
    };
    return hasWholeEstimate(estimation) ? estimation : null;
  },
  buildExplanation: estimation => ({
    ...buildEstimationDraft(estimation),
    topic: EMPIRICAL_PROBABILITY.topic,
  }),
  generateSimilarProblems: (_, random) => [
    listPractice(random)[2],
    listPractice(random)[1],
    listPractice(random)[2],
  ],
};

export const dataDistribution = defineUnitFromForms({
  id: 'J1/dataDistribution',
  grade: 'J1',
  topic: 'データの分布',
  keywords: ['相対度数', '度数分布', '階級', 'ヒストグラム', '累積'],
  examples: [
    '生徒40人の通学時間を調べたところ，10分以上15分未満の階級の度数は14人でした。この階級の相対度数を求めなさい。',
    '20m以上25m未満の階級の階級値を求めなさい。',
    'びんのふたを2000回投げたところ，表が760回出ました。表が出る確率はどのくらいと考えられますか。',
    '画びょうを500回投げたところ，上向きが290回出ました。3000回投げると，上向きはおよそ何回出ると考えられますか。',
  ],
  parentGuide: {
    method:
      'データを階級に分け、全体に対する割合（相対度数）でくらべます。何度もくり返した実験では、相対度数を確率とみなします。',
    commonMistake:
      'わる順番を逆にしたり、度数と相対度数を混同したりしがちです。',
    questions: ['「全体はいくつ？」', '「そのうちの、どれくらいの割合？」'],
  },
  forms: [
    ...[
      RELATIVE_FREQUENCY,
      EMPIRICAL_PROBABILITY,
      COMPLEMENT,
      CLASS_INTERVAL,
    ].map(defineFormulaQuestion),
    predictionForm,
  ],
});
