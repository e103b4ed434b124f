import {startFakeSrt} from '../../dev/fakeSrt/startFakeSrt';
import {closeAfterTest} from '../dev/support/closeAfterTest';
import {H264_480P15} from './support/clips';
import {buildLoopbackEndpoint, PASSPHRASE} from './support/endpoints';
import {ffmpeg} from './support/peers/ffmpeg';
import {expectPeerToRecord} from './support/recordings';
import {waitUntil} from '../waitUntil';

const READ_TIMEOUT_US = 3_000_000;

let fakeSrt;

beforeEach(async () => {
  fakeSrt = closeAfterTest(await startFakeSrt({passphrase: PASSPHRASE}));
});

function buildFakeSrtEndpoint(streamId) {
  return buildLoopbackEndpoint({port: fakeSrt.port, passphrase: PASSPHRASE, streamId});
}

async function recordStudioFeed(urlParameters) {
  const recorder = await ffmpeg.startRecorder(buildFakeSrtEndpoint('read:studio'), {urlParameters});
  return recorder.waitForExit();
}

test('accept: one ffmpeg reads what another publishes', async () => {
  const recorder = await ffmpeg.startRecorder(buildFakeSrtEndpoint('read:feed'));
  await waitUntil(() => fakeSrt.getConnections().length === 1);

  await ffmpeg.startSender(buildFakeSrtEndpoint('publish:feed'), {clip: H264_480P15});

  await expectPeerToRecord(recorder, H264_480P15);
});

test('wrongPassphrase: ffmpeg reports an incorrect passphrase', async () => {
  fakeSrt.setMode('wrongPassphrase');

  const {exitCode, stderr} = await recordStudioFeed();

  expect(exitCode).not.toBe(0);
  expect(stderr).toContain('Incorrect passphrase');
});

test('silent: ffmpeg connects, and its read times out', async () => {
  fakeSrt.setMode('silent');

  const {exitCode, stderr} = await recordStudioFeed({timeout: READ_TIMEOUT_US});

  expect(exitCode).not.toBe(0);
  expect(stderr).not.toMatch(/Connection to .* failed/);
  expect(fakeSrt.getHandshakeCount()).toBe(1);
});

test('drop: the call of ffmpeg gets no answer', async () => {
  fakeSrt.setMode('drop');

  const {stderr} = await recordStudioFeed();

  expect(stderr).toMatch(/Connection to .* failed/);
  expect(fakeSrt.getHandshakeCount()).toBe(0);
});

test('drop for 2 s: ffmpeg connects afterwards', async () => {
  fakeSrt.setMode('drop', {durationSec: 2});

  const {exitCode} = await recordStudioFeed({connect_timeout: 30000});

  expect(exitCode).toBe(0);
});
