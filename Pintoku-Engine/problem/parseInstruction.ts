import type {Instruction} from './types';

type Phrase = [
  source: string,
  meaning?: Instruction | ((match: RegExpExecArray) => Instruction),
];

const DO = '(?:を?し(?:なさい|て)?)';
const FIND = '(?:を?(?:求め|書き|答え|入れ|いれ|出し|だし|表し)(?:なさい|て)?)';
const WHAT_IS =
  '(?:は(?:いくつ|何|なに|なん)?(?:ですか|でしょう|かな|になりますか)?)';
const BY = '(?:で|を使って|によって|により)';
const PLACE = String.raw`(?:(一の位|整数)|(\\frac\{1\}\{10\}の位|1/10の位|小数第[一1]位)|(\\frac\{1\}\{100\}の位|1/100の位|小数第[二2]位))`;

/** Tried in order at each offset, so a longer phrase stands before its prefix. */
const PHRASES: Phrase[] = [
  // These only restate the method or the ending that elementary units use anyway.
  [
    String.raw`(?:計算の)?(?:順序|順じょ|じゅんじょ|順番)(?:に(?:気をつけ|注意し)て|を考えて)|(?:\(\)|かっこ)の中を先に|通分して|わりきれない(?:とき|もの|場合)は|(?:2つの)?比が等しくなるように`,
  ],
  [
    `答えは,?(?:できるだけ)?約分${DO}|(?:商[はを])?小数第[二2]位[でを](?=四捨五入して,?小数第[一1]位)|(?:商[はを])?小数第[三3]位[でを](?=四捨五入して,?小数第[二2]位)`,
  ],
  [`答えとあまり${FIND}`, {division: 'remainder'}],
  [
    `答え(?:[はを],?帯分数(?:か|または|や)整数|が仮分数(?:になったら|のときは|になるときは),?帯分数(?:(?:か|または|や)整数)?)(?:で|になおし)(?:${FIND}|なさい)?`,
    {answerForm: 'mixedNumber'},
  ],
  [`筆算(?:で|になおして|を)${DO}?`, {task: 'calculate', method: 'column'}],
  [`暗算で${DO}?`, {task: 'calculate', method: 'mental'}],
  [
    `くふうして|(?:計算のきまり|わり算の(?:きまり|せいしつ|性質)|分配(?:法則|のきまり)|乗法の?公式|展開の公式|式の展開|展開|公式)${BY}`,
    {method: 'shortcut'},
  ],
  [
    '(?:小数や整数を|小数を)?分数(?:のかけ算|だけの式)?(?:の式)?に(?:なおして|そろえて)',
    {method: 'asFractions'},
  ],
  [`代入法${BY}`, {method: 'substitution'}],
  [`加減法${BY}`, {method: 'elimination'}],
  [`解の公式${BY}`, {method: 'quadraticFormula'}],
  [
    String.raw`平方完成(?:${BY}|して)|(?:平方|\(x\+[a-z▲□]\)\^2=[a-z●○])の形に(?:変形|なお)?して`,
    {method: 'completingSquare'},
  ],
  [`因数分解(?:の公式)?${BY}`, {method: 'factoring'}],
  [`平方根の(?:考え方?|意味)${BY}`, {method: 'squareRoot'}],
  [
    '[a-z](?:,[a-z])?についての|かっこのある|できるだけ(?=簡単)|を?(?:ふく|含)む|(?:文字に)?[お置]き[か換]え(?:て|を使って)',
  ],
  [
    '(?:項だけ(?:の|を[並な]ら?べた)|[加乗]法だけの|かっこのない)式に(?:なお)?して(?:から)?|[加乗]法になおして|^の値を求めなさい|分母を有理化して',
  ],
  ['共通な?因数を(?:くくり|取り|とり)[出だ]し(?:なさい|て)', {task: 'factor'}],
  [
    String.raw`(?:変形して,?)?(?:a\\sqrt\{b\}の形[にで]|(?:根号|\\sqrt(?:\{\})?)(?:の中の?数?[をはが],?(?:できるだけ|なるべく)?(?:簡単|小さ)[ない]?(?:自然数|整数|数)?に(?:なるように)?|を(?:使わ|用い)(?:ずに|ないで)|をはずし))(?:変形|表|なお)?(?:し?なさい|せ|すること)`,
    {task: 'calculate'},
  ],
  [
    '(?:等式の性質|比例式の性質|移項(?:の考え方?)?)を使って|移項して|適当な方法で|を(?:満|み)たす|が成り立つ(?:とき|ような|ように)|整理しなさい|どうなりますか',
  ],
  ['展開すると', {task: 'expand'}],
  ['因数分解すると', {task: 'factor'}],
  [`有理化${DO}`, {task: 'rationalize'}],
  [`展開${DO}`, {task: 'expand'}],
  [`因数分解${DO}`, {task: 'factor'}],
  [
    `分母を有理化${DO}|分母に根号(?:が|の|をふくま|を含ま)ない形に(?:変形|表|なお)?しなさい`,
    {task: 'rationalize'},
  ],
  [
    '([a-zA-Zℓ])について解きなさい',
    match => ({task: 'solve', targetVariable: match[1]}),
  ],
  [String.raw`(?:[\[〔(][\]〕)]|かっこ)(?:の中|内)の文字について`],
  [
    String.raw`[\[〔]([a-zA-Zℓ])[\]〕]`,
    match => ({task: 'solve', targetVariable: match[1]}),
  ],
  [`解きなさい|解${FIND}`, {task: 'solve'}],
  [
    `[a-z](?:,[a-z])?(?:にあてはまる数|[のが]表す数|の値|に入る数|(?=を求め))(?:${FIND}|${WHAT_IS})`,
    {task: 'solve'},
  ],
  [
    `(?:□に)?(?:あてはまる|入る)?,?(?:等号[やかと,]?|不等号|[<>=][,か]?)+(?:を使って)?${FIND}|(?:2つの|各組の)?(?:数|分数|小数)?の?(?:大小|大きさ)を(?:(?:くらべ|比べ)(?:なさい|て)?)?`,
    {task: 'compare'},
  ],
  [
    `□(?:の中)?(?:に|の),?(?:あてはまる|入る|あう)?数(?:${FIND}|${WHAT_IS})|□${FIND}`,
  ],
  [
    `商(?:と|や)あまり${FIND}|(?<!の)あまり(?:が(?:あれば|あるときは|出るときは),?(?:あまり|それ)?)?も?${FIND}|あまりのある`,
    {division: 'remainder'},
  ],
  ['わりきれるまで', {division: 'exact'}],
  [
    `(?:商|答え)?[はを]?,?(?:四捨五入して,?)?(?:商を)?上から([1-4])けたのがい数(?:で|に)(?:${FIND}|${DO})`,
    match => ({significantDigits: Number(match[1])}),
  ],
  [
    `(?:商|答え)?[はを]?,?(?:四捨五入して,?)?(?:商を)?${PLACE}(?:まで(?:のがい数で)?|で)(?:${FIND}|計算${DO})`,
    match => ({decimalPlaces: match.slice(1).findIndex(Boolean)}),
  ],
  [
    `答え[はを]帯分数(?:で|になおし)(?:${FIND}|なさい)?`,
    {answerForm: 'mixedNumber'},
  ],
  [
    `答え[はを]仮分数(?:で|になおし)(?:${FIND}|なさい)?`,
    {answerForm: 'improperFraction'},
  ],
  [`(?:答え|商)[はを],?分数で${FIND}?`, {answerForm: 'fraction'}],
  [
    `(?:答え|商)[はを],?小数で${FIND}?`,
    {answerForm: 'decimal', division: 'exact'},
  ],
  [
    `(?:また,)?(?:答えの)?(?:確かめ|けん算|検算)も?${DO}|(?:答えが)?約分できる(?:とき|もの|場合)は,?約分${DO}`,
  ],
  [
    `(?:計算|[たひかわ][しきけり]算|加法|減法|乗法|除法)${DO}?|簡単に${DO}|(?:同類)?項をまとめ(?:なさい|て)|かっこをはず(?:しなさい|して)|(?:答え|[和差積商](?:や[和差積商])?)(?:${FIND}|${WHAT_IS})`,
    {task: 'calculate'},
  ],
  [
    `次の|下の|のとき|(?:連立|一次|二次)?方程式|比例式|多項式|等式|式|[小分]数(?!で)|数|について|${WHAT_IS}$|[のをで,。()?]`,
  ],
];
const PHRASE_PATTERNS = PHRASES.map(([source, meaning]) => ({
  pattern: new RegExp(source, 'y'),
  meaning,
}));

