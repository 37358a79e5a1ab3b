import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True in a short window or with large system text, where headers and controls give up height to the content. */
export function useIsCompact(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_REGULAR_HEIGHT;
}
