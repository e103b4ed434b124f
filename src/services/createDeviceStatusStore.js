import {createStore} from '../utils/createStore';

export function createDeviceStatusStore(monitor) {
  const store = createStore({
    batteryPct: null,
    isCharging: false,
    thermalState: 'nominal',
    isLoudspeakerActive: false,
  });
  monitor.start(status => store.update({...status, batteryPct: status.batteryPct ?? null}));

  // The native monitor stops when it is garbage collected, so the store retains it.
  return {...store, monitor};
}
