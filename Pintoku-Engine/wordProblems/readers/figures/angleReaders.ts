import {isJuniorHigh} from '@pintoku/common';
import {
  countSides,
  formatPolygonName,
} from '../../../rules/mensuration/polygonNames';
import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import type {Mention} from '../../parsing/types';
import {getQuestion, isAsked, listHeadcounts, listMentions} from '../mentions';
import {getQuestionText, getTextBefore, listPhrases} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FIGURE_WORDS} from './figureWords';

const DEGREE = getUnit('°');
const ANGLE_WORDS = [
  '[2-7]つの(?=[内外]?角|辺)|[内外]角|残り|のこり|もう1つ|ほか|他|和|合計',
];

function createAngle(mention: Mention, label: string): Quantity {
  return createMeasure(mention, label, DEGREE);
}

function deriveAngleSum(builder: ModelBuilder, sideCount: Quantity): Quantity {
  const label = isJuniorHigh(builder.story.grade) ? '内角の 和' : '角の 和';
  if (sideCount.value && sideCount.value.compare(4) <= 0) {
    return createConstant(
      `${formatPolygonName(sideCount.value.toNumber())}の ${label}`,
      sideCount.value.sub(2).mul(180),
      DEGREE,
    );
  }
  return builder.deriveQuantity(
    'angle',
    label,
    DEGREE,
    buildProduct(180, buildDifference(sideCount, 2)),
    {
      notice: '1つの 頂点から 対角線を ひくと、三角形は いくつ できるかな。',
      fact: '対角線で 分けると、辺の 数より 2 少ない 数の 三角形が できるね。',
      reason:
        '三角形 1つの 角の 和が 180°で、それを 全部 集めると もとの 形の 角の 和に なるんだ。',
      smallExample:
        '四角形は 三角形 2つに 分けられるから、角の 和は $180×2$だね。',
    },
  );
}

function relateRegularPolygon(
  builder: ModelBuilder,
  sideCount: Quantity,
  angle: Mention,
): void {
  const text = getTextBefore(builder.story, angle, []);
  if (builder.story.text.includes('中心')) {
    requireThat(
      /中心のまわりの(?:1つの)?角/.test(builder.story.text) &&
        !/内角|外角|和/.test(text),
      'the angle may not be at the centre',
    );
    builder.addRelation(
      'groups',
      createConstant('1回転の 角度', 360, DEGREE),
      buildProduct(createAngle(angle, '中心の 1つの 角'), sideCount),
    );
    return;
  }
  if (/和|合計/.test(text)) {
    requireThat(
      !text.includes('外角'),
      'the sum of exterior angles does not depend on the polygon',
    );
    Object.assign(deriveAngleSum(builder, sideCount), {
      value: angle.amount.value,
      mention: angle,
    });
    return;
  }
  requireThat(
    /正.{1,2}角形/.test(builder.story.text) &&
      /1つの[内外]?角|[内外]?角の1つ/.test(text),
    'the angle is not one of a regular polygon',
  );
  const interior = createAngle(angle, '1つの 角');
  if (!text.includes('外角') && sideCount.value) {
    builder.addRelation(
      'groups',
      deriveAngleSum(builder, sideCount),
      buildProduct(interior, sideCount),
    );
    return;
  }
  const exterior = text.includes('外角')
    ? createAngle(angle, '1つの 外角')
    : builder.deriveQuantity(
        'angle',
        '1つの 外角',
        DEGREE,
        buildDifference(180, interior),
        {
          fact: '内角と その となりの 外角を あわせると、一直線の 180°だね。',
          reason:
            '外角の 和は いつも 360°だから、外角に なおすと 辺の 数を 求めやすいんだ。',
        },
      );
  builder.addRelation(
    'groups',
    createConstant('外角の 和', 360, DEGREE),
    buildProduct(exterior, sideCount),
  );
}

