import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildRoot,
  buildSquare,
  buildSum,
} from '../../model/formula';
import {
  createMeasure,
  createQuantity,
  type ModelBuilder,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Formula, Insight, Quantity, Relation} from '../../model/types';
import type {Mention} from '../../parsing/types';
import {listMentions} from '../mentions';
import {getTextBefore, listAmounts, requireAmounts} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {FIGURE_WORDS} from './figureWords';
import {getFigureUnit, ShapeModel} from './ShapeModel';

type Side = [label: string, pattern: string];

/** A setting that hides a right triangle. Each pattern finds one side's amount. */
interface Setting {
  trigger: RegExp;
  sides: [base: Side, height: Side, hypotenuse: Side];
  fact: string;
  words: string;
}

const LENGTH = '<length|asked>';
const IS = '[はがを]?,?(?:およそ|約)?';

// prettier-ignore
const SETTINGS: Setting[] = [
  {
    trigger: /立てかけ|立て掛け|たてかけ/,
    sides: [
      ['壁からの 距離', `(?:壁|かべ)から(?:の距離)?${IS}${LENGTH}|(?:下端|下の端|下のはし)までの(?:距離|長さ)${IS}${LENGTH}`],
      ['届く 高さ', `高さ${IS}${LENGTH}|${LENGTH}の高さ|(?:地面|床)から${LENGTH}`],
      ['立てかけた 長さ', `(?<!までの)長さ${IS}${LENGTH}|${LENGTH}の(?:はしご|棒|板)`],
    ],
    fact: '壁と 地面は 垂直だから、立てかけた ものを 斜辺と する 直角三角形が できるね。',
    words: '立てかけ|立て掛け|たてかけ|届|とど|[上下]の(?:はし|端)',
  },
  {
    trigger: /[東西][へに].*[南北][へに]|[南北][へに].*[東西][へに]/,
    sides: [
      ['東西の 距離', `[東西][へに]${LENGTH}`],
      ['南北の 距離', `[南北][へに]${LENGTH}`],
      ['直線距離', `(?:直線距離|直線で|までの距離)[でに]?${IS}${LENGTH}|(?<![東西南北][へに])${LENGTH}(?:離れ|はなれ)`],
    ],
    fact: '東西と 南北は 垂直だから、直線距離を 斜辺と する 直角三角形が できるね。',
    words: '進|歩|走|行[っき]|移動|向か|曲が',
  },
  {
    trigger: /(?:たこ|凧).*真上|(?:先端|てっぺん).*(?:ロープ|ワイヤー|ひも|綱)/,
    sides: [
      ['水平の 距離', `${LENGTH}(?:離れ|はなれ)`],
      ['高さ', `高さ${IS}${LENGTH}|${LENGTH}の高さ`],
      ['張った 長さ', `(?:糸|ロープ|ワイヤー|ひも|綱)(?:の長さ)?${IS}${LENGTH}|${LENGTH}の(?:糸|ロープ|ワイヤー|ひも|綱)`],
    ],
    fact: '高さは 地面に 垂直に はかるから、ぴんと 張った 線を 斜辺と する 直角三角形が できるね。',
    words: '張|(?<=m)出し|あが|あげ|揚|上が|のば|立[っつて]|結|たるま(?:ない|ず)|2本の',
  },
  {
    trigger: /水平(?:距離|方向|に)|(?:傾き|傾斜).*°|°の[^。]*(?:坂|斜面)/,
    sides: [
      ['水平距離', `水平(?:距離|方向)?に?${IS}${LENGTH}`],
      ['高さの 差', `(?:垂直(?:方向)?に|標高差|高低差|高さ)${IS}${LENGTH}|${LENGTH}(?:高く|上が)`],
      ['斜面の 長さ', `(?:長さ|[沿そ]って,?(?:[^,。\\d]+で)?|(?:坂道?|斜面)を)${IS}${LENGTH}`],
    ],
    fact: '水平と 垂直は 直角に 交わるから、斜面を 斜辺と する 直角三角形が できるね。',
    words: '傾き|[沿そ]って|[上登][っりるが]|のぼ|進|高く|一直線|2つの',
  },
  {
    trigger: /見上げ/,
    sides: [
      ['水平の 距離', `${LENGTH}(?:離れ|はなれ)`],
      ['高さ', `(?<!目の)高さ${IS}${LENGTH}`],
      ['視線の 長さ', '(?!)'],
    ],
    fact: '高さは 地面に 垂直だから、視線を 斜辺と する 直角三角形が できるね。',
    words: '見上げ|なす',
  },
  {
    trigger: /接線/,
    sides: [
      ['接線の 長さ', `(?:接線|接点まで)の長さ${IS}${LENGTH}`],
      ['半径', `半径${IS}${LENGTH}`],
      ['中心からの 距離', `中心O?(?:から|までの距離が|との距離が)${LENGTH}`],
    ],
    fact: '接線は 接点を 通る 半径に 垂直だから、直角三角形が できるね。',
    words: '円形?|半径|[ひ引][いく]|立っ',
  },
];

