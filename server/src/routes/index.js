const {Router} = require('express');
const authController = require('../controllers/authController');
const participantController = require('../controllers/participantController');
const publicController = require('../controllers/publicController');
const sessionController = require('../controllers/sessionController');
const userController = require('../controllers/userController');
const {limitByAddress} = require('../middlewares/limitByAddress');
const {rateLimits} = require('../services/rateLimits');
const {ApiError} = require('../utils/ApiError');

/** PostgreSQL ignores the case of a UUID; room names and comparisons in JavaScript do not. */
function normalizeUuid(request, response, next, uuid, parameterName) {
  request.params[parameterName] = uuid.toLowerCase();
  next();
}

// openapi.yaml says which routes need a token, and validateRequest enforces it.
const router = Router();
router.param('id', normalizeUuid);
router.param('userId', normalizeUuid);

router.post(
  '/auth/code',
  limitByAddress(rateLimits.codeRequestsByAddress),
  authController.requestCode,
);
router.post(
  '/auth/verify',
  limitByAddress(rateLimits.codeAttemptsByAddress),
  authController.verifyCode,
);
router.post('/auth/guest', limitByAddress(rateLimits.guestsByAddress), authController.createGuest);
router.post('/auth/logout', authController.logOut);

router.get('/me', userController.getMe);
router.patch('/me', userController.updateMe);
router.delete('/me', userController.deleteMe);

router.post('/sessions', sessionController.createSession);
router.get('/sessions', sessionController.listSessions);
router.post('/sessions/join', sessionController.joinSession);
router.get('/sessions/:id', sessionController.getSession);
router.patch('/sessions/:id', sessionController.updateSession);
router.delete('/sessions/:id/participants/:userId', participantController.removeParticipant);
router.put(
  '/sessions/:id/participants/:userId/encrypted-passphrases',
  participantController.putEncryptedPassphrases,
);

router.post(
  '/diagnostics',
  limitByAddress(rateLimits.diagnosticsByAddress),
  publicController.storeDiagnostics,
);
router.get('/health', publicController.getHealth);
router.get('/join/:code', publicController.getInvitePage);

router.use(request => {
  throw new ApiError('NOT_FOUND', `No route for ${request.method} ${request.path}`);
});

module.exports = {router};
