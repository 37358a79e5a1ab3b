import {PLANS, type PlanId} from '@pintoku/common';
import {ActivityIndicator, View} from 'react-native';
import {spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import {createStyles, useTheme} from '../../hooks/useTheme';
import CardButton from '../CardButton';
import Icon from '../Icon';
import {layout} from '../layout';
import RubyText from '../RubyText';

interface PlanOptionProps {
  planId: PlanId;
  /** Undefined until the store has answered. */
  displayPrice: string | undefined;
  isPriceLoading: boolean;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect(): void;
}

const PlanOption = ({
  planId,
  displayPrice = '',
  isPriceLoading,
  isCurrent,
  isSelected,
  onSelect,
}: PlanOptionProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const t = useText('plans');
  const {plan, period, monthlyQuota} = PLANS[planId];
  const name = t(`names.${plan}`);
  const quota = t('quota', {monthlyQuota});
  const periodLabel = t(`periods.${period}`);
  return (
    <CardButton
      role="radio"
      aria-checked={isSelected}
      label={[
        name,
        periodLabel + displayPrice,
        quota,
        ...(isCurrent ? [t('current')] : []),
      ].join('、')}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'parentText' : 'textMuted'}
      />
      <View style={layout.fill}>
        <RubyText size={17} isBold>
          {name}
        </RubyText>
        <View style={styles.details}>
          <RubyText size="caption" color="textSecondary">
            {quota}
          </RubyText>
          {isCurrent && (
            <RubyText size="caption" color="parentText" isBold>
              {t('current')}
            </RubyText>
          )}
        </View>
      </View>
      <View style={styles.price}>
        {periodLabel !== '' && (
          <RubyText size={13} color="textSecondary">
            {periodLabel}
          </RubyText>
        )}
        {displayPrice === '' && isPriceLoading ? (
          <ActivityIndicator aria-hidden color={colors.parentText} />
        ) : (
          <RubyText size={19} color="parentText" isBold>
            {displayPrice || '−'}
          </RubyText>
        )}
      </View>
    </CardButton>
  );
};

export default PlanOption;

const useStyles = createStyles(colors => ({
  option: {
    borderWidth: 2,
    borderColor: colors.surface,
    paddingRight: spacing.lg,
  },
  selectedOption: {
    borderColor: colors.parentText,
    backgroundColor: colors.parentTint,
  },
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  price: {alignItems: 'flex-end'},
}));
