import type {SimilarProblem, Unit} from '@pintoku/common';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import UnitCard from '../generation/UnitCard';
import Icon from '../Icon';
import RubyText from '../RubyText';
import {StateView} from '../StateView';

interface ExerciseSummaryProps {
  problems: SimilarProblem[];
  prerequisiteUnit: Unit | null;
}

const ExerciseSummary = ({
  problems,
  prerequisiteUnit,
}: ExerciseSummaryProps) => {
  const t = useText('exercise');
  const correctCount = problems.filter(problem => problem.correct).length;
  return (
    <>
      <StateView
        title={t(
          correctCount === problems.length
            ? 'summary.allCorrect'
            : 'summary.finished',
        )}
        message={t(correctCount > 0 ? 'summary.score' : 'summary.noneCorrect', {
          correctCount,
          problemCount: problems.length,
        })}>
        <View style={styles.stars}>
          {problems.map(({id, correct}) => (
            <Icon
              key={id}
              name="star"
              size={56}
              color={correct ? 'accent' : 'border'}
            />
          ))}
        </View>
      </StateView>
      {prerequisiteUnit && (
        <>
          <RubyText role="heading" size="label" isBold>
            {t('summary.prerequisite')}
          </RubyText>
          <UnitCard unit={prerequisiteUnit} />
        </>
      )}
    </>
  );
};

export default ExerciseSummary;

const styles = StyleSheet.create({
  stars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
