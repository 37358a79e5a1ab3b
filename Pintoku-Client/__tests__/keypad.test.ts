import {keypadSchema} from '@pintoku/common';
import fc from 'fast-check';
import {applyEdit} from '../components/keypad/applyEdit';
import {
  formatEditorTokens,
  parseEditorTokens,
} from '../components/keypad/editorMarkup';
import {
  createEditorState,
  createSymbols,
  hasEmptySlot,
  parseRow,
} from '../components/keypad/editorState';
import {layOutKeypad} from '../components/keypad/keys';

const EDITS = {
  '/': {type: 'insertStructure', structure: 'fraction'},
  帯: {type: 'insertStructure', structure: 'mixedNumber'},
  '√': {type: 'insertStructure', structure: 'root'},
  '^': {type: 'insertStructure', structure: 'power'},
  '←': {type: 'moveCursor', offset: -1},
  '→': {type: 'moveCursor', offset: 1},
  '⌫': {type: 'deleteBackward'},
};

function pressKeys(keys, initialMarkup = '') {
  return Array.from(keys).reduce(
    (state, key) =>
      applyEdit(
        state,
        EDITS[key] ?? {type: 'insert', tokens: createSymbols(key)},
      ),
    createEditorState(parseEditorTokens(initialMarkup)),
  );
}

describe('applyEdit', () => {
  it.each([
    ['12.5', '12.5'],
    ['2/7', String.raw`$\frac{2}{7}$`],
    ['/2→7', String.raw`$\frac{2}{7}$`],
    ['/2/7', String.raw`$\frac{2}{7}$`],
    ['-3/5', String.raw`$-\frac{3}{5}$`],
    ['1/2+1/3', String.raw`$\frac{1}{2}+\frac{1}{3}$`],
    ['1/2,3', String.raw`$\frac{1}{2},3$`],
    ['2帯3→4', String.raw`$2\frac{3}{4}$`],
    ['帯2→3→4', String.raw`$2\frac{3}{4}$`],
    ['x^2+2x', '$x^{2}+2x$'],
    ['a^2b', '$a^{2}b$'],
    ['2√3+1', String.raw`$2\sqrt{3}+1$`],
    ['2√3/5', String.raw`$\frac{2\sqrt{3}}{5}$`],
    ['-3±√17/4', String.raw`$\frac{-3±\sqrt{17}}{4}$`],
    ['/-3±√17/4', String.raw`$\frac{-3±\sqrt{17}}{4}$`],
    ['/x+1/2', String.raw`$\frac{x+1}{2}$`],
    ['13←2', '123'],
    ['⌫←1→→2', '12'],
    ['12/7⌫⌫', '12'],
    ['12/7→⌫⌫⌫', '1'],
    ['2帯3→4⌫⌫⌫⌫', '2'],
    ['√5←⌫', '5'],
    ['1/2←⌫⌫3', String.raw`$\frac{3}{2}$`],
  ])('turns the keys %s into %s', (keys, expected) => {
    expect(formatEditorTokens(pressKeys(keys).tokens)).toBe(expected);
  });

  it('starts the cursor before a closing instruction', () => {
    expect(
      formatEditorTokens(pressKeys('⌫8', '$2x=6$を解きなさい。').tokens),
    ).toBe('2x=8を解きなさい。');
  });

  it('reports a structure that is not filled in', () => {
    expect(hasEmptySlot(pressKeys('2/').tokens)).toBe(true);
    expect(hasEmptySlot(pressKeys('2/3').tokens)).toBe(false);
  });

  it('keeps structures balanced and deletable after any keys', () => {
    const keySequences = fc.array(
      fc.constantFrom(...Object.keys(EDITS), ...'12x+±'),
      {maxLength: 30, size: 'max'},
    );
    fc.assert(
      fc.property(keySequences, keys => {
        const {tokens, cursorIndex} = pressKeys(keys);
        expect(parseRow(tokens).endIndex).toBe(tokens.length);
        expect(cursorIndex).toBeLessThanOrEqual(tokens.length);
        const clearingKeys =
          '→'.repeat(tokens.length) + '⌫'.repeat(tokens.length);
        expect(pressKeys([...keys, ...clearingKeys]).tokens).toEqual([]);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('parseEditorTokens', () => {
  it.each([
    [String.raw`$288\div 3$`, '288÷3'],
    [
      String.raw`$\left(\frac{1}{2}+\square \right)\times 4$`,
      String.raw`$(\frac{1}{2}+□)×4$`,
    ],
    [String.raw`$\{2-(3+4)\}^{2}$`, String.raw`$\{2-(3+4)\}^{2}$`],
    [String.raw`$\begin{cases}x+y=5 \\ x-y=1\end{cases}$`, 'x+y=5\nx-y=1'],
    [String.raw`$\begin{array}{r}38 \\ +47 \\ \hline\end{array}$`, '38+47'],
    [String.raw`$3\overline{)72}$`, '72÷3'],
    ['｜面積《めんせき》は１２cm²です。', '面積は12cm²です。'],
    [String.raw`$\frac{3}{4}$Lの水`, String.raw`$\frac{3}{4}$Lの水`],
    [String.raw`$0.\dot{2}\dot{7}$`, String.raw`$0.\dot{2}\dot{7}$`],
    [String.raw`$\sin x$`, 'sin x'],
  ])('makes %s editable as %s', (markup, expected) => {
    const tokens = parseEditorTokens(markup);
    expect(formatEditorTokens(tokens)).toBe(expected);
    expect(tokens.map(token => token.text).join('')).not.toMatch(/[\\$^]/);
  });
});

describe('layOutKeypad', () => {
  it('shows every key once, in at most six columns', () => {
    const keyNames = keypadSchema.shape.keys.element.options;
    fc.assert(
      fc.property(
        fc.subarray(keyNames),
        fc.subarray([...'xyab<>']),
        (keys, symbols) => {
          const {topRows, digitRows, sideColumns, bottomRow} = layOutKeypad({
            keys,
            symbols,
          });
          const allKeys = [
            ...topRows,
            ...digitRows,
            ...sideColumns,
            bottomRow,
          ].flat();
          const typingKeys = allKeys.filter(key =>
            key.edit.type.startsWith('insert'),
          );
          expect(typingKeys).toHaveLength(
            10 +
              keys.length +
              symbols.length +
              Number(keys.includes('brackets')),
          );
          expect(allKeys.filter(key => key.name === 'delete')).toHaveLength(1);
          expect(sideColumns.length).toBeLessThanOrEqual(3);
          expect(bottomRow.length).toBeLessThanOrEqual(3 + sideColumns.length);
        },
      ),
      {seed: 1},
    );
  });
});
