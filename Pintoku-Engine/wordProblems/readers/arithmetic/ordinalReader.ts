import {buildDifference, buildSum} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Formula, Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasTag,
  joinSurfaces,
  listLemmas,
} from '../../parsing/tokens';
import type {Mention, Token} from '../../parsing/types';
import {getDimension, getQuestion, hasValue, isGiven} from '../mentions';
import type {StoryReader} from '../reader';
import {defineVocabulary} from '../vocabulary';

/** `position` counts the person too; `side` counts those on one side of them. */
interface LineFact {
  type: 'position' | 'side' | 'between' | 'offset' | 'total';
  isFront: boolean;
  quantity: Quantity;
}

/** In a race, those who finish earlier are in front. */
function findDirection({
  lead,
  before,
  after,
  clause,
}: Mention): Pick<Token, 'surface' | 'tags'> | undefined {
  const stated = [...lead, ...before, after[0]].findLast(token =>
    hasTag(token, 'front', 'back'),
  );
  const isFinish = /ゴール/.test(joinSurfaces(clause.sentence));
  const text = joinSurfaces([...lead, ...before]);
  if (stated || !isFinish) {
    return stated;
  }
  if (/より(?:あと|後)に/.test(text)) {
    return {surface: 'あと', tags: ['back']};
  }
  return /より(?:さき|先)に/.test(text) || after[0]?.lemma === 'に'
    ? {surface: 'さき', tags: ['front']}
    : undefined;
}

/** 「3だいめ」 is a position as 「3ばんめ」 is. */
function isPosition(mention: Mention): boolean {
  return (
    getDimension(mention) === 'ordinal' ||
    (mention.amount.unit.isCounter &&
      /^[め目](?:で|か|$)/.test(mention.after[0]?.surface ?? ''))
  );
}

function readFact(mention: Mention): LineFact {
  const direction = findDirection(mention);
  const createFact = (type: LineFact['type'], label: string) => ({
    type,
    isFront: direction?.tags.includes('front') ?? false,
    quantity: createQuantity(mention, label),
  });
  if (containsTag(mention.before, 'between')) {
    return createFact('between', 'あいだの 数');
  }
  if (isPosition(mention)) {
    requireThat(direction, `"${mention.token.surface}" has no direction`);
    return createFact('position', `${direction.surface}からの 順番`);
  }
  if (direction === mention.after[0] && direction) {
    return createFact('offset', 'はなれた 数');
  }
  return direction
    ? createFact('side', `${direction.surface}の 数`)
    : createFact('total', '全部の 数');
}

function relateOnePerson(facts: LineFact[]): [Quantity, Formula] {
  const [first, second] = facts
    .filter(({type}) => type !== 'total')
    .sort((left, right) => left.type.localeCompare(right.type));
  const total = facts.find(({type}) => type === 'total');
  const isOneSide = first?.isFront === second?.isFront;
  requireThat(
    second && (isOneSide ? !total || total.quantity.value : total),
    'the amounts do not describe one line',
  );
  if (isOneSide || !total) {
    requireThat(first.type !== second.type, 'one side is described twice');
    return [first.quantity, buildSum(second.quantity, 1)];
  }
  if (first.type !== second.type) {
    return [total.quantity, buildSum(first.quantity, second.quantity)];
  }
  return [
    total.quantity,
    first.type === 'side'
      ? buildSum(first.quantity, 1, second.quantity)
      : buildDifference(buildSum(first.quantity, second.quantity), 1),
  ];
}

function relateTwoPeople(
  facts: LineFact[],
  link: LineFact,
): [Quantity, Formula] {
  const [first, second] = facts.filter(({type}) => type === 'position');
  const total = facts.find(({type}) => type === 'total');
  requireThat(second, 'two people need two positions');
  if (first.isFront !== second.isFront) {
    requireThat(
      total && link.type === 'between',
      'positions from opposite ends need the total',
    );
    return [
      total.quantity,
      buildSum(first.quantity, link.quantity, second.quantity),
    ];
  }
  if (link.type === 'offset') {
    return [
      second.quantity,
      (link.isFront === first.isFront ? buildDifference : buildSum)(
        first.quantity,
        link.quantity,
      ),
    ];
  }
  const [near, far] = [first, second]
    .map(fact => fact.quantity)
    .sort((left, right) => left.value?.compare(right.value ?? 0) ?? 0);
  requireThat(
    near.value && far.value,
    'the order of the two people is unknown',
  );
  return [far, buildSum(near, link.quantity, 1)];
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  const question = getQuestion(story);
  const names = listLemmas(story.tokens.filter(token => hasTag(token, 'name')));
  const structural = story.mentions.filter(
    mention =>
      (hasValue(mention, 1) && mention.amount.unit.symbol === '列') ||
      (hasValue(mention, 2) && containsTag(mention.modified, 'between')),
  );
  builder.markStructural(...structural);
  const facts = story.mentions
    .filter(mention => !structural.includes(mention))
    .map(mention =>
      readFact(
        mention === question &&
          structural.some(
            other => other.clause === mention.clause && hasValue(other, 2),
          )
          ? {...mention, before: mention.clause.tokens}
          : mention,
      ),
    );
  requireThat(
    !containsTag(story.tokens, 'leave', 'consume', 'distributive') &&
      !containsLemma(story.tokens, '来る', '増える', 'すぐ', '次の'),
    'the line changes',
  );
  const link = facts.find(({type}) => type === 'between' || type === 'offset');
  requireThat(
    link ?? names.length <= 1,
    'the amounts are about different people',
  );
  builder.addRelation(
    'ordinal',
    ...(link ? relateTwoPeople(facts, link) : relateOnePerson(facts)),
  );
  // The length of the line is not needed when both facts are about one side.
  const total = facts.find(({type}) => type === 'total')?.quantity;
  if (
    total &&
    !link &&
    facts.length === 3 &&
    !builder.listQuantities().includes(total)
  ) {
    builder.markDistractor(total.mention!);
  }
  builder.addTarget(
    facts.find(({quantity}) => !quantity.value)!.quantity,
    question,
  );
}

/** Places in a line: 前から4番目, 後ろに5人. */
export const ordinalReader: StoryReader = {
  handledTags: ['front', 'back', 'between', 'everyone', 'stand'],
  vocabulary: defineVocabulary(
    '[め目](?=で|に|まで)',
    '(?:なら|並)[べびぶん]|すわ[っりる]|座|[のと乗止]ま?って|走って|はしって|歩いて|あるいて|はって|よこ|横|たて|ゴール|より|(?:あと|後|さき|先)に',
  ),
  questionWords: defineVocabulary(
    'まえ|前|うしろ|後|みぎ|右|ひだり|左|うえ|上|した|下|あいだ|間|(?:なら|並)んで|ゴール',
    'れつ|列|ひと|人|[め目]です',
  ),
  isApplicable: story =>
    story.mentions.some(isPosition) ||
    ((containsLemma(story.tokens, '並ぶ') ||
      /1(?:れつ|列)に/.test(story.text)) &&
      containsTag(story.tokens, 'name') &&
      story.mentions.filter(
        mention => isGiven(mention) && findDirection(mention),
      ).length > 0),
  buildModel,
};
