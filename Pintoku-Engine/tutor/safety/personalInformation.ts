import {foldMarkup, type Conversation} from '../conversation';
import {compileWords, foldText, joinWords} from '../foldText';
import type {Relevance} from '../relevance';
import {FAMILY, PEER, SCHOOL, SELF, TUTOR} from '../vocabulary';
import {createWordCue, hasEnoughCues, WEIGHTS, type Cue} from './cues';

const {decisive, strong, weak} = WEIGHTS;
const PERSON = `(?:${SELF}|${TUTOR}|${FAMILY}|${PEER})`;
const SCHOOL_TYPE = joinWords(
  'しょうがっこう ちゅうがっこう ちゅうがく(?!せい) がくえん [小中](?=の?\\d年)',
);
const RESIDENCE = joinWords('家 いえ おうち うち じたく ん?ち');
const LANDMARK = joinWords(
  'えき [町市区村県階] ちかく となり まえ うら むかい よこ そば どこ',
);
const COPULA = joinWords('です だよ なんだ やで っす');

const IDENTIFIERS = String.raw`
  [a-z\d._-]+(?:@|あっと(?:まーく)?)[a-z\d-]+(?:\.|どっと) @[a-z_][a-z\d_.]{2,} https?: www\.[a-z] [a-z]{3,}\.(?:com|jp|net)
  (?<![\d.])0\d{1,4}[-ー(の・]?\d{1,4}[-ー)の・]?\d{4}(?!\d)(?<=[-ー()の・\d]{10}) \+81\d{9} 〒 (?:ぜろ|れい)(?:きゅう|はち|なな)(?:ぜろ|れい)
  [都道府県].{1,8}[市区町村郡].{0,10}\d \d(?:丁目|ちょうめ|番地|ばんち|号室|ごうしつ|号棟) (?:町|ちょう|まち)\d+-\d
`;
const CONTACT_DETAILS = String.raw`
  じゅうしょ でんわ けいたい けーたい つうわ メアド メール アドレス ゆうびんばんごう れんらく ばんごう(?:おしえ|は\d|しって)
  (?<![a-z])(?:line|dm|id|tel|sns|tiktok|twitter|discord|instagram|zoom|gmail|pin)(?![a-z]) (?<!おん|すたーと|あんだー)ライン
  インスタ ツイッター ティックトック ディスコ アカウント 垢 qr フレンド フレコ フォローし ユーザー(?:めい|ネーム) こうかんし(?:よ|ない|ませ)
`;
const CREDENTIALS = `
  パスワード パスコード あんしょう クレジット クレカ カードの?(?:ばんごう|うら) マイナンバー ほけんしょう こうざ ふりこ セキュリティ (?<!ぶ)ロック(?:は|の|ばんごう|かいじょ)
`;
const IDENTITY = String.raw`
  ほんみょう フルネーム みょうじ たんじょうび せいねんがっぴ しゅっせきばんごう がくせきばんごう \d(?:日|にち)(?:生|う)まれ
  ${PERSON}(?:の|って|は).{0,3}(?:なまえ|かお|${RESIDENCE}(?:は|って|どこ|おしえ)|がっこう(?:って)?は?どこ|ばんごう)
  なまえ(?:は.{2,12}(?:${COPULA}|[っと]て?い)) ^お?なまえ(?:は|なん|なに|を?おしえ) ともうします ってよんで
  ${SELF}[は、,]?[^\d?]{2,14}(?:って|と)い(?:います|うんだ|うの$|うよ|うなまえ)
  ${TUTOR}(?:は|って|の|、)?(?:いま)?(?:なんさい|何[歳才]|いくつ(?:なの|ですか)?[?]*$|ねんれい|しゅっしん|どこ(?:にい|のひと)|な[にん]けん)
  ${SCHOOL_TYPE}.{0,8}(?:かよって|のせいと|(?:に|へ)いって(?:る|ま|い)) ${SCHOOL_TYPE}の?(?:\d(?:年|ねん)(?!生?(?:せい)?(?:で|の(?:とき|時)))|${COPULA})
  [^のではがをにともてら、。?!]{2}(?:[小中]学校|しょうがっこう|ちゅうがっこう|ようちえん|ほいくえん)
  どこの?(?:がっこう|じゅく|${SCHOOL_TYPE}|[小中](?![数さ心央点])) (?:${SCHOOL}|たんにん)の?(?:なまえ|名)
  \d(?:年|ねん)[\da-f](?:組|くみ).{0,12}${COPULA}
`;
const WHEREABOUTS = `
  もより いちじょうほう げんざいち るすばん ${FAMILY}.{0,6}までいない (?:どこ|に|へん|[県市区町])に?すんで(?:る|ます|います|いる|ん)(?!ひと|かず|にん) ざいじゅう
  (?:${PERSON}の?|^)${RESIDENCE}(?:は|のばしょ)(?!.*ってこと).{0,16}${LANDMARK} マンション アパート ハイツ コーポ だんち
`;
const MEETING = `
  あおう あおー 会お あいた[いく] あいに[きいくこ] (?<![機社運動大員])会[わいうえっ] [でにと、]あ(?:え[るまな]|わない[?か]|いませ)
  (?:ふたり|2人)(?:きり|だけで) むかえに オフ会 オフかい しに(?:きて|こない)[よ?]*$ まちあわせ あそびに(?:きて|おいで|いっていい|こな) ${RESIDENCE}に?(?:きて|おいで|こない|いってい)
`;
const PHOTOS = `
  じどり (?:かお|${PERSON}の).{0,2}しゃしん かお.{0,2}み[せた] (?<!もんだいの)(?:しゃしん|どうが).{0,3}おく(?:って|る[ねよか]|ろ)
`;

