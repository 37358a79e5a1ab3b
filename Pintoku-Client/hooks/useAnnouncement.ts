import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {getPlainText} from '../components/text/plainText';

/** Has VoiceOver read `markup` when it appears or changes, since React Native ignores `aria-live` on iOS. */
export function useAnnouncement(markup: string | undefined): void {
  useEffect(() => {
    if (markup && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(
        getPlainText(markup),
        {queue: true},
      );
    }
  }, [markup]);
}
