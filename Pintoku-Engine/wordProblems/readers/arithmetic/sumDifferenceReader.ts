import {COMPLEMENTS} from '../../lexicon/things';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  isParticle,
  joinSurfaces,
  listDescriptors,
  listLemmas,
  listMarkedPhrases,
  readPhraseAfter,
  readPhraseBefore,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {getDirection} from '../general/comparisonPhrases';
import {getMeasureNoun, joinName, qualifyNoun} from '../labels';
import {
  findComparative,
  getDimension,
  isAsked,
  isGiven,
  listGivenAmounts,
  listLeadingTokens,
} from '../mentions';
import {getTextAfter} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** The two things of 「兄は弟より」 or 「兄と弟…兄のほうが」, the subject first. */
function findParties(story: Story, comparison: Mention): Token[][] {
  const tokens = listLeadingTokens(comparison);
  const listWords = (...particles: string[]) =>
    listMarkedPhrases(tokens, ...particles)
      .map(listDescriptors)
      .findLast(words => words.length > 0) ?? [];
  const subject = listWords('は', 'が', 'を');
  const stated =
    getDimension(comparison) === 'proportion'
      ? listDescriptors(readPhraseBefore(tokens))
      : listWords('より');
  const listed = story.tokens.flatMap((token, index) =>
    isParticle(token, 'と')
      ? [
          [
            readPhraseBefore(story.tokens, index),
            readPhraseAfter(story.tokens, index + 1),
          ].map(listDescriptors),
        ]
      : [],
  );
  const namesSubject = (words: Token[]) =>
    containsLemma(words, ...listLemmas(subject));
  const standard =
    stated.length > 0
      ? stated
      : (listed
          .find(pair => pair.some(namesSubject))
          ?.find(words => !namesSubject(words)) ?? []);
  const parties = [subject, standard].map((words, index, pair) =>
    words.filter(({lemma}) => !containsLemma(pair[1 - index], lemma)),
  );
  requireThat(
    parties.every(words => words.length > 0),
    'the comparison does not name two parties',
  );
  return parties;
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const givens = listGivenAmounts(story).filter(
    mention => !builder.model.structuralMentions.includes(mention),
  );
  const multiple = givens.find(mention => mention.amount.unit.symbol === '倍');
  const difference = givens.find(findComparative);
  const total = requireOne(
    givens.filter(mention => mention !== multiple && mention !== difference),
    'total',
  );
  requireThat(
    (multiple ?? difference) &&
      (!multiple ||
        !difference ||
        getTextAfter(story, multiple).startsWith('より')),
    'the parts are not compared once',
  );
  const parties = findParties(story, (multiple ?? difference)!);
  const lemmas = parties.map(listLemmas);
  const ownTokens = [...listLeadingTokens(total), ...total.modified];
  const namedCount = lemmas.filter(own =>
    containsLemma(ownTokens, ...own),
  ).length;
  const isProduct = /の積/.test(joinSurfaces(ownTokens));
  const isWhole =
    isProduct ||
    /[あ合]わせ|全部で|ぜんぶで|合計|和/.test(joinSurfaces(ownTokens)) ||
    /分け|わけ|2[つ本]に切|1[こ個つ本]ずつ買/.test(story.text) ||
    COMPLEMENTS.some(pair =>
      pair.every(lemma => lemmas.flat().includes(lemma)),
    );
  requireThat(
    namedCount !== 1 &&
      isWhole &&
      !story.mentions.filter(isAsked).some(findComparative),
    `"${total.token.surface}" is not the sum of the parts`,
  );
  const measured = isProduct ? (difference ?? total) : total;
  const {unit} = measured.amount;
  const noun = getMeasureNoun(measured).replace('代金', 'ねだん');
  const parts = parties.map((party, index) => ({
    name: joinName(party).replaceAll(' ', ''),
    lemmas: lemmas[index],
    quantity: {label: qualifyNoun(joinName(party), noun), unit},
  }));
  const [subject, standard] = parts.map(({quantity}) => quantity);
  const scaled = multiple
    ? buildProduct(standard, createQuantity(multiple, '倍'))
    : standard;
  builder.addRelation(
    difference ? 'compare' : 'times',
    subject,
    difference
      ? (getDirection(difference) > 0 ? buildSum : buildDifference)(
          scaled,
          createQuantity(difference, 'ちがい'),
        )
      : scaled,
  );
  if (isProduct) {
    builder.addRelation(
      'phrase',
      createQuantity(total, '積'),
      buildProduct(subject, standard),
    );
  } else {
    builder.addRelation(
      'combine',
      createQuantity(total, `全部の ${noun}`),
      buildSum(subject, standard),
    );
  }
  builder.model.preferredUnknowns.push(standard);
  const getFirstOffset = (own: string[]) =>
    story.tokens.findIndex(token => own.includes(token.lemma));
  addNamedTargets(
    builder,
    parts.toSorted(
      (left, right) =>
        getFirstOffset(left.lemmas) - getFirstOffset(right.lemmas),
    ),
  );
}

/** 和差算 and 分配算: a total of two parts, one of which is compared with the other. */
export const sumDifferenceReader: StoryReader = {
  handledTags: ['more', 'less', 'divide', 'combine', 'buy'],
  vocabulary: defineVocabulary(
    'より|和|受け取|1[こ個つ本]ずつ(?=買)|切[っりる]|2人[でのに]|2[つ本]に(?=[分わ切])',
    '(?<=年齢の)積(?=[はが]\\d)',
  ),
  isApplicable: story =>
    story.mentions.some(
      mention =>
        isGiven(mention) &&
        (findComparative(mention) || mention.amount.unit.symbol === '倍'),
    ),
  buildModel,
};
