import {
  buildDifference,
  buildSignedSum,
  buildSum,
  type SignedTerm,
} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {
  containsTag,
  hasInflection,
  hasTag,
  listLemmas,
} from '../../parsing/tokens';
import {getMeasureNoun} from '../labels';
import {hasMarker, isNegated} from '../mentions';
import {getSign} from './getSign';
import {
  areComplements,
  isHypernym,
  listNamedLemmas,
  selectTerms,
} from './selectTerms';
import {hasRole, isMoney, isQuestion, type Role, type Term} from './terms';

const CHANGE_ROLES: Role[] = [
  'gain',
  'loss',
  'cost',
  'rebate',
  'moved',
  'activity',
];
const BALANCE_ROLES: Role[] = ['remainder', 'final', 'shortage'];

export function isChange(term: Term): boolean {
  return hasRole(term, ...CHANGE_ROLES);
}

export function isCloser(term: Term): boolean {
  return hasRole(term, 'total', 'difference', ...BALANCE_ROLES);
}

function keepTerms(builder: ModelBuilder, terms: Term[], kept: Term[]): Term[] {
  const dropped = terms.filter(term => !kept.includes(term));
  requireThat(
    !dropped.some(isQuestion),
    'the asked amount is outside its account',
  );
  builder.markDistractor(...dropped.flatMap(term => term.sources));
  return kept;
}

function compareValues(left: Term, right: Term): number {
  const [leftValue, rightValue] = [left, right].map(
    ({quantity: {value, unit}}) => value?.mul(unit.size),
  );
  return leftValue && rightValue ? leftValue.compare(rightValue) : NaN;
}

function relateDifference(
  builder: ModelBuilder,
  closer: Term,
  all: Term[],
): void {
  const terms = keepTerms(
    builder,
    all,
    all.length > 2 ? selectTerms(closer, all, false) : all,
  );
  requireThat(
    terms.length === 2,
    `a difference needs 2 terms, not ${terms.length}`,
  );
  const [larger, smaller] =
    compareValues(terms[0], terms[1]) < 0 ? terms.toReversed() : terms;
  builder.addRelation(
    'compare',
    closer.quantity,
    buildDifference(larger.quantity, smaller.quantity),
    {isUnordered: isQuestion(closer)},
  );
  requireThat(
    isQuestion(closer),
    'a given difference does not say which term is larger',
  );
}

/** The one unknown change between two known states goes the way that they differ. */
function inferSign(
  term: Term,
  terms: Term[],
  closer: Term,
): number | undefined {
  const isOnlyChange =
    terms.length === 2 && term === terms[1] && !term.quantity.value;
  return isOnlyChange &&
    hasRole(term, 'moved', 'activity') &&
    !hasRole(closer, 'shortage')
    ? compareValues(closer, terms[0]) || undefined
    : undefined;
}

function relateBalance(builder: ModelBuilder, closer: Term, all: Term[]): void {
  const focus = closer.isItemElided ? (all.find(isQuestion) ?? closer) : closer;
  const selected =
    focus.isDerived || (all.length <= 2 && focus !== closer)
      ? all
      : selectTerms(focus, all, true);
  const signs = new Map(
    selected.map(term => [
      term,
      inferSign(term, selected, closer) ??
        getSign(term, {closer, terms: selected}),
    ]),
  );
  const terms = keepTerms(
    builder,
    all,
    selected.filter(term => signs.get(term) !== 0),
  );
  requireThat(terms.length >= 2, 'a balance needs 2 terms');
  const goal = terms.find(term => hasRole(term, 'goal'));
  const hasRemoval = terms.some(term => signs.get(term)! < 0);
  // 「あと何ページ」 is what is left of a whole; 「あと何円」 is what a cost exceeds the stock by.
  const isShortage =
    (goal !== undefined && !hasRemoval) ||
    (hasRole(closer, 'shortage') &&
      (!hasMarker(closer, 'further') ||
        (terms.some(term => hasRole(term, 'cost')) &&
          !hasInflection(closer.verb, 'potential'))));
  const signedTerms = terms.map((term): SignedTerm => {
    const isPositive = isShortage
      ? term === goal || signs.get(term)! < 0
      : signs.get(term)! > 0;
    return {formula: term.quantity, sign: isPositive ? 1 : -1};
  });
  const isMixed = signedTerms.some(({sign}) => sign < 0);
  requireThat(
    signedTerms.some(({sign}) => sign > 0),
    'a balance needs a positive term',
  );
  requireThat(
    isMixed || !hasRole(closer, 'remainder', 'shortage'),
    'a remainder needs a removal',
  );
  const isChanged = terms.slice(1).some(isChange);
  if (
    isChanged &&
    hasRole(terms[0], 'stock') &&
    isChange(terms[1]) &&
    !terms[0].isDerived &&
    !isMoney(closer.kind)
  ) {
    terms[0].quantity.label = `${hasRole(terms[1], 'activity') ? '全体' : 'はじめ'}の ${getMeasureNoun(terms[0], terms[0].quantity.unit)}`;
  }
  const meaning = isMixed || isChanged ? 'change' : 'combine';
  builder.addRelation(
    isShortage ? 'shortage' : meaning,
    closer.quantity,
    buildSignedSum(signedTerms),
  );
}

