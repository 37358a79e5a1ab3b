import type {ExplanationSummary} from '@pintoku/common';
import {Image} from 'expo-image';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radii} from '../../config/theme';
import {useMediaUri} from '../../hooks/useMediaUri';
import {useTheme} from '../../hooks/useTheme';
import Icon from '../Icon';
import RubyText from '../RubyText';
import {findShortNotation} from './problemExcerpt';

const BACKGROUNDS = ['pastelYellow', 'pastelBlue', 'pastelGreen'] as const;
const TILE_WIDTH = 68;
const NOTATION_FONT_SIZE = 15;

/** A topic keeps its colour wherever it appears. */
function getBackground(topic: string) {
  const checksum = Array.from(topic).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return BACKGROUNDS[checksum % BACKGROUNDS.length];
}

interface ProblemTileProps {
  summary: ExplanationSummary;
  /** Shows a short expression in type rather than the photo's thumbnail. */
  prefersNotation: boolean;
}

const ProblemTile = ({summary, prefersNotation}: ProblemTileProps) => {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const notation = prefersNotation
    ? findShortNotation(
        summary.problemText,
        (TILE_WIDTH - 6) / (NOTATION_FONT_SIZE * fontScale),
      )
    : null;
  const uri = useMediaUri({
    explanationId: summary.id,
    path: notation ? null : summary.thumbnailUrl,
    type: 'image',
  });
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {backgroundColor: colors[getBackground(summary.topic)]},
      ]}>
      {notation !== null && (
        <RubyText size={NOTATION_FONT_SIZE}>{notation}</RubyText>
      )}
      {uri !== null && (
        <Image
          source={{uri}}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          style={styles.thumbnail}
        />
      )}
      {!notation && !uri && (
        <Icon
          name={summary.isExample ? 'book-open-variant' : 'image-outline'}
        />
      )}
    </View>
  );
};

export default ProblemTile;

const styles = StyleSheet.create({
  thumbnail: {position: 'absolute', inset: 6, borderRadius: 4},
  tile: {
    width: TILE_WIDTH,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.input,
  },
});
