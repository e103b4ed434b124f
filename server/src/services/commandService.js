const {Op, UniqueConstraintError} = require('sequelize');
const {findSchemaViolation} = require('../config/openApi');
const {ControlCommand} = require('../models');
const {ApiError} = require('../utils/ApiError');
const {SECOND_MS, getPastDate} = require('../utils/time');
const {assertSessionIsOpen, getGuest, getHostedSession} = require('./sessionAccess');

const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;

function getRejectionReason(guest, {field, value}) {
  if (guest.isControlTakenBack) {
    return 'CONTROL_TAKEN_BACK';
  }
  return findSchemaViolation('CommandValues', {[field]: value}) ? 'UNSUPPORTED_VALUE' : null;
}

async function getRepeatedCommand({id, sessionId, targetUserId, field}) {
  const command = await ControlCommand.findOne({where: {id, sessionId, targetUserId, field}});
  if (!command) {
    throw new ApiError('ID_CONFLICT', `Command id ${id} is already in use`);
  }
  return command;
}

async function createCommand(senderId, request) {
  assertSessionIsOpen(await getHostedSession(request.sessionId, senderId));
  const guest = await getGuest(request.sessionId, request.targetUserId);
  const reason = getRejectionReason(guest, request);
  const status = reason ? 'rejected' : 'pending';
  try {
    const command = await ControlCommand.create({...request, senderId, status, reason});
    return {command, isRepeat: false};
  } catch (error) {
    if (error instanceof UniqueConstraintError) {
      return {command: await getRepeatedCommand(request), isRepeat: true};
    }
    throw error;
  }
}

/** The only way out of `pending`: of any concurrent calls, PostgreSQL lets one match each row. */
async function settlePendingCommands(where, {status, reason}) {
  const [, commands] = await ControlCommand.update(
    {status, reason},
    {where: {...where, status: 'pending'}, returning: true},
  );
  return commands;
}

async function answerCommand({sessionId, userId}, {id, status, reason = null}) {
  const where = {id, sessionId, targetUserId: userId};
  const [command] = await settlePendingCommands(
    {...where, sentAt: {[Op.gt]: getPastDate(COMMAND_TIMEOUT_MS)}},
    {status, reason},
  );
  if (command) {
    return command;
  }
  throw (await ControlCommand.count({where})) > 0
    ? new ApiError('COMMAND_NOT_PENDING', `Command ${id} is already answered or expired`)
    : new ApiError('COMMAND_NOT_FOUND', `Command ${id} was not sent to this guest`);
}

/** Resolves to the commands that this call expired. */
function expireCommands() {
  return settlePendingCommands(
    {sentAt: {[Op.lte]: getPastDate(COMMAND_TIMEOUT_MS)}},
    {status: 'expired', reason: null},
  );
}

module.exports = {COMMAND_TIMEOUT_MS, createCommand, answerCommand, expireCommands};
