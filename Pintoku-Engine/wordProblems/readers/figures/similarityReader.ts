import type Fraction from 'fraction.js';
import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {buildDifference, buildProduct, buildRoot} from '../../model/formula';
import {
  assignMention,
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import type {Mention, Story} from '../../parsing/types';
import {readMagnification} from '../arithmetic/scaleReader';
import {formatPrintedAmount, getMeasureNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  isGiven,
  listGivenAmounts,
  listMentions,
} from '../mentions';
import {
  findAmounts,
  getQuestionText,
  getTextAfter,
  getTextBefore,
  listPhrases,
  requireAmounts,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FigureScene} from './FigureScene';
import {FIGURE_WORDS, listPartWords, listShapeWords} from './figureWords';

const EXPONENT_BY_DIMENSION: Record<string, number> = {
  length: 1,
  area: 2,
  volume: 3,
};
/** L is the litre. */
const NAME_PATTERN = /[A-KM-Z]+|[大小]/g;
const MEASURE_NAMES = ['', '長さ', '面積', '体積'];
// prettier-ignore
const REASONS = [
  '',
  '形を かえずに 大きさを かえると、どの 長さも 同じ 倍率で かわるんだ。',
  '面積は 2つの 方向の 長さの 積で、その どちらも 同じ 倍率で かわるんだ。',
  '体積は 3つの 方向の 長さの 積で、その どれも 同じ 倍率で かわるんだ。',
];

/** `to` is `from` times `factor`, once per dimension of the measure. */
function relateSimilarSizes(
  builder: ModelBuilder,
  [from, to]: Quantity[],
  factor: Quantity,
  exponent: number,
): void {
  const measure = MEASURE_NAMES[exponent];
  const insight = {
    notice: `長さが 2倍に なると、${exponent > 1 ? measure : 'ほかの 長さ'}は 何倍に なるかな。`,
    fact:
      exponent > 1
        ? `相似な 形では、${measure}の 倍率は 長さの 倍率の ${exponent}乗に なるね。`
        : '形が 同じだから、どの 長さも 同じ 倍率だね。',
    reason: REASONS[exponent],
    takeaway:
      exponent > 1
        ? `${measure}の 比は、相似比の ${exponent}乗。`
        : '対応する 長さの 比は どこも 同じ。',
    smallExample: `1辺が 1cmの ${exponent > 2 ? '立方体' : '正方形'}を 1辺 2cmに すると、${exponent > 1 ? measure : 'まわりの 長さも '}${exponent > 1 ? 'は ' : ''}${2 ** exponent}倍に なるね。`,
  };
  const multiple =
    exponent > 1
      ? builder.deriveQuantity(
          'similarity',
          `${measure}の 倍率`,
          factor.unit,
          buildProduct(...Array<Formula>(exponent).fill(factor)),
          insight,
        )
      : factor;
  builder.addRelation(
    'times',
    to,
    buildProduct(from, multiple),
    exponent > 1 ? {} : {insight},
  );
}

function deriveFactor(builder: ModelBuilder, [from, to]: Quantity[]): Quantity {
  const factor = {label: '長さの 倍率', unit: getUnit('倍')};
  builder.addRelation('times', to, buildProduct(from, factor));
  return factor;
}

function findRatioExponent(text: string): number {
  const word = text.match(/相似比|[面体容]積の?比|の比/g)?.at(-1) ?? '';
  requireThat(word, `"${text}" names no ratio`);
  return 1 + Number(word.includes('積')) + Number(/[体容]/.test(word));
}

/** The terms of the ratio of lengths, from a ratio of lengths, areas or volumes. */
function readLengthTerms(builder: ModelBuilder, ratio: Mention): Quantity[] {
  const exponent = findRatioExponent(getTextBefore(builder.story, ratio));
  requireThat(
    ratio.amount.ratioTerms!.length === 2 && exponent < 3,
    'the ratio is not of two lengths or areas',
  );
  builder.markStructural(ratio);
  return ratio.amount.ratioTerms!.map((term, index) => {
    const name = ['前', '後ろ'][index];
    const given = createConstant(
      `${exponent > 1 ? '面積の 比' : '相似比'}の ${name}の 数`,
      term,
    );
    return exponent === 1
      ? given
      : builder.deriveQuantity(
          'similarity',
          `相似比の ${name}の 数`,
          NO_UNIT,
          buildRoot(given),
          {
            fact: '面積の 比は 相似比の 2乗だから、平方根を とると 相似比に もどるね。',
            reason: REASONS[2],
          },
        );
  });
}

/** Returns 0 or 1 for the figure that `text` names, in the order of `terms`. */
function findFigureIndex(
  text: string,
  story: Story,
  terms: Fraction[],
): number {
  const names = [...new Set(story.text.match(NAME_PATTERN))].filter(name =>
    /[A-Z]/.test(name),
  );
  const word = text.match(NAME_PATTERN)?.at(-1) ?? '';
  const index = /[大小]/.test(word)
    ? Number((word === '大') === terms[0].lt(terms[1]))
    : names.indexOf(word);
  const listed = /([A-Z]+)[と,]△?([A-Z]+)の[^。,]*比/.exec(story.text);
  requireThat(
    index >= 0 && index < 2 && (!listed || listed[1] === names[0]),
    `"${text}" names neither figure`,
  );
  return index;
}

/** Two similar figures with a stated ratio. */
export const similarityReader: StoryReader = {
  questionWords: defineVocabulary('[大小][きさ][いな]|[A-Z]'),
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '相似|∽|△|比|2つの|[大小][きさ][いな]',
  ),
  isApplicable: story =>
    /相似|∽/.test(story.text) && listMentions(story, 'ratio').length === 1,
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const [ratio] = listMentions(story, 'ratio');
    const terms = readLengthTerms(builder, ratio);
    const findIndex = (text: string) =>
      findFigureIndex(text, story, ratio.amount.ratioTerms!);
    const asked = getQuestionText(story);
    if (/比[をは]/.test(asked)) {
      const exponent = findRatioExponent(asked);
      const isReversed =
        asked.includes('と') &&
        /[A-Z大小]/.test(asked) &&
        findIndex(asked) === 0;
      for (const term of isReversed ? terms.toReversed() : terms) {
        const size = {
          label: term.label.replace(
            '相似比',
            `${MEASURE_NAMES[exponent]}の 比`,
          ),
          unit: NO_UNIT,
        };
        const insight = {
          fact: `${MEASURE_NAMES[exponent]}の 比は、相似比の ${exponent}乗に なるね。`,
          reason: REASONS[exponent],
        };
        builder.addTarget(
          exponent > 1
            ? builder.addRelation(
                'similarity',
                size,
                buildProduct(...Array<Formula>(exponent).fill(term)),
                {insight},
              ).result
            : term,
          question,
        );
      }
      builder.model.answerSeparator = '：';
      return;
    }
    const given = requireOne(
      listMentions(story, 'length', 'area', 'volume').filter(isGiven),
      'given size',
    );
    const {unit} = given.amount;
    const texts = [getTextBefore(story, given, [ratio]), asked];
    const [from, to] = texts.map(findIndex);
    const [measure, askedMeasure] = texts.map(text =>
      text.match(/表面積|[面体容]積|高さ|半径|周/g)?.at(-1),
    );
    requireThat(
      from !== to && measure && measure === askedMeasure,
      'the sizes do not correspond',
    );
    const sizes = [given, question].map((mention, index) => {
      const name = texts[index].match(NAME_PATTERN)!.at(-1)!;
      return createMeasure(
        mention,
        `${name.replace('大', '大きい ほう').replace('小', '小さい ほう')}の ${measure}`,
        unit,
      );
    });
    relateSimilarSizes(
      builder,
      sizes,
      deriveFactor(builder, [terms[from], terms[to]]),
      EXPONENT_BY_DIMENSION[unit.dimension],
    );
    builder.addAskedTargets();
  },
};

