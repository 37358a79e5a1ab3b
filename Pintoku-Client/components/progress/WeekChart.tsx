import type {LearningProgress} from '@pintoku/common';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {View} from 'react-native';
import {radii, spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import {createStyles, useTheme} from '../../hooks/useTheme';
import {layout} from '../layout';
import RubyText from '../RubyText';
import type {Activity} from './activity';

/** From the bottom of a bar. */
const SERIES = [
  {
    name: 'explanations',
    color: 'parent',
    getCount: (day: Activity) => day.explanationCount,
  },
  {
    name: 'accuracy',
    color: 'secondary',
    getCount: (day: Activity) => day.firstTryCorrectCount,
  },
  {
    name: 'missed',
    color: 'accent',
    getCount: (day: Activity) => day.problemCount - day.firstTryCorrectCount,
  },
] as const;

const MAX_BAR_HEIGHT = 110;
/** A quiet week must not look like a busy one. */
const MIN_AXIS_COUNT = 6;

const getTotalCount = (day: Activity) =>
  day.explanationCount + day.problemCount;

/** One stacked bar a day, with its legend. */
const WeekChart = ({days}: Pick<LearningProgress, 'days'>) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const t = useText('progress');
  const maxCount = Math.max(...days.map(getTotalCount));
  const heightPerCount = MAX_BAR_HEIGHT / Math.max(maxCount, MIN_AXIS_COUNT);
  return (
    <>
      <View style={styles.days}>
        {days.map(day => {
          const date = parseISO(day.date);
          const totalCount = getTotalCount(day);
          return (
            <View
              key={day.date}
              accessible
              role="img"
              aria-label={t('week.day', {
                ...day,
                date: lightFormat(date, t('week.dateFormat')),
              })}
              style={layout.fill}>
              <View style={styles.plot}>
                {totalCount > 0 && (
                  <RubyText size={13} color="textSecondary" isBold>
                    {String(totalCount)}
                  </RubyText>
                )}
                <View
                  style={[styles.bar, {height: totalCount * heightPerCount}]}>
                  {SERIES.filter(({getCount}) => getCount(day) > 0).map(
                    ({name, color, getCount}) => (
                      <View
                        key={name}
                        style={{
                          flex: getCount(day),
                          backgroundColor: colors[color],
                        }}
                      />
                    ),
                  )}
                </View>
              </View>
              <RubyText size="caption" color="textSecondary" isBold isCentered>
                {t('week.weekdays')[date.getDay()]}
              </RubyText>
              <RubyText size={12} color="textMuted" isCentered>
                {String(date.getDate())}
              </RubyText>
            </View>
          );
        })}
        {maxCount === 0 && (
          <RubyText
            size={15}
            color="textMuted"
            isCentered
            style={styles.emptyLabel}>
            {t('week.empty')}
          </RubyText>
        )}
      </View>
      <View aria-hidden style={styles.legend}>
        {SERIES.map(({name, color}) => (
          <View key={name} style={styles.legendEntry}>
            <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
            <RubyText size={13} color="textSecondary">
              {t(`week.${name}`)}
            </RubyText>
          </View>
        ))}
      </View>
    </>
  );
};

export default WeekChart;

const useStyles = createStyles(colors => ({
  days: {flexDirection: 'row', alignItems: 'flex-end'},
  plot: {
    minHeight: MAX_BAR_HEIGHT + 24,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  bar: {
    width: '60%',
    maxWidth: 36,
    flexDirection: 'column-reverse',
    gap: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
  },
  emptyLabel: {position: 'absolute', top: MAX_BAR_HEIGHT / 2, width: '100%'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  legendEntry: {...layout.row, gap: spacing.xs},
  swatch: {width: 11, height: 11, borderRadius: radii.round},
}));
