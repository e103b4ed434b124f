const {Sequelize} = require('sequelize');
const {
  createDatabase,
  dropDatabase,
  generateDatabaseUrl,
  runSequelizeCli,
} = require('./support/databases');
const {killProcesses, spawnServer} = require('./support/processes');

const databaseUrl = generateDatabaseUrl();

describe('after undoing every migration', () => {
  beforeAll(async () => {
    await createDatabase(databaseUrl, process.env.TEMPLATE_DATABASE_URL);
    await runSequelizeCli(databaseUrl, 'db:migrate:undo:all');
  });

  afterEach(killProcesses);
  afterAll(() => dropDatabase(databaseUrl));

  test("only sequelize-cli's own table remains", async () => {
    const connection = new Sequelize(databaseUrl, {logging: false});

    const tableNames = await connection.getQueryInterface().showAllTables();

    await connection.close();
    expect(tableNames).toEqual(['SequelizeMeta']);
  });

  test('the server refuses to start, and names the remedy', async () => {
    await expect(spawnServer({DATABASE_URL: databaseUrl})).rejects.toThrow('npm run db:migrate');
  });
});
