import {addHours} from 'date-fns/addHours';

import {ApiError} from '../../../src/api/ApiError';

const SESSION_CODES = ['K7M4QX', 'B3NW8R', 'T9HD2F', 'Z5CP6L'];
const MAX_GUEST_COUNT = 16;
const SESSION_LIFETIME_HOURS = 24;

function buildParticipant(sessionId, user, overrides) {
  const now = new Date().toISOString();
  return {
    sessionId,
    userId: user.id,
    displayName: user.displayName,
    role: 'operator',
    joinedAt: now,
    lastSeenAt: now,
    isOnline: false,
    slotNumber: null,
    endpoints: null,
    publicKey: null,
    hasEncryptedPassphrases: false,
    isControlTakenBack: false,
    state: null,
    ...overrides,
  };
}

function buildSession({id, code, host, profile}) {
  const hasFixedStreamId = Boolean(profile.outbound.streamId);
  return {
    id,
    code,
    hostId: host.id,
    hostName: host.displayName,
    profileId: profile.id,
    name: profile.name,
    mode: profile.mode,
    status: 'open',
    endReason: null,
    isLocked: false,
    maxGuestCount: hasFixedStreamId ? 1 : MAX_GUEST_COUNT,
    guestLimitReason: hasFixedStreamId ? 'FIXED_STREAM_ID' : null,
    inviteUrl: `https://live.example.com/join/${code}`,
    createdAt: new Date().toISOString(),
    expiresAt: addHours(new Date(), SESSION_LIFETIME_HOURS).toISOString(),
  };
}

/** Slots differ by port only. The server's own tests cover stream IDs and listeners. */
function getSlotEndpoints({outbound, inbound}, slotNumber) {
  const offsetPort = endpoint => endpoint && {...endpoint, port: endpoint.port + slotNumber - 1};
  return {outbound: offsetPort(outbound), inbound: offsetPort(inbound)};
}

function addGuest(record, user) {
  const {session, participants, profile} = record;
  if (record.removedUserIds.has(user.id)) {
    throw new ApiError({code: 'PARTICIPANT_REMOVED', status: 403});
  }
  if (session.isLocked) {
    throw new ApiError({code: 'SESSION_LOCKED', status: 403});
  }
  if (participants.length > session.maxGuestCount) {
    throw new ApiError({code: 'SESSION_FULL', status: 409});
  }
  const slotNumber = participants.length;
  const endpoints = getSlotEndpoints(profile, slotNumber);
  const guest = buildParticipant(session.id, user, {role: 'guest', slotNumber, endpoints});
  participants.push(guest);
  return guest;
}

/** Returns synchronous versions of the API client's session methods, acting as `user`. */
export function createSessionRoutes(state, user) {
  return {
    createSession({id, profile}) {
      const code = SESSION_CODES[state.records.length];
      const record = {
        session: buildSession({id, code, host: user, profile}),
        profile,
        participants: [buildParticipant(id, user)],
        boxesByUserId: new Map(),
        removedUserIds: new Set(),
      };
      state.records.unshift(record);
      return state.getSession(record);
    },

    joinSession({code, displayName, publicKey}) {
      const record = state.records.find(({session}) => session.code === code);
      if (record?.session.status !== 'open') {
        throw new ApiError({code: 'SESSION_NOT_FOUND', status: 404});
      }
      if (record.session.hostId === user.id) {
        throw new ApiError({code: 'ALREADY_HOST', status: 409});
      }
      const guest = state.findParticipant(record, user.id) ?? addGuest(record, user);
      if (guest.publicKey !== publicKey) {
        record.boxesByUserId.delete(user.id);
      }
      const hasEncryptedPassphrases = record.boxesByUserId.has(user.id);
      state.updateParticipant(record, user.id, {displayName, publicKey, hasEncryptedPassphrases});
      return {
        session: state.getSession(record),
        participant: {...guest},
        profile: {...record.profile, ...guest.endpoints},
      };
    },

    listSessions() {
      const ownRecords = state.records.filter(record => state.findParticipant(record, user.id));
      return {sessions: ownRecords.map(state.getSession)};
    },

    updateSession(sessionId, {status, isLocked}) {
      const record = state.getRecord(sessionId);
      if (status === 'closed') {
        state.endSession(record, 'closed');
      } else {
        record.session.isLocked = isLocked;
        state.sendParticipants(record);
      }
      return state.getSession(record);
    },

    removeParticipant(sessionId, userId) {
      const record = state.getRecord(sessionId);
      const reason = userId === user.id ? 'left' : 'removed';
      if (reason === 'removed') {
        record.session.isLocked = true;
        record.removedUserIds.add(userId);
      }
      record.participants = record.participants.filter(other => other.userId !== userId);
      state.sendToUser(record, userId, 'session:ended', {reason});
      state.sendParticipants(record);
    },

    putEncryptedPassphrases(sessionId, userId, box) {
      const record = state.getRecord(sessionId);
      record.boxesByUserId.set(userId, box);
      state.sendToUser(record, userId, 'passphrases:update', box);
      state.updateParticipant(record, userId, {hasEncryptedPassphrases: true});
    },
  };
}
