import {requireThat} from '../../model/ReadingFailure';
import {isLightVerb} from '../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasTag,
  listLemmas,
} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {
  findRoute,
  getParticle,
  hasMarker,
  isGiven,
  isNegated,
  listLeadingTokens,
} from '../mentions';
import {getDirection} from './comparisonPhrases';
import {
  findConflict,
  getStatedFrame,
  isListedPart,
  listWords,
  subtractFrame,
} from './frames';
import {
  hasRole,
  isChange,
  isCloser,
  isMoney,
  isQuestion,
  isState,
  type Role,
  type Term,
} from './terms';
import {
  areComplements,
  isHypernym,
  isQuality,
  isSameEvent,
} from './wordRelations';

function setRole(terms: Term[], target: Term, role: Role): Term[] {
  return terms.map(term =>
    term === target ? {...term, role, isUnmarked: true} : term,
  );
}

/** True when `rest` has a word that sets it apart from both the whole and the other parts. */
function isAnotherPart(rest: Term, parts: Term[], wholes: Term[]): boolean {
  const getFrame = (terms: Term[]) => terms.flatMap(term => term.frame);
  return (
    hasMarker(rest, 'other') ||
    (isListedPart(rest, wholes[0]) &&
      subtractFrame(getStatedFrame(rest.frame), getFrame(parts)).length > 0) ||
    parts.every(isNegated) ||
    areComplements(listWords(parts[0].frame), listWords(rest.frame)) ||
    subtractFrame(
      getStatedFrame(rest.frame),
      getFrame([...wholes, ...parts]),
    ).some(({slot}) => slot !== 'measure')
  );
}

/** True when `term` counts some of what `whole` counts. */
function isPartOf(term: Term, whole: Term): boolean {
  return (
    hasRole(term, 'subset') ||
    isListedPart(term, whole) ||
    (isState(term) && hasTag(term.verb, 'leave')) ||
    (isState(term) &&
      term.isItemElided &&
      listWords(subtractFrame(term.frame, whole.frame)).some(isQuality) &&
      !listWords(whole.frame).some(isQuality)) ||
    ((!isChange(term) || term.verb?.lemma === whole.verb?.lemma) &&
      (isHypernym(whole.item, term.item) ||
        (whole.item?.lemma === term.item?.lemma &&
          whole.modifiers.length < term.modifiers.length &&
          !containsTag(term.modifiers, 'label') &&
          whole.owner?.lemma === (term.owner ?? whole.owner)?.lemma)))
  );
}

/** 家から公園まで and 公園から駅まで make up 家から駅まで. */
export function findWholeRoute(terms: Term[]): Term | undefined {
  const routes = terms.map(term => findRoute(term).map(place => place?.lemma));
  if (routes.flat().includes(undefined) || terms.length < 3) {
    return undefined;
  }
  const whole = terms.find((_, index) => {
    const legs = routes.filter(route => route !== routes[index]);
    const end = legs.reduce(
      place => legs.find(([from]) => from === place)?.[1],
      routes[index][0],
    );
    return end === routes[index][1];
  });
  requireThat(whole, 'the routes do not join up');
  return whole;
}

/** 「かごに入れてはかると」 weighs a container together with what it holds. */
export function findGrossWeight(terms: Term[]): Term | undefined {
  const gross = terms.filter(
    term =>
      term.kind === 'mass' &&
      containsLemma(
        listLeadingTokens(term.sources[0]),
        '入れる',
        '入る',
        'のせる',
        '乗る',
        'つめる',
      ) &&
      !listLeadingTokens(term.sources[0]).some(token =>
        hasInflection(token, 'progressive'),
      ) &&
      (!term.clause.predicate || isLightVerb(term.clause.predicate)),
  );
  return terms.length === 3 &&
    gross.length === 1 &&
    terms.every(
      term =>
        term === gross[0] ||
        !isChange(term) ||
        (term.modified.length > 0 && getParticle(term) !== 'を'),
    )
    ? gross[0]
    : undefined;
}

function markWhole(terms: Term[], whole: Term): Term[] {
  return terms.map(term => ({
    ...term,
    role: term === whole ? 'total' : 'subset',
  }));
}

