import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './src/components/ToastHost';
import {AuthProvider} from './src/context/AuthContext';
import {ProfilesProvider} from './src/context/ProfilesContext';
import {ServicesContext} from './src/context/ServicesContext';
import {SessionsProvider} from './src/context/SessionsContext';
import {SettingsProvider} from './src/context/SettingsContext';
import {StreamActivityProvider} from './src/context/StreamActivityContext';
import {ThemeProvider} from './src/context/ThemeContext';
import {ToastProvider} from './src/context/ToastContext';
import {RootNavigator} from './src/routes/RootNavigator';

export const App = ({services}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <ThemeProvider>
          <ToastProvider>
            <StreamActivityProvider>
              <AuthProvider>
                <SettingsProvider>
                  <ProfilesProvider>
                    <SessionsProvider>
                      <RootNavigator />
                    </SessionsProvider>
                  </ProfilesProvider>
                </SettingsProvider>
              </AuthProvider>
            </StreamActivityProvider>
            <ToastHost />
          </ToastProvider>
        </ThemeProvider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
