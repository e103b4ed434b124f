if (!process.env.DATABASE_URL) {
  throw new Error('DATABASE_URL is required, as in postgres://USER:PASSWORD@HOST:5432/DATABASE');
}

module.exports = {dialect: 'postgres', use_env_variable: 'DATABASE_URL'};
