import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {
  createConstant,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity, Relation} from '../../model/types';
import {hasTag} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {qualifyNoun} from '../labels';
import {findComparative, getDimension} from '../mentions';
import {getTextAfter, getTextBefore} from '../phrases';
import {listPartWords} from './figureWords';

export function isSideComparison(mention: Mention): boolean {
  return (
    ['proportion', 'ratio'].includes(getDimension(mention)) ||
    findComparative(mention) !== undefined
  );
}

function listRatioRelations(ratio: Mention, sides: Quantity[]): Relation[] {
  const share = {label: '比の 1に あたる 長さ', unit: sides[0].unit};
  return sides.map((side, index) => ({
    meaning: 'ratio',
    result: side,
    formula: buildProduct(
      share,
      createConstant(
        qualifyNoun(side.label, '比'),
        ratio.amount.ratioTerms![index],
      ),
    ),
  }));
}

/** 「横が縦より4cm長い」, 「横は縦の2倍より1cm短い」 and 「縦と横の比が3：5」. `peers` delimit each one's text. */
export function listSideRelations(
  builder: ModelBuilder,
  comparisons: Mention[],
  peers: Mention[],
  getPart: (word: string) => Quantity,
): Relation[] {
  const {story} = builder;
  return comparisons.flatMap((mention, index): Relation[] => {
    const text = getTextBefore(story, mention, peers);
    if (/^より[も,]?$/.test(text) && index > 0) {
      return [];
    }
    const {ratioTerms} = mention.amount;
    const words = listPartWords(text).slice(-(ratioTerms?.length ?? 2));
    requireThat(
      new Set(words).size === (ratioTerms?.length ?? 2) &&
        !/[面体容]積[^,]*$/.test(text),
      `"${mention.token.surface}" does not compare two sides`,
    );
    if (ratioTerms) {
      builder.markStructural(mention);
      return listRatioRelations(mention, words.map(getPart));
    }
    const isMultiple = getDimension(mention) === 'proportion';
    const standardWord = listPartWords(
      isMultiple ? text : text.slice(0, text.lastIndexOf('より') + 1),
    ).at(-1);
    requireThat(standardWord, `"${mention.token.surface}" has no standard`);
    const subject = getPart(words.find(word => word !== standardWord)!);
    const standard = getPart(standardWord);
    const scaled = isMultiple
      ? buildProduct(standard, createQuantity(mention, '倍'))
      : standard;
    const difference = isMultiple
      ? getTextAfter(story, mention).startsWith('より') &&
        comparisons[index + 1]
      : mention;
    if (!difference) {
      return [{meaning: 'times', result: subject, formula: scaled}];
    }
    const combine = hasTag(findComparative(difference), 'more')
      ? buildSum
      : buildDifference;
    return [
      {
        meaning: 'compare',
        result: subject,
        formula: combine(scaled, createQuantity(difference, 'ちがい')),
      },
    ];
  });
}
