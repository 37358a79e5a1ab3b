import {
  isGradeAtLeast,
  MAX_PROBLEM_TEXT_LENGTH,
  type ExplanationDetail,
  type Keypad,
} from '@pintoku/common';
import {useState} from 'react';
import {View} from 'react-native';
import {useApiMutation} from '../../hooks/useApi';
import {useGenerationCallbacks} from '../../hooks/useExplanation';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useText} from '../../hooks/useText';
import type {Routes} from '../../navigation/routes';
import {useReadingLevel} from '../../screens/Contexts/ReadingLevelContext';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import DiscardGuard from '../form/DiscardGuard';
import {applyEdit, type Edit} from '../keypad/applyEdit';
import {formatEditorTokens, parseEditorTokens} from '../keypad/editorMarkup';
import {hasEmptySlot} from '../keypad/editorState';
import MathKeypad from '../keypad/MathKeypad';
import {useEditor} from '../keypad/useEditor';
import {layout} from '../layout';
import Screen from '../Screen';
import {documentLayout} from '../slide/documentLayout';
import DocumentView from '../slide/DocumentView';
import TextComposer from '../TextComposer';
import EnlargeablePhoto from './EnlargeablePhoto';

interface ProblemEditorProps {
  explanation: ExplanationDetail;
  imageId: string;
  mode: Routes['Correction']['mode'];
}

const ARITHMETIC_KEYS: Keypad['keys'] = [
  'decimalPoint',
  'plus',
  'minus',
  'equals',
  'times',
  'divide',
  'fraction',
];
const ARITHMETIC_KEYPAD = {
  keys: [...ARITHMETIC_KEYS, 'brackets'],
  symbols: ['□', ':'],
} satisfies Partial<Keypad>;
const ALGEBRA_KEYPAD = {
  keys: [...ARITHMETIC_KEYS, 'power', 'root', 'brackets'],
  symbols: ['x', 'y', 'a', 'b', ':', '\n'],
} satisfies Partial<Keypad>;
const ALGEBRA_PATTERN = /[xy^]|\\sqrt/;

const ProblemEditor = ({explanation, imageId, mode}: ProblemEditorProps) => {
  const t = useText('correction');
  const isOnline = useIsOnline();
  const {grade} = useReadingLevel();
  const {id, status, problemText, hasFreeCorrection} = explanation;
  // A photo without math may have been read as any text at all.
  const task =
    mode === 'edit' &&
    (problemText === '' || explanation.failureReason === 'no_math')
      ? 'type'
      : mode;
  const editor = useEditor(id, task === 'edit' ? problemText : '');
  /** The text in the system keyboard's field; null while the math keypad shows. */
  const [words, setWords] = useState<string | null>(null);
  const creation = useApiMutation(
    'createExplanation',
    useGenerationCallbacks(),
  );

  const wordInsertion: Edit = {
    type: 'insert',
    tokens: parseEditorTokens(words ?? ''),
  };
  const {tokens} = applyEdit(editor.state, wordInsertion);
  const markup = formatEditorTokens(tokens);
  const isChanged = markup !== editor.uneditedMarkup;
  const isTooLong = Array.from(markup).length > MAX_PROBLEM_TEXT_LENGTH;
  const canSend =
    isOnline &&
    markup !== '' &&
    !isTooLong &&
    !hasEmptySlot(tokens) &&
    (isChanged || status === 'rejected');

  const insertWords = () => {
    editor.applyEdit(wordInsertion);
    setWords(null);
  };
  const getNote = () => {
    if (isTooLong) {
      return t('tooLong');
    }
    if (status === 'ready' && isChanged) {
      return t(hasFreeCorrection ? 'isFree' : 'usesQuota');
    }
    return t(`${task}.instruction`);
  };

  return (
    <Screen title={t(`${task}.title`)} bodyLayout="edgeToEdge">
      <View style={documentLayout.above}>
        <EnlargeablePhoto explanation={explanation} />
      </View>
      <DocumentView
        label={t('field')}
        content={{
          view: 'editor',
          note: getNote(),
          field: {
            label: t('field'),
            state: editor.state,
            onMoveCursor: editor.moveCursor,
          },
        }}
      />
      <View style={documentLayout.below}>
        <ErrorNotice error={creation.error} />
        {words === null ? (
          <MathKeypad
            keypad={
              isGradeAtLeast(grade, 'E6') ||
              ALGEBRA_PATTERN.test(editor.uneditedMarkup)
                ? ALGEBRA_KEYPAD
                : ARITHMETIC_KEYPAD
            }
            onEdit={editor.applyEdit}
          />
        ) : (
          <TextComposer
            autoFocus
            label={t('wordsField')}
            submitLabel={t('insertWords')}
            submitIcon="arrow-up"
            maxLength={MAX_PROBLEM_TEXT_LENGTH}
            onChangeText={setWords}
            onSubmit={insertWords}
          />
        )}
        <View style={layout.row}>
          <Button
            variant="neutral"
            {...(words === null
              ? {
                  icon: 'keyboard-outline',
                  label: t('showKeyboard'),
                  onPress: () => setWords(''),
                }
              : {
                  icon: 'dialpad',
                  label: t('showKeypad'),
                  onPress: insertWords,
                })}
            style={documentLayout.sideButton}
          />
          <Button
            icon="send"
            label={t('send')}
            isDisabled={!canSend}
            isLoading={creation.isPending}
            onPress={() =>
              creation.mutate({
                body: {imageId, problemText: markup, correctedId: id},
              })
            }
            style={documentLayout.mainButton}
          />
        </View>
      </View>
      <DiscardGuard
        hasUnsavedInput={isChanged && (creation.isIdle || creation.isError)}
      />
    </Screen>
  );
};

export default ProblemEditor;
