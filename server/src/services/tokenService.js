const {createHash, randomBytes} = require('node:crypto');
const {AccessToken, User} = require('../models');

const TOKEN_BYTE_COUNT = 32;

function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

async function createToken(user) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await AccessToken.create({tokenHash: hashToken(token), userId: user.id});
  return token;
}

/** Resolves to the token's row with its `user`, or to null. */
function findAccessToken(token) {
  return AccessToken.findByPk(hashToken(token), {include: User});
}

async function isTokenRevoked(tokenHash) {
  return (await AccessToken.count({where: {tokenHash}})) === 0;
}

function revokeToken(tokenHash) {
  return AccessToken.destroy({where: {tokenHash}});
}

module.exports = {createToken, findAccessToken, isTokenRevoked, revokeToken};
