import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
} from '../../../parsing/tokens';
import type {Story, Token} from '../../../parsing/types';
import {
  hasMarker,
  isAsked,
  isGiven,
  isNegated,
  listLeadingTokens,
  listTokensBefore,
} from '../../mentions';
import {
  findConflict,
  getStatedFrame,
  isAttested,
  listWords,
  matchesFrame,
} from '../frames';
import {
  dependsOnQuestion,
  hasRole,
  isChange,
  isMoney,
  isQuestion,
  isState,
  type Term,
} from '../terms';
import {isSameEvent, sharesWord} from '../wordRelations';

const PAST_TIME_PATTERN = /^(?:昨[日夜]|おととい|先[週月]|去年)$/;
const FUTURE_TIME_PATTERN = /^(?:明日|あさって|来[週月年])$/;
const LATER_LEMMAS = [
  'その後',
  'それから',
  'さらに',
  '次に',
  'あとから',
  'あとで',
  '翌日',
  'そこ',
  'そして',
  '今度',
];

/** True for an event that is only planned, required or desired. */
function isUnrealized({verb, frame}: Term): boolean {
  return (
    (hasInflection(verb, 'obligation') && !hasInflection(verb, 'past')) ||
    hasInflection(verb, 'desire', 'attempt', 'planned') ||
    listWords(frame, 'time').some(({lemma}) => FUTURE_TIME_PATTERN.test(lemma))
  );
}

/** The verb of 「食べる前」 or 「食べたあと」 in the sentence of `term`. */
function findTimeReference(term: Term, ...lemmas: string[]): Token | undefined {
  const tokens = listLeadingTokens(term.sources[0]);
  return tokens.findLast(
    (token, index) =>
      token.kind === 'verb' && hasLemma(tokens[index + 1], ...lemmas),
  );
}

function precedesChanges(
  asked: Term,
  [firstChange, ...laterChanges]: Term[],
  story: Story,
): boolean {
  const reference = findTimeReference(asked, '前');
  const isLater =
    hasMarker(asked, 'current') ||
    containsTag(listTokensBefore(asked.sources[0]), 'later') ||
    findTimeReference(asked, 'あと', '後') !== undefined ||
    (laterChanges.some(({verb}) => isSameEvent(verb, reference)) &&
      !isSameEvent(firstChange.verb, reference));
  // 「いくら受け取りましたか」 asks about an event that the story lacks.
  const isNewEvent =
    isMoney(asked.kind) &&
    isChange(asked) &&
    !isState(asked) &&
    !hasMarker(asked, 'initial', 'total') &&
    !isAttested(asked.verb!, asked.clause, story);
  const isRecipient =
    isChange(asked) &&
    [firstChange, ...laterChanges].some(
      change =>
        hasTag(change.verb, 'give') &&
        findConflict(
          getStatedFrame(asked.frame),
          change.frame.filter(({slot}) => slot === 'party'),
          ['party'],
        ),
    );
  const times = listWords(asked.frame, 'time');
  const [ownChanges, otherChanges] = [true, false].map(isOwn =>
    [firstChange, ...laterChanges].filter(({frame}) =>
      listWords(frame, 'time').some(
        time => sharesWord([time], times) === isOwn,
      ),
    ),
  );
  return (
    !isLater &&
    !isNewEvent &&
    !isRecipient &&
    (ownChanges.length === 0 || otherChanges.length === 0)
  );
}

/** The opening amount is from before every change. */
function checkStart(
  [first, ...others]: Term[],
  closer: Term,
  story: Story,
): void {
  const changes = [first, ...others].filter(
    term =>
      isChange(term) &&
      (term !== first ||
        (hasRole(term, 'loss') &&
          (!term.isDerived || (term.isProduct && !dependsOnQuestion(term))))),
  );
  const asked = [first, ...others].find(
    term => isQuestion(term) && (term === first || hasRole(term, 'stock')),
  );
  requireThat(
    !asked || changes.length === 0 || precedesChanges(asked, changes, story),
    `"${asked?.token.surface}" is not from before every change`,
  );
  const late = [first, ...others].find(
    term =>
      (term === first
        ? isChange(term) ||
          (!isQuestion(term) &&
            !hasMarker(term, 'initial', 'total') &&
            !hasInflection(term.verb, 'past') &&
            !isMoney(term.kind))
        : hasRole(term, 'stock') && !isMoney(term.kind)) &&
      (!term.isDerived || term.isProduct) &&
      changes.some(
        change =>
          change.token.offset < term.token.offset &&
          change.clause !== term.clause,
      ),
  );
  // 「おやつを買った後、29ドル持っていました」 and 「借りた15個のうち」
  const intermediate = others.find(
    term =>
      hasRole(term, 'stock') &&
      isGiven(term) &&
      !term.isDerived &&
      term.clause !== first.clause &&
      (findTimeReference(term, 'あと', '後') ??
        containsTag(term.after, 'among')),
  );
  requireThat(
    !intermediate,
    `"${intermediate?.token.surface}" is not an opening amount`,
  );
  requireThat(!late, `"${late?.token.surface}" is stated after a change`);
  // 「30個あります。きのう12個売れました。何個ありますか」
  const isPresent =
    hasRole(first, 'stock') &&
    isGiven(first) &&
    isLightVerb(first.verb) &&
    /ます$/.test(first.verb?.surface ?? '');
  const past = changes.find(({frame}) =>
    listWords(frame, 'time').some(
      ({lemma}) =>
        PAST_TIME_PATTERN.test(lemma) ||
        (lemma === '朝' && hasMarker(first, 'current')),
    ),
  );
  requireThat(
    !isPresent || !past || (!closer.isUnmarked && !hasMarker(first, 'current')),
    `"${past?.token.surface}" may precede the present amount`,
  );
  const current = [first, ...others].find(
    term => hasRole(term, 'stock') && hasMarker(term, 'current'),
  );
  requireThat(
    !current ||
      (!changes.some(({token}) => token.offset < current.token.offset) &&
        !(
          isQuestion(closer) &&
          hasInflection(closer.verb, 'past') &&
          hasTag(closer.verb, 'exist', 'hold')
        )),
    `the current amount "${current?.token.surface}" already includes a change`,
  );
}