/** Water in a cone that stands on its tip is similar to the cone. */
export const coneWaterReader: StoryReader = {
  vocabulary: defineVocabulary(...FIGURE_WORDS, 'あと|注[ぐい]'),
  isApplicable: story =>
    /円(?:錐|すい)/.test(story.text) &&
    /深さ/.test(story.text) &&
    listMentions(story, 'volume').some(isGiven),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const given = requireOne(
      listMentions(story, 'volume').filter(isGiven),
      'volume',
    );
    const {unit} = given.amount;
    const [share] = findAmounts(
      story,
      '(?:深さ|高さ)の(?:ちょうど)?<proportion>|<proportion>の深さ',
    );
    const depths = listPhrases(story, '(?:深さ|高さ)が?<length>|<length>の深さ')
      .flatMap(({amounts}) =>
        amounts.filter(mention => mention && isGiven(mention)),
      )
      .sort((left, right) => right.amount.value!.compare(left.amount.value!));
    requireThat(
      share || depths.length === 2,
      'the depth of the water is not given',
    );
    requireThat(
      !/底面を下|頂点を上/.test(story.text),
      'the cone stands on its base',
    );
    const factor = share
      ? createQuantity(share, '長さの 倍率')
      : deriveFactor(builder, [
          createQuantity(depths[0], '容器の 深さ'),
          createQuantity(depths[1], '水の 深さ'),
        ]);
    const [capacity, water] = ['容器の 容積', '水の 体積'].map(
      (label): Quantity => ({label, unit}),
    );
    const isCapacity = (text: string) =>
      /容積|容器の体積|満水|いっぱい/.test(text);
    assignMention(
      isCapacity(getTextBefore(story, given)) ||
        /^入る/.test(getTextAfter(story, given))
        ? capacity
        : water,
      given,
    );
    relateSimilarSizes(builder, [capacity, water], factor, 3);
    const asked = getQuestionText(story);
    requireThat(
      getDimension(question) === 'volume',
      'the question is not a volume',
    );
    builder.addTarget(
      asked.includes('あと')
        ? builder.deriveQuantity(
            'shortage',
            'あと 入る 水',
            unit,
            buildDifference(capacity, water),
          )
        : isCapacity(asked)
          ? capacity
          : water,
      question,
    );
  },
};

