const {sequelize} = require('../../src/config/database');

/** Resolves to every row of every table, as JSON text. */
async function dumpDatabase() {
  const queryInterface = sequelize.getQueryInterface();
  const tableNames = await queryInterface.showAllTables();
  return JSON.stringify(
    await Promise.all(tableNames.map(name => queryInterface.select(null, name))),
  );
}

module.exports = {dumpDatabase};
