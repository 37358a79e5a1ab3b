import {requireThat} from '../model/ReadingFailure';
import {hasTag, isParticle} from '../parsing/tokens';
import type {Story, Token} from '../parsing/types';

/** Characters by which an unknown word may state or undo a quantity: 双子, 両面, 半袋, 未使用, 週給. */
const QUANTIFYING_PATTERN =
  /^(?:[双両半毎隔未倍週年]|りょう|左右)|半$|[〇一二三四五六七八九十百千]つ|ペア|ダブル|ハーフ|カップル|夫婦|親子|こだま|やまびこ/;

/** Returns why `token` cannot be taken as an opaque name or a harmless word. */
function findRejectionReason(
  token: Token,
  previous: Token | undefined,
  next: Token | undefined,
): string | undefined {
  // The analyzer takes the kana of 竹ひご for an adverb.
  const continuesNoun =
    previous?.kind === 'noun' &&
    previous.tags.length === 0 &&
    /^[ぁ-ん]+$/.test(token.surface);
  if (hasTag(token, 'unlisted') && !continuesNoun) {
    return 'is an unknown function word';
  }
  if (token.kind !== 'noun' || token.tags.length > 0) {
    return undefined;
  }
  if (/^[一-鿿].*ま(?:す|した|せん)/.test(token.surface)) {
    return 'is a verb read as a noun';
  }
  if (QUANTIFYING_PATTERN.test(token.surface)) {
    return 'may state a quantity';
  }
  const isSuffix =
    previous?.amount?.status === 'given' &&
    /^[ぁ-ん一-鿿]$/.test(token.surface) &&
    !isParticle(next, 'を', 'が');
  return isSuffix ? 'is an unknown suffix of an amount' : undefined;
}

/** For every reader, a word outside the lexicon must be a content word that hides no amount. */
export function checkWords({tokens}: Story): void {
  tokens.forEach((token, index) => {
    const reason = findRejectionReason(
      token,
      tokens[index - 1],
      tokens[index + 1],
    );
    requireThat(!reason, `"${token.surface}" ${reason}`);
  });
}
