import {listIntegers} from './integers';

export type DrawMode = 'repeated' | 'ordered' | 'unordered';

/** Every way to draw `drawCount` of the distinct `items`, in tree-diagram order. */
export function listSelections<Item>(
  items: Item[],
  drawCount: number,
  mode: DrawMode,
): Item[][] {
  const listNextItems = (drawn: Item[]) =>
    ({
      repeated: items,
      ordered: items.filter(item => !drawn.includes(item)),
      unordered: items.slice(items.indexOf(drawn.at(-1)!) + 1),
    })[mode];
  return listIntegers(1, drawCount).reduce<Item[][]>(
    selections =>
      selections.flatMap(drawn =>
        listNextItems(drawn).map(item => [...drawn, item]),
      ),
    [[]],
  );
}
