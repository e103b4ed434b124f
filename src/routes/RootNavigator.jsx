import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {StatusBar} from 'react-native';
import {useAuth} from '../hooks/useAuth';
import {useTheme} from '../hooks/useTheme';
import {GuestLiveScreen} from '../screens/GuestLiveScreen';
import {JoinScreen} from '../screens/JoinScreen';
import {LiveScreen} from '../screens/LiveScreen';
import {ProfileEditorScreen} from '../screens/ProfileEditorScreen';
import {RemoteControlScreen} from '../screens/RemoteControlScreen';
import {SessionScreen} from '../screens/SessionScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {SignInCodeScreen} from '../screens/SignInCodeScreen';
import {SignInScreen} from '../screens/SignInScreen';
import {TabNavigator} from './TabNavigator';
import {useSessionRouting} from './useSessionRouting';

const Stack = createNativeStackNavigator();

// A full-screen back swipe would compete with sliders.
const SCREEN_OPTIONS = {
  headerShown: false,
  orientation: 'portrait_up',
  fullScreenGestureEnabled: false,
};
const LIVE_OPTIONS = {orientation: 'all', animation: 'fade', gestureEnabled: false};
// Follows the system's rotation lock, so that Player can turn to landscape.
const TABS_OPTIONS = {orientation: 'default'};

function getNavigationTheme({isDark, colors}) {
  const {background, card, text, border, accentText} = colors;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {...baseTheme.colors, background, card, text, border, primary: accentText},
  };
}

const SessionRouting = ({navigationRef}) => {
  useSessionRouting(navigationRef);
  return null;
};

export const RootNavigator = () => {
  const theme = useTheme();
  const {user} = useAuth();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      onReady={() => setIsReady(true)}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {!user && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        )}
        {user && !user.isAnonymous && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={TABS_OPTIONS} />
            <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
            <Stack.Screen name="Live" component={LiveScreen} options={LIVE_OPTIONS} />
            <Stack.Screen name="Session" component={SessionScreen} />
            <Stack.Screen name="RemoteControl" component={RemoteControlScreen} />
          </>
        )}
        <Stack.Screen name="Join" component={JoinScreen} />
        {user && (
          <Stack.Screen name="GuestLive" component={GuestLiveScreen} options={LIVE_OPTIONS} />
        )}
        {user?.isAnonymous && <Stack.Screen name="GuestSettings" component={SettingsScreen} />}
      </Stack.Navigator>
      {isReady && <SessionRouting navigationRef={navigationRef} />}
    </NavigationContainer>
  );
};
