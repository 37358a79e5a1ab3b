import type {Tag} from '../../../lexicon/lexicon';
import {listQuantities, listSignedTerms} from '../../../model/formula';
import {requireThat} from '../../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
  readPhraseAfter,
} from '../../../parsing/tokens';
import type {Clause, Mention, Token} from '../../../parsing/types';
import {findComparative, isAsked, isGiven} from '../../mentions';
import {findPeriod} from '../findDenominator';
import {PARTIES_KIND, type RateTerm} from '../linkRates';
import {hasRole, type Term} from '../terms';
import {isSameEvent, isUnknownWord} from '../wordRelations';
import {hasMeaning, type Reading} from './Reading';

interface Occurrence {
  token: Token;
  clause: Clause;
  /** The tokens that follow `token` in its sentence. */
  following: Token[];
  previous?: Token;
}

/** A word that relates quantities, with the evidence that the reading has modelled it. */
interface Operator {
  matches(occurrence: Occurrence): boolean;
  isConsumed(occurrence: Occurrence, reading: Reading): boolean;
}

const PERIOD_TAGS: Tag[] = ['daily', 'weekly', 'monthly', 'yearly', 'eachTime'];

function listSentenceTerms<Item extends Mention>(
  {clause}: Occurrence,
  terms: Item[],
): Item[] {
  return terms.filter(term => term.clause.sentence === clause.sentence);
}

function isInDistractor(occurrence: Occurrence, {model}: Reading): boolean {
  return model.distractors.some(({clause}) => clause === occurrence.clause);
}

function isCompared(
  occurrence: Occurrence,
  {comparisons, terms}: Reading,
): boolean {
  return (
    listSentenceTerms(occurrence, comparisons).length > 0 ||
    terms.some(
      term =>
        hasRole(term, 'difference') &&
        (term.clause.sentence === occurrence.clause.sentence ||
          occurrence.clause.isQuestion),
    )
  );
}

/** The rate that a word such as それぞれ or 毎日 before it belongs to. */
function findMarkedRate(
  {token, clause}: Occurrence,
  {rates}: Reading,
): RateTerm | undefined {
  return rates.find(
    ({mention}) =>
      mention.clause.sentence === clause.sentence &&
      mention.token.offset > token.offset,
  );
}

/** The amount that a list of nouns describes: the total of 「赤と白があわせて9本」. */
function findListedTerm(
  {token, clause}: Occurrence,
  {terms}: Reading,
): Term | undefined {
  return terms.find(
    term =>
      !term.isDerived &&
      term.clause === clause &&
      term.token.offset > token.offset,
  );
}

