import {GRADES, type Grade} from '@pintoku/common';
import {ScrollView} from 'react-native';
import {radii, sizes, spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import RubyText from '../RubyText';
import {getPlainText} from '../text/plainText';
import Touchable from '../Touchable';

interface GradeFilterProps {
  /** Undefined selects every grade. */
  selectedGrade: Grade | undefined;
  onChange(grade: Grade | undefined): void;
}

const GradeFilter = ({selectedGrade, onChange}: GradeFilterProps) => {
  const styles = useStyles();
  const t = useText('history');
  const tCommon = useText('common');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={getPlainText(t('gradeFilter'))}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {[undefined, ...GRADES].map(grade => {
        const label = grade ? tCommon(`grades.${grade}`) : t('allGrades');
        const isSelected = grade === selectedGrade;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(grade)}
            style={[styles.chip, isSelected && styles.selectedChip]}>
            <RubyText
              size={15}
              color={isSelected ? 'onBright' : 'textSecondary'}
              isBold>
              {label}
            </RubyText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

export default GradeFilter;

const useStyles = createStyles(colors => ({
  scrollView: {marginHorizontal: -spacing.xl},
  chips: {gap: 6, paddingHorizontal: spacing.xl},
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.secondary,
    backgroundColor: colors.secondary,
  },
}));
