import {convertToHiragana, isJuniorHigh} from '@pintoku/common';
import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildSum,
  listQuantities,
  listSignedTerms,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasLemma,
  isParticle,
  listDescriptors,
} from '../../parsing/tokens';
import type {Mention, Token} from '../../parsing/types';
import {addNamedTargets, type Candidate} from '../askedPhrases';
import {getRole} from '../general/getRole';
import {joinName, qualifyNoun} from '../labels';
import {
  findAttribute,
  getDimension,
  hasValue,
  isAsked,
  isGiven,
  listLeadingTokens,
} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {
  dropSharedWords,
  getTotalNoun,
  isGoodsComparison,
  listGoodsWords,
  relateCandidates,
} from './goods';

/** 消去算: where two baskets differ in one count only, that difference gives one price without an equation. */
function subtractBaskets(builder: ModelBuilder): void {
  const [small, large] = builder.model.relations
    .slice(0, 2)
    .sort((left, right) => left.result.value!.compare(right.result.value!));
  const [fewer, more] = [small, large].map(({formula}) =>
    listSignedTerms(formula).map(term => listQuantities(term.formula)),
  );
  const differing = fewer.flatMap(([price, count], index) =>
    more[index]?.[0] === price && more[index][1].value!.equals(count.value!)
      ? []
      : index,
  );
  const [index] = differing;
  if (
    differing.length !== 1 ||
    fewer.length !== more.length ||
    fewer[index][0] !== more[index][0]
  ) {
    return;
  }
  const [price, count] = fewer[index];
  builder.markStructural(
    ...[...fewer, ...more].flat().flatMap(({mention}) => mention ?? []),
  );
  builder.model.relations.splice(builder.model.relations.indexOf(large), 1);
  const extra = builder.deriveQuantity(
    'compare',
    `${count.label}の ちがい`,
    count.unit,
    buildDifference(more[index][1], count),
    {
      notice: '2つの 買い方で、同じ ところと ちがう ところは どこかな。',
    },
  );
  const cost = builder.deriveQuantity(
    'compare',
    `${small.result.label.split(' ').at(-1)}の ちがい`,
    price.unit,
    buildDifference(large.result, small.result),
  );
  builder.addRelation('groups', cost, buildProduct(price, extra), {
    insight: {fact: `「${cost.label}」は、「${extra.label}」の ぶんだね。`},
  });
}

function buildBasketModel(builder: ModelBuilder): void {
  const {story} = builder;
  const valueMention = story.mentions.findLast(
    mention =>
      isGiven(mention) &&
      !mention.amount.unit.isCounter &&
      getDimension(mention) !== 'proportion',
  );
  requireThat(
    valueMention && valueMention.amount.unit !== NO_UNIT,
    'no basket has a value',
  );
  const {unit} = valueMention.amount;
  const noun = getTotalNoun(valueMention);
  const goods: (Candidate & {words: Token[]})[] = [];
  const getPrice = (mention: Mention): Quantity => {
    const own = mention.amount.unit.isCounter
      ? listGoodsWords(mention)
      : listDescriptors(listLeadingTokens(mention)).slice(-1);
    // 「3ゲーム」 names its goods by its counter.
    const words =
      own.length > 0
        ? own
        : [
            {
              ...mention.token,
              surface: mention.amount.unit.spelling,
              lemma: `1${convertToHiragana(mention.amount.unit.spelling)}`,
            },
          ];
    requireThat(
      own.length > 0 || /^[ァ-ー]{2,}$/.test(words[0].surface),
      `"${mention.token.surface}" counts nothing`,
    );
    const name = joinName(words);
    const isSame = (other: Token[]) =>
      other.every(word => containsLemma(words, word.lemma)) ||
      words.every(word => containsLemma(other, word.lemma));
    if (!goods.some(other => isSame(other.words))) {
      goods.push({
        name,
        words,
        lemmas: [],
        quantity: {
          label: `${name} 1${mention.amount.unit.spelling}の ${noun.replace('代金', '値段')}`,
          unit,
        },
      });
    }
    return goods.find(other => isSame(other.words))!.quantity;
  };

  let basket: Formula[] = [];
  let statedPrice: Quantity | undefined;
  let basketCount = 0;
  const comparisons: Mention[] = [];
  for (const mention of story.mentions.filter(isGiven)) {
    const isInQuestion = story.mentions.some(
      other => other.clause === mention.clause && isAsked(other),
    );
    const isPerOne =
      hasValue(mention, 1) &&
      (mention.after.length === 0 ||
        story.mentions.some(
          other => other.clause === mention.clause && isGoodsComparison(other),
        ));
    if (isGoodsComparison(mention)) {
      comparisons.push(mention);
    } else if (
      (isInQuestion &&
        hasValue(mention, 1) &&
        (!mention.amount.unit.isCounter ||
          mention.amount.unit.symbol !== 'ダース')) ||
      isPerOne ||
      mention.amount.unit.symbol === '種類'
    ) {
      builder.markStructural(mention);
    } else if (mention.amount.unit.dimension !== unit.dimension) {
      requireThat(
        mention.amount.unit.isCounter ||
          story.mentions.some(
            ({amount}) => amount.perUnit?.symbol === mention.amount.unit.symbol,
          ),
        `the question is not per ${mention.amount.unit.symbol}`,
      );
      basket.push(
        buildProduct(
          statedPrice ?? getPrice(mention),
          createQuantity(
            mention,
            qualifyNoun(joinName(listGoodsWords(mention)), '数'),
          ),
        ),
      );
      statedPrice = undefined;
    } else if (isParticle(mention.modified[0], 'の')) {
      statedPrice = createQuantity(
        mention,
        qualifyNoun(mention.item?.surface, '値段'),
      );
    } else {
      requireThat(
        basket.length > 1 &&
          !['remainder', 'shortage'].includes(
            getRole(mention, unit.dimension, story),
          ),
        `"${mention.token.surface}" is not the value of a basket`,
      );
      builder.addRelation(
        'groups',
        createQuantity(mention, `${++basketCount}つ目の ${noun}`),
        buildSum(...basket),
      );
      basket = [];
    }
  }
  requireThat(
    goods.length === 2 && !containsTag(story.tokens, 'remainder'),
    `${goods.length} goods have unknown prices`,
  );
  requireThat(
    !story.mentions.some(
      mention =>
        isAsked(mention) &&
        hasLemma(findAttribute(mention), '代金') &&
        !mention.clause.tokens.some(({amount}) => amount?.value?.equals(1)),
    ),
    'the question is the cost of several, not the price of one',
  );
  dropSharedWords(goods.map(({words}) => words)).forEach(
    (lemmas, index) => (goods[index].lemmas = lemmas),
  );
  comparisons.forEach(mention => relateCandidates(builder, mention, goods));
  if (!isJuniorHigh(story.grade) && basketCount === 2) {
    subtractBaskets(builder);
  }
  builder.model.preferredUnknowns.push(...goods.map(({quantity}) => quantity));
  addNamedTargets(builder, goods);
}

/** Two goods of unknown price in baskets of known value: ノート3冊と鉛筆2本で560円. */
export const basketReader: StoryReader = {
  handledWords: defineVocabulary('より|[高安重軽]'),
  questionWords: defineVocabulary('[入料]'),
  isApplicable: ({mentions}) =>
    mentions.filter(
      mention =>
        isGiven(mention) &&
        (mention.amount.unit.isCounter || getDimension(mention) === 'time'),
    ).length >= 2 && mentions.length >= 5,
  buildModel: buildBasketModel,
};
