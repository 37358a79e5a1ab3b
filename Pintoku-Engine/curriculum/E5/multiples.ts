import type {Answer, StepDraft} from '../../explanation/types';
import {getLcm, getProduct, listIntegers} from '../../math/integers';
import type {Problem} from '../../problem/types';
import {formatDivision} from '../../rules/arithmetic/checks';
import {pickCoprimePair} from '../../rules/arithmetic/variation';
import {
  buildNumberGrid,
  NUMBER_SET_WORDS,
  takeBaseNumbers,
} from '../../rules/shortQuestions/numberSets';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, buildListAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const MAX_LISTED_COUNT = 15;

type Request =
  | {kind: 'least'}
  | {kind: 'first' | 'nth'; count: number}
  | {kind: 'nearest'; target: number}
  | {kind: 'among'; candidates: number[]}
  | {kind: 'all' | 'count' | 'greatest'; low: number; high: number};

function takeRange(
  reader: ShortQuestionReader,
): {low: number; high: number} | null {
  const span = reader.takeMatch(
    /(?:(\d+)(?:から|以上))?(\d+)(?:まで|以下|(未満|より小さい))/,
  );
  const digitCount = span
    ? 0
    : Number(reader.takeMatch(/([23])けた/)?.[1] ?? 0);
  if (digitCount) {
    return {low: 10 ** (digitCount - 1), high: 10 ** digitCount - 1};
  }
  return (
    span && {
      low: Math.max(1, Number(span[1] ?? 1)),
      high: Number(span[2]) - (span[3] ? 1 : 0),
    }
  );
}

function takeRequest(reader: ShortQuestionReader): Request | null {
  const range = takeRange(reader);
  if (range) {
    return {
      kind: reader.takeMatch(/いちばん大きい(?:もの)?/)
        ? 'greatest'
        : reader.takeMatch(/□(?:こ|(?=あ[りる]))|こ数/)
          ? 'count'
          : 'all',
      ...range,
    };
  }
  const nearest = reader.takeMatch(/(\d+)にいちばん近い(?:もの)?/);
  const leading = reader.takeMatch(
    /小さい(?:ほう|数|もの)?(?:から)?(?:数えて|順に)?(\d+)(?:[つこ]|(番[め目]))/,
  );
  if (nearest) {
    return {kind: 'nearest', target: Number(nearest[1])};
  }
  return (
    leading && {kind: leading[2] ? 'nth' : 'first', count: Number(leading[1])}
  );
}

function readMultiples(
  problem: Problem,
): {bases: number[]; request: Request} | null {
  const reader = new ShortQuestionReader(problem);
  const explicit = takeRequest(reader);
  const {bases = [], noun = ''} =
    takeBaseNumbers(reader, '(?:最小)?公?倍数') ?? {};
  const isLeast =
    noun.startsWith('最小') ||
    (bases.length > 1 && reader.takeMatch(/いちばん小さい(?:もの)?/));
  const candidates =
    explicit || isLeast
      ? undefined
      : reader
          .takeMatch(/\d+(?:[, ]\d+){2,11}/)?.[0]
          .split(/[, ]/)
          .map(Number);
  const request: Request | null | undefined = isLeast
    ? explicit
      ? null
      : {kind: 'least'}
    : (explicit ?? (candidates && {kind: 'among', candidates}));
  const asksCountOfList =
    (request?.kind === 'all' || request?.kind === 'among') &&
    reader.takeMatch('□');
  return noun &&
    request &&
    !asksCountOfList &&
    reader.isFullyRead(`${NUMBER_SET_WORDS}|選(?:びなさい|んで)|どれ|から`)
    ? {bases, request}
    : null;
}

/** The multiples of `step` that answer `request`, or for 'count' their number. */
function listResults(request: Request, step: number): number[] {
  switch (request.kind) {
    case 'least':
      return [step];
    case 'first':
      return listIntegers(1, Math.min(request.count, MAX_LISTED_COUNT + 1)).map(
        count => count * step,
      );
    case 'nth':
      return [request.count * step];
    case 'nearest':
      return request.target % step === step / 2
        ? []
        : [Math.max(1, Math.round(request.target / step)) * step];
    case 'among':
      return request.candidates.filter(
        candidate => candidate > 0 && candidate % step === 0,
      );
    default: {
      const [first, last] = [
        Math.ceil(request.low / step),
        Math.floor(request.high / step),
      ];
      const listed = listIntegers(
        first,
        Math.min(last, first + MAX_LISTED_COUNT),
      ).map(count => count * step);
      return first > last
        ? []
        : {count: [last - first + 1], greatest: [last * step], all: listed}[
            request.kind
          ];
    }
  }
}

