import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {buildIfStale, findSources} from './sources';
import {BUILD_DIRECTORY, MODULE_DIRECTORY, requireTools, runTool} from './tools';

const SOURCE_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src');
const CORE_DIRECTORY = path.join(SOURCE_DIRECTORY, 'main/java/app/cueline/engine/core');
const HOST_DIRECTORY = path.join(SOURCE_DIRECTORY, 'linuxMain/kotlin');
const TEST_DIRECTORY = path.join(SOURCE_DIRECTORY, 'linuxTest/kotlin');
const HOST_JAR = path.join(BUILD_DIRECTORY, 'kotlin-host.jar');
const TEST_JAR = path.join(BUILD_DIRECTORY, 'kotlin-tests.jar');
const DEBIAN_JAR_DIRECTORY = '/usr/share/java';

function getDebianJar(jarName, packageName) {
  const jarPath = path.join(DEBIAN_JAR_DIRECTORY, jarName);
  if (!fs.existsSync(jarPath)) {
    throw new Error(`Not found: ${jarPath}, from the Debian package ${packageName}`);
  }
  return jarPath;
}

const getJnaJar = () => getDebianJar('jna.jar', 'libjna-java');
const findHostSources = () => [CORE_DIRECTORY, HOST_DIRECTORY].flatMap(findKotlinSources);
const findKotlinSources = directory => findSources(directory, '.kt');
const toClasspathArgs = jarPaths => ['-cp', jarPaths.join(path.delimiter)];

/** The compiler reports its own directory, because the `kotlinc` on PATH may be a wrapper script. */
function getKotlinTestJars() {
  const {stderr} = spawnSync('kotlinc', ['-J-XshowSettings:properties', '-version'], {
    encoding: 'utf8',
  });
  const launcherJar = /java\.class\.path = (.+)/.exec(stderr)?.[1];
  if (!launcherJar) {
    throw new Error(`kotlinc did not report java.class.path: ${stderr}`);
  }
  return ['kotlin-test.jar', 'kotlin-test-junit.jar'].map(jarName =>
    path.join(path.dirname(launcherJar), jarName),
  );
}

/** Replaces `jarPath` atomically, since another process may be building or starting it. */
async function compileJar(jarPath, args) {
  const temporaryPath = path.join(BUILD_DIRECTORY, `${randomUUID()}.jar`);
  await runTool('kotlinc', ['-Werror', '-d', temporaryPath, ...args]);
  fs.renameSync(temporaryPath, jarPath);
}

/** Builds the Kotlin core and its Linux host when stale. Returns the host's command line. */
export async function buildKotlinHost() {
  requireTools(['kotlinc', 'java']);
  const sourcePaths = findHostSources();
  await buildIfStale('kotlin-host', sourcePaths, () =>
    compileJar(HOST_JAR, ['-include-runtime', ...toClasspathArgs([getJnaJar()]), ...sourcePaths]),
  );
  const classpathArgs = toClasspathArgs([HOST_JAR, getJnaJar()]);
  return ['java', '-XX:+UseSerialGC', ...classpathArgs, 'app.cueline.engine.host.MainKt'];
}

export async function testKotlinCore() {
  await buildKotlinHost();
  const testPaths = findKotlinSources(TEST_DIRECTORY);
  const libraryJars = [
    HOST_JAR,
    getJnaJar(),
    getDebianJar('junit4.jar', 'junit4'),
    getDebianJar('hamcrest.jar', 'libhamcrest-java'),
    ...getKotlinTestJars(),
  ];
  await buildIfStale('kotlin-tests', [...findHostSources(), ...testPaths], () =>
    compileJar(TEST_JAR, [
      `-Xfriend-paths=${HOST_JAR}`,
      ...toClasspathArgs(libraryJars),
      ...testPaths,
    ]),
  );
  const classNames = testPaths
    .filter(testPath => testPath.endsWith('Test.kt'))
    .map(testPath => path.relative(TEST_DIRECTORY, testPath))
    .map(relativePath => relativePath.replace(/\.kt$/, '').replaceAll(path.sep, '.'));
  await runTool(
    'java',
    [...toClasspathArgs([TEST_JAR, ...libraryJars]), 'org.junit.runner.JUnitCore', ...classNames],
    {cwd: MODULE_DIRECTORY},
  );
}
