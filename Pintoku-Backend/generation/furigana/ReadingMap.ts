import {convertToHiragana} from '@pintoku/common';
import {escapeRegExp} from 'es-toolkit';
import {KANA_PATTERN, KANJI_PATTERN} from './kana';

/** A stretch of text and its hiragana. */
export interface Reading {
  offset: number;
  text: string;
  kana: string;
}

/** The readings of a text. The first reading assigned to a character stays. */
export class ReadingMap {
  private readonly readingByOffset: (Reading | undefined)[] = [];

  getReading(offset: number): Reading | undefined {
    return this.readingByOffset[offset];
  }

  isAssigned(offset: number, length: number): boolean {
    return this.readingByOffset.slice(offset, offset + length).some(Boolean);
  }

  assignWholeReading(reading: Reading): void {
    if (reading.kana && !this.isAssigned(reading.offset, reading.text.length)) {
      for (let index = 0; index < reading.text.length; index++) {
        this.readingByOffset[reading.offset + index] = reading;
      }
    }
  }

  /**
   * Divides a word at its kana and at the parts that have a reading already, and
   * gives each other part its share: 見取 and 図 of 見取り図.
   */
  assignReading(word: Reading): void {
    const parts = KANJI_PATTERN.test(word.text) ? this.splitWord(word) : [];
    const source = parts
      .map(({kana}) => `(${escapeRegExp(kana) || '.+?'})`)
      .join('');
    const match = parts.length > 1 && new RegExp(`^${source}$`).exec(word.kana);
    if (match) {
      parts.forEach((part, index) =>
        this.assignWholeReading({...part, kana: match[index + 1]}),
      );
    } else {
      this.assignWholeReading(word);
    }
  }

  listReadings(): Reading[] {
    return [...new Set(this.readingByOffset)].filter(
      reading => reading !== undefined,
    );
  }

  /** A part whose reading is not known has empty `kana`. */
  private splitWord({offset, text}: Reading): Reading[] {
    const parts: Reading[] = [];
    text.split('').forEach((character, index) => {
      const assigned = this.getReading(offset + index);
      const kana = KANA_PATTERN.test(character)
        ? convertToHiragana(character)
        : '';
      const lastPart = parts.at(-1);
      if (!assigned && !kana && lastPart?.kana === '') {
        lastPart.text += character;
      } else if (!assigned || assigned !== lastPart) {
        parts.push(assigned ?? {offset: offset + index, text: character, kana});
      }
    });
    return parts;
  }
}
