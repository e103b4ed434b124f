const {Op, QueryTypes} = require('sequelize');
const {sequelize} = require('../config/database');
const {findSchemaViolation} = require('../config/openApi');
const {ControlCommand} = require('../models');
const {ApiError} = require('../utils/ApiError');
const {SECOND_MS, getPastDate} = require('../utils/time');
const {assertSessionIsOpen, getGuest, getHostedSession} = require('./sessionAccess');

const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;

// An operator waits on these two statements, so each checks its rules and writes in one round trip.
const INSERT_COMMAND_SQL = `
  INSERT INTO control_commands
    (id, session_id, sender_id, target_user_id, field, value, sent_at, status, reason)
  SELECT
    $id, sessions.id, sessions.host_id, guest.user_id, $field, $value, $now,
    CASE WHEN guest.is_control_taken_back OR $isUnsupported THEN 'rejected' ELSE 'pending' END,
    CASE
      WHEN guest.is_control_taken_back THEN 'CONTROL_TAKEN_BACK'
      WHEN $isUnsupported THEN 'UNSUPPORTED_VALUE'
    END
  FROM sessions JOIN participants AS guest ON guest.session_id = sessions.id
  WHERE sessions.id = $sessionId AND sessions.host_id = $senderId
    AND sessions.end_reason IS NULL AND sessions.expires_at > $now
    AND guest.user_id = $targetUserId AND guest.role = 'guest' AND guest.status = 'active'
  ON CONFLICT (id) DO NOTHING
  RETURNING *`;

// Answers and expiry both match only a pending row, so exactly one of them changes it.
const ANSWER_COMMAND_SQL = `
  UPDATE control_commands SET status = $status, reason = $reason
  WHERE id = $id AND session_id = $sessionId AND target_user_id = $targetUserId
    AND status = 'pending' AND sent_at > $oldestSentAt
  RETURNING *`;

/** Resolves to the command that `sql` wrote, if any. */
async function writeCommand(sql, bind) {
  const options = {bind, type: QueryTypes.SELECT, model: ControlCommand, mapToModel: true};
  const [command] = await sequelize.query(sql, options);
  return command;
}

/** Explains why no row was inserted: throws the broken rule, or finds the earlier command. */
async function getRepeatedCommand(senderId, {id, sessionId, targetUserId, field}) {
  assertSessionIsOpen(await getHostedSession(sessionId, senderId));
  await getGuest(sessionId, targetUserId);
  const command = await ControlCommand.findOne({where: {id, sessionId, targetUserId, field}});
  if (!command) {
    throw new ApiError('ID_CONFLICT', `Command id ${id} is already in use`);
  }
  return command;
}

async function createCommand(senderId, request) {
  const command = await writeCommand(INSERT_COMMAND_SQL, {
    ...request,
    senderId,
    value: JSON.stringify(request.value),
    isUnsupported: findSchemaViolation('CommandValues', {[request.field]: request.value}) !== null,
    now: new Date(),
  });
  return command
    ? {command, isRepeat: false}
    : {command: await getRepeatedCommand(senderId, request), isRepeat: true};
}

async function answerCommand({sessionId, userId}, {id, status, reason = null}) {
  const where = {id, sessionId, targetUserId: userId};
  const oldestSentAt = getPastDate(COMMAND_TIMEOUT_MS);
  const command = await writeCommand(ANSWER_COMMAND_SQL, {...where, status, reason, oldestSentAt});
  if (command) {
    return command;
  }
  throw (await ControlCommand.count({where})) > 0
    ? new ApiError('COMMAND_NOT_PENDING', `Command ${id} is already answered or expired`)
    : new ApiError('COMMAND_NOT_FOUND', `Command ${id} was not sent to this guest`);
}

/** Resolves to the commands that this call expired. */
async function expireCommands() {
  const where = {status: 'pending', sentAt: {[Op.lte]: getPastDate(COMMAND_TIMEOUT_MS)}};
  const [, commands] = await ControlCommand.update({status: 'expired'}, {where, returning: true});
  return commands;
}

module.exports = {COMMAND_TIMEOUT_MS, createCommand, answerCommand, expireCommands};
