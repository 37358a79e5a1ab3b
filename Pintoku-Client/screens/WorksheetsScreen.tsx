import {GRADES, type ChildProfile, type Grade} from '@pintoku/common';
import {useState} from 'react';
import Card from '../components/Card';
import ChildTabs from '../components/family/ChildTabs';
import WorksheetRow from '../components/family/WorksheetRow';
import SegmentedControl from '../components/form/SegmentedControl';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {ErrorView, LoadingView} from '../components/StateView';
import {useApiQuery} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

/** `profile` gives the first grade shown, and the sheets' furigana. */
const UnitPicker = ({profile}: {profile: ChildProfile}) => {
  const t = useText('worksheets');
  const tCommon = useText('common');
  const [grade, setGrade] = useState(profile.grade);
  const query = useApiQuery('listUnits', {body: {grade}});
  return (
    <>
      <Card>
        <RubyText size={15} color="textSecondary">
          {t('introduction')}
        </RubyText>
        <SegmentedControl<Grade>
          tone="parent"
          label={t('grade')}
          values={GRADES}
          getLabel={value => tCommon(`grades.${value}`)}
          selectedValue={grade}
          onChange={setGrade}
        />
      </Card>
      <RubyText role="heading" size="label" isBold>
        {t('units', {grade: tCommon(`grades.${grade}`)})}
      </RubyText>
      {query.isPending && <LoadingView />}
      {query.isLoadingError && (
        <ErrorView error={query.error} onRetry={query.refetch} />
      )}
      {query.data?.units.map(unit => (
        <WorksheetRow key={unit.id} profileId={profile.id} unit={unit} />
      ))}
    </>
  );
};

const WorksheetsScreen = ({route}: RouteProps<'Worksheets'>) => (
  <Screen tone="parent" title={useText('worksheets')('title')}>
    <ChildTabs
      initialProfileId={route.params.profileId}
      renderContent={profile => <UnitPicker profile={profile} />}
    />
  </Screen>
);

export default WorksheetsScreen;
