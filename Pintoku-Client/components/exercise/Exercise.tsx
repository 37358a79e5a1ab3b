import type {SimilarProblem, Unit} from '@pintoku/common';
import {useEffect} from 'react';
import {View} from 'react-native';
import {QUERY_KEYS} from '../../api/queries';
import {useApiMutation} from '../../hooks/useApi';
import {useKeyedState} from '../../hooks/useKeyedState';
import {useReadAloud} from '../../hooks/useReadAloud';
import {useText} from '../../hooks/useText';
import {useSession} from '../../screens/Contexts/SessionContext';
import Button, {type ButtonProps} from '../Button';
import MathKeypad from '../keypad/MathKeypad';
import {layout} from '../layout';
import type {Feedback} from '../slide/content';
import {documentLayout} from '../slide/documentLayout';
import DocumentView from '../slide/DocumentView';
import {useAnswerInput, type Attempt} from './useAnswerInput';

interface ExerciseProps {
  /** Pass the next problem to the same element, without a `key`, so that the web view stays loaded. */
  problem: SimilarProblem;
  /** Reports `problem` after an answer or a reveal; `prerequisiteUnit` comes after repeated misses. */
  onChange: (problem: SimilarProblem, prerequisiteUnit: Unit | null) => void;
  /** Replaces the keypad once the problem is solved or revealed. */
  nextButton: ButtonProps;
}

function getSavedAttempt({
  childAnswer,
  correct,
  hint,
}: SimilarProblem): Attempt | null {
  return childAnswer === null
    ? null
    : {childAnswer, outcome: correct ? 'correct' : 'incorrect', hint};
}

/** One similar, practice or review problem with its keypad. It fills an `edgeToEdge` Screen. */
const Exercise = ({problem, onChange, nextButton}: ExerciseProps) => {
  const t = useText('exercise');
  const {queryClient} = useSession();
  const {id, keypad, solution, answer} = problem;
  const isFinished = solution !== null;
  const {createReadAloudAction, stopReading, sound} = useReadAloud(
    problem.explanationId,
  );
  const [isHintRequested, setIsHintRequested] = useKeyedState(id, () => false);
  useEffect(() => stopReading, [id, isFinished, stopReading]);

  const marking = useApiMutation('answerProblem', {
    onSuccess(response) {
      onChange(response.problem, response.prerequisiteUnit);
      queryClient.invalidateQueries({queryKey: QUERY_KEYS.history});
    },
  });
  const reveal = useApiMutation('revealSolution', {
    onSuccess: response => onChange(response.problem, null),
  });
  const latestRequest =
    reveal.submittedAt > marking.submittedAt ? reveal : marking;
  const lastAttempt =
    marking.data?.problem.id === id
      ? {
          ...marking.data,
          childAnswer: marking.variables?.body?.childAnswer ?? '',
        }
      : getSavedAttempt(problem);
  const {controls, feedback, applyEdit, submitButton} = useAnswerInput({
    questionId: id,
    keypad,
    lastAttempt,
    isEditable: !isFinished,
    request:
      latestRequest.variables?.id === id
        ? latestRequest
        : {isPending: false, error: null},
    onSubmit: childAnswer => marking.mutate({id, body: {childAnswer}}),
  });

  const listFeedbacks = (): Feedback[] => {
    if (isFinished) {
      const solutionFeedback: Feedback = {
        kind: 'solution',
        title: t('solution'),
        result: t('answerLine', {answer}),
        text: solution,
        readAloud: problem.solutionAudioUrl
          ? createReadAloudAction(problem.solutionAudioUrl)
          : undefined,
      };
      return feedback?.kind === 'correct'
        ? [feedback, solutionFeedback]
        : [solutionFeedback];
    }
    const advice: Feedback = feedback ?? {
      kind: 'hint',
      title: t('hint'),
      text: problem.hint,
    };
    return feedback || isHintRequested
      ? [
          {
            ...advice,
            readAloud:
              advice.text === problem.hint
                ? createReadAloudAction(problem.hintAudioUrl)
                : undefined,
            actions: [
              {
                icon: 'solution',
                label: t('reveal'),
                onPress: () => reveal.mutate({id}),
              },
            ],
          },
        ]
      : [];
  };

  return (
    <>
      <DocumentView
        label={t('problem')}
        content={{
          view: 'exercise',
          prompt: problem.prompt,
          readAloud: createReadAloudAction(problem.promptAudioUrl),
          answerArea: {
            ...(isFinished && !lastAttempt ? {} : controls),
            feedbacks: listFeedbacks(),
          },
        }}
      />
      <View style={documentLayout.below}>
        {isFinished ? (
          <Button {...nextButton} />
        ) : (
          <>
            {controls.field && (
              <MathKeypad keypad={keypad} onEdit={applyEdit} />
            )}
            <View style={layout.row}>
              {!lastAttempt && !isHintRequested && (
                <Button
                  variant="accent"
                  icon="lightbulb-on"
                  label={t('hint')}
                  onPress={() => setIsHintRequested(true)}
                  style={documentLayout.sideButton}
                />
              )}
              {controls.field && (
                <Button {...submitButton} style={documentLayout.mainButton} />
              )}
            </View>
          </>
        )}
      </View>
      {sound}
    </>
  );
};

export default Exercise;
