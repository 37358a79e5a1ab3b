import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {
  buildGcd,
  buildLcm,
  buildProduct,
  buildQuotient,
  buildSum,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireOne, requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {CLOCK_UNIT} from '../../parsing/scanAmount';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasTag,
} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {getDistinctName, getUnitNoun, qualifyNoun} from '../labels';
import {
  getDimension,
  getQuestion,
  hasValue,
  isGiven,
  listHeadcounts,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';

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

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const isLeast = findExtreme(story) === 'least';
  const givens = story.mentions.filter(
    mention =>
      isGiven(mention) &&
      getDimension(mention) !== 'clock' &&
      !hasValue(mention, 1),
  );
  const mentions = givens.filter(
    mention =>
      !listHeadcounts(story, givens.length - 1).includes(mention) ||
      givens.length === 2,
  );
  const {unit} = mentions[0].amount;
  requireThat(
    mentions.length >= 2 &&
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
  const operands = mentions.map(mention =>
    createQuantity(
      mention,
      qualifyNoun(
        getDistinctName(
          mention,
          mentions.filter(other => other !== mention),
        ),
        unit.dimension === 'time' ? '間かく' : getUnitNoun(mention.amount.unit),
      ),
    ),
  );
  const dimension = getDimension(question);
  const isDirect =
    dimension === unit.dimension ||
    dimension === 'none' ||
    (unit.isCounter && question.amount.unit.isCounter);
  const common = builder.deriveQuantity(
    isLeast ? 'commonMultiple' : 'commonDivisor',
    containsTag(story.tokens, 'shape')
      ? '1辺の 長さ'
      : `${isLeast ? 'はじめて そろう' : '分けられる いちばん 大きい'} ${getUnitNoun(isDirect && question.amount.unit !== NO_UNIT ? question.amount.unit : unit)}`,
    isDirect && question.amount.unit !== NO_UNIT
      ? question.amount.unit
      : unit.isCounter
        ? getUnit('つ')
        : unit,
    (isLeast ? buildLcm : buildGcd)(...operands),
  );
  let asked: Quantity = common;
  if (dimension === 'clock') {
    const start = createQuantity(
      requireOne(listMentions(story, 'clock').filter(isGiven), 'given time'),
      'はじめの 時こく',
    );
    asked = builder.addRelation(
      'clock',
      {...createQuantity(question, '次の 時こく'), unit: CLOCK_UNIT},
      buildSum(start, common),
    ).result;
  } else if (!isDirect) {
    requireThat(
      unit.dimension === 'length' &&
        question.amount.unit.isCounter &&
        containsTag(story.tokens, 'shape'),
      'the question is not about the common measure',
    );
    const counts = operands.map(operand =>
      builder.deriveQuantity(
        'groups',
        operand.label.replace('長さ', '数'),
        question.amount.unit,
        isLeast
          ? buildQuotient(common, operand)
          : buildQuotient(operand, common),
      ),
    );
    asked = builder.deriveQuantity(
      'groups',
      '全部の 数',
      question.amount.unit,
      buildProduct(...counts),
    );
  }
  requireThat(
    !containsTag(question.clause.tokens, 'distributive', 'each') &&
      !question.clause.tokens.some(token => token.amount?.value?.equals(1)),
    'the question is about each share',
  );
  builder.addTarget(asked, question);
}

/** Events that coincide again, and things shared or cut with nothing left over. */
export const commonMeasureReader: StoryReader = {
  handledTags: ['apart', 'interval'],
  isApplicable: story =>
    findExtreme(story) !== undefined &&
    story.mentions.filter(
      mention =>
        isGiven(mention) &&
        !hasValue(mention, 1) &&
        getDimension(mention) !== 'clock',
    ).length >= 2,
  buildModel,
};
