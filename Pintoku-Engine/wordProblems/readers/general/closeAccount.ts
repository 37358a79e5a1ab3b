import {
  buildDifference,
  buildSignedSum,
  buildSum,
  type SignedTerm,
} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  hasInflection,
  hasLemma,
  hasTag,
  listLemmas,
} from '../../parsing/tokens';
import {getMeasureNoun} from '../labels';
import {hasMarker, isGiven} from '../mentions';
import {assignClosers} from './assignClosers';
import {getSign} from './getSign';
import {areComplements, listNamedLemmas, selectTerms} from './selectTerms';
import {
  hasRole,
  isChange,
  isCloser,
  isMoney,
  isQuestion,
  type Term,
} from './terms';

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
  requireThat(
    !terms.some(term => hasRole(term, 'rebate')) &&
      hasRole(terms[0], 'loss') === hasRole(terms[1], 'loss'),
    'an amount is compared with a change',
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

/** What is told after a known balance must have happened before it, and a part of a loss is not another loss. */
function checkTimeOrder(closer: Term, terms: Term[]): void {
  const isOutcome =
    isGiven(closer) &&
    !closer.isDerived &&
    (hasRole(closer, 'remainder', 'shortage') ||
      terms.some(term => hasRole(term, 'loss')));
  terms.forEach((term, index) => {
    const isLater =
      term.clause.sentence !== closer.clause.sentence &&
      term.token.offset > closer.token.offset;
    const isRecalled =
      (term.isDerived && !term.isProduct) ||
      hasInflection(term.verb, 'past') ||
      hasMarker(term, 'initial', 'total') ||
      (isQuestion(term) && (index === 0 || hasRole(term, 'cost'))) ||
      hasRole(closer, 'shortage');
    requireThat(
      !isOutcome || !isLater || isRecalled,
      `"${term.token.surface}" comes after the balance`,
    );
    requireThat(
      !hasMarker(term, 'among') ||
        !hasRole(terms[index - 1], 'loss') ||
        index === 1 ||
        terms[index - 1].clause === term.clause,
      `"${term.token.surface}" is part of a loss`,
    );
    requireThat(
      !hasRole(term, 'stock') ||
        !hasRole(terms[index - 1], 'subset') ||
        terms[index - 1].clause.sentence !== term.clause.sentence,
      `"${term.token.surface}" may be another subset`,
    );
  });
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
  checkTimeOrder(closer, terms);
  const goal = terms.find(term => hasRole(term, 'goal'));
  const hasRemoval = terms.some(
    term => signs.get(term)! < 0 && terms[0] === goal,
  );
  requireThat(
    !hasRemoval || !terms.some(term => hasRole(term, 'gain')),
    'a goal has both gains and removals',
  );
  // 「あと何ページ」 is what is left of a whole; 「あと何円」 is what a cost exceeds the stock by.
  const isShortage =
    (goal !== undefined && !hasRemoval) ||
    (hasRole(closer, 'shortage') &&
      (!hasMarker(closer, 'further') ||
        (terms.some(term => hasRole(term, 'cost')) &&
          !hasInflection(closer.verb, 'potential'))));
  const signedTerms = terms.map((term): SignedTerm => {
    const isPositive = isShortage
      ? term === goal ||
        (signs.get(term)! < 0 && !hasRole(term, 'activity', 'moved'))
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

/** After 「月曜に12ページ、火曜に23ページ読んだ」, 「何ページ読みましたか」 is not a third day. */
function isSumOfOthers(question: Term, terms: Term[]): boolean {
  const others = terms.filter(
    term => term !== question && term.verb?.lemma === question.verb?.lemma,
  );
  const knownLemmas = listLemmas(others.flatMap(term => term.descriptors));
  return (
    others.length > 0 &&
    question.token === question.sources[0].token &&
    !hasTag(question.verb, 'exist', 'copula', 'hold') &&
    !hasMarker(question, 'other') &&
    listNamedLemmas(question).every(lemma => knownLemmas.includes(lemma))
  );
}

/** Without a word such as 全部で, amounts add up only when they are like things told apart. */
function areParallel(terms: Term[], closer: Term): boolean {
  const [first] = terms;
  const isLight = (term: Term) =>
    !term.verb ||
    hasTag(
      term.verb,
      'exist',
      'hold',
      'copula',
      'become',
      'ask',
      'need',
      'cost',
      'pay',
      'do',
    );
  const isOneEvent = terms.every(
    term => term.verb?.lemma === first.verb?.lemma,
  );
  const areAlike =
    isOneEvent ||
    terms.every(term => hasRole(term, 'cost', 'rebate')) ||
    terms.every(term => hasRole(term, 'loss')) ||
    terms.every(
      term => hasTag(term.verb, 'move') && !term.quantity.unit.isCounter,
    ) ||
    terms.every(
      term =>
        hasRole(term, 'stock', 'gain') ||
        (hasRole(term, 'moved') && hasLemma(term.verb, '取る')),
    );
  const states = terms.filter(
    term => hasRole(term, 'stock') && !term.isDerived,
  );
  const identities = states.map(term =>
    term.clause === first.clause && term !== first
      ? term.token.offset
      : listLemmas(term.descriptors).sort().join(),
  );
  const isAskedAlike =
    isLight(closer) ||
    (hasLemma(closer.verb, '減る', 'なくなる') && hasRole(first, 'loss')) ||
    (terms.every(isLight) &&
      !hasTag(closer.verb, 'arrive', 'leave', 'consume', 'give', 'add')) ||
    (isOneEvent &&
      !areComplements([first.verb!], [closer.verb!]) &&
      !hasTag(closer.verb, 'arrive', 'leave', 'consume', 'give')) ||
    terms.some(term =>
      term.verb?.tags.some(tag => closer.verb!.tags.includes(tag)),
    ) ||
    (isMoney(closer.kind) && hasTag(closer.verb, 'consume', 'buy', 'acquire'));
  return areAlike && isAskedAlike && new Set(identities).size === states.length;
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
  requireThat(
    !hasTag(terms[0].verb, 'hold', 'exist') ||
      !terms.some(term => hasRole(term, 'activity') && isGiven(term)),
    'an activity does not add to a stock',
  );
  requireThat(
    !terms.some(term => isQuestion(term) && isSumOfOthers(term, terms)),
    'the asked part is not told apart from the given ones',
  );
  requireThat(
    !pool.some(
      term =>
        hasRole(term, 'cost') &&
        hasInflection(term.verb, 'past') &&
        !hasTag(term.verb, 'copula'),
    ) ||
      terms.length === pool.length ||
      containsLemma(closer.before, 'と') ||
      new Set(pool.map(({owner}) => owner?.lemma)).size > 1,
    'a total of what was spent leaves a purchase out',
  );
  requireThat(
    !(closer.isUnmarked || closer.isDerived) || areParallel(terms, closer),
    'nothing shows that the amounts add up',
  );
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

/** Relates the terms of one kind through each total, balance or difference among them. */
export function closeAccount(builder: ModelBuilder, account: Term[]): void {
  const terms = assignClosers(account, builder.story);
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
      open.length > 1 &&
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
