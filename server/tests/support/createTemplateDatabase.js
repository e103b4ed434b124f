const {createDatabase, generateDatabaseUrl, runSequelizeCli} = require('./databases');

module.exports = async function createTemplateDatabase() {
  process.env.TEMPLATE_DATABASE_URL = generateDatabaseUrl();
  await createDatabase(process.env.TEMPLATE_DATABASE_URL);
  await runSequelizeCli(process.env.TEMPLATE_DATABASE_URL, 'db:migrate');
};
