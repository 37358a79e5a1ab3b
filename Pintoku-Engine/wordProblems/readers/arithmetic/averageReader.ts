import {Polynomial} from '../../../math/Polynomial';
import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  isEntity,
  isParticle,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {getDistinctName, getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  hasMarker,
  hasValue,
  isAsked,
  isDistributive,
  isGiven,
  listLeadingTokens,
} from '../mentions';
import {getTextBefore, listAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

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
  const givens = story.mentions.filter(
    mention => isGiven(mention) && mention.amount.unit !== NO_UNIT,
  );
  const countPeers = (mention: Mention) =>
    givens.filter(other => getDimension(other) === getDimension(mention))
      .length;
  const [commonest = question] = givens
    .toReversed()
    .sort((left, right) => countPeers(right) - countPeers(left));
  const [givenMean] = listAmounts(story, '平均[^。,\\d]{0,3}<given>');
  const {unit} = (
    question.amount.unit === NO_UNIT ? (givenMean ?? commonest) : question
  ).amount;
  const isValue = (mention: Mention) =>
    isAsked(mention) ||
    (mention.amount.unit.dimension === unit.dimension &&
      (unit.symbol === '日' ||
        !['日', '週間'].includes(mention.amount.unit.symbol)) &&
      !(
        hasValue(mention, 1) &&
        containsTag(mention.after.slice(0, 3), 'average', 'per')
      )) ||
    (mention.amount.unit === NO_UNIT && mention.after[0]?.kind !== 'noun');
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
  requireThat(
    !values.some(
      value =>
        !means.includes(value) &&
        isGiven(value) &&
        (isDistributive(value) ||
          (/と[^,]*(?:どちらも|ともに|それぞれ)$/.test(
            getTextBefore(story, value),
          ) &&
            value !== values[0])),
    ),
    'one value stands for several items',
  );
  const findSize = (mean: Mention) => {
    const earlier = sizes.filter(size => size.token.offset < mean.token.offset);
    const named = earlier.filter(({item, before}) =>
      containsLemma(
        mean.before.filter(isEntity),
        (isEntity(before.at(-1)) ? before.at(-1) : item)?.lemma ?? '',
      ),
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
    if (
      hasMarker(mean, 'total') &&
      !(adjacent?.clause === mean.clause && isOwn)
    ) {
      return undefined;
    }
    return named.length === 1 && !(adjacent?.clause === mean.clause && isOwn)
      ? named[0]
      : isOwn
        ? adjacent
        : undefined;
  };
  const getSize = (mean: Mention) =>
    findSize(mean)?.amount.value?.toNumber() ?? Infinity;
  const overall =
    means.find(mean => hasMarker(mean, 'total', 'everyone')) ??
    means.reduce(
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
  const isNamed = ({sum}: Group) =>
    sum.label.includes('の ') &&
    getTextBefore(story, overall).includes(sum.label.split('の ')[0]);
  requireThat(
    means.length > 1 ||
      !groups.some(isNamed) ||
      (isNamed(groups[0]) && isNamed(groups.at(-1)!)),
    'the mean names only some of the values',
  );
  requireThat(
    !values.some(value => hasValue(value, 0)) ||
      !/た[^。,\d]{1,4}の平均/.test(
        getTextBefore(story, overall).replace(/数の平均/, ''),
      ),
    'the question may leave out the values of 0',
  );
  requireThat(
    !story.text.includes('1日') ||
      !groups.every(({sum}) => /[週月年]の /.test(sum.label)),
    'the values are of longer periods than the mean',
  );
  const totalSize = groups.reduce((sum, group) => sum + group.size, 0);
  requireThat(groups.length >= 2, 'a mean needs several values');
  const stated = sizes.filter(size => hasValue(size, totalSize));
  requireThat(
    stated.length > 0 ||
      values.every(
        (value, index) =>
          means.includes(value) ||
          (index === 0
            ? !/と[^,]+[はが]$/.test(getTextBefore(story, value)) ||
              values.slice(1).every(({before}) => !before.some(isEntity))
            : listMarkedPhrases(listLeadingTokens(value), 'は', 'が', 'も')
                .length < 2),
      ),
    'a listed item has no value of its own',
  );
  const listedCount = groups.filter(
    ({sum, size}) => sum.value && size === 1,
  ).length;
  builder.markStructural(
    ...sizes.filter(
      size =>
        stated.length > 0 &&
        hasMarker(size, 'among') &&
        hasValue(size, listedCount),
    ),
  );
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
  questionWords: defineVocabulary(
    '平均|残り|教科|男女|[あ合]わせ|クラス|[1一]人',
  ),
  handledWords: defineVocabulary('残り|のこり'),
  handledTags: ['average'],
  isApplicable: story =>
    containsTag(story.tokens, 'average') &&
    story.mentions.filter(isGiven).length > 1,
  buildModel,
};
