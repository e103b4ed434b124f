import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {BUILD_DIRECTORY} from './tools';

const GENERATED_DIRECTORY_PATTERN = /^(\..*|build|DerivedData|nitrogen|node_modules|Pods|vendor)$/;

/** Returns the paths under `directory` that end in `extension`, without dependencies and output. */
export function findSources(directory, extension) {
  return fs.readdirSync(directory, {withFileTypes: true}).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORY_PATTERN.test(entry.name) ? [] : findSources(entryPath, extension);
    }
    return entry.name.endsWith(extension) ? [entryPath] : [];
  });
}

/** Awaits `build()` unless it last succeeded for `targetName` with the same `sourcePaths` content. */
export async function buildIfStale(targetName, sourcePaths, build) {
  const hash = createHash('sha256');
  sourcePaths.forEach(sourcePath => hash.update(sourcePath).update(fs.readFileSync(sourcePath)));
  const digest = hash.digest('hex');
  const digestPath = path.join(BUILD_DIRECTORY, `${targetName}.sha256`);
  if (fs.existsSync(digestPath) && fs.readFileSync(digestPath, 'utf8') === digest) {
    return;
  }
  fs.mkdirSync(BUILD_DIRECTORY, {recursive: true});
  process.stderr.write(`Building ${targetName}\n`);
  await build();
  fs.writeFileSync(digestPath, digest);
}
