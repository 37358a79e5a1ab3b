import {foldMarkup} from './conversation';
import {compilePattern} from './foldText';
import {listMentionedTerms} from './glossary';
import {
  containsNotation,
  listNotationMentions,
  listNumbers,
} from './messageNotation';

/** Moves that a child and a slide may name in different words. */
const CONCEPT_PATTERNS = [
  'たし[ざ算てた]|たす|足[しす]|あわせ|合わせ|和',
  'ひ[きくい]|引[きくい]|のこ[りる]|残|差',
  'かけ|掛け|倍|ばい|積|×',
  '(?<![終おかまさ変代])わ(?:[るり]|って)|割[るりっ]|÷|商|半分|はんぶん',
  'わけ[るてた]|分け|ばらば?ら|分解',
  'そろえ|揃え|通分|つうぶん|同じにす|おなじにす',
  'ひっくり|逆|ぎゃく|さかさ|入れ[か替]え|いれかえ',
  '符号|ふごう|マイナス|プラス|移項|いこう',
  '消|け[すし]|きえ|なくな|無視|どこに?[い行]った',
  'うご[かく]|動|ずら|ずれ|うつ[すし]|移[すし動]',
  'くり[上あ]|繰り上|(?:小さい|ちいさい|ちっちゃい|うえの|上の)1',
  'くり[下さ]|繰り下|[か借]り[るてた]|くずす|へ[るっ]|減',
  '小数点|しょうすうてん|てん[をのが]',
  '[先]に|さきに|順|じゅん',
  '2つ|ふたつ|どちら|両方',
  'かっこ|括弧',
  'た[てたつ][るなの]|立[てたつ]',
  'おろ[すし]',
  '(?:と|って)お[くい]|と置|とする|表す|あらわす',
  '代入|だいにゅう|[入い]れ[るてた]',
  '分母|ぶんぼ|(?:下|した)(?:どうし|は|も|の)',
  '分子|ぶんし|(?:上|うえ)(?:どうし|だけ)',
].map(source => compilePattern(source));

const QUESTION_WORD_PATTERN =
  /なんで|どうして|なぜ|ですか|なの|するの|なるの|じゃ|だめ|いいの|わか[らん]\S*|[?。、,!]/g;
const WEIGHTS = {notation: 4, term: 3, concept: 3, number: 2, bigram: 0.4};

interface Feature {
  weight: number;
  isIn(foldedPassage: string): boolean;
}

function listFeatures(foldedMessage: string): Feature[] {
  const bigrams = foldedMessage
    .split(QUESTION_WORD_PATTERN)
    .flatMap(part =>
      Array.from(part.slice(1), (_, index) => part.slice(index, index + 2)),
    );
  const buildFeatures = <Item>(
    items: Item[],
    weight: number,
    isIn: (passage: string, item: Item) => boolean,
  ) =>
    [...new Set(items)].map(item => ({
      weight,
      isIn: (passage: string) => isIn(passage, item),
    }));
  const compounds = listNotationMentions(foldedMessage)
    .map(({source}) => source)
    .filter(source => !/^[\d.]+$/.test(source));
  const letters = foldedMessage.match(/(?<![a-z\d])[abcnxy](?![a-z])/g) ?? [];
  return [
    ...buildFeatures(letters, WEIGHTS.number, (passage, letter) =>
      new RegExp(`(?<![-+\\da-z])${letter}[=をがの]`).test(passage),
    ),
    ...buildFeatures(compounds, WEIGHTS.notation, containsNotation),
    ...buildFeatures(
      listNumbers(foldedMessage),
      WEIGHTS.number,
      containsNotation,
    ),
    ...buildFeatures(
      listMentionedTerms(foldedMessage),
      WEIGHTS.term,
      (passage, {names}) =>
        names.some(name => name.length > 1 && passage.includes(name)),
    ),
    ...buildFeatures(
      CONCEPT_PATTERNS.filter(pattern => pattern.test(foldedMessage)),
      WEIGHTS.concept,
      (passage, pattern) => pattern.test(passage),
    ),
    ...buildFeatures(bigrams, WEIGHTS.bigram, (passage, bigram) =>
      passage.includes(bigram),
    ),
  ];
}

export function mentionsMath(foldedMessage: string): boolean {
  return listFeatures(foldedMessage).some(
    feature => feature.weight > WEIGHTS.bigram,
  );
}

/**
 * Orders `items` by what their markup shares with the message; a rarer feature
 * counts more. A relevant item shares a number, term or move.
 */
export function rankPassages<Item>(
  foldedMessage: string,
  items: Item[],
  getMarkup: (item: Item) => string,
): {item: Item; score: number; isRelevant: boolean}[] {
  const passages = items.map(item => ({
    item,
    text: foldMarkup(getMarkup(item)),
    score: 0,
    isRelevant: false,
  }));
  for (const {weight, isIn} of listFeatures(foldedMessage)) {
    const matches = passages.filter(({text}) => isIn(text));
    for (const match of matches) {
      match.isRelevant ||= weight > WEIGHTS.bigram;
      match.score += weight / Math.sqrt(matches.length);
    }
  }
  return passages.sort((left, right) => right.score - left.score);
}

/** Keeps the order of `texts` unless one of them shares something with the message. */
export function sortByRelevance(
  foldedMessage: string,
  texts: string[],
): string[] {
  const ranked = rankPassages(foldedMessage, texts, text => text);
  return ranked[0].score >= 2 * WEIGHTS.bigram
    ? ranked.map(({item}) => item)
    : texts;
}
