import {isJuniorHigh} from '@pintoku/common';
import {Polynomial} from '../../../math/Polynomial';
import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasTag,
  isParticle,
  listDescriptors,
  listLemmas,
  readPhraseAfter,
  readPhraseBefore,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {getMeasureNoun, joinName, qualifyNoun} from '../labels';
import {
  findComparative,
  hasMarker,
  isAsked,
  isGiven,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** Returns the things that the ratio compares, by the words that only each of them has: 「酢と油を2：3」. */
export function findParties(
  ratio: Mention,
  partCount: number,
  {tokens}: Story,
): Token[][] {
  const lists = tokens.flatMap((token, index) => {
    if (
      !(isParticle(token, 'と') || token.kind === 'comma') ||
      token.offset > ratio.token.offset
    ) {
      return [];
    }
    const phrases = [readPhraseBefore(tokens, index)];
    for (
      let cursor = index;
      phrases.length < partCount &&
      (isParticle(tokens[cursor], 'と') || tokens[cursor]?.kind === 'comma');
      cursor += phrases.at(-1)!.length + 1
    ) {
      phrases.push(readPhraseAfter(tokens, cursor + 1));
    }
    const words = phrases.map(listDescriptors);
    const parties = words.map(own =>
      own.filter(
        word =>
          !hasTag(word, 'ratio') &&
          !words.every(other => containsLemma(other, word.lemma)),
      ),
    );
    const isList =
      parties.length === partCount &&
      parties.every(party => party.length > 0) &&
      (partCount > 2 || token.kind === 'particle');
    return isList ? [parties] : [];
  });
  requireThat(lists.length > 0, 'the ratio names no parties');
  return lists.at(-1)!;
}

function buildRatioModel(builder: ModelBuilder): void {
  const {story} = builder;
  const ratio = requireOne(listMentions(story, 'ratio'), 'ratio');
  const parties = findParties(ratio, ratio.amount.ratioTerms!.length, story);
  const headcounts = listHeadcounts(story, parties.length);
  const given = requireOne(
    story.mentions.filter(
      mention =>
        isGiven(mention) && mention !== ratio && !headcounts.includes(mention),
    ),
    'given amount',
  );
  const {unit} = given.amount;
  const noun = getMeasureNoun(given);
  requireThat(
    !containsTag(story.tokens, 'perimeter', 'remainder', 'remain') &&
      !containsLemma(story.tokens, '相似', '対角線', '斜辺') &&
      !(containsTag(story.tokens, 'side') && containsTag(story.tokens, 'area')),
    'the amounts are not the parts themselves',
  );
  builder.markStructural(ratio, ...headcounts);

  const parts = parties.map((party, index) => ({
    name: joinName(party),
    lemmas: listLemmas(party),
    quantity: {label: qualifyNoun(joinName(party), noun), unit} as Quantity,
    term: {
      label: qualifyNoun(joinName(party), '比'),
      unit: NO_UNIT,
      value: Polynomial.from(ratio.amount.ratioTerms![index]),
    } as Quantity,
  }));
  const terms = parts.map(part => part.term);
  const whole = {
    name: '全体',
    lemmas: ['全部', '全体', '合計', '合わせて', 'できる'],
    quantity: {label: `全体の ${noun}`, unit} as Quantity,
    term: {label: '全体の 比', unit: NO_UNIT} as Quantity,
  };
  const givenLemmas = listLemmas([
    ...listLeadingTokens(given).slice(-6),
    ...given.modified,
  ]);
  const named = parts.filter(part =>
    part.lemmas.some(lemma => givenLemmas.includes(lemma)),
  );
  const isDifference =
    findComparative(given) !== undefined || hasMarker(given, 'difference');
  requireThat(
    named.length < 2 || named.length === parts.length,
    'the given amount is of some parts only',
  );
  // In 「学年の男子と女子」 only the word next to と tells the first party from the whole.
  const isOfWhole =
    named.length !== 1 ||
    (named[0] === parts[0] &&
      parties[0].length > parties[1].length &&
      parties[0][0].kind === 'noun' &&
      !givenLemmas.includes(parties[0].at(-1)!.lemma));
  const known = isOfWhole || isDifference ? whole : named[0];
  requireThat(
    known === whole || !hasMarker(given, 'total'),
    'the given amount may be the whole or a part',
  );
  Object.assign(
    known.quantity,
    createQuantity(given, isDifference ? 'ちがい' : known.quantity.label),
  );
  addNamedTargets(builder, [...parts, whole]);

  const asked = [...parts, whole].filter(part =>
    builder.model.targets.some(target => target.quantity === part.quantity),
  );
  requireThat(
    asked.includes(whole) ||
      !story.mentions.some(
        mention => isAsked(mention) && hasMarker(mention, 'total'),
      ),
    'the whole is asked, but a part is solved',
  );
  if (isDifference) {
    requireThat(
      terms.length === 2 && !asked.includes(whole),
      'a difference relates two parts',
    );
    builder.addRelation(
      'ratio',
      Object.assign(whole.term, {label: '比の ちがい'}),
      buildDifference(...terms),
      {isUnordered: true},
    );
  } else if ([known, ...asked].includes(whole)) {
    builder.addRelation('ratio', whole.term, buildSum(...terms));
  }
  if (isJuniorHigh(story.grade) && asked.length === 1 && !isDifference) {
    builder.addRelation(
      'proportion',
      asked[0].quantity,
      buildQuotient(buildProduct(asked[0].term, known.quantity), known.term),
    );
    return;
  }
  const share = {label: `比の 1に あたる ${noun}`, unit, perUnit: NO_UNIT};
  [known, ...asked].forEach(part =>
    builder.addRelation('ratio', part.quantity, buildProduct(share, part.term)),
  );
}

/** A ratio with one part, the whole or the difference given. */
export const ratioReader: StoryReader = {
  questionWords: defineVocabulary('でき[るた]|もらう|出す|入れる'),
  handledWords: defineVocabulary('より|多|少な|[長短高安重軽]|差|ちがい'),
  handledTags: ['ratio'],
  isApplicable: story => listMentions(story, 'ratio').length > 0,
  buildModel: buildRatioModel,
};
