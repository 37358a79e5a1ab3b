import {isJuniorHigh} from '@pintoku/common';
import {Polynomial} from '../../../math/Polynomial';
import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildGcd,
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
  getQuestion,
  hasMarker,
  isAsked,
  isGiven,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';

/** Returns the things that the ratio compares, by the words that only each of them has: 「酢と油を2：3」. */
function findParties(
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
        word => !words.every(other => containsLemma(other, word.lemma)),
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
      !containsLemma(story.tokens, '相似'),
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
  const known = named.length === 1 && !isDifference ? named[0] : whole;
  Object.assign(
    known.quantity,
    createQuantity(given, isDifference ? 'ちがい' : known.quantity.label),
  );
  addNamedTargets(builder, [...parts, whole]);

  const asked = [...parts, whole].filter(part =>
    builder.model.targets.some(target => target.quantity === part.quantity),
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
  handledTags: ['ratio'],
  isApplicable: story => listMentions(story, 'ratio').length > 0,
  buildModel: buildRatioModel,
};

/** A length on a map and the length that it stands for. */
export const scaleReader: StoryReader = {
  handledTags: ['scale'],
  isApplicable: story =>
    containsTag(story.tokens, 'scale') &&
    listMentions(story, 'length').length === 2,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const scale = requireOne(
      listMentions(story, 'ratio', 'none', 'proportion'),
      'scale',
    );
    const {ratioTerms, value} = scale.amount;
    const magnification = ratioTerms
      ? ratioTerms[1].div(ratioTerms[0])
      : value?.coefficient.inverse();
    requireThat(
      magnification?.gt(1),
      `"${scale.token.surface}" is not a reduction`,
    );
    const lengths = listMentions(story, 'length');
    const actualMention = requireOne(
      lengths
        .filter(mention => containsLemma(listLeadingTokens(mention), '実際'))
        .concat(
          containsLemma(story.tokens, '実際')
            ? []
            : lengths.filter(
                mention =>
                  !listLeadingTokens(mention).some(token =>
                    hasTag(token, 'scale'),
                  ),
              ),
        ),
      'actual length',
    );
    const [actual, drawn] = [
      actualMention,
      lengths.find(mention => mention !== actualMention)!,
    ].map((mention, index) =>
      createQuantity(mention, index === 0 ? '実際の 長さ' : '縮図の 長さ'),
    );
    requireThat(question.amount.unit !== NO_UNIT, 'the question names no unit');
    builder.addRelation(
      'scale',
      actual,
      buildProduct(drawn, {
        label: '縮尺の 分母',
        unit: NO_UNIT,
        value: Polynomial.from(magnification!),
      }),
    );
    builder.markStructural(scale);
    builder.addTarget(isAsked(actualMention) ? actual : drawn, question);
  },
};

/** Two amounts whose ratio is asked for in lowest terms. */
export const lowestRatioReader: StoryReader = {
  handledTags: ['ratio'],
  isApplicable: story =>
    /比を[^。]*(?:簡単|かんたん|かん単)|(?:簡単|かんたん|かん単)な(?:整数の)?比/.test(
      story.text,
    ) && listMentions(story, 'ratio').length === 0,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const givens = story.mentions.filter(isGiven);
    requireThat(
      givens.length === 2 &&
        givens[0].amount.unit.dimension === givens[1].amount.unit.dimension,
      'a ratio needs two amounts of one dimension',
    );
    const amounts = findParties(question, 2, story).map(party =>
      createQuantity(
        requireOne(
          givens.filter(({descriptors}) =>
            containsLemma(descriptors, ...listLemmas(party)),
          ),
          `amount of ${joinName(party)}`,
        ),
        qualifyNoun(joinName(party), getMeasureNoun(givens[0])),
      ),
    );
    const divisor = builder.deriveQuantity(
      'commonDivisor',
      '最大公約数',
      amounts[0].unit,
      buildGcd(...amounts),
    );
    for (const amount of amounts) {
      const term = {label: amount.label.replace(/[^ ]+$/, '比'), unit: NO_UNIT};
      builder.addRelation('times', amount, buildProduct(divisor, term));
      builder.addTarget(term, question);
    }
    builder.model.answerSeparator = '：';
  },
};
