import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY, runTool} from './project';

const DEVELOPMENT_PATH_PATTERN =
  /^(bench|dev|scripts|server|test|node_modules\/react-native-web)\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns those of the absolute `sourcePaths` that must not ship, relative to the project. */
export function findDevelopmentSources(sourcePaths) {
  return sourcePaths
    .map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath).replaceAll(path.sep, '/'))
    .filter(relativePath => DEVELOPMENT_PATH_PATTERN.test(relativePath));
}

/** Builds the release bundle of `platform`, checks its sources and compiles it to bytecode. */
export function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runTool('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }

  const hermescPath = require.resolve(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`);
  runTool(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return {moduleCount: sources.length, byteCount: statSync(bytecodePath).size};
}
