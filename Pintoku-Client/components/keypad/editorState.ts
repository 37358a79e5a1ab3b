export type Structure = 'fraction' | 'mixedNumber' | 'root' | 'power';

/** A structure is `open`, its slots divided by `separator`, and `close`. */
export type EditorToken =
  | {type: 'symbol'; text: string}
  | {type: 'open'; structure: Structure}
  | {type: 'separator'}
  | {type: 'close'};

/** The tokens are flat, so that every cursor position is an index. */
export interface EditorState {
  tokens: EditorToken[];
  cursorIndex: number;
}

export type EditorNode = {index: number} & (
  {type: 'symbol'; text: string} | {type: Structure; slots: EditorRow[]}
);

export interface EditorRow {
  nodes: EditorNode[];
  /** The cursor index after the last node. */
  endIndex: number;
}

/** The cursor starts at the end, or before a closing sentence such as 「を解きなさい。」. */
export function createEditorState(tokens: EditorToken[]): EditorState {
  const characters = tokens
    .map(token => (token.type === 'symbol' ? token.text[0] : '0'))
    .join('');
  const sentenceIndex = characters.search(/[^\w)□]*。$/);
  return {
    tokens,
    cursorIndex: sentenceIndex > 0 ? sentenceIndex : tokens.length,
  };
}

export function createSymbols(text: string): EditorToken[] {
  return Array.from(text, character => ({type: 'symbol', text: character}));
}

export function createStructure(
  structure: Structure,
  slots: EditorToken[][],
): EditorToken[] {
  return [
    {type: 'open', structure},
    ...slots.flatMap<EditorToken>((slot, index) =>
      index === 0 ? slot : [{type: 'separator'}, ...slot],
    ),
    {type: 'close'},
  ];
}

/** Returns the tree of the slot, or of the whole text, that starts at `startIndex`. */
export function parseRow(tokens: EditorToken[], startIndex = 0): EditorRow {
  const nodes: EditorNode[] = [];
  let index = startIndex;
  for (; index < tokens.length; index++) {
    const token = tokens[index];
    if (token.type === 'symbol') {
      nodes.push({...token, index});
    } else if (token.type === 'open') {
      const slots: EditorRow[] = [];
      nodes.push({type: token.structure, slots, index});
      do {
        slots.push(parseRow(tokens, index + 1));
        index = slots[slots.length - 1].endIndex;
      } while (tokens[index]?.type === 'separator');
    } else {
      break;
    }
  }
  return {nodes, endIndex: index};
}

export function hasEmptySlot(tokens: EditorToken[]): boolean {
  return tokens.some(
    ({type}, index) =>
      ['open', 'separator'].includes(type) &&
      ['separator', 'close'].includes(tokens[index + 1].type),
  );
}
