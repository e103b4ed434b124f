import {readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {PLATFORMS, PROJECT_DIRECTORY, runTool} from './project';

function hasNativeCode(packageName) {
  return readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName)).some(
    entryName => entryName === 'android' || entryName.endsWith('.podspec'),
  );
}

/** Describes what the output of `react-native config` lacks. */
export function findMissingLinks(config, packageNames) {
  return PLATFORMS.flatMap(platform => {
    if (!config.project[platform]) {
      return [`the ${platform} project`];
    }
    return packageNames
      .filter(packageName => !config.dependencies[packageName]?.platforms[platform])
      .map(packageName => `${packageName} on ${platform}`);
  });
}

/** Throws unless both platforms link every library that has native code. Returns their count. */
export function checkAutolinking() {
  const packageNames = Object.keys(dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );
  const config = JSON.parse(runTool('npx', ['react-native', 'config']));
  const missingLinks = findMissingLinks(config, packageNames);
  if (missingLinks.length > 0) {
    throw new Error(`Autolinking does not find ${missingLinks.join(', ')}`);
  }
  return packageNames.length;
}
