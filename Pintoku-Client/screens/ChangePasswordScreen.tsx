import {zodResolver} from '@hookform/resolvers/zod';
import {ENDPOINTS} from '@pintoku/common';
import {useForm} from 'react-hook-form';
import {splitFormError} from '../api/ApiError';
import Button from '../components/Button';
import DiscardGuard from '../components/form/DiscardGuard';
import ForgotPasswordLink from '../components/form/ForgotPasswordLink';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import Screen from '../components/Screen';
import {StateView} from '../components/StateView';
import {useApiMutation} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';

const ChangePasswordScreen = ({navigation}: RouteProps<'ChangePassword'>) => {
  const t = useText('changePassword');
  const {account} = useAccount();
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(ENDPOINTS.changePassword.request),
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const change = useApiMutation('changePassword');
  const {
    fieldErrors: [passwordError],
    formError,
  } = splitFormError(change.error, 'BAD_PASSWORD');
  const submitForm = handleSubmit(body => change.mutate({body}));

  if (change.isSuccess) {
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
          serverError={passwordError}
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
      <SubmitButton
        error={formError}
        label={t('submit')}
        isLoading={change.isPending}
        onPress={submitForm}
      />
      <ForgotPasswordLink email={account.email} />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
};

export default ChangePasswordScreen;
