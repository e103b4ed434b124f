import {useAnnouncement} from '../hooks/useAnnouncement';
import {Chip} from './Chip';

const PENDING_COLORS = {fillColor: 'warningFill', color: 'onWarningFill'};

const CHIPS_BY_STATE = {
  idle: {
    label: 'Idle',
    icon: 'circle-outline',
    iconSize: 10,
    fillColor: 'secondaryButton',
    color: 'text',
  },
  connecting: {label: 'Connecting', icon: 'dots-horizontal', ...PENDING_COLORS},
  live: {label: 'Live', icon: 'circle', iconSize: 10, fillColor: 'live'},
  reconnecting: {label: 'Reconnecting', icon: 'sync', ...PENDING_COLORS},
  error: {label: 'Error', icon: 'alert-circle', fillColor: 'secondaryButton', color: 'error'},
};

export const StateChip = ({state}) => {
  const chip = CHIPS_BY_STATE[state];
  useAnnouncement(chip.label);
  return <Chip accessible role="status" aria-live="polite" aria-label={chip.label} {...chip} />;
};
