import {useController} from 'react-hook-form';
import Checkbox from '../components/form/Checkbox';
import DiscardGuard from '../components/form/DiscardGuard';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import LegalLinks from '../components/LegalLinks';
import Screen from '../components/Screen';
import {useApiForm} from '../hooks/useApiForm';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useSession} from './Contexts/SessionContext';

const SignUpScreen = ({route}: RouteProps<'SignUp'>) => {
  const t = useText('signUp');
  const {startSession} = useSession();
  const {control, formState, setFocus, submitButton} = useApiForm('signUp', {
    defaultValues: {email: '', password: '', inviteCode: ''},
    fieldByErrorCode: {EMAIL_TAKEN: 'email', INVALID_CODE: 'inviteCode'},
    onSuccess: ({token}) => startSession(token),
  });
  const {field: consentField} = useController({control, name: 'consent'});
  const hasConsent = consentField.value === true;
  const {hasInviteCode} = route.params;

  const inviteCodeField = (
    <TextField
      control={control}
      name="inviteCode"
      kind="inviteCode"
      label={hasInviteCode ? undefined : t('optionalInviteCode')}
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
        onChange={consentField.onChange}
      />
      <SubmitButton
        {...submitButton}
        label={t('submit')}
        isDisabled={!hasConsent}
      />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
};

export default SignUpScreen;
