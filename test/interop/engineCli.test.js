import {CORE_NAMES} from '../../dev/engine/startHost';
import {scripts} from '../../package.json';
import {H264_480P15} from './support/clips';
import {createEndpoints, formatSrtUrl, PASSPHRASE} from './support/endpoints';
import {ffmpeg} from './support/peers/ffmpeg';
import {createTemporaryPath, startProcess} from './support/processes';
import {
  decodeTrack,
  expectExcerptOfClip,
  getHashes,
  RECORDING_DURATION_SEC,
} from './support/recordings';

const SUCCESS_LINES = ['{"state":"connecting"}', '{"state":"live"}', '{"state":"idle"}'];

/** Runs the script of `npm run engine` directly, since killing npm would leave its child running. */
async function runEngine(commandName, options) {
  const [executable, ...scriptArgs] = scripts.engine.split(' ');
  const optionArgs = Object.entries(options).flatMap(([name, value]) => [`--${name}`, `${value}`]);
  const cli = startProcess(executable, [...scriptArgs, commandName, ...optionArgs]);
  const {exitCode, stdout, stderr} = await cli.waitForExit();
  return {exitCode, lines: stdout.match(/.+/g) ?? [], stderr};
}

/** Resolves to the path of a file that ends before a recorder stops. */
async function createShortFile() {
  const filePath = createTemporaryPath('input.ts');
  const args = ['-i', H264_480P15.filePath, '-c', 'copy', '-t', '2', filePath];
  await startProcess('ffmpeg', args).waitForExit();
  return filePath;
}

async function decodeHashes(filePath) {
  return {
    video: getHashes(await decodeTrack(filePath, 'video')),
    audio: getHashes(await decodeTrack(filePath, 'audio')),
  };
}

describe.each(CORE_NAMES)('%s core', core => {
  test('send delivers the file from its first frame to its last, and exits with 0', async () => {
    const input = await createShortFile();
    const {appEndpoint, peerEndpoint} = await createEndpoints();
    const recorder = await ffmpeg.startRecorder(peerEndpoint);

    const result = await runEngine('send', {core, input, url: formatSrtUrl(appEndpoint)});

    expect(result).toMatchObject({exitCode: 0, lines: SUCCESS_LINES});
    await recorder.waitForExit();
    expect(await decodeHashes(recorder.filePath)).toEqual(await decodeHashes(input));
  });

  test('receive records the feed, and exits with 0', async () => {
    const output = createTemporaryPath('output.ts');
    const {appEndpoint, peerEndpoint} = await createEndpoints();
    await ffmpeg.startSender(peerEndpoint, {clip: H264_480P15});
    const url = formatSrtUrl(appEndpoint);

    const result = await runEngine('receive', {
      core,
      url,
      output,
      duration: RECORDING_DURATION_SEC,
    });

    expect(result).toMatchObject({exitCode: 0, lines: SUCCESS_LINES});
    await expectExcerptOfClip(output, H264_480P15);
  });

  test('a failed run prints lastError, and exits with 1', async () => {
    const {appEndpoint, peerEndpoint} = await createEndpoints({passphrase: PASSPHRASE});
    await ffmpeg.startRecorder(peerEndpoint);
    const url = formatSrtUrl({...appEndpoint, passphrase: 'another-passphrase'});

    const result = await runEngine('send', {core, input: H264_480P15.filePath, url});

    expect(result).toMatchObject({
      exitCode: 1,
      lines: ['{"state":"connecting"}', '{"state":"error","lastError":"PASSPHRASE_MISMATCH"}'],
    });
  });
});

test('a missing argument is named on stderr, and exits with 2', async () => {
  const result = await runEngine('send', {core: 'kotlin', input: H264_480P15.filePath});

  expect(result).toEqual({
    exitCode: 2,
    lines: [],
    stderr: expect.stringContaining('send requires --url'),
  });
});
