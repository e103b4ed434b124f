import {Client, escapeIdentifier} from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/cueline';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_CODE = '3D000';

export function getDatabaseUrl() {
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\/.*\/./.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.');
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), {pathname: `/${databaseName}`}).href;
}

/** Runs one statement on a connection of its own, and resolves to the rows. */
export async function queryDatabase(databaseUrl, sql, values) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(databaseUrl, buildSql) {
  const sql = buildSql(escapeIdentifier(getDatabaseName(databaseUrl)));
  return queryDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql);
}

async function hasDatabase(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error.code === MISSING_DATABASE_CODE) {
      return false;
    }
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    if (!(await hasDatabase(databaseUrl))) {
      await queryMaintenanceDatabase(databaseUrl, name => `CREATE DATABASE ${name}`);
    }
  } catch (error) {
    const printableUrl = Object.assign(new URL(databaseUrl), {password: '', search: ''}).href;
    throw new Error(
      `Cannot use PostgreSQL at ${printableUrl}: ${error.message || error.code}.\n` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      {cause: error},
    );
  }
}

export async function dropDatabase(databaseUrl) {
  await queryMaintenanceDatabase(
    databaseUrl,
    name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
