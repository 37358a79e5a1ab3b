import {useQuery} from '@tanstack/react-query';
import ExerciseSet from '../components/exercise/ExerciseSet';
import QueryScreen from '../components/QueryScreen';
import {useExplanation} from '../hooks/useExplanation';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useSession} from './Contexts/SessionContext';

/** An explanation's similar problems. Those of a unit's worked example are that unit's practice. */
const SimilarProblemsScreen = ({route}: RouteProps<'SimilarProblems'>) => {
  const t = useText('exercise');
  const {api} = useSession();
  const {explanationId} = route.params;
  const isPractice = useExplanation(explanationId).data?.isExample ?? false;
  // ExerciseSet takes over the results, so they are fetched once for each visit.
  const query = useQuery({
    queryKey: ['listSimilarProblems', route.key],
    queryFn: () => api.request('listSimilarProblems', {id: explanationId}),
    staleTime: Infinity,
  });
  const title = t(isPractice ? 'practiceTitle' : 'title');
  return query.data ? (
    <ExerciseSet initialTitle={title} initialProblems={query.data.problems} />
  ) : (
    <QueryScreen title={title} query={query} />
  );
};

export default SimilarProblemsScreen;
