import {useMutation} from '@tanstack/react-query';
import type {ApiBody} from '../api/ApiClient';
import ProfileForm from '../components/form/ProfileForm';
import Screen from '../components/Screen';
import {useUpdateAccount} from '../hooks/useAccountQuery';
import {useParentGateRenewal} from '../hooks/useParentGateRenewal';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {upsertProfile} from '../utils/upsertProfile';
import {useSession} from './Contexts/SessionContext';

/** Edits `profile`, or adds a sibling without it. */
const ChildFormScreen = ({navigation, route}: RouteProps<'ChildForm'>) => {
  const t = useText('children');
  const {api} = useSession();
  const updateAccount = useUpdateAccount();
  const {profile, parentToken} = route.params;
  const saving = useMutation({
    mutationFn: (body: ApiBody<'createProfile'>) =>
      profile
        ? api.request('updateProfile', {id: profile.id, body})
        : api.request('createProfile', {body, parentToken}),
    onSuccess() {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onError: useParentGateRenewal({name: 'ChildForm', params: {profile}}),
    // A request that timed out may have been saved, so a failure refetches too.
    onSettled: response =>
      updateAccount(state =>
        response ? upsertProfile(state, response.profile) : {},
      ),
  });
  return (
    <Screen tone="parent" title={t(profile ? 'editTitle' : 'add')}>
      <ProfileForm
        profile={profile}
        submitButton={{
          icon: 'check',
          label: t(profile ? 'submitChanges' : 'submitNew'),
        }}
        onSubmit={body => saving.mutate(body)}
        isSubmitting={saving.isPending}
        error={saving.error}
      />
    </Screen>
  );
};

export default ChildFormScreen;
