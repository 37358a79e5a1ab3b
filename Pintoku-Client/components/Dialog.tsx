import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing} from '../config/theme';
import {useText} from '../hooks/useText';
import {createStyles} from '../hooks/useTheme';
import Button from './Button';
import Card from './Card';
import Headline, {type HeadlineProps} from './Headline';
import type {IconName} from './Icon';
import {getPlainText} from './text/plainText';

interface DialogProps extends HeadlineProps {
  /** Markup. */
  closeLabel?: string;
  closeIcon?: IconName;
  onClose: () => void;
  /** Content and actions, above the close button. */
  children?: ReactNode;
}

/** A modal card. It is open for as long as it is rendered. */
const Dialog = ({
  title,
  message,
  closeLabel,
  closeIcon = 'close',
  onClose,
  children,
}: DialogProps) => {
  const styles = useStyles();
  const t = useText('common');
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={getPlainText(title)}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {
              paddingTop: insets.top + spacing.lg,
              paddingBottom: insets.bottom + spacing.lg,
            },
          ]}>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Card style={styles.card}>
            <Headline title={title} message={message} />
            {children}
            <Button
              variant="neutral"
              icon={closeIcon}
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
  },
  card: {
    width: '100%',
    maxWidth: 390,
    padding: spacing.xl,
    borderRadius: radii.form,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
