import ProblemEditor from '../components/correction/ProblemEditor';
import QueryScreen from '../components/QueryScreen';
import {useExplanation} from '../hooks/useExplanation';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

/** 「なおす」: the text as read, a problem that could not be read, or the child's own 式. */
const CorrectionScreen = ({route}: RouteProps<'Correction'>) => {
  const t = useText('correction');
  const {explanationId, mode} = route.params;
  const query = useExplanation(explanationId);
  return query.data?.imageId ? (
    <ProblemEditor
      explanation={query.data}
      imageId={query.data.imageId}
      mode={mode}
    />
  ) : (
    <QueryScreen title={t(`${mode}.title`)} query={query} />
  );
};

export default CorrectionScreen;
