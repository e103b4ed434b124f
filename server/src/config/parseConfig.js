const Joi = require('joi');

const environmentSchema = Joi.object({
  DATABASE_URL: Joi.string()
    .trim()
    .uri({scheme: ['postgres', 'postgresql']})
    .required(),
  SMTP_URL: Joi.string()
    .trim()
    .uri({scheme: ['smtp', 'smtps']})
    .required(),
  MAIL_FROM: Joi.string().trim().pattern(/\S@\S/, 'e-mail address').required(),
  PUBLIC_URL: Joi.string()
    .trim()
    .uri({scheme: ['http', 'https']})
    .replace(/\/+$/, '')
    .required(),
  PORT: Joi.number().port().required(),
  HOST: Joi.string().trim().hostname().empty(''),
  REDIS_URL: Joi.string()
    .trim()
    .uri({scheme: ['redis', 'rediss']})
    .empty(''),
  TRUST_PROXY: Joi.alternatives(Joi.number().integer().min(0), Joi.boolean(), Joi.string().trim())
    .empty('')
    .default(0),
  CORS_ORIGINS: Joi.string().trim().empty('').default(''),
  HASH_SECRET: Joi.string().min(32).empty('').default(Joi.ref('DATABASE_URL')),
  LOG_LEVEL: Joi.string()
    .valid('debug', 'info', 'warn', 'error', 'silent')
    .insensitive()
    .empty('')
    .default('info'),
}).unknown();

/** Throws one error that names every invalid variable of `environment`. */
function parseConfig(environment) {
  const {value, error} = environmentSchema.validate({...environment}, {abortEarly: false});
  if (error) {
    throw new Error(`Invalid configuration: ${error.message}`);
  }
  return {
    databaseUrl: value.DATABASE_URL,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    publicUrl: value.PUBLIC_URL,
    port: value.PORT,
    host: value.HOST,
    redisUrl: value.REDIS_URL,
    // Express reads `true` as any number of proxies, which lets a client choose its own address.
    trustProxy: value.TRUST_PROXY === true ? 1 : value.TRUST_PROXY,
    corsOrigins: value.CORS_ORIGINS === '*' ? '*' : (value.CORS_ORIGINS.match(/[^\s,]+/g) ?? []),
    hashSecret: value.HASH_SECRET,
    logLevel: value.LOG_LEVEL,
  };
}

module.exports = {parseConfig};
