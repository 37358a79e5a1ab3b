import {useNavigation} from '@react-navigation/native';
import {useText} from '../../hooks/useText';
import Button from '../Button';
import type {HeadlineProps} from '../Headline';
import {StateView} from '../StateView';

/** Replaces a form of Settings once it has been saved. */
const FormSuccess = (headline: HeadlineProps) => {
  const t = useText('form');
  const navigation = useNavigation();
  return (
    <StateView {...headline}>
      <Button
        variant="parent"
        icon="arrow-left"
        label={t('backToSettings')}
        onPress={navigation.goBack}
      />
    </StateView>
  );
};

export default FormSuccess;
