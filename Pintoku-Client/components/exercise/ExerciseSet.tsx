import type {SimilarProblem, Unit} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useApiMutation} from '../../hooks/useApi';
import {useText} from '../../hooks/useText';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Screen from '../Screen';
import {StateView} from '../StateView';
import type {Step} from '../StepBar';
import StepScreen from '../StepScreen';
import Exercise from './Exercise';
import ExerciseSummary from './ExerciseSummary';

interface ExerciseSetProps {
  /** Markup, as is `summaryNote`. Both belong to the first set; later sets are practice. */
  initialTitle: string;
  initialProblems: SimilarProblem[];
  summaryNote?: string;
}

const STEP_COLORS = {
  correct: 'secondary',
  tried: 'accent',
  untried: 'border',
} as const;

function getProgress({correct, childAnswer, solution}: SimilarProblem) {
  if (correct) {
    return 'correct';
  }
  return childAnswer === null && solution === null ? 'untried' : 'tried';
}

/** A set of problems, one at a time, then the score and a new set on request. */
const ExerciseSet = ({
  initialTitle,
  initialProblems,
  summaryNote,
}: ExerciseSetProps) => {
  const t = useText('exercise');
  const navigation = useNavigation();
  const [problems, setProblems] = useState(initialProblems);
  const [problemIndex, setProblemIndex] = useState(() =>
    Math.max(
      0,
      problems.findIndex(problem => problem.solution === null),
    ),
  );
  const [prerequisiteUnit, setPrerequisiteUnit] = useState<Unit | null>(null);
  const [isFirstSet, setIsFirstSet] = useState(true);
  const practice = useApiMutation('createPracticeProblems', {
    onSuccess(response) {
      setProblems(response.problems);
      setProblemIndex(0);
      setIsFirstSet(false);
    },
  });
  const title = isFirstSet ? initialTitle : t('practiceTitle');
  const finishButton = (
    <Button
      variant="outline"
      icon="check"
      label={t('summary.finish')}
      onPress={navigation.goBack}
    />
  );

  if (problems.length === 0) {
    return (
      <Screen title={title} footer={finishButton}>
        <StateView mood="sorry" title={t('empty')} />
      </Screen>
    );
  }
  if (problemIndex === problems.length) {
    // A review mixes explanations; practice continues with one that is still unsolved.
    const {explanationId} =
      problems.find(({correct}) => !correct) ?? problems[0];
    return (
      <Screen
        title={title}
        footer={
          <>
            <ErrorNotice error={practice.error} />
            <Button
              icon="pencil-plus"
              label={t('summary.practiceMore')}
              isLoading={practice.isPending}
              onPress={() => practice.mutate({id: explanationId})}
            />
            {finishButton}
          </>
        }>
        <ExerciseSummary
          problems={problems}
          prerequisiteUnit={prerequisiteUnit}
        />
        {isFirstSet && summaryNote !== undefined && (
          <Notice message={summaryNote} />
        )}
      </Screen>
    );
  }

  const showNextProblem = () => setProblemIndex(problemIndex + 1);
  const updateProblem = (updated: SimilarProblem, unit: Unit | null) => {
    setProblems(current =>
      current.map(problem => (problem.id === updated.id ? updated : problem)),
    );
    setPrerequisiteUnit(current => unit ?? current);
  };
  const steps = problems.map((problem, index): Step => ({
    label: t(`steps.${getProgress(problem)}`, {number: index + 1}),
    color:
      STEP_COLORS[
        index === problemIndex && !problem.correct
          ? 'tried'
          : getProgress(problem)
      ],
  }));

  return (
    <StepScreen
      title={t('numberedTitle', {
        title,
        number: problemIndex + 1,
        problemCount: problems.length,
      })}
      headerAction={
        <IconButton
          variant="header"
          icon="skip-next"
          label={t('skip')}
          onPress={showNextProblem}
        />
      }
      stepBar={{steps, currentIndex: problemIndex, onSelect: setProblemIndex}}>
      <Exercise
        problem={problems[problemIndex]}
        onChange={updateProblem}
        nextButton={{
          icon: 'arrow-right',
          label: t(problemIndex + 1 < problems.length ? 'next' : 'showScore'),
          onPress: showNextProblem,
        }}
      />
    </StepScreen>
  );
};

export default ExerciseSet;
