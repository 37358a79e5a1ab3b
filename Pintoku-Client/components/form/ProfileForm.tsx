import {zodResolver} from '@hookform/resolvers/zod';
import {
  ENDPOINTS,
  getDefaultFuriganaMode,
  type ChildProfile,
} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import type {ApiBody} from '../../api/ApiClient';
import {useText} from '../../hooks/useText';
import type {ReadingLevel} from '../../screens/Contexts/ReadingLevelContext';
import type {ButtonProps} from '../Button';
import Notice from '../Notice';
import DiscardGuard from './DiscardGuard';
import FormCard from './FormCard';
import SubmitButton from './SubmitButton';
import ReadingLevelFields from './ReadingLevelFields';
import TextField from './TextField';

interface ProfileFormProps {
  /** The profile to edit; without it the form starts empty. */
  profile?: ChildProfile;
  submitButton: Pick<ButtonProps, 'icon' | 'label'>;
  onSubmit(profile: ApiBody<'createProfile'>): void;
  isSubmitting: boolean;
  error: unknown;
}

const ProfileForm = ({
  profile,
  submitButton,
  onSubmit,
  isSubmitting,
  error,
}: ProfileFormProps) => {
  const t = useText('profile');
  const navigation = useNavigation();
  const {control, formState, handleSubmit, setValue, watch} = useForm({
    resolver: zodResolver(ENDPOINTS.createProfile.request),
    defaultValues: profile ?? {nickname: ''},
  });
  const isModeChosen =
    formState.touchedFields.furiganaMode ||
    (profile && profile.furiganaMode !== getDefaultFuriganaMode(profile.grade));

  const changeReadingLevel = ({grade, furiganaMode}: Partial<ReadingLevel>) => {
    if (!grade) {
      setValue('furiganaMode', furiganaMode, {shouldTouch: true});
      return;
    }
    setValue('grade', grade, {shouldValidate: true});
    if (!isModeChosen) {
      setValue('furiganaMode', getDefaultFuriganaMode(grade));
    }
  };

  return (
    <>
      <FormCard icon="account-school" introduction={t('introduction')}>
        <TextField control={control} name="nickname" kind="nickname" />
      </FormCard>
      <ReadingLevelFields
        tone="parent"
        grade={watch('grade')}
        furiganaMode={watch('furiganaMode')}
        onChange={changeReadingLevel}
      />
      {formState.errors.grade && (
        <Notice tone="error" message={t('gradeRequired')} />
      )}
      <SubmitButton
        error={error}
        {...submitButton}
        isLoading={isSubmitting}
        onPress={handleSubmit(onSubmit)}
      />
      <DiscardGuard
        hasUnsavedInput={
          !!formState.dirtyFields.nickname &&
          !isSubmitting &&
          navigation.canGoBack()
        }
      />
    </>
  );
};

export default ProfileForm;
