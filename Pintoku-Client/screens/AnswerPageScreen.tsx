import QueryScreen from '../components/QueryScreen';
import Screen from '../components/Screen';
import DocumentView from '../components/slide/DocumentView';
import {useExplanation} from '../hooks/useExplanation';
import {useParentQuery} from '../hooks/useParentQuery';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

/** It records no slide progress, so the child's answer slide stays locked. */
const AnswerPageScreen = ({route}: RouteProps<'AnswerPage'>) => {
  const t = useText('parentGuide');
  const {explanationId, parentToken} = route.params;
  const {title, lockNote, aiNote, ...labels} = t('answerPage', {
    returnObjects: true,
  });
  const isWrittenByAi = useExplanation(explanationId).data?.isWrittenByAi;
  const query = useParentQuery(
    'getAnswerPage',
    {id: explanationId, parentToken},
    {name: 'AnswerPage', params: {explanationId}},
  );
  return query.data ? (
    <Screen tone="parent" title={title} bodyLayout="edgeToEdge">
      <DocumentView
        label={title}
        content={{
          view: 'answerPage',
          page: query.data.answerPage,
          labels,
          notices: isWrittenByAi ? [aiNote, lockNote] : [lockNote],
        }}
      />
    </Screen>
  ) : (
    <QueryScreen tone="parent" title={title} query={query} />
  );
};

export default AnswerPageScreen;
