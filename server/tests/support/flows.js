const {randomUUID} = require('node:crypto');
const {Participant, Session} = require('../../src/models');
const {createToken} = require('../../src/services/tokenService');
const {findOrCreateUser} = require('../../src/services/userService');
const {getPastDate} = require('../../src/utils/time');
const {buildCommandRequest, buildJoinRequest, buildProfile, generateEmail} = require('./builders');
const {callApi} = require('./callApi');
const {connectSocket} = require('./connectSocket');
const {inbox} = require('./inbox');
const {waitUntil} = require('./waitUntil');

// A caller is `{token, userId}`. A host or guest adds `sessionId`, and `socket` once connected.

async function requestCode(email, caller = {}) {
  await callApi(caller, 'POST /auth/code', {email});
  return inbox.mails.at(-1).code;
}

async function signIn(email = generateEmail(), caller = {}) {
  const code = await requestCode(email, caller);
  const {body} = await callApi(caller, 'POST /auth/verify', {email, code});
  return {...caller, token: body.token, userId: body.user.id};
}

/** Skips the SMTP exchange, which takes over 100 ms. */
async function createAccount() {
  const user = await findOrCreateUser(generateEmail());
  return {token: await createToken(user), userId: user.id};
}

async function createGuest(caller = {}) {
  const {body} = await callApi(caller, 'POST /auth/guest');
  return {...caller, token: body.token, userId: body.user.id};
}

async function hostSession({profile = buildProfile(), account} = {}) {
  const host = account ?? (await createAccount());
  const {body: session} = await callApi(host, 'POST /sessions', {id: randomUUID(), profile});
  return {...host, sessionId: session.id, session};
}

function requestJoin(caller, code, overrides) {
  return callApi(caller, 'POST /sessions/join', buildJoinRequest(code, overrides));
}

async function joinSession({session}, account) {
  const guest = account ?? (await createGuest());
  const {body} = await requestJoin(guest, session.code);
  return {...guest, ...body.participant, profile: body.profile};
}

/** Connects, sends hello, and waits for the first snapshot. */
async function connectParticipant(participant) {
  const socket = await connectSocket(participant);
  await socket.sendEvent('hello', {sessionId: participant.sessionId});
  await socket.waitForEvent('participants');
  return {...participant, socket};
}

async function connectHostAndGuest() {
  const host = await hostSession();
  const guest = await connectParticipant(await joinSession(host));
  return {host: await connectParticipant(host), guest};
}

/** Resolves to `subject`'s row once `viewer`'s latest snapshot has one that satisfies `isMatch`. */
function waitForParticipant(viewer, subject, isMatch = () => true) {
  return waitUntil(() =>
    viewer.socket
      .listEvents('participants')
      .findLast(({sessionId}) => sessionId === subject.sessionId)
      ?.participants.find(row => row.userId === subject.userId && isMatch(row)),
  );
}

async function sendCommand(host, guest, overrides) {
  const ack = await host.socket.sendEvent('command:send', buildCommandRequest(guest, overrides));
  return ack.command;
}

function waitForSettledCommand(host) {
  return host.socket.waitForEvent('command:update', ({status}) => status !== 'pending');
}

function updateSession(caller, changes) {
  return callApi(caller, `PATCH /sessions/${caller.sessionId}`, changes);
}

function closeSession(host) {
  return updateSession(host, {status: 'closed'});
}

function removeParticipant(caller, {sessionId, userId}) {
  return callApi(caller, `DELETE /sessions/${sessionId}/participants/${userId}`);
}

function leaveSession(guest) {
  return removeParticipant(guest, guest);
}

function putPassphrases(caller, {sessionId, userId}, body) {
  return callApi(
    caller,
    `PUT /sessions/${sessionId}/participants/${userId}/encrypted-passphrases`,
    body,
  );
}

function expireSession({sessionId}, ageMs = 0) {
  return Session.update({expiresAt: getPastDate(ageMs)}, {where: {id: sessionId}});
}

function setHeartbeatAge({userId}, ageMs) {
  return Participant.update({lastSeenAt: getPastDate(ageMs)}, {where: {userId}});
}

function runConcurrently(callCount, startCall) {
  return Promise.all(Array.from({length: callCount}, (_, index) => startCall(index)));
}

module.exports = {
  requestCode,
  signIn,
  createAccount,
  createGuest,
  hostSession,
  requestJoin,
  joinSession,
  connectParticipant,
  connectHostAndGuest,
  waitForParticipant,
  sendCommand,
  waitForSettledCommand,
  updateSession,
  closeSession,
  removeParticipant,
  leaveSession,
  putPassphrases,
  expireSession,
  setHeartbeatAge,
  runConcurrently,
};
