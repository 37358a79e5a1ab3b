import {ATTRIBUTES, CONCEPTS, DETERMINERS, PARTICLES} from './concepts';
import {ADJECTIVES, INVARIANT_PREDICATES, VERBS} from './predicates';
import {THINGS} from './things';

const TABLES = {
  noun: [THINGS, ATTRIBUTES, CONCEPTS],
  particle: [PARTICLES],
  determiner: [DETERMINERS],
  verb: [VERBS],
  adjective: [ADJECTIVES],
  invariant: [INVARIANT_PREDICATES],
} as const;

type KeyOf<Table> = Table extends unknown ? keyof Table : never;
export type WordClass = keyof typeof TABLES;
/** `name` is a proper name, `label` a numbered one such as 2回目, `denomination` the 10円 of 10円玉, and `unlisted` a function word that no table has. */
export type Tag =
  | KeyOf<(typeof TABLES)[WordClass][number]>
  | 'name'
  | 'label'
  | 'denomination'
  | 'unlisted';

export interface Entry {
  wordClass: WordClass;
  lemma: string;
  spellings: string[];
  tags: Tag[];
}

export const ATTRIBUTE_TAGS = Object.keys(ATTRIBUTES) as Tag[];

function listEntries(wordClass: WordClass): Entry[] {
  const entriesByLemma = new Map<string, Entry>();
  for (const [tag, words] of TABLES[wordClass].flatMap(table =>
    Object.entries<string>(table),
  )) {
    for (const word of words.trim().split(/\s+/)) {
      const spellings = word.split('|');
      const [lemma] = spellings;
      const entry = entriesByLemma.get(lemma);
      entriesByLemma.set(lemma, {
        wordClass,
        lemma,
        spellings: [...new Set([...(entry?.spellings ?? []), ...spellings])],
        tags: [...(entry?.tags ?? []), tag as Tag],
      });
    }
  }
  return [...entriesByLemma.values()];
}

export const LEXICON: Entry[] = (Object.keys(TABLES) as WordClass[]).flatMap(
  listEntries,
);
