import {listIntegers} from '../../math/integers';
import {listSelections, type DrawMode} from '../../math/selections';
import {QuestionReader} from '../questions/QuestionReader';

const MAX_OUTCOME_COUNT = 1000;

export interface Item {
  /** Distinguishes equal-looking items: 赤1, 赤2. */
  label: string;
  /** What the problem calls it: 赤, 表, 当たり, A. */
  categories: string[];
  value?: number;
}
export type Outcome = Item[];

/** 'repeated' draws from the full set each time; 'ordered' and 'unordered' draw without replacement. */

export interface Experiment {
  kind: 'dice' | 'coins' | 'cards' | 'balls' | 'lots' | 'people' | 'hands';
  items: Item[];
  drawCount: number;
  mode: DrawMode;
  /** The yen value of each coin, where they are given. */
  coinValues?: number[];
  /** The letters or persons that the draws are named by, in order. */
  drawNames?: string[];
  /** The offices that the people drawn take, in order. */
  roles?: string[];
  /** True when the setup makes the draws the digits of one number. */
  formsNumber?: boolean;
}

/** Wording of a setup that does not change the outcomes. */
const SETUP_WORDS = [
  '(?:ただし,?)?どの[^。]*同様に確からしい(?:ものと|と)?(?:します|する)?',
  '正しく(?:作|つく)られた|同じ大きさの|よく(?:きって|切って|かき?[混ま]ぜて|[混ま]ぜて)(?:から)?',
  '(?:1つずつ)?(?:が|を)?(?:1つずつ)?(?:書かれ(?:た|ている)|[書か]い(?:た|てある))',
  '(?:入って|はいって)(?:いる|います|おり)|入った|[袋箱]|ふくろ|中|そこ|ここ|から|これら|うち|合わせて|合計',
  '(?:取り出|とり出|取りだ)(?:します|して|す|し)|[引ひ](?:きます|いて|く|き)|投げ(?:ます|る|て)?|[振ふ](?:ります|る|って)',
  '選(?:びます|ぶ|んで)|(?:作|つく)(?:ります|る)|同時に|1回(?!目)|ある|あり(?:ます)?',
].join('|');

/** Several containers, or a count that applies to each of several groups: neither is one pool of items. */
const SEVERAL_POOLS_PATTERN = new RegExp(
  [
    '[A-C]の[袋箱]|[袋箱][A-Cと,]|[23]つの[袋箱]|袋.*箱|箱.*袋',
    'から,?それぞれ|それぞれ,?(?:[2-9](?![,か])|から|の[袋箱])',
    String.raw`(?:硬貨|円玉)と\d+円(?:硬貨|玉)[2-4]枚`,
  ].join('|'),
);

/** Dice and coins that are picked rather than thrown have other outcomes. */
const PICKED_DICE_OR_COINS_PATTERN =
  /(?:さいころ|硬貨|円玉).*(?:選|[取と]り[出だ]|[引ひ][きくい]|作[りる]|つく[りる])/;

function createItems(category: string, count: number): Item[] {
  return listIntegers(1, count).map(index => ({
    label: category[0] + (count > 1 ? index : ''),
    categories: [category],
  }));
}

/** Reads matches of `pattern`, which captures a category and its count. Empty when a category is counted twice. */
function readCountedItems(reader: QuestionReader, pattern: RegExp): Item[] {
  const matches = reader.takeMatches(pattern);
  return new Set(matches.map(match => match[1])).size === matches.length
    ? matches.flatMap(([, category, count]) =>
        createItems(category, Number(count)),
      )
    : [];
}

function createNumberItems(values: number[]): Item[] {
  return values.map(value => ({label: `${value}`, categories: [], value}));
}

function takeCount(
  reader: QuestionReader,
  pattern: RegExp,
): number | undefined {
  const digits = reader.takeMatch(pattern)?.slice(1).find(Boolean);
  return digits ? Number(digits) : undefined;
}

