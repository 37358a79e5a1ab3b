import type {ExplanationSummary} from '@pintoku/common';
import {memo, useRef} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {radii, spacing} from '../../config/theme';
import {useOpenExplanation} from '../../hooks/useHistory';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import Icon from '../Icon';
import RubyText from '../RubyText';
import {getPlainText} from '../text/plainText';
import HistoryRow from './HistoryRow';

interface SwipeableHistoryRowProps {
  summary: ExplanationSummary;
  onRequestDelete(summary: ExplanationSummary): void;
}

/** A swipe to the left asks to delete the row; so do a long press and a screen reader's action. */
const SwipeableHistoryRow = ({
  summary,
  onRequestDelete,
}: SwipeableHistoryRowProps) => {
  const styles = useStyles();
  const t = useText('history');
  const openExplanation = useOpenExplanation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row follows the pointer, so a swipe with a mouse also ends as a press on it.
  const hasSwipedRef = useRef(false);

  const renderDeleteAction = () => (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="trash-can-outline" color="onStrong" />
      <RubyText size="caption" color="onStrong" isBold>
        {t('delete.confirm')}
      </RubyText>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (hasSwipedRef.current = true)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRequestDelete(summary);
      }}>
      <HistoryRow
        summary={summary}
        onStartShouldSetResponderCapture={() => (hasSwipedRef.current = false)}
        onPress={() => hasSwipedRef.current || openExplanation(summary)}
        onLongPress={() => hasSwipedRef.current || onRequestDelete(summary)}
        accessibilityActions={[
          {name: 'delete', label: getPlainText(t('delete.confirm'))},
        ]}
        onAccessibilityAction={() => onRequestDelete(summary)}
      />
    </Swipeable>
  );
};

export default memo(SwipeableHistoryRow);

const useStyles = createStyles(colors => ({
  container: {
    overflow: 'visible',
    marginBottom: spacing.md,
    userSelect: 'none',
  },
  deleteAction: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    borderRadius: radii.card + 1,
    backgroundColor: colors.errorStrong,
  },
}));