/** Each side of a set square over its shortest side, by the angle at the base. */
const SET_SQUARES: Record<number, Formula[]> = {
  30: [buildRoot(3), 1, 2],
  45: [1, 1, buildRoot(2)],
  60: [1, buildRoot(3), 2],
};

function findSide(
  builder: ModelBuilder,
  [label, pattern]: Side,
): Quantity | undefined {
  const {story} = builder;
  const unit = getFigureUnit(story, 1);
  const heights = listAmounts(
    story,
    '標高[はが]?<length>|高さが?<length>と<length>の',
  );
  if (label.startsWith('高さ') && heights.length === 2) {
    const [low, high] = heights.map((mention, index) =>
      createQuantity(mention, `${index + 1}つ目の 高さ`),
    );
    return builder.addRelation(
      'compare',
      {label: '高さの 差', unit},
      buildDifference(high, low),
      {isUnordered: true},
    ).result;
  }
  const mentions = listAmounts(story, pattern);
  return mentions.length > 0
    ? createMeasure(requireOne(mentions, label), label, unit)
    : undefined;
}

/** `sides` are the base, the height and the hypotenuse. */
function relateRightTriangle(
  builder: ModelBuilder,
  sides: Quantity[],
  fact: string,
): void {
  const [base, height, hypotenuse] = sides;
  builder.addRelation(
    'pythagoras',
    hypotenuse,
    buildRoot(buildSum(buildSquare(base), buildSquare(height))),
    describeTriangle(sides, {fact}),
  );
}

function describeTriangle(
  sides: (Quantity | undefined)[],
  insight: Insight,
): Partial<Relation> {
  return {
    shape: '直角三角形',
    parts: new Map(
      ['底辺', '高さ', '斜辺'].flatMap((name, index) =>
        sides[index] ? [[name, sides[index]] as const] : [],
      ),
    ),
    insight: {
      notice: '場面の どこに 直角三角形が かくれて いるかな。',
      ...insight,
    },
  };
}

function relateSetSquare(
  builder: ModelBuilder,
  sides: (Quantity | undefined)[],
  angle: Mention,
): void {
  const ratios = SET_SQUARES[angle.amount.value?.toNumber() ?? 0];
  const [known, asked] = [true, false].map(isKnown =>
    sides.findIndex(side => side && Boolean(side.value) === isKnown),
  );
  requireThat(
    ratios && known >= 0 && asked >= 0,
    `"${angle.token.surface}" is not an angle of a set square`,
  );
  const shortest =
    ratios[known] === 1
      ? sides[known]!
      : buildQuotient(sides[known]!, ratios[known]);
  const isIsosceles = ratios === SET_SQUARES[45];
  builder.addRelation(
    'pythagoras',
    sides[asked]!,
    ratios[asked] === 1 && ratios[known] !== 1
      ? shortest
      : buildProduct(shortest, ratios[asked]),
    describeTriangle(sides, {
      fact: `${angle.token.surface}の 角を もつ 直角三角形だから、3辺の 比は $${isIsosceles ? '1:1:\\sqrt{2}' : '1:2:\\sqrt{3}'}$だね。`,
      reason: `この 直角三角形は、${isIsosceles ? '正方形' : '正三角形'}を 半分に した 形だから、辺の 比が きまって いるんだ。`,
    }),
  );
  builder.markStructural(angle);
}

