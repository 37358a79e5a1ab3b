import {Polynomial} from '../../../math/Polynomial';
import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {containsLemma, containsTag, isParticle} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {getDistinctName, getUnitNoun, qualifyNoun} from '../labels';
import {
  getQuestion,
  hasMarker,
  hasValue,
  isAsked,
  isGiven,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';

interface Group {
  sum: Quantity;
  size: number;
}

function isMean(mention: Mention, previous: Mention | undefined): boolean {
  const unitLead =
    previous && hasValue(previous, 1) ? listLeadingTokens(previous) : [];
  return containsTag([...listLeadingTokens(mention), ...unitLead], 'average');
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  requireThat(
    !containsLemma(story.tokens, 'より'),
    'a value is given relative to another',
  );
  const {unit} =
    question.amount.unit === NO_UNIT
      ? story.mentions.findLast(
          mention => isGiven(mention) && !mention.clause.isQuestion,
        )!.amount
      : question.amount;
  const isValue = (mention: Mention) =>
    isAsked(mention) ||
    (mention.amount.unit.dimension === unit.dimension &&
      (unit.symbol === '日' ||
        !['日', '週間'].includes(mention.amount.unit.symbol)) &&
      !(
        hasValue(mention, 1) &&
        containsTag(mention.after.slice(0, 3), 'average', 'per')
      )) ||
    mention.amount.unit === NO_UNIT;
  const sizes = story.mentions.filter(
    mention => !isValue(mention) && !hasValue(mention, 1),
  );
  const values = story.mentions.filter(isValue);
  requireThat(
    !values.some(
      mention =>
        isGiven(mention) &&
        isParticle(mention.after[0], 'の') &&
        unit.isCounter,
    ),
    'a count has the unit of the values',
  );
  const means = values.filter(mention =>
    isMean(mention, story.mentions[story.mentions.indexOf(mention) - 1]),
  );
  const findSize = (mean: Mention) => {
    const earlier = sizes.filter(size => size.token.offset < mean.token.offset);
    const named = earlier.filter(
      ({item}) => item && containsLemma(mean.before, item.lemma),
    );
    const adjacent = earlier.at(-1);
    const isOwn =
      adjacent &&
      !means.some(
        other =>
          other !== mean &&
          other.token.offset > adjacent.token.offset &&
          other.token.offset < mean.token.offset,
      );
    return named.length === 1 && !(adjacent?.clause === mean.clause && isOwn)
      ? named[0]
      : isOwn
        ? adjacent
        : undefined;
  };
  const getSize = (mean: Mention) =>
    findSize(mean)?.amount.value?.toNumber() ?? Infinity;
  const overall = means.reduce(
    (best, mean) => (getSize(mean) >= getSize(best) ? mean : best),
    means[0],
  );
  requireThat(
    overall &&
      !values.some(
        mention => hasMarker(mention, 'total') && mention !== overall,
      ),
    'no mean covers the values',
  );

  requireThat(
    findSize(overall) ||
      means.length === 1 ||
      means.length === values.length ||
      hasMarker(overall, 'total'),
    'the overall mean has no count',
  );
  const groups = values
    .filter(mention => mention !== overall)
    .map((mention, index): Group => {
      if (!means.includes(mention)) {
        const name = getDistinctName(
          {...mention, item: undefined},
          values.filter(other => other !== mention),
        );
        return {
          sum: {
            ...createQuantity(
              mention,
              qualifyNoun(name || `${index + 1}つ目`, getUnitNoun(unit)),
            ),
            unit: mention.amount.unit === NO_UNIT ? unit : mention.amount.unit,
          },
          size: 1,
        };
      }
      const size = findSize(mention);
      requireThat(size, `the mean "${mention.token.surface}" has no count`);
      const name = size.token.surface;
      const product = buildProduct(
        createQuantity(mention, `${name}の 平均`),
        createQuantity(size, getUnitNoun(size.amount.unit)),
      );
      return {
        sum: builder.deriveQuantity('average', `${name}の 合計`, unit, product),
        size: getSize(mention),
      };
    });
  const totalSize = groups.reduce((sum, group) => sum + group.size, 0);
  requireThat(groups.length >= 2, 'a mean needs several values');
  const stated = sizes.filter(size => hasValue(size, totalSize));
  builder.markStructural(
    ...stated,
    ...story.mentions.filter(
      mention => !isValue(mention) && hasValue(mention, 1),
    ),
  );
  const count = {
    label: '個数',
    unit:
      stated[0]?.amount.unit ??
      findSize(means[0])?.amount.unit ??
      getUnit('個'),
    value: Polynomial.from(totalSize),
  };
  const sum = builder.deriveQuantity(
    'combine',
    '合計',
    unit,
    buildSum(...groups.map(group => group.sum)),
  );
  const mean = {
    ...createQuantity(overall, '平均'),
    unit: isAsked(overall) ? unit : overall.amount.unit,
  };
  builder.addRelation('average', sum, buildProduct(mean, count));
  const asked = builder
    .listQuantities()
    .find(quantity => quantity.mention === question);
  requireThat(asked, 'the question is outside the mean');
  builder.addTarget(asked, question);
}

/** The mean of listed values or of groups, with any one of them unknown. */
export const averageReader: StoryReader = {
  handledTags: ['average'],
  isApplicable: story =>
    containsTag(story.tokens, 'average') &&
    story.mentions.filter(isGiven).length > 1,
  buildModel,
};

/** 仮平均: values given as signed differences from a standard. */
export const deviationReader: StoryReader = {
  handledTags: ['average'],
  isApplicable: ({text, tokens}) =>
    containsTag(tokens, 'average') &&
    /基準|目標|仮/.test(text) &&
    /-\d/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const deviations = story.mentions.filter(({token}) =>
      /^(?:[-+]|0(?!\.))/.test(token.surface),
    );
    const sizes = listHeadcounts(story, deviations.length).concat(
      listMentions(story, 'time').filter(mention =>
        hasValue(mention, deviations.length),
      ),
    );
    const standards = story.mentions.filter(
      mention =>
        isGiven(mention) &&
        ![...deviations, ...sizes].includes(mention) &&
        !hasValue(mention, 1),
    );
    requireThat(
      isMean(question, undefined) &&
        standards.length > 0 &&
        standards.every(
          ({token}) => token.surface === standards[0].token.surface,
        ) &&
        !containsLemma(story.tokens, '前日', '前回'),
      'the differences are not from one standard',
    );
    const {unit} = standards[0].amount;
    const differences = deviations.map((mention, index) => ({
      ...createQuantity(mention, `${index + 1}つ目の 差`),
      unit,
    }));
    const meanDifference = {label: '差の 平均', unit};
    const count = {
      label: '個数',
      unit: sizes[0]?.amount.unit ?? getUnit('個'),
      value: Polynomial.from(deviations.length),
    };
    builder.addRelation(
      'average',
      builder.deriveQuantity(
        'combine',
        '差の 合計',
        unit,
        buildSum(...differences),
      ),
      buildProduct(meanDifference, count),
    );
    builder.addTarget(
      builder.deriveQuantity(
        'combine',
        '平均',
        unit,
        buildSum(createQuantity(standards[0], '基準'), meanDifference),
      ),
      question,
    );
    builder.markStructural(
      ...sizes,
      ...standards,
      ...story.mentions.filter(mention => hasValue(mention, 1)),
    );
    builder.model.allowsNegatives = true;
  },
};
