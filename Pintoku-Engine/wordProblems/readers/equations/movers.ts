import {createQuantity} from '../../model/ModelBuilder';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  hasTag,
  isPerson,
  listLemmas,
} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {qualifyNoun} from '../labels';

/** One traveller, or one leg of a journey. */
export interface Mover {
  speed: Quantity;
  name: string;
  lemmas: string[];
  getLabel(noun: string): string;
}

export function createMover(mention: Mention, other: Mention): Mover {
  const listWords = (speed: Mention) => [
    ...(speed.owner ? [speed.owner] : []),
    ...speed.before,
    ...speed.after.slice(
      0,
      speed.after.findIndex(token => token.kind === 'comma') + 1 || undefined,
    ),
  ];
  const words = listWords(mention).filter(
    word =>
      !containsLemma(listWords(other), word.lemma) ||
      (word === mention.owner && word.lemma !== other.owner?.lemma),
  );
  const noun = words.find(
    word =>
      hasTag(word, 'outward', 'homeward') ||
      (isPerson(word) && word === mention.owner),
  );
  const verb = words.find(
    word =>
      word === mention.verb && hasTag(word, 'move') && !hasTag(word, 'take'),
  );
  const name = noun?.surface ?? mention.token.surface;
  const getLabel = (measure: string) =>
    verb && !noun ? `${verb.pastForm} ${measure}` : qualifyNoun(name, measure);
  return {
    name,
    lemmas: [
      ...listLemmas(
        words.filter(word => word.kind !== 'particle' && word.kind !== 'comma'),
      ),
      mention.token.lemma,
    ],
    getLabel,
    speed: createQuantity(mention, noun || verb ? getLabel('速さ') : '速さ'),
  };
}

export function namesOneMover(text: string, movers: Mover[]): boolean {
  return movers.filter(({name}) => text.includes(name)).length === 1;
}

export function sortBySpeed(movers: Mover[]): Mover[] {
  const getPace = ({speed}: Mover) =>
    speed.value!.mul(speed.unit.size.div(speed.perUnit!.size));
  return movers.toSorted((left, right) =>
    getPace(left).compare(getPace(right)),
  );
}
