import {buildDifference, buildProduct, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Formula, Insight, Quantity} from '../../model/types';
import {containsLemma, hasLemma, hasTag} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {addNamedTargets} from '../askedPhrases';
import {getDirection} from '../general/comparisonPhrases';
import {
  getDimension,
  hasValue,
  isAsked,
  isGiven,
  listLeadingTokens,
  listMentions,
} from '../mentions';
import {getTextBefore} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {listPartWords} from './figureWords';
import {getFigureUnit} from './ShapeModel';
import {isSideComparison, listSideRelations} from './sideComparisons';

const ROAD_INSIGHT: Insight = {
  notice: '道を はしに よせると、残りは どんな 形に なるかな。',
  fact: '道を はしに よせると、残りは 道の はばだけ 短い 1つの 長方形に なるね。',
  reason:
    '道を どこへ 動かしても 道の 面積は 同じだから、残りの 面積も かわらないんだ。',
  smallExample:
    '紙から 道の ところを 切りとって、残りを くっつけて みよう。ひとまわり 小さい 長方形に なるよ。',
  takeaway: '道は、はしに よせて 考えよう。',
};
const SIDE_NAMES = ['たて', '横'];
const ROAD_PATTERN = /道|通路/;
const BOX_PATTERN = /[4四]つ?の?(?:すみ|隅)/;

function getResizeDirection(mention: Mention): number {
  if (
    containsLemma(listLeadingTokens(mention), 'より') ||
    getDimension(mention) !== 'length'
  ) {
    return 0;
  }
  const isStretched = hasLemma(
    mention.verb,
    'のばす',
    '伸ばす',
    '延ばす',
    '広げる',
  );
  return (
    getDirection(mention) ||
    Number(isStretched) - Number(hasLemma(mention.verb, '縮める', 'ちぢめる'))
  );
}

function isResized({mentions}: Story): boolean {
  return mentions.some(mention => getResizeDirection(mention) !== 0);
}

