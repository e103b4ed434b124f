import {AccountActions} from '../components/account/AccountActions';
import {AccountCard} from '../components/account/AccountCard';
import {AppText} from '../components/AppText';
import {Banner} from '../components/Banner';
import {Card} from '../components/Card';
import {Screen} from '../components/Screen';
import {SectionHeader} from '../components/SectionHeader';
import {SegmentedControl} from '../components/SegmentedControl';
import {SwitchRow} from '../components/SwitchRow';
import {ProfileDefaultsForm} from '../forms/ProfileDefaultsForm';
import {useAuth} from '../hooks/useAuth';
import {useServices} from '../hooks/useServices';
import {useSettings} from '../hooks/useSettings';
import {useThemeSetting} from '../hooks/useThemeSetting';
import {useToast} from '../hooks/useToast';
import {formatServerUrl} from '../utils/format';

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export const SettingsScreen = ({navigation}) => {
  const {config} = useServices();
  const {user, serverUrl} = useAuth();
  const {settings, isLoaded, isUnreadable, updateSettings} = useSettings();
  const {theme, isUnreadable: isThemeUnreadable, setTheme} = useThemeSetting();
  const showToast = useToast();

  const showSaveError = () =>
    showToast({tone: 'error', message: 'Couldn’t save that setting. Try again.'});
  const saveSettings = changes => updateSettings(changes).catch(showSaveError);

  return (
    <Screen title="Settings" onBack={user.isAnonymous ? navigation.goBack : undefined}>
      {(isUnreadable || isThemeUnreadable) && (
        <Banner
          tone="warning"
          title="Your settings can’t be read"
          message="They were kept, and the standard ones apply for now."
        />
      )}
      <AccountCard />
      <SectionHeader title="Theme" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={nextTheme => setTheme(nextTheme).catch(showSaveError)}
      />
      {isLoaded && !user.isAnonymous && (
        <>
          <SectionHeader title="Defaults for new profiles" />
          <ProfileDefaultsForm
            profileDefaults={settings.profileDefaults}
            onChange={profileDefaults => saveSettings({profileDefaults})}
          />
        </>
      )}
      <SectionHeader title="Privacy" />
      <Card>
        <SwitchRow
          label="Share diagnostics"
          description="Sends each stream’s length, mode, codec, reconnects and error, with the app version. It isn’t linked to you."
          value={settings.isDiagnosticsEnabled}
          onChange={isDiagnosticsEnabled => saveSettings({isDiagnosticsEnabled})}
        />
      </Card>
      <SectionHeader title="Account" />
      <AccountActions />
      <AppText variant="caption" color="secondaryText" isCentered>
        Cueline {config.appVersion} · {formatServerUrl(serverUrl)}
      </AppText>
    </Screen>
  );
};
