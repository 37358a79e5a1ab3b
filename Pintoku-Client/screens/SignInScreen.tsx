import {zodResolver} from '@hookform/resolvers/zod';
import {ENDPOINTS} from '@pintoku/common';
import {useForm} from 'react-hook-form';
import {hasErrorCode} from '../api/ApiError';
import Button from '../components/Button';
import ErrorNotice from '../components/ErrorNotice';
import ForgotPasswordLink from '../components/form/ForgotPasswordLink';
import FormCard from '../components/form/FormCard';
import TextField from '../components/form/TextField';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import {useApiMutation} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import {useSession} from './Contexts/SessionContext';

const SignInScreen = () => {
  const t = useText('signIn');
  const {endReason, startSession} = useSession();
  const {control, handleSubmit, setFocus, watch} = useForm({
    resolver: zodResolver(ENDPOINTS.signIn.request),
    defaultValues: {email: '', password: ''},
  });
  const signIn = useApiMutation('signIn', {
    onSuccess: ({token}) => startSession(token),
  });
  const submitForm = handleSubmit(body => signIn.mutate({body}));

  return (
    <Screen tone="parent" title={t('title')}>
      {endReason === 'expired' && (
        <Notice tone="warning" message={t('expired')} />
      )}
      <FormCard icon="login" introduction={t('introduction')}>
        <TextField
          control={control}
          name="email"
          kind="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          kind="password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      </FormCard>
      {hasErrorCode(signIn.error, 'BAD_PASSWORD') ? (
        <Notice tone="error" message={t('refused')} />
      ) : (
        <ErrorNotice error={signIn.error} />
      )}
      <Button
        variant="parent"
        icon="login"
        label={t('submit')}
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      <ForgotPasswordLink email={watch('email')} />
    </Screen>
  );
};

export default SignInScreen;