/** The new area is given, or compared with the old one. */
function relateNewArea(
  builder: ModelBuilder,
  area: Quantity,
  oldSides: Quantity[],
): void {
  const mention = listMentions(
    builder.story,
    'area',
    'volume',
    'proportion',
  ).find(
    size =>
      (isGiven(size) || getDirection(size) !== 0) &&
      !builder.listQuantities().some(other => other.mention === size),
  );
  if (!mention) {
    return;
  }
  const direction = getDirection(mention);
  if (direction === 0 && getDimension(mention) !== 'proportion') {
    Object.assign(area, createQuantity(mention, area.label));
    return;
  }
  const oldArea = builder.deriveQuantity(
    'geometry',
    'もとの 面積',
    area.unit,
    buildProduct(...oldSides),
  );
  const buildChange = direction > 0 ? buildSum : buildDifference;
  builder.addRelation(
    direction ? 'compare' : 'times',
    area,
    (direction ? buildChange : buildProduct)(
      oldArea,
      createQuantity(mention, direction ? '面積の 差' : '倍'),
    ),
  );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const unit = getFigureUnit(story, 1);
  const isSquare =
    story.tokens.find(token => hasTag(token, 'shape'))?.lemma === '正方形';
  const isBox = BOX_PATTERN.test(story.text);
  const square: Quantity = {label: 'もとの 1辺', unit};
  const sides = SIDE_NAMES.map((name): Quantity =>
    isSquare ? square : {label: `もとの ${name}`, unit},
  );
  const getSide = (name: string) =>
    sides[Math.max(SIDE_NAMES.indexOf(name), 0)];
  const newSides: Formula[] = [...sides];
  const width: Quantity = {label: isBox ? '切り取る 1辺' : '道の 幅', unit};
  const lengths = listMentions(story, 'length').filter(
    mention => !isAsked(mention) || getResizeDirection(mention) !== 0,
  );

  const comparisons = [...lengths, ...listMentions(story, 'proportion')].filter(
    mention =>
      isSideComparison(mention) &&
      getResizeDirection(mention) === 0 &&
      !/[面容]積/.test(getTextBefore(story, mention)),
  );
  builder.model.relations.push(
    ...listSideRelations(builder, comparisons, story.mentions, getSide),
  );
  for (const mention of lengths.filter(
    length => !comparisons.includes(length),
  )) {
    const names = listPartWords(getTextBefore(story, mention));
    const direction = getResizeDirection(mention);
    if (direction !== 0) {
      const change = createQuantity(
        mention,
        direction > 0 ? 'のばす 長さ' : '縮める 長さ',
      );
      const indexes = names.some(name => SIDE_NAMES.includes(name))
        ? names.map(name => SIDE_NAMES.indexOf(name))
        : /それぞれ|各辺|ずつ|同じ長さだけ/.test(story.text) ||
            !containsLemma(story.tokens, '長方形')
          ? [0, 1]
          : [newSides.findIndex((side, index) => side === sides[index])];
      indexes
        .filter(index => index >= 0)
        .forEach(
          index =>
            (newSides[index] = (direction > 0 ? buildSum : buildDifference)(
              sides[index],
              change,
            )),
        );
    } else {
      const part =
        isBox && mention.token.offset > story.text.search(BOX_PATTERN)
          ? width
          : names.at(-1) === '幅'
            ? width
            : getSide(requireOne(names.slice(-1), 'side name'));
      requireThat(!part.value, `"${part.label}" is given twice`);
      Object.assign(part, createQuantity(mention, part.label));
    }
  }
  if (!isResized(story)) {
    const roadCounts = story.mentions.filter(
      ({amount}) => amount.unit.symbol === '本',
    );
    requireThat(
      isBox ||
        (!/まわり|周|外側|内側/.test(story.text) &&
          roadCounts.every(count =>
            hasValue(
              count,
              containsLemma(count.after.slice(0, 1), 'ずつ') ||
                roadCounts.length === 2
                ? 1
                : 2,
            ),
          ) &&
          !/(?:道|路)の(?:部分の)?面積/.test(story.text)),
      'the roads are not one each way',
    );
    sides.forEach(
      (side, index) =>
        (newSides[index] = buildDifference(
          side,
          isBox ? buildProduct(width, 2) : width,
        )),
    );
  }
  const [length, breadth] = newSides.map((side, index) =>
    side === sides[index]
      ? sides[index]
      : builder.deriveQuantity(
          isBox || isResized(story) ? 'change' : 'road',
          `${isBox ? '底面' : '新しい 長方形'}の ${SIDE_NAMES[index]}`,
          unit,
          side,
          isBox || isResized(story) ? undefined : ROAD_INSIGHT,
        ),
  );
  const size: Quantity = {
    label: isBox ? '容積' : '面積',
    unit: getFigureUnit(story, isBox ? 3 : 2),
  };
  builder.addRelation(
    'geometry',
    size,
    buildProduct(length, breadth, ...(isBox ? [width] : [])),
    {shape: isBox ? '直方体' : '長方形'},
  );
  relateNewArea(builder, size, sides);
  builder.markStructural(
    ...story.mentions.filter(
      mention =>
        isGiven(mention) &&
        ['本', 'none', '個'].includes(getDimension(mention)),
    ),
  );
  requireThat(
    !isResized(story) ||
      !/長方形の(?:縦|たて|横|周|まわり)[^。]*。$/.test(story.text) ||
      /もとの長方形/.test(story.text),
    'the question is about the new figure',
  );
  if (
    story.mentions.some(
      mention =>
        isAsked(mention) &&
        (getDirection(mention) || getResizeDirection(mention)) !== 0,
    )
  ) {
    builder.addAskedTargets();
    return;
  }
  addNamedTargets(builder, [
    ...(isSquare
      ? [{quantity: square, lemmas: ['1辺', '辺']}]
      : sides.map((quantity, index) => ({
          quantity,
          lemmas: [SIDE_NAMES[index]],
          name: SIDE_NAMES[index],
        }))),
    {quantity: width, lemmas: ['幅']},
    {quantity: size, lemmas: ['面積', '容積']},
  ]);
}

/** A rectangle that is resized, crossed by roads or folded into a box. */
export const reshapeReader: StoryReader = {
  questionWords: defineVocabulary(
    '1辺|縦|たて|横|道|幅|(?:のぞ|除)いた部分|残り|でき[るた]長方形の面積',
  ),
  handledWords: defineVocabulary(
    '残|のこ|より|だけ|長[いく]|短[いく]|大きく|小さく|広く|せまく|(?<=ふたの)ない',
    '(?<=[道路]を)(?:のぞ|除)',
  ),
  isApplicable: story =>
    containsLemma(story.tokens, '正方形', '長方形') &&
    (isResized(story) ||
      BOX_PATTERN.test(story.text) ||
      (ROAD_PATTERN.test(story.text) && containsLemma(story.tokens, '幅'))),
  buildModel,
};
