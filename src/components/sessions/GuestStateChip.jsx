import {Chip} from '../Chip';
import {StateChip} from '../StateChip';

export const GuestStateChip = ({guest}) =>
  guest.isOnline ? (
    <StateChip state={guest.state?.runState ?? 'idle'} />
  ) : (
    <Chip
      accessible
      role="status"
      aria-label="Offline"
      label="Offline"
      icon="wifi-off"
      fillColor="secondaryButton"
      color="secondaryText"
    />
  );
