const {AccessToken} = require('./AccessToken');
const {ControlCommand} = require('./ControlCommand');
const {DiagnosticsRecord} = require('./DiagnosticsRecord');
const {Participant} = require('./Participant');
const {RateLimit} = require('./RateLimit');
const {Session} = require('./Session');
const {SignInCode} = require('./SignInCode');
const {User} = require('./User');

AccessToken.belongsTo(User);
Participant.belongsTo(Session);
Session.hasMany(Participant);

module.exports = {
  AccessToken,
  ControlCommand,
  DiagnosticsRecord,
  Participant,
  RateLimit,
  Session,
  SignInCode,
  User,
};
