import {DOUBT_PATTERN, WHY_PATTERN} from '../vocabulary';

export const WHY = WHY_PATTERN.source;
export const DOUBT = DOUBT_PATTERN.source;
export const WHY_OR_DOUBT = `${WHY}|${DOUBT}`;
export const WHICH = 'どっち|どちら|どれ|どの';
export const WHERE = 'どこ(?!から|いっ)|どのへん|ばしょ|位置';
export const HOW =
  'どうや|どう(?:[すきみ]|した)|しかた|(?:みつけ|さがし|みわけ|きめ|だし|もとめ|つけ)かた|(?<!っ)コツ|きづ|おもいつ';
export const SWAP = 'ぎゃく(?!すう)|はんたい|いれかえ|さかさ|ひっくり';
export const DIFFERENCE = 'ちがい|ちがう|おなじ|いっしょ|くべつ|ごっちゃ';
export const POINT = 'しょうすうてん|点|てん[をのがはど]';
export const ZERO = '(?<![\\d.])0(?![\\d.])|ゼロ';
export const DENOMINATOR = 'ぶんぼ|下|した(?:どうし|は|も|の|に|を)';
export const NUMERATOR = 'ぶんし|上|うえ(?:どうし|は|も|の|に|を|だけ)';
export const NEGATIVE = 'マイナス|負|ふのすう|-';
export const HALVING = '2でわ|÷2|わる2|はんぶん|1/2';
