import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView} from 'react-native';
import {radii, spacing} from '../config/theme';
import {useText} from '../hooks/useText';
import {createStyles} from '../hooks/useTheme';
import Button from './Button';
import Card from './Card';
import RubyText from './RubyText';
import {getPlainText} from './text/plainText';

interface DialogProps {
  /** Markup, as are `message` and `closeLabel`. */
  title: string;
  message?: string;
  closeLabel?: string;
  onClose: () => void;
  /** Content and actions, above the close button. */
  children?: ReactNode;
}

/** A modal card. It is open for as long as it is rendered. */
const Dialog = ({
  title,
  message,
  closeLabel,
  onClose,
  children,
}: DialogProps) => {
  const styles = useStyles();
  const t = useText('common');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={getPlainText(title)}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <Card style={styles.card}>
            <RubyText role="heading" size="title" isBold isCentered>
              {title}
            </RubyText>
            {message !== undefined && (
              <RubyText color="textSecondary" isCentered>
                {message}
              </RubyText>
            )}
            {children}
            <Button
              variant="neutral"
              icon="close"
              label={closeLabel ?? t('cancel')}
              onPress={onClose}
            />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default Dialog;

const useStyles = createStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl * 2,
  },
  card: {
    width: '100%',
    maxWidth: 390,
    padding: spacing.xl,
    borderRadius: radii.form,
  },
}));
