import type {Unit} from '@pintoku/common';
import {StackActions, useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {radii, spacing} from '../../config/theme';
import {useApiMutation} from '../../hooks/useApi';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import {useAccount} from '../../screens/Contexts/AccountContext';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import {layout} from '../layout';
import RubyText from '../RubyText';

const ACTIONS = [
  {
    label: 'watchExample',
    icon: 'play-circle',
    variant: 'secondary',
    destination: 'Player',
  },
  {
    label: 'practice',
    icon: 'pencil',
    variant: 'accent',
    destination: 'SimilarProblems',
  },
] as const;

/** A curriculum unit with its narrated worked example and its practice. Neither uses quota. */
const UnitCard = ({unit}: {unit: Unit}) => {
  const styles = useStyles();
  const t = useText('generating');
  const tCommon = useText('common');
  const navigation = useNavigation();
  const {activeProfile} = useAccount();
  const creation = useApiMutation('createExample');

  const openExample = (destination: (typeof ACTIONS)[number]['destination']) =>
    creation.mutate(
      {body: {profileId: activeProfile.id, unitId: unit.id}},
      {
        onSuccess: ({explanation: {id: explanationId, status}}) =>
          navigation.dispatch(
            status === 'ready'
              ? StackActions.push(destination, {explanationId})
              : StackActions.push('Generating', {explanationId, destination}),
          ),
      },
    );

  return (
    <Card>
      <View style={layout.row}>
        <RubyText size="label" isBold style={layout.fill}>
          {unit.topic}
        </RubyText>
        <View style={styles.grade}>
          <RubyText size="caption" isBold>
            {tCommon(`grades.${unit.grade}`)}
          </RubyText>
        </View>
      </View>
      <RubyText color="textSecondary">{unit.exampleText}</RubyText>
      <ErrorNotice error={creation.error} />
      <View style={layout.buttonRow}>
        {ACTIONS.map(({label, destination, ...buttonProps}) => (
          <Button
            {...buttonProps}
            key={label}
            label={t(label)}
            isDisabled={creation.isPending}
            onPress={() => openExample(destination)}
            style={layout.rowButton}
          />
        ))}
      </View>
    </Card>
  );
};

export default UnitCard;

const useStyles = createStyles(colors => ({
  grade: {
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.pastelBlue,
  },
}));
