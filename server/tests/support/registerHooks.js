const {sequelize} = require('../../src/config/database');
const {RateLimit} = require('../../src/models');
const {closeSockets} = require('./connectSocket');
const {createDatabase, dropDatabase} = require('./databases');
const {resetInbox, stopInbox} = require('./inbox');

/** Gives the test file a database and an inbox. `startServers` resolves to their stop function. */
function registerHooks(startServers) {
  let stopServers;

  beforeAll(async () => {
    await createDatabase(process.env.DATABASE_URL, process.env.TEMPLATE_DATABASE_URL);
    stopServers = await startServers();
  });

  beforeEach(async () => {
    resetInbox();
    await RateLimit.destroy({where: {}});
  });

  afterEach(closeSockets);

  afterAll(async () => {
    await stopServers?.();
    await sequelize.close();
    await stopInbox();
    await dropDatabase(process.env.DATABASE_URL);
  });
}

module.exports = {registerHooks};
