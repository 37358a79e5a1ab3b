import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions, View} from 'react-native';
import {radii, shadows, sizes} from '../../config/theme';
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
}

const PLAY_BUTTON_SIZE = 56;
/** In a shorter window the buttons shrink to the smallest touch target, to leave the slide room. */
const MIN_REGULAR_HEIGHT = 700;

const PlayerControls = ({
  explanationId,
  slideNavigation,
  narration,
}: PlayerControlsProps) => {
  const styles = useStyles();
  const t = useText('player');
  const navigation = useNavigation();
  const {rate, isQuiet, selectNextRate, toggleQuietMode} =
    usePlayerPreferences();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const buttonStyle = [layout.fill, isCompact && styles.compactButton];
  const {slideIndex, canShowSlide, showSlide} = slideNavigation;
  const {hasAudio, isAudible, isPlaying} = narration;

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

  return (
    <>
      <View style={styles.transport}>
        <IconButton
          icon="chevron-left"
          label={t('previous')}
          {...getTurnProps(slideIndex - 1)}
        />
        <IconButton
          icon="replay"
          label={t('replay')}
          isDisabled={!isAudible}
          onPress={() => narration.playSentence(0)}
        />
        <IconButton
          variant="primary"
          size={isCompact ? sizes.touchTarget : PLAY_BUTTON_SIZE}
          {...getPlayProps()}
        />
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
        <IconButton
          icon="chevron-right"
          label={t('next')}
          {...getTurnProps(slideIndex + 1)}
        />
      </View>
      <View style={layout.row}>
        <Button
          variant="secondary"
          icon="chat-question"
          label={t('openChat')}
          onPress={() =>
            navigation.navigate('Chat', {explanationId, slideIndex})
          }
          style={buttonStyle}
        />
        <Button
          variant="accent"
          icon="pencil"
          label={t('openSimilarProblems')}
          onPress={() =>
            navigation.navigate('SimilarProblems', {explanationId})
          }
          style={buttonStyle}
        />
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
  compactButton: {minHeight: sizes.touchTarget, paddingVertical: 0},
  rateButton: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