/** How many items are drawn, and whether order and replacement matter. */
function readDraws(
  reader: QuestionReader,
): Pick<Experiment, 'drawCount' | 'mode' | 'drawNames'> | null {
  const drawn =
    '(?:(?:取り出した|[引ひ]いた)(?:玉|球|カード|くじ)[はを]|それを)?,?(?:もと|元|袋|箱)?(?:の中)?に?';
  const isKept = reader.takeMatch(
    `${drawn}(?:もど|戻)(?:さずに|さないで|さない|しません)`,
  );
  const isReplaced = reader.takeMatch(
    `(?:(?:色|数字?)を(?:調べ|確かめ|確認し|記録し)(?:て(?:から)?)?,?)?${drawn}(?:もど|戻)(?:してから|して|します|す|し)`,
  );
  const digitCount = takeCount(
    reader,
    /([23])けたの(?:整数|自然数|数)(?!の|から|[がを][書か])/,
  );
  const drawNames = [
    ...new Set(
      reader.takeMatches(/([A-C])(?:さん|君|くん)?/).map(match => match[1]),
    ),
  ];
  const roundCount =
    takeCount(reader, /([23])(?:回|人)/) ?? (drawNames.length || undefined);
  const isAgain = reader.takeMatch(/もう[1一][度回]|再び|ふたたび/);
  const isOneAtATime = reader.takeMatches(/1[個枚本]ずつ/).length > 0;
  const isSequential =
    reader.takeMatches(
      /続けて|(?:取り出した|[引ひ]いた)?順に|先に|その後|次に|あとに|続いて|もう|左から|右に|(?:並|なら)べ[てる]?/,
    ).length > 0 || isOneAtATime;
  const counts = reader
    .takeMatches(/(\d)[個枚本つ]/)
    .map(match => Number(match[1]));
  const statedCount =
    counts.length > 1 && counts.every(count => count === 1)
      ? counts.length
      : counts.find(count => count > 1);
  const [drawCount = isAgain ? 2 : counts[0], ...conflicts] = new Set(
    [digitCount, roundCount, statedCount].filter(count => count !== undefined),
  );
  // 「2回引く」 alone does not say whether the first draw goes back.
  const isAmbiguous =
    (roundCount || isAgain) && !isKept && !isReplaced && !isSequential;
  const hasSeveralPerRound =
    (roundCount || isAgain || isReplaced) &&
    counts.length > 0 &&
    !counts.includes(1) &&
    !isOneAtATime;
  const singleDrawCount = counts.filter(count => count === 1).length;
  const hasUnevenRounds =
    singleDrawCount > 0 && counts.some(count => count > singleDrawCount);
  const isOrdered = isKept || isSequential || digitCount || roundCount;
  return drawCount &&
    conflicts.length === 0 &&
    !isAmbiguous &&
    !hasSeveralPerRound &&
    !hasUnevenRounds &&
    counts.filter(count => count > 1).length < 2
    ? {
        drawCount,
        drawNames,
        mode: isReplaced ? 'repeated' : isOrdered ? 'ordered' : 'unordered',
      }
    : null;
}

/** How many dice or coins a list such as 大中小 or A,B names. */
function takeNameCount(reader: QuestionReader): number {
  const names = reader.takeMatch(/大,?中?,?小|A[,と]B(?:[,と]C)?/)?.[0] ?? '';
  return names.replace(/[,と]/g, '').length;
}

function readDice(reader: QuestionReader): Experiment {
  const drawNames = reader
    .takeMatches(
      /(?:大きい|小さい|[12]回目に|[AB]の)(?:方の|ほうの)?(?:さいころの)?(?:出[たる])?目(?:の数)?を([abxy])/,
    )
    .map(match => match[1]);
  const diceCount = Math.max(
    takeCount(reader, /([1-3])[つ個]の?/) ?? 1,
    takeNameCount(reader),
  );
  const throwCount = takeCount(reader, /([23])回(?:続けて)?/) ?? 1;
  reader.takeMatches(/さいころ|A[,と]B|続けて/);
  return {
    kind: 'dice',
    items: createNumberItems(listIntegers(1, 6)),
    drawCount: diceCount * throwCount,
    mode: 'repeated',
    drawNames,
  };
}

