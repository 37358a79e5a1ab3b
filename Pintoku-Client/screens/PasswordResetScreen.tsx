import {zodResolver} from '@hookform/resolvers/zod';
import {ENDPOINTS} from '@pintoku/common';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {splitFormError} from '../api/ApiError';
import Button from '../components/Button';
import DiscardGuard from '../components/form/DiscardGuard';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import Screen from '../components/Screen';
import {useApiMutation} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useSession} from './Contexts/SessionContext';

interface CodeRequestFormProps {
  email: string;
  onSent(email: string): void;
}

const CodeRequestForm = ({email, onSent}: CodeRequestFormProps) => {
  const t = useText('passwordReset');
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(ENDPOINTS.requestPasswordReset.request),
    defaultValues: {email},
  });
  const request = useApiMutation('requestPasswordReset');
  const submitForm = handleSubmit(body =>
    request.mutate({body}, {onSuccess: () => onSent(body.email)}),
  );
  return (
    <>
      <FormCard icon="lock-reset" introduction={t('requestIntroduction')}>
        <TextField
          control={control}
          name="email"
          kind="email"
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      </FormCard>
      <SubmitButton
        error={request.error}
        icon="send"
        label={t('request')}
        isLoading={request.isPending}
        onPress={submitForm}
      />
    </>
  );
};

interface NewPasswordFormProps {
  email: string;
  onRestart(): void;
}

const NewPasswordForm = ({email, onRestart}: NewPasswordFormProps) => {
  const t = useText('passwordReset');
  const {startSession} = useSession();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(ENDPOINTS.resetPassword.request),
    defaultValues: {email, code: '', newPassword: ''},
  });
  const reset = useApiMutation('resetPassword', {
    onSuccess: ({token}) => startSession(token),
  });
  const {
    fieldErrors: [codeError],
    formError,
  } = splitFormError(reset.error, 'INVALID_CODE');
  const submitForm = handleSubmit(body => reset.mutate({body}));
  return (
    <>
      <FormCard
        icon="email-check-outline"
        introduction={t('resetIntroduction', {email})}>
        <TextField
          control={control}
          name="code"
          kind="resetCode"
          serverError={codeError}
        />
        <TextField
          control={control}
          name="newPassword"
          kind="newPassword"
          onSubmitEditing={submitForm}
        />
      </FormCard>
      <SubmitButton
        error={formError}
        label={t('submit')}
        isLoading={reset.isPending}
        onPress={submitForm}
      />
      <Button variant="parentLink" label={t('restart')} onPress={onRestart} />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </>
  );
};

const PasswordResetScreen = ({route}: RouteProps<'PasswordReset'>) => {
  const t = useText('passwordReset');
  const [{email, isCodeSent}, setStep] = useState({
    email: route.params.email,
    isCodeSent: false,
  });
  return (
    <Screen tone="parent" title={t('title')}>
      {isCodeSent ? (
        <NewPasswordForm
          email={email}
          onRestart={() => setStep({email, isCodeSent: false})}
        />
      ) : (
        <CodeRequestForm
          email={email}
          onSent={recipient => setStep({email: recipient, isCodeSent: true})}
        />
      )}
    </Screen>
  );
};

export default PasswordResetScreen;
