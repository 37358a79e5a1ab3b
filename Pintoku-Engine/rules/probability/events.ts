import {listIntegers} from '../../math/integers';
import type {Experiment, Outcome} from './experiments';
import {
  type Test,
  type ProbabilityEvent,
  COUNTER,
  parseNumberTest,
  parseItemTest,
  parseMeasure,
} from './eventPhrases';

const AFFIRMATIVE_END =
  /(?:[にと]なる|である|[がの]出る|を(?:[引ひ]く|取り出す|出す)|が(?:取り出さ|選ば|[含ふ]く?ま)れる|選ばれる|出る|の)$/;
const NEGATIVE_END =
  /(?:[にと]ならない|で(?:は)?ない|[がの]出ない|を(?:[引ひ]か|取り出さ)ない|が(?:選ば|[含ふ]く?ま)れない)$/;

/** One statement about how many draws pass a test: 2個とも赤玉, 少なくとも1枚は表, 表が2回. */
function parseCountTest(
  text: string,
  experiment: Experiment,
): Test<Outcome> | null {
  const {drawCount, drawNames = []} = experiment;
  const position =
    /^(?:([1-3])[回個枚本]目|([A-C])(?:さん|君|くん)?|(大き|小さ)い(?:方の|ほうの)?さいころ(?:の出?[たる]?目)?)(?:[がにで]|は(?!ずれ))(.+)$/.exec(
      text,
    );
  if (position && experiment.mode !== 'unordered') {
    const [, round, person, size, rest] = position;
    const index = round
      ? Number(round) - 1
      : person
        ? drawNames.indexOf(person)
        : Number(size === '小さ');
    const test =
      index >= 0 && index < drawCount && parseItemTest(rest, experiment);
    return test ? outcome => test(outcome[index]) : null;
  }
  const quantified = text
    .replace(/^出[たる](?=目)|^目(?:の数)?が(?=.*[もて])/g, '')
    .replace(
      new RegExp(
        `${drawCount}${COUNTER}(?:の目)?[がは]?(?:ともに?|すべて)|両方(?:とも)?|どちらも|ともに|すべて|全部|全員`,
      ),
      `${drawCount}個`,
    )
    .replace(
      new RegExp(`少なくとも(?:一方|(\\d)${COUNTER})(?:の目)?`),
      (_, count = 1) => `${count}個以上`,
    )
    .replace(/ちょうど|だけ/, '');
  const amount = `\\d${COUNTER}(?:以上|以下)?`;
  const {count = '1個以上', item = quantified} =
    new RegExp(`^(?<count>${amount})(?:が|は(?!ずれ))?(?<item>.+)$`).exec(
      quantified,
    )?.groups ??
    new RegExp(`^(?<item>.+?)[がをは]?(?<count>${amount})は?$`).exec(quantified)
      ?.groups ??
    {};
  // With several draws, a bare 「赤玉が出る」 could mean one of them or all; a named person is unique.
  const isAmbiguous =
    item === quantified && drawCount > 1 && !/^[A-F]$/.test(item);
  // 「赤玉か白玉が2個」 may or may not allow one of each.
  const hasAmbiguousChoice = /または|か/.test(item) && !count.startsWith('1');
  const [countTest, itemTest] = [
    parseNumberTest(count),
    parseItemTest(item, experiment),
  ];
  return countTest && itemTest && !isAmbiguous && !hasAmbiguousChoice
    ? outcome => countTest(outcome.filter(itemTest).length)
    : null;
}

function listWinnerIndexes(outcome: Outcome): number[] {
  const hands = outcome.map(item =>
    ['グー', 'チョキ', 'パー'].indexOf(item.label),
  );
  return new Set(hands).size === 2
    ? hands.flatMap((hand, index) =>
        hands.includes((hand + 1) % 3) ? index : [],
      )
    : [];
}

