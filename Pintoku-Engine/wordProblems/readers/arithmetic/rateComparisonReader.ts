import {buildDifference, buildProduct} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  joinSurfaces,
  listDescriptors,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {
  formatPrintedAmount,
  getUnitNoun,
  joinName,
  qualifyNoun,
} from '../labels';
import {
  getDimension,
  getQuestion,
  hasValue,
  isGiven,
  listLeadingTokens,
} from '../mentions';
import type {StoryReader} from '../reader';

/** Each question with what it is measured in, and whether more of that wins. */
const CRITERIA: [
  question: RegExp,
  isNumerator: (mention: Mention) => boolean,
  prefersLarger: boolean,
][] = [
  [/安|やす|得|おとく/, mention => getDimension(mention) === 'money', false],
  [/高い/, mention => getDimension(mention) === 'money', true],
  [
    /速|はやい|長く走/,
    mention =>
      getDimension(mention) === 'length' || mention.amount.unit.isCounter,
    true,
  ],
  [
    /[こ混]んで/,
    ({amount}) => ['人', '匹', '羽', '頭'].includes(amount.unit.symbol),
    true,
  ],
  [/よく[と取採]れ/, mention => getDimension(mention) === 'mass', true],
];

function listCaseAmounts({mentions}: Story): Mention[] {
  return mentions.filter(
    mention =>
      isGiven(mention) && !(mention.clause.isQuestion && hasValue(mention, 1)),
  );
}

function listNames(pairs: Mention[][]): string[] {
  const wordLists = pairs.map(([first]) =>
    listDescriptors(
      listMarkedPhrases(listLeadingTokens(first), 'は', 'で', 'に', 'から').at(
        -1,
      ) ?? [],
    ),
  );
  const names = wordLists.map((words, index) =>
    joinName(
      words.filter(word => !containsLemma(wordLists[1 - index], word.lemma)),
    ),
  );
  return names.every(Boolean)
    ? names
    : pairs.map(([first]) => `${formatPrintedAmount(first)}の ほう`);
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const amounts = listCaseAmounts(story);
  const one = story.mentions.find(
    mention => isGiven(mention) && !amounts.includes(mention),
  );
  const [, isCriterionNumerator, prefersLarger] =
    CRITERIA.find(([pattern]) =>
      pattern.test(joinSurfaces(question.clause.sentence)),
    ) ?? [];
  const isNumerator = one
    ? (mention: Mention) => getDimension(mention) !== getDimension(one)
    : isCriterionNumerator;
  const pairs = [amounts.slice(0, 2), amounts.slice(2)];
  requireThat(
    isNumerator &&
      pairs.every(
        pair =>
          pair.filter(isNumerator).length === 1 &&
          pair[0].clause.sentence === pair[1].clause.sentence,
      ) &&
      !containsTag(story.tokens, 'distributive') &&
      !amounts.some(({amount}) => amount.perUnit),
    'the story is not two cases of one rate',
  );
  const names = listNames(pairs);
  const rates = pairs.map((pair, index) => {
    const [whole, count] = (
      isNumerator(pair[0]) ? pair : pair.toReversed()
    ).map(mention =>
      createQuantity(
        mention,
        qualifyNoun(
          names[index],
          getUnitNoun(mention.amount.unit).replace('お金', 'ねだん'),
        ),
      ),
    );
    requireThat(
      !(
        isNumerator(pair[0]) &&
        hasLemma(pair[0].modified[0], 'の') &&
        hasTag(pair[0].verb, 'buy')
      ),
      'a price may be of each one',
    );
    const perUnit = one?.amount.unit ?? count.unit;
    const label = qualifyNoun(
      names[index],
      `1${perUnit.symbol.replace('^2', '²')}あたりの ${whole.label.split(' ').at(-1)}`,
    );
    const rate = {label, unit: whole.unit, perUnit};
    builder.addRelation('perUnit', whole, buildProduct(rate, count));
    return rate;
  });
  requireThat(
    rates[0].unit.dimension === rates[1].unit.dimension &&
      rates[0].perUnit.dimension === rates[1].perUnit.dimension,
    'the rates differ in dimension',
  );
  builder.markStructural(...(one ? [one] : []));
  if (question.token.surface) {
    requireThat(one, 'the difference is not per unit');
    builder.addTarget(
      builder.addRelation(
        'compare',
        {...rates[0], label: 'ちがい'},
        buildDifference(...rates),
        {isUnordered: true},
      ).result,
      question,
    );
    return;
  }
  requireThat(
    prefersLarger !== undefined &&
      pairs[0].some(
        mention => isNumerator(mention) && isCriterionNumerator!(mention),
      ),
    'the question names no criterion',
  );
  rates.forEach((rate, index) =>
    builder.addTarget(rate, question, names[index].replaceAll(' ', '')),
  );
  builder.model.choice = prefersLarger ? 'larger' : 'smaller';
}

/** Two cases compared by their amount for one: どちらが安い, どちらがこんでいる. */
export const rateComparisonReader: StoryReader = {
  isApplicable: story =>
    listCaseAmounts(story).length === 4 &&
    containsTag(story.tokens, 'which', 'difference'),
  buildModel,
};
