import path from 'node:path';

import {startFakeSrt} from './fakeSrt/startFakeSrt';
import {MODE_COMMAND_HELP, printFakeSrtEvent, readModeCommands} from './fakeSrt/terminal';
import {startMailInbox} from './mail/startMailInbox';
import {startPreview} from './preview/server/startPreview';
import {assertPortsAreFree} from './stack/assertPortsAreFree';
import {getDatabaseUrl} from './stack/database';
import {LOOPBACK_ADDRESS, getLoopbackOrigins} from './stack/loopback';
import {readDevSettings} from './stack/readDevSettings';
import {prepareDatabase, startServer} from './stack/server';
import {startNodeProcess} from './stack/startNodeProcess';
import {
  OFFLINE_ACCOUNT,
  SAMPLE_PASSPHRASE,
  TEST_LOGIN_EMAIL,
  buildSampleProfiles,
} from './testLogin';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Resolves to `{smtpPort}`, or to `{error}`: the preview is useful without the server. */
async function startBackend({ports, listenHost}, serverUrl) {
  try {
    const databaseUrl = getDatabaseUrl();
    await prepareDatabase(databaseUrl);
    const {port: smtpPort} = await startMailInbox({
      onMail: ({to, code}) => console.log(`[mail] Sign-in code for ${to}: ${code}`),
    });
    await startServer({
      host: listenHost,
      port: ports.server,
      publicUrl: serverUrl,
      databaseUrl,
      smtpPort,
      corsOrigins: getLoopbackOrigins(ports.preview),
      env: {LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn'},
      onOutputLine: line => console.log(`[server] ${line}`),
    });
    return {smtpPort};
  } catch (error) {
    return {error};
  }
}

async function startMetro({ports, listenHost}) {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
  let hasPrintedBanner = false;
  await startNodeProcess({
    args: [cliPath, 'start', '--no-interactive', '--host', listenHost, '--port', ports.metro],
    cwd: PROJECT_DIRECTORY,
    readyUrl: `http://${LOOPBACK_ADDRESS}:${ports.metro}/status`,
    onOutputLine: line => hasPrintedBanner && console.log(`[metro] ${line}`),
  });
  hasPrintedBanner = true;
}

async function startDevPreview({ports, listenHost}, pageConfig) {
  const preview = await startPreview({
    port: ports.preview,
    listenHost,
    isDevelopment: true,
    pageConfig,
  });
  // Metro prints a build error, and builds again when the page is reloaded.
  await preview.buildBundle().catch(() => {});
  return preview;
}

async function startDevStack() {
  const settings = readDevSettings(process.env);
  const {ports, listenHost, publicHost} = settings;
  const serverUrl = `http://${publicHost}:${ports.server}`;
  await assertPortsAreFree(settings);
  console.log('Starting Cueline. The first build of the preview can take a minute.');

  const [backend, fakeSrt] = await Promise.all([
    startBackend(settings, serverUrl),
    startFakeSrt({
      host: listenHost,
      port: ports.fakeSrt,
      passphrase: SAMPLE_PASSPHRASE,
      onEvent: printFakeSrtEvent,
    }),
    startMetro(settings),
  ]);
  const preview = await startDevPreview(settings, {
    serverUrl,
    testLoginEmail: TEST_LOGIN_EMAIL,
    profiles: Object.values(buildSampleProfiles({...fakeSrt, host: publicHost})),
    ...(backend.error && {account: OFFLINE_ACCOUNT, phoneNamePrefix: 'offline-'}),
  });

  const backendLines = backend.error
    ? [
        '',
        backend.error.message,
        'Until then the preview is signed in offline: Go Live and Player work, and sessions do not.',
      ]
    : [
        `  Server      ${serverUrl}`,
        `  Mail inbox  smtp://${LOOPBACK_ADDRESS}:${backend.smtpPort} (prints sign-in codes here)`,
        `  Test login  ${TEST_LOGIN_EMAIL} (has sample profiles in the preview)`,
      ];
  const summaryLines = [
    `  Preview     ${preview.url}`,
    `  Metro       http://${publicHost}:${ports.metro}`,
    `  fakeSrt     srt://${publicHost}:${fakeSrt.port}?passphrase=${SAMPLE_PASSPHRASE}`,
    ...backendLines,
  ];
  console.log(`\n${summaryLines.join('\n')}\n\n${MODE_COMMAND_HELP}\nCtrl-C stops everything.\n`);
  readModeCommands(fakeSrt);
}

// A signal's default action skips the `exit` handlers that end the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

startDevStack().catch(error => {
  console.error(error.message);
  process.exit(1);
});
