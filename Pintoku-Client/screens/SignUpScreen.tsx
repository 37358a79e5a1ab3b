import {zodResolver} from '@hookform/resolvers/zod';
import {ENDPOINTS} from '@pintoku/common';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {splitFormError} from '../api/ApiError';
import Checkbox from '../components/form/Checkbox';
import DiscardGuard from '../components/form/DiscardGuard';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import LegalLinks from '../components/LegalLinks';
import Screen from '../components/Screen';
import {useApiMutation} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useSession} from './Contexts/SessionContext';

const formSchema = ENDPOINTS.signUp.request.omit({consent: true});

const SignUpScreen = ({route}: RouteProps<'SignUp'>) => {
  const t = useText('signUp');
  const {startSession} = useSession();
  const [hasConsent, setHasConsent] = useState(false);
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: '', password: '', inviteCode: ''},
  });
  const signUp = useApiMutation('signUp', {
    onSuccess: ({token}) => startSession(token),
  });
  const {
    fieldErrors: [emailError, inviteCodeError],
    formError,
  } = splitFormError(signUp.error, 'EMAIL_TAKEN', 'INVALID_CODE');
  const {hasInviteCode} = route.params;

  const inviteCodeField = (
    <TextField
      control={control}
      name="inviteCode"
      kind="inviteCode"
      label={hasInviteCode ? undefined : t('optionalInviteCode')}
      serverError={inviteCodeError}
    />
  );

  return (
    <Screen tone="parent" title={t('title')}>
      <FormCard icon="account-child" introduction={t('introduction')}>
        {hasInviteCode && inviteCodeField}
        <TextField
          control={control}
          name="email"
          kind="email"
          serverError={emailError}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          kind="newPassword"
          label={t('password')}
        />
        {!hasInviteCode && inviteCodeField}
      </FormCard>
      <LegalLinks />
      <Checkbox
        label={t('consent')}
        isChecked={hasConsent}
        onChange={setHasConsent}
      />
      <SubmitButton
        error={formError}
        label={t('submit')}
        isDisabled={!hasConsent}
        isLoading={signUp.isPending}
        onPress={handleSubmit(values =>
          signUp.mutate({body: {...values, consent: true}}),
        )}
      />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
};

export default SignUpScreen;
