import {useEffect, useState} from 'react';

import {LiveView} from '../components/live/LiveView';
import {DarkThemeProvider} from '../context/ThemeContext';
import {useGuestBroadcast} from '../hooks/useGuestBroadcast';
import {useIsStreamActive} from '../hooks/useIsStreamActive';
import {useSessionClient} from '../hooks/useSessionClient';
import {useStore} from '../hooks/useStore';
import {getSessionErrorText} from '../messages/sessionMessages';
import {ConfirmActionSheet} from '../modals/ConfirmActionSheet';

const GuestLive = ({guest, membership}) => {
  const {broadcast, profile, session} = useGuestBroadcast(guest, membership);
  const isStreamActive = useIsStreamActive();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const confirmLeave = () => setIsConfirmingLeave(true);
  const leaveEndedSession = () => guest.leave().catch(confirmLeave);

  return (
    <DarkThemeProvider>
      <LiveView
        broadcast={broadcast}
        profile={profile}
        session={session}
        closeLabel="Leave session"
        onClose={session.endReason && !isStreamActive ? leaveEndedSession : confirmLeave}
      />
      <ConfirmActionSheet
        isVisible={isConfirmingLeave}
        title={`Leave ${profile.name}?`}
        message="Leaving stops your stream and removes the session from this phone. You’ll need the invite to join again."
        confirmLabel="Leave"
        cancelLabel="Stay"
        getErrorText={getSessionErrorText}
        action={guest.leave}
        onClose={() => setIsConfirmingLeave(false)}
      />
    </DarkThemeProvider>
  );
};

export const GuestLiveScreen = ({navigation}) => {
  const {guest} = useSessionClient();
  const membership = useStore(guest.store, snapshot => snapshot.membership);

  useEffect(() => {
    if (!membership) {
      navigation.goBack();
    }
  }, [membership, navigation]);

  return (
    membership && <GuestLive key={membership.session.id} guest={guest} membership={membership} />
  );
};
