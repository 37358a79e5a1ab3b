import {ZenMaruGothic_500Medium} from '@expo-google-fonts/zen-maru-gothic/500Medium';
import {ZenMaruGothic_700Bold} from '@expo-google-fonts/zen-maru-gothic/700Bold';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useFonts} from 'expo-font';
import {useEffect} from 'react';
import {AppState, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {fonts} from './config/theme';
import {ColorSchemeContext} from './hooks/useTheme';
import RootStack from './navigation/RootStack';
import {ServicesContext} from './screens/Contexts/ServicesContext';
import {SessionProvider} from './screens/Contexts/SessionContext';
import type {Services} from './services/Services';

const App = ({services}: {services: Services}) => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.medium]: ZenMaruGothic_500Medium,
    [fonts.bold]: ZenMaruGothic_700Bold,
    [fonts.mathItalic]: require('katex/dist/fonts/KaTeX_Math-Italic.ttf'),
  });

  useEffect(() => {
    onlineManager.setEventListener(services.connectivity.subscribe);
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', state =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ColorSchemeContext value={scheme}>
          <ServicesContext value={services}>
            <SessionProvider>
              {(areFontsLoaded || fontError) && <RootStack />}
            </SessionProvider>
          </ServicesContext>
        </ColorSchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
