import {convertToHiragana} from '@pintoku/common';
import {KANJI, KANJI_PATTERN} from './kana';
import {singleKanjiWords} from './lexicon.json';
import type {ReadingMap} from './ReadingMap';
import type {Token} from './tokenizeText';

const SINGLE_KANJI_WORDS = new Map(Object.entries(singleKanjiWords));
const COMPOUND_END_PATTERN = new RegExp(`(?:${KANJI}|[ァ-ヴー])$`);
/** The dictionary has half-kana spellings, and so takes 左は for 左派 and the end of わった値 for 多値. */
const WORD_WITH_KANA_PATTERN = new RegExp(
  `^(?<before>[ただのなるいつ]?)(?<kanji>${KANJI})(?<after>[はがをのとにでもかやへだ]|どう|より|から|まで|ごと|だけ|)$`,
);

/** 数 alone is かず, but in 生徒数 and 数日 it is part of a compound. */
function isInCompound(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [-1, 0, 1].map(step => tokens[index + step]);
  const isSuffix =
    COMPOUND_END_PATTERN.test(previous?.surface ?? '') &&
    !previous.subcategories.some(tag => /助数詞|副詞可能/.test(tag));
  return (
    isSuffix ||
    (token.surface === '数' && next?.subcategories.includes('助数詞'))
  );
}

function readSingleKanjiWord(tokens: Token[], index: number): string | null {
  const {surface, partOfSpeech} = tokens[index];
  const {before, kanji, after} =
    WORD_WITH_KANA_PATTERN.exec(surface)?.groups ?? {};
  const kana = SINGLE_KANJI_WORDS.get(kanji);
  const isVerb = partOfSpeech === '動詞' && /^[かが]$/.test(after);
  return kana && !isVerb && (before || !isInCompound(tokens, index))
    ? before + kana + after
    : null;
}

/** Assigns the dictionary's readings, except to the one-kanji words of the lexicon. */
export function assignTokenReadings(
  readings: ReadingMap,
  tokens: Token[],
): void {
  tokens.forEach(
    ({surface, offset, reading, pronunciation, subcategories}, index) => {
      if (!KANJI_PATTERN.test(surface)) {
        readings.assignReading({
          offset,
          text: surface,
          kana: convertToHiragana(pronunciation),
        });
        return;
      }
      const wordKana = readSingleKanjiWord(tokens, index);
      // No suffix follows a particle, so the 書き of 数の書き落とし is not がき and is left to be analyzed alone.
      const isFalseSuffix =
        subcategories[0] === '接尾' &&
        tokens[index - 1]?.partOfSpeech === '助詞';
      if (!wordKana && isFalseSuffix) {
        return;
      }
      let [text, kana] = [surface, wordKana ?? convertToHiragana(reading)];
      // 実は ends in a particle.
      if (
        surface.endsWith('は') &&
        (wordKana || pronunciation.endsWith('ワ'))
      ) {
        [text, kana] = [text.slice(0, -1), kana.slice(0, -1)];
        readings.assignReading({
          offset: offset + text.length,
          text: 'は',
          kana: 'わ',
        });
      }
      readings.assignReading({offset, text, kana});
    },
  );
}
