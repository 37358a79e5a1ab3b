import {
  createStructure,
  parseRow,
  type EditorState,
  type EditorToken,
  type Structure,
} from './editorState';

export type Edit =
  | {type: 'insert'; tokens: EditorToken[]}
  | {type: 'insertStructure'; structure: Structure}
  | {type: 'moveCursor'; offset: number}
  | {type: 'deleteBackward'};

/** Stand-ins for OPERAND_PATTERN: a root or a power is part of a monomial, a fraction is not. */
const STRUCTURE_CHARACTERS = {
  root: 'r',
  power: 'p',
  fraction: '/',
  mixedNumber: '/',
};
const OPERAND_PATTERN = /(?:-?\w*±)?[\w.π]+$/;

function spliceTokens(
  {tokens}: EditorState,
  startIndex: number,
  endIndex: number,
  inserted: EditorToken[],
  cursorOffset = inserted.length,
): EditorState {
  return {
    tokens: [
      ...tokens.slice(0, startIndex),
      ...inserted,
      ...tokens.slice(endIndex),
    ],
    cursorIndex: startIndex + cursorOffset,
  };
}

/** Returns the index of the `open` token of the structure that holds cursor position `index`; -1 outside any. */
function findOpenIndex(tokens: EditorToken[], index: number): number {
  let openIndex = index - 1;
  while (openIndex >= 0 && tokens[openIndex].type !== 'open') {
    openIndex =
      (tokens[openIndex].type === 'close'
        ? findOpenIndex(tokens, openIndex)
        : openIndex) - 1;
  }
  return openIndex;
}

/** Returns where the monomial that ends at the cursor starts; with ±, the whole sum, as in the quadratic formula. */
function findOperandStart({tokens, cursorIndex}: EditorState): number {
  const {nodes} = parseRow(
    tokens.slice(0, cursorIndex),
    findOpenIndex(tokens, cursorIndex) + 1,
  );
  const characters = nodes
    .map(node =>
      node.type === 'symbol' ? node.text[0] : STRUCTURE_CHARACTERS[node.type],
    )
    .join('');
  return nodes[characters.search(OPERAND_PATTERN)]?.index ?? cursorIndex;
}

/**
 * A number just typed becomes the numerator, or the whole part of a mixed number.
 * At the end of a numerator, the key moves on to the denominator.
 */
function insertStructure(
  state: EditorState,
  structure: Structure,
): EditorState {
  const {tokens, cursorIndex} = state;
  if (structure === 'root' || structure === 'power') {
    return spliceTokens(
      state,
      cursorIndex,
      cursorIndex,
      createStructure(structure, [[]]),
      1,
    );
  }
  const enclosing = tokens[findOpenIndex(tokens, cursorIndex)];
  const isAtEndOfRoot =
    enclosing?.type === 'open' &&
    enclosing.structure === 'root' &&
    tokens[cursorIndex].type === 'close';
  if (isAtEndOfRoot && tokens[cursorIndex - 1] !== enclosing) {
    // "√3", then the fraction key, means √3 over something.
    return insertStructure({tokens, cursorIndex: cursorIndex + 1}, structure);
  }
  if (tokens[cursorIndex]?.type === 'separator') {
    return {tokens, cursorIndex: cursorIndex + 1};
  }
  const startIndex = findOperandStart(state);
  const operand = tokens.slice(startIndex, cursorIndex);
  const slots = structure === 'fraction' ? [operand, []] : [operand, [], []];
  return spliceTokens(
    state,
    startIndex,
    cursorIndex,
    createStructure(structure, slots),
    operand.length > 0 ? operand.length + 2 : 1,
  );
}

/** School exponents and radicands are numbers, so any other symbol at their end belongs after them. */
function getInsertionIndex(
  {tokens, cursorIndex}: EditorState,
  [first]: EditorToken[],
): number {
  const enclosing = tokens[findOpenIndex(tokens, cursorIndex)];
  if (
    first?.type !== 'symbol' ||
    enclosing?.type !== 'open' ||
    tokens[cursorIndex].type !== 'close' ||
    !/symbol|close/.test(tokens[cursorIndex - 1].type)
  ) {
    return cursorIndex;
  }
  const innerPattern =
    enclosing.structure === 'fraction' ? /^[\w.π]$/ : /^[\d.]$/;
  return innerPattern.test(first.text)
    ? cursorIndex
    : getInsertionIndex({tokens, cursorIndex: cursorIndex + 1}, [first]);
}

/** Deletes a symbol, or a structure that holds nothing past its first slot; otherwise steps back into it. */
function deleteBackward(state: EditorState): EditorState {
  const {tokens, cursorIndex} = state;
  const previous = tokens[cursorIndex - 1];
  if (!previous || previous.type === 'symbol') {
    return spliceTokens(state, Math.max(0, cursorIndex - 1), cursorIndex, []);
  }
  if (previous.type === 'close') {
    return deleteBackward({tokens, cursorIndex: cursorIndex - 1});
  }
  const openIndex = findOpenIndex(tokens, cursorIndex);
  const firstSlotEnd = parseRow(tokens, openIndex + 1).endIndex;
  const endIndex = tokens.findIndex(
    (token, index) => index >= firstSlotEnd && token.type !== 'separator',
  );
  if (tokens[endIndex].type !== 'close') {
    return {tokens, cursorIndex: cursorIndex - 1};
  }
  const firstSlot = tokens.slice(openIndex + 1, firstSlotEnd);
  return spliceTokens(
    state,
    openIndex,
    endIndex + 1,
    firstSlot,
    previous.type === 'open' ? 0 : firstSlot.length,
  );
}

export function applyEdit(state: EditorState, edit: Edit): EditorState {
  switch (edit.type) {
    case 'insert': {
      const index = getInsertionIndex(state, edit.tokens);
      return spliceTokens(state, index, index, edit.tokens);
    }
    case 'insertStructure':
      return insertStructure(state, edit.structure);
    case 'moveCursor':
      return {
        ...state,
        cursorIndex: Math.min(
          Math.max(state.cursorIndex + edit.offset, 0),
          state.tokens.length,
        ),
      };
    case 'deleteBackward':
      return deleteBackward(state);
  }
}
