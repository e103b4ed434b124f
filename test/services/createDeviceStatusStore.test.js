import {createDeviceStatusStore} from '../../src/services/createDeviceStatusStore';

test('reports an unknown battery level as null', () => {
  const status = {isCharging: true, thermalState: 'serious', isLoudspeakerActive: true};
  const monitor = {start: onChange => onChange({...status, batteryPct: undefined})};

  expect(createDeviceStatusStore(monitor).getSnapshot()).toEqual({...status, batteryPct: null});
});
