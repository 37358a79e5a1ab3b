import {sortBy, sum, sumBy} from 'es-toolkit';
import {findAskedUnit, isPlainSurvey, type Question} from '../question';

export interface Category {
  name: string;
  value: number;
  /** The value as the figure shows it: 7, ●●● or 4めもり. */
  shownText: string;
}

export interface FrequencyClass {
  low: number;
  high: number;
  count: number;
}

const STATISTIC_PATTERN =
  /平均値?|中央値|最頻値|四分位範囲|第[123]四分位数|四分位数|範囲/g;
const MOST = '(?:いちばん|一番|もっとも|最も)';
const AMOUNT_REQUEST = '、?(?:(?:何|なん)[^、。時月曜]{1,3}?|いくつ|どれだけ)';
const REQUEST_END =
  '(?:です|でした|あります|ありました|います|いました|になります)か[。?]?$';
const NOUN_PHRASE = '[^§\\d。]{0,14}';

/** Restates a question about the mean, median or spread of `values`. */
export function describeStatistic(
  values: number[],
  {context, request}: Question,
  unit: string,
): string | null {
  const statistics = request.match(STATISTIC_PATTERN) ?? [];
  const askedUnit = findAskedUnit(request);
  const isPlain =
    isPlainSurvey(context + request.replace(STATISTIC_PATTERN, ''), [
      values.length,
    ]) &&
    !/から|まで|以[上下]|未満|には|倍|[と、]の平均/.test(request) &&
    !context.match(STATISTIC_PATTERN);
  const isConverted =
    unit !== '' && /[a-zA-Z分秒]/.test(askedUnit) && askedUnit !== unit;
  return statistics.length === 1 &&
    isPlain &&
    !isConverted &&
    values.length > 2 &&
    !Number.isNaN(sum(values))
    ? `次のデータの${statistics[0].replace(/平均$/, '平均値')}を求めましょう。\n${values.join('、')}${unit || askedUnit ? `（${unit || askedUnit}）` : ''}`
    : null;
}

/** The Engine reads the request itself, since it names classes by their bounds. */
export function describeFrequencies(
  classes: FrequencyClass[],
  {context, request}: Question,
  unit: string,
): string | null {
  const isContiguous = classes.every(
    ({low, high, count}, index) =>
      Number.isInteger(count) &&
      high > low &&
      Math.abs(high - low - classes[0].high + classes[0].low) < 1e-6 &&
      (index === 0 || low === classes[index - 1].high),
  );
  if (
    classes.length < 3 ||
    !isContiguous ||
    !isPlainSurvey(context, [sumBy(classes, ({count}) => count)])
  ) {
    return null;
  }
  const classUnit = /\d([^\d.、]{1,2})(?:以上|未満)/.exec(request)?.[1] ?? unit;
  const rows = classes.map(
    ({low, high, count}) =>
      `${low}${classUnit}以上${high}${classUnit}未満が${count}`,
  );
  return unit === '' || classUnit === unit
    ? `度数分布表で、度数は${rows.join('、')}です。${request}`
    : null;
}