function describeRequest(request: Request, step: number): string {
  const formatQuotient = (value: number) =>
    formatDivision(value, step, Math.floor(value / step), value % step);
  switch (request.kind) {
    case 'least':
    case 'first':
      return `${step}を1倍、2倍、…と順に大きくしよう。0は入れないよ。\n小さい順に□`;
    case 'nth':
      return `1番めは1倍、2番めは2倍だから、${request.count}番めは${request.count}倍だね。\n$${step}×${request.count}=□$`;
    case 'nearest':
      return `${formatQuotient(request.target)}から、${request.target}の前後の倍数がわかるね。\n近いほうは□`;
    case 'among':
      return `${step}の倍数は、${step}でわりきれる数だよ。1つずつ調べよう。\nわりきれるのは□`;
    default: {
      const excluded =
        request.low > step
          ? `${request.low - 1}までの${Math.floor((request.low - 1) / step)}こは入れないよ。`
          : '';
      const ending = {
        count: '全部で□こ',
        greatest: 'いちばん大きいのは□',
        all: '全部書くと□',
      }[request.kind];
      const clue =
        request.kind === 'count' && !excluded
          ? `$${request.high}÷${step}$の商`
          : formatQuotient(request.high);
      return `${step}ごとに1こずつあるから、${clue}が手がかりだね。${excluded}\n${ending}`;
    }
  }
}

function buildSearchStep(bases: number[], isOpen: boolean): StepDraft {
  const largest = Math.max(...bases);
  const others = bases.filter(base => base !== largest).join('でも') || largest;
  const lcm = getLcm(...bases);
  const count = lcm / largest;
  const tried = listIntegers(1, Math.min(count, 10)).map(
    multiplier => multiplier * largest,
  );
  return {
    title: '最小公倍数をさがす',
    body: `大きい${largest}の倍数から調べると早いよ。\nはじめて${others}でもわりきれるのは${isOpen ? '□' : `${lcm}だね。`}`,
    narration: `${largest}の倍数を小さい順に書いて、1つずつ割ってみよう。`,
    reason: `${largest}の倍数のうち、${others}でもわりきれる数が、${bases.join('と')}に共通な倍数だからだよ。`,
    figure: buildNumberGrid(
      count > tried.length
        ? [...tried, '…', isOpen ? '□' : lcm]
        : [...tried, lcm + largest],
      value => !isOpen && value === lcm,
    ),
  };
}

