import {useNavigation} from '@react-navigation/native';
import {useText} from '../../hooks/useText';
import Button from '../Button';

const ForgotPasswordLink = ({email}: {email: string}) => {
  const t = useText('passwordReset');
  const navigation = useNavigation();
  return (
    <Button
      variant="parentLink"
      label={t('link')}
      onPress={() => navigation.navigate('PasswordReset', {email})}
    />
  );
};

export default ForgotPasswordLink;
