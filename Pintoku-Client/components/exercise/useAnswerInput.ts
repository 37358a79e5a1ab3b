import {stripRuby, type Keypad, type MarkingOutcome} from '@pintoku/common';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useText} from '../../hooks/useText';
import {useEditor} from '../keypad/useEditor';
import type {AnswerArea, Feedback} from '../slide/content';

export interface Attempt {
  childAnswer: string;
  outcome: MarkingOutcome;
  hint: string | null;
}

interface AnswerInputOptions {
  questionId: string;
  keypad: Keypad | null;
  lastAttempt: Attempt | null;
  isEditable: boolean;
  request: {isPending: boolean; error: Error | null};
  onSubmit: (childAnswer: string) => void;
}

const FEEDBACK_KINDS = {
  correct: 'correct',
  incorrect: 'incorrect',
  wrong_form: 'hint',
  unparsable: 'notice',
} as const;

/** The field or the choices of one question, and the feedback on the last answer to it. */
export function useAnswerInput({
  questionId,
  keypad,
  lastAttempt,
  isEditable,
  request,
  onSubmit,
}: AnswerInputOptions) {
  const t = useText('exercise');
  const errorMessage = useErrorMessage(request.error);
  const editor = useEditor(questionId, lastAttempt?.childAnswer ?? '');
  const outcome = lastAttempt?.outcome;
  const status =
    outcome === 'correct' || outcome === 'incorrect' ? outcome : undefined;
  const isUnchanged = editor.markup === editor.uneditedMarkup;

  const controls: Pick<AnswerArea, 'field' | 'choices'> = keypad?.choices.length
    ? {
        choices: keypad.choices.map(label => ({
          label,
          status:
            stripRuby(label) === lastAttempt?.childAnswer ? status : undefined,
          isDisabled: !isEditable || request.isPending,
          onPress: () => onSubmit(stripRuby(label)),
        })),
      }
    : {
        field: {
          label: t('answerField'),
          state: editor.state,
          unitLabel: keypad?.unitLabel,
          status: isUnchanged ? status : undefined,
          onMoveCursor: isEditable ? editor.moveCursor : undefined,
        },
      };
  // It is removed while marking, so that the same outcome visibly arrives again.
  const attemptFeedback: Feedback | null = request.isPending
    ? null
    : lastAttempt && {
        kind: FEEDBACK_KINDS[lastAttempt.outcome],
        title: t(`outcomes.${lastAttempt.outcome}`),
        text:
          outcome === 'correct'
            ? null
            : (lastAttempt.hint ??
              t(outcome === 'incorrect' ? 'defaultHint' : 'formatHint')),
      };

  return {
    controls,
    feedback: request.error
      ? ({
          kind: 'notice',
          title: t('requestFailed'),
          text: errorMessage,
        } satisfies Feedback)
      : attemptFeedback,
    applyEdit: editor.applyEdit,
    submitButton: {
      icon: 'check-bold',
      label: t('submit'),
      isDisabled: editor.markup === '',
      isLoading: request.isPending,
      onPress: () => onSubmit(editor.markup),
    } as const,
  };
}
