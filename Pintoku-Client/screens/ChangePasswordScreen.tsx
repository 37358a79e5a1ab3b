import DiscardGuard from '../components/form/DiscardGuard';
import ForgotPasswordLink from '../components/form/ForgotPasswordLink';
import FormCard from '../components/form/FormCard';
import FormSuccess from '../components/form/FormSuccess';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import Screen from '../components/Screen';
import {useApiForm} from '../hooks/useApiForm';
import {useText} from '../hooks/useText';
import {useAccount} from './Contexts/AccountContext';

const ChangePasswordScreen = () => {
  const t = useText('changePassword');
  const {account} = useAccount();
  const {control, formState, setFocus, submitForm, submitButton, response} =
    useApiForm('changePassword', {
      defaultValues: {currentPassword: '', newPassword: ''},
      fieldByErrorCode: {BAD_PASSWORD: 'currentPassword'},
    });

  if (response) {
    return (
      <Screen tone="parent" title={t('title')}>
        <FormSuccess title={t('done')} />
      </Screen>
    );
  }
  return (
    <Screen tone="parent" title={t('title')}>
      <FormCard icon="key-variant" introduction={t('introduction')}>
        <TextField
          control={control}
          name="currentPassword"
          kind="password"
          label={t('currentPassword')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <TextField
          control={control}
          name="newPassword"
          kind="newPassword"
          onSubmitEditing={submitForm}
        />
      </FormCard>
      <SubmitButton {...submitButton} label={t('submit')} />
      <ForgotPasswordLink email={account.email} />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
};

export default ChangePasswordScreen;
