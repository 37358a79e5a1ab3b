import {useState} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {sizes, spacing} from '../../config/theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SERVER_ERROR_TYPE} from '../../hooks/useApiForm';
import {useText} from '../../hooks/useText';
import Icon from '../Icon';
import RubyText from '../RubyText';
import Touchable from '../Touchable';
import TextBox, {type TextBoxProps} from './TextBox';

/** Each kind's label, hint and validation message are in locales/form.ts. */
const INPUT_PROPS = {
  email: {
    icon: 'email-outline',
    inputMode: 'email',
    autoComplete: 'email',
    autoCorrect: false,
  },
  password: {
    icon: 'lock-outline',
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    icon: 'lock-outline',
    secureTextEntry: true,
    autoComplete: 'new-password',
  },
  inviteCode: {
    icon: 'ticket-confirmation-outline',
    keyboardType: 'ascii-capable',
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  },
  resetCode: {
    icon: 'numeric',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
  },
  nickname: {icon: 'emoticon-happy-outline', autoComplete: 'off'},
} satisfies Record<string, TextBoxProps>;

interface TextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  kind: keyof typeof INPUT_PROPS;
  /** Replaces the kind's own label. */
  label?: string;
}

const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  kind,
  label,
  ...inputProps
}: TextFieldProps<Values, Output>) => {
  const t = useText('form');
  const {
    field,
    fieldState: {error},
  } = useController({control, name});
  // Uncontrolled: writing the value back would interrupt Japanese IME composition.
  const [defaultValue] = useState(field.value);
  const [isRevealed, setIsRevealed] = useState(false);
  const {secureTextEntry: isSecret, ...kindProps}: TextBoxProps =
    INPUT_PROPS[kind];
  const labelText = label ?? t(`${kind}.label`);
  const hint = t(`${kind}.hint`);
  const errorMessage =
    error &&
    (error.type === SERVER_ERROR_TYPE ? error.message : t(`${kind}.invalid`));
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <RubyText size={15} color="textSecondary" isBold>
        {labelText}
      </RubyText>
      <TextBox
        {...kindProps}
        {...inputProps}
        ref={field.ref}
        aria-label={labelText}
        defaultValue={defaultValue}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={!!error}
        secureTextEntry={isSecret && !isRevealed}
        accessory={
          isSecret && (
            <Touchable
              label={t(isRevealed ? 'conceal' : 'reveal')}
              onPress={() => setIsRevealed(!isRevealed)}
              style={styles.revealButton}>
              <Icon
                name={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                size={22}
                color="textMuted"
              />
            </Touchable>
          )
        }
      />
      {errorMessage !== undefined && (
        <View role="alert" aria-live="polite">
          <RubyText size="caption" color="error" isBold>
            {errorMessage}
          </RubyText>
        </View>
      )}
      {!error && hint !== '' && (
        <RubyText size="caption" color="textMuted">
          {hint}
        </RubyText>
      )}
    </View>
  );
};

export default TextField;

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  revealButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
