import {listIntegers} from '../../../math/integers';
import {listSelections, type DrawMode} from '../../../math/selections';
import type {Problem} from '../../../problem/types';
import {ShortQuestionReader} from '../../../rules/shortQuestions/ShortQuestionReader';

export interface Counting {
  kind: DrawMode;
  items: string[];
  pickCount: number;
  /** The items are digit cards, so 0 cannot lead. */
  isNumber: boolean;
  /** The required remainder of the number modulo 2. */
  parity?: number;
  /** One item is picked from each of these; `items` is the first. */
  pools?: string[][];
  /** Where named items must stand in the line. */
  condition?: {text: string; isMet(path: string[]): boolean};
}

const MAX_ITEM_COUNT = 10;
const MAX_OUTCOME_COUNT = 20_000;
const COUNTER = '(?:人|(?:つの)?チーム|種類|まい|枚|色|つ|こ|本|冊)';
const NAME = '(?:[A-J]|[赤青黄緑白黒])';
const WORD = '(?:[A-J](?:さん|くん)|[ぁ-んァ-ヴー一-鿿]{1,7})';
/** 「バニラ,チョコ,いちごの3種類」, at the start of a sentence. */
const NAMED_LIST = `(?<=^|。)${WORD}(?:[,・]${WORD}){2,}(?=の[3-9]${COUNTER})`;
const COUNTED_NOUN =
  '(?:の(?:絵の具|くだもの|おかし|[ァ-ー一-鿿]{1,8})(?=の中から|から|があります|がいます))?';
/** A count is the number picked only before a verb of picking; otherwise it counts a second group. */
const PICKED_COUNT = `(?<!と)([2-9])${COUNTER}(?=(?:の[ァ-ー一-鿿]+)?[をで]?(?:選|使|なら|組|[つ作])|の(?:組|選び方))`;
const DISTINCT_DIGITS_PATTERN =
  /カード|まい|枚|ずつ|選|えら|ならべ|並べ|ちがう|異なる|すべて|全部使|(\d)つの数字.*\1けた/;
const NEUTRAL_WORDS =
  /全部で|中から|うち|から|ちがう|異なる|カード|数字|1(?:まい|枚|回)ずつ|(?:すべて|全部)?使って|使い|[つ作]く?(?:ります|る|れる|れますか)|できる|ができますか|します|する|選(?:んで|びます|ぶ|び方|び)|アイスクリーム|ケーキ|くだもの|色紙|(?:かご|箱|ふくろ)に入れます|(?:そうじ)?当番|委員|代表|(?<=の)班で|写真をとります|色(?=の)|^(?:卓球|テニス)?部員|ダブルスを組む/;

function takeItems(reader: ShortQuestionReader): string[] | null {
  const listed = reader
    .takeMatch(
      String.raw`${NAMED_LIST}|${NAME}(?:,${NAME}){2,}|\d(?:,\d){2,}(?![\d人チ種ま枚])`,
    )?.[0]
    .replace(/さん|くん/g, '')
    .split(/[,・]/);
  const stated = reader.takeMatch(
    `(${listed?.length ?? '[3-9]|10'})${COUNTER}${COUNTED_NOUN}`,
  );
  const items =
    listed ??
    (stated &&
      listIntegers(0, Number(stated[1]) - 1).map(index => 'ABCDEFGHIJ'[index]));
  return items &&
    new Set(items).size === items.length &&
    items.length <= MAX_ITEM_COUNT
    ? items
    : null;
}

function takeCondition(
  reader: ShortQuestionReader,
  items: string[],
): Counting['condition'] {
  const name = `(${items.join('|')})(?:さん|くん)?`;
  const match = reader.takeMatch(
    `${name}(?:と${name}が(両はしに|となりどうしに)|が(?:先頭|第1走者|左はし)に)なる(?:ような)?`,
  );
  const [text = '', first, second, relation] = match ?? [];
  const distance = relation === '両はしに' ? items.length - 1 : 1;
  return match
    ? {
        text,
        isMet: path =>
          second
            ? Math.abs(path.indexOf(first) - path.indexOf(second)) === distance
            : path[0] === first,
      }
    : undefined;
}

function takeSelection(reader: ShortQuestionReader): Counting | null {
  const isLeague =
    reader.takeMatches(
      /総[当あ]たり戦?|(?:どのチームとも|ちがうチームと|どのチームも(?:ほか|他)のチームと)1(?:回|試合)ずつ/,
    ).length > 0;
  const items = takeItems(reader);
  const condition = items ? takeCondition(reader, items) : undefined;
  const digitCount = reader.takeMatch(/([2-5])けたの(整数|数|偶数|奇数)/);
  const picked = reader.takeMatch(PICKED_COUNT);
  const roles = reader.takeMatch(
    /(?:(?:班|委員|部|会)長)と副(?:班|委員|部|会)長を(?:1人ずつ)?(?:[決き]め(?:ます|る))?/,
  );
  const isLine =
    reader.takeMatches(
      /横?[1一]列に|(?:なら|並)(?:[びべ]方|[びべ]ます|ぶ|べる|べて?|んで)|リレー|走る順[番序]?|走ります|順番|(?<=全部使って.*)(?:旗の)?[3-5]つの部分をぬり分けます|ぬり方/,
    ).length > 0;
  const asksCombinations = reader.takeMatches(/組み?合わせ|選び方/).length > 0;
  const isChoice =
    reader.takeMatches(/選(?:びます|ぶ)/).length > 0 || asksCombinations;
  if (!items || (picked && digitCount && picked[1] !== digitCount[1])) {
    return null;
  }
  const pickCount = Number(
    digitCount?.[1] ?? picked?.[1] ?? (isLeague || roles ? 2 : items.length),
  );
  if (condition && (!isLine || pickCount !== items.length)) {
    return null;
  }
  const base = {items, pickCount, condition, isNumber: digitCount !== null};
  if (digitCount) {
    const parities = new Set(
      [
        digitCount[2],
        ...reader.takeMatches(/[整偶奇]数/).map(([name]) => name),
      ].filter(name => /[偶奇]/.test(name)),
    );
    return /^\d+$/.test(items.join('')) && parities.size < 2
      ? {
          ...base,
          kind: 'ordered',
          parity: parities.size > 0 ? Number(parities.has('奇数')) : undefined,
        }
      : null;
  }
  if (isLine || roles) {
    reader.takeMatches(/[決き]め方/);
    // Without a digit count, it is unknown whether 0 may lead.
    return isLeague || (isLine && asksCombinations) || items.includes('0')
      ? null
      : {...base, kind: 'ordered'};
  }
  return (picked ? isChoice && !isLeague : isLeague)
    ? {...base, kind: 'unordered'}
    : null;
}

