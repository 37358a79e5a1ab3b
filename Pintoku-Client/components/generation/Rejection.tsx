import {
  isEarlyGrade,
  type ExplanationDetail,
  type RejectionReason,
} from '@pintoku/common';
import {StackActions, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useText} from '../../hooks/useText';
import {useReadingLevel} from '../../screens/Contexts/ReadingLevelContext';
import Button, {type ButtonProps} from '../Button';
import ProblemPhoto from '../ProblemPhoto';
import ReadAloudButton from '../ReadAloudButton';
import RubyText from '../RubyText';
import Screen from '../Screen';
import OutcomeMessage from './OutcomeMessage';
import ProblemAsRead from './ProblemAsRead';
import ProblemChoices from './ProblemChoices';
import UnitCard from './UnitCard';

type ActionName =
  | 'retake'
  | 'takeAnother'
  | 'typeProblem'
  | 'typeExpression'
  | 'noneOfThese'
  | 'home';

/** `main` stays at the bottom; where the content offers the next step, there is none. */
const NEXT_STEPS: Record<
  RejectionReason,
  {main?: ActionName; others: ActionName[]}
> = {
  no_math: {main: 'retake', others: ['typeProblem']},
  unreadable: {main: 'retake', others: ['typeProblem']},
  too_advanced: {main: 'takeAnother', others: ['home']},
  entrance_exam: {main: 'takeAnother', others: ['home']},
  needs_confirmation: {others: ['noneOfThese', 'retake']},
  unsupported: {main: 'typeExpression', others: ['takeAnother']},
};

/** With the other reasons the text as read is absent, unreliable or repeated by the choices. */
const REASONS_WITH_TEXT: RejectionReason[] = [
  'too_advanced',
  'entrance_exam',
  'unsupported',
];

interface RejectionProps {
  explanation: ExplanationDetail;
  reason: RejectionReason;
}

const Rejection = ({explanation, reason}: RejectionProps) => {
  const t = useText('generating');
  const tCommon = useText('common');
  const tCrop = useText('crop');
  const navigation = useNavigation();
  const {
    id: explanationId,
    imageId,
    choices,
    suggestedUnits,
    rejectionAudioUrl,
  } = explanation;
  const isCompact = useIsCompact();
  const {grade} = useReadingLevel();

  const openCamera = () => navigation.dispatch(StackActions.replace('Camera'));
  const editProblem = () =>
    navigation.navigate('Correction', {explanationId, mode: 'edit'});
  const actions: Record<ActionName, ButtonProps> = {
    retake: {
      icon: 'camera-retake',
      label: tCrop('retake'),
      onPress: openCamera,
    },
    takeAnother: {icon: 'camera', label: t('takeAnother'), onPress: openCamera},
    typeProblem: {
      icon: 'pencil',
      label: t('typeProblem'),
      onPress: editProblem,
    },
    noneOfThese: {
      icon: 'pencil',
      label: t('noneOfThese'),
      onPress: editProblem,
    },
    typeExpression: {
      icon: 'calculator-variant',
      label: t('typeExpression'),
      onPress: () =>
        navigation.navigate('Correction', {explanationId, mode: 'expression'}),
    },
    home: {
      icon: 'home',
      label: tCommon('home'),
      onPress: () => navigation.dispatch(StackActions.popToTop()),
    },
  };
  const {main, others} = NEXT_STEPS[reason];

  return (
    <Screen
      title={t(`rejected.${reason}.header`)}
      footer={main && <Button {...actions[main]} />}>
      <OutcomeMessage
        title={t(`rejected.${reason}.title`)}
        message={t(`rejected.${reason}.message`)}
        isQuestion={reason === 'needs_confirmation'}
        action={
          isEarlyGrade(grade) &&
          rejectionAudioUrl !== null && (
            <ReadAloudButton
              explanationId={explanationId}
              path={rejectionAudioUrl}
            />
          )
        }
      />
      {suggestedUnits.length === 0 && (
        <ProblemPhoto
          explanation={explanation}
          maxHeight={isCompact ? 110 : undefined}
        />
      )}
      {REASONS_WITH_TEXT.includes(reason) && (
        <ProblemAsRead explanation={explanation} />
      )}
      {imageId !== null && (
        <ProblemChoices imageId={imageId} choices={choices} />
      )}
      {suggestedUnits.length > 0 && (
        <RubyText role="heading" size="label" isBold>
          {t('suggestedUnits')}
        </RubyText>
      )}
      {suggestedUnits.map(unit => (
        <UnitCard key={unit.id} unit={unit} />
      ))}
      <View style={[styles.otherActions, main && styles.aboveFooter]}>
        {others.map(name => (
          <Button key={name} variant="outline" {...actions[name]} />
        ))}
      </View>
    </Screen>
  );
};

export default Rejection;

const styles = StyleSheet.create({
  otherActions: {gap: spacing.md, marginTop: 'auto'},
  aboveFooter: {marginBottom: -spacing.sm},
});
