import {exec} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

import serverPackage from '../../server/package.json';
import {createDatabaseIfMissing} from './database';
import {LOOPBACK_ADDRESS} from './loopback';
import {startNodeProcess} from './startNodeProcess';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
/** What `npm start` passes to Node. Without npm in between, signals reach the server directly. */
const START_ARGUMENTS = serverPackage.scripts.start.split(' ').slice(1);

/** Creates the database at `databaseUrl` when it is missing, and runs the server's migrations. */
export async function prepareDatabase(databaseUrl) {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await createDatabaseIfMissing(databaseUrl);
  await promisify(exec)('npm run db:migrate', {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, DATABASE_URL: databaseUrl},
  });
}

/** Runs the real server. `env` holds further variables. */
export function startServer({
  host = LOOPBACK_ADDRESS,
  port,
  publicUrl,
  databaseUrl,
  smtpPort,
  corsOrigins,
  env,
  onOutputLine,
}) {
  return startNodeProcess({
    args: START_ARGUMENTS,
    cwd: SERVER_DIRECTORY,
    env: {
      HOST: host,
      PORT: port,
      PUBLIC_URL: publicUrl,
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${smtpPort}`,
      MAIL_FROM: 'cueline@example.com',
      CORS_ORIGINS: corsOrigins.join(','),
      ...env,
    },
    readyUrl: `http://${LOOPBACK_ADDRESS}:${port}/health`,
    onOutputLine,
  });
}