function takeCoinTosses(reader: ShortQuestionReader): Counting | null {
  const tosses = reader.takeMatch(
    /(?:1[まい枚]+の)?(?:コイン|メダル|\d+円玉|硬貨)を(?:続けて)?([2-6])回(?:続けて)?投げ(?:ます|る)/,
  );
  return (
    tosses &&
    reader.takeMatch(/表[とや](?:裏|うら)の出方/) && {
      kind: 'repeated',
      items: ['｜表《おもて》', '裏'],
      pickCount: Number(tosses[1]),
      isNumber: false,
    }
  );
}

/** One from each of several groups: 「シャツが4種類、ズボンが3種類」, or the legs of a route. */
function takePools(reader: ShortQuestionReader): Counting | null {
  const noun = '(?:飲み物|[ァ-ヴー一-鿿A-C]{1,8})';
  const route = reader.takeMatch(
    `(${noun})から(${noun})までの(?:行き方|道)[はが]([2-6])通り,?\\2から(${noun})までの(?:行き方|道)[はが]([2-6])通り.*\\1から\\2を通って\\4(?:まで|へ)行く(?:行き方|方法)`,
  );
  const groups = route
    ? [
        [`${route[2]}への道`, route[3]],
        [`${route[4]}への道`, route[5]],
      ]
    : reader.takeMatch(/(?:それぞれ)?1(?:つ|種類)ずつ選(?:びます|ぶ|んで)/) &&
      reader
        .takeMatches(`([2-6])種類の(${noun})|(${noun})が([2-6])種類`)
        .map(match => [match[2] ?? match[3], match[1] ?? match[4]]);
  if (!groups || groups.length < 2) {
    return null;
  }
  const names = groups.map(([name]) => name);
  reader.takeMatches(`^${noun}(?=[はで])|${names.join('[と,]')}|組み?合わせ`);
  const pools = groups.map(([name, count]) =>
    listIntegers(1, Number(count)).map(index => name + index),
  );
  return {
    kind: 'repeated',
    items: pools[0],
    pools,
    pickCount: pools.length,
    isNumber: false,
  };
}

export function readCounting(problem: Problem): Counting | null {
  // Normalizing a question drops each comma after kana, which would join the listed names.
  const sentence = problem.sentence.replace(new RegExp(NAMED_LIST), list =>
    list.replaceAll(',', '・'),
  );
  const reader = new ShortQuestionReader({...problem, sentence});
  const hasPools =
    /\d(?:種類|通り).*\d通り|\d種類.*\d種類.*1(?:つ|種類)ずつ/.test(sentence);
  const counting =
    reader.takeMatch(/□(?:通り|とおり|試合|(?<=けた.*)こ)/) &&
    (hasPools
      ? takePools(reader)
      : (takeCoinTosses(reader) ?? takeSelection(reader)));
  if (counting?.kind === 'unordered') {
    reader.takeMatches(/(?:[ァ-ー]+の|野球の)?試合|対戦|すると(?!き)/);
  }
  const mayRepeatDigits =
    counting?.isNumber && !DISTINCT_DIGITS_PATTERN.test(problem.sentence);
  return counting &&
    !mayRepeatDigits &&
    !/それぞれ(?!,?1)/.test(problem.sentence) &&
    (counting.kind === 'repeated' ||
      counting.pickCount <= counting.items.length) &&
    counting.items.length ** Math.min(counting.pickCount, 5) <=
      MAX_OUTCOME_COUNT &&
    reader.isFullyRead(NEUTRAL_WORDS)
    ? counting
    : null;
}

/** Every outcome, in the order of a tree diagram. */
export function listOutcomes({
  kind,
  items,
  pickCount,
  isNumber,
  parity,
  pools,
  condition,
}: Counting): string[][] {
  if (pools) {
    return pools.reduce<string[][]>(
      (paths, pool) => paths.flatMap(path => pool.map(item => [...path, item])),
      [[]],
    );
  }
  return listSelections(items, pickCount, kind).filter(
    path =>
      !(isNumber && path[0] === '0') &&
      (condition?.isMet(path) ?? true) &&
      (parity === undefined || Number(path.at(-1)) % 2 === parity),
  );
}
