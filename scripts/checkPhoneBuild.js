// Checks the parts of a phone build that need no phone SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAutolinking} from './phone/checkAutolinking';
import {checkReleaseBundle} from './phone/checkReleaseBundle';
import {PLATFORMS, runTool} from './phone/project';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cueline-bundles-'));

try {
  runTool('npm', ['run', 'generate:nitro']);
  console.log('nitrogen: generated the bindings');

  const linkedPackageCount = checkAutolinking();
  console.log(`autolinking: ${linkedPackageCount} native packages on both platforms`);

  for (const platform of PLATFORMS) {
    const {moduleCount, byteCount} = checkReleaseBundle(platform, outputDirectory);
    console.log(`${platform}: ${moduleCount} modules, ${byteCount} bytes of Hermes bytecode`);
  }
} catch (error) {
  console.error(error.stdout || '', error.message);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, {recursive: true});
}