/** The balance is from after every change. */
function checkEnd(terms: Term[], closer: Term, {mentions}: Story): void {
  const asksEarlier =
    closer.isDerived &&
    mentions.some(
      mention =>
        isAsked(mention) &&
        listTokensBefore(mention)
          .concat(listLeadingTokens(mention))
          .some(token => hasLemma(token, '前') && hasTag(token, 'initial')),
    );
  const includesOwnPart =
    closer.isDerived &&
    (!closer.isProduct ||
      closer.token.amount?.unit.dimension === 'proportion') &&
    terms.some(
      term =>
        isQuestion(term) &&
        isChange(term) &&
        term.token.offset > closer.token.offset,
    );
  requireThat(
    !asksEarlier && !includesOwnPart,
    'an unstated balance may be from another time',
  );
  const changes = terms.filter(isChange);
  const last = changes.at(-1);
  const reference = findTimeReference(
    closer,
    'あと',
    '後',
    'とき',
    '時点',
    '直後',
  );
  const isEarlier = (word: Token) =>
    terms.some(term => matchesFrame(word, term.frame)) &&
    last !== undefined &&
    !matchesFrame(word, last.frame);
  requireThat(
    !hasMarker(closer, 'initial') &&
      !(
        listWords(last?.frame ?? [], 'time').length > 0 &&
        listWords(closer.frame, 'time').some(isEarlier)
      ) &&
      !(
        reference &&
        changes.length > 1 &&
        !hasInflection(reference, 'finishing') &&
        !isSameEvent(reference, last!.verb) &&
        !isGiven(closer)
      ),
    `"${closer.token.surface}" is not from after every change`,
  );
  const later = terms.find(
    term =>
      term.token.offset > closer.token.offset &&
      isChange(term) &&
      !dependsOnQuestion(term) &&
      (term.isProduct || !term.isDerived) &&
      (containsLemma(listLeadingTokens(term.sources[0]), ...LATER_LEMMAS) ||
        (term.clause !== closer.clause &&
          term.clause.sentence === closer.clause.sentence &&
          hasRole(closer, 'remainder')) ||
        !(hasInflection(term.verb, 'past') || hasTag(term.verb, 'copula'))),
  );
  requireThat(
    !later ||
      !isGiven(closer) ||
      closer.isDerived ||
      hasRole(closer, 'shortage'),
    `"${later?.token.surface}" comes after the balance`,
  );
}

/** What has happened so far excludes what is planned. */
export function checkTense(terms: Term[], closer: Term): void {
  const isFactual =
    (hasMarker(closer, 'current') || hasInflection(closer.verb, 'past')) &&
    !isNegated(closer) &&
    !hasRole(closer, 'shortage');
  const unrealized = terms.filter(
    term => isUnrealized(term) && !hasRole(term, 'goal'),
  );
  const isAbandoned =
    unrealized.some(
      ({verb}) => hasInflection(verb, 'attempt') && hasInflection(verb, 'past'),
    ) && !hasRole(closer, 'shortage');
  requireThat(
    !isAbandoned &&
      (!isFactual || [0, terms.length].includes(unrealized.length)),
    `the event of "${unrealized[0]?.token.surface}" may not have happened`,
  );
}

/** `terms` must be a start and the changes between it and `closer`. */
export function checkTimeline(terms: Term[], closer: Term, story: Story): void {
  checkStart(terms, closer, story);
  checkEnd(terms, closer, story);
  checkTense(terms, closer);
  terms.forEach((term, index) => {
    const previous = terms[index - 1];
    requireThat(
      index < 2 ||
        !hasRole(previous, 'loss', 'subset') ||
        previous.clause === term.clause ||
        !(
          hasMarker(term, 'among') ||
          (!isSameEvent(term.verb, previous.verb) &&
            listWords(term.frame, 'event').some(verb =>
              isSameEvent(verb, previous.verb),
            ))
        ),
      `"${term.token.surface}" is part of a removal`,
    );
    requireThat(
      !hasRole(term, 'stock') ||
        !hasRole(previous, 'subset') ||
        previous.clause.sentence !== term.clause.sentence,
      `"${term.token.surface}" may be another subset`,
    );
  });
}
