import {findKanjiWithoutRuby} from '@pintoku/common';
import * as namespaces from '../locales';
import {deriveWording, getWording} from '../locales/wording';

const CHILD_NAMESPACES = [
  'camera',
  'chat',
  'common',
  'correction',
  'crop',
  'errors',
  'exercise',
  'generating',
  'history',
  'home',
  'keypad',
  'player',
  'review',
  'settings',
];

const listEntries = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );

it.each(CHILD_NAMESPACES)('has ruby on every kanji in %s', namespace => {
  expect(
    listEntries(namespaces[namespace]).filter(
      ([, markup]) => findKanjiWithoutRuby(markup).length > 0,
    ),
  ).toEqual([]);
});

it('has a base string for every junior-high string', () => {
  const keys = listEntries(namespaces).map(([key]) => key);
  expect(
    keys.filter(key => !keys.includes(key.replace('_junior', ''))),
  ).toEqual([]);
});

it.each([
  ['E2', 'あと 3 / 5 だよ'],
  ['E3', 'あと\u200b3 / 5\u200bだよ'],
  ['J1', '残り3 / 5'],
])('words a string for %s', (grade, expected) => {
  const strings = {remaining: 'あと 3 / 5 だよ', remaining_junior: '残り3 / 5'};
  expect(deriveWording(strings, getWording(grade))).toEqual({
    remaining: expected,
  });
});
