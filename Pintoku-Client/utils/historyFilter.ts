import {
  replaceRubyWithReading,
  stripRuby,
  type ExplanationSummary,
  type Grade,
} from '@pintoku/common';
import {toKatakana} from 'wanakana';

export interface HistoryFilter {
  profileId: string;
  grade?: Grade;
  query?: string;
}

const normalizeSearchText = (text: string) =>
  toKatakana(text.normalize('NFKC').toLowerCase().replace(/\s/g, ''), {
    passRomaji: true,
  });

/** The server's filter, for cached explanations: kana finds kanji through the topic's ruby. */
export function matchesFilter(
  summary: ExplanationSummary,
  {profileId, grade, query = ''}: HistoryFilter,
): boolean {
  return (
    summary.profileId === profileId &&
    (grade === undefined || summary.grade === grade) &&
    [stripRuby, replaceRubyWithReading].some(convertTopic =>
      normalizeSearchText(convertTopic(summary.topic)).includes(
        normalizeSearchText(query),
      ),
    )
  );
}
