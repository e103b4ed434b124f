import path from 'node:path';
import {buildIfStale, findSources} from './sources';
import {BUILD_DIRECTORY, MODULE_DIRECTORY, requireTools, runTool} from './tools';

const PACKAGE_DIRECTORY = path.join(MODULE_DIRECTORY, 'ios');
const HOST_PRODUCT = 'SrtEngineHost';

/** SwiftPM locks its scratch directory, so each target has one and a test run delays no host. */
function getPackageArgs(targetName) {
  const scratchDirectory = path.join(BUILD_DIRECTORY, targetName);
  return ['--package-path', PACKAGE_DIRECTORY, '--scratch-path', scratchDirectory];
}

/** Builds the Swift core and its Linux host when stale. Returns the host's command line. */
export async function buildSwiftHost() {
  requireTools(['swift']);
  const args = [...getPackageArgs('swift-host'), '--configuration', 'release'];
  const sourcePaths = [
    path.join(PACKAGE_DIRECTORY, 'Package.swift'),
    ...findSources(path.join(PACKAGE_DIRECTORY, 'Core'), '.swift'),
    ...findSources(path.join(PACKAGE_DIRECTORY, 'Linux'), '.swift'),
  ];
  await buildIfStale('swift-host', sourcePaths, () =>
    runTool('swift', ['build', ...args, '--product', HOST_PRODUCT]),
  );
  // The toolchain may live in a chroot, where alone its binaries find their libraries.
  return ['swift', 'run', '--skip-build', ...args, HOST_PRODUCT];
}

export function testSwiftCore() {
  return runTool('swift', ['test', ...getPackageArgs('swift-tests')]);
}
