const {serializeUser} = require('../services/serializers');
const {consumeCode, sendCode} = require('../services/signInCodeService');
const {createToken, revokeToken} = require('../services/tokenService');
const {createAnonymousUser, findOrCreateUser} = require('../services/userService');
const {ApiError} = require('../utils/ApiError');
const {deleteMe} = require('./userController');

function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

async function createCredentials(user) {
  return {token: await createToken(user), user: serializeUser(user)};
}

async function requestCode(request, response) {
  await sendCode(normalizeEmail(request.body.email));
  response.status(204).end();
}

async function verifyCode(request, response) {
  const email = normalizeEmail(request.body.email);
  const code = request.body.code.replace(/\s/g, '');
  if (!(await consumeCode(email, code))) {
    throw new ApiError('INVALID_CODE', 'The code is wrong, expired or already used');
  }
  response.json(await createCredentials(await findOrCreateUser(email)));
}

async function createGuest(request, response) {
  response.status(201).json(await createCredentials(await createAnonymousUser()));
}

async function logOut(request, response) {
  // An anonymous user cannot sign in again, and would occupy their slot until the session ends.
  if (request.user.isAnonymous) {
    await deleteMe(request, response);
    return;
  }
  await revokeToken(request.tokenHash);
  request.app.locals.notifier.disconnectToken(request.tokenHash);
  response.status(204).end();
}

module.exports = {requestCode, verifyCode, createGuest, logOut};
