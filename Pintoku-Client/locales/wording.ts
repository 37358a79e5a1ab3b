import {isEarlyGrade, isJuniorHigh, type Grade} from '@pintoku/common';
import {PHRASE_BREAK} from '../components/text/plainText';

interface Strings {
  [key: string]: string | Strings;
}

/** Each wording is an i18next language, derived from the same locale file. */
export const WORDINGS = ['early', 'elementary', 'junior'] as const;
type Wording = (typeof WORDINGS)[number];

const JUNIOR_SUFFIX = '_junior';
const PHRASE_SPACE_PATTERN = /(?<=[^ -~]) | (?=[^ -~])/g;

export function getWording(grade: Grade): Wording {
  if (isJuniorHigh(grade)) {
    return 'junior';
  }
  return isEarlyGrade(grade) ? 'early' : 'elementary';
}

/**
 * A child's string is written for E1, with a space between phrases. From E3 on
 * each space becomes an invisible line-break opportunity, and in junior high
 * `key_junior` replaces `key`.
 */
export function deriveWording(strings: Strings, wording: Wording): Strings {
  const deriveValue = (value: string | Strings) => {
    if (typeof value !== 'string') {
      return deriveWording(value, wording);
    }
    return wording === 'early'
      ? value
      : value.replace(PHRASE_SPACE_PATTERN, PHRASE_BREAK);
  };
  return Object.fromEntries(
    Object.entries(strings)
      .filter(([key]) => !key.endsWith(JUNIOR_SUFFIX))
      .map(([key, value]) => [
        key,
        deriveValue(
          wording === 'junior'
            ? (strings[key + JUNIOR_SUFFIX] ?? value)
            : value,
        ),
      ]),
  );
}