/** 「全部で何個食べましたか」 totals what was eaten; 「全部で何個ありますか」 is a balance. */
function relateTotal(builder: ModelBuilder, closer: Term, all: Term[]): void {
  const {verb} = closer;
  const isOutflow = (term: Term) => hasRole(term, 'loss', 'cost', 'rebate');
  const asksOutflow =
    hasTag(verb, 'consume', 'give', 'leave', 'pay') ||
    (isMoney(closer.kind) &&
      !hasTag(verb, 'hold', 'exist', 'acquire') &&
      all.some(term => hasRole(term, 'cost')));
  const sameVerb = all.filter(
    term => isChange(term) && term.verb?.lemma === verb?.lemma,
  );
  const isState =
    !verb ||
    hasTag(verb, 'exist', 'hold', 'copula', 'become', 'ask') ||
    hasInflection(verb, 'progressive');
  const removals = all.filter(
    term => isOutflow(term) || hasRole(term, 'subset'),
  );
  const isUniform = removals.length === 0 || removals.length === all.length;
  if (
    !asksOutflow &&
    isState &&
    (!isUniform ||
      (hasRole(all[0], 'stock') &&
        all.some(term => hasRole(term, 'gain', 'moved'))))
  ) {
    relateBalance(builder, closer, all);
    return;
  }
  let pool = all;
  if (asksOutflow && !isUniform) {
    pool = all.filter(isOutflow);
  } else if (
    !isState &&
    sameVerb.length >= 2 &&
    all.some(
      term => hasRole(term, 'stock') && hasTag(term.verb, 'exist', 'hold'),
    )
  ) {
    pool = sameVerb;
  }
  requireThat(
    isUniform || asksOutflow,
    'a total of gains leaves the removals unexplained',
  );
  const terms = keepTerms(
    builder,
    all,
    pool.some(isQuestion) && pool.length === 2
      ? pool
      : selectTerms(closer, pool, false),
  );
  requireThat(terms.length >= 2, 'a total needs 2 terms');
  builder.addRelation(
    terms.some(term => hasRole(term, 'rebate')) ? 'change' : 'combine',
    closer.quantity,
    buildSignedSum(
      terms.map(term => ({
        formula: term.quantity,
        sign: hasRole(term, 'rebate') ? -1 : 1,
      })),
    ),
  );
}

function listOwnWords(term: Term) {
  return [...term.descriptors, ...term.after];
}

/** True when the story says that `parts` make up `whole`: 男の子と女の子, 「残りは黒」. */
function isPartition(
  builder: ModelBuilder,
  whole: Term,
  parts: Term[],
): boolean {
  const {clauses, tokens} = builder.story;
  const last = parts.at(-1)!;
  const lastLemmas = listNamedLemmas(last).filter(
    lemma => !listLemmas(whole.descriptors).includes(lemma),
  );
  const isNamedRest = clauses.some(
    clause =>
      containsTag(clause.tokens, 'remainder', 'other', 'which') &&
      listLemmas(clause.tokens).some(lemma => lastLemmas.includes(lemma)),
  );
  const isListed =
    parts.every(part =>
      listNamedLemmas(part).some(
        lemma =>
          listLemmas(whole.clause.sentence).includes(lemma) &&
          !parts.every(other => listNamedLemmas(other).includes(lemma)),
      ),
    ) && parts.every(part => part.clause.sentence !== whole.clause.sentence);
  const isSubdivided =
    lastLemmas.length > 0 &&
    parts
      .slice(0, -1)
      .every(
        part =>
          !part.isDerived &&
          !listLemmas(listOwnWords(part)).some(lemma =>
            lastLemmas.includes(lemma),
          ) &&
          (hasRole(part, 'subset') ||
            isHypernym(whole.item, part.item) ||
            (whole.item?.lemma === part.item?.lemma &&
              whole.modifiers.length < part.modifiers.length)),
      );
  return (
    isNamedRest ||
    isListed ||
    isSubdivided ||
    areComplements(listOwnWords(parts[0]), listOwnWords(last)) ||
    (isNegated(parts[0]) &&
      listLemmas(listOwnWords(last)).includes(parts[0].verb!.lemma)) ||
    (containsTag(tokens, 'divide') && parts.every(part => !part.quantity.value))
  );
}

