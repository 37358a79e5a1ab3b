import {hasErrorCode} from '../api/ApiError';
import ForgotPasswordLink from '../components/form/ForgotPasswordLink';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import {useApiForm} from '../hooks/useApiForm';
import {useText} from '../hooks/useText';
import {useSession} from './Contexts/SessionContext';

const SignInScreen = () => {
  const t = useText('signIn');
  const {endReason, startSession} = useSession();
  const {control, setFocus, watch, submitForm, submitButton} = useApiForm(
    'signIn',
    {
      defaultValues: {email: '', password: ''},
      onSuccess: ({token}) => startSession(token),
    },
  );
  const isRefused = hasErrorCode(submitButton.error, 'BAD_PASSWORD');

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
      {isRefused && <Notice tone="error" message={t('refused')} />}
      <SubmitButton
        {...submitButton}
        error={isRefused ? null : submitButton.error}
        icon="login"
        label={t('submit')}
      />
      <ForgotPasswordLink email={watch('email')} />
    </Screen>
  );
};

export default SignInScreen;
