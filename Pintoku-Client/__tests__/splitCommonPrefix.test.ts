import {splitCommonPrefix} from '../components/generation/splitCommonPrefix';

it.each([
  [
    ['5こ買う。\n代金は？', '5こ買う。\nおつりは？'],
    '5こ買う。',
    ['代金は？', 'おつりは？'],
  ],
  [
    ['3こある。何こ？', '8こある。何こ？'],
    '',
    ['3こある。何こ？', '8こある。何こ？'],
  ],
  [['あ。い。', 'あ。い。う。'], 'あ。', ['い。', 'い。う。']],
  [['あ。い。'], '', ['あ。い。']],
  [[], '', []],
])('splits %j', (texts, prefix, suffixes) => {
  expect(splitCommonPrefix(texts)).toEqual({prefix, suffixes});
});