const OPERATORS: Record<string, Operator> = {
  comparison: {
    matches: ({token}) =>
      isParticle(token, 'より') ||
      hasLemma(token, 'くらべる') ||
      hasTag(token, 'difference', 'differ', 'which'),
    isConsumed: isCompared,
  },
  distance: {
    matches: ({token, previous}) =>
      hasTag(token, 'separate') && previous?.amount?.status === 'asked',
    isConsumed: (_, reading) => !hasMeaning(reading, 'combine', 'change'),
  },
  gap: {
    matches: ({token, previous}) =>
      hasLemma(token, '離れる', '離す', 'はなす', '開ける', '空ける') &&
      hasTag(previous, 'distributive'),
    isConsumed: (_, {rates}) => rates.every(({kind}) => kind !== 'length'),
  },
  'round trip': {
    matches: ({token, clause, previous}) =>
      hasLemma(token, '帰る', '戻る', 'もどる') &&
      !clause.tokens.some(({amount}) => amount) &&
      (hasLemma(previous, '行く') || containsTag(clause.tokens, 'same')),
    isConsumed: () => false,
  },
  inclusion: {
    matches: ({token, clause}) =>
      hasLemma(token, '含める', 'ふくめる') && clause.isQuestion,
    isConsumed: (_, {model}) =>
      model.relations.some(({result}) => result === model.targets[0]?.quantity),
  },
  repetition: {
    matches: ({token}) =>
      hasTag(token, 'label') && /^[2-9](?:回|かい)[目め]$/.test(token.surface),
    isConsumed: ({token}, reading) =>
      reading.comparisons.length === 0 ||
      reading.story.tokens.some(
        other => hasTag(other, 'label') && other.lemma !== token.lemma,
      ),
  },
  midpoint: {
    matches: ({token}) =>
      hasLemma(token, '真ん中', 'まん中', 'まんなか', '中間'),
    isConsumed: (_, {rates}) => rates.length === 0,
  },
  concurrency: {
    matches: ({token, previous}) =>
      hasLemma(token, 'とちゅう') ||
      (hasTag(token, 'between') && hasLemma(previous, 'その')),
    isConsumed: (_, {model}) =>
      !model.relations.some(
        ({meaning, result}) =>
          meaning === 'combine' &&
          result.unit.dimension === 'time' &&
          model.relations.length === 1,
      ),
  },
  restriction: {
    matches: ({token, clause, previous}) =>
      isParticle(token, 'だけ') && clause.isQuestion && isEntity(previous),
    isConsumed: (_, {model}) =>
      model.distractors.length > 0 ||
      !model.relations.some(
        ({meaning, result}) =>
          meaning === 'combine' && result === model.targets[0]?.quantity,
      ),
  },
  comparative: {
    matches: ({token, previous, following}) =>
      (hasTag(token, 'more', 'less', 'earlier', 'slower') ||
        (token.kind === 'adjective' &&
          isUnknownWord(token) &&
          previous?.amount !== undefined)) &&
      following[0]?.kind !== 'noun',
    isConsumed: (occurrence, reading) =>
      isCompared(occurrence, reading) ||
      hasTag(occurrence.previous, 'superlative') ||
      (hasTag(occurrence.token, 'more', 'less') &&
        reading.terms.some(
          term =>
            findComparative(term) === occurrence.token &&
            term.verb !== occurrence.token,
        )),
  },
  'rate marker': {
    matches: ({token}) =>
      hasTag(
        token,
        'distributive',
        'per',
        'every',
        'holding',
        'average',
        'density',
      ) || hasLemma(token, 'たび'),
    isConsumed: (occurrence, reading) =>
      isInDistractor(occurrence, reading) ||
      (occurrence.previous?.amount &&
      !occurrence.previous.amount.value?.equals(1) &&
      !hasTag(occurrence.token, 'holding')
        ? listSentenceTerms(
            occurrence,
            reading.rates.map(rate => rate.mention),
          ).length > 0 ||
          reading.rates.length > 1 ||
          reading.rates.some(({term}) => isAsked(term))
        : reading.rates.length > 0 ||
          hasTag(occurrence.token, 'holding') ||
          (hasTag(occurrence.token, 'distributive') &&
            occurrence.previous?.amount !== undefined &&
            hasMeaning(reading, 'combine', 'change'))),
  },
  // 「かなさんのほかに5人」 counts one more.
  addition: {
    matches: ({token, previous}) =>
      hasLemma(token, '他') && isParticle(previous, 'の'),
    isConsumed: (_, reading) => hasMeaning(reading, 'combine', 'change'),
  },
  exemption: {
    matches: ({token}) => hasTag(token, 'free'),
    isConsumed: (_, reading) =>
      reading.rates.length > 0 && hasMeaning(reading, 'change'),
  },
  // 「3台目」 is a position, 「月曜日から木曜日まで」 a count of days, and 「5人に1人」 a proportion.
  position: {
    matches: ({token, previous, following}) =>
      (previous?.amount !== undefined &&
        /^(?:目|め[のにではま]?$)/.test(token.surface)) ||
      (hasTag(previous, 'time') &&
        isParticle(token, 'から') &&
        containsTag(following.slice(0, 2), 'time', 'total')) ||
      (isParticle(token, 'に') &&
        previous?.amount !== undefined &&
        previous.amount.unit.spelling === following[0]?.amount?.unit.spelling &&
        !previous.amount.value?.equals(1) &&
        previous.amount.unit.isCounter),
    isConsumed: () => false,
  },
  period: {
    matches: ({token}) => hasTag(token, ...PERIOD_TAGS),
    isConsumed: ({token}, {rates}) =>
      rates.some(
        ({denominator}) =>
          denominator.unit?.symbol === findPeriod([token])?.symbol,
      ),
  },
  distributor: {
    matches: ({token}) => hasTag(token, 'each'),
    isConsumed(occurrence, reading) {
      const {unit} = findMarkedRate(occurrence, reading)?.denominator ?? {};
      return (
        isInDistractor(occurrence, reading) ||
        reading.model.targets.length > 1 ||
        (reading.rates.length > 0
          ? (unit?.isCounter ?? true)
          : !occurrence.clause.tokens.some(({amount}) => amount))
      );
    },
  },
  remainder: {
    matches: ({token, clause, following}) =>
      hasTag(token, 'remainder', 'remain') ||
      (hasLemma(token, 'まだ') && clause.isQuestion) ||
      (hasLemma(token, '他', 'その他') &&
        isParticle(following[0], 'は', 'が', 'を')),
    isConsumed: (occurrence, {model, terms}) =>
      (model.relations.some(
        ({formula, result, meaning, quotientRounding}) =>
          quotientRounding ||
          (meaning === 'combine' &&
            !listSentenceTerms(occurrence, terms).some(
              term => term.quantity === result,
            ) &&
            !model.targets.some(({quantity}) => quantity === result) &&
            listQuantities(formula).some(({value}) => !value)) ||
          (meaning !== 'compare' &&
            listSignedTerms(formula).some(({sign}) => sign < 0)),
      ) &&
        (!hasTag(occurrence.token, 'remain') ||
          !occurrence.clause.tokens.some(
            token =>
              token.amount?.unit.dimension === 'proportion' &&
              token.offset > occurrence.token.offset,
          ))) ||
      terms[0].clause === occurrence.clause,
  },
  equality: {
    matches: ({token, following}) =>
      hasTag(token, 'same') && !isEntity(following[0]),
    isConsumed: ({clause, previous, following}, reading) =>
      (reading.rates.length > 0 &&
        !isParticle(previous, 'と') &&
        (!isParticle(previous, 'も') || containsTag(clause.tokens, 'each')) &&
        (!isParticle(following[0], 'だけ') ||
          containsTag(following, 'divide', 'distributive'))) ||
      hasMeaning(reading, 'half') ||
      (clause.isQuestion && containsTag(clause.sentence, 'further')),
  },
  negation: {
    matches: ({token, clause}) =>
      (hasInflection(token, 'negative') || hasLemma(token, 'ない', '無い')) &&
      !containsLemma(clause.tokens, 'しか'),
    isConsumed: (occurrence, reading) =>
      isInDistractor(occurrence, reading) ||
      (hasTag(occurrence.token, 'remain') &&
        !isParticle(occurrence.previous, 'も')) ||
      (isParticle(occurrence.previous, 'の') &&
        !occurrence.clause.isQuestion &&
        reading.model.relations.length === 1) ||
      containsLemma(occurrence.clause.tokens, 'あいこ', '引き分け') ||
      (reading.terms.some(
        term =>
          isSameEvent(term.verb, occurrence.token) &&
          hasInflection(term.verb, 'negative'),
      ) &&
        !occurrence.clause.tokens.some(
          (token, index, tokens) =>
            token.amount && isParticle(tokens[index + 1], 'も'),
        ) &&
        hasMeaning(reading, 'change', 'combine', 'shortage')),
  },
  superlative: {
    matches: ({token}) => hasTag(token, 'superlative'),
    isConsumed: ({token, following}, {model}) =>
      model.relations.some(({quotientRounding}) => quotientRounding) ||
      hasTag(following[0], 'position') ||
      (hasLemma(token, '最大') &&
        model.relations.length === 1 &&
        model.relations[0].meaning === 'groups') ||
      (hasLemma(token, 'いちばん') &&
        model.relations.every(({meaning}) =>
          ['compare', 'times'].includes(meaning),
        )),
  },
  sharing: {
    matches: ({token}) => hasTag(token, 'divide') && !hasTag(token, 'give'),
    isConsumed: ({token}, reading) =>
      reading.rates.length > 0 ||
      reading.comparisons.length > 0 ||
      reading.terms.some(
        term => isSameEvent(term.verb, token) && hasRole(term, 'loss'),
      ),
  },
  // 「朝と夜に2個ずつ」 and 「乗客17人と運転手」 count by listing.
  list: {
    matches: ({token, previous, following}) =>
      isParticle(token, 'と', 'や') &&
      ['noun', 'amount'].includes(previous?.kind ?? '') &&
      following
        .slice(Number(following[0]?.kind === 'comma'))
        .slice(0, 1)
        .some(next => isEntity(next) || hasLemma(next, '全部')),
    isConsumed(occurrence, reading) {
      const {token, clause} = occurrence;
      const [earlier, later] = [-1, 1].map(side =>
        reading.story.mentions.filter(
          mention =>
            mention.clause === clause &&
            Math.sign(mention.token.offset - token.offset) === side,
        ),
      );
      if (earlier.at(-1)?.after[earlier.at(-1)!.modified.length] === token) {
        return later.length > 0;
      }
      // 「自分と弟の分」
      if (hasLemma(readPhraseAfter(occurrence.following).at(-1), '分')) {
        return false;
      }
      const rate = reading.rates.find(
        ({mention}) => later.includes(mention) && isGiven(mention),
      );
      return (
        !rate ||
        rate.denominatorKind === PARTIES_KIND ||
        (findListedTerm(occurrence, reading)?.token.offset ?? Infinity) <
          rate.mention.token.offset
      );
    },
  },
};

/** Every word that relates quantities must have left its relation in the model. */
export function checkOperators(reading: Reading): void {
  const {clauses, mentions} = reading.story;
  const startOffset = mentions[0].clause.sentence[0].offset;
  for (const clause of clauses) {
    for (const token of clause.tokens.filter(
      ({offset}) => offset >= startOffset,
    )) {
      const index = clause.sentence.indexOf(token);
      const occurrence = {
        token,
        clause,
        following: clause.sentence.slice(index + 1),
        previous: clause.sentence[index - 1],
      };
      for (const [name, operator] of Object.entries(OPERATORS)) {
        requireThat(
          !operator.matches(occurrence) ||
            operator.isConsumed(occurrence, reading),
          `the ${name} "${token.surface}" is not modelled`,
        );
      }
    }
  }
}
