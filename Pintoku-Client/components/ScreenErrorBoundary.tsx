import {useNavigation} from '@react-navigation/native';
import {Component, type ComponentProps, type ReactNode} from 'react';
import {useText} from '../hooks/useText';
import Screen from './Screen';
import {ErrorView} from './StateView';

const ErrorScreen = (props: ComponentProps<typeof ErrorView>) => (
  <Screen
    isRoot={!useNavigation().canGoBack()}
    title={useText('welcome')('appName')}>
    <ErrorView {...props} />
  </Screen>
);

/** Confines a rendering error to its screen. An uncaught one terminates a release build. */
class ScreenErrorBoundary extends Component<{children: ReactNode}> {
  state = {error: null};

  static getDerivedStateFromError(error: unknown) {
    return {error};
  }

  render() {
    const {error} = this.state;
    return error ? (
      <ErrorScreen error={error} onRetry={() => this.setState({error: null})} />
    ) : (
      this.props.children
    );
  }
}

export default ScreenErrorBoundary;
