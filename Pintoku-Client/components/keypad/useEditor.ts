import {useKeyedState} from '../../hooks/useKeyedState';
import {applyEdit, type Edit} from './applyEdit';
import {formatEditorTokens, parseEditorTokens} from './editorMarkup';
import {createEditorState} from './editorState';

/** The text of a keypad field. It returns to `initialMarkup` when `resetKey` changes. */
export function useEditor(resetKey: string, initialMarkup: string) {
  const [state, setState] = useKeyedState(resetKey, () =>
    createEditorState(parseEditorTokens(initialMarkup)),
  );
  return {
    state,
    markup: formatEditorTokens(state.tokens),
    applyEdit: (edit: Edit) => setState(current => applyEdit(current, edit)),
    moveCursor: (cursorIndex: number) =>
      setState(current =>
        applyEdit(current, {
          type: 'moveCursor',
          offset: cursorIndex - current.cursorIndex,
        }),
      ),
  };
}
