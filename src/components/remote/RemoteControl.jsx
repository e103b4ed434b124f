import {useRemoteControl} from '../../hooks/useRemoteControl';
import {getCommandLabel} from '../../messages/commandMessages';
import {ConfirmSheet} from '../../modals/ConfirmSheet';
import {Screen} from '../Screen';
import {GuestStateChip} from '../sessions/GuestStateChip';
import {CameraSection} from './CameraSection';
import {CueSection} from './CueSection';
import {GuestNotice} from './GuestNotice';
import {GuestSection} from './GuestSection';
import {StreamControls} from './StreamControls';
import {TelemetryCard} from './TelemetryCard';
import {VideoSection} from './VideoSection';

/**
 * Each section receives `remote`: `{state, commands, sendCommand, disabled}`. Controls show
 * `state`, which the guest reports, and never the value of a pending command.
 */
export const RemoteControl = ({guest, isDisconnected, onBack}) => {
  const {commands, sendCommand, confirmation} = useRemoteControl(guest);
  const {state} = guest;
  const remote = {state, commands, sendCommand, disabled: isDisconnected || !guest.isOnline};
  const hasSettings = Boolean(state?.effectiveVideo && state.camera);

  return (
    <Screen
      title={guest.displayName}
      onBack={onBack}
      actions={!isDisconnected && <GuestStateChip guest={guest} />}
      footer={hasSettings && <StreamControls remote={remote} />}>
      <GuestNotice guest={guest} isDisconnected={isDisconnected} />
      {hasSettings && (
        <>
          <TelemetryCard guest={guest} remote={remote} />
          <VideoSection remote={remote} />
          {state.capabilities && <CameraSection remote={remote} />}
          <CueSection remote={remote} />
        </>
      )}
      <GuestSection guest={guest} onRemoved={onBack} />
      {confirmation && (
        <ConfirmSheet
          {...confirmation}
          title={`Change the ${getCommandLabel(confirmation.field).toLowerCase()} while live?`}
          message="The guest’s stream reconnects, with a short gap. Some receivers accept only one call, and must be restarted to take the new one."
          confirmLabel="Change and reconnect"
          confirmVariant="primary"
        />
      )}
    </Screen>
  );
};
