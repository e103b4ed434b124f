const {serializeUser} = require('../services/serializers');
const {deleteUser, renameUser} = require('../services/userService');

function getMe(request, response) {
  response.json(serializeUser(request.user));
}

async function updateMe(request, response) {
  const sessionIds = await renameUser(request.user, request.body.displayName.trim());
  await request.app.locals.notifier.publishSessions(sessionIds);
  response.json(serializeUser(request.user));
}

async function deleteMe(request, response) {
  const {notifier} = request.app.locals;
  const sessionIds = await deleteUser(request.user);
  notifier.disconnectUser(request.user.id);
  await notifier.publishSessions(sessionIds);
  response.status(204).end();
}

module.exports = {getMe, updateMe, deleteMe};