/** The first amount is shared out among people whose amounts are only compared. */
function isSharedOut([whole, ...parts]: Term[]): boolean {
  return (
    parts.length > 1 &&
    parts.every(
      part =>
        !part.quantity.value &&
        !part.isProduct &&
        (part.isDerived || isQuestion(part)),
    ) &&
    new Set(parts.map(part => listLemmas(part.descriptors)[0])).size ===
      parts.length &&
    whole.quantity.value !== undefined &&
    !hasRole(whole, 'moved', 'loss', 'activity') &&
    !parts.some(part => hasRole(part, 'subset'))
  );
}

/** 「2人は何冊持っていますか」 asks for a total without saying so. */
function findUnmarkedTotal(terms: Term[], {tokens}: Story): Term {
  const last = terms.at(-1)!;
  const payment = isMoney(last.kind)
    ? terms.findLast(
        term =>
          !term.isDerived &&
          hasRole(term, 'cost', 'stock') &&
          (isQuestion(term) ||
            !hasTag(term.verb, 'hold', 'exist') ||
            containsLemma(tokens, '全部', 'ちょうど')) &&
          (isQuestion(term)
            ? !term.item || term.isItemElided
            : listWords(term.frame, 'item').length === 0),
      )
    : undefined;
  const total = payment ?? last;
  const parts = terms.filter(term => term !== total);
  const isPaid = payment && parts.some(part => hasRole(part, 'cost'));
  requireThat(isQuestion(total) || isPaid, 'no term closes the account');
  return total;
}

/** Gives the role of closer to a term that has no marker, from its place in the story. */
function promoteCloser(terms: Term[], story: Story): Term[] {
  const [first] = terms;
  const last = terms.at(-1)!;
  const whole =
    findWholeRoute(terms) ?? (isSharedOut(terms) ? first : undefined);
  if (whole) {
    return markWhole(terms, whole);
  }
  const middle = terms.slice(1, -1);
  // 「1回目は2m、2回目は3m。何mのびましたか」 compares two records.
  if (
    middle.length === 1 &&
    isQuestion(last) &&
    getDirection(last) !== 0 &&
    (first.verb?.lemma === middle[0].verb?.lemma ||
      hasTag(middle[0].verb, 'copula')) &&
    getDirection(first) === 0 &&
    (!hasRole(first, 'loss', 'cost', 'gain') ||
      !first.verb ||
      hasTag(first.verb, 'copula'))
  ) {
    return setRole(terms, last, 'difference');
  }
  // 「赤が5本、白が3本で、残りは黄色です」
  const {sentence} = middle[0]?.clause ?? first.clause;
  const precedesRest = middle.every(
    term =>
      hasRole(term, 'stock', 'subset') &&
      term.clause !== first.clause &&
      term.clause.sentence === sentence &&
      sentence.some(
        token => hasTag(token, 'remainder') && token.offset > term.token.offset,
      ),
  );
  const parts = middle.filter(
    term =>
      precedesRest ||
      isPartOf(term, first) ||
      ((middle.length === 1 || !isChange(term)) &&
        areComplements(
          listWords(term.frame),
          listWords(subtractFrame(last.frame, first.frame)),
        )),
  );
  const wholes = terms.filter(term => term !== last && !parts.includes(term));
  const isPartition =
    parts.length > 0 &&
    !wholes.slice(1).some(term => term.role !== first.role) &&
    (parts.some(term => hasRole(term, 'subset')) ||
      !isHypernym(last.item, parts[0].item));
  if (isPartition && isAnotherPart(last, parts, wholes)) {
    return wholes.length === 1
      ? markWhole(terms, first)
      : terms.map(term =>
          term === last
            ? {
                ...term,
                role: 'remainder',
                isUnmarked: true,
              }
            : {...term, role: parts.includes(term) ? 'subset' : term.role},
        );
  }
  const laterState = terms.findLast(
    (term, index) =>
      index > 0 &&
      !term.isDerived &&
      (hasRole(term, 'stock') ||
        (isQuestion(term) &&
          hasRole(first, 'stock') &&
          term.verb?.lemma === first.verb?.lemma &&
          term === last &&
          !middle.some(other => hasRole(other, 'stock')))) &&
      (hasMarker(term, 'current') ||
        terms.slice(1, index).some(isChange) ||
        (terms.length === 3 &&
          isQuestion(last) &&
          isChange(last) &&
          term.item?.lemma === first.item?.lemma &&
          term.clause !== first.clause) ||
        (hasMarker(first, 'initial') && terms.some(isChange))),
  );
  const isTally =
    terms
      .slice(0, -1)
      .every(term => isChange(term) && term.role === first.role) &&
    !hasTag(last.verb, 'hold');
  return laterState && !isTally
    ? setRole(terms, laterState, 'final')
    : setRole(terms, findUnmarkedTotal(terms, story), 'total');
}

