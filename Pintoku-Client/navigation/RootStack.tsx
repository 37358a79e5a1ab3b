import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactNode} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import ScreenErrorBoundary from '../components/ScreenErrorBoundary';
import {useAccountQuery} from '../hooks/useAccountQuery';
import {useNotifications} from '../hooks/useNotifications';
import {useServerEvents} from '../hooks/useServerEvents';
import {useTheme} from '../hooks/useTheme';
import AccountLoadingScreen from '../screens/AccountLoadingScreen';
import AnswerPageScreen from '../screens/AnswerPageScreen';
import CameraScreen from '../screens/CameraScreen';
import ChangePasswordScreen from '../screens/ChangePasswordScreen';
import ChatScreen from '../screens/ChatScreen';
import ChildFormScreen from '../screens/ChildFormScreen';
import ChildProfileScreen from '../screens/ChildProfileScreen';
import ChildrenScreen from '../screens/ChildrenScreen';
import {AccountProvider} from '../screens/Contexts/AccountContext';
import {useSession} from '../screens/Contexts/SessionContext';
import CorrectionScreen from '../screens/CorrectionScreen';
import CropScreen from '../screens/CropScreen';
import DataExportScreen from '../screens/DataExportScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import GeneratingScreen from '../screens/GeneratingScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import InviteCodeScreen from '../screens/InviteCodeScreen';
import LegalScreen from '../screens/LegalScreen';
import ParentGateScreen from '../screens/ParentGateScreen';
import ParentGuideScreen from '../screens/ParentGuideScreen';
import PasswordResetScreen from '../screens/PasswordResetScreen';
import PlansScreen from '../screens/PlansScreen';
import PlayerScreen from '../screens/PlayerScreen';
import ProgressScreen from '../screens/ProgressScreen';
import ReviewScreen from '../screens/ReviewScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import SignUpScreen from '../screens/SignUpScreen';
import SimilarProblemsScreen from '../screens/SimilarProblemsScreen';
import UnitScreen from '../screens/UnitScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import WorksheetsScreen from '../screens/WorksheetsScreen';
import {navigationRef} from './navigationRef';
import type {Routes} from './routes';

const Stack = createNativeStackNavigator<Routes>();

const EXPIRED_SESSION_STATE = {routes: [{name: 'Welcome'}, {name: 'SignIn'}]};

const renderScreenLayout = ({children}: {children: ReactNode}) => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);

const BackgroundTasks = () => {
  useServerEvents();
  useNotifications();
  return null;
};

/** Every screen of the app. The session decides which of them exist. */
const RootStack = () => {
  const {token, endReason} = useSession();
  const {data: accountState} = useAccountQuery();
  const {scheme, colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const hasProfile = !!accountState?.profiles.length;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <AccountProvider state={accountState}>
      <NavigationContainer
        ref={navigationRef}
        documentTitle={{enabled: false}}
        initialState={
          endReason === 'expired' ? EXPIRED_SESSION_STATE : undefined
        }
        onReady={() => setIsReady(true)}
        theme={{
          ...baseTheme,
          colors: {...baseTheme.colors, background: colors.background},
        }}>
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
          }}>
          {token === null && (
            <>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="SignIn" component={SignInScreen} />
            </>
          )}
          {token !== null && !accountState && (
            <Stack.Screen
              name="AccountLoading"
              component={AccountLoadingScreen}
            />
          )}
          {accountState && !hasProfile && (
            <Stack.Screen name="ChildProfile" component={ChildProfileScreen} />
          )}
          {hasProfile && (
            <>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="Camera" component={CameraScreen} />
              <Stack.Screen
                name="Crop"
                component={CropScreen}
                options={{gestureEnabled: false}}
              />
              <Stack.Screen name="Generating" component={GeneratingScreen} />
              <Stack.Screen
                name="Player"
                component={PlayerScreen}
                options={{fullScreenGestureEnabled: false}}
              />
              <Stack.Screen name="Chat" component={ChatScreen} />
              <Stack.Screen
                name="SimilarProblems"
                component={SimilarProblemsScreen}
              />
              <Stack.Screen name="Correction" component={CorrectionScreen} />
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen
                name="ChangePassword"
                component={ChangePasswordScreen}
              />
              <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
              <Stack.Screen name="ParentGate" component={ParentGateScreen} />
              <Stack.Screen name="ParentGuide" component={ParentGuideScreen} />
              <Stack.Screen name="AnswerPage" component={AnswerPageScreen} />
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen name="Unit" component={UnitScreen} />
              <Stack.Screen name="Progress" component={ProgressScreen} />
              <Stack.Screen name="Worksheets" component={WorksheetsScreen} />
              <Stack.Screen name="Children" component={ChildrenScreen} />
              <Stack.Screen name="ChildForm" component={ChildFormScreen} />
              <Stack.Screen name="DataExport" component={DataExportScreen} />
              <Stack.Screen name="Plans" component={PlansScreen} />
              <Stack.Screen
                name="DeleteAccount"
                component={DeleteAccountScreen}
              />
            </>
          )}
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      {hasProfile && isReady && <BackgroundTasks />}
    </AccountProvider>
  );
};

export default RootStack;
