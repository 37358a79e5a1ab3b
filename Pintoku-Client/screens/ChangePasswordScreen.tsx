import Button from '../components/Button';
import DiscardGuard from '../components/form/DiscardGuard';
import ForgotPasswordLink from '../components/form/ForgotPasswordLink';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import Screen from '../components/Screen';
import {StateView} from '../components/StateView';
import {useApiForm} from '../hooks/useApiForm';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';

const ChangePasswordScreen = ({navigation}: RouteProps<'ChangePassword'>) => {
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
        <StateView title={t('done')}>
          <Button
            variant="parent"
            icon="arrow-left"
            label={t('back')}
            onPress={navigation.goBack}
          />
        </StateView>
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
