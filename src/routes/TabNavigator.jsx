import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {textVariants} from '../../assets/styles/typography';
import {Icon} from '../components/Icon';
import {useTheme} from '../hooks/useTheme';
import {PlayerScreen} from '../screens/PlayerScreen';
import {ProfilesScreen} from '../screens/ProfilesScreen';
import {SessionsScreen} from '../screens/SessionsScreen';
import {SettingsScreen} from '../screens/SettingsScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  {name: 'Profiles', component: ProfilesScreen, icon: 'video-wireless'},
  {name: 'Player', component: PlayerScreen, icon: 'play-circle'},
  {name: 'Sessions', component: SessionsScreen, icon: 'account-group'},
  {name: 'Settings', component: SettingsScreen, icon: 'cog'},
];

const getTabOptions = (name, icon) => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({focused}) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      size={26}
      color={focused ? 'accentText' : 'secondaryText'}
    />
  ),
});

export const TabNavigator = () => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        // The bar has a fixed height, which a scaled label overflows on Android.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: textVariants.captionBold,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          display: route.params?.isFullScreen ? 'none' : 'flex',
        },
      })}>
      {TABS.map(({name, component, icon}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={getTabOptions(name, icon)}
        />
      ))}
    </Tab.Navigator>
  );
};
