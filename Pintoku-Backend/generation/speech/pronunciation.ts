import {convertToHiragana, convertToKatakana} from '@pintoku/common';
import {uniq} from 'es-toolkit';
import {toRomaji} from 'wanakana';
import {analyzeReadings} from '../furigana/analyzeReadings';
import {KANA_COUNTERS} from '../furigana/counters';
import {MAX_TEXT_LENGTH, MAX_TOKEN_LENGTH, type OpenJTalk} from '../openJTalk';

/** A word, with the spellings that are still to be tried for it, the current one first. */
interface SpelledWord {
  kana: string;
  spellings: string[];
}

const PUNCTUATION_PATTERN = /^[、。？]$/;
const VOWEL_BY_KANA = new Map(
  Array.from({length: 0x54}, (_, index) => {
    const kana = String.fromCharCode('ぁ'.charCodeAt(0) + index);
    return [kana, 'あいうえお'['aiueo'.indexOf(toRomaji(kana).at(-1) ?? '-')]];
  }),
);
/** Spellings that the dictionary reads right after a number, where ours is misread. */
const PREFERRED_SPELLINGS = new Map([
  ['割る:わる', '÷'],
  ['分:ぶん', 'ぶん'],
  ['分:ぶ', '部'],
  ['センチメートル:せんちめーとる', 'cm'],
  ['キロメートル:きろめーとる', 'km'],
]);
const HOMOPHONES: Record<string, string> = {を: 'お', ぢ: 'じ', づ: 'ず'};

/** Gives kana that sound alike one spelling: こう and こー, かくけい and かっけい. */
export function normalizePronunciation(kana: string): string {
  let vowel: string | undefined;
  return (
    convertToHiragana(kana)
      .replace(/[^ぁ-ゔー]/g, '')
      .replace(/./g, character => {
        const isLongVowel =
          character === 'ー' || ['おう', 'えい'].includes(vowel + character);
        const sound =
          (isLongVowel ? vowel : HOMOPHONES[character]) ?? character;
        vowel = VOWEL_BY_KANA.get(sound);
        return sound;
      })
      .replace(/く(?=[かきくけこ])/g, 'っ')
      // The digits に and ご are drawn out around a decimal point.
      .replace(/(?<=に)い+|(?<=ご)お+/g, '')
  );
}

/** Returns the hiragana that the synthesizer pronounces for `text`. */
export function getPronunciation(openJTalk: OpenJTalk, text: string): string {
  const katakana = openJTalk.runFrontend(text).map(token => token.pron);
  return convertToHiragana(katakana.join('').replace(/[^ァ-ヴー]/g, ''));
}

/** Returns the ways to write a word for the synthesizer, the most natural accent first. */
function listSpellings(
  text: string,
  kana: string,
  isAfterNumber: boolean,
): string[] {
  const kanjiCounter = isAfterNumber
    ? KANA_COUNTERS.find(([source]) =>
        new RegExp(`^${source}$`).test(text),
      )?.[1]
    : undefined;
  return uniq([
    kanjiCounter ?? PREFERRED_SPELLINGS.get(`${text}:${kana}`) ?? text,
    text,
    // The synthesizer reads most zeros as ゼロ; school reads them as れい.
    text.replace(/^0|(?<=\.\d*)0/g, '零').replace('.', '点'),
    kana,
    convertToKatakana(kana),
  ]);
}

/** Returns the index of the word where `text` first sounds wrong, or -1. */
function findMispronouncedIndex(
  openJTalk: OpenJTalk,
  words: SpelledWord[],
  text: string,
): number {
  const normalizeWords = (count: number) =>
    normalizePronunciation(
      words
        .slice(0, count)
        .map(word => word.kana)
        .join(''),
    );
  const expected = normalizeWords(words.length);
  const actual = normalizePronunciation(getPronunciation(openJTalk, text));
  if (actual === expected) {
    return -1;
  }
  const offset = Array.from(expected).findIndex(
    (kana, index) => kana !== actual[index],
  );
  return offset < 0
    ? words.length - 1
    : words.findIndex((_, index) => normalizeWords(index + 1).length > offset);
}

/**
 * Kanji give the natural accent but not always our reading. This respells only
 * the words that come out wrong, in hiragana and then in katakana.
 */
function spellUtterance(openJTalk: OpenJTalk, words: SpelledWord[]): string {
  for (;;) {
    const text = words.map(word => word.spellings[0]).join('');
    const wrongIndex = findMispronouncedIndex(openJTalk, words, text);
    // A word that is already katakana sounds wrong because of a neighbour.
    const word = [0, -1, 1, -2]
      .map(step => words[wrongIndex + step])
      .find(candidate => candidate?.spellings.length > 1);
    if (wrongIndex < 0 || !word) {
      return text;
    }
    word.spellings.shift();
  }
}

/** Cuts a sentence that is too long for the engine, at a pause where there is one. */
function splitUtterances(words: SpelledWord[]): SpelledWord[][] {
  const utterances: SpelledWord[][] = [[]];
  let utteranceLength = 0;
  let phraseLength = 0;
  for (const word of words) {
    const length = Math.max(...word.spellings.map(spelling => spelling.length));
    const isFull =
      phraseLength === 0 &&
      utteranceLength > MAX_TEXT_LENGTH - MAX_TOKEN_LENGTH;
    if (isFull || phraseLength + length > MAX_TOKEN_LENGTH) {
      utterances.push([]);
      utteranceLength = phraseLength = 0;
    }
    utterances.at(-1)!.push(word);
    utteranceLength += length;
    phraseLength = word.kana ? phraseLength + length : 0;
  }
  return utterances;
}

/**
 * Returns the synthesizer's input for spoken markup: one text, or several for a
 * very long sentence, that is pronounced as the furigana reads.
 */
export function spellForSynthesizer(
  openJTalk: OpenJTalk,
  spokenMarkup: string,
): string[] {
  const words = analyzeReadings(openJTalk, spokenMarkup).flatMap(
    ({text, kana}, index, allWords): SpelledWord[] => {
      if (!kana) {
        return PUNCTUATION_PATTERN.test(text)
          ? [{kana: '', spellings: [text]}]
          : [];
      }
      if (Math.max(text.length, kana.length) > MAX_TOKEN_LENGTH) {
        return Array.from(kana, mora => ({
          kana: mora,
          spellings: [convertToKatakana(mora)],
        }));
      }
      const isAfterNumber = /\d$/.test(allWords[index - 1]?.text ?? '');
      return [{kana, spellings: listSpellings(text, kana, isAfterNumber)}];
    },
  );
  return splitUtterances(words)
    .filter(utterance => utterance.some(word => /[^っー]/.test(word.kana)))
    .map(utterance => spellUtterance(openJTalk, utterance));
}
