const {config} = require('../config/config');
const {sequelize} = require('../config/database');
const {DiagnosticsRecord} = require('../models');
const {parseSessionCode} = require('../services/sessionCodes');

async function getHealth(request, response) {
  await sequelize.authenticate();
  response.json({status: 'ok'});
}

/** Never looks the code up, because that would bypass the limit on failed joins. */
function getInvitePage(request, response) {
  const code = parseSessionCode(request.params.code);
  const appUrl = code && `cueline://join/${code}?server=${encodeURIComponent(config.publicUrl)}`;
  response.status(code ? 200 : 404).render('invite', {code, appUrl, serverUrl: config.publicUrl});
}

async function storeDiagnostics(request, response) {
  await DiagnosticsRecord.create(request.body);
  response.status(204).end();
}

module.exports = {getHealth, getInvitePage, storeDiagnostics};
