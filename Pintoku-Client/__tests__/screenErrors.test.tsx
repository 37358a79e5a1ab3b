import {fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Text} from 'react-native';
import Notice from '../components/Notice';
import ScreenErrorBoundary from '../components/ScreenErrorBoundary';

jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useNavigation: () => ({canGoBack: () => true}),
}));
jest.mock('../components/Icon', () => 'Icon');
jest.mock('../components/OfflineBanner', () => 'OfflineBanner');

it('offers a retry and the way back when a screen throws', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('rendering failed');
  });
  render(
    <ScreenErrorBoundary>
      <Content />
    </ScreenErrorBoundary>,
  );
  consoleError.mockRestore();
  expect(screen.getByLabelText('戻る')).toBeVisible();

  Content.mockImplementation(() => <Text>content</Text>);
  fireEvent.press(screen.getByLabelText('もう一度試す'));
  expect(screen.getByText('content')).toBeVisible();
});

it('announces a notice to VoiceOver without its ruby', () => {
  render(<Notice tone="error" message="｜違《ちが》います。" />);
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('違います。', {queue: true});
});
