import {zodResolver} from '@hookform/resolvers/zod';
import {ENDPOINTS, getDefaultFuriganaMode} from '@pintoku/common';
import {useForm} from 'react-hook-form';
import type {ApiBody} from '../../api/ApiClient';
import {useText} from '../../hooks/useText';
import type {ReadingLevel} from '../../screens/Contexts/ReadingLevelContext';
import Notice from '../Notice';
import FormCard from './FormCard';
import SubmitButton from './SubmitButton';
import ReadingLevelFields from './ReadingLevelFields';
import TextField from './TextField';

interface ProfileFormProps {
  onSubmit(profile: ApiBody<'createProfile'>): void;
  isSubmitting: boolean;
  error: unknown;
}

const ProfileForm = ({onSubmit, isSubmitting, error}: ProfileFormProps) => {
  const t = useText('profile');
  const {control, formState, handleSubmit, setValue, watch} = useForm({
    resolver: zodResolver(ENDPOINTS.createProfile.request),
    defaultValues: {nickname: ''},
  });
  const isModeChosen = formState.touchedFields.furiganaMode;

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
        icon="arrow-right"
        label={t('submit')}
        isLoading={isSubmitting}
        onPress={handleSubmit(onSubmit)}
      />
    </>
  );
};

export default ProfileForm;
