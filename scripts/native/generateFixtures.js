// Usage: node -r ./dev/register.js scripts/native/generateFixtures.js
// Rewrites the fixtures that the tests of both cores share. See their README.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {startCoreEngine} from '../../dev/engine/startCoreEngine';
import {MODULE_DIRECTORY} from './tools';

const DIRECTORY = path.join(MODULE_DIRECTORY, 'fixtures/mpegts');
const SOURCES = '-f lavfi -i testsrc2=96x54:15 -f lavfi -i sine=1000:r=48000 -ac 2 -b:a 32k';
const H264 = '-c:v libx264 -g 5 -bf 0';
const HEVC = '-c:v libx265 -x265-params log-level=error:info=0';

const PLAYABLE_STREAMS = {
  'h264-aac': `-t 1 ${H264} -c:a aac`,
  'hevc-open-gop': `-t 1 ${HEVC}:keyint=8:b-adapt=0 -c:a aac -ar 44100 -mpegts_start_pid 900 -mpegts_pmt_start_pid 64`,
  'timestamp-wrap': `-t 1 ${H264} -c:a aac -output_ts_offset 95441.8`,
  'audio-only': '-t 0.5 -vn -c:a aac',
  'video-only': '-t 1 -an -c:v libx264 -x264-params keyint=7:open-gop=1:b-adapt=0',
  'long-pmt': `-t 0.1 -map 0 ${'-map 1 '.repeat(18)}${H264} -c:a aac -c:a:0 ac3 -metadata:s:a language=eng`,
};

const UNSUPPORTED_STREAMS = {
  'mpeg2-mp2': '-t 0.1 -c:v mpeg2video -c:a mp2',
  'h264-opus': `-t 0.1 ${H264} -c:a libopus`,
  'dvb-ac3': '-t 0.1 -vn -c:a ac3 -mpegts_flags system_b',
};

const PARAMETER_SET_CASES = [
  ['h264', 854, 480, `${H264} -profile:v baseline`],
  ['h264', 1280, 720, '-c:v libx264 -profile:v main'],
  ['h264', 1920, 1080, H264],
  ['h264', 1080, 1920, H264],
  ['h264', 1920, 1080, `${H264} -flags +ildct -pix_fmt yuv422p10le`],
  ['h264', 854, 482, `${H264} -pix_fmt yuv444p`],
  ['hevc', 854, 480, HEVC],
  ['hevc', 1920, 1080, `${HEVC} -pix_fmt yuv422p10le`],
  ['hevc', 720, 1280, `${HEVC}:temporal-layers=1`],
];

function runCommand(commandLine) {
  const [toolName, ...args] = commandLine.split(' ');
  return execFileSync(toolName, args, {cwd: DIRECTORY});
}

function writeTable(name, columnNames, rows) {
  const lines = [columnNames, ...rows].map(values => `${values.join(',')}\n`);
  fs.writeFileSync(path.join(DIRECTORY, `${name}.csv`), lines.join(''));
}

function probeStream(name, options) {
  return JSON.parse(runCommand(`ffprobe -v fatal -of json ${options} ${name}.mpegts`));
}

/** ffprobe's video parser finds the keyframes but moves bytes between frames, so it reads twice. */
function probeTrack(name, {index, codec_type: track}) {
  const options = `-select_streams ${index} -show_packets -show_data_hash adler32`;
  const {packets} = probeStream(name, options);
  const rawPackets =
    track === 'video' ? probeStream(name, `-fflags +noparse+nofillin ${options}`).packets : packets;
  return packets.map((packet, packetIndex) => [
    track,
    Math.round(packet.pts_time * 1e6),
    Math.round(packet.dts_time * 1e6),
    packet.flags.includes('K'),
    parseInt(rawPackets[packetIndex].data_hash.split(':')[1], 16),
  ]);
}

function writeAccessUnitTable(name) {
  const {streams} = probeStream(name, '-show_streams');
  const video = streams.find(stream => stream.codec_type === 'video');
  const audio = streams.find(stream => stream.codec_name === 'aac');
  const rows = [video, audio].filter(Boolean).flatMap(stream => probeTrack(name, stream));
  writeTable(name, ['track', 'ptsUs', 'dtsUs', 'isKeyframe', 'adler32'], rows);
}

function writeParameterSetTable() {
  const rows = PARAMETER_SET_CASES.map(([codec, width, height, options]) => {
    const filter = `filter_units=pass_types=${codec === 'h264' ? '7-8' : '32-34'}`;
    const input = `-f lavfi -i color=size=${width}x${height} -frames:v 1`;
    const sets = runCommand(`ffmpeg -v error ${input} ${options} -bsf:v ${filter} -f ${codec} -`);
    return [codec, width, height, sets.toString('hex')];
  });
  writeTable('parameter-sets', ['codec', 'width', 'height', 'annexB'], rows);
}

async function writeMuxerOutput() {
  const engine = await startCoreEngine({core: 'kotlin'});
  const clip = await engine.loadClip(path.join(DIRECTORY, 'h264-aac.mpegts'));
  const sink = engine.createFileSink(path.join(DIRECTORY, 'muxer-output.mpegts'));
  sink.onTracks({codec: clip.codec, hasAudio: true});
  [...clip.videoUnits, ...clip.audioUnits]
    .sort((first, second) => first.ptsUs - second.ptsUs)
    .forEach(unit => (unit.codec ? sink.onVideo(unit) : sink.onAudio(unit)));
  await sink.close();
  await engine.shutdown();
}

async function generateFixtures() {
  for (const [name, options] of Object.entries({...PLAYABLE_STREAMS, ...UNSUPPORTED_STREAMS})) {
    runCommand(`ffmpeg -v error -y ${SOURCES} ${options} -f mpegts ${name}.mpegts`);
  }
  runCommand(
    'gst-launch-1.0 -q filesrc location=h264-aac.mpegts ! tsdemux name=input ' +
      'mpegtsmux name=output ! filesink location=gstreamer.mpegts ' +
      'input. ! queue ! h264parse ! output. input. ! queue ! aacparse ! output.',
  );
  await writeMuxerOutput();
  [...Object.keys(PLAYABLE_STREAMS), 'gstreamer', 'muxer-output'].forEach(writeAccessUnitTable);
  writeParameterSetTable();
}

generateFixtures();
