import {PROGRESS_PERIOD_DAYS, type LearningProgress} from '@pintoku/common';
import {View} from 'react-native';
import {useText} from '../../hooks/useText';
import Card from '../Card';
import InfoBox from '../InfoBox';
import {layout} from '../layout';
import RubyText from '../RubyText';

const MistakesCard = ({
  recurringMistakes,
}: Pick<LearningProgress, 'recurringMistakes'>) => {
  const t = useText('progress');
  return (
    <Card
      title={t('mistakes.title')}
      description={
        recurringMistakes.length > 0
          ? t('mistakes.description', {dayCount: PROGRESS_PERIOD_DAYS})
          : t('mistakes.none')
      }>
      {recurringMistakes.map(({name, unit, problemCount}) => (
        <InfoBox
          key={unit.id + name}
          accessible
          testID="recurring-mistake"
          tone="warning"
          style={layout.row}>
          <View style={layout.fill}>
            <RubyText size={15} isBold>
              {name}
            </RubyText>
            <RubyText size={13} color="textSecondary">
              {unit.topic}
            </RubyText>
          </View>
          <RubyText color="accentStrong" isBold>
            {t('problemCount', {problemCount})}
          </RubyText>
        </InfoBox>
      ))}
    </Card>
  );
};

export default MistakesCard;
