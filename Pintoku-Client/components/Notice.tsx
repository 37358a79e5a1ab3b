import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import Icon from './Icon';
import InfoBox, {type InfoBoxProps} from './InfoBox';
import RubyText from './RubyText';

const ICONS = {
  info: {name: 'information', color: 'primaryText'},
  error: {name: 'alert-circle', color: 'error'},
  success: {name: 'check-circle', color: 'secondaryStrong'},
  warning: {name: 'alert', color: 'accentStrong'},
} as const;

interface NoticeProps {
  /** Markup. */
  message: string;
  tone?: InfoBoxProps['tone'];
}

/** One message in an InfoBox, announced to screen readers when it appears. */
const Notice = ({message, tone = 'info'}: NoticeProps) => {
  useAnnouncement(message);
  return (
    <InfoBox
      tone={tone}
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={styles.notice}>
      <Icon size={22} {...ICONS[tone]} />
      <RubyText size={15}>{message}</RubyText>
    </InfoBox>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center'},
});
