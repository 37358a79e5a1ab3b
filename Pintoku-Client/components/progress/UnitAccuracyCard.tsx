import {
  PROGRESS_PERIOD_DAYS,
  WEAK_ACCURACY,
  type LearningProgress,
} from '@pintoku/common';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import Button from '../Button';
import Card from '../Card';
import {layout} from '../layout';
import ProgressBar from '../ProgressBar';
import RubyText from '../RubyText';
import {getAccuracyPercent} from './activity';

const COLLAPSED_UNIT_COUNT = 5;

const UnitAccuracyCard = ({units}: Pick<LearningProgress, 'units'>) => {
  const t = useText('progress');
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_UNIT_COUNT);
  const answeredUnits = units.filter(({problemCount}) => problemCount > 0);
  return (
    <Card
      title={t('units.title')}
      description={
        answeredUnits.length > 0
          ? t('units.description', {dayCount: PROGRESS_PERIOD_DAYS})
          : t('units.none')
      }>
      {answeredUnits.slice(0, visibleCount).map(({unit, ...activity}) => {
        const percent = getAccuracyPercent(activity);
        const isWeak = percent / 100 < WEAK_ACCURACY;
        return (
          <View
            key={unit.id}
            accessible
            testID="unit-accuracy"
            style={styles.unit}>
            <View style={styles.labels}>
              <View style={layout.fill}>
                <RubyText size={15} isBold>
                  {unit.topic}
                </RubyText>
                <RubyText size={13} color="textMuted">
                  {t('units.score', activity)}
                </RubyText>
              </View>
              <RubyText
                size="label"
                color={isWeak ? 'accentStrong' : 'secondaryStrong'}
                isBold>
                {`${percent}%`}
              </RubyText>
            </View>
            <ProgressBar
              fraction={percent / 100}
              color={isWeak ? 'accent' : 'secondary'}
            />
          </View>
        );
      })}
      {answeredUnits.length > visibleCount && (
        <Button
          variant="parentLink"
          icon="chevron-down"
          label={t('units.showAll', {unitCount: answeredUnits.length})}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </Card>
  );
};

export default UnitAccuracyCard;

const styles = StyleSheet.create({
  unit: {gap: spacing.xs},
  labels: {...layout.row, alignItems: 'flex-end'},
});
