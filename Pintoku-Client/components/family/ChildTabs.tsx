import type {ChildProfile} from '@pintoku/common';
import {Fragment, useState, type ReactNode} from 'react';
import {Text, View} from 'react-native';
import {fonts, fontSizes, radii, spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import {useAccount} from '../../screens/Contexts/AccountContext';
import {layout} from '../layout';
import {escapeMarkup} from '../text/plainText';
import Touchable from '../Touchable';
import ChildAvatar from './ChildAvatar';

interface ChildTabsProps {
  /** The default is the active child. */
  initialProfileId?: string;
  /** Its state starts over for each child. */
  renderContent(profile: ChildProfile): ReactNode;
}

/** Lets a parent look at any child without changing the active one. An only child gets no tabs. */
const ChildTabs = ({initialProfileId, renderContent}: ChildTabsProps) => {
  const styles = useStyles();
  const t = useText('profile');
  const {profiles, activeProfile} = useAccount();
  const [selectedId, setSelectedId] = useState(initialProfileId);
  const selected = profiles.find(({id}) => id === selectedId) ?? activeProfile;
  return (
    <>
      {profiles.length > 1 && (
        <View role="radiogroup" aria-label={t('title')} style={styles.tabs}>
          {profiles.map(profile => {
            const isSelected = profile.id === selected.id;
            return (
              <Touchable
                key={profile.id}
                role="radio"
                label={escapeMarkup(profile.nickname)}
                aria-checked={isSelected}
                onPress={() => setSelectedId(profile.id)}
                style={[
                  styles.tab,
                  profiles.length === 2 && layout.row,
                  isSelected && styles.selectedTab,
                ]}>
                <ChildAvatar profile={profile} size={33} />
                <Text numberOfLines={1} style={styles.nickname}>
                  {profile.nickname}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
      <Fragment key={selected.id}>{renderContent(selected)}</Fragment>
    </>
  );
};

export default ChildTabs;

const useStyles = createStyles(colors => ({
  tabs: {flexDirection: 'row', gap: 6},
  nickname: {
    flexShrink: 1,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: fontSizes.caption,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: {
    borderColor: colors.parentText,
    backgroundColor: colors.parentTint,
  },
}));
