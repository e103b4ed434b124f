const {getClientAddress} = require('../utils/getClientAddress');

function limitByAddress(rateLimit) {
  return async (request, response, next) => {
    await rateLimit.consumePoint(getClientAddress(request));
    next();
  };
}

module.exports = {limitByAddress};
