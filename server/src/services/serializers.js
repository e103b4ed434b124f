const {config} = require('../config/config');
const {COMMAND_TIMEOUT_MS} = require('./commandService');
const {getGuestLimit, resolveEndpoints} = require('./guestSlots');
const {isOnline} = require('./presenceService');

function getOperator(session) {
  return session.participants.find(({role}) => role === 'operator');
}

function listActiveGuests(session) {
  return session.participants.filter(({role, status}) => role === 'guest' && status === 'active');
}

function serializeUser({id, email, isAnonymous, displayName, createdAt}) {
  return {id, email, isAnonymous, displayName, createdAt: createdAt.toISOString()};
}

function serializeSession(session) {
  const {profile, endReason} = session;
  return {
    id: session.id,
    code: session.code,
    hostId: session.hostId,
    hostName: getOperator(session).displayName,
    profileId: profile.id,
    name: profile.name,
    mode: profile.mode,
    status: endReason ? 'closed' : 'open',
    endReason,
    isLocked: session.isLocked,
    guestCount: listActiveGuests(session).length,
    ...getGuestLimit(profile),
    inviteUrl: `${config.publicUrl}/join/${session.code}`,
    createdAt: session.createdAt.toISOString(),
    expiresAt: session.expiresAt.toISOString(),
  };
}

function getEndpoints(session, {role, slotNumber}) {
  return role === 'guest' ? resolveEndpoints(session.profile, slotNumber) : null;
}

function serializeParticipant(session, participant) {
  return {
    sessionId: session.id,
    userId: participant.userId,
    displayName: participant.displayName,
    role: participant.role,
    joinedAt: participant.joinedAt.toISOString(),
    lastSeenAt: participant.lastSeenAt.toISOString(),
    isOnline: isOnline(participant),
    slotNumber: participant.slotNumber,
    endpoints: getEndpoints(session, participant),
    publicKey: participant.publicKey,
    hasEncryptedPassphrases: participant.encryptedPassphrases !== null,
    isControlTakenBack: participant.isControlTakenBack,
    state: participant.state,
  };
}

/** The operator sees every guest; a guest sees no other guest. */
function serializeParticipants(session, viewer) {
  const guests = viewer.role === 'operator' ? listActiveGuests(session) : [viewer];
  guests.sort((first, second) => first.slotNumber - second.slotNumber);
  return [getOperator(session), ...guests].map(participant =>
    serializeParticipant(session, participant),
  );
}

function serializeProfile(session, viewer) {
  return {...session.profile, ...getEndpoints(session, viewer)};
}

function serializeCommand({id, sessionId, targetUserId, field, value, sentAt, status, reason}) {
  return {id, sessionId, targetUserId, field, value, sentAt: sentAt.toISOString(), status, reason};
}

function serializeCommandForGuest({id, sessionId, field, value, sentAt}) {
  const expiresAt = new Date(sentAt.getTime() + COMMAND_TIMEOUT_MS).toISOString();
  return {id, sessionId, field, value, expiresAt};
}

module.exports = {
  serializeUser,
  serializeSession,
  serializeParticipant,
  serializeParticipants,
  serializeProfile,
  serializeCommand,
  serializeCommandForGuest,
};
