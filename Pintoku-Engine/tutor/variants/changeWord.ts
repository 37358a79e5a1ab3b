import {compileWords} from '../foldText';
import {listNumbers} from '../messageNotation';
import type {Variant} from './types';

/** A word of a story, how a child asks for its opposite, and that opposite. */
const OPPOSITES: [word: RegExp, request: string, opposite: string][] = [
  [/(?<=[%割]\$? ?)[引び]き/, '増し まし 値上 ねあげ', '増し'],
  [/(?<=[%割]\$? ?)(?:増|ま)し/, '引き びき', '引き'],
  [/(?:多|おお)(?=[いく])/, '少な すくな', '少な'],
  [/(?:少な|すくな)(?=[いく])/, '多[いかく] おお[いかく]', '多'],
  [/(?<=より.{1,12})(?:長|なが)(?=[いく])/, '短 みじか', '短'],
  [/(?<=より.{1,12})(?:短|みじか)(?=[いく])/, '長[いかく] なが[いかく]', '長'],
  [/(?<=より.{1,12})(?:高|たか)(?=[いく])/, '安 やす[いかく]', '安'],
  [/(?<=より.{1,12})(?:安|やす)(?=[いく])/, '高[いかく] たか[いかく]', '高'],
  [/半径/, '直径 ちょっけい', '直径'],
  [/直径/, '半径 はんけい', '半径'],
  [/反比例/, '(?<!反)比例', '比例'],
  [/(?<!反|乗に)比例/, '反比例', '反比例'],
  [/平行四辺形/, '三角形 さんかく', '三角形'],
  [/(?<!直角|正|二等辺)三角形/, '平行四辺形', '平行四辺形'],
  [/円柱/, '円錐 円すい', '円錐'],
  [/円(?:錐|すい)/, '円柱', '円柱'],
  [/最小公倍数/, '公約数', '最大公約数'],
  [/最大公約数/, '公倍数', '最小公倍数'],
];

/** 「2割増しだったら」, 「すくなかったら」 */
export function changeWord(
  problemText: string,
  foldedMessage: string,
): Variant | null {
  const condition = /^.*?(?:[ただな]ら|だと)/.exec(foldedMessage)?.[0] ?? '';
  const entry = OPPOSITES.find(
    ([word, request]) =>
      word.test(problemText) && compileWords(request).test(condition),
  );
  if (
    !entry ||
    listNumbers(condition).some(number => !problemText.includes(number))
  ) {
    return null;
  }
  const [word, , opposite] = entry;
  const ending = word.source.endsWith('く])') ? 'い' : '';
  return {
    text: problemText.replace(word, opposite),
    description: `「${word.exec(problemText)}${ending}」が「${opposite}${ending}」`,
  };
}
