import {useApiMutation} from '../../hooks/useApi';
import {useSaveProgress} from '../../hooks/useExplanation';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useKeyedState} from '../../hooks/useKeyedState';
import {useText} from '../../hooks/useText';
import type {LocalSlide} from '../../storage/ExplanationStore';
import {useAnswerInput} from '../exercise/useAnswerInput';
import type {AnswerArea} from '../slide/content';

/** The □ of the last solution slide. The server marks it, so offline it is only shown. */
export function useBlank({id: slideId, explanationId, keypad}: LocalSlide) {
  const t = useText('player');
  const isOnline = useIsOnline();
  const saveProgress = useSaveProgress(explanationId);
  const [isKeypadOpen, setIsKeypadOpen] = useKeyedState(slideId, () => false);
  const marking = useApiMutation('markBlank', {
    onSuccess({correct}) {
      if (correct) {
        saveProgress({isBlankSolved: true});
        setIsKeypadOpen(false);
      }
    },
  });
  const isSolved = marking.data?.correct ?? false;
  const {controls, feedback, applyEdit, submitButton} = useAnswerInput({
    questionId: explanationId,
    keypad,
    lastAttempt: marking.data
      ? {
          ...marking.data,
          childAnswer: marking.variables.body?.childAnswer ?? '',
        }
      : null,
    isEditable: !isSolved,
    request: marking,
    onSubmit: childAnswer =>
      marking.mutate({id: explanationId, body: {childAnswer}}),
  });

  const isAnswering =
    isKeypadOpen || isSolved || (isOnline && controls.choices);
  const answerArea: AnswerArea | undefined =
    keypad && isAnswering
      ? {...controls, feedbacks: feedback ? [feedback] : []}
      : undefined;

  return {
    answerArea,
    isAwaitingAnswer: keypad !== null && isOnline && !isSolved,
    openAction:
      keypad && !answerArea && isOnline
        ? ({
            icon: 'edit',
            label: t('enterBlank'),
            onPress: () => setIsKeypadOpen(true),
          } as const)
        : undefined,
    visibleKeypad: isKeypadOpen ? keypad : null,
    closeKeypad: () => setIsKeypadOpen(false),
    applyEdit,
    submitButton,
  };
}
