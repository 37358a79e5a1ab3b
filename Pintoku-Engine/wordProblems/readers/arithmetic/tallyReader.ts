import {Polynomial} from '../../../math/Polynomial';
import {getUnit} from '../../lexicon/counters';
import {buildProduct, buildSum} from '../../model/formula';
import {
  createConstant,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Mention, Story} from '../../parsing/types';
import {formatPrintedAmount, getUnitNoun} from '../labels';
import {getDimension, getQuestion, hasValue, isGiven} from '../mentions';
import {getQuestionText, getTextAfter, getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** What joins the size of a piece to the number of such pieces. */
const LINK_PATTERN = new RegExp(
  `^(?:${[
    '(?:玉|だま|札|さつ|硬貨|こう貨|こうか|切手)[がを]?,?',
    '(?:入り|いり)?の(?:たば|束|まとまり|はこ|箱|ふくろ|袋|パック)[がで]?,?',
    '(?:の(?:ところ|所|まと|的)に|が)',
    'の(?:ものさし|ます|じょうぎ|定規|カップ|コップ|テープ|ぼう)[での]?,?(?:ちょうど|はかると|はかったら)?,?',
  ].join('|')})$`,
);

interface Batch {
  size: Mention;
  count: Mention;
}

function listBatches(story: Story): Batch[] {
  return story.mentions.flatMap((size, index) => {
    const count = story.mentions[index + 1];
    const link = getTextAfter(story, size);
    const isBatch =
      count &&
      isGiven(size) &&
      isGiven(count) &&
      LINK_PATTERN.test(link) &&
      (link !== 'が' || size.amount.unit.symbol === '点') &&
      (count.amount.unit.isCounter || count.amount.unit.symbol === '倍');
    return isBatch ? {size, count} : [];
  });
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const batches = listBatches(story);
  const {unit} = batches[0].size.amount;
  const noun = getUnitNoun(unit);
  const isMean = getQuestionText(story).includes('平均');
  const totalCount = Polynomial.sum(
    batches.map(({count}) => count.amount.value!),
  );
  const rest = story.mentions.filter(
    mention =>
      isGiven(mention) &&
      !batches.some(({size, count}) => [size, count].includes(mention)),
  );
  const loose = rest.filter(
    mention =>
      getDimension(mention) === unit.dimension &&
      /(?:ばら[でが]?|と,?(?:あと)?)$/.test(getTextBefore(story, mention)),
  );
  requireThat(
    [question, ...batches.map(({size}) => size)].every(mention =>
      [unit.dimension, 'none'].includes(getDimension(mention)),
    ) &&
      !/玉|だま|札|さつ|硬貨|切手|たば|束|ばら|はこ|箱|ふくろ|袋|パック/.test(
        getTextBefore(story, question),
      ) &&
      batches
        .slice(0, -1)
        .every(({count}) =>
          /^(?:分|ぶん)?と?,?$/.test(getTextAfter(story, count)),
        ) &&
      isMean === story.text.includes('平均'),
    'the question is not the total of one list',
  );
  const parts = [
    ...batches.map(({size, count}) => {
      const name =
        formatPrintedAmount(size) +
        getTextAfter(story, size).replace(/(?:[がをでに]|の$).*$/, '');
      const product = buildProduct(createQuantity(size, `${name} 1つ分`), {
        ...createQuantity(count, `${name}の 数`),
        unit: count.amount.unit.isCounter ? count.amount.unit : getUnit('つ'),
      });
      builder.markStructural(size, count);
      return hasValue(count, 1) ||
        (hasValue(size, 1) &&
          unit.dimension !== 'length' &&
          unit.dimension !== 'volume')
        ? createConstant(
            `${name}の ぶんの ${noun}`,
            size.amount.value!.mul(count.amount.value!),
            size.amount.unit,
          )
        : builder.deriveQuantity(
            'groups',
            `${name}の ぶんの ${noun}`,
            size.amount.unit,
            product,
          );
    }),
    ...loose.map(mention =>
      createQuantity(
        mention,
        `${unit.isCounter ? 'ばら' : 'はした'}の ${noun}`,
      ),
    ),
  ];
  requireThat(parts.length > 1 || !parts[0].value, 'the total is given');
  const label = isMean ? '合計' : `全部の ${noun}`;
  const total =
    parts.length > 1
      ? builder.deriveQuantity('combine', label, unit, buildSum(...parts))
      : Object.assign(parts[0], {label});
  const mean = {label: '平均', unit};
  if (isMean) {
    builder.addRelation(
      'average',
      total,
      buildProduct(
        mean,
        createConstant('全部の 数', totalCount, batches[0].count.amount.unit),
      ),
    );
  }
  builder.markStructural(
    ...rest.filter(
      mention =>
        getTextAfter(story, mention).startsWith('満点') ||
        (getDimension(mention) === getDimension(batches[0].count) &&
          mention.amount.value!.equals(totalCount)),
    ),
  );
  builder.addTarget(isMean ? mean : total, question);
}

/** Coins, bundles, points or ruler lengths, each kind with its count: 10円玉が3まいと5円玉が2まい. */
export const tallyReader: StoryReader = {
  questionWords: defineVocabulary('平均値'),
  vocabulary: defineVocabulary(
    '入[っりる]|はい[っりる]|[出で]てき|平均|(?<=と,?)あと',
  ),
  isApplicable: story => listBatches(story).length > 0,
  buildModel,
};