function readCoins(reader: QuestionReader): Experiment | null {
  const countedCoin = String.raw`(\d+)円(?:硬貨|玉)?[がを]?([1-4])枚`;
  const countedList =
    reader.takeMatch(`${countedCoin}(?:[,と]+${countedCoin})+`)?.[0] ?? '';
  const yenValues = [
    ...countedList.matchAll(new RegExp(countedCoin, 'g')),
    ...reader.takeMatches(/(\d+)円(?!(?:硬貨|玉)?[2-4]枚[,と]+\d)(?:硬貨|玉)?/),
  ].flatMap(([, yen, count = 1]) =>
    Array<number>(Number(count)).fill(Number(yen)),
  );
  reader.takeMatches(
    yenValues.length > 1 ? /1枚(?:ずつ)?|硬貨/ : /硬貨|続けて/,
  );
  const coinCount = Math.max(
    takeCount(reader, /([1-4])枚/) ?? 1,
    yenValues.length,
    takeNameCount(reader),
  );
  const drawCount = coinCount * (takeCount(reader, /([2-4])回/) ?? 1);
  const coinValues =
    yenValues.length === 1 ? Array(drawCount).fill(yenValues[0]) : yenValues;
  const items = ['表', '裏'].flatMap(side => createItems(side, 1));
  return [0, drawCount].includes(coinValues.length)
    ? {kind: 'coins', items, drawCount, mode: 'repeated', coinValues}
    : null;
}

function readNumberedItems(reader: QuestionReader): Item[] {
  const [, min, max] =
    reader.takeMatch(/(\d{1,2})から(\d{1,3})(?:まで)?/) ?? [];
  const values = max
    ? listIntegers(Number(min), Number(max))
    : reader.takeValues(/(\d+(?:,\d+){2,})/).map(value => value.toNumber());
  reader.takeMatch(`(?<!\\d)${values.length}[枚個]`);
  reader.takeMatches(/1[枚個]ずつ(?=あ|入)|1つずつ/);
  reader.takeMatches(
    /(?<!けたの(?:整|自然)?)(?:整数|自然数|数字|番号|数)(?!を[調確記])|カード(?![はを],?(?:もと|元|もど|戻))|[玉球](?![はを],?(?:もと|元|もど|戻))/,
  );
  return createNumberItems(values);
}

function readBalls(reader: QuestionReader): Item[] {
  const items = readCountedItems(
    reader,
    /([赤白青黒黄緑])(?:い|色の?)?[玉球]が?(\d{1,2})[個つ]/,
  );
  reader.takeMatch(`(?<!\\d)${items.length}個`);
  return items;
}

function readLots(reader: QuestionReader): Item[] {
  const winCount =
    takeCount(
      reader,
      /当たり(?:くじ)?が?(\d+)本|(\d+)本[のが]当たり(?:くじ)?/,
    ) ?? 0;
  reader.takeMatch(/をふくむ|を含む/);
  const lossCount = takeCount(
    reader,
    /はずれ(?:くじ)?が?(\d+)本|(\d+)本[のが]はずれ(?:くじ)?/,
  );
  const totalCount =
    takeCount(reader, /(\d+)本(?:の|中|ある)/) ?? winCount + (lossCount ?? 0);
  return winCount > 0 &&
    totalCount <= 100 &&
    totalCount - winCount === (lossCount ?? Math.max(1, totalCount - winCount))
    ? [
        ...createItems('当たり', winCount),
        ...createItems('はずれ', totalCount - winCount),
      ]
    : [];
}

function readPlayingCards(reader: QuestionReader): Item[] {
  const isStandardDeck =
    reader.takeMatches(
      /ジョーカー(?:を(?:除|のぞ)(?:く|いた)|の入っていない)|52枚/,
    ).length > 0;
  reader.takeMatches(/1組|トランプ/);
  return ['ハート', 'ダイヤ', 'スペード', 'クラブ'].flatMap((suit, suitIndex) =>
    listIntegers(1, isStandardDeck ? 13 : 0).map(value => ({
      label: `${'♥♦♠♣'[suitIndex]}${value}`,
      categories: [
        suit,
        ...(value > 10 ? ['絵札'] : []),
        ...({1: ['エース', 'A'], 13: ['キング']}[value] ?? []),
      ],
      value,
    })),
  );
}