function parseSpecialTest(
  text: string,
  {kind, mode, drawCount, drawNames = [], roles = []}: Experiment,
): Test<Outcome> | null {
  const countKinds = (outcome: Outcome) =>
    new Set(outcome.map(item => item.value ?? item.categories[0])).size;
  const subject = String.raw`(?:出[たる]|取り出した|${drawCount}[つ個枚](?:の|とも|が)|すべて|玉[のが]|(?:目の数|目|色|数)が)*`;
  const [first, second] = text.match(/[A-F]/g) ?? [];
  const findIndex = (outcome: Outcome, name?: string) =>
    outcome.findIndex(item => item.label === name);
  const isLine = kind === 'people' && mode === 'ordered' && roles.length === 0;
  const tests: [string, boolean, Test<Outcome>][] = [
    [
      `${subject}(?:同じ(?:目|色|数|面)?(?:の玉)?|等しい|等しくなる|ぞろ目)`,
      drawCount > 1,
      outcome => countKinds(outcome) === 1,
    ],
    [
      `${subject}(?:異なる|ちがう|違う)(?:目|色|数)?(?:の玉)?`,
      drawCount > 1,
      outcome => countKinds(outcome) === drawCount,
    ],
    [
      '大きいさいころの(?:出[たる])?目(?:の数)?が,?小さいさいころの(?:出[たる])?目(?:の数)?より(?:大き|小さ)(?:い|くなる)',
      kind === 'dice' && drawCount === 2,
      ([large, small]) =>
        Math.sign(large.value! - small.value!) ===
        (text.includes('より大') ? 1 : -1),
    ],
    [
      'あいこ|引き分け',
      kind === 'hands',
      outcome => listWinnerIndexes(outcome).length === 0,
    ],
    [
      '1人だけが?勝つ',
      kind === 'hands',
      outcome => listWinnerIndexes(outcome).length === 1,
    ],
    [
      '[A-C](?:さん|君|くん)?が勝つ',
      kind === 'hands',
      outcome => listWinnerIndexes(outcome).includes(drawNames.indexOf(first!)),
    ],
    [
      '[A-C]が負ける',
      kind === 'hands' && drawNames.includes(first!),
      outcome =>
        listWinnerIndexes(outcome).length > 0 &&
        !listWinnerIndexes(outcome).includes(drawNames.indexOf(first!)),
    ],
    [
      `[A-F]が${roles[0]}(?:に)?`,
      roles.length > 0,
      outcome => findIndex(outcome, first) === 0,
    ],
    [
      '[A-F]が(?:アンカー|最後|右はし|右端)',
      isLine,
      outcome => findIndex(outcome, first) === drawCount - 1,
    ],
    [
      '[A-F][と,][A-F]が両(?:はし|端)',
      isLine,
      outcome =>
        Math.abs(findIndex(outcome, first) - findIndex(outcome, second)) ===
        drawCount - 1,
    ],
    [
      '[A-C](?:さん|君|くん)?(?:1人)?だけが勝つ',
      kind === 'hands',
      outcome =>
        `${listWinnerIndexes(outcome)}` === `${drawNames.indexOf(first!)}`,
    ],
    [
      '[A-F][と,][A-F]が(?:となり|隣り?)(?:合う|あう|どうし)',
      isLine,
      outcome =>
        Math.abs(findIndex(outcome, first) - findIndex(outcome, second)) === 1,
    ],
    [
      '[A-F]が(?:先頭|左はし|左端|第1走者)',
      isLine,
      outcome => findIndex(outcome, first) === 0,
    ],
  ];
  return (
    tests.find(
      ([pattern, isApplicable]) =>
        isApplicable && new RegExp(`^(?:${pattern})$`).test(text),
    )?.[2] ?? null
  );
}

/** In 「1つが偶数で,もう1つが3以上」 a 4 fits both clauses, so they cannot be counted separately. */
function hasOverlappingCounts(
  clauses: string[],
  experiment: Experiment,
): boolean {
  const tests = clauses
    .filter(clause =>
      new RegExp(`^(?![A-C大小]|.${COUNTER}目).*\\d${COUNTER}`).test(clause),
    )
    .flatMap(clause => parseCountTest(clause, experiment) ?? []);
  const counts = listIntegers(1, experiment.drawCount);
  return experiment.items.some(
    item =>
      tests.filter(test => counts.some(count => test(Array(count).fill(item))))
        .length > 1,
  );
}

function parseAffirmativeEvent(
  text: string,
  experiment: Experiment,
): ProbabilityEvent | null {
  const [, subject = '', condition] = /^(.+)[が=],?(.+)$/.exec(text) ?? [];
  const measure = parseMeasure(subject, experiment);
  const numberTest = measure && parseNumberTest(condition);
  if (numberTest) {
    return {measure, occursIn: outcome => numberTest(measure(outcome))};
  }
  const clauses = text
    .replace(/^男女/, '男子と女子')
    .replace(
      new RegExp(`^(.+)[と,](.+?)[がを]?(1${COUNTER})ずつ$`),
      '$1が$3,$2が$3',
    )
    .replace(
      /^([A-F])[と,]([A-F])(?:の2人)?(?:が(?:ともに|2人とも))?$/,
      '$1,$2',
    )
    .split(
      new RegExp(
        `(?:で|が出て),?(?:もう|残りの?)?(?=\\d|小さ|[B-C表裏赤白青黒])|,(?:もう)?|(?<=\\d${COUNTER})と(?!も)`,
      ),
    );
  const tests = clauses.map(
    clause =>
      parseSpecialTest(clause, experiment) ??
      parseCountTest(clause, experiment),
  );
  const special = parseSpecialTest(text, experiment);
  if (special) {
    return {occursIn: special};
  }
  return tests.every(test => test !== null) &&
    !hasOverlappingCounts(clauses, experiment)
    ? {occursIn: outcome => tests.every(test => test(outcome))}
    : null;
}

/** Parses the clause before 確率. */
export function parseEvent(
  text: string,
  experiment: Experiment,
): ProbabilityEvent | null {
  const normalized = text
    .replace(/当たる$/, '当たりである')
    .replace(/はずれる$/, 'はずれである')
    .replace(/当たらない$/, 'はずれである');
  if (/^(?:表と?裏の|その|起こりうる)?$/.test(text)) {
    return {occursIn: () => true, isCertain: true};
  }
  const isNegated = NEGATIVE_END.test(normalized);
  const core = normalized.replace(
    isNegated ? NEGATIVE_END : AFFIRMATIVE_END,
    '',
  );
  // 「2個とも赤でない」 has two readings.
  if (isNegated && /とも|どちらも|すべて|両方|全/.test(core)) {
    return null;
  }
  const event = parseAffirmativeEvent(
    core.includes('が') || !experiment.formsNumber ? core : `整数が${core}`,
    experiment,
  );
  // After several clauses or a count, the negation covers the last item only, so the event is no complement.
  const isNegationPartial =
    isNegated &&
    !event?.measure &&
    !parseSpecialTest(core, experiment) &&
    new RegExp(`[,とで]|だけ|\\d${COUNTER}(?!目)`).test(core);
  if (isNegationPartial) {
    return null;
  }
  return (
    event && {
      ...event,
      occursIn: outcome => event.occursIn(outcome) !== isNegated,
    }
  );
}
