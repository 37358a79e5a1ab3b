import {useState} from 'react';
import {View} from 'react-native';
import Card from '../components/Card';
import ErrorNotice from '../components/ErrorNotice';
import ChildAvatar from '../components/family/ChildAvatar';
import ReadingLevelFields from '../components/form/ReadingLevelFields';
import {layout} from '../components/layout';
import MenuRow from '../components/MenuRow';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import SignOutDialog from '../components/SignOutDialog';
import {escapeMarkup} from '../components/text/plainText';
import {useIsOnline} from '../hooks/useIsOnline';
import {useText} from '../hooks/useText';
import type {ParentDestination, RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';

const DOCUMENTS = [
  {documentName: 'terms', icon: 'file-document-outline'},
  {documentName: 'privacy', icon: 'shield-account-outline'},
  {documentName: 'licenses', icon: 'license'},
] as const;

const SettingsScreen = ({navigation}: RouteProps<'Settings'>) => {
  const t = useText('settings');
  const tPlans = useText('plans');
  const {
    account,
    activeProfile,
    profiles,
    entitlement,
    changeReadingLevel,
    readingLevelError,
  } = useAccount();
  const isOnline = useIsOnline();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const openParentGate = (destination: ParentDestination) =>
    navigation.navigate('ParentGate', {destination});

  return (
    <Screen title={t('title')}>
      {isOnline && <ErrorNotice error={readingLevelError} />}
      {profiles.length > 1 && (
        <View style={layout.row}>
          <ChildAvatar profile={activeProfile} size={36} />
          <RubyText size="label" isBold>
            {t('activeChild', {nickname: escapeMarkup(activeProfile.nickname)})}
          </RubyText>
        </View>
      )}
      <ReadingLevelFields
        grade={activeProfile.grade}
        furiganaMode={activeProfile.furiganaMode}
        onChange={changes => changeReadingLevel(activeProfile.id, changes)}
      />
      <Card title={t('parentSection')}>
        <MenuRow
          icon="chart-box-outline"
          label={t('progress')}
          onPress={() => openParentGate({name: 'Progress'})}
        />
        <MenuRow
          icon="printer-outline"
          label={t('worksheets')}
          onPress={() =>
            navigation.navigate('Worksheets', {profileId: activeProfile.id})
          }
        />
        <MenuRow
          icon="account-multiple-outline"
          label={t('children')}
          detail={t('childrenDetail')}
          onPress={() => openParentGate({name: 'Children'})}
        />
        <MenuRow
          icon="crown-outline"
          label={t('plans')}
          detail={tPlans(`names.${entitlement.plan}`)}
          onPress={() => openParentGate({name: 'Plans'})}
        />
        <MenuRow
          icon="ticket-confirmation-outline"
          label={t('inviteCode')}
          onPress={() => navigation.navigate('InviteCode')}
        />
        <MenuRow
          icon="key-outline"
          label={t('changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
      <Card title={t('aboutSection')}>
        {DOCUMENTS.map(({documentName, icon}) => (
          <MenuRow
            key={documentName}
            icon={icon}
            label={t(`documents.${documentName}`)}
            onPress={() => navigation.navigate('Legal', {documentName})}
          />
        ))}
      </Card>
      <Card title={t('accountSection')}>
        <RubyText size="caption" color="textMuted">
          {account.email}
        </RubyText>
        <MenuRow
          icon="export-variant"
          label={t('dataExport')}
          onPress={() => openParentGate({name: 'DataExport'})}
        />
        <MenuRow
          icon="logout"
          label={t('signOut.label')}
          onPress={() => setIsSigningOut(true)}
        />
        <MenuRow
          tone="danger"
          icon="account-remove-outline"
          label={t('deleteAccount')}
          onPress={() => openParentGate({name: 'DeleteAccount'})}
        />
      </Card>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
};

export default SettingsScreen;
