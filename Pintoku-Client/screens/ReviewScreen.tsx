import {REVIEW_DAYS} from '@pintoku/common';
import {useQuery} from '@tanstack/react-query';
import Button from '../components/Button';
import ExerciseSet from '../components/exercise/ExerciseSet';
import QueryScreen from '../components/QueryScreen';
import Screen from '../components/Screen';
import {StateView} from '../components/StateView';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';
import {useSession} from './Contexts/SessionContext';

/** One sitting; Home's card offers the rest. */
const MAX_PROBLEM_COUNT = 5;

const ReviewScreen = ({navigation, route}: RouteProps<'Review'>) => {
  const t = useText('review');
  const tCommon = useText('common');
  const {api} = useSession();
  const {activeProfile} = useAccount();
  // An answered review is no longer due, so the set is fetched once for each visit.
  const query = useQuery({
    queryKey: ['openReview', route.key, activeProfile.id],
    staleTime: Infinity,
    async queryFn() {
      const {reviews} = await api.request('listReviews', {
        id: activeProfile.id,
      });
      const responses = await Promise.all(
        reviews
          .slice(0, MAX_PROBLEM_COUNT)
          .map(({id}) => api.request('openReview', {id})),
      );
      return responses.map(({problem}) => problem);
    },
  });

  if (!query.data) {
    return <QueryScreen title={t('title')} query={query} />;
  }
  return query.data.length > 0 ? (
    <ExerciseSet
      initialTitle={t('title')}
      initialProblems={query.data}
      summaryNote={t('schedule', {stageCount: REVIEW_DAYS.length})}
    />
  ) : (
    <Screen title={t('title')}>
      <StateView title={t('empty')}>
        <Button
          icon="home"
          label={tCommon('home')}
          onPress={navigation.popToTop}
        />
      </StateView>
    </Screen>
  );
};

export default ReviewScreen;
