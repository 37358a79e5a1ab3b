import type {Answer} from '../../explanation/types';
import type {QuestionReader} from '../questions/QuestionReader';
import {buildAnswer, buildListAnswer} from '../wording/answers';

const SELECTION_PATTERNS = {
  count: /(?:全部で|ぜんぶで)?,?(?:何個|いくつ(?=あ))|個数/,
  smallest: /(?:最も|もっとも|いちばん|一番|できるだけ)小さ[いな]|最小の?値?/,
  largest: /(?:最も|もっとも|いちばん|一番)大き[いな]|最大の?値?/,
  descending: /大きい(?:順|(?:方|ほう)から順?)に?/,
  ascending: /小さい(?:順|(?:方|ほう)から順?)に?/,
};

/** What is asked about the integers that meet a condition. */
export type Selection = keyof typeof SELECTION_PATTERNS;

export function readSelection(reader: QuestionReader): Selection {
  reader.takeMatches(/すべて|全て|全部(?!で)|のうち|の中で/);
  const selections = Object.keys(SELECTION_PATTERNS) as Selection[];
  const selection = selections.find(name =>
    reader.takeMatch(SELECTION_PATTERNS[name]),
  );
  if (!selection) {
    reader.rejectCountRequest();
  }
  return selection ?? 'ascending';
}

/** `integers` is in ascending order. `question` is the line with the □. */
export function buildSelectionAnswer(
  selection: Selection,
  integers: number[],
): {answer: Answer; question: string} {
  return {
    count: {answer: buildAnswer(integers.length, '個'), question: '全部で □個'},
    smallest: {
      answer: buildAnswer(integers[0]),
      question: 'いちばん小さいのは □',
    },
    largest: {
      answer: buildAnswer(integers.at(-1)!),
      question: 'いちばん大きいのは □',
    },
    descending: {
      answer: buildListAnswer(integers.toReversed()),
      question: '大きい順に書くと □',
    },
    ascending: {
      answer: buildListAnswer(integers),
      question: '小さい順に書くと □',
    },
  }[selection];
}
