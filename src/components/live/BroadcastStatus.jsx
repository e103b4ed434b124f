import {StyleSheet} from 'react-native';
import {useRunStatus} from '../../hooks/useRunStatus';
import {useStore} from '../../hooks/useStore';
import {isRunActive} from '../../live/runState';
import {getStreamErrorText} from '../../messages/streamMessages';
import {isPassphraseMissing} from '../../streaming/connection/socketOptions';
import {Button} from '../Button';
import {CountdownCard} from './CountdownCard';
import {StatusCard} from './StatusCard';

const END_MESSAGES = {
  closed: 'The studio closed this session.',
  expired: 'This session has expired.',
  removed: 'The studio removed you from this session.',
};

const CardButton = props => <Button isSmall style={styles.button} {...props} />;

/** Shows the most urgent thing that the person on camera has to know, if there is one. */
export const BroadcastStatus = ({
  broadcast,
  actions,
  endpoint,
  session,
  onClose,
  onEditProfile,
}) => {
  const {run, status} = useRunStatus(broadcast.outbound, endpoint);
  const hasCameraFailed = useStore(broadcast.store, state => state.hasCameraFailed);
  const editButton = onEditProfile && <CardButton label="Edit profile" onPress={onEditProfile} />;

  if (session?.countdownSec) {
    return (
      <CountdownCard countdownSec={session.countdownSec} onCancel={session.onCancelCountdown} />
    );
  }
  if (hasCameraFailed) {
    return (
      <StatusCard
        icon="camera-off-outline"
        tone="error"
        title="The camera stopped"
        message="Close other apps that use it, then restart it.">
        <CardButton label="Restart camera" variant="primary" onPress={broadcast.retryCamera} />
      </StatusCard>
    );
  }
  if (status && isRunActive(run)) {
    return <StatusCard {...status} />;
  }
  if (session?.endReason) {
    const isLive = run.state === 'live';
    return (
      <StatusCard
        icon="flag-checkered"
        tone="info"
        title="Session ended"
        message={
          isLive ? 'You’re still live until you tap Stop.' : END_MESSAGES[session.endReason]
        }>
        {!isLive && <CardButton label="Done" variant="primary" onPress={onClose} />}
      </StatusCard>
    );
  }
  if (status) {
    return (
      <StatusCard {...status}>
        {editButton}
        <CardButton label="Retry" icon="refresh" variant="primary" onPress={actions.goLive} />
      </StatusCard>
    );
  }
  if (session?.isWaitingForStudio) {
    return (
      <StatusCard
        icon="timer-sand"
        tone="warning"
        title="Waiting for the studio"
        message="You can go live as soon as your producer opens Cueline."
      />
    );
  }
  if (!session && isPassphraseMissing(endpoint)) {
    return (
      <StatusCard
        icon="key-alert-outline"
        tone="error"
        {...getStreamErrorText('PASSPHRASE_MISSING')}>
        {editButton}
      </StatusCard>
    );
  }
  return null;
};

const styles = StyleSheet.create({
  button: {flex: 1},
});
