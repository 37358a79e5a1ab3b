import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createConstant, createQuantity} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {isEntity} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {qualifyNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  hasMarker,
  isDistributive,
  isGiven,
  listGivenAmounts,
  listHeadcounts,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import {
  getQuestionText,
  getTextBefore,
  listAmounts,
  listPhrases,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

function getGoodsName(story: Story, mention: Mention): string | undefined {
  return (
    listLeadingTokens(mention).findLast(isEntity)?.surface ??
    (getTextBefore(story, mention) ? undefined : mention.item?.surface)
  );
}

/** Two purchases with one unknown price, which cost the same or in a stated multiple. */
export const equalCostReader: StoryReader = {
  handledTags: ['buy'],
  vocabulary: defineVocabulary('同じ|等し'),
  isApplicable: ({text}) =>
    /代金(?:の合計)?[はが].*代金(?:の合計)?(?:[とに](?:等し|同じ)|の\d倍)/.test(
      text,
    ),
  buildModel(builder) {
    const {story} = builder;
    const unit = getUnit('円');
    const counts = story.mentions.filter(
      mention =>
        isGiven(mention) &&
        mention.amount.unit.isCounter &&
        !mention.clause.isQuestion &&
        mention.after.length > 0,
    );
    const findPrice = (count: Mention) =>
      story.mentions
        .slice(0, story.mentions.indexOf(count))
        .slice(-1)
        .find(mention => getDimension(mention) === 'money');
    const unpriced = counts.filter(count => !findPrice(count));
    const name = requireOne(
      [...new Set(unpriced.map(count => getGoodsName(story, count)))],
      'goods of unknown price',
    );
    requireThat(
      name &&
        new RegExp(`${name}1.の(?:値段|ねだん)`).test(getQuestionText(story)),
      `the question is not the price of ${name}`,
    );
    const price = {
      label: `${name} 1${unpriced[0].amount.unit.spelling}の 値段`,
      unit,
    };
    const splitOffset = story.text.indexOf('代金');
    const [first, second] = [true, false].map((isFirst, index) => {
      const terms = counts
        .filter(({token}) => token.offset < splitOffset === isFirst)
        .map(count => {
          const [stated, goods] = [
            findPrice(count),
            getGoodsName(story, count),
          ];
          return buildProduct(
            stated ? createQuantity(stated, qualifyNoun(goods, '値段')) : price,
            createQuantity(
              count,
              `${index + 1}回目の ${qualifyNoun(goods, '数')}`,
            ),
          );
        });
      requireThat(terms.length > 0, `purchase ${index + 1} is empty`);
      return builder.deriveQuantity(
        'groups',
        `${index + 1}回目の 代金`,
        unit,
        buildSum(...terms),
      );
    });
    const [multiple] = listMentions(story, 'proportion');
    builder.addRelation(
      multiple ? 'times' : 'compare',
      first,
      multiple ? buildProduct(second, createQuantity(multiple, '倍')) : second,
    );
    builder.markStructural(...listHeadcounts(story, 1));
    builder.addTarget(price, getQuestion(story));
  },
};

function listPricedGoods(
  story: Story,
): {name: string; lemmas: string[]; price: Quantity}[] {
  return listAmounts(story, '<money>の(?!お|代金)').flatMap(mention => {
    const word = mention.modified.findLast(isEntity);
    return word
      ? {
          name: word.surface,
          lemmas: [word.lemma],
          price: createQuantity(mention, `${word.surface} 1つの ねだん`),
        }
      : [];
  });
}

/** As many of one goods as of another, with the sum or the difference of their costs. */
export const pairedGoodsReader: StoryReader = {
  handledTags: ['buy', 'difference'],
  vocabulary: defineVocabulary(
    '同じ[本個こ冊枚]?数(?:ずつ|だけ)|(?<=何.{1,2})ずつ',
  ),
  isApplicable: story =>
    /同じ.?数(?:ずつ|だけ)買/.test(story.text) &&
    listPricedGoods(story).length === 2,
  buildModel(builder) {
    const {story} = builder;
    const prices = listPricedGoods(story).map(({price}) => price);
    const total = requireOne(
      listMentions(story, 'money').filter(
        mention => !prices.some(price => price.mention === mention),
      ),
      'cost',
    );
    const isDifference = /差|ちがい/.test(getTextBefore(story, total));
    const noun = isDifference ? '代金の 差' : '代金';
    const question = getQuestion(story);
    requireThat(
      isDistributive(question),
      'the question is not the count of each',
    );
    const {result} = builder.addRelation(
      isDifference ? 'compare' : 'combine',
      {label: `1組の ${noun}`, unit: total.amount.unit},
      (isDifference ? buildDifference : buildSum)(...prices),
      {
        isUnordered: isDifference,
        insight: {
          notice: `1つずつ 買うと、${noun}は いくらかな。`,
          fact: '同じ 数ずつ 買うから、1つずつを 1組に して 考えよう。',
        },
      },
    );
    builder.addRelation(
      'groups',
      createQuantity(total, `全部の ${noun}`),
      buildProduct(result, createQuantity(question, '組の 数')),
    );
    builder.markStructural(...listHeadcounts(story, 1));
    builder.addAskedTargets();
  },
};

/** A purchase whose two counts were exchanged by mistake. */
export const swappedCountsReader: StoryReader = {
  handledTags: ['buy', 'mistake'],
  vocabulary: defineVocabulary(
    '個数を(?:逆|反対|[と取]りちがえ)|(?:予定|つもり|はず)(?:だったが|でしたが)?|何個かずつ',
  ),
  isApplicable: story =>
    /個数を(?:逆|反対|[と取]りちがえ)/.test(story.text) &&
    listPricedGoods(story).length === 2,
  buildModel(builder) {
    const {story} = builder;
    const goods = listPricedGoods(story).map(item => ({
      ...item,
      quantity: {label: `予定の ${item.name}の 数`, unit: getUnit('個')},
    }));
    const totals = listMentions(story, 'money').filter(
      mention => !goods.some(({price}) => price.mention === mention),
    );
    const swapOffset = story.text.indexOf('個数を');
    requireThat(
      totals.length === 2 &&
        totals[0].token.offset < swapOffset &&
        totals[1].token.offset > swapOffset &&
        /予定|はじめ|最初/.test(getQuestionText(story)),
      'the story is not a planned and an actual cost',
    );
    totals.forEach((total, order) =>
      builder.addRelation(
        'groups',
        createQuantity(total, `${['予定', '実際'][order]}の 代金`),
        buildSum(
          ...goods.map(({price}, index) =>
            buildProduct(price, goods[(index + order) % 2].quantity),
          ),
        ),
      ),
    );
    builder.markStructural(...listHeadcounts(story, 1));
    addNamedTargets(builder, goods);
  },
};

// prettier-ignore
const LIMBS: [name: RegExp, count: number][] = [[/ツル|つる|鶴|にわとり|ニワトリ|自転車/, 2], [/三輪車/, 3], [/カメ|かめ|亀|うさぎ|ウサギ|自動車/, 4]];

/** つるかめ算 in which the legs or wheels of each kind are common knowledge. */
export const limbCountReader: StoryReader = {
  vocabulary: defineVocabulary('三輪車|つる|[あ合]わせ'),
  isApplicable: ({text}) =>
    /(?:足|車輪|タイヤ)の数/.test(text) &&
    LIMBS.filter(([name]) => name.test(text)).length === 2,
  buildModel(builder) {
    const {story} = builder;
    const {
      amounts: [limbs],
      words,
    } = requireOne(
      listPhrases(story, '(?<limb>足|車輪|タイヤ)の数[^。\\d]*<given>'),
      'count of limbs',
    );
    const heads = requireOne(
      listGivenAmounts(story).filter(
        mention => mention !== limbs && hasMarker(mention, 'total'),
      ),
      'total count',
    );
    const kinds = story.tokens.flatMap(token =>
      LIMBS.filter(([name]) => story.text.search(name) === token.offset).map(
        ([, count]) => ({
          name: token.surface,
          lemmas: [token.lemma],
          quantity: {label: `${token.surface}の 数`, unit: heads.amount.unit},
          each: createConstant(
            `${token.surface}の ${words.limb}`,
            count,
            limbs.amount.unit,
          ),
        }),
      ),
    );
    requireThat(kinds.length === 2, 'the story does not name two kinds');
    builder.addRelation(
      'combine',
      createQuantity(heads, '数の 合計'),
      buildSum(...kinds.map(({quantity}) => quantity)),
    );
    builder.addRelation(
      'groups',
      createQuantity(limbs, `${words.limb}の 数の 合計`),
      buildSum(
        ...kinds.map(({each, quantity}) => buildProduct(each, quantity)),
      ),
    );
    addNamedTargets(builder, kinds);
  },
};
