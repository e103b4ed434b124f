import {randomBytes} from 'node:crypto';

import {expect} from '@playwright/test';
import getPort from 'get-port';

import {startMailInbox} from '../../../dev/mail/startMailInbox';
import {
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  queryDatabase,
  replaceDatabaseName,
} from '../../../dev/stack/database';
import {LOOPBACK_ADDRESS} from '../../../dev/stack/loopback';
import {prepareDatabase, startServer} from '../../../dev/stack/server';

const TABLE_NAMES_SQL =
  "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'";

function createTestDatabaseUrl() {
  const baseUrl = getDatabaseUrl();
  const databaseName = `${getDatabaseName(baseUrl)}_e2e_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(baseUrl, databaseName);
}

/** Prepares a database and a mail inbox, and returns the controls of a real server on them. */
export async function createBackend(previewUrl) {
  const databaseUrl = createTestDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const codesByEmail = new Map();
  const inbox = await startMailInbox({onMail: ({to, code}) => codesByEmail.set(to, code)});
  const port = await getPort();
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const logLines = [];
  let serverProcess = null;

  const queryRows = (sql, values) => queryDatabase(databaseUrl, sql, values);

  async function start() {
    serverProcess ??= await startServer({
      port,
      publicUrl: url,
      databaseUrl,
      smtpPort: inbox.port,
      corsOrigins: [previewUrl],
      // Each phone sends its own X-Forwarded-For, so tests do not share rate limits.
      env: {TRUST_PROXY: 'loopback', LOG_LEVEL: 'debug'},
      onOutputLine: line => logLines.push(line),
    });
  }

  async function stop() {
    await serverProcess?.close();
    serverProcess = null;
  }

  return {
    url,
    start,
    stop,
    queryRows,
    getLogText: () => logLines.join('\n'),

    async restart() {
      await stop();
      await start();
    },

    /** Waits for a mail to `email` that has not been read yet, and returns its sign-in code. */
    async readMailedCode(email) {
      await expect.poll(() => codesByEmail.has(email), {message: `a mail to ${email}`}).toBe(true);
      const code = codesByEmail.get(email);
      codesByEmail.delete(email);
      return code;
    },

    /** Returns every row of every table as one JSON text. */
    async dumpDatabase() {
      const tables = await queryRows(TABLE_NAMES_SQL);
      const rows = await Promise.all(tables.map(({name}) => queryRows(`SELECT * FROM ${name}`)));
      return JSON.stringify(rows);
    },

    async close() {
      await stop();
      await inbox.close();
      await dropDatabase(databaseUrl);
    },
  };
}
