import {getUnit} from '../../lexicon/counters';
import {
  buildGcd,
  buildLcm,
  buildProduct,
  buildQuotient,
  buildSum,
  listQuantities,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity, Relation} from '../../model/types';
import {CLOCK_UNIT} from '../../parsing/scanAmount';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasTag,
  isParticle,
  joinSurfaces,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {listPartWords} from '../figures/figureWords';
import {getDistinctName, getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  getParticle,
  hasValue,
  isAsked,
  isGiven,
  listHeadcounts,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

const COINCIDENCE_PATTERN =
  /同時|いっしょ|一緒|同じ|そろ|重な|両方|どちらも|とも|[会合]う|ふたたび|再び/;

function listMeasures({mentions}: Story): Mention[] {
  return mentions.filter(
    mention =>
      isGiven(mention) &&
      !hasValue(mention, 1) &&
      getDimension(mention) !== 'clock',
  );
}

function listRepeats({mentions}: Story) {
  return mentions.filter(({after}) =>
    containsTag(after.slice(0, 2), 'apart', 'every', 'interval'),
  );
}

/** Returns undefined unless the story asks for the greatest common part or the least common whole. */
function findExtreme(story: Story): 'greatest' | 'least' | undefined {
  const {tokens} = story;
  if (listRepeats(story).length >= 2) {
    return containsLemma(tokens, '次に', '次の', '今度', 'はじめ')
      ? 'least'
      : undefined;
  }
  if (/(?:はじめて|初めて|最初に)[^。]*(?:同じ|等しく)/.test(story.text)) {
    return 'least';
  }
  const index = tokens.findIndex(token => hasTag(token, 'superlative'));
  const isDivided =
    containsTag(tokens, 'divide') ||
    containsLemma(tokens, '切る', '切り取る') ||
    (containsTag(tokens, 'remainder', 'remain') &&
      (tokens.some(token => hasInflection(token, 'negative')) ||
        /なく/.test(story.text))) ||
    /しきつめ|敷き詰め/.test(story.text);
  if (index < 0 || containsTag(tokens, 'number')) {
    return undefined;
  }
  if (hasTag(tokens[index + 1], 'less') || tokens[index].lemma === '最小') {
    return containsLemma(tokens, '正方形', '立方体') ? 'least' : undefined;
  }
  return isDivided &&
    (hasTag(tokens[index + 1], 'more') || tokens[index].lemma === '最大')
    ? 'greatest'
    : undefined;
}

/** The question is the common measure itself, the time at which it is reached, or how many pieces it gives. */
function findAsked(
  builder: ModelBuilder,
  question: Mention,
  common: Relation,
): Quantity {
  const {story} = builder;
  const {result, formula, meaning} = common;
  const {unit} = question.amount;
  requireThat(
    !containsTag(question.clause.tokens, 'distributive', 'each', 'remain') &&
      !containsLemma(question.before, '残り') &&
      !question.clause.tokens.some(token => token.amount?.value?.equals(1)),
    'the question is about each share',
  );
  if (getDimension(question) === 'clock') {
    const start = createQuantity(
      requireOne(listMentions(story, 'clock').filter(isGiven), 'given time'),
      'はじめの 時こく',
    );
    return builder.addRelation(
      'clock',
      {...createQuantity(question, '次の 時こく'), unit: CLOCK_UNIT},
      buildSum(start, result),
    ).result;
  }
  if ([result.unit.dimension, 'none'].includes(getDimension(question))) {
    return result;
  }
  requireThat(
    result.unit.dimension === 'length' &&
      unit.isCounter &&
      containsTag(story.tokens, 'shape') &&
      !containsLemma(question.before, 'たて', '横'),
    'the question is not about the common measure',
  );
  const counts = listQuantities(formula).map(side =>
    builder.deriveQuantity(
      'groups',
      side.label.replace('長さ', '数'),
      unit,
      meaning === 'commonMultiple'
        ? buildQuotient(result, side)
        : buildQuotient(side, result),
    ),
  );
  return builder.deriveQuantity(
    'groups',
    '全部の 数',
    unit,
    buildProduct(...counts),
  );
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const questions = story.mentions.filter(isAsked);
  const isLeast = findExtreme(story) === 'least';
  const givens = listMeasures(story);
  const mentions = givens.filter(
    mention =>
      !listHeadcounts(story, givens.length - 1).includes(mention) ||
      givens.length === 2,
  );
  const {unit} = mentions[0].amount;
  requireThat(
    givens.every(
      mention =>
        mention.amount.value?.compare(0) === 1 &&
        !(
          hasTag(mention.after[0], 'remain', 'suffice', 'lack') ||
          (hasTag(mention.after[1], 'remain') &&
            hasTag(mention.after[0], 'distributive'))
        ),
    ),
    'an amount is a remainder or is not positive',
  );
  requireThat(
    mentions.length >= 2 &&
      !mentions.some(
        mention =>
          ['で', 'に'].includes(getParticle(mention) ?? '') ||
          hasTag(mention.after[0], 'distributive'),
      ) &&
      getParticle(mentions[0]) !== 'から' &&
      mentions.every(
        ({amount}) =>
          amount.unit.dimension === unit.dimension ||
          (amount.unit.isCounter && unit.isCounter),
      ),
    'a common measure needs amounts of one dimension',
  );
  builder.markStructural(
    ...story.mentions.filter(
      mention => mention.amount.unit.isCounter && !mentions.includes(mention),
    ),
  );
  requireThat(
    !/\d(?:日|年|か月)おき/.test(story.text),
    'a gap of whole days may be one less than the period',
  );
  requireThat(
    listRepeats(story).length < 2 ||
      questions.every(({clause}) =>
        COINCIDENCE_PATTERN.test(joinSurfaces(clause.sentence)),
      ),
    'the question is not when the events coincide',
  );
  requireThat(
    givens.every(
      mention =>
        mentions.includes(mention) ||
        !(
          mention.after[0]?.kind === 'verb' ||
          isParticle(mention.after[0], 'を')
        ),
    ),
    'a count says how many are made or cut, not how many are listed',
  );
  const operands = mentions.map(mention => {
    const name =
      listPartWords(joinSurfaces(mention.before)).at(-1) ??
      getDistinctName(
        mention,
        mentions.filter(other => other !== mention),
      );
    return createQuantity(
      mention,
      qualifyNoun(
        name,
        unit.dimension === 'time' ? '間かく' : getUnitNoun(mention.amount.unit),
      ),
    );
  });
  const commonUnit = unit.isCounter
    ? [questions[0].amount.unit, getUnit('つ')].find(
        ({isCounter}) => isCounter,
      )!
    : unit;
  const label = containsTag(story.tokens, 'shape')
    ? '1辺の 長さ'
    : `${isLeast ? 'はじめて そろう' : '分けられる いちばん 大きい'} ${getUnitNoun(commonUnit)}`;
  const common = builder.addRelation(
    isLeast ? 'commonMultiple' : 'commonDivisor',
    {label, unit: commonUnit},
    (isLeast ? buildLcm : buildGcd)(...operands),
  );
  builder.markDistractor(
    ...listMentions(story, 'clock').filter(
      () => !questions.some(question => getDimension(question) === 'clock'),
    ),
  );
  questions.forEach(question =>
    builder.addTarget(findAsked(builder, question, common), question),
  );
}

/** Events that coincide again, and things shared or cut with nothing left over. */
export const commonMeasureReader: StoryReader = {
  questionWords: defineVocabulary(
    '(?:いちばん|一番|最も|もっとも|できるだけ|なるべく)[大小多長]|最[大小]|できる|うち|切り取れる',
  ),
  handledWords: defineVocabulary(
    '(?:いちばん|一番|最も|もっとも|できるだけ|なるべく)[大小多長]|最[大小]|あと',
    '(?:あま|余|残|のこ)[^。,]{1,5}(?:な[いく]|ず)|すき[間ま][^。,]{0,3}な[いく]',
  ),
  handledTags: ['apart', 'interval'],
  isApplicable: story =>
    findExtreme(story) !== undefined && listMeasures(story).length >= 2,
  buildModel,
};
