import type {ChildProfile} from '@pintoku/common';
import {StyleSheet, Text, View} from 'react-native';
import {avatarColors, fonts, radii, sizes} from '../../config/theme';
import {useTheme} from '../../hooks/useTheme';
import {useAccount} from '../../screens/Contexts/AccountContext';

interface ChildAvatarProps {
  profile: ChildProfile;
  size?: number;
}

/** The nickname's first character, on a colour that no sibling has. */
const ChildAvatar = ({profile, size = sizes.touchTarget}: ChildAvatarProps) => {
  const {colors} = useTheme();
  const index = useAccount().profiles.findIndex(({id}) => id === profile.id);
  const [initial] = profile.nickname;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: avatarColors[index]},
      ]}>
      <Text
        allowFontScaling={false}
        style={[
          styles.initial,
          {color: colors.onBright, fontSize: size * 0.45},
        ]}>
        {initial}
      </Text>
    </View>
  );
};

export default ChildAvatar;

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  initial: {fontFamily: fonts.bold, marginTop: -2},
});
