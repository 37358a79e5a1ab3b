import {useState} from 'react';
import {applyEdit, type Edit} from './applyEdit';
import {formatEditorTokens, parseEditorTokens} from './editorMarkup';
import {createEditorState, type EditorState} from './editorState';

/** The text of a keypad field. Each `fieldId` keeps its own draft, which starts as `initialMarkup`. */
export function useEditor(fieldId: string, initialMarkup: string) {
  const [drafts, setDrafts] = useState<Record<string, EditorState>>({});
  const initialTokens = parseEditorTokens(initialMarkup);
  const getDraft = (source: typeof drafts) =>
    source[fieldId] ?? createEditorState(initialTokens);
  const editDraft = (getEdit: (draft: EditorState) => Edit) =>
    setDrafts(current => {
      const draft = getDraft(current);
      return {...current, [fieldId]: applyEdit(draft, getEdit(draft))};
    });
  const state = getDraft(drafts);
  return {
    state,
    markup: formatEditorTokens(state.tokens),
    /** What `markup` is before any edit. */
    uneditedMarkup: formatEditorTokens(initialTokens),
    applyEdit: (edit: Edit) => editDraft(() => edit),
    moveCursor: (cursorIndex: number) =>
      editDraft(draft => ({
        type: 'moveCursor',
        offset: cursorIndex - draft.cursorIndex,
      })),
  };
}
