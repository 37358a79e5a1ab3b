import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import Mascot from '../Mascot';
import RubyText from '../RubyText';
import {getPlainText} from '../text/plainText';

const STEPS = [
  {name: 'uploading', icon: 'image'},
  {name: 'reading', icon: 'text-recognition'},
  {name: 'composing', icon: 'presentation'},
  {name: 'voicing', icon: 'microphone'},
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
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withRepeat(withTiming(1.07, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [scale]);
  const pulse = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return (
    <Animated.View style={[styles.mascot, pulse]}>
      <Mascot size={112} />
    </Animated.View>
  );
};

interface GenerationStepsProps {
  currentStep: (typeof STEPS)[number]['name'];
}

const GenerationSteps = ({currentStep}: GenerationStepsProps) => {
  const t = useText('generating');
  const currentIndex = STEPS.findIndex(({name}) => name === currentStep);
  return (
    <>
      <PulsingMascot />
      <Card
        accessible
        role="progressbar"
        aria-live="polite"
        aria-label={getPlainText(t(`steps.${currentStep}`))}
        aria-valuemin={0}
        aria-valuemax={STEPS.length}
        aria-valuenow={currentIndex}
        style={styles.card}>
        {STEPS.map(({name, icon}, index) => (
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
  mascot: {
    alignSelf: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.lg,
  },
  card: {gap: spacing.lg, paddingVertical: spacing.xl},
  step: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
