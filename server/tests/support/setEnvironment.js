const {generateDatabaseUrl} = require('./databases');
const {startInbox} = require('./inbox');

/** Runs before each test file imports the server, which reads its configuration on import. */
module.exports = async function setEnvironment() {
  Object.assign(process.env, {
    DATABASE_URL: generateDatabaseUrl(),
    SMTP_URL: `smtp://127.0.0.1:${await startInbox()}`,
    MAIL_FROM: 'Cueline <sign-in@cueline.example>',
    PUBLIC_URL: 'https://cueline.example',
    HOST: '127.0.0.1',
    PORT: '0',
    REDIS_URL: '',
    TRUST_PROXY: '1',
    CORS_ORIGINS: 'https://console.example',
    LOG_LEVEL: 'silent',
  });
};
