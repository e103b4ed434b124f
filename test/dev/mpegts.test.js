import {playStudioClip} from '../../dev/fakeSrt/studio/playStudioClip';
import {createDemuxer} from '../../dev/mpegts/createDemuxer';
import {createMuxer} from '../../dev/mpegts/createMuxer';
import {PACKET_BYTE_COUNT, concatBytes} from '../../dev/mpegts/format';
import {encodeOpusAccessUnit, splitOpusPackets} from '../../dev/mpegts/framing';

function buildFrame(byteCount, overrides) {
  const data = Uint8Array.from({length: byteCount}, (_, index) => index);
  return {codec: 'h264', data, timestampUs: 0, isKeyframe: true, ...overrides};
}

function demuxFrames(chunks) {
  const frames = [];
  createDemuxer(frame => frames.push(frame)).pushBytes(concatBytes(chunks));
  return frames;
}

afterEach(() => jest.useRealTimers());

test.each([1, 161, 162, 163, 345, 346])('restores a frame of %i bytes', byteCount => {
  const frame = buildFrame(byteCount);

  const frames = demuxFrames([createMuxer(['h264', 'opus']).muxFrame(frame)]);

  expect(frames.map(({data}) => data)).toEqual([frame.data]);
});

test('ends a frame that exceeds the PES length field at the next frame', () => {
  const chunks = [buildFrame(70000), buildFrame(10)].map(createMuxer(['h264']).muxFrame);

  expect(demuxFrames(chunks).map(({data}) => data.length)).toEqual([70000, 10]);
});

test('keeps the interval between timestamps above 32 bits', () => {
  const intervalUs = 20 * 3600 * 1e6;
  const frames = [buildFrame(10), buildFrame(10, {codec: 'opus', timestampUs: intervalUs})];

  const [first, second] = demuxFrames(frames.map(createMuxer(['h264', 'opus']).muxFrame));

  expect(second.timestampUs - first.timestampUs).toBe(intervalUs);
});

test('discards a frame that lost a packet', () => {
  const [damaged, intact] = [buildFrame(1000), buildFrame(10)].map(createMuxer(['h264']).muxFrame);

  const frames = demuxFrames([damaged.subarray(0, -PACKET_BYTE_COUNT), intact]);

  expect(frames.map(({data}) => data.length)).toEqual([10]);
});

test('splits Opus access units into their packets', () => {
  const packets = [3, 255, 600].map(byteCount => buildFrame(byteCount).data);

  expect(splitOpusPackets(concatBytes(packets.map(encodeOpusAccessUnit)))).toEqual(packets);
});

test.each([
  ['h264', 40],
  ['aac', 21],
])('the studio clip loops %s frames %i ms apart', (codec, expectedIntervalMs) => {
  jest.useFakeTimers();
  const chunks = [];

  playStudioClip([codec], chunk => chunks.push(chunk));
  jest.advanceTimersByTime(7000);

  const timesMs = demuxFrames(chunks).map(frame => frame.timestampUs / 1000);
  const intervalsMs = timesMs.slice(1).map((timeMs, index) => Math.round(timeMs - timesMs[index]));
  expect(new Set(intervalsMs)).toEqual(new Set([expectedIntervalMs]));
});
