import {shouldShowRuby, type MarkupToken} from '@pintoku/common';
import {memo} from 'react';
import {
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {fonts, fontSizes, type ColorName} from '../config/theme';
import {useTheme} from '../hooks/useTheme';
import {
  useReadingLevel,
  type ReadingLevel,
} from '../screens/Contexts/ReadingLevelContext';
import {splitPhrases} from '../utils/splitPhrases';
import {layout} from './layout';
import {parseMathNodes} from './text/mathNodes';
import MathText, {scaleFont, type Font} from './text/MathText';
import {getPlainText, getTokenText} from './text/plainText';

export interface RubyTextProps {
  /** Markup. */
  children: string;
  size?: keyof typeof fontSizes | number;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** Plain paragraphs that fill each line, rather than wrap between phrases. */
  isProse?: boolean;
  maxFontScale?: number;
  role?: 'heading';
  style?: StyleProp<ViewStyle>;
}

const READING_SCALE = 0.5;
const MIN_READING_FONT_SIZE = 8;
/** In characters. Shorter text fits on one line. */
const MIN_WRAPPED_LENGTH = 8;

function needsPhraseLayout(markup: string): boolean {
  return (
    /[｜$]/.test(markup) ||
    (markup.length >= MIN_WRAPPED_LENGTH && /[ぁ-ん\u200b]/.test(markup))
  );
}

/** Joins each word whose reading is hidden with the text around it. */
function applyFuriganaMode(
  phrase: MarkupToken[],
  {grade, furiganaMode}: ReadingLevel,
): MarkupToken[] {
  const tokens: MarkupToken[] = [];
  for (const token of phrase) {
    const previous = tokens.at(-1);
    if (
      token.type === 'math' ||
      (token.type === 'ruby' && shouldShowRuby(token.base, furiganaMode, grade))
    ) {
      tokens.push(token);
    } else if (previous?.type === 'text') {
      previous.text += getTokenText(token);
    } else {
      tokens.push({type: 'text', text: getTokenText(token)});
    }
  }
  return tokens;
}

/** The app's text: markup laid out natively, with ruby in the active furigana mode. */
const RubyText = ({
  children: markup,
  size = 'body',
  color = 'text',
  isBold = false,
  isCentered = false,
  isProse = false,
  maxFontScale = Infinity,
  role,
  style,
}: RubyTextProps) => {
  const {colors} = useTheme();
  const readingLevel = useReadingLevel();
  const {fontScale} = useWindowDimensions();
  // Text multiplies its font size by `fontScale`.
  const fontSize =
    (typeof size === 'number' ? size : fontSizes[size]) *
    Math.min(1, maxFontScale / fontScale);
  const font: Font = {
    color: colors[color],
    fontFamily: isBold ? fonts.bold : fonts.medium,
    fontSize,
    lineHeight: Math.round(fontSize * 1.5),
  };

  if (isProse || !needsPhraseLayout(markup)) {
    return (
      <Text
        role={role}
        style={[font, styles.block, isCentered && styles.centeredText, style]}>
        {getPlainText(markup)}
      </Text>
    );
  }

  const scaledFontSize = fontSize * fontScale;
  const readingFont = scaleFont(
    {...font, fontFamily: fonts.medium},
    Math.max(READING_SCALE, MIN_READING_FONT_SIZE / scaledFontSize),
  );
  // A reading takes no height, so that every token centres on one axis; its phrase reserves the room.
  const leadingOverlap = scaledFontSize * 0.25;
  const readingHeight = readingFont.lineHeight * fontScale - leadingOverlap;
  const readingOffsets = {
    marginTop: -readingHeight,
    marginBottom: -leadingOverlap,
    marginHorizontal: -scaledFontSize * 0.15,
  };

  const renderToken = (token: MarkupToken, index: number) => {
    if (token.type === 'math') {
      return (
        <MathText key={index} nodes={parseMathNodes(token.latex)} font={font} />
      );
    }
    return token.type === 'ruby' ? (
      <View key={index} style={styles.ruby}>
        <Text testID="ruby-reading" style={[readingFont, readingOffsets]}>
          {token.reading}
        </Text>
        <Text style={font}>{token.base}</Text>
      </View>
    ) : (
      <Text
        key={index}
        style={[font, styles.block, isCentered && styles.centeredText]}>
        {token.text}
      </Text>
    );
  };

  const renderLine = (line: string, lineIndex: number) => {
    const phrases = splitPhrases(line).map(phrase =>
      applyFuriganaMode(phrase, readingLevel),
    );
    const padding = phrases.flat().some(token => token.type === 'ruby') && {
      paddingTop: readingHeight,
    };
    return (
      <View
        key={lineIndex}
        aria-hidden
        style={[styles.row, isCentered && styles.centeredRow]}>
        {phrases.map((phrase, index) => (
          <View key={index} style={[styles.row, padding]}>
            {phrase.map(renderToken)}
          </View>
        ))}
      </View>
    );
  };

  return (
    <View style={[styles.block, style]}>
      {markup.split('\n').map(renderLine)}
      <Text role={role} style={layout.screenReaderText}>
        {getPlainText(markup)}
      </Text>
    </View>
  );
};

export default memo(RubyText);

const styles = StyleSheet.create({
  block: {flexShrink: 1, maxWidth: '100%'},
  centeredText: {textAlign: 'center'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
  },
  centeredRow: {justifyContent: 'center'},
  ruby: {alignItems: 'center'},
});
