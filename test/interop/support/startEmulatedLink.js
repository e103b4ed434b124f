import {setTimeout as sleep} from 'node:timers/promises';
import {startLinkEmulator} from '../../../dev/linkEmulator/startLinkEmulator';
import {closeAfterTest} from '../../dev/support/closeAfterTest';
import {createEndpoints} from './endpoints';

/** Resolves to the endpoints of an app that calls its peer through the link emulator. */
export async function startEmulatedLink(endpointOverrides) {
  const {appEndpoint, peerEndpoint} = await createEndpoints(endpointOverrides);
  const emulator = closeAfterTest(await startLinkEmulator({targetPort: peerEndpoint.port}));

  return {
    appEndpoint: {...appEndpoint, port: emulator.port},
    peerEndpoint,
    setConditions: emulator.setConditions,

    /** Applies `conditions` for `durationMs`, and resolves when the link is ideal again. */
    async impairFor(durationMs, conditions) {
      emulator.setConditions(conditions);
      await sleep(durationMs);
      emulator.setConditions({});
    },
  };
}