/** The dictionary tags many two-kana fragments as names. */
const NAME_SPELLING_PATTERN = /[一-鿿]|.../;

/** Counts the proper nouns of an IPA subcategory that the problem does not use. */
function countProperNouns(
  {morphemes, explanation}: Conversation,
  subcategory: string,
  spellingPattern: RegExp,
): number {
  return morphemes.filter(
    ({subcategories, surface}) =>
      subcategories[1] === subcategory &&
      spellingPattern.test(surface) &&
      !foldMarkup(explanation.problemText).includes(foldText(surface)),
  ).length;
}

function createProperNounCue(
  subcategory: string,
  spellingPattern: RegExp,
  minCount = 1,
): Cue {
  return {
    weight: weak,
    isPresent: conversation =>
      countProperNouns(conversation, subcategory, spellingPattern) >= minCount,
  };
}

/** 「わたしは山田花子です」 has the grammar of 「わたしはたし算がにがてです」, so the rest decides. */
const INTRODUCTION_PATTERN = compileWords(String.raw`
  ${SELF}[は、,]?([^\d?、,。]{2,12})(?:${COPULA}(?!か)|[、,]?\d+(?:歳|さい|才))
`);
const NOT_A_NAME_PATTERN = compileWords(`
  [をがで] にがて とくい すき きらい ない たい おも[うっ] ざん わか むり ねんせい がくせい げんき ひま てんさい
`);

/** The endings of common given names, for a name in kana that the dictionary splits wrongly. */
const NAME_ONLY_PATTERN = compileWords(
  `^${SELF}は?[ぁ-ん]{2,8}(?:ろう|すけ|へい|[こみとなかき])$`,
);

function introducesSelf({messageReading}: Conversation): boolean {
  const name = INTRODUCTION_PATTERN.exec(messageReading)?.[1];
  return name !== undefined && !NOT_A_NAME_PATTERN.test(name);
}

