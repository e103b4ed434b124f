import {CORE_NAMES} from '../../dev/engine/startHost';
import {KEY_LENGTHS} from '../../src/profiles/profileOptions';
import {H264_480P15} from './support/clips';
import {createEndpoints, PASSPHRASE} from './support/endpoints';
import {ffmpeg} from './support/peers/ffmpeg';
import {startMediaMtx} from './support/peers/mediamtx';
import {startMonitor} from './support/peers/srtLiveTransmit';
import {expectPeerToRecord} from './support/recordings';
import {setUpApp} from './support/setUpApp';

const WRONG_PASSPHRASE = 'another-passphrase';

async function expectFailureWithoutRetry(stream, errorCode) {
  await stream.waitForState('error');
  expect(stream.getRun().lastError).toBe(errorCode);
  expect(stream.states).toEqual(['connecting', 'error']);
}

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  test.each(KEY_LENGTHS)(
    'field scenario: key length %i delivers decodable media',
    async pbKeyLen => {
      const {appEndpoint, peerEndpoint} = await createEndpoints({passphrase: PASSPHRASE, pbKeyLen});
      // With 0, the listener accepts the caller's key length.
      const recorder = await ffmpeg.startRecorder({...peerEndpoint, pbKeyLen: 0});

      await app.startSending(appEndpoint, H264_480P15);

      await expectPeerToRecord(recorder, H264_480P15);
    },
  );

  test('acceptance check 7: a sender with the wrong passphrase fails without a retry', async () => {
    const {appEndpoint, peerEndpoint} = await createEndpoints({passphrase: WRONG_PASSPHRASE});
    await startMonitor({...peerEndpoint, passphrase: PASSPHRASE});

    const outbound = await app.startSending(appEndpoint, H264_480P15);

    await expectFailureWithoutRetry(outbound, 'PASSPHRASE_MISMATCH');
  });

  test('a receiver with the wrong passphrase fails without a retry', async () => {
    const {appEndpoint, peerEndpoint} = await createEndpoints({passphrase: WRONG_PASSPHRASE});
    await ffmpeg.startSender({...peerEndpoint, passphrase: PASSPHRASE}, {clip: H264_480P15});

    const inbound = app.startReceiving(appEndpoint);

    await expectFailureWithoutRetry(inbound, 'PASSPHRASE_MISMATCH');
  });

  test('MediaMTX refuses the wrong passphrase without a reason, and is not retried', async () => {
    const server = await startMediaMtx({passphrase: PASSPHRASE});
    const endpoint = {...server.publishEndpoint, passphrase: WRONG_PASSPHRASE};

    const outbound = await app.startSending(endpoint, H264_480P15);

    await expectFailureWithoutRetry(outbound, 'SERVER_REFUSED');
  });

  test('field scenario: a caller with a passphrase sends nothing to a listener without one', async () => {
    const {appEndpoint, peerEndpoint} = await createEndpoints({passphrase: PASSPHRASE});
    const monitor = await startMonitor({...peerEndpoint, passphrase: null});

    const outbound = await app.startSending(appEndpoint, H264_480P15);

    await expectFailureWithoutRetry(outbound, 'ENCRYPTION_MISMATCH');
    await monitor.interrupt();
    expect(monitor.getAcceptedCount()).toBe(0);
    expect(monitor.getByteCount()).toBe(0);
  });
});