function readPeople(reader: QuestionReader): Experiment | null {
  const names = reader.takeMatch(/[A-F](?:,[A-F])+/)?.[0].split(',') ?? [];
  const items =
    names.length > 0
      ? names.flatMap(name => createItems(name, 1))
      : readCountedItems(reader, /([男女]子)(\d)人/);
  reader.takeMatch(`${items.length}人`);
  const isLine =
    reader.takeMatches(
      /横?[1一]列に(?:並|なら)(?:ぶ|びます)|(?:リレーの)?(?:走る)?順番を/,
    ).length > 0;
  const roles = reader
    .takeMatch(/((?:委員|班|部|会)長)と(副\1)を(?:1人ずつ)?/)
    ?.slice(1);
  const drawCount = isLine
    ? items.length
    : (roles?.length ?? takeCount(reader, /(\d)人/));
  reader.takeMatches(
    /くじ(?:引き|びき)?(?:で|によって)|生徒|班|決め(?:る|ます|て)/,
  );
  reader.takeMatch(/(?:そうじ|掃除)?当番|委員|代表|係/);
  return drawCount && !(isLine && roles)
    ? {
        kind: 'people',
        items,
        drawCount,
        roles,
        mode: isLine || roles ? 'ordered' : 'unordered',
      }
    : null;
}

function readHands(reader: QuestionReader): Experiment {
  const drawNames = reader
    .takeMatches(/([A-C])(?:さん|君|くん)?/)
    .map(match => match[1]);
  const drawCount = takeCount(reader, /([23])人/) ?? drawNames.length;
  reader.takeMatch(/じゃんけんを(?:1回)?(?:する|します)/);
  const items = ['グー', 'チョキ', 'パー'].map(hand => ({
    label: hand,
    categories: [hand],
  }));
  return {kind: 'hands', items, drawCount, mode: 'repeated', drawNames};
}

function createDrawReader(
  kind: Experiment['kind'],
  readItems: (reader: QuestionReader) => Item[],
) {
  return (reader: QuestionReader): Experiment | null => {
    const items = readItems(reader);
    const draws = readDraws(reader);
    reader.takeMatches(/カード|[玉球]|くじ/);
    return draws && {kind, items, ...draws};
  };
}

const READERS: [RegExp, (reader: QuestionReader) => Experiment | null][] = [
  [/さいころ/, readDice],
  [/硬貨|円玉/, readCoins],
  [/じゃんけん/, readHands],
  [/トランプ/, createDrawReader('cards', readPlayingCards)],
  [/[赤白青黒黄緑].?.?[玉球]/, createDrawReader('balls', readBalls)],
  [/カード|[玉球]/, createDrawReader('cards', readNumberedItems)],
  [/当たり/, createDrawReader('lots', readLots)],
  [/人/, readPeople],
];

/** Null unless all of `setup` is understood. */
export function readExperiment(setup: string): Experiment | null {
  const reader = new QuestionReader(setup);
  const experiment = READERS.find(([pattern]) => pattern.test(setup))?.[1](
    reader,
  );
  reader.takeMatches(SETUP_WORDS);
  return experiment &&
    experiment.items.length > 1 &&
    experiment.drawCount > (setup.includes('同時に') ? 1 : 0) &&
    !SEVERAL_POOLS_PATTERN.test(setup) &&
    !PICKED_DICE_OR_COINS_PATTERN.test(setup) &&
    experiment.items.length ** Math.min(experiment.drawCount, 4) <=
      MAX_OUTCOME_COUNT &&
    experiment.drawCount <= 5 &&
    reader.isFullyRead()
    ? {...experiment, formsNumber: setup.includes('けたの')}
    : null;
}

/** Every equally likely outcome, in the order of a tree diagram. */
export function listOutcomes({items, drawCount, mode}: Experiment): Outcome[] {
  return listSelections(items, drawCount, mode);
}