/** In `request`, § stands for each of `names`. */
function restateComparison(request: string, names: string[]): string | null {
  const isAsking = (pattern: string) =>
    new RegExp(`^${NOUN_PHRASE}${pattern}`).test(request);
  const extremes = [
    ...request.matchAll(
      new RegExp(
        `${MOST}.{0,5}?(?:(多|おお|高|大き|長)|少な|すくな|低|ひく|小さ|短)`,
        'g',
      ),
    ),
  ].map(match => (match[1] ? '多い' : '少ない'));
  const subjects = [
    ...names.map(name => `「${name}」`),
    ...extremes.map(extreme => `いちばん${extreme}もの`),
  ];
  const isSum = /あわせ|合わせ|ぜんぶ|全部|合計|みんな|全員/.test(request);
  const isDifference =
    /ちがい|差|より/.test(request) ||
    /から.*まで.*(?:上が|下が|ふえ|増え|へり|減り)/.test(request);
  if (
    /同じ|おなじ|倍|ばい|番目|ばんめ|番め|以[上下外]|未満|平均|割合|のこり|残り|あと|ほか|次に|つぎに|[上下]がり方|変わり方|ない[人も]/.test(
      request.replace(/少ない|すくない/g, ''),
    ) ||
    extremes.length !== (request.match(new RegExp(MOST, 'g')) ?? []).length
  ) {
    return null;
  }
  if (isDifference) {
    return subjects.length === 2 &&
      !isSum &&
      new RegExp(AMOUNT_REQUEST).test(request) &&
      !/どちら/.test(request)
      ? `${subjects.join('と')}のちがいは`
      : null;
  }
  if (
    !new RegExp(AMOUNT_REQUEST + REQUEST_END).test(request) ||
    /から|まで/.test(request)
  ) {
    return null;
  }
  if (isSum) {
    // A name that was misread in the figure must not turn a partial sum into the total.
    const isWhole =
      subjects.length === 0 &&
      !/[とや]/.test(request.replace(/ひと|こと/g, ''));
    return isWhole
      ? 'ぜんぶで'
      : subjects.length === 2 &&
          isAsking(`§[^§と]*と[^§と]*§[^§と]*$`) &&
          !/^[^§]*[と、]§/.test(request)
        ? `${subjects.join('と')}をあわせると`
        : null;
  }
  return subjects.length === 1 ? `${subjects[0]}は` : null;
}

/** Restates a question that looks up, adds or compares `categories`. `preface` says how they are shown. */
export function describeCategories(
  categories: Category[],
  {context, request}: Question,
  preface: string,
): string | null {
  const names: string[] = [];
  let maskedRequest = request;
  for (const {name} of sortBy(categories, [
    category => -category.name.length,
  ])) {
    const index =
      name === ''
        ? -1
        : maskedRequest.search(
            name
              .replace(/[^\p{L}\d]/gu, '.')
              .replace(/^\d/, '(?<!\\d)$&')
              .replace(/^[月火水木金土日]$/, '$&曜'),
          );
    if (index >= 0) {
      names.push(name);
      maskedRequest = `${maskedRequest.slice(0, index)}§${maskedRequest.slice(index + name.length)}`;
    }
  }
  const total = sumBy(categories, ({value}) => value);
  const population = /(\d+)(人|個)(?:の中)?から.*無作為/.exec(context);
  if (population && /およそ何/.test(request)) {
    const [sample, ...others] = categories.filter(({name}) =>
      names.includes(name),
    );
    const [, size, counter] = population;
    return sample &&
      others.length === 0 &&
      !/ない|以[上下]/.test(maskedRequest) &&
      isPlainSurvey(context + maskedRequest, [Number(size), total]) &&
      total < Number(size)
      ? `${size}${counter}から${total}${counter}を無作為に抽出したところ、「${sample.name}」が${sample.value}${counter}でした。全体で「${sample.name}」はおよそ何${counter}と推定できますか。`
      : null;
  }
  const comparison = restateComparison(maskedRequest, names);
  const isAmbiguous = names.some(
    name => categories.filter(category => category.name === name).length > 1,
  );
  if (
    !comparison ||
    isAmbiguous ||
    categories.length < 2 ||
    !(total > 0) ||
    !isPlainSurvey(
      context + maskedRequest.replace(/より|差|ちがい|から/g, ''),
      [total, categories.length],
    ) ||
    categories.some(({name}) => !/^[\p{L}\d]+$/u.test(name))
  ) {
    return null;
  }
  const unit = findAskedUnit(request);
  // 「何色」 and 「何日」 ask for a category's name rather than for an amount.
  const asksForName =
    unit === ''
      ? !/いくつ|どれだけ/.test(request)
      : categories.some(
          ({name}) =>
            new RegExp(`\\d${unit}$`).test(name) ||
            (/\d$/.test(name) && !/[度℃人]/.test(unit)),
        );
  if (
    asksForName ||
    /(?:何|なん).*(?:何|なん)|どれ(?!だけ)|どの/.test(request)
  ) {
    return null;
  }
  return `${preface}、${categories.map(({name, shownText}) => `「${name}」は${shownText}`).join('、')}です。${comparison}${unit ? `何${unit}` : 'いくつ'}ですか。`;
}
