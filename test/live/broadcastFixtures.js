import {createBroadcast} from '../../src/live/createBroadcast';
import {buildProfile} from '../fakes/builders';
import {buildCameraCapabilities} from '../fakes/createFakeCamera';
import {createFakeServices} from '../fakes/createFakeServices';
import {advanceTime, CONNECT_MS} from '../streaming/streamFixtures';

export {advanceTime, CONNECT_MS, enableFakeTimers} from '../streaming/streamFixtures';

/** A camera with none of the optional controls, and nothing above 720p30. */
export const BASIC_CAMERA = buildCameraCapabilities({
  frameRatesByResolution: {'480p': [15, 25, 30], '720p': [15, 25, 30], '1080p': []},
  exposureBiasRange: null,
  supportsFocus: false,
  whiteBalanceModes: ['auto'],
  zoomRange: {min: 1, max: 1},
  hasTorch: false,
});

export async function openBroadcast({profile = buildProfile(), ...serviceOverrides} = {}) {
  const services = createFakeServices(serviceOverrides);
  const broadcast = createBroadcast({services, profile, getOrientation: () => 'landscape'});
  await advanceTime(CONNECT_MS);
  return {
    services,
    broadcast,
    engine: services.engine,
    sender: services.engine.senders[0],
    cameraSession: services.camera.getLastSession(),
    getState: broadcast.store.getSnapshot,
    getRunState: () => broadcast.outbound.runStore.getSnapshot().state,
    getReturnState: () => broadcast.inbound.runStore.getSnapshot().state,

    async setForeground(isForeground) {
      services.appState.update({isForeground});
      await advanceTime(0);
    },
  };
}

export async function openLiveBroadcast(options) {
  const fixture = await openBroadcast(options);
  await fixture.broadcast.start();
  await advanceTime(CONNECT_MS);
  return fixture;
}
