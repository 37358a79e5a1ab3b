import type {ExplanationSummary} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../config/theme';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useText} from '../../hooks/useText';
import Button from '../Button';
import InfoBox from '../InfoBox';
import {layout} from '../layout';
import RubyText from '../RubyText';

const ProblemAsRead = ({explanation}: {explanation: ExplanationSummary}) => {
  const t = useText('generating');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const {id, isExample, problemText} = explanation;
  return (
    problemText !== '' && (
      <InfoBox style={styles.box}>
        <View style={[layout.row, styles.heading]}>
          <RubyText size="caption" color="textSecondary" style={layout.fill}>
            {t(isExample ? 'exampleProblem' : 'problemAsRead')}
          </RubyText>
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
        </View>
        <RubyText size={isCompact ? 15 : 'label'}>{problemText}</RubyText>
      </InfoBox>
    )
  );
};

export default ProblemAsRead;

const styles = StyleSheet.create({
  box: {gap: 0, paddingTop: 0},
  heading: {minHeight: sizes.touchTarget, marginBottom: -spacing.xs},
});
