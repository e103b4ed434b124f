import {useState} from 'react';

import {Banner} from '../components/Banner';
import {Button} from '../components/Button';
import {IconButton} from '../components/IconButton';
import {Screen} from '../components/Screen';
import {DisconnectedBanner} from '../components/sessions/DisconnectedBanner';
import {GuestList} from '../components/sessions/GuestList';
import {InviteCard} from '../components/sessions/InviteCard';
import {SessionEnded} from '../components/sessions/SessionEnded';
import {useHostedSession} from '../hooks/useHostedSession';
import {useToast} from '../hooks/useToast';
import {getSessionErrorText} from '../messages/sessionMessages';
import {ConfirmActionSheet} from '../modals/ConfirmActionSheet';
import {MenuSheet} from '../modals/MenuSheet';

export const SessionScreen = ({navigation, route}) => {
  const {sessionId} = route.params;
  const {host, session, guests, isDisconnected, isPassphraseMissing} = useHostedSession(sessionId);
  const showToast = useToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  if (session?.status !== 'open') {
    return <SessionEnded session={session} onBack={() => navigation.popToTop()} />;
  }

  const toggleLock = () =>
    host
      .setLocked(sessionId, !session.isLocked)
      .catch(error => showToast({message: getSessionErrorText(error), tone: 'error'}));

  const lockItem = session.isLocked
    ? {icon: 'lock-open-outline', label: 'Unlock session', description: 'Let new guests join'}
    : {icon: 'lock-outline', label: 'Lock session', description: 'Stop new guests from joining'};
  const menuItems = [
    {...lockItem, onPress: toggleLock},
    {
      icon: 'close-circle-outline',
      label: 'Close session',
      description: 'End remote control for everyone',
      isDestructive: true,
      onPress: () => setIsConfirmingClose(true),
    },
  ];

  return (
    <Screen
      title={session.name}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="dots-horizontal"
          label="Session options"
          onPress={() => setIsMenuVisible(true)}
        />
      }>
      {isDisconnected && <DisconnectedBanner />}
      {isPassphraseMissing && (
        <Banner
          tone="warning"
          title="A guest is waiting for the passphrase"
          message="It isn’t on this phone. Open Cueline on the phone that created the session."
        />
      )}
      {session.isLocked && (
        <Banner
          icon="lock"
          title="Session locked"
          message="Nobody new can join."
          action={<Button label="Unlock" isSmall onPress={toggleLock} />}
        />
      )}
      <InviteCard session={session} />
      <GuestList
        session={session}
        guests={guests}
        onOpen={({userId}) => navigation.navigate('RemoteControl', {sessionId, userId})}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={session.name}
        items={menuItems}
        onClose={() => setIsMenuVisible(false)}
      />
      <ConfirmActionSheet
        isVisible={isConfirmingClose}
        title="Close this session?"
        message="The code stops working and remote control ends. Guests who are live keep streaming until they stop. You can’t reopen it."
        confirmLabel="Close session"
        getErrorText={getSessionErrorText}
        action={() => host.closeSession(sessionId)}
        onClose={() => setIsConfirmingClose(false)}
      />
    </Screen>
  );
};
