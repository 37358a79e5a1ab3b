import type {LearningProgress} from '@pintoku/common';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {View} from 'react-native';
import {maxFontScales, radii, spacing} from '../../config/theme';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import Card from '../Card';
import IconButton from '../IconButton';
import {layout} from '../layout';
import RubyText from '../RubyText';
import {getAccuracyPercent, sumActivity} from './activity';
import WeekChart from './WeekChart';

interface StatisticProps {
  label: string;
  /** Null when there is nothing to measure. */
  value: number | null;
  unit: string;
}

const Statistic = ({label, value, unit}: StatisticProps) => {
  const styles = useStyles();
  return (
    <View accessible testID="statistic" style={styles.statistic}>
      <RubyText
        size={13}
        maxFontScale={maxFontScales.label}
        color="textSecondary"
        isCentered>
        {label}
      </RubyText>
      <View style={styles.value}>
        <RubyText size={24} color="parentText" isBold>
          {String(value ?? '−')}
        </RubyText>
        {value !== null && (
          <RubyText size={13} color="parentText" isBold>
            {unit}
          </RubyText>
        )}
      </View>
    </View>
  );
};

interface WeekCardProps extends Pick<LearningProgress, 'days'> {
  weeksAgo: number;
  /** `days` is still that of the week shown before. */
  isLoading: boolean;
  onChangeWeek(weeksAgo: number): void;
}

const WeekCard = ({days, weeksAgo, isLoading, onChangeWeek}: WeekCardProps) => {
  const styles = useStyles();
  const t = useText('progress');
  const isOnline = useIsOnline();
  const total = sumActivity(days);
  const dateRange = [days[0], days[days.length - 1]]
    .map(({date}) => lightFormat(parseISO(date), t('week.dateFormat')))
    .join('〜');
  return (
    <Card aria-busy={isLoading} style={isLoading && styles.loading}>
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('week.previous')}
          isDisabled={!isOnline}
          onPress={() => onChangeWeek(weeksAgo + 1)}
        />
        <View aria-live="polite" style={layout.fill}>
          <RubyText role="heading" size="label" isBold isCentered>
            {weeksAgo === 0 ? t('week.current') : t('week.past', {weeksAgo})}
          </RubyText>
          <RubyText size={13} color="textMuted" isCentered>
            {dateRange}
          </RubyText>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('week.next')}
          isDisabled={weeksAgo === 0}
          onPress={() => onChangeWeek(weeksAgo - 1)}
        />
      </View>
      <View style={styles.statistics}>
        <Statistic
          label={t('week.explanations')}
          value={total.explanationCount}
          unit={t('week.explanationUnit')}
        />
        <Statistic
          label={t('week.problems')}
          value={total.problemCount}
          unit={t('week.problemUnit')}
        />
        <Statistic
          label={t('week.accuracy')}
          value={total.problemCount > 0 ? getAccuracyPercent(total) : null}
          unit="%"
        />
      </View>
      <WeekChart days={days} />
    </Card>
  );
};

export default WeekCard;

const useStyles = createStyles(colors => ({
  loading: {opacity: 0.6},
  statistics: {flexDirection: 'row', gap: 6},
  statistic: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.parentTint,
  },
  value: {flexDirection: 'row', alignItems: 'baseline', gap: 2},
}));
