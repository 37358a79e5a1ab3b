import {foldText} from '../foldText';
import {EARLY_GRADE_TERMS} from './earlyGrades';
import {ELEMENTARY_TERMS} from './elementary';
import {JUNIOR_HIGH_TERMS} from './juniorHigh';

export interface GlossaryEntry {
  term: string;
  /** Folded spellings, the term's own first. */
  names: string[];
  definition: string;
  example: string;
  reason?: string;
}

export const GLOSSARY: GlossaryEntry[] = [
  ...EARLY_GRADE_TERMS,
  ...ELEMENTARY_TERMS,
  ...JUNIOR_HIGH_TERMS,
].map(([names, definition, example, reason]) => ({
  term: names.split(' ')[0],
  names: names.split(' ').map(foldText),
  definition,
  example,
  reason,
}));

const NAMES_BY_LENGTH = GLOSSARY.flatMap(entry =>
  entry.names.map(name => ({name, entry})),
).sort((left, right) => right.name.length - left.name.length);

/** Names such as さ and こう also occur inside unrelated words. */
function isDistinctive(name: string): boolean {
  return /^[ぁ-ん]+$/.test(name)
    ? name.length >= 4 ||
        /ずつ|あまり|いこう|かっこ|ぶん[ぼし]|おろす|かりる/.test(name)
    : /..|[%√π±]/.test(name);
}

/** Returns the entries that `foldedText` names, longest name first. */
export function listMentionedTerms(foldedText: string): GlossaryEntry[] {
  let remainingText = foldedText;
  const entries = new Set<GlossaryEntry>();
  for (const {name, entry} of NAMES_BY_LENGTH) {
    if (remainingText.includes(name) && isDistinctive(name)) {
      remainingText = remainingText.replaceAll(name, ' ');
      entries.add(entry);
    }
  }
  return [...entries];
}

/** Looks up the subject of 「…ってなに」, where even a short name is unambiguous. */
export function findTerm(foldedSubject: string): GlossaryEntry | undefined {
  return NAMES_BY_LENGTH.find(({name}) => {
    const prefix = foldedSubject.slice(0, -name.length);
    return (
      foldedSubject.endsWith(name) &&
      (isDistinctive(name) ||
        /(?:^|[の、,。?]|そもそも|ねえ|先生)$/.test(prefix) ||
        (/\d$/.test(prefix) && /倍|ばい|割|わり/.test(name)))
    );
  })?.entry;
}
