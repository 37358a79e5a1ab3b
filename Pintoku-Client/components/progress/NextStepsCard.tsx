import type {LearningProgress} from '@pintoku/common';
import {CommonActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {spacing} from '../../config/theme';
import {usePrintWorksheet} from '../../hooks/usePrintWorksheet';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import type {Routes} from '../../navigation/routes';
import {useAccount} from '../../screens/Contexts/AccountContext';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import type {IconName} from '../Icon';
import IconBadge from '../IconBadge';
import {layout} from '../layout';
import RubyText from '../RubyText';

const STEP_ICONS = {practice: 'pencil', prerequisite: 'stairs-up'} as const;

/** The gated screen leaves the stack, so the child cannot go back to it. */
function useOpenChildScreen(profileId: string) {
  const navigation = useNavigation();
  const {selectProfile} = useAccount();
  return <Name extends keyof Routes>(name: Name, params?: Routes[Name]) => {
    selectProfile(profileId);
    navigation.dispatch(
      CommonActions.reset({routes: [{name: 'Home'}, {name, params}]}),
    );
  };
}

interface StepProps {
  icon: IconName;
  title: string;
  reason: string;
  /** Its buttons. */
  children: ReactNode;
}

const Step = ({icon, title, reason, children}: StepProps) => {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <IconBadge
        icon={icon}
        size={36}
        background="parentTint"
        color="parentText"
      />
      <View style={layout.fill}>
        <RubyText isBold>{title}</RubyText>
        <RubyText size="caption" color="textSecondary" isProse>
          {reason}
        </RubyText>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
};

type UnitStepProps = LearningProgress['nextSteps'][number] & {
  profileId: string;
};

const UnitStep = ({kind, unit, weakUnit, profileId}: UnitStepProps) => {
  const t = useText('progress');
  const tCommon = useText('common');
  const openChildScreen = useOpenChildScreen(profileId);
  const printing = usePrintWorksheet({profileId, unitId: unit.id});
  return (
    <>
      <Step
        icon={STEP_ICONS[kind]}
        title={t(`nextSteps.${kind}`, {
          topic: unit.topic,
          grade: tCommon(`grades.${unit.grade}`),
        })}
        reason={t(`nextSteps.${kind}Reason`, {topic: weakUnit.topic})}>
        <Button
          variant="parentLink"
          icon="play-circle-outline"
          label={t('nextSteps.startPractice')}
          onPress={() => openChildScreen('Unit', {unit})}
        />
        <Button
          variant="parentLink"
          icon="printer-outline"
          label={t('nextSteps.print')}
          isLoading={printing.isPending}
          onPress={printing.mutate}
        />
      </Step>
      <ErrorNotice error={printing.error} />
    </>
  );
};

interface NextStepsCardProps extends Pick<
  LearningProgress,
  'dueReviewCount' | 'nextSteps'
> {
  profileId: string;
}

const NextStepsCard = ({
  profileId,
  dueReviewCount,
  nextSteps,
}: NextStepsCardProps) => {
  const t = useText('progress');
  const openChildScreen = useOpenChildScreen(profileId);
  const isEmpty = dueReviewCount === 0 && nextSteps.length === 0;
  return (
    <Card
      title={t('nextSteps.title')}
      description={isEmpty ? t('nextSteps.none') : undefined}>
      {dueReviewCount > 0 && (
        <Step
          icon="calendar-check"
          title={t('nextSteps.reviews', {problemCount: dueReviewCount})}
          reason={t('nextSteps.reviewsReason')}>
          <Button
            variant="parentLink"
            icon="play-circle-outline"
            label={t('nextSteps.startReview')}
            onPress={() => openChildScreen('Review')}
          />
        </Step>
      )}
      {nextSteps.map(step => (
        <UnitStep key={step.weakUnit.id} {...step} profileId={profileId} />
      ))}
    </Card>
  );
};

export default NextStepsCard;

const useStyles = createStyles(colors => ({
  step: {
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: -spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
}));
