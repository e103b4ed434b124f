import {isRunActive} from '../../live/runState';
import {CodedError} from '../../utils/CodedError';

function isCaptureRequest({field, value}) {
  return (field === 'isStreaming' && value) || (field === 'micMuted' && !value);
}

/**
 * Returns `executeCommand(command, broadcast)`. It resolves once the change has taken effect, and
 * rejects with an error whose `code` is the reason. `broadcast` is undefined while Live is closed.
 */
export function createCommandExecutor({store, screenStore, countdown, presence}) {
  /** Runs on arrival and after each wait, during which a command can expire or lose its permission. */
  function assertAllowed(command, broadcast) {
    const {id, sessionId, field, expiresAt} = command;
    const {membership, isPresent} = store.getSnapshot();
    if (!isPresent || membership.session.id !== sessionId) {
      throw new CodedError('NOT_IN_SESSION', `This phone is not present in session ${sessionId}`);
    }
    if (membership.isControlTakenBack) {
      throw new CodedError('CONTROL_TAKEN_BACK', `Command ${id} cannot run after take-back`);
    }
    if (presence.getServerTimeMs() >= Date.parse(expiresAt)) {
      throw new CodedError('COMMAND_EXPIRED', `Command ${id} expired at ${expiresAt}`);
    }
    const {isLiveScreenActive} = screenStore.getSnapshot();
    if (!broadcast || (isCaptureRequest(command) && !isLiveScreenActive)) {
      throw new CodedError('LIVE_SCREEN_INACTIVE', `${field} requires an active Live screen`);
    }
  }

  /** Spares the guest a countdown for a start that cannot succeed. */
  function assertStartable(broadcast) {
    const {profile, passphrases} = store.getSnapshot().membership;
    if (profile.outbound.hasPassphrase && !passphrases) {
      throw new CodedError('PASSPHRASE_MISSING', 'The outbound passphrase has not arrived');
    }
    if (!broadcast.store.getSnapshot().isReady) {
      throw new CodedError('CAMERA_NOT_READY', 'A remote start requires a running camera');
    }
  }

  async function startStream(command, broadcast) {
    if (isRunActive(broadcast.outbound.runStore.getSnapshot())) {
      return;
    }
    assertStartable(broadcast);
    const isCompleted = await countdown.start();
    assertAllowed(command, broadcast);
    if (!isCompleted) {
      throw new CodedError('COUNTDOWN_CANCELLED', `The countdown of ${command.id} was cancelled`);
    }
    await broadcast.start({assertAllowed: () => assertAllowed(command, broadcast)});
  }

  function stopStream(broadcast) {
    countdown.cancel();
    broadcast.stop();
  }

  return async function executeCommand(command, broadcast) {
    assertAllowed(command, broadcast);
    const {field, value} = command;
    switch (field) {
      case 'isStreaming':
        return value ? startStream(command, broadcast) : stopStream(broadcast);
      case 'isTallyEnabled':
      case 'cueText':
        return screenStore.update({[field]: value});
      default:
        return broadcast.applySetting(field, value, {
          assertAllowed: () => assertAllowed(command, broadcast),
        });
    }
  };
}
