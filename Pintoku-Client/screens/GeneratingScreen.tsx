import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {hasErrorCode} from '../api/ApiError';
import Button from '../components/Button';
import ErrorNotice from '../components/ErrorNotice';
import GenerationSteps from '../components/generation/GenerationSteps';
import OutcomeMessage from '../components/generation/OutcomeMessage';
import ProblemAsRead from '../components/generation/ProblemAsRead';
import Rejection from '../components/generation/Rejection';
import ProblemPhoto from '../components/ProblemPhoto';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {ErrorView, LoadingView} from '../components/StateView';
import {useApiMutation} from '../hooks/useApi';
import {useExplanation, useGenerationCallbacks} from '../hooks/useExplanation';
import {usePushRegistration} from '../hooks/useNotifications';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

const STEP_BY_STATUS = {
  queued: 'reading',
  reading: 'reading',
  composing: 'composing',
  voicing: 'voicing',
  ready: 'voicing',
} as const;

const GeneratingScreen = ({navigation, route}: RouteProps<'Generating'>) => {
  const t = useText('generating');
  const tCommon = useText('common');
  const {explanationId, destination = 'Player'} = route.params;
  const {data: explanation, error, refetch} = useExplanation(explanationId);
  const retry = useApiMutation('retryExplanation', useGenerationCallbacks());
  const shouldOpen = useIsFocused() && explanation?.status === 'ready';
  usePushRegistration();

  useEffect(() => {
    if (shouldOpen) {
      navigation.replace(destination, {explanationId});
    }
  }, [shouldOpen, navigation, destination, explanationId]);

  const homeButton = (
    <Button
      variant="outline"
      icon="home"
      label={tCommon('home')}
      onPress={navigation.popToTop}
    />
  );

  if (!explanation || hasErrorCode(error, 'NOT_FOUND')) {
    return (
      <Screen title={t('title')} footer={homeButton}>
        {error ? (
          <ErrorView error={error} onRetry={refetch} />
        ) : (
          <LoadingView />
        )}
      </Screen>
    );
  }

  const {status, failureReason} = explanation;
  if (failureReason && failureReason !== 'generation_failed') {
    return <Rejection explanation={explanation} reason={failureReason} />;
  }

  if (status === 'failed' || status === 'rejected') {
    return (
      <Screen
        title={t('failed.header')}
        footer={
          <>
            <ErrorNotice error={retry.error} />
            <Button
              icon="refresh"
              label={tCommon('retry')}
              isLoading={retry.isPending}
              onPress={() => retry.mutate({id: explanationId})}
            />
            {homeButton}
          </>
        }>
        <OutcomeMessage
          title={t('failed.title')}
          message={t('failed.message')}
        />
        <ProblemPhoto explanation={explanation} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <RubyText size="caption" color="textMuted" isCentered>
            {t('willNotify')}
          </RubyText>
          {homeButton}
        </>
      }>
      <GenerationSteps
        currentStep={STEP_BY_STATUS[status]}
        isExample={explanation.isExample}
      />
      <ProblemAsRead explanation={explanation} />
    </Screen>
  );
};

export default GeneratingScreen;
