import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {radii, sizes, spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import {useAccount} from '../../screens/Contexts/AccountContext';
import Button from '../Button';
import Dialog from '../Dialog';
import Icon from '../Icon';
import {layout} from '../layout';
import RubyText from '../RubyText';
import {escapeMarkup, getPlainText} from '../text/plainText';
import Touchable from '../Touchable';
import ChildAvatar from './ChildAvatar';

const RING_WIDTH = 2;

/** The active child's avatar in Home's header, and the dialog that it opens. */
const ChildSwitcher = () => {
  const styles = useStyles();
  const t = useText('home');
  const tCommon = useText('common');
  const navigation = useNavigation();
  const {profiles, activeProfile, selectProfile} = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        label={t('switcher.label')}
        onPress={() => setIsOpen(true)}
        style={styles.ring}>
        <ChildAvatar
          profile={activeProfile}
          size={sizes.touchTarget - 2 * RING_WIDTH}
        />
      </Touchable>
      {isOpen && (
        <Dialog
          title={t('switcher.title')}
          closeLabel={tCommon('close')}
          onClose={() => setIsOpen(false)}>
          <View
            role="radiogroup"
            aria-label={getPlainText(t('switcher.title'))}
            style={styles.options}>
            {profiles.map(profile => {
              const isActive = profile.id === activeProfile.id;
              const nickname = escapeMarkup(profile.nickname);
              const grade = tCommon(`grades.${profile.grade}`);
              return (
                <Touchable
                  key={profile.id}
                  role="radio"
                  label={`${nickname}、${grade}`}
                  aria-checked={isActive}
                  onPress={() => {
                    selectProfile(profile.id);
                    setIsOpen(false);
                  }}
                  style={[styles.option, isActive && styles.activeOption]}>
                  <ChildAvatar profile={profile} size={52} />
                  <View style={layout.fill}>
                    <RubyText size="label" isBold isProse>
                      {nickname}
                    </RubyText>
                    <RubyText size="caption" color="textSecondary">
                      {grade}
                    </RubyText>
                  </View>
                  {isActive && <Icon name="check-circle" color="primaryText" />}
                </Touchable>
              );
            })}
          </View>
          <Button
            variant="parentLink"
            icon="lock-outline"
            label={t('switcher.manage')}
            onPress={() => {
              setIsOpen(false);
              navigation.navigate('ParentGate', {
                destination: {name: 'Children'},
              });
            }}
          />
        </Dialog>
      )}
    </>
  );
};

export default ChildSwitcher;

const useStyles = createStyles(colors => ({
  ring: {
    borderRadius: radii.round,
    borderWidth: RING_WIDTH,
    borderColor: colors.onStrong,
  },
  options: {gap: spacing.sm},
  option: {
    ...layout.row,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  activeOption: {borderColor: colors.primary, backgroundColor: colors.info},
}));
