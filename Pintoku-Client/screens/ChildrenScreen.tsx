import {MAX_PROFILE_COUNT, type ChildProfile} from '@pintoku/common';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import ChildAvatar from '../components/family/ChildAvatar';
import RemoveChildDialog from '../components/family/RemoveChildDialog';
import IconButton from '../components/IconButton';
import {layout} from '../components/layout';
import Notice from '../components/Notice';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {escapeMarkup} from '../components/text/plainText';
import {spacing} from '../config/theme';
import {useIsOnline} from '../hooks/useIsOnline';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';

const LIMIT = {maxCount: MAX_PROFILE_COUNT};

const ChildrenScreen = ({navigation, route}: RouteProps<'Children'>) => {
  const t = useText('children');
  const tCommon = useText('common');
  const {profiles} = useAccount();
  const isOnline = useIsOnline();
  const {parentToken} = route.params;
  const [profileToRemove, setProfileToRemove] = useState<ChildProfile>();

  const footer =
    profiles.length < MAX_PROFILE_COUNT ? (
      <Button
        variant="parent"
        icon="account-plus"
        label={t('add')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('ChildForm', {parentToken})}
      />
    ) : (
      <Notice message={t('limitReached', LIMIT)} />
    );

  return (
    <Screen tone="parent" title={t('title')} footer={footer}>
      <RubyText size={15} color="textSecondary">
        {t('introduction', LIMIT)}
      </RubyText>
      {profiles.map(profile => {
        const nickname = escapeMarkup(profile.nickname);
        return (
          <Card key={profile.id} style={styles.child}>
            <ChildAvatar profile={profile} />
            <View style={layout.fill}>
              <RubyText size="label" isBold isProse>
                {nickname}
              </RubyText>
              <RubyText size="caption" color="textMuted">
                {tCommon(`grades.${profile.grade}`)}
              </RubyText>
            </View>
            <IconButton
              icon="pencil-outline"
              label={t('edit', {nickname})}
              isDisabled={!isOnline}
              onPress={() =>
                navigation.navigate('ChildForm', {profile, parentToken})
              }
            />
            {profiles.length > 1 && (
              <IconButton
                icon="trash-can-outline"
                label={t('removal.label', {nickname})}
                isDisabled={!isOnline}
                onPress={() => setProfileToRemove(profile)}
              />
            )}
          </Card>
        );
      })}
      {profileToRemove && (
        <RemoveChildDialog
          profile={profileToRemove}
          parentToken={parentToken}
          onClose={() => setProfileToRemove(undefined)}
        />
      )}
    </Screen>
  );
};

export default ChildrenScreen;

const styles = StyleSheet.create({child: {...layout.row, padding: spacing.md}});
