import type {ModelBuilder} from '../../model/ModelBuilder';
import {hasMarker, isGiven} from '../mentions';
import {findConflict, getStatedFrame} from './frames';
import {hasRole, isChange, isQuestion, type Term} from './terms';

/** 「何個か食べました…何個食べましたか」: the question takes the place of the indefinite amount. */
export function mergeIndefinites(builder: ModelBuilder, terms: Term[]): Term[] {
  const indefinites = terms.filter(term => term.amount.status === 'indefinite');
  const question = terms.find(isQuestion);
  const isAlone = (term: Term) =>
    !terms.some(other => other.kind === term.kind && isGiven(other));
  const hasAskedVerb = (term: Term) =>
    isChange(term) && term.verb?.lemma === question?.verb?.lemma;
  const isStated = terms.some(term => isGiven(term) && hasAskedVerb(term));
  const match = indefinites.find(
    term =>
      question?.kind === term.kind &&
      !findConflict(term.frame, getStatedFrame(question.frame), [
        'party',
        'quality',
        'time',
      ]) &&
      (!isStated || !isChange(term) || hasAskedVerb(term)) &&
      (term.role === question.role ||
        isAlone(term) ||
        (isChange(term) && isChange(question)) ||
        (hasRole(term, 'stock') && hasMarker(question, 'initial'))),
  );
  builder.markStructural(...indefinites);
  if (!match || !question) {
    return terms.filter(term => !indefinites.includes(term) || !isAlone(term));
  }
  const merged = {
    ...match,
    amount: question.amount,
    before: [...match.before, ...question.before],
    frame: [...match.frame, ...question.frame],
    quantity: question.quantity,
    sources: question.sources,
  };
  return terms
    .filter(term => term !== question)
    .map(term => (term === match ? merged : term));
}