/** A stock asked for after the events is the one that they started from. */
function moveInitialStock(terms: Term[]): Term[] {
  const hasBalance = terms.some(
    term =>
      hasRole(term, 'remainder', 'final', 'shortage') && !isQuestion(term),
  );
  const stocks = terms.filter(term => hasRole(term, 'stock', 'total'));
  const initial =
    stocks.find(term => hasMarker(term, 'initial') && isQuestion(term)) ??
    (hasBalance &&
    stocks.length === 1 &&
    isQuestion(stocks[0]) &&
    !hasTag(stocks[0].verb, 'consume', 'give', 'sell', 'leave') &&
    !containsLemma(stocks[0].before, 'だけ')
      ? stocks[0]
      : undefined);
  return initial &&
    terms.some(term => isChange(term) || hasRole(term, 'subset'))
    ? [{...initial, role: 'stock'}, ...terms.filter(term => term !== initial)]
    : terms;
}

/** 「あと何個で20個になりますか」: the outcome is a goal. A closer with nothing before it opens the account. */
function reviseClosers(terms: Term[]): Term[] {
  const closers = terms.filter(isCloser);
  const hasShortage = closers.some(
    term => hasRole(term, 'shortage') && hasMarker(term, 'further'),
  );
  return terms.map((term, index): Term => {
    // 「あと何個で兄と同じになりますか」
    if (
      hasShortage &&
      isQuestion(term) &&
      terms.length === 3 &&
      containsTag(term.clause.sentence, 'same') &&
      findConflict(terms[0].frame, terms[1].frame, [
        'party',
        'quality',
        'item',
      ]) &&
      terms[0].role === terms[1].role &&
      !hasTag(term.verb, 'give') &&
      !containsLemma(term.before, 'から')
    ) {
      return {...term, role: 'difference'};
    }
    // 「かぶっていない人」 is what 「かぶっている人」 leave.
    if (
      terms.length === 3 &&
      index === 1 &&
      isQuestion(terms[2]) &&
      isNegated(terms[2]) &&
      !isNegated(term) &&
      !isLightVerb(term.verb) &&
      isSameEvent(term.verb, terms[2].verb)
    ) {
      return {...term, role: 'subset'};
    }
    if (hasShortage && hasRole(term, 'final')) {
      return {...term, role: 'goal'};
    }
    if (
      closers.length === 0 &&
      index > 0 &&
      hasRole(term, 'goal') &&
      terms.some(other => isQuestion(other) && isChange(other))
    ) {
      return {...term, role: 'final'};
    }
    const hasLaterState = terms.some(
      other => hasRole(other, 'stock') && hasMarker(other, 'current'),
    );
    return index === 0 &&
      (closers.length > 1 || (hasLaterState && !hasRole(term, 'final'))) &&
      isCloser(term)
      ? {...term, role: 'stock'}
      : term;
  });
}

/** Returns `account` in time order, with a total, balance or difference among its roles. */
export function assignClosers(account: Term[], story: Story): Term[] {
  const gross = findGrossWeight(account);
  if (gross && isGiven(gross)) {
    return markWhole(account, gross);
  }
  const ordered = reviseClosers(moveInitialStock(account));
  return ordered.some(isCloser) &&
    !(hasTag(account[0].verb, 'divide') && isSharedOut(account))
    ? ordered
    : promoteCloser(ordered, story);
}
