import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import Card from '../Card';
import Icon from '../Icon';
import {layout} from '../layout';
import Mascot from '../Mascot';
import RubyText from '../RubyText';

interface OutcomeMessageProps {
  /** Markup, as is `message`. */
  title: string;
  message: string;
  /** A question is not a setback, so it has no apology and no word on the quota. */
  isQuestion?: boolean;
  /** Shown beside the message. */
  action?: ReactNode;
}

/** Why there is no explanation, in the mascot's words. */
const OutcomeMessage = ({
  title,
  message,
  isQuestion,
  action,
}: OutcomeMessageProps) => {
  const t = useText('generating');
  return (
    <Card aria-live="polite">
      <View style={styles.heading}>
        <Mascot
          size={isQuestion ? 48 : 64}
          mood={isQuestion ? 'thinking' : 'sorry'}
        />
        <RubyText role="heading" size={19} isBold style={layout.fill}>
          {title}
        </RubyText>
      </View>
      <View style={layout.row}>
        <RubyText color="textSecondary" style={layout.fill}>
          {message}
        </RubyText>
        {action}
      </View>
      {!isQuestion && (
        <View style={layout.row}>
          <Icon name="check-circle" size={18} color="secondaryStrong" />
          <RubyText size="caption" color="secondaryStrong" isBold>
            {t('quotaUnchanged')}
          </RubyText>
        </View>
      )}
    </Card>
  );
};

export default OutcomeMessage;

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
