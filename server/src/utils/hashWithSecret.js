const {createHmac} = require('node:crypto');
const {config} = require('../config/config');

/** For sign-in codes and addresses, which are few enough that a plain hash could be reversed. */
function hashWithSecret(text) {
  return createHmac('sha256', config.hashSecret).update(text).digest('base64url');
}

module.exports = {hashWithSecret};
