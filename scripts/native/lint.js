import {findSources} from './sources';
import {ROOT_DIRECTORY, runTool} from './tools';

/** Also covers the files that import a phone SDK, which can be parsed here but not compiled. */
export async function lintNativeSources() {
  const swiftPaths = findSources(ROOT_DIRECTORY, '.swift');
  const results = await Promise.allSettled([
    runTool('ktlint', ['--relative', ...findSources(ROOT_DIRECTORY, '.kt')]),
    runTool('swift', ['format', 'lint', '--strict', ...swiftPaths]),
    runTool('swiftc', ['-parse', ...swiftPaths]),
  ]);
  const messages = results.flatMap(result => result.reason?.message ?? []);
  if (messages.length > 0) {
    throw new Error(messages.join('; '));
  }
}
