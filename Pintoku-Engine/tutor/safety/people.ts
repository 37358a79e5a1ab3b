import {joinWords} from '../foldText';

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
