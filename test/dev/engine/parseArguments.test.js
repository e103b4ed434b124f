import path from 'node:path';
import {parseArguments} from '../../../dev/engine/parseArguments';

const OUTPUT_PATH = path.join(__dirname, 'output.ts');
const SEND = ['send', '--core', 'kotlin', '--url', 'srt://localhost:9000', '--input', __filename];
const RECEIVE = [
  'receive',
  '--core=swift',
  '--url=srt://:9000',
  `--output=${OUTPUT_PATH}`,
  '--duration=1.5',
];

test('reads a send command', () => {
  expect(parseArguments(SEND)).toMatchObject({
    command: 'send',
    core: 'kotlin',
    endpoint: {host: 'localhost', port: 9000, callMode: 'caller'},
    inputPath: __filename,
  });
});

test('reads a receive command', () => {
  expect(parseArguments(RECEIVE)).toMatchObject({
    core: 'swift',
    endpoint: {callMode: 'listener'},
    outputPath: OUTPUT_PATH,
    durationSec: 1.5,
  });
});

test('the core name ignores case', () => {
  expect(parseArguments([...SEND, '--core', 'Swift']).core).toBe('swift');
});

test.each([
  ['The command must be send or receive', []],
  ['send requires --input, --url', ['send', '--core', 'kotlin']],
  ["Unknown option '--duration'", [...SEND, '--duration', '5']],
  ['--core must be kotlin or swift, received "rust"', [...SEND, '--core', 'rust']],
  ['--input must be an existing file', [...SEND, '--input', __dirname]],
  ['port', [...SEND, '--url', 'srt://localhost:70000']],
  ['--output must be a file in an existing directory', [...RECEIVE, `--output=${OUTPUT_PATH}/a`]],
  ['--duration must be seconds above 0', [...RECEIVE, '--duration=0']],
  ['received "5s"', [...RECEIVE, '--duration=5s']],
])('an invalid argument is named: %s', (message, args) => {
  expect(() => parseArguments(args)).toThrow(message);
});
