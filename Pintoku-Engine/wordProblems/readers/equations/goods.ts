import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  isParticle,
  listDescriptors,
  listLemmas,
  readPhraseBefore,
} from '../../parsing/tokens';
import type {Mention, Token} from '../../parsing/types';
import type {Candidate} from '../askedPhrases';
import {getDirection} from '../general/comparisonPhrases';
import {getUnitNoun} from '../labels';
import {findComparative, listTokensBefore} from '../mentions';

export function isGoodsComparison(mention: Mention): boolean {
  return (
    mention.amount.unit.symbol === '倍' ||
    findComparative(mention) !== undefined
  );
}

/** 「ケーキはプリンより120円高い」, 「大人は子どもの2倍」. */
export function relateCandidates(
  builder: ModelBuilder,
  mention: Mention,
  candidates: Candidate[],
): void {
  const tokens = listTokensBefore(mention);
  const isMultiple = mention.amount.unit.symbol === '倍';
  const scope = isMultiple
    ? tokens
    : tokens.slice(
        0,
        tokens.findLastIndex(token => isParticle(token, 'より')) + 1,
      );
  const word = scope.findLast(token =>
    candidates.some(({lemmas}) => lemmas.includes(token.lemma)),
  );
  const standard = requireOne(
    candidates.filter(({lemmas}) => word && lemmas.includes(word.lemma)),
    'standard',
  );
  const subject = requireOne(
    candidates.filter(candidate => candidate !== standard),
    'compared item',
  );
  const buildComparison =
    getDirection(mention) > 0 ? buildSum : buildDifference;
  requireThat(
    !isParticle(mention.after[0], 'より'),
    'a multiple is compared again',
  );
  builder.addRelation(
    isMultiple ? 'times' : 'compare',
    subject.quantity,
    (isMultiple ? buildProduct : buildComparison)(
      standard.quantity,
      createQuantity(mention, isMultiple ? '倍' : '差'),
    ),
  );
}

/** The words that name the goods which `mention` counts or prices. */
export function listGoodsWords({
  before,
  modified,
  item,
  modifiers,
}: Mention): Token[] {
  const adjacent = listDescriptors(readPhraseBefore(before));
  if (adjacent.length > 0 && !isParticle(before.at(-1), 'の')) {
    return adjacent;
  }
  return item ? [...modifiers, item] : listDescriptors(modified);
}

export function dropSharedWords(wordLists: Token[][]): string[][] {
  return wordLists.map(words =>
    listLemmas(words).filter(
      lemma => !wordLists.every(other => containsLemma(other, lemma)),
    ),
  );
}

export function getTotalNoun({amount: {unit}}: Mention): string {
  return unit.dimension === 'money' ? '代金' : getUnitNoun(unit);
}