/** Ladders, slopes, compass walks and tangents: one reader per setting. */
export const RIGHT_TRIANGLE_READERS = SETTINGS.map(
  ({trigger, sides: patterns, fact, words}): StoryReader => ({
    vocabulary: defineVocabulary(words, '離[れし]|はな[れし]'),
    questionWords: defineVocabulary(
      '上端|上の(?:はし|端)|先端|地面|垂直方向|水平方向|ふち|接点|[ひ引]いた|結ぶ|届く|張[るっ]|出発[地点]+',
    ),
    isApplicable: ({text}) => trigger.test(text),
    buildModel(builder) {
      const sides = patterns.map(side => findSide(builder, side));
      const found = sides.filter(side => side !== undefined);
      const [angle] = listMentions(builder.story, 'angle');
      requireThat(
        new Set(found.map(side => side.mention ?? side)).size ===
          (angle ? 2 : 3) && found.length === (angle ? 2 : 3),
        `${found.length} sides of the triangle are named`,
      );
      if (angle) {
        relateSetSquare(builder, sides, angle);
      } else {
        relateRightTriangle(builder, found, fact);
      }
      builder.addAskedTargets();
    },
  }),
);

/** A chord of a circle or a section of a sphere, at a distance from the centre. */
export const sectionReader: StoryReader = {
  vocabulary: defineVocabulary(...FIGURE_WORDS, '切[っりる]|離れ'),
  isApplicable: ({text}) =>
    /中心O?(?:から|との距離)/.test(text) && /弦|切り口/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const unit = getFigureUnit(story, 1);
    const [distance] = requireAmounts(
      story,
      `中心O?(?:から|との)(?:弦[A-Z]*まで)?(?:の?距離${IS})?${LENGTH}`,
    );
    const [radius] = requireAmounts(
      story,
      `(?<!切り口の(?:円の)?)半径${IS}${LENGTH}`,
    );
    const [size] = requireAmounts(
      story,
      `(?:弦[A-Z]*の長さ|切り口の(?:円の)?(?:面積|半径))${IS}<any>|<length>の弦`,
    );
    const isChord = story.text.includes('弦');
    const isRadius = /半径.?$/.test(getTextBefore(story, size));
    const half = isRadius
      ? createMeasure(size, '切り口の 半径', unit)
      : {label: isChord ? '弦の 半分' : '切り口の 半径', unit};
    relateRightTriangle(
      builder,
      [
        half,
        createMeasure(distance, '中心からの 距離', unit),
        createMeasure(radius, isChord ? '半径' : '球の 半径', unit),
      ],
      `中心から ${isChord ? '弦' : '切り口'}に ひいた 垂線は その 真ん中を 通るから、半径を 斜辺と する 直角三角形が できるね。`,
    );
    if (isChord) {
      builder.addRelation(
        'half',
        half,
        buildQuotient(createMeasure(size, '弦の 長さ', unit), 2),
      );
    } else if (!isRadius) {
      const area = createMeasure(
        size,
        '切り口の 面積',
        getFigureUnit(story, 2),
      );
      const section = new ShapeModel(
        story,
        '円',
        '',
        new Map(Object.entries({半径: half, 面積: area})),
      );
      builder.model.relations.push(
        section.relations.find(({result}) => result === area)!,
      );
    }
    builder.addAskedTargets();
  },
};
