const {dropDatabase} = require('./databases');

module.exports = function dropTemplateDatabase() {
  return dropDatabase(process.env.TEMPLATE_DATABASE_URL);
};