/** Gives the role of closer to a term that has no marker, from its place in the story. */
function promoteCloser(builder: ModelBuilder, terms: Term[]): Term[] {
  const [first] = terms;
  const last = terms.at(-1)!;
  const withRole = (target: Term, role: Role) =>
    terms.map(term => (term === target ? {...term, role} : term));
  const laterState = terms.findLast(
    (term, index) =>
      index > 0 &&
      hasRole(term, 'stock') &&
      !term.isDerived &&
      (hasMarker(term, 'current') ||
        terms.slice(1, index).some(isChange) ||
        (terms.slice(index).some(isChange) &&
          terms.length === 3 &&
          isQuestion(last) &&
          isChange(last)) ||
        (hasMarker(first, 'initial') && terms.some(isChange))),
  );
  if (terms.length >= 3 && isPartition(builder, first, terms.slice(1))) {
    return withRole(first, 'total').map(term =>
      term.quantity === first.quantity ? term : {...term, role: 'subset'},
    );
  }
  if (laterState) {
    return withRole(laterState, 'final');
  }
  const subsets = terms.filter(term => hasRole(term, 'subset'));
  if (subsets.length > 0) {
    requireThat(
      subsets.every(isNegated) ||
        areComplements(listOwnWords(subsets[0]), listOwnWords(last)),
      'the rest of a subset is not named',
    );
    return withRole(last, 'remainder');
  }
  const sum = isMoney(first.kind)
    ? (terms.findLast(
        term =>
          !term.isDerived &&
          hasRole(term, 'cost', 'stock') &&
          (!term.item || term.isItemElided),
      ) ?? last)
    : last;
  const parts = terms.filter(term => term !== sum);
  const knownLemmas = listLemmas(
    builder.story.tokens.filter(
      token => token.offset < sum.clause.sentence[0].offset,
    ),
  );
  const isNewParty = sum.descriptors.some(
    word =>
      hasTag(word, 'person', 'time', 'colour') &&
      !knownLemmas.includes(word.lemma) &&
      word !== sum.item,
  );
  const isNewItem =
    sum.item &&
    sum.item.tags.length > 0 &&
    !knownLemmas.includes(sum.item.lemma) &&
    !parts.every(part => isHypernym(sum.item, part.item));
  requireThat(
    (isQuestion(sum) || isMoney(sum.kind)) && !isNewParty && !isNewItem,
    'no term closes the account',
  );
  return withRole(sum, 'total');
}

/** A stock asked for after the events is the one that they started from. */
function moveInitialStock(terms: Term[]): Term[] {
  const hasBalance = terms.some(
    term => hasRole(term, ...BALANCE_ROLES) && !isQuestion(term),
  );
  const stocks = terms.filter(term => hasRole(term, 'stock', 'total'));
  const initial =
    terms.find(
      term =>
        hasMarker(term, 'initial') &&
        hasRole(term, 'stock', 'total') &&
        isQuestion(term),
    ) ??
    (hasBalance && stocks.length === 1 && isQuestion(stocks[0])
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
    if (hasShortage && hasRole(term, 'final')) {
      return {...term, role: 'goal'};
    }
    if (
      closers.length === 0 &&
      hasRole(term, 'goal') &&
      terms.some(other => isQuestion(other) && isChange(other))
    ) {
      return {...term, role: 'final'};
    }
    return index === 0 && closers.length > 1 && isCloser(term)
      ? {...term, role: 'stock'}
      : term;
  });
}

/** Relates the terms of one kind through each total, balance or difference among them. */
export function closeAccount(builder: ModelBuilder, account: Term[]): void {
  const ordered = reviseClosers(moveInitialStock(account));
  const terms = ordered.some(isCloser)
    ? ordered
    : promoteCloser(builder, ordered);
  const closers = terms.filter(isCloser);
  let open: Term[] = [];
  for (const term of closers.length === 1
    ? [...terms.filter(other => !isCloser(other)), ...closers]
    : terms) {
    if (!isCloser(term)) {
      open.push(term);
      continue;
    }
    if (hasRole(term, 'difference')) {
      relateDifference(builder, term, open);
    } else if (
      open.every(other => hasRole(other, 'subset')) &&
      hasRole(term, 'total')
    ) {
      builder.addRelation(
        'combine',
        term.quantity,
        buildSum(...open.map(part => part.quantity)),
      );
    } else {
      (hasRole(term, 'total') ||
        (open.every(other => hasRole(other, 'cost', 'rebate')) &&
          hasRole(term, 'final'))
        ? relateTotal
        : relateBalance)(builder, term, open);
    }
    open = [{...term, role: 'stock', isDerived: true}];
  }
}
