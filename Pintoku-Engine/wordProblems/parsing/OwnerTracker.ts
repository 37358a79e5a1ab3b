import type {Tag} from '../lexicon/lexicon';
import {
  containsLemma,
  hasTag,
  isAttribute,
  isEntity,
  isParticle,
  isPerson,
  isPredicate,
  readPhraseBefore,
} from './tokens';
import type {Clause, Token} from './types';

// prettier-ignore
export const THING_TAGS: Tag[] = ['thing', 'fruit', 'vegetable', 'sweet', 'flower', 'container'];

interface Subject {
  token: Token;
  /** Marked by は, so it holds beyond its clause. */
  isTopic: boolean;
  clause: Clause;
}

/** Follows who each sentence is about, through pronouns and omitted subjects. */
export class OwnerTracker {
  private readonly subjects: Subject[] = [];

  /** `countedLemmas` are the nouns counted so far, which own nothing. */
  constructor(private readonly countedLemmas: Set<string>) {}

  /** Notes the last subject of `tokens` that is not `item`, and returns it. */
  readSubject(
    tokens: Token[],
    clause: Clause,
    item?: Token,
  ): Token | undefined {
    let found: Token | undefined;
    tokens.forEach((particle, index) => {
      const phrase = isParticle(particle, 'は', 'が', 'も')
        ? readPhraseBefore(
            tokens,
            index - Number(isParticle(tokens[index - 1], 'に')),
          )
        : [];
      const head = phrase.findLast(
        token => isEntity(token) || hasTag(token, 'everyone'),
      );
      const isThing =
        head?.lemma === item?.lemma ||
        this.countedLemmas.has(head?.lemma ?? '') ||
        hasTag(head, 'time', 'colour', ...THING_TAGS) ||
        isAttribute(phrase.at(-1)) ||
        (found && particle.lemma === 'も' && !isPerson(head)) ||
        (isParticle(tokens[index - 1], 'に') &&
          !(
            hasTag(head, 'name', 'pronoun') &&
            hasTag(clause.predicate, 'exist', 'remain')
          )) ||
        (!isPerson(head) && isPredicate(tokens[index + 1]));
      const word = isThing
        ? phrase.findLast(
            token =>
              (isPerson(token) || hasTag(token, 'everyone')) &&
              token !== item &&
              !this.countedLemmas.has(token.lemma),
          )
        : head;
      const isRecipient =
        isParticle(tokens[index - 1], 'に') && hasTag(clause.predicate, 'give');
      if (!word || isRecipient) {
        return;
      }
      const isGroup =
        isPerson(word) &&
        isParticle(tokens[index - phrase.length - 1], 'と') &&
        phrase.at(-1) === word;
      found = isGroup
        ? {...word, tags: ['everyone']}
        : this.resolvePronoun(word, clause);
      if (
        particle.lemma !== 'が' ||
        isPerson(word) ||
        (word.offset === 0 && word.tags.length === 0) ||
        clause.predicate?.tags.some(tag =>
          ['acquire', 'buy', 'hold', 'give'].includes(tag),
        )
      ) {
        this.subjects.push({
          token: found,
          isTopic: particle.lemma !== 'が',
          clause,
        });
      }
    });
    return found;
  }

  /** The subject that `clause` leaves out. A question without one in its sentence is about everyone. */
  findImpliedSubject(clause: Clause, isAsked: boolean): Token | undefined {
    const inSentence = this.subjects.filter(
      subject => subject.clause.sentence === clause.sentence,
    );
    return (
      isAsked
        ? inSentence.findLast(
            subject => subject.isTopic || subject.clause === clause,
          )
        : (inSentence.at(-1) ??
          this.subjects.findLast(subject => subject.isTopic) ??
          this.subjects[0])
    )?.token;
  }

  /** Leaves the pronoun unresolved when two people have been said to hold something. */
  private resolvePronoun(word: Token, {tokens}: Clause): Token {
    const named = this.subjects.filter(
      ({token}) =>
        !hasTag(token, 'everyone') && !containsLemma(tokens, token.lemma),
    );
    const holders = named.filter(({clause}) =>
      hasTag(clause.predicate, 'hold'),
    );
    if (new Set(holders.map(({token}) => token.lemma)).size > 1) {
      return word;
    }
    const antecedent =
      named.find(({token}) => hasTag(token, 'name')) ?? named[0];
    return hasTag(word, 'pronoun') && antecedent ? antecedent.token : word;
  }
}
