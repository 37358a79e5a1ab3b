import {StackActions} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ForgotPasswordLink from '../components/form/ForgotPasswordLink';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import InfoBox from '../components/InfoBox';
import {layout} from '../components/layout';
import Mascot from '../components/Mascot';
import Notice from '../components/Notice';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {spacing} from '../config/theme';
import {useApiForm} from '../hooks/useApiForm';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';
import {ReadingLevelContext} from './Contexts/ReadingLevelContext';

const ParentGateScreen = ({navigation, route}: RouteProps<'ParentGate'>) => {
  const t = useText('parentGate');
  const {account, activeProfile} = useAccount();
  const {destination, reason} = route.params;
  const {control, submitForm, submitButton} = useApiForm('verifyPassword', {
    defaultValues: {password: ''},
    fieldByErrorCode: {BAD_PASSWORD: 'password'},
    // The token lives only in the destination's parameters, so leaving that screen locks it again.
    onSuccess({parentToken}) {
      if (navigation.isFocused()) {
        navigation.dispatch(
          StackActions.replace(destination.name, {
            ...destination.params,
            parentToken,
          }),
        );
      }
    },
  });

  return (
    <Screen tone="parent" title={t('title')}>
      {reason === 'tokenExpired' ? (
        <Notice tone="warning" message={t('tokenExpired')} />
      ) : (
        <ReadingLevelContext value={activeProfile}>
          <InfoBox style={styles.childMessage}>
            <Mascot size={52} />
            <View style={layout.fill}>
              {reason === 'quotaExceeded' && (
                <RubyText isBold>{t('quotaExceeded')}</RubyText>
              )}
              <RubyText>{t('askParent')}</RubyText>
            </View>
          </InfoBox>
        </ReadingLevelContext>
      )}
      <FormCard icon="shield-lock" introduction={t('introduction')}>
        <TextField
          control={control}
          name="password"
          kind="password"
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      </FormCard>
      <SubmitButton
        {...submitButton}
        icon="lock-open-variant"
        label={t('submit')}
      />
      <ForgotPasswordLink email={account.email} />
    </Screen>
  );
};

export default ParentGateScreen;

const styles = StyleSheet.create({
  childMessage: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