export const multiples = defineUnit({
  id: 'E5/multiples',
  grade: 'E5',
  topic: '倍数と公倍数',
  prerequisiteId: 'E2/timesTables',
  keywords: ['倍数', '公倍数', '同時に'],
  examples: [
    '6と8の最小公倍数を求めましょう。',
    '7の倍数を、小さいほうから順に3つ書きましょう。',
    '（4、6）の公倍数を、小さい順に3つ求めましょう。',
    '1から50までの整数の中に、4の倍数は何個ありますか。',
    '100にいちばん近い7の倍数を求めましょう。',
    '次の数の中から、3の倍数をすべて選びましょう。\n14、21、32、45',
  ],
  parentGuide: {
    method:
      '倍数を小さい順に書き出し、共通な数を見つけます。大きいほうの数の倍数から調べると早く、公倍数は最小公倍数の倍数になります。',
    commonMistake:
      '2つの数をかけたものが、いつも最小公倍数だと思いがちです。約数との取りちがえもよくあります。',
    questions: [
      '「その数は、どちらの数でもわりきれる？」',
      '「もっと小さい数はない？」',
    ],
  },

  recognizeProblem(problem) {
    const question = problem.sentence.includes('倍数')
      ? readMultiples(problem)
      : null;
    const results = question
      ? listResults(question.request, getLcm(...question.bases))
      : [];
    return results.length > 0 && results.length <= MAX_LISTED_COUNT
      ? question
      : null;
  },

  buildExplanation({bases, request}) {
    const step = getLcm(...bases);
    const largest = Math.max(...bases);
    const isCommon = bases.length > 1;
    const buildResultAnswer = (results: number[]): Answer =>
      request.kind === 'count'
        ? buildAnswer(results[0] ?? 0, 'こ')
        : buildListAnswer(results);
    const results = listResults(request, step);
    const answer = buildResultAnswer(results);
    const [sample] =
      request.kind === 'count'
        ? listResults({...request, kind: 'greatest'}, step)
        : results.slice(-1);
    const requestStep = {
      title: `${step}の倍数を考える`,
      body: `${isCommon ? `公倍数は、${step}の倍数になるよ。` : ''}${describeRequest(request, step)}`,
      narration: `${step}の倍数は、数直線の上に${step}ずつの間かくで並んでいるよ。`,
      reason: `${step}に整数をかけた数は、${bases.join('でも')}で${isCommon ? 'も' : ''}必ずわりきれるからだよ。`,
      figure: buildNumberGrid(
        request.kind === 'among'
          ? request.candidates
          : [...[1, 2, 3].map(count => `$${step}×${count}$`), '…'],
      ),
    };
    return {
      hints: [
        {
          title: isCommon ? '公倍数とは？' : '倍数とは？',
          body: isCommon
            ? `公倍数の「公」は、共通という意味だよ。\n${bases.join('と')}の公倍数は、どんな数でわりきれるかな。`
            : `${step}こ入りの箱を1箱、2箱、…と買うよ。\n全部の数は、いくつずつふえるかな。`,
          narration: `${largest}に整数をかけてできる数を、${largest}の倍数というんだったね。`,
          figure: buildNumberGrid([
            ...[1, 2, 3].map(count => `$${largest}×${count}$`),
            '…',
          ]),
        },
        {
          title: '調べ方を考えよう',
          body: isCommon
            ? `${largest}の倍数を、小さい順に言ってみよう。\nその中に、${Math.min(...bases)}でわりきれる数はあるかな。`
            : `${step}の倍数を${step}でわると、あまりはどうなるかな。`,
          narration: '倍数かどうかは、わり算で確かめられるよ。',
        },
      ],
      steps: [
        ...(isCommon ? [buildSearchStep(bases, request.kind === 'least')] : []),
        ...(request.kind === 'least' ? [] : [requestStep]),
      ],
      answer,
      conclusion: {
        check: bases
          .map(base => `$${sample}÷${base}=${sample / base}$`)
          .join('、'),
        takeaway: isCommon
          ? '大きいほうの数の倍数からさがそう。'
          : `${step}の倍数は、${step}でわりきれる数だよ。`,
        narration: `${results.length <= 5 ? `答えは${answer.text}。` : ''}倍数かどうかは、割り切れるかで確かめられるね。`,
      },
      mistakes: [
        {
          name: '積を最小公倍数とする',
          answerText:
            buildResultAnswer(listResults(request, getProduct(bases))).text ||
            answer.text,
          hint: `$${bases.join('×')}$より小さい公倍数はないかな。`,
        },
        {
          name: '倍数の数えまちがい',
          answerText: buildResultAnswer(
            results.map(
              result => result + (request.kind === 'count' ? 1 : step),
            ),
          ).text,
          hint: '1つずれているよ。1倍した数から、順にたしかめよう。',
        },
      ],
      simplerExplanations: [
        isCommon
          ? `${bases.join('分ごとと')}分ごとに出るバスが、同時に出るのは何分後かを考えよう。`
          : `0から${step}ずつとぶカエルが着地する数が、${step}の倍数だよ。`,
        '2の倍数は2、4、6、…、3の倍数は3、6、9、…だね。どちらにもある6が公倍数だよ。',
      ],
      alternativeMethod: isCommon
        ? `${bases.join('と')}の倍数をそれぞれ書き出して、同じ数に○をつけてもいいよ。`
        : `${step}を次々にたしていっても、倍数がつくれるよ。`,
    };
  },

  generateSimilarProblems({bases}, random) {
    const {pickInteger} = random;
    const pickPair = () => {
      const factor = pickInteger(2, 4);
      return pickCoprimePair(random, 5)
        .map(value => value * factor)
        .sort((left, right) => left - right)
        .join('と');
    };
    return bases.length === 1
      ? [
          `${pickInteger(6, 15)}の倍数を、小さい順に3つ書きましょう。`,
          `1から${pickInteger(4, 9)}0までの整数の中に、${pickInteger(3, 9)}の倍数は何個ありますか。`,
          `${pickPair()}の最小公倍数を求めましょう。`,
        ]
      : [
          `${pickPair()}の最小公倍数を求めましょう。`,
          `${pickPair()}の公倍数を、小さい順に3つ書きましょう。`,
          `3と${pickPair()}の最小公倍数を求めましょう。`,
        ];
  },
});
