import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {fonts, fontSizes, radii, spacing} from '../../config/theme';
import {createStyles, useTheme} from '../../hooks/useTheme';
import Icon, {type IconName} from '../Icon';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon: IconName;
  isInvalid?: boolean;
  /** Shown inside the box, after the text. */
  accessory?: ReactNode;
}

const TextBox = ({
  icon,
  isInvalid,
  accessory,
  onBlur,
  ...inputProps
}: TextBoxProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      <Icon name={icon} size={20} color="textMuted" />
      <TextInput
        autoCapitalize="none"
        placeholderTextColor={colors.textMuted}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {accessory}
    </View>
  );
};

export default TextBox;

const useStyles = createStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: {borderColor: colors.secondaryStrong},
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: fontSizes.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