function relateIsosceles(builder: ModelBuilder, angles: Mention[]): void {
  const isApex = (mention: Mention) =>
    /頂角|間の角/.test(getTextBefore(builder.story, mention, angles));
  const apex = createAngle(
    requireOne(angles.filter(isApex), 'apex angle'),
    '等しい 辺の 間の 角',
  );
  const base = createAngle(
    requireOne(
      angles.filter(angle => !isApex(angle)),
      'base angle',
    ),
    '等しい 角の 1つ',
  );
  const pair = builder.deriveQuantity(
    'angle',
    '等しい 2つの 角の 和',
    DEGREE,
    buildProduct(base, 2),
    {
      notice: '二等辺三角形で、大きさが 等しい 角は どこかな。',
      fact: '二等辺三角形では、2つの 角の 大きさが 等しいね。',
      reason:
        '半分に おると ぴったり 重なるから、両はしの 角は 同じ 大きさなんだ。',
    },
  );
  builder.addRelation(
    'combine',
    createConstant('三角形の 角の 和', 180, DEGREE),
    buildSum(apex, pair),
  );
}

/** The angles of one polygon: their sum, a missing one, or one of a regular polygon. */
export const polygonAngleReader: StoryReader = {
  questionWords: defineVocabulary(
    'もう1つ|ほか|他|[内底頂]角|[残の]こ?り|正?.{1,2}角形',
  ),
  vocabulary: defineVocabulary(
    ...FIGURE_WORDS,
    ...ANGLE_WORDS,
    '正?多角形|等分|間の角|向きを変え',
  ),
  isApplicable: story =>
    /角形/.test(story.text) && /°|何度|角の(?:大きさ|和)/.test(story.text),
  buildModel(builder) {
    const {story} = builder;
    const question = getQuestion(story);
    const shape = requireOne(
      [
        ...new Set(
          story.text.match(/(?:直角|二等辺)*(?:[三四五六七八九十二]+|多)角形/g),
        ),
      ],
      'polygon',
    );
    const asksCount = /(?:辺|頂点)の数/.test(getQuestionText(story));
    const angles = [
      ...new Set([
        ...listMentions(story, 'angle'),
        ...(asksCount ? [] : [question]),
      ]),
    ];
    requireThat(
      asksCount === shape.startsWith('多') &&
        /角(?!形)|何度|の数/.test(getQuestionText(story)),
      'the question is neither an angle nor a count of sides',
    );
    const sideCount = asksCount
      ? createQuantity(question, '辺の 数')
      : createConstant('角の 数', countSides(shape), getUnit('個'));
    builder.model.requiresIntegers = true;
    builder.markStructural(...listHeadcounts(story, 1));
    if (shape === '二等辺三角形') {
      requireThat(!story.text.includes('外角'), 'an angle is exterior');
      relateIsosceles(builder, angles);
    } else if (angles.length === 1) {
      relateRegularPolygon(builder, sideCount, angles[0]);
    } else {
      const isExterior = getQuestionText(story).includes('外角');
      const parts = angles.map((angle, index) =>
        createAngle(
          angle,
          `${isAsked(angle) ? '残り' : `${index + 1}つ目`}の ${isExterior ? '外角' : '角'}`,
        ),
      );
      const rightAngles = shape.startsWith('直角')
        ? [createConstant('直角', 90, DEGREE)]
        : [];
      requireThat(
        sideCount.value?.equals(parts.length + rightAngles.length) &&
          (isExterior
            ? /外角.*外角/.test(story.text) && !story.text.includes('内角')
            : !story.text.includes('外角')),
        'the angles are not one per vertex',
      );
      builder.addRelation(
        'combine',
        isExterior
          ? createConstant('外角の 和', 360, DEGREE)
          : deriveAngleSum(builder, sideCount),
        buildSum(...rightAngles, ...parts),
        {
          insight: {
            notice: `${shape}の ${isExterior ? '外角' : '角'}を 全部 あわせると、何度かな。`,
          },
        },
      );
    }
    builder.addAskedTargets();
  },
};

