import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {spacing} from '../../config/theme';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useText} from '../../hooks/useText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import Mascot from '../Mascot';
import RubyText from '../RubyText';
import {getPlainText} from '../text/plainText';

const EXAMPLE_STEPS = [
  {name: 'composing', icon: 'presentation'},
  {name: 'voicing', icon: 'microphone'},
] as const;
const PHOTO_STEPS = [
  {name: 'uploading', icon: 'image'},
  {name: 'reading', icon: 'text-recognition'},
  ...EXAMPLE_STEPS,
] as const;

const DONE_BADGE = {
  icon: 'check',
  background: 'secondary',
  color: 'onBright',
} as const;
const CURRENT_BADGE = {
  icon: 'dots-horizontal',
  background: 'accent',
  color: 'onBright',
} as const;
const PULSE_DURATION_MS = 700;

const PulsingMascot = () => {
  const isCompact = useIsCompact();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withRepeat(withTiming(1.07, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [scale]);
  const pulse = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return (
    <Animated.View
      style={[styles.mascot, !isCompact && styles.regularMascot, pulse]}>
      <Mascot size={isCompact ? 64 : 112} />
    </Animated.View>
  );
};

interface GenerationStepsProps {
  currentStep: (typeof PHOTO_STEPS)[number]['name'];
  /** A worked example has no photo to send or read. */
  isExample?: boolean;
}

const GenerationSteps = ({currentStep, isExample}: GenerationStepsProps) => {
  const t = useText('generating');
  const isCompact = useIsCompact();
  const steps = isExample ? EXAMPLE_STEPS : PHOTO_STEPS;
  const currentIndex = Math.max(
    0,
    steps.findIndex(({name}) => name === currentStep),
  );
  return (
    <>
      <PulsingMascot />
      <Card
        accessible
        role="progressbar"
        aria-live="polite"
        aria-label={getPlainText(t(`steps.${currentStep}`))}
        aria-valuemin={0}
        aria-valuemax={steps.length}
        aria-valuenow={currentIndex}
        style={isCompact ? styles.compactCard : styles.regularCard}>
        {steps.map(({name, icon}, index) => (
          <View key={name} style={styles.step}>
            <IconBadge
              icon={icon}
              background="border"
              {...(index < currentIndex && DONE_BADGE)}
              {...(index === currentIndex && CURRENT_BADGE)}
            />
            <RubyText
              size={17}
              isBold={index === currentIndex}
              color={index > currentIndex ? 'textMuted' : 'text'}>
              {t(`steps.${name}`)}
            </RubyText>
          </View>
        ))}
      </Card>
    </>
  );
};

export default GenerationSteps;

const styles = StyleSheet.create({
  mascot: {alignSelf: 'center'},
  regularMascot: {marginTop: spacing.md, marginBottom: spacing.lg},
  compactCard: {gap: spacing.sm, paddingVertical: spacing.md},
  regularCard: {gap: spacing.lg, paddingVertical: spacing.xl},
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
