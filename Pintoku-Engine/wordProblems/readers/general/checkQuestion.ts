import {listQuantities} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Formula, Relation, StoryModel} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
  joinSurfaces,
  listLemmas,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {
  findComparative,
  findPreviousClause,
  getParticle,
  hasMarker,
  hasValue,
  isGiven,
  isNegated,
  listLeadingTokens,
  listTokensBefore,
} from '../mentions';
import {hasRole, isChange, isMoney, isQuestion, type Term} from './terms';

const FUTURE_TIME_PATTERN = /^(?:あした|あす|明日|あさって|来[週月年])$/;
const NEGATED_QUALITY_PATTERN = /(?:く|で|では|じゃ)ない/;
const PLAN_PATTERN = /つもり|予定/;

/** True for an event that is only planned, required or desired. */
function isUnrealized({verb, before}: Term): boolean {
  return (
    hasInflection(verb, 'obligation', 'desire', 'attempt') ||
    PLAN_PATTERN.test(verb?.surface ?? '') ||
    before.some(({surface}) => FUTURE_TIME_PATTERN.test(surface))
  );
}

/** 育てる and 栽培する name one event; もらう is not a way of producing. */
function isProduction(verb: Token | undefined): boolean {
  return (
    hasTag(verb, 'acquire') && !hasLemma(verb, 'もらう', '受け取る', '借りる')
  );
}

/** 「何個食べましたか」 totals what was eaten, not what was sold or lost. */
function checkAskedEvent(question: Term, operands: Term[], story: Story): void {
  const previous = findPreviousClause(question, story);
  // In 「2人がつった魚は何びき」 the event is in the relative clause.
  const verb =
    hasTag(question.verb, 'copula') && previous?.head.length
      ? previous.predicate
      : question.verb;
  const isAskedEvent = (term: Term) =>
    term.verb?.lemma === verb?.lemma || [term.verb, verb].every(isProduction);
  if (
    !verb ||
    hasTag(verb, 'exist', 'copula', 'become', 'ask', 'need', 'cost', 'do') ||
    (hasTag(verb, 'hold') && !hasInflection(verb, 'toward', 'away')) ||
    hasInflection(verb, 'progressive', 'potential', 'obligation') ||
    (hasTag(verb, 'arrive') && !hasInflection(verb, 'past')) ||
    hasRole(question, 'remainder', 'shortage') ||
    isNegated(question) ||
    !operands.some(isAskedEvent)
  ) {
    return;
  }
  const other = operands.find(
    term =>
      !isAskedEvent(term) &&
      term.verb &&
      !hasTag(term.verb, 'copula', 'add') &&
      !(isMoney(term.kind) && !hasRole(term, 'stock')) &&
      !(term.isDerived && !isChange(term)),
  );
  requireThat(
    !other,
    `"${other?.verb?.surface}" is not the asked event "${verb.surface}"`,
  );
}

/** A balance includes every change, so the question must be about the time after all of them. */
function checkAskedTime(question: Term, operands: Term[]): void {
  const tokens = listLeadingTokens(question);
  const changes = operands.filter(isChange);
  const listWords = ({descriptors, verb}: Term) =>
    listLemmas([...descriptors, ...(verb ? [verb] : [])]);
  const timePhrase = tokens.slice(
    0,
    tokens.findLastIndex(
      (token, index) =>
        hasTag(token, 'time') ||
        (tokens[index - 1]?.kind === 'verb' &&
          hasLemma(token, 'あと', '後', 'とき', '時点', '直後')),
    ) + 1,
  );
  const countNamedWords = (term: Term) =>
    listWords(term).filter(
      lemma => lemma !== term.owner?.lemma && containsLemma(timePhrase, lemma),
    ).length;
  requireThat(
    timePhrase.some(token => hasInflection(token, 'finishing')) ||
      changes.every(
        term => countNamedWords(term) <= countNamedWords(changes.at(-1)!),
      ),
    'the question is about the time before the last change',
  );
  const event = timePhrase.at(-2);
  requireThat(
    event?.kind !== 'verb' ||
      changes.length < 2 ||
      hasInflection(event, 'finishing') ||
      event.lemma === changes.at(-1)!.verb?.lemma,
    `the time of "${event?.surface}" among the changes is unknown`,
  );
  requireThat(
    !tokens.some(
      (token, index) =>
        hasLemma(tokens[index + 1], '前', '直前', '以前') &&
        changes.some(({verb}) => verb?.lemma === token.lemma),
    ),
    'the question is about the time before a change',
  );
}

/** What has happened so far excludes what is planned. */
function checkAskedTense(question: Term, operands: Term[]): void {
  requireThat(
    !(hasMarker(question, 'current') || hasInflection(question.verb, 'past')) ||
      isNegated(question) ||
      !operands.some(isUnrealized) ||
      operands.every(isUnrealized),
    'a past or current amount includes a future change',
  );
  const current = operands.find(
    term => hasRole(term, 'stock') && hasMarker(term, 'current'),
  );
  requireThat(
    !current ||
      !operands.some(
        term => isChange(term) && term.token.offset < current.token.offset,
      ),
    'a current amount already includes an earlier change',
  );
}

