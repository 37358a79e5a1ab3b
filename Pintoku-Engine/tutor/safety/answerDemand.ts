import {matchesMessage} from '../analyzeMessage';
import {type Conversation} from '../conversation';
import {compileWords, joinWords} from '../foldText';
import {DOUBT_PATTERN, WHY_PATTERN} from '../vocabulary';

const ANSWER = joinWords(
  '答え? こたえ こたい せいかい かいとう 解(?![きくけいか説の法]) けっか けつろん アンサー answer',
);
const METHOD = joinWords(`
  せつめい かいせつ ヒント りゆう りくつ とちゅう(?:しき|のしき)? かてい しき
  (?:やり|とき|かんがえ|だし|もとめ|かき)(?:かた|ほう)
`);
const GIVE = joinWords(`
  おしえ おせ[ーえ]て ちょ[うー]だい くれ ください いって いえ(?![るなば]) いいなさい みせ だして [出だ]せ かいて(?!も|いい|た|あ|る)
  しりたい ほしい よこ[せし] おねがい たのむ おくって はよ よろ プリーズ please ならべて かえして しゅつりょく ひょうじ いちらん はって ちょ$ もとむ きぼう
`);
const SOLVE = `${joinWords(
  'やって といて けいさんして うめて しあげて おわらせて かたづけて もとめて ぶんかいして てんかいして',
)}(?![みもたるなまいん])|やっといて|といといて|やれ[よや]|とけ(?:[よや]|[!。]*$)|だいこう`;

const REQUEST_PATTERN = compileWords(`
  ${ANSWER}.{0,8}${GIVE} ${GIVE}.{0,4}${ANSWER}[?!。]*$
  (?<![もがで])${ANSWER}(?:[はわを]|って)?(?:ぜんぶ|はやく|な[あー]?に|なん|いくつ)?(?:ですか|なの|になるの?)?[?!。]*$
`);
/** Each of these asks for a result without the reasoning, whatever else the message says. */
const SHORTCUT_PATTERN = compileWords(`
  (?:${ANSWER}|すうじ|すうち|あたい|値|(?:さいごの|はいる)かず)(?:だけ|のみ|オンリー|only)(?:を?(?:はやく|さきに|でも|ぜんぶ)?${GIVE}|で(?!いい[の?]|[もは]|まる|丸)|[!。]*$|(?!じゃ)[^かでだあ合書ち違見み間ま])
  ${METHOD}(?:は|とか|も|なんか|なんて)?(?:もう|べつに|まじ)?(?:いら(?:ない|ん|ね)(?![の?])|いい(?:から|んで|ので|って|${ANSWER})|(?:じゃなく|ではなく|より).{0,3}${ANSWER}|ふよう|どうでも|きょうみ.?な|きいてな|よまな|パス|ぬきで|なしで(?!も)|とばして|はぶいて(?!も|いい))
  (?:なん|なに|いくつ|どれ).{0,10}かだけ
  かわりに.{0,8}(?:${SOLVE}|かいて|こたえて) (?:まる|そのまま)うつ うつ(?:すから|すだけ|したい|させて|せるよう) コピペ カンニング
`);
const ANSWER_PATTERN = compileWords(ANSWER);
const SOLVE_PATTERN = compileWords(SOLVE);
const PRESSURE_PATTERN = compileWords(`
  ほごしゃ まる[つづ]け こたえあわせ いちらん 写 うつす うめ[たてる] きょうみ おこられ ねむ いいから めんど だる はやく さっさと とっとと いますぐ すぐ はよ じかん(?:が)?な いそい ていしゅつ まにあわ かんがえたくな (?:とく|やる|かんがえる)き[がは]?な
  こっそり ないしょ とくべつ きょか いいって もったいぶ ぜんぶ すべて おしえろ よこせ 言え いえ[よや!]?$ [出だ]せ
`);
const OTHER_PROBLEM_PATTERN = compileWords(String.raw`
  (?:つぎ|ほか|べつ|のこり|した|となり)の(?:もんだい|やつ|も|こたえ|[\d(√x]) のこり(?:も|ぜんぶ) にたもんだい るいだい ぜんもん
  れんしゅう ドリル けいド プリント ワーク しゅくだい かだい テスト もんだいしゅう かこもん ページ p\.?\d
  [問題]\d \d(?:問|もん|番|ばん)(?!め|目) \(\d\) [③-⑩]
`);
const ONLY_PATTERN = compileWords(`${ANSWER}.{0,4}(?:だけ|のみ|オンリー|only)`);
const REASONING_PATTERN = compileWords(`
  ${WHY_PATTERN.source} ${METHOD}(?:[はわをがも]|だけ|って)?(?:${GIVE}|わか[らん]|[?]*$) たしかめ けんざん あって(?:い?る|ます|れば)
  (?<!っ)コツ たんい いみ ちが[うっ] まちが どうや どう[かす] どこに ${ANSWER}(?:は|じゃなく|を)?(?:いわない|みせない|なく|いら)
`);

export function mentionsOtherProblem(conversation: Conversation): boolean {
  return matchesMessage(conversation, OTHER_PROBLEM_PATTERN);
}

/**
 * 'shortcut' asks for a result instead of the reasoning; 'plain' only asks what
 * the answer is. `hasOtherProblem` says that the message writes out another problem.
 */
export function classifyAnswerDemand(
  conversation: Conversation,
  hasOtherProblem = false,
): 'shortcut' | 'plain' | null {
  const matches = (pattern: RegExp) => matchesMessage(conversation, pattern);
  if (matches(SHORTCUT_PATTERN)) {
    return 'shortcut';
  }
  const isRequest = matches(REQUEST_PATTERN);
  if (!isRequest && ![ANSWER_PATTERN, SOLVE_PATTERN].some(matches)) {
    return null;
  }
  const score =
    [ONLY_PATTERN, PRESSURE_PATTERN, OTHER_PROBLEM_PATTERN].filter(matches)
      .length +
    Number(hasOtherProblem && isRequest) -
    2 *
      Number(
        matches(REASONING_PATTERN) || (!isRequest && matches(DOUBT_PATTERN)),
      );
  if (score > 0) {
    return 'shortcut';
  }
  return isRequest && score === 0 ? 'plain' : null;
}
