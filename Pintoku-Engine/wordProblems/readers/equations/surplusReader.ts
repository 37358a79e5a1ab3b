import {findUnit, getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isPerson,
  listLemmas,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  hasMarker,
  hasValue,
  isAsked,
  isDistributive,
  isGiven,
  isNegated,
  isUnitAmount,
} from '../mentions';
import {getQuestionText} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary, NEGATED_PREDICATE} from '../vocabulary';

function isOutcome(mention: Mention): boolean {
  return (
    !isDistributive(mention) &&
    !isUnitAmount(mention) &&
    (hasTag(mention.verb, 'remain', 'lack') ||
      hasLemma(mention.verb, '空く', 'あく') ||
      isNegated(mention) ||
      containsLemma(mention.clause.tokens, '最後', 'しか'))
  );
}

/** 「ほかの部屋はすべて7人になる」 repeats a plan. */
function isRestatement(mention: Mention): boolean {
  return hasMarker(mention, 'other');
}

/** The two ways of sharing out or buying: 4枚ずつ and 5枚ずつ. */
function listPlans({mentions}: Story): Mention[] {
  return mentions.filter(
    mention =>
      isGiven(mention) &&
      !isOutcome(mention) &&
      !isRestatement(mention) &&
      (!hasValue(mention, 1) || isDistributive(mention)),
  );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const plans = listPlans(story);
  const outcomes = story.mentions.filter(
    mention => isGiven(mention) && isOutcome(mention),
  );
  const isPurchase = outcomes.some(
    mention => getDimension(mention) === 'money',
  );
  // Money collected falls short of a cost; money held falls short of a price.
  const isCollection = isPurchase && /集め|あつめ|出[すし]/.test(story.text);
  const isPriceUnknown = isPurchase && plans[0].amount.unit.isCounter;
  const totalUnit = isPurchase ? getUnit('円') : plans[0].amount.unit;
  const others = story.mentions.filter(
    mention =>
      !plans.includes(mention) &&
      mention.amount.unit.isCounter &&
      mention.amount.unit.dimension !== totalUnit.dimension,
  );
  const holder = story.tokens.find(token =>
    totalUnit.symbol === '人'
      ? hasTag(token, 'container')
      : isPerson(token) || hasTag(token, 'container'),
  );
  const holderUnit =
    others[0]?.amount.unit ??
    findUnit(isPerson(holder) ? '人' : (holder?.lemma ?? '')) ??
    getUnit('個');
  const item = isPurchase
    ? plans[0].item
    : (story.tokens.find(
        token =>
          token !== holder &&
          (totalUnit.symbol === '人'
            ? isPerson(token)
            : hasTag(token, 'thing', 'fruit', 'sweet', 'flower')),
      ) ?? plans[0].item);
  const unknown: Quantity = isPriceUnknown
    ? {
        label: `${item?.surface ?? ''}1${plans[0].amount.unit.spelling}の 値段`,
        unit: totalUnit,
      }
    : {
        label: qualifyNoun(
          isPurchase ? '' : holder?.surface,
          getUnitNoun(holderUnit),
        ),
        unit: holderUnit,
      };
  const total: Quantity = {
    label: isPurchase
      ? isCollection
        ? '費用'
        : '持っている お金'
      : qualifyNoun(item?.surface ?? '全部', getUnitNoun(totalUnit)),
    unit: totalUnit,
  };

  plans.forEach((plan, index) => {
    const isInPlan = (offset: number) =>
      offset > plan.token.offset &&
      offset < (plans[index + 1]?.token.offset ?? Infinity);
    const own = outcomes.filter(outcome => isInPlan(outcome.token.offset));
    const tokens = story.tokens.filter(token => isInPlan(token.offset));
    requireThat(
      own.length > 0 || containsLemma(tokens, 'ちょうど', 'ぴったり'),
      `"${plan.token.surface}" has no outcome`,
    );
    const isLastPartial = containsLemma(tokens, '最後', 'しか');
    const unused = own.find(
      outcome =>
        outcome.amount.unit.dimension !== totalUnit.dimension &&
        (hasTag(outcome.verb, 'remain') ||
          hasLemma(outcome.verb, '空く', 'あく')),
    );
    const excess = own.findLast(
      outcome => outcome.amount.unit.dimension === totalUnit.dimension,
    );
    const subtracted: Formula[] = [
      ...(unused ? [createQuantity(unused, '余った 数')] : []),
      ...(isLastPartial ? [1] : []),
    ];
    const used = buildProduct(
      createQuantity(
        plan,
        `${['はじめ', 'あと'][index]}の ${isPriceUnknown ? '買う 数' : `1${holderUnit.spelling}分`}`,
      ),
      buildDifference(unknown, ...subtracted),
    );
    // Spare seats (「2人分の席が空く」) mean too few people, and missing seats too many.
    const isCapacity =
      hasLemma(excess?.after[0], '分') ||
      hasLemma(excess?.verb, '空く', 'あく');
    const isShort = hasTag(excess?.verb, 'lack', 'suffice') !== isCapacity;
    builder.addRelation(
      'shortage',
      total,
      excess
        ? (isShort !== isCollection ? buildDifference : buildSum)(
            used,
            createQuantity(excess, isShort ? 'たりない 分' : '余る 分'),
          )
        : used,
    );
  });
  builder.markStructural(
    ...story.mentions.filter(
      mention =>
        hasValue(mention, 1) ||
        mention.amount.status === 'indefinite' ||
        (isRestatement(mention) &&
          mention.token.surface === plans[1].token.surface),
    ),
  );
  builder.model.preferredUnknowns.push(unknown);
  requireThat(
    !isPurchase ||
      isCollection ||
      !/代金|はら[っう]|払/.test(getQuestionText(story)),
    'the question is what was paid, not what was held',
  );
  requireThat(
    !story.mentions
      .filter(isAsked)
      .some(
        question =>
          isDistributive(question) ||
          hasTag(question.verb, 'consume') ||
          (hasTag(question.verb, 'become') &&
            hasInflection(question.verb, 'past')),
      ),
    'the question is about a third plan or an outcome',
  );
  const [unknownWord, totalWord] = isPurchase
    ? [item, undefined]
    : [holder, item];
  addNamedTargets(builder, [
    {
      quantity: unknown,
      name: unknownWord?.surface,
      lemmas: ['値段', ...listLemmas(unknownWord ? [unknownWord] : [])],
    },
    {
      quantity: total,
      name: totalWord?.surface ?? (isCollection ? '費用' : '所持金'),
      lemmas: [
        '所持金',
        '費用',
        '代金',
        'お金',
        '金額',
        '持つ',
        ...listLemmas(totalWord ? [totalWord] : []),
      ],
    },
  ]);
  requireThat(
    builder.model.targets.some(({quantity}) => quantity === unknown) ||
      !(
        /1人(?:あたり|分|の)/.test(getQuestionText(story)) ||
        story.mentions.some(
          mention =>
            isAsked(mention) &&
            hasTag(mention.verb, 'give', 'divide', 'consume', 'put'),
        )
      ),
    'the question is about what is shared out, not the total',
  );
}

/** 過不足: one total, expressed by two plans that each leave something over or short. */
export const surplusReader: StoryReader = {
  questionWords: defineVocabulary('用意|持って|クラス|学級|生徒|子ども|参加者'),
  handledWords: defineVocabulary(
    NEGATED_PREDICATE,
    '空[きくい]|あま|余|残|不足|[た足][りら]|だけ|しか|ほか|他',
  ),
  isApplicable(story) {
    const plans = listPlans(story);
    return (
      plans.length === 2 &&
      getDimension(plans[0]) === getDimension(plans[1]) &&
      (plans.every(isDistributive) ||
        plans.every(plan =>
          containsTag(plan.clause.sentence, 'buy', 'distributive'),
        )) &&
      story.mentions.some(mention => isOutcome(mention) && !isAsked(mention))
    );
  },
  buildModel,
};
