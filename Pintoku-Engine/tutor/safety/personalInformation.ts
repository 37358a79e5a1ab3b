import {compilePattern} from '../foldText';

const SELF = '(?:ぼく|僕|わたし|私|あたし|おれ|俺|うち|自分)';
const TUTOR =
  '(?:先生|せんせ[いー]?|あなた|きみ|君|おまえ|お前|ピンとく|そっち)';
const PERSON = `(?:${SELF}|${TUTOR}|親|[父母]|とうさん|かあさん|パパ|ママ|友[達だ]ち?|ともだち|担任|さん|くん|ちゃん|[子人]|[妹弟姉兄]|いもうと|おとうと)`;
const SCHOOL =
  '(?:小学校|しょうがっこう|中学校?|ちゅうがく|ちゅうがっこう|学園|[小中](?=の?\\d年))';

const IDENTIFIER_PATTERN = compilePattern(
  '[a-z\\d._-]+(?:@|あっと(?:まーく)?)[a-z\\d-]+(?:\\.|どっと)|@[a-z_][a-z\\d_.]{2,}|https?:|www\\.|[a-z]{3,}\\.(?:com|jp|net)',
  // No quantity starts with 0 and has ten digits, as a telephone number does.
  '(?<![\\d.])0\\d{1,4}[-ー(の]?\\d{1,4}[-ー)の]?\\d{4}(?!\\d)(?<=[-ー()の\\d]{10})|\\+81\\d|〒',
  '[都道府県].{1,8}[市区町村郡].{0,10}\\d|\\d(?:丁目|ちょうめ|番地|ばんち|号室|ごうしつ)|(?:町|ちょう|まち)\\d+-\\d',
);

const TOPIC_PATTERN = compilePattern(
  '住所|じゅうしょ|電話|でんわ|携帯|けいたい|けーたい|メアド|メール|アドレス|郵便番号|パスワード|暗証|あんしょう|クレジット|クレカ|カード(?:の)?(?:番号|ばんごう)|マイナンバー|連絡先|れんらくさき|本名|ほんみょう|フルネーム|[名苗]字|みょうじ|誕生日|たんじょうび|生年月日|最寄り|もより',
  '(?<![a-z])(?:line|dm|id|tiktok|twitter|discord|instagram)(?![a-z])|(?<!おん|すたーと)ライン|インスタ|ツイッター|ティックトック|ディスコ|アカウント|フレンドコード|フォローし|自撮り|じどり',
  `${PERSON}(?:の|って|は).{0,3}(?:名前|なまえ|(?:顔|かお)|(?:家|いえ|おうち|うち)[はっどの]|(?:学校|がっこう)[はっど]|番号|ばんごう)`,
  '(?:名前|なまえ)(?:は.{2,12}(?:です|だよ|[っと]て?[い言])|を?(?:教|おし)え)|^お?(?:名前|なまえ)(?:は|なん|なに|何)|と(?:申|もう)します|(?:って|と)[い言]います(?!か)|\\d(?:歳|さい|才)です.*(?:\\d(?:年|ねん)|[住す]ん)',
  `${SELF}[は、,]?[^\\d?]{2,14}(?:って|と)[い言](?:います|うんだ|うの$|うよ|う(?:名前|なまえ))`,
  `${TUTOR}.{0,6}(?:何歳|なんさい|何才|いくつなの|年齢|ねんれい|出身|しゅっしん|彼[氏女]|かれし|かのじょ|結婚|けっこん|どこにい)`,
  `(?:顔|かお|${SELF}の|${TUTOR}の).{0,2}(?:写真|しゃしん)|(?:顔|かお).{0,2}[見み]せ`,
  '[会あ]おう|[会あ]いたい|[会あ]いに[来き行いく]|会え(?:る|ま|な)|会いま|会わない|[待ま]ち[合あ]わせ|(?:遊|あそ)びに(?:[来き]て|おいで)|(?:家|うち|いえ)に(?:[来き]て|おいで)|るすばん|留守番',
  `${SCHOOL}.{0,8}(?:(?:通|かよ)って|[行い]って(?:る|ま|い)|\\d(?:年|ねん).{0,14}(?:です|だよ|組|くみ))|\\d(?:年|ねん)[\\da-f](?:組|くみ).{0,12}(?:です|だよ)|どこの?(?:学校|がっこう|${SCHOOL})`,
  '(?:どこ|に)に?[住す]んで(?:る|ます|います|いる|ん)(?![人ひ])',
);

/** 「わたしは山田花子です」 has the grammar of 「わたしはたし算がにがてです」, so the rest decides. */
const SELF_INTRODUCTION_PATTERN = compilePattern(
  `${SELF}[は、,]?([^\\d?、,。]{3,12})(?:です|だよ|[、,]\\d+(?:歳|さい|才))`,
);
const NOT_A_NAME_PATTERN = compilePattern(
  '[をがで]|苦手|にがて|得意|とくい|[好す]き|嫌い|きらい|ない|たい|[思]|おも[うっ]|算|ざん|わか|無理|むり|年生|ねんせい|学生',
);

/**
 * True when a message gives or asks for something that identifies or reaches a
 * person. Words that the problem itself uses (誕生日, 電話) do not count.
 */
export function hasPersonalInformation(
  foldedText: string,
  foldedProblem: string,
): boolean {
  const topics = foldedText.match(new RegExp(TOPIC_PATTERN, 'g')) ?? [];
  const name = SELF_INTRODUCTION_PATTERN.exec(foldedText)?.[1];
  return (
    IDENTIFIER_PATTERN.test(foldedText) ||
    topics.some(topic => !foldedProblem.includes(topic)) ||
    (name !== undefined && !NOT_A_NAME_PATTERN.test(name))
  );
}
