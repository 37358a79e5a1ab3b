import {countSides} from '../../../rules/mensuration/polygonNames';
import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import type {Mention, Story} from '../../parsing/types';
import {formatUnit} from '../../teaching/formatAmount';
import {listShapeWords} from '../figures/figureWords';
import {getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  hasValue,
  listHeadcounts,
  listMentions,
} from '../mentions';
import {getQuestionText, listPhrases, requireAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** Pairs of a count and its value, from 「1このとき4本、2このとき7本、3このとき10本」. */
function listSamples(story: Story): Mention[][] {
  const pairs = listPhrases(
    story,
    '<count>(?:のとき|では|だと|なら)[^。\\d]{0,12}<given>',
  ).map(({amounts}) => amounts);
  return pairs.filter(([count], index) => hasValue(count, index + 1));
}

function relateSteadyGrowth(
  builder: ModelBuilder,
  [first, step]: Quantity[],
  [countMention, valueMention]: Mention[],
): void {
  const count = createQuantity(
    countMention,
    qualifyNoun(countMention.item?.surface ?? 'つなぐ もの', '数'),
  );
  const one = `1${formatUnit(count.unit, '1')}`;
  const repeats = builder.deriveQuantity(
    'pattern',
    'ふえる 回数',
    getUnit('回'),
    buildDifference(count, 1),
    {
      notice: `${one} ふえるごとに、いくつずつ ふえるかな。`,
      fact: `はじめの ${one}は べつに 考えるから、ふえる 回数は 1 少ないね。`,
      reason: `${one}から 2${formatUnit(count.unit, '2')}に する ときが 1回目だから、回数は いつも 1 少なく なるんだ。`,
    },
  );
  const growth = builder.deriveQuantity(
    'groups',
    'ふえる ぶん',
    first.unit,
    buildProduct(step, repeats),
  );
  builder.addRelation(
    'combine',
    createMeasure(
      valueMention,
      `全部の ${getUnitNoun(first.unit)}`,
      first.unit,
    ),
    buildSum(first, growth),
  );
  builder.addAskedTargets();
}

/** A value that grows by the same amount with each piece, shown by its first three cases. */
export const sampledSequenceReader: StoryReader = {
  handledTags: ['put'],
  vocabulary: defineVocabulary(
    'つな[げぐぎ]|まわり|[1一]列|…|[ふ増]え|正方形|正?[三五六]角形',
  ),
  isApplicable: story =>
    story.mentions.length >= 8 && listSamples(story).length >= 3,
  buildModel(builder) {
    const {story} = builder;
    const samples = listSamples(story);
    const values = samples.map(([count, value]) =>
      createQuantity(value, `${count.token.surface}の とき`),
    );
    const differences = values
      .slice(1)
      .map(
        ({value}, index) =>
          `${value!.sub(values[index].value!)}${value!.isRational}`,
      );
    requireThat(
      new Set(differences).size === 1,
      'the samples do not grow steadily',
    );
    const pair = samples[0].map(sample =>
      requireOne(
        listMentions(story, getDimension(sample)).filter(
          mention => !samples.flat().includes(mention),
        ),
        'later case',
      ),
    );
    const step = builder.deriveQuantity(
      'compare',
      '1回に ふえる 数',
      values[0].unit,
      buildDifference(values[1], values[0]),
      {
        notice: 'となりどうしを くらべると、いくつずつ ふえて いるかな。',
        fact: 'となりどうしの ちがいは、どこも 同じだね。',
      },
    );
    builder.markStructural(...samples.flat());
    relateSteadyGrowth(builder, [values[0], step], pair);
  },
};

/** Polygons of sticks in one row, where each one shares a side with the one before. */
export const stickRowReader: StoryReader = {
  vocabulary: defineVocabulary(
    '正方形|正[三五六]角形|横|[1一]列|つな[げぐぎ]|(?:並|なら)べ|共有|1辺',
  ),
  isApplicable: ({text}) =>
    /(?:棒|ぼう|ストロー|ひご)[をで]/.test(text) &&
    /横に|[1一]列/.test(text) &&
    /正.?[方角]形/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const shape = requireOne(
      [...new Set(listShapeWords(story).map(word => word.shape))],
      'shape',
    );
    const unit = getUnit('本');
    const amounts = story.mentions.filter(mention => !hasValue(mention, 1));
    const count = requireOne(
      amounts.filter(mention => getDimension(mention) === '個'),
      'count of shapes',
    );
    const sticks = requireOne(
      amounts.filter(mention => mention !== count),
      'count of sticks',
    );
    requireThat(
      getDimension(sticks) === '本' || getQuestionText(story).includes('本数'),
      'no amount counts sticks',
    );
    builder.markStructural(...listHeadcounts(story, 1));
    relateSteadyGrowth(
      builder,
      [
        createConstant(`はじめの ${shape}の 本数`, countSides(shape), unit),
        createConstant('1回に ふえる 本数', countSides(shape) - 1, unit),
      ],
      [count, sticks],
    );
  },
};

/** How many of the numbers from 1 are multiples of another. */
export const multipleCountReader: StoryReader = {
  handledTags: ['give'],
  vocabulary: defineVocabulary(String.raw`の倍数|1番?から\d+番?まで`),
  isApplicable: ({text}) =>
    /1番から\d+番まで/.test(text) && text.includes('の倍数'),
  buildModel(builder) {
    const {story} = builder;
    const [divisor] = requireAmounts(story, '<none>の倍数');
    const last = Number(/1番から(\d+)番/.exec(story.text)![1]);
    builder.markStructural(...listHeadcounts(story, last));
    builder.addRelation(
      'groups',
      createConstant('最後の 番号', last),
      buildProduct(
        createQuantity(divisor, '倍数の 間かく'),
        createQuantity(getQuestion(story), '倍数の 数'),
      ),
      {
        quotientRounding: 'down',
        insight: {
          fact: `番号を ${divisor.token.surface}ずつ 区切ると、区切りごとに 倍数が 1つ あるね。`,
        },
      },
    );
    builder.addAskedTargets();
  },
};
