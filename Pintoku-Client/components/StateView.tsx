import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {MascotMood} from '../config/mascot';
import {spacing} from '../config/theme';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {useIsCompact} from '../hooks/useIsCompact';
import {useText} from '../hooks/useText';
import {useTheme} from '../hooks/useTheme';
import Button from './Button';
import Headline, {type HeadlineProps} from './Headline';
import Mascot from './Mascot';
import RubyText from './RubyText';

interface StateViewProps extends HeadlineProps {
  mood?: MascotMood;
  /** The next step: usually one Button. */
  children?: ReactNode;
}

/** The mascot with a message, for empty, blocked and failed states. */
export const StateView = ({mood, children, ...headline}: StateViewProps) => (
  <View style={styles.container}>
    <Mascot mood={mood} size={useIsCompact() ? 72 : 104} />
    <View aria-live="polite" style={styles.group}>
      <Headline {...headline} />
    </View>
    {children ? <View style={styles.group}>{children}</View> : null}
  </View>
);

export const LoadingView = () => {
  const {colors} = useTheme();
  const t = useText('common');
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <RubyText color="textMuted">{t('loading')}</RubyText>
    </View>
  );
};

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export const ErrorView = ({error, onRetry}: ErrorViewProps) => {
  const t = useText('common');
  return (
    <StateView
      mood="sorry"
      title={t('loadFailed')}
      message={useErrorMessage(error)}>
      <Button icon="refresh" label={t('retry')} onPress={onRetry} />
    </StateView>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  group: {width: '100%', maxWidth: 420, gap: spacing.sm},
});
