const path = require('node:path');
const cors = require('cors');
const express = require('express');
const helmet = require('helmet');
const {config} = require('./config/config');
const {handleError} = require('./middlewares/handleError');
const {identifyUser} = require('./middlewares/identifyUser');
const {logRequest} = require('./middlewares/logRequest');
const {validateRequest} = require('./middlewares/validateRequest');
const {router} = require('./routes');

const MAX_BODY_BYTES = 16 * 1024;

/** Phones keep an HTTP cache on disk, and responses hold tokens and stream IDs. */
function preventCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function createApp(notifier) {
  const app = express();
  app.locals.notifier = notifier;
  app.set('trust proxy', config.trustProxy);
  app.set('views', path.join(__dirname, 'views'));
  app.set('view engine', 'ejs');
  app.enable('view cache');

  app.use(logRequest);
  app.use(helmet());
  app.use(cors({origin: config.corsOrigins}));
  app.use(preventCaching);
  app.use(express.json({limit: MAX_BODY_BYTES}));
  app.use(identifyUser);
  app.use(validateRequest);
  app.use(router);
  app.use(handleError);
  return app;
}

module.exports = {createApp};
