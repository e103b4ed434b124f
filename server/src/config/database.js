const fs = require('node:fs/promises');
const path = require('node:path');
const {ConnectionError, Sequelize} = require('sequelize');
const {config} = require('./config');

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const MIGRATIONS_TABLE = 'SequelizeMeta';
const MAX_CONNECTION_COUNT = 10;

/** Shorter than the app's request timeout, so that an outage is answered with 503. */
const DATABASE_TIMEOUT_MS = 8000;

/** SQLSTATE classes 08 (connection) and 57 (operator intervention), deadlock, and socket errors. */
const TRANSIENT_CODE_PATTERN = /^(08|57|40P01|ECONNRESET|EPIPE|ETIMEDOUT)/;

/** node-postgres gives these errors no code. */
const TRANSIENT_MESSAGE_PATTERN = /^Connection terminated|not queryable$|^Query read timeout/;

const sequelize = new Sequelize(config.databaseUrl, {
  logging: false,
  define: {underscored: true, timestamps: false},
  pool: {max: MAX_CONNECTION_COUNT, acquire: DATABASE_TIMEOUT_MS},
  dialectOptions: {
    keepAlive: true,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  },
});

function isTransientDatabaseError(error) {
  const {code, message} = error.original ?? error;
  return (
    error instanceof ConnectionError ||
    TRANSIENT_CODE_PATTERN.test(code) ||
    TRANSIENT_MESSAGE_PATTERN.test(message)
  );
}

async function listPendingMigrations() {
  const queryInterface = sequelize.getQueryInterface();
  const hasTable = await queryInterface.tableExists(MIGRATIONS_TABLE);
  const appliedRows = hasTable ? await queryInterface.select(null, MIGRATIONS_TABLE) : [];
  const fileNames = await fs.readdir(MIGRATIONS_DIRECTORY);
  return fileNames.filter(
    fileName => fileName.endsWith('.js') && !appliedRows.some(row => row.name === fileName),
  );
}

async function assertDatabaseIsReady() {
  await sequelize.authenticate().catch(error => {
    const {host, port, database} = sequelize.config;
    const reason = error.message || error.original.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}:${port}/${database} (${reason}). Check DATABASE_URL.`,
    );
  });
  const pendingMigrations = await listPendingMigrations();
  if (pendingMigrations.length > 0) {
    throw new Error(`Pending migrations: ${pendingMigrations.join(', ')}. Run npm run db:migrate.`);
  }
}

module.exports = {sequelize, assertDatabaseIsReady, isTransientDatabaseError};
