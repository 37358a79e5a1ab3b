import {countSides} from '../../../rules/mensuration/polygonNames';
import {getUnit} from '../../lexicon/counters';
import {buildDifference, buildProduct} from '../../model/formula';
import {
  createConstant,
  createMeasure,
  createQuantity,
} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import {containsTag} from '../../parsing/tokens';
import {listShapeWords} from '../figures/figureWords';
import {getUnitNoun} from '../labels';
import {
  getQuestion,
  hasValue,
  isAsked,
  listGivenAmounts,
  listMentions,
} from '../mentions';
import {
  getQuestionText,
  getTextAfter,
  getTextBefore,
  requireAmounts,
} from '../phrases';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';
import {parseWordFormula} from '../wordFormula';

/** A way walked there and back, once or several times. */
export const roundTripReader: StoryReader = {
  handledTags: ['move', 'roundTrip', 'daily'],
  vocabulary: defineVocabulary('同じ道|1(?:往復|おうふく)|はなれ|離れ'),
  isApplicable: story =>
    containsTag(story.tokens, 'roundTrip') &&
    listMentions(story, 'length').length === 2 &&
    listMentions(story, 'speed').length === 0,
  buildModel(builder) {
    const {story, model} = builder;
    const [way, question] = listMentions(story, 'length');
    const {unit} = way.amount;
    requireThat(
      isAsked(question) &&
        !/往復|おうふく/.test(getTextBefore(story, way)) &&
        !/片道|かた道/.test(getQuestionText(story)),
      'the given length is not one way',
    );
    const repeats = listGivenAmounts(story).filter(
      mention => mention !== way && !model.structuralMentions.includes(mention),
    );
    requireThat(
      repeats.every(
        mention =>
          /^(?:往復|おうふく)/.test(getTextAfter(story, mention)) ||
          (mention.amount.unit.symbol === '日' &&
            containsTag(story.tokens, 'daily')),
      ),
      'an amount does not count round trips',
    );
    const trip = builder.deriveQuantity(
      'groups',
      'おうふくの 道のり',
      unit,
      buildProduct(
        createQuantity(way, 'かた道の 道のり'),
        createConstant('行きと 帰り', 2, getUnit('回')),
      ),
      {
        notice: '「おうふく」では、同じ 道を 何回 通るかな。',
        fact: '行きと 帰りで、同じ 道を 2回 通るね。',
      },
    );
    const total = repeats.reduce(
      (length, mention) =>
        builder.deriveQuantity(
          'groups',
          `${mention.token.surface}分の 道のり`,
          unit,
          buildProduct(
            length,
            createMeasure(
              mention,
              getUnitNoun(mention.amount.unit),
              getUnit('回'),
            ),
          ),
        ),
      trip,
    );
    builder.addTarget(total, question);
  },
};

/** A string cut into pieces takes one cut fewer than pieces. */
export const cutReader: StoryReader = {
  vocabulary: defineVocabulary(
    '^1本の|[\\d何]+回切|切[っりるれ]|分[けか]|ずつ|重ねたり折ったりせず',
  ),
  isApplicable: ({text}) =>
    /[\d何]回切/.test(text) &&
    /ひも|テープ|リボン|丸太|木材|ロープ|はり金|針金/.test(text) &&
    !/輪|わに/.test(text),
  buildModel(builder) {
    const {story} = builder;
    const cuts = createQuantity(
      requireOne(listMentions(story, '回'), 'count of cuts'),
      '切る 回数',
    );
    const stated = listMentions(story, '本').filter(
      mention => !hasValue(mention, 1),
    );
    const pieces =
      stated.length > 0
        ? createQuantity(requireOne(stated, 'count of pieces'), 'できる 本数')
        : {label: 'できる 本数', unit: getUnit('本')};
    if (stated.length === 0) {
      const [whole, each] = requireAmounts(
        story,
        '<length>の[^。\\d]*<length>ずつ',
      );
      builder.addRelation(
        'groups',
        createQuantity(whole, '全体の 長さ'),
        buildProduct(createQuantity(each, '1本の 長さ'), pieces),
      );
    }
    builder.addRelation('interval', cuts, buildDifference(pieces, 1), {
      insight: {
        notice: '1回 切ると 何本に なるかな。2回では どうかな。',
        fact: '切る ところは、できる ものと ものの あいだだね。',
        reason:
          '最後の 1回で 2本 できるから、切る 回数は 本数より 1 少ないんだ。',
      },
    });
    builder.addAskedTargets();
  },
};

// prettier-ignore
const PRISM_PARTS: Record<string, [word: RegExp, formula: string, fact: string]> = {
  頂点: [/頂点|ちょう点|ねん土玉/, '底面の辺の数×2', '頂点は、上と 下の 底面に 同じ 数ずつ あるね。'],
  辺: [/辺|ひご/, '底面の辺の数×3', '辺は、上の 底面、下の 底面、その 間に 同じ 数ずつ あるね。'],
  面: [/(?<![側底])面/, '底面の辺の数+2', '側面が 底面の 辺と 同じ 数だけ あり、ほかに 底面が 2つ あるね。'],
};

/** The vertices, edges or faces of a prism, or the sticks and clay balls that model them. */
export const prismPartReader: StoryReader = {
  vocabulary: defineVocabulary(
    '[三四五六七八九十]角柱|1つの辺に1本|ひごと?|辺',
  ),
  isApplicable: story =>
    /[三四五六七八九十]角柱/.test(story.text) &&
    listMentions(story, 'length').length === 0,
  buildModel(builder) {
    const {story} = builder;
    const {shape} = requireOne(listShapeWords(story), 'prism');
    const asked = getQuestionText(story).split(/と,/).at(-1)!;
    const [name, [, formula, fact]] = requireOne(
      Object.entries(PRISM_PARTS).filter(([, [word]]) => word.test(asked)),
      'kind of part',
    );
    requireThat(
      /^(?:この[^の]+の)?[^の]*(?:の数)?[はを]/.test(asked) &&
        !/垂直|平行|集ま/.test(asked),
      `the question is not about every ${name}`,
    );
    const sideCount = createConstant(
      '底面の 辺の 数',
      countSides(shape),
      getUnit('本'),
    );
    builder.addRelation(
      'pattern',
      createQuantity(getQuestion(story), `${name}の 数`),
      parseWordFormula(formula, () => sideCount, false),
      {
        insight: {
          notice: `${shape}の 底面は、どんな 形かな。`,
          fact,
          reason: `${shape}は、同じ 形の 底面 2つを 側面で つないだ 立体だからだよ。`,
        },
      },
    );
    builder.addAskedTargets();
  },
};
