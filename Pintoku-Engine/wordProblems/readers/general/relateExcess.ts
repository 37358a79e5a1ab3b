import {
  buildDifference,
  buildSum,
  listRelatedQuantities,
} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {
  containsTag,
  hasInflection,
  isParticle,
  listLemmas,
} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {findComparative, isAsked, listTokensBefore} from '../mentions';
import {
  findBase,
  findByElimination,
  findOtherParty,
  findStandardPhrase,
  findSubjectPhrase,
  getDirection,
} from './comparisonPhrases';
import {
  findPrecedingTerm,
  findStandard,
  findTerm,
  insertImpliedTerm,
  listKeywords,
} from './findTerm';
import {checkCompared} from './proof/checkCompared';
import {relateProportion} from './relateProportion';
import type {Term} from './terms';

/** In 「AはBより5cm低く、Cより3cm高い」 B is not the subject of the second comparison. */
function isImpliedStandard(term: Term, {clause: {sentence}}: Mention): boolean {
  const index = sentence.indexOf(term.before.at(-1)!);
  return (
    term.isDerived === true &&
    index >= 0 &&
    isParticle(sentence[index + 1], 'より')
  );
}

/** `multiple` is the 2倍 of 「妹の2倍より3cm長い」. */
export function relateExcess(
  builder: ModelBuilder,
  difference: Term,
  multiple: Mention | undefined,
  allTerms: Term[],
): void {
  const {story} = builder;
  const terms = allTerms.filter(term => term.kind === difference.kind);
  const stated = multiple
    ? findBase(multiple, terms, story).phrase
    : findStandardPhrase(difference, story);
  const subjectPhrase = findSubjectPhrase(difference, stated ?? []);
  const standardPhrase = stated ?? findOtherParty(subjectPhrase, story);
  const tokens = listTokensBefore(difference);
  const adjacent = terms.find(
    term =>
      !term.isDerived &&
      term.clause === difference.clause &&
      isParticle(
        tokens[tokens.indexOf(term.token) + term.modified.length + 1],
        'より',
      ),
  );
  let standard = adjacent ?? findStandard(standardPhrase, subjectPhrase, terms);
  const others = terms.filter(term => term !== standard);
  const ownPhrase = subjectPhrase.filter(
    word => !listLemmas(standard?.descriptors ?? []).includes(word.lemma),
  );
  let subject =
    listKeywords(ownPhrase).length === 0 && !containsTag(ownPhrase, 'anaphor')
      ? findPrecedingTerm(
          difference,
          others.filter(term => !isImpliedStandard(term, difference)),
        )
      : findTerm(ownPhrase, standardPhrase, others);
  standard ??= findByElimination(standardPhrase, subject, terms, story);
  subject ??= findByElimination(subjectPhrase, standard, terms, story);
  const template = standard ?? subject ?? terms[0];
  requireThat(
    template && !hasInflection(findComparative(difference), 'negative'),
    'a comparison has nothing to compare',
  );
  standard ??= insertImpliedTerm(
    allTerms,
    template,
    difference,
    standardPhrase,
  );
  subject ??= insertImpliedTerm(allTerms, template, difference, subjectPhrase);
  checkCompared(
    difference,
    [subject, subjectPhrase],
    [standard, standardPhrase],
    terms,
    story,
  );
  let reference = standard.quantity;
  if (multiple) {
    reference = {
      label: `${reference.label}の ${multiple.token.surface}`,
      unit: reference.unit,
    };
    relateProportion(
      builder,
      {...multiple, verb: undefined},
      standard.quantity,
      reference,
    );
  }
  const [larger, smaller] =
    getDirection(difference) > 0
      ? [subject.quantity, reference]
      : [reference, subject.quantity];
  difference.quantity.label = 'ちがい';
  if (isAsked(difference)) {
    requireThat(
      !builder.model.relations.some(
        relation =>
          relation.meaning === 'compare' &&
          [larger, smaller].every(side =>
            listRelatedQuantities(relation).includes(side),
          ),
      ),
      'the asked difference repeats a given one',
    );
    builder.addRelation(
      'compare',
      difference.quantity,
      buildDifference(larger, smaller),
    );
    builder.addTarget(difference.quantity, difference);
  } else {
    builder.addRelation(
      'compare',
      subject.quantity,
      (getDirection(difference) > 0 ? buildSum : buildDifference)(
        reference,
        difference.quantity,
      ),
    );
  }
}
