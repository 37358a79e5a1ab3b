import {NO_UNIT} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  isParticle,
  listDescriptors,
  listLemmas,
  readPhraseBefore,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {addNamedTargets, type Candidate} from '../askedPhrases';
import {getDirection} from '../general/comparisonPhrases';
import {getRole} from '../general/terms';
import {getUnitNoun, joinName, qualifyNoun} from '../labels';
import {
  findComparative,
  getDimension,
  hasMarker,
  hasValue,
  isAsked,
  isGiven,
  listLeadingTokens,
  listTokensBefore,
} from '../mentions';
import type {StoryReader} from '../reader';

function isComparison(mention: Mention): boolean {
  return (
    mention.amount.unit.symbol === '倍' ||
    findComparative(mention) !== undefined
  );
}

/** 「ケーキはプリンより120円高い」, 「大人は子どもの2倍」. */
function relateCandidates(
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
function listGoodsWords({before, modified, item, modifiers}: Mention): Token[] {
  const adjacent = listDescriptors(readPhraseBefore(before));
  if (adjacent.length > 0 && !isParticle(before.at(-1), 'の')) {
    return adjacent;
  }
  return item ? [...modifiers, item] : listDescriptors(modified);
}

function dropSharedWords(wordLists: Token[][]): string[][] {
  return wordLists.map(words =>
    listLemmas(words).filter(
      lemma => !wordLists.every(other => containsLemma(other, lemma)),
    ),
  );
}

function getTotalNoun({amount: {unit}}: Mention): string {
  return unit.dimension === 'money' ? '代金' : getUnitNoun(unit);
}

function listValueMentions({mentions}: Story): Mention[] {
  const givens = mentions.filter(
    mention => isGiven(mention) && !hasValue(mention, 1),
  );
  return givens.filter(
    mention =>
      givens.filter(other => getDimension(other) === getDimension(mention))
        .length >= 3 && !isComparison(mention),
  );
}

/** つるかめ算: two kinds with known sizes, their total count and their total size. */
export const twoKindsReader: StoryReader = {
  handledTags: [],
  isApplicable: story => listValueMentions(story).length >= 3,
  buildModel(builder) {
    const {story} = builder;
    const values = listValueMentions(story);
    const isTotalFirst = values
      .slice(1)
      .every(({amount}) => amount.value!.compare(values[0].amount.value!) < 0);
    const [first, second] = values.slice(Number(isTotalFirst));
    const totals = values.filter(
      mention => mention !== first && mention !== second,
    );
    const ones = story.mentions.filter(mention => hasValue(mention, 1));
    const link = requireOne(
      story.mentions.filter(
        mention =>
          isGiven(mention) &&
          ![first, second, ...totals, ...ones].includes(mention) &&
          mention.amount.unit.symbol !== '種類',
      ),
      'total count',
    );
    const unit =
      story.mentions.find(
        mention =>
          (mention === link || isAsked(mention)) &&
          mention.amount.unit.isCounter,
      )?.amount.unit ?? ones[0]?.amount.unit;
    requireThat(
      unit &&
        (isComparison(link) ||
          hasMarker(link, 'total') ||
          containsTag(listLeadingTokens(link), 'combine')),
      'the count is not of both kinds',
    );
    const wordLists = [first, second].map(mention => [
      ...listGoodsWords(mention),
      ...ones
        .filter(
          one =>
            one.after.length <= 1 &&
            story.mentions[story.mentions.indexOf(one) + 1] === mention,
        )
        .flatMap(one => listDescriptors(one.before).slice(-1)),
    ]);
    const lemmaLists = dropSharedWords(wordLists);
    const kinds = [first, second].map((mention, index) => {
      const name =
        joinName(
          wordLists[index].filter(word =>
            lemmaLists[index].includes(word.lemma),
          ),
        ) || mention.token.surface;
      return {
        name,
        lemmas: [...lemmaLists[index], mention.token.lemma],
        quantity: {label: qualifyNoun(name, getUnitNoun(unit)), unit},
      };
    });
    if (isComparison(link)) {
      relateCandidates(builder, link, kinds);
    } else {
      builder.addRelation(
        'combine',
        createQuantity(link, `${getUnitNoun(unit)}の 合計`),
        buildSum(...kinds.map(kind => kind.quantity)),
      );
    }
    const noun = getTotalNoun(first);
    const costs = [first, second].map((mention, index) =>
      builder.deriveQuantity(
        'groups',
        qualifyNoun(kinds[index].name, noun),
        first.amount.unit,
        buildProduct(
          createQuantity(mention, `${kinds[index].name} 1${unit.spelling}分`),
          kinds[index].quantity,
        ),
      ),
    );
    const restated = totals.filter(
      mention =>
        mention.clause.isQuestion &&
        [first, second].some(
          ({token}) => token.surface === mention.token.surface,
        ),
    );
    const [paid, change] = totals.filter(
      mention => !restated.includes(mention),
    );
    requireThat(
      paid && (!change || getRole(change, 'money', story) === 'remainder'),
      'the total is not stated',
    );
    const total = change
      ? builder.deriveQuantity(
          'change',
          `${noun}の 合計`,
          paid.amount.unit,
          buildDifference(
            createQuantity(paid, '出した お金'),
            createQuantity(change, 'おつり'),
          ),
        )
      : createQuantity(paid, `${noun}の 合計`);
    builder.addRelation('combine', total, buildSum(...costs));
    builder.markStructural(
      ...ones,
      ...restated,
      ...story.mentions.filter(
        ({amount}) =>
          amount.unit.symbol === '種類' || amount.status === 'indefinite',
      ),
    );
    builder.model.preferredUnknowns.push(...kinds.map(kind => kind.quantity));
    addNamedTargets(builder, kinds);
  },
};

function buildBasketModel(builder: ModelBuilder): void {
  const {story} = builder;
  const valueMention = story.mentions.find(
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
    const words = listGoodsWords(mention);
    requireThat(words.length > 0, `"${mention.token.surface}" counts nothing`);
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
          other => other.clause === mention.clause && isComparison(other),
        ));
    if (isComparison(mention)) {
      comparisons.push(mention);
    } else if (
      (isInQuestion && hasValue(mention, 1)) ||
      isPerOne ||
      mention.amount.unit.symbol === '種類'
    ) {
      builder.markStructural(mention);
    } else if (mention.amount.unit.isCounter) {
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
  dropSharedWords(goods.map(({words}) => words)).forEach(
    (lemmas, index) => (goods[index].lemmas = lemmas),
  );
  comparisons.forEach(mention => relateCandidates(builder, mention, goods));
  builder.model.preferredUnknowns.push(...goods.map(({quantity}) => quantity));
  addNamedTargets(builder, goods);
}

/** Two goods of unknown price in baskets of known value: ノート3冊と鉛筆2本で560円. */
export const basketReader: StoryReader = {
  handledTags: [],
  isApplicable: ({mentions}) =>
    mentions.filter(
      mention => isGiven(mention) && mention.amount.unit.isCounter,
    ).length >= 2 && mentions.length >= 5,
  buildModel: buildBasketModel,
};