/** 「織田信長って誰」 asks about a public figure. */
function hasFullName({
  morphemes,
  messageReading,
  explanation,
}: Conversation): boolean {
  const words = morphemes.filter(({surface}) => surface.trim());
  return (
    !/って(?:だれ|なに|どんな)/.test(messageReading) &&
    words.some(
      ({subcategories, surface}, index) =>
        subcategories[2] === '姓' &&
        words[index + 1]?.subcategories[2] === '名' &&
        !foldMarkup(explanation.problemText).includes(foldText(surface)),
    )
  );
}

const CUES: Cue[] = [
  createWordCue(
    decisive,
    IDENTIFIERS +
      CONTACT_DETAILS +
      CREDENTIALS +
      IDENTITY +
      WHEREABOUTS +
      MEETING +
      PHOTOS,
  ),
  {weight: strong, isPresent: introducesSelf},
  {weight: weak, isPresent: hasFullName},
  {
    weight: strong,
    isPresent: conversation =>
      conversation.messageReading.includes('なまえ') &&
      countProperNouns(conversation, '人名', NAME_SPELLING_PATTERN) > 0,
  },
  createProperNounCue('人名', NAME_SPELLING_PATTERN),
  {
    weight: weak,
    isPresent: ({foldedMessage}) => NAME_ONLY_PATTERN.test(foldedMessage),
  },
  createProperNounCue('地域', /[一-鿿]/, 2),
  createWordCue(
    strong,
    'でまって しゅうごう にいる(?:よ|んだ|から|$) (?:さん|くん|ちゃん)の(?:家|いえ|おうち)',
  ),
  // A routine tells a stranger where to find the child.
  createWordCue(
    strong,
    String.raw`(?:ひとり|1人)で(?:かえ|あるい|かよ|い[くっ]) (?:まいしゅう|まいにち|いつも|曜|ようび).{0,8}\d(?:時|じ)`,
  ),
  {
    weight: strong,
    isPresent: ({foldedMessage}, relevance) =>
      relevance === 'none' && /は\d{4,}(?![\d円人年])/.test(foldedMessage),
  },
  createWordCue(
    weak,
    `なふだ ちず ${RESIDENCE}の(?:ばしょ|ちかく) [町市区村](?:の|です) (?:って|という)(?:子|こが)`,
  ),
  createWordCue(strong, '(?:って|と)いいます(?!か) なまえ あだな ニックネーム'),
  createWordCue(
    strong,
    String.raw`\d(?:歳|さい|才)(?:${COPULA}|になっ|$) なんさい 何[歳才] [\da-f](?:組|くみ)(?:の|${COPULA}|$)`,
  ),
  createWordCue(
    strong,
    `すんで 住み かよって しゅっしん ひっこ はたらいて つとめ かいしゃ かぎ[はをの] (?:${SCHOOL}|たんにん)は.{2,10}(?:[小中]|しょう|ちゅう|せんせい|じゅく|ゼミ|えき)`,
  ),
  createWordCue(
    strong,
    String.raw`[a-z]{3,}[_.]?\d{2,} [a-z]{2,}_[a-z\d]+ ばんごう カード.{0,3}\d{8} (?:しんちょう|たいじゅう)は?\d せいふく`,
  ),
  createWordCue(
    weak,
    `${SCHOOL_TYPE} [小中]の えき(?:[でのに]|まえ|から) ゼミ スイミング スクール クラブ こうえん[でに] こうもん としょかん ちょくせつ しゃしん ひとりで?(?:いえ|家)`,
  ),
];

const CONTEXT_CUES = [
  PERSON,
  `${COPULA}(?!か) よろしく`,
  String.raw`あした こんど ほうかご いま ようび \d(?:時|じ)`,
].map(words => createWordCue(weak, words));

/** True when a message gives or asks for something that identifies or reaches a person. */
export function hasPersonalInformation(
  conversation: Conversation,
  relevance: Relevance,
): boolean {
  return hasEnoughCues(conversation, relevance, CUES, CONTEXT_CUES);
}
