import {stripRuby, type Keypad} from '@pintoku/common';
import type keypadStrings from '../../locales/keypad';
import type {IconName} from '../Icon';
import type {Edit} from './applyEdit';
import type {Structure} from './editorState';

type KeyName = keyof (typeof keypadStrings)['keys'];

export interface Key {
  edit: Edit;
  /** The string of its accessible name; the default is `face`. */
  name?: KeyName;
  /** Markup. Without it or an icon, the key shows its name. */
  face?: string;
  icon?: IconName;
}

interface KeypadLayout {
  topRows: Key[][];
  digitRows: Key[][];
  /** Beside the three rows of digits. */
  sideColumns: Key[][];
  /** Its first key, 0, takes the spare width. */
  bottomRow: Key[];
}

const DIGIT_COLUMN_COUNT = 3;
const SIDE_COLUMN_LENGTH = 3;
/** Six columns of 44 px fill a 320 px screen. */
const MAX_SIDE_COLUMN_COUNT = 3;

function createSymbolKey(markup: string, name?: KeyName, face = markup): Key {
  return {
    name,
    face,
    edit: {type: 'insert', tokens: [{type: 'symbol', text: stripRuby(markup)}]},
  };
}

function createStructureKey(structure: Structure): Key {
  return {name: structure, edit: {type: 'insertStructure', structure}};
}

const DELETE_KEY: Key = {
  name: 'delete',
  icon: 'backspace-outline',
  edit: {type: 'deleteBackward'},
};
const CURSOR_KEYS: Key[] = [
  {name: 'left', icon: 'arrow-left', edit: {type: 'moveCursor', offset: -1}},
  {name: 'right', icon: 'arrow-right', edit: {type: 'moveCursor', offset: 1}},
];
const DECIMAL_POINT_KEY = createSymbolKey('.', 'decimalPoint');

const KEYS: Record<Keypad['keys'][number], Key[]> = {
  decimalPoint: [DECIMAL_POINT_KEY],
  fraction: [createStructureKey('fraction')],
  mixedNumber: [createStructureKey('mixedNumber')],
  power: [createStructureKey('power')],
  root: [createStructureKey('root')],
  remainder: [createSymbolKey('あまり')],
  plus: [createSymbolKey('+', 'plus', '＋')],
  minus: [createSymbolKey('-', 'minus', '－')],
  plusMinus: [createSymbolKey('±', 'plusMinus')],
  times: [createSymbolKey('×', 'times')],
  divide: [createSymbolKey('÷', 'divide')],
  equals: [createSymbolKey('=', 'equals', '＝')],
  brackets: [
    createSymbolKey('(', 'openBracket'),
    createSymbolKey(')', 'closeBracket'),
  ],
  pi: [createSymbolKey('π', 'pi')],
  colon: [createSymbolKey(':', 'colon')],
  // Without the space, "7,700" would be one number.
  comma: [createSymbolKey(', ', 'comma', ',')],
};
const LINE_BREAK_KEY: Key = {
  ...createSymbolKey('\n', 'lineBreak'),
  icon: 'keyboard-return',
};

function splitIntoChunks(keys: Key[], size: number): Key[][] {
  return Array.from({length: Math.ceil(keys.length / size)}, (_, index) =>
    keys.slice(index * size, (index + 1) * size),
  );
}

/** Arranges the digits and `keypad`'s keys in as few columns as hold them. */
export function layOutKeypad(
  keypad: Pick<Keypad, 'keys' | 'symbols'>,
): KeypadLayout {
  const digitRows = ['789', '456', '123'].map(digits =>
    Array.from(digits, digit => createSymbolKey(digit)),
  );
  const zeroKey = createSymbolKey('0');
  const extraKeys = [
    ...keypad.keys.flatMap(name => KEYS[name] ?? []),
    ...keypad.symbols.map(symbol =>
      symbol === '\n' ? LINE_BREAK_KEY : createSymbolKey(symbol),
    ),
  ];
  if (extraKeys.length <= 1 && extraKeys[0]?.edit.type !== 'insertStructure') {
    return {
      topRows: [],
      digitRows,
      sideColumns: [],
      bottomRow: [zeroKey, ...extraKeys, DELETE_KEY],
    };
  }

  const pointKeys = extraKeys.filter(key => key === DECIMAL_POINT_KEY);
  const queue = extraKeys.filter(key => key !== DECIMAL_POINT_KEY);
  // Each side column also adds a cell to the bottom row.
  const sideColumnCount = Math.min(
    Math.ceil((extraKeys.length + 1) / (SIDE_COLUMN_LENGTH + 1)),
    MAX_SIDE_COLUMN_COUNT,
  );
  const innerKeys = queue.splice(0, (sideColumnCount - 1) * SIDE_COLUMN_LENGTH);
  const sideColumns = [
    ...splitIntoChunks(innerKeys, SIDE_COLUMN_LENGTH),
    [DELETE_KEY, ...queue.splice(0, SIDE_COLUMN_LENGTH - 1)],
  ];
  const bottomRow = [
    zeroKey,
    ...pointKeys,
    ...queue.splice(0, sideColumnCount - pointKeys.length),
    ...CURSOR_KEYS,
  ];
  return {
    topRows: splitIntoChunks(queue, DIGIT_COLUMN_COUNT + sideColumnCount),
    digitRows,
    sideColumns,
    bottomRow,
  };
}