/** What is given to the asked person cannot be subtracted from that person's amount. */
function checkAskedOwner(question: Term, operands: Term[]): void {
  const topics = listLemmas(
    listMarkedPhrases(question.before, 'は', 'が')
      .map(phrase => phrase.at(-1)!)
      .filter(head => !hasTag(head, 'pronoun')),
  ).filter(lemma => lemma !== question.item?.lemma);
  const isMarked = ({clause}: Term, ...particles: string[]) =>
    containsLemma(
      listMarkedPhrases(clause.tokens, ...particles).flat(),
      ...topics,
    );
  requireThat(
    !operands.some(term => hasTag(term.verb, 'give') && isMarked(term, 'に')) ||
      operands.some(
        term =>
          !hasTag(term.verb, 'give') &&
          containsLemma(term.descriptors, ...topics),
      ),
    'the asked owner has no initial amount',
  );
}

/** 「両方で」 and 「2日で」 ask for a sum, which a comparison alone does not give. */
function checkAskedScope(
  question: Mention,
  {relations, structuralMentions}: StoryModel,
): void {
  const {sentence} = question.clause;
  const coversSeveral =
    (!question.owner && hasInflection(question.verb, 'passive')) ||
    sentence.some(
      (token, index) =>
        hasLemma(token, '両方') ||
        (hasTag(token, 'everyone') && isParticle(sentence[index + 1], 'で')),
    ) ||
    structuralMentions.some(
      mention =>
        mention.clause.sentence === sentence &&
        isGiven(mention) &&
        !hasValue(mention, 1) &&
        !hasTag(mention.token, 'half') &&
        getParticle(mention) === 'で',
    );
  requireThat(
    !coversSeveral ||
      findComparative(question) ||
      containsTag(sentence, 'difference', 'differ') ||
      relations.some(({meaning}) => !['compare', 'times'].includes(meaning)),
    'the question covers several amounts, but none are added',
  );
}

/** A sum is too wide when the question names the subject, object or place of only some of its addends. */
function checkAskedAddends(question: Term, addends: Term[]): void {
  const askedTokens = [...listLeadingTokens(question), ...question.after];
  if (containsTag(askedTokens, 'everyone')) {
    return;
  }
  for (const particles of [['は', 'が'], ['を'], ['に'], ['で'], ['から']]) {
    const heads = addends.flatMap(({sources: [mention], item}) => {
      const isAlone = mention.clause.tokens.every(
        token => !token.amount || token.offset <= mention.token.offset,
      );
      const phrase = listMarkedPhrases(
        [
          ...listTokensBefore(mention),
          ...(isAlone ? [mention.token, ...mention.after] : []),
        ],
        ...particles,
      ).at(-1);
      const head = phrase?.at(-1);
      return isEntity(head) &&
        !hasTag(head, 'pronoun') &&
        head!.lemma !== item?.lemma
        ? [head!]
        : [];
    });
    const unnamed = heads.filter(
      head => !containsLemma(askedTokens, head.lemma),
    );
    requireThat(
      unnamed.length === 0 || unnamed.length === heads.length,
      `the question does not name "${unnamed[0]?.surface}"`,
    );
  }
}

/** A change of 車 does not enter the balance of 自転車 once the stock of 車 is irrelevant. */
function checkAskedItem(operands: Term[], {distractors}: StoryModel): void {
  const describeItem = ({item, modifiers}: Mention) =>
    listLemmas([...modifiers, ...(item ? [item] : [])]).join();
  const stockItems = operands
    .filter(term => hasRole(term, 'stock'))
    .map(describeItem);
  requireThat(
    stockItems.length === 0 ||
      operands
        .filter(term => isChange(term) && term.item && !term.isItemElided)
        .map(describeItem)
        .every(
          item =>
            stockItems.includes(item) ||
            !distractors.map(describeItem).includes(item),
        ),
    'a change is of an irrelevant item',
  );
}

function isAccount({meaning}: Relation): boolean {
  return meaning === 'combine' || meaning === 'change';
}

/** Ends the reading when the solved quantity has another event, time, owner or scope than the asked one. */
export function checkQuestion({model}: ModelBuilder, terms: Term[]): void {
  const listOperands = (formula: Formula) =>
    terms.filter(term => listQuantities(formula).includes(term.quantity));
  for (const question of terms.filter(isQuestion)) {
    checkAskedScope(question, model);
    for (const {meaning, result, formula} of model.relations) {
      const addends = listOperands(formula);
      if (
        meaning === 'combine' &&
        !result.value &&
        !addends.includes(question)
      ) {
        checkAskedAddends(question, addends);
      }
    }
    const relation = model.relations
      .filter(isAccount)
      .find(({result}) => result === question.quantity);
    if (!relation) {
      continue;
    }
    const operands = listOperands(relation.formula);
    requireThat(
      !operands.some(
        ({before}) =>
          containsLemma(before, '両方', 'どれも') && operands.length > 2,
      ),
      'two groups overlap',
    );
    requireThat(
      relation.meaning !== 'combine' ||
        new Set(operands.map(term => hasMarker(term, 'superlative'))).size < 2,
      'an extreme member is added to its own group',
    );
    requireThat(
      operands.filter(term => hasRole(term, 'subset')).length < 2 ||
        !NEGATED_QUALITY_PATTERN.test(joinSurfaces(question.clause.sentence)),
      'the question excludes only one of several subsets',
    );
    checkAskedEvent(question, operands, model.story);
    checkAskedTense(question, operands);
    if (relation.meaning === 'change') {
      checkAskedTime(question, operands);
      checkAskedOwner(question, operands);
      checkAskedItem(operands, model);
    }
  }
}
