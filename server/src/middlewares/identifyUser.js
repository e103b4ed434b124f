const {rateLimits} = require('../services/rateLimits');
const {findAccessToken} = require('../services/tokenService');

/** Sets `request.user` and `request.tokenHash` when the request has a valid bearer token. */
async function identifyUser(request, response, next) {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const accessToken = token && (await findAccessToken(token));
  if (accessToken) {
    await rateLimits.requestsByUser.consumePoint(accessToken.userId);
    request.user = accessToken.user;
    request.tokenHash = accessToken.tokenHash;
  }
  next();
}

module.exports = {identifyUser};