/** The angle between the hands on the hour, and the angle that a hand turns through. */
export const clockAngleReader: StoryReader = {
  questionWords: defineVocabulary('[長短]い(?:はり|針)|小さい|つくる|回[るっ]'),
  vocabulary: defineVocabulary(
    '[長短]い(?:はり|針)|さし|指し|小さい(?:ほう|方)|回|まわ|動|進|かか',
  ),
  isApplicable: ({text}) =>
    /[長短]い?(?:はり|針)/.test(text) && /°|[\d何]度/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const angle = createAngle(
      requireOne(listMentions(story, 'angle'), 'angle'),
      '角度',
    );
    const [clock] = listMentions(story, 'clock');
    const hour = Number(/(\d+)時(?![間\d半])/.exec(story.text)?.[1]) % 12;
    const isHourHand = hour > 0 || !/長い?(?:はり|針)/.test(story.text);
    requireThat(
      hour > 0
        ? /小さい(?:ほう|方)/.test(story.text)
        : !/長.*短|短.*長/.test(story.text),
      'either angle or either hand may be meant',
    );
    const unit = getUnit(hour > 0 ? 'つ' : isHourHand ? '時間' : '分');
    const span =
      hour > 0
        ? createConstant(
            'はりの 間の 区切りの 数',
            Math.min(hour, 12 - hour),
            unit,
          )
        : createQuantity(
            requireOne(listMentions(story, 'time'), 'time'),
            '時間',
          );
    const step = {
      label: `${hour > 0 ? '数字の 区切り 1つ分' : `1${unit.symbol}で 回る`} 角度`,
      unit: DEGREE,
      perUnit: unit,
    };
    builder.addRelation(
      'groups',
      createConstant('1回転の 角度', 360, DEGREE),
      buildProduct(step, createConstant('1回転分', isHourHand ? 12 : 60, unit)),
    );
    builder.addRelation('groups', angle, buildProduct(step, span));
    builder.markStructural(...(clock ? [clock] : []));
    builder.addAskedTargets();
  },
};

/** An angle of a parallelogram, from the ratio of two adjacent ones. */
export const parallelogramAngleReader: StoryReader = {
  vocabulary: defineVocabulary('平行四辺形|∠|比'),
  isApplicable: story =>
    story.text.includes('平行四辺形ABCD') &&
    listMentions(story, 'ratio').length === 1,
  buildModel(builder) {
    const {story} = builder;
    const {
      amounts: [ratio],
      words,
    } = requireOne(
      listPhrases(
        story,
        '∠(?<first>[A-D])と∠(?<second>[A-D])の(?:大きさの)?比[がは]<ratio>',
      ),
      'ratio of angles',
    );
    const asked = /^(?:この)?(?:とき,)?∠([A-D])(?:の大きさ)?[をは]/.exec(
      getQuestionText(story).replace(/^(?:である|の)/, ''),
    )?.[1];
    const terms = ratio.token.surface.split(':').map(Number);
    const [firstPair, secondPair, askedPair] = [
      words.first,
      words.second,
      asked,
    ].map(vertex => 'AC'.includes(vertex!));
    requireThat(
      asked &&
        firstPair !== secondPair &&
        terms.length === 2 &&
        terms.every(Number.isInteger),
      'the story is not a ratio of adjacent angles and one asked angle',
    );
    const [first, second] = [words.first, words.second].map((vertex, index) =>
      createConstant(`∠${vertex}の 比`, terms[index], NO_UNIT),
    );
    const termSum = builder.deriveQuantity(
      'combine',
      '比の 和',
      NO_UNIT,
      buildSum(first, second),
    );
    const part = builder.deriveQuantity(
      'angle',
      '比の 1に あたる 角',
      DEGREE,
      buildQuotient(createConstant('となり合う 角の 和', 180, DEGREE), termSum),
      {
        notice: '平行四辺形の となり合う 角を あわせると、何度かな。',
        fact: '平行四辺形の となり合う 角の 和は 180°だから、これを 比の 和で 分けるよ。',
        reason:
          '向かい合う 辺が 平行だから、錯角を うつすと、となり合う 2つの 角は 一直線に ならぶんだ。',
      },
    );
    builder.addRelation(
      'angle',
      createAngle(getQuestion(story), `∠${asked}の 大きさ`),
      buildProduct(part, askedPair === firstPair ? first : second),
      {
        insight: {
          fact: `平行四辺形の 向かい合う 角は 等しいから、∠${asked}は 比の ${terms[Number(askedPair !== firstPair)]}に あたるね。`,
          reason:
            '対角線で 分けた 2つの 三角形は 合同だから、向かい合う 角は 等しいんだ。',
        },
      },
    );
    builder.markStructural(ratio);
    builder.addAskedTargets();
  },
};
