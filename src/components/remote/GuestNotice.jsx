import {useNow} from '../../hooks/useNow';
import {getLastSeenText} from '../../messages/sessionMessages';
import {getStreamErrorText} from '../../messages/streamMessages';
import {Banner} from '../Banner';
import {DisconnectedBanner} from '../sessions/DisconnectedBanner';

const NOTICES = {
  takenBack: {
    icon: 'hand-back-right-outline',
    title: 'Control taken back',
    message: 'Your changes are rejected until the guest gives control back.',
  },
  phoneCall: {
    icon: 'phone-in-talk',
    title: 'On a phone call',
    message: 'The guest’s microphone is muted until the call ends.',
  },
  away: {
    icon: 'cellphone-off',
    title: 'Away from the Live screen',
    message: 'The camera is paused until the guest returns to it.',
  },
  cameraNotReady: {
    icon: 'camera-off-outline',
    title: 'Camera not ready',
    message: 'Ask the guest to allow the camera and microphone.',
  },
};

const OfflineNotice = ({guest}) => (
  <Banner
    tone="warning"
    icon="wifi-off"
    title="Guest offline"
    message={`${getLastSeenText(guest, useNow())}. Control returns when their phone reconnects.`}
  />
);

function getNotice({state, endpoints, isControlTakenBack}) {
  if (state?.runState === 'error') {
    return {tone: 'error', ...getStreamErrorText(state.lastError, {endpoint: endpoints.outbound})};
  }
  if (isControlTakenBack) {
    return NOTICES.takenBack;
  }
  if (state?.isInPhoneCall) {
    return NOTICES.phoneCall;
  }
  if (!state?.isLiveScreenActive) {
    return NOTICES.away;
  }
  return state.isCameraReady === false ? NOTICES.cameraNotReady : null;
}

/** Shows the most urgent obstacle to controlling `guest`, if there is one. */
export const GuestNotice = ({guest, isDisconnected}) => {
  if (isDisconnected) {
    return <DisconnectedBanner />;
  }
  if (!guest.isOnline) {
    return <OfflineNotice guest={guest} />;
  }
  const notice = getNotice(guest);
  return notice && <Banner tone="warning" {...notice} />;
};
