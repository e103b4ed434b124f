const {execFile} = require('node:child_process');
const {randomBytes} = require('node:crypto');
const path = require('node:path');
const {promisify} = require('node:util');
const {Client} = require('pg');

const SERVER_DIRECTORY = path.join(__dirname, '../..');
const BASE_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/cueline';

function getDatabaseUrl(databaseName) {
  const url = new URL(BASE_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return new URL(databaseUrl).pathname.slice(1);
}

function generateDatabaseUrl() {
  return getDatabaseUrl(`cueline_test_${randomBytes(8).toString('hex')}`);
}

async function runAdminQuery(sql) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect().catch(error => {
    const address = `${client.host}:${client.port}`;
    const reason = error.message || error.code;
    throw new Error(`Cannot connect to PostgreSQL at ${address} (${reason}). Set DATABASE_URL.`);
  });
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl, templateUrl = getDatabaseUrl('template0')) {
  return runAdminQuery(
    `CREATE DATABASE ${getDatabaseName(databaseUrl)} TEMPLATE ${getDatabaseName(templateUrl)}`,
  );
}

function dropDatabase(databaseUrl) {
  return runAdminQuery(`DROP DATABASE IF EXISTS ${getDatabaseName(databaseUrl)} WITH (FORCE)`);
}

function dropConnections(databaseUrl) {
  return runAdminQuery(`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = '${getDatabaseName(databaseUrl)}' AND backend_type = 'client backend'`);
}

function setConnectionsAllowed(databaseUrl, isAllowed) {
  return runAdminQuery(
    `ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

function runSequelizeCli(databaseUrl, command) {
  return promisify(execFile)('npx', ['--no', 'sequelize-cli', command], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, DATABASE_URL: databaseUrl},
  });
}

module.exports = {
  generateDatabaseUrl,
  createDatabase,
  dropDatabase,
  dropConnections,
  setConnectionsAllowed,
  runSequelizeCli,
};
