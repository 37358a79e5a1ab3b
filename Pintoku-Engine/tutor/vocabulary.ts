import {compileWords, joinWords} from './foldText';

/* Word lists that several classifiers share. Kana also matches the reading of kanji. */

export const SELF = joinWords('ぼく わたし あたし おれ うち じぶん');
export const TUTOR = joinWords(
  'せんせ[いー]? あなた きみ おまえ あんた ピンとく そっち',
);
export const FAMILY = joinWords(`
  [親父母兄姉弟妹] おや[がにはの] とうさん とうちゃん かあさん かあちゃん パパ ママ おとん おかん
  にいちゃん にいさん ねえちゃん ねえさん おとうと いもうと じいちゃん ばあちゃん おじさん おばさん かぞく
`);
export const PEER = joinWords(`
  ともだち みんな クラス せんぱい こうはい だんし じょし どうきゅうせい しんゆう グループ あいつ の子 のこ[がに] あのこ
  たんにん コーチ こもん かんとく おとな しらないひと おとこのひと かれし かのじょ
`);
export const SCHOOL = joinWords(
  'がっこう きょうしつ じゅく ぶかつ がくどう ほけんしつ',
);
export const HOME = joinWords(
  '家 いえ[にではがのを] おうち うち[にでは] じたく',
);

export const WHY_PATTERN = compileWords(`
  なんで(?!す|し|も) 何で(?!す|し|も) なにゆえ なぜ ど[うーお]?して(?!も) なんのため 何のため りゆう わけは なぞ(?!なぞ)[?。]*$ [るくす]いみ[はがっ?]*$ いみある
`);
/** Objections such as 「たすんじゃないの？」 ask for a reason without saying why. */
export const DOUBT_PATTERN = compileWords(`
  だめ あかん いけない ひつよう いるの いら(?:ない|ん)の なきゃ なくても [てで]も?いい ないの じゃな[いく] のに
  へん(?:だ|じゃ|な|$) おかし ふしぎ なっとく ほんと
`);
/** 「ケーキでいうと？」, 「ブロックでやって」 */
export const ANALOGY_PATTERN = compileWords(
  'たとえ で(?:せつめい|おしえ|いうと|いったら|やって(?![もた])|かんがえ(?:ると|て|たら)|みせ|あらわ[すし])',
);
