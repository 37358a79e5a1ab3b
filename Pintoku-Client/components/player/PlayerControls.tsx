import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {radii, shadows, sizes, spacing} from '../../config/theme';
import {useIsCompact} from '../../hooks/useIsCompact';
import type {Narration} from '../../hooks/useNarration';
import {usePlayerPreferences} from '../../hooks/usePlayerPreferences';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import Button from '../Button';
import IconButton from '../IconButton';
import {layout} from '../layout';
import RubyText from '../RubyText';
import Touchable from '../Touchable';
import type {SlideNavigation} from './useSlideNavigation';

interface PlayerControlsProps {
  explanationId: string;
  slideNavigation: SlideNavigation;
  narration: Narration;
  /** The slide has a □ or a choice that the child can still answer. */
  isAwaitingAnswer: boolean;
}

const PLAY_BUTTON_SIZE = 56;
const COMPACT_PLAY_BUTTON_SIZE = 50;

/** Two rows, or one in a compact window, where PlayerMenu has the replay and the speed. */
const PlayerControls = ({
  explanationId,
  slideNavigation,
  narration,
  isAwaitingAnswer,
}: PlayerControlsProps) => {
  const styles = useStyles();
  const t = useText('player');
  const navigation = useNavigation();
  const {rate, isQuiet, selectNextRate, toggleQuietMode} =
    usePlayerPreferences();
  const isCompact = useIsCompact();
  const {slideIndex, canShowSlide, showSlide} = slideNavigation;
  const {hasAudio, isAudible, isPlaying, isFinished} = narration;
  const isNextSuggested =
    isFinished && !isAwaitingAnswer && canShowSlide(slideIndex + 1);

  const getTurnProps = (index: number) => ({
    isDisabled: !canShowSlide(index),
    onPress: () => showSlide(index),
  });
  const getPlayProps = () => {
    if (isQuiet) {
      return {
        icon: 'volume-off',
        label: t('menu.endQuietMode'),
        onPress: toggleQuietMode,
      } as const;
    }
    return isPlaying
      ? ({icon: 'pause', label: t('pause'), onPress: narration.pause} as const)
      : ({
          icon: 'play',
          label: t('play'),
          onPress: narration.resume,
          isDisabled: !hasAudio,
        } as const);
  };

  const previousButton = (
    <IconButton
      icon="chevron-left"
      label={t('previous')}
      {...getTurnProps(slideIndex - 1)}
    />
  );
  const playButton = (
    <IconButton
      variant={isFinished ? 'surface' : 'primary'}
      size={isCompact ? COMPACT_PLAY_BUTTON_SIZE : PLAY_BUTTON_SIZE}
      {...getPlayProps()}
    />
  );
  const nextButton = (
    <IconButton
      variant={isNextSuggested ? 'primary' : 'surface'}
      icon="chevron-right"
      label={t('next')}
      {...getTurnProps(slideIndex + 1)}
    />
  );
  const chatButton = (
    <Button
      variant="secondary"
      icon="chat-question"
      label={t('openChat')}
      isStacked={isCompact}
      onPress={() => navigation.navigate('Chat', {explanationId, slideIndex})}
      style={layout.fill}
    />
  );
  const similarProblemsButton = (
    <Button
      variant="accent"
      icon="pencil"
      label={t('openSimilarProblems')}
      isStacked={isCompact}
      onPress={() => navigation.navigate('SimilarProblems', {explanationId})}
      style={layout.fill}
    />
  );

  return isCompact ? (
    <View style={styles.compactRow}>
      {chatButton}
      {previousButton}
      {playButton}
      {nextButton}
      {similarProblemsButton}
    </View>
  ) : (
    <>
      <View style={styles.transport}>
        {previousButton}
        <IconButton
          icon="replay"
          label={t('replay')}
          isDisabled={!isAudible}
          onPress={() => narration.playSentence(0)}
        />
        {playButton}
        <Touchable
          label={t('rate', {rate})}
          disabled={!isAudible}
          onPress={selectNextRate}
          style={styles.rateButton}>
          <RubyText
            size={rate === 1 ? 16 : 13}
            isBold
            isCentered>{`×${rate}`}</RubyText>
        </Touchable>
        {nextButton}
      </View>
      <View style={layout.row}>
        {chatButton}
        {similarProblemsButton}
      </View>
    </>
  );
};

export default PlayerControls;

const useStyles = createStyles(colors => ({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  compactRow: {...layout.row, gap: spacing.xs, marginHorizontal: -spacing.xs},
  rateButton: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