/** A price or a weight that follows the area or the volume of two things of one shape. */
export const sizeProportionReader: StoryReader = {
  vocabulary: defineVocabulary(...FIGURE_WORDS, '比例|相似|同じ'),
  isApplicable: story =>
    /[面体容]積に比例|相似/.test(story.text) &&
    listMentions(story, 'length').length === 2,
  buildModel(builder) {
    const {story} = builder;
    const lengths = listMentions(story, 'length');
    const question = getQuestion(story);
    const given = requireOne(
      listGivenAmounts(story).filter(mention => !lengths.includes(mention)),
      'given amount',
    );
    const part = requireOne(
      [
        ...new Set(
          lengths.map(length =>
            listPartWords(getTextBefore(story, length)).at(-1),
          ),
        ),
      ],
      'measured part',
    );
    requireThat(
      part &&
        lengths[0].clause.sentence === given.clause.sentence &&
        given.token.offset < lengths[1].token.offset,
      'the amounts do not form two cases',
    );
    const names = lengths.map(length => part + formatPrintedAmount(length));
    const sizes = [given, question].map((mention, index) =>
      createMeasure(
        mention,
        `${names[index]}の ${getMeasureNoun(given)}`,
        given.amount.unit,
      ),
    );
    const factor = deriveFactor(
      builder,
      lengths.map((length, index) =>
        createQuantity(length, `${index + 1}つ目の ${part}`),
      ),
    );
    const stated = /([面体容])積に比例/.exec(story.text)?.[1];
    const exponent = stated
      ? 2 + Number(stated !== '面')
      : EXPONENT_BY_DIMENSION[getDimension(given)];
    const [measure, askedMeasure] = [given, question].map(mention =>
      getTextBefore(story, mention)
        .match(/[表側底]?面積|[体容]積/g)
        ?.at(-1),
    );
    requireThat(
      exponent && (stated ?? (measure && measure === askedMeasure)),
      'the sizes do not correspond',
    );
    relateSimilarSizes(builder, sizes, factor, exponent);
    builder.addAskedTargets();
  },
};

/** A figure on a scale drawing, or one enlarged by a stated factor or to a stated side. */
export const enlargementReader: StoryReader = {
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    '縮尺|縮図|地図|拡大図?|縮小|形を[変か]え(?:ずに|ないで)|かかれ',
  ),
  isApplicable: story =>
    /縮尺|縮図|地図|拡大|縮小/.test(story.text) &&
    (listShapeWords(story).length > 0 ||
      listMentions(story, 'area').length === 2),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const asked = getQuestionText(story);
    const [scale] = listMentions(story, 'ratio', 'proportion', 'none').filter(
      mention =>
        isGiven(mention) && !builder.model.structuralMentions.includes(mention),
    );
    const isMap = asked.includes('実際');
    requireThat(
      isMap
        ? scale && !/実際.*実際/.test(story.text)
        : !/実際|縮尺|もとの/.test(story.text),
      'the direction of the scale is unclear',
    );
    const factor = isMap
      ? readMagnification(builder, scale)
      : scale && createMeasure(scale, '長さの 倍率', getUnit('倍'));
    if (listShapeWords(story).length === 0) {
      const drawn = requireOne(
        listMentions(story, 'area').filter(isGiven),
        'area',
      );
      requireThat(isMap, 'the question is not an actual area');
      relateSimilarSizes(
        builder,
        [
          createQuantity(drawn, '地図の 上の 面積'),
          {label: '実際の 面積', unit: drawn.amount.unit, mention: question},
        ],
        factor,
        2,
      );
      builder.addAskedTargets();
      return;
    }
    const [newSide] = scale
      ? []
      : requireAmounts(story, '(?:拡大|縮小)[^。\\d]*<length>に');
    const scene = new FigureScene(builder, {
      excluded: [scale, newSide],
      name: isMap ? '縮図' : 'もと',
    });
    const original = requireOne(scene.shapes, 'figure');
    const copy = scene.addShape(
      original.shape,
      isMap ? '実際' : story.text.includes('拡大') ? '拡大図' : '縮図',
    );
    const multiple = factor ?? {label: '長さの 倍率', unit: getUnit('倍')};
    if (newSide) {
      assignMention(
        copy.claimPart(
          listPartWords(getTextBefore(story, newSide)).at(-1) ?? '',
        ),
        newSide,
      );
    }
    for (const [name, part] of original.parts) {
      if (
        part.unit.dimension === 'length' &&
        (part.value || name === 'まわり')
      ) {
        scene.addLink(
          isMap ? 'scale' : 'times',
          copy.getPart(name),
          buildProduct(part, multiple),
          {reason: REASONS[1]},
        );
      }
    }
    scene.addAskedParts(() => copy);
    scene.commitRelations();
  },
};
