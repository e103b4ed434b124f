// Usage: npm run test:native [-- STEP...]
import {testKotlinCore} from './native/kotlin';
import {lintNativeSources} from './native/lint';
import {testSwiftCore} from './native/swift';
import {requireTools, runTool} from './native/tools';

const KOTLIN_TOOLS = ['kotlinc', 'java'];
const PEER_TOOLS = ['ffmpeg', 'ffprobe', 'gst-launch-1.0', 'mediamtx', 'srt-live-transmit'];

const STEPS = {
  lint: {toolNames: ['ktlint', 'swift', 'swiftc'], run: lintNativeSources},
  kotlin: {toolNames: KOTLIN_TOOLS, run: testKotlinCore},
  swift: {toolNames: ['swift'], run: testSwiftCore},
  interop: {
    toolNames: [...KOTLIN_TOOLS, 'swift', ...PEER_TOOLS],
    run: () => runTool('jest', ['--config', 'test/interop/jest.config.js']),
  },
};

/** Runs every step even after a failure, so that one run reports them all. */
async function runSteps(stepNames) {
  const unknownName = stepNames.find(name => !Object.hasOwn(STEPS, name));
  if (unknownName !== undefined) {
    const knownNames = Object.keys(STEPS).join(', ');
    throw new Error(`STEP must be one of ${knownNames}; received "${unknownName}"`);
  }
  requireTools([...new Set(stepNames.flatMap(name => STEPS[name].toolNames))]);

  const failures = [];
  for (const name of stepNames) {
    console.error(`\n== ${name} ==`);
    await STEPS[name].run().catch(error => failures.push(`Step ${name} failed: ${error.message}`));
  }
  if (failures.length > 0) {
    throw new Error(failures.join('\n'));
  }
  console.log(`Passed: ${stepNames.join(', ')}`);
}

const requestedNames = process.argv.slice(2);
runSteps(requestedNames.length > 0 ? requestedNames : Object.keys(STEPS)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
