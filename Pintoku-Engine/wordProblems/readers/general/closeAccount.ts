import {buildDifference, buildSum} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {hasTag} from '../../parsing/tokens';
import {findRoute} from '../mentions';
import {assignClosers, findGrossWeight} from './assignClosers';
import {DESCRIPTIVE_SLOTS} from './frames';
import {checkRest} from './proof/checkCloserWords';
import {checkDisjoint} from './proof/checkDisjoint';
import {isMinimalStory} from './redundantMentions';
import {relateBalance} from './relateBalance';
import {relateTotal} from './relateTotal';
import {keepTerms, selectTerms} from './selectTerms';
import {
  compareValues,
  hasRole,
  isChange,
  isCloser,
  isQuestion,
  type Term,
} from './terms';
import {isSameEvent} from './wordRelations';

function relateDifference(
  builder: ModelBuilder,
  closer: Term,
  all: Term[],
): void {
  const terms = keepTerms(
    builder,
    all,
    all.length > 2
      ? selectTerms(closer.frame, all, DESCRIPTIVE_SLOTS, builder.story)
      : all,
  );
  requireThat(
    terms.length === 2,
    `a difference needs 2 terms, not ${terms.length}`,
  );
  requireThat(
    !terms.some(term => hasRole(term, 'rebate')) &&
      (!terms.some(
        term =>
          hasRole(term, 'moved') ||
          (term.isDerived && !term.isProduct && isChange(term)),
      ) ||
        (isSameEvent(terms[0].verb, terms[1].verb) &&
          !hasTag(closer.verb, 'become'))) &&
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

function relatePartition(
  builder: ModelBuilder,
  whole: Term,
  parts: Term[],
): void {
  const rest = parts.find(isQuestion);
  checkDisjoint(parts, builder.story);
  if (
    rest &&
    whole !== findGrossWeight([...parts, whole]) &&
    !parts.some(part => part.isDerived && !hasRole(part, 'subset')) &&
    !findRoute(rest).every(Boolean) &&
    parts.some(part => part.quantity.value ?? part.whole)
  ) {
    checkRest(
      {...rest, isUnmarked: true},
      parts.filter(part => part !== rest),
      [whole],
      builder.story,
    );
  }
  builder.addRelation(
    'combine',
    whole.quantity,
    buildSum(...parts.map(part => part.quantity)),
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
      relatePartition(builder, term, open);
    } else if (
      hasRole(term, 'final') &&
      isQuestion(term) &&
      open.every(other => hasRole(other, 'stock')) &&
      !isMinimalStory(builder.story)
    ) {
      relateTotal(builder, {...term, role: 'total', isUnmarked: true}, open);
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
