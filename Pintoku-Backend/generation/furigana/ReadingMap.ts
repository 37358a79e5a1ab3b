import {convertToHiragana, KANA} from './kana';

/** A stretch of text and its hiragana. */
export interface Reading {
  offset: number;
  text: string;
  kana: string;
}

const RUN_PATTERN = new RegExp(`(${KANA}+)|(?:(?!${KANA})[^])+`, 'g');

/** Splits a word at its kana, so that ruby covers only 見取 and 図 of 見取り図. */
function splitAtKana(word: Reading): Reading[] {
  const runs = [...word.text.matchAll(RUN_PATTERN)];
  const source = runs
    .map(([, kana]) => `(${kana ? convertToHiragana(kana) : '.+?'})`)
    .join('');
  const match = runs.length > 1 && new RegExp(`^${source}$`).exec(word.kana);
  return match
    ? runs.map((run, index) => ({
        offset: word.offset + run.index,
        text: run[0],
        kana: match[index + 1],
      }))
    : [word];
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
    if (!this.isAssigned(reading.offset, reading.text.length)) {
      for (let index = 0; index < reading.text.length; index++) {
        this.readingByOffset[reading.offset + index] = reading;
      }
    }
  }

  assignReading(word: Reading): void {
    splitAtKana(word).forEach(reading => this.assignWholeReading(reading));
  }

  listReadings(): Reading[] {
    return [...new Set(this.readingByOffset)].filter(
      reading => reading !== undefined,
    );
  }
}
