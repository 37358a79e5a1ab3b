import type {ChildProfile, LearningProgress} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '../components/Button';
import ChildTabs from '../components/family/ChildTabs';
import MistakesCard from '../components/progress/MistakesCard';
import NextStepsCard from '../components/progress/NextStepsCard';
import UnitAccuracyCard from '../components/progress/UnitAccuracyCard';
import WeekCard from '../components/progress/WeekCard';
import Screen from '../components/Screen';
import {ErrorView, LoadingView, StateView} from '../components/StateView';
import {escapeMarkup} from '../components/text/plainText';
import {useParentQuery} from '../hooks/useParentQuery';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

function hasRecords({days, units, dueReviewCount}: LearningProgress): boolean {
  return (
    dueReviewCount > 0 ||
    units.length > 0 ||
    days.some(day => day.explanationCount + day.problemCount > 0)
  );
}

interface ProgressReportProps {
  profile: ChildProfile;
  parentToken: string;
}

const ProgressReport = ({profile, parentToken}: ProgressReportProps) => {
  const t = useText('progress');
  const navigation = useNavigation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const {data, error, isPlaceholderData, refetch} = useParentQuery(
    'getLearningProgress',
    {id: profile.id, body: {weeksAgo}, parentToken},
    {name: 'Progress'},
  );
  if (!data) {
    return error ? (
      <ErrorView error={error} onRetry={refetch} />
    ) : (
      <LoadingView />
    );
  }

  const {progress} = data;
  const worksheetsButton = (
    <Button
      variant="parent"
      icon="printer"
      label={t('worksheets')}
      onPress={() => navigation.navigate('Worksheets', {profileId: profile.id})}
    />
  );
  if (weeksAgo === 0 && !isPlaceholderData && !hasRecords(progress)) {
    return (
      <StateView
        mood="thinking"
        title={t('empty.title')}
        message={t('empty.message', {
          nickname: escapeMarkup(profile.nickname),
        })}>
        {worksheetsButton}
      </StateView>
    );
  }
  return (
    <>
      <WeekCard
        days={progress.days}
        weeksAgo={weeksAgo}
        isLoading={isPlaceholderData}
        onChangeWeek={setWeeksAgo}
      />
      <NextStepsCard {...progress} profileId={profile.id} />
      <UnitAccuracyCard units={progress.units} />
      <MistakesCard recurringMistakes={progress.recurringMistakes} />
      {worksheetsButton}
    </>
  );
};

const ProgressScreen = ({route}: RouteProps<'Progress'>) => (
  <Screen tone="parent" title={useText('progress')('title')}>
    <ChildTabs
      renderContent={profile => (
        <ProgressReport {...route.params} profile={profile} />
      )}
    />
  </Screen>
);

export default ProgressScreen;
