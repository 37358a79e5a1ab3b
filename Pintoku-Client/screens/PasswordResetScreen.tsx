import {useState} from 'react';
import Button from '../components/Button';
import DiscardGuard from '../components/form/DiscardGuard';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import Screen from '../components/Screen';
import {useApiForm} from '../hooks/useApiForm';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useSession} from './Contexts/SessionContext';

interface CodeRequestFormProps {
  email: string;
  onSent(email: string): void;
}

const CodeRequestForm = ({email, onSent}: CodeRequestFormProps) => {
  const t = useText('passwordReset');
  const {control, getValues, submitForm, submitButton} = useApiForm(
    'requestPasswordReset',
    {
      defaultValues: {email},
      onSuccess: (): void => onSent(getValues('email')),
    },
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
      <SubmitButton {...submitButton} icon="send" label={t('request')} />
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
  const {control, formState, submitForm, submitButton} = useApiForm(
    'resetPassword',
    {
      defaultValues: {email, code: '', newPassword: ''},
      fieldByErrorCode: {INVALID_CODE: 'code'},
      onSuccess: ({token}) => startSession(token),
    },
  );
  return (
    <>
      <FormCard
        icon="email-check-outline"
        introduction={t('resetIntroduction', {email})}>
        <TextField control={control} name="code" kind="resetCode" />
        <TextField
          control={control}
          name="newPassword"
          kind="newPassword"
          onSubmitEditing={submitForm}
        />
      </FormCard>
      <SubmitButton {...submitButton} label={t('submit')} />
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
