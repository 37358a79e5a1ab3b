import type {ExplanationSummary} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useText} from '../../hooks/useText';
import Button from '../Button';
import InfoBox from '../InfoBox';
import {layout} from '../layout';
import RubyText from '../RubyText';

const ProblemAsRead = ({explanation}: {explanation: ExplanationSummary}) => {
  const t = useText('generating');
  const navigation = useNavigation();
  const {id, isExample, problemText} = explanation;
  return (
    problemText !== '' && (
      <InfoBox style={layout.row}>
        <View style={layout.fill}>
          <RubyText size="caption" color="textSecondary">
            {t(isExample ? 'exampleProblem' : 'problemAsRead')}
          </RubyText>
          <RubyText size="label">{problemText}</RubyText>
        </View>
        {!isExample && (
          <Button
            variant="link"
            label={t('correct')}
            onPress={() =>
              navigation.navigate('Correction', {
                explanationId: id,
                mode: 'edit',
              })
            }
          />
        )}
      </InfoBox>
    )
  );
};

export default ProblemAsRead;