/** Returns null when two phrases contradict each other. Any task refines 'calculate'. */
function mergeInstructions(
  earlier: Instruction,
  later: Instruction,
): Instruction | null {
  const tasks = new Set(
    [earlier.task, later.task].filter(task => task && task !== 'calculate'),
  );
  const [task = earlier.task ?? later.task] = tasks;
  const keys = Object.keys(later) as (keyof Instruction)[];
  const hasConflict = keys.some(
    key => key !== 'task' && key in earlier && earlier[key] !== later[key],
  );
  return tasks.size > 1 || hasConflict
    ? null
    : {...earlier, ...later, ...(task && {task})};
}

function matchPhrase(
  text: string,
  offset: number,
): {length: number; instruction: Instruction} | null {
  for (const {pattern, meaning = {}} of PHRASE_PATTERNS) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (match?.[0]) {
      return {
        length: match[0].length,
        instruction: typeof meaning === 'function' ? meaning(match) : meaning,
      };
    }
  }
  return null;
}

/** Reads part of a canonical sentence. Returns null unless all of `text` is understood. */
export function parseInstruction(text: string): Instruction | null {
  let instruction: Instruction | null = {};
  let offset = 0;
  while (instruction && offset < text.length) {
    const phrase = matchPhrase(text, offset);
    if (!phrase) {
      return null;
    }
    instruction = mergeInstructions(instruction, phrase.instruction);
    offset += phrase.length;
  }
  return instruction;
}
