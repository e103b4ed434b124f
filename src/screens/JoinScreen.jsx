import {useNavigationState} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {IconButton} from '../components/IconButton';
import {Screen} from '../components/Screen';
import {JoinedSessionBanner} from '../components/sessions/JoinedSessionBanner';
import {JoinForm} from '../forms/JoinForm';
import {useAuth} from '../hooks/useAuth';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {useJoinForm} from '../hooks/useJoinForm';
import {OtherServerSheet} from '../modals/OtherServerSheet';
import {QrScannerModal} from '../modals/QrScannerModal';
import {ServerSheet} from '../modals/ServerSheet';
import {formatServerUrl} from '../utils/format';

const TITLE = 'Join a session';

function getInstruction({isFromLink, isNewServer, serverUrl}) {
  if (isNewServer) {
    return `You’re invited to a session on ${formatServerUrl(serverUrl)}.`;
  }
  return isFromLink ? 'Your invite has filled in the code.' : 'Enter the code from your producer.';
}

/** Joining may sign the user in, and the navigator has GuestLive only once it has rendered that. */
function useOpenLive(navigation, isRootScreen) {
  const [isRequested, setIsRequested] = useState(false);
  const hasRoute = useNavigationState(({routeNames}) => routeNames.includes('GuestLive'));

  useEffect(() => {
    if (isRequested && hasRoute) {
      const openScreen = isRootScreen ? navigation.navigate : navigation.replace;
      setIsRequested(false);
      openScreen('GuestLive');
    }
  }, [isRequested, hasRoute, isRootScreen, navigation]);

  return () => setIsRequested(true);
}

export const JoinScreen = ({navigation, route}) => {
  const {user} = useAuth();
  const isShortWindow = useIsShortWindow();
  const [isScanning, setIsScanning] = useState(false);
  const [isChoosingServer, setIsChoosingServer] = useState(false);
  const isRootScreen = Boolean(user?.isAnonymous);
  const openLive = useOpenLive(navigation, isRootScreen);
  const form = useJoinForm({linkInvite: route.params, onJoined: openLive});

  // A failed join on another server leaves this screen alone in the stack, signed out.
  const goBack = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('SignIn');

  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label="Settings"
      onPress={() => navigation.navigate('GuestSettings')}
    />
  );

  return (
    <Screen
      title={isShortWindow ? TITLE : undefined}
      onBack={isRootScreen ? undefined : goBack}
      actions={isRootScreen ? settingsButton : undefined}>
      {!form.isJoining && <JoinedSessionBanner onReturn={openLive} />}
      {!isShortWindow && (
        <AppText role="heading" variant="display">
          {TITLE}
        </AppText>
      )}
      <AppText color="secondaryText">{getInstruction(form)}</AppText>
      <JoinForm form={form} onScan={() => setIsScanning(true)} />
      {!form.serverUrl && (
        <Button
          label="Enter server address"
          variant="link"
          onPress={() => setIsChoosingServer(true)}
        />
      )}
      <ServerSheet isVisible={isChoosingServer} onClose={() => setIsChoosingServer(false)} />
      <QrScannerModal
        isVisible={isScanning}
        hint="Point at the session’s QR code"
        onScan={form.applyInviteText}
        onClose={() => setIsScanning(false)}
      />
      <OtherServerSheet
        isVisible={form.isConfirmingServer}
        serverUrl={form.serverUrl}
        onConfirm={form.confirmServer}
        onCancel={form.cancelServer}
      />
    </Screen>
  );
};
