const MAX_GUEST_COUNT = 16;
const MAX_PORT = 65535;
const SLOT_PLACEHOLDER = '{slot}';

function isCaller(endpoint) {
  return endpoint?.callMode === 'caller';
}

function resolveEndpoint(endpoint, slotNumber) {
  if (!isCaller(endpoint)) {
    return endpoint;
  }
  return endpoint.streamId
    ? {...endpoint, streamId: endpoint.streamId.replaceAll(SLOT_PLACEHOLDER, slotNumber)}
    : {...endpoint, port: endpoint.port + slotNumber - 1};
}

function resolveEndpoints({outbound, inbound}, slotNumber) {
  return {
    outbound: resolveEndpoint(outbound, slotNumber),
    inbound: resolveEndpoint(inbound, slotNumber),
  };
}

/** Two callers can share a port only when a stream ID on each tells them apart. */
function isSameTarget(first, second) {
  return (
    isCaller(first) &&
    isCaller(second) &&
    first.port === second.port &&
    first.host.toLowerCase() === second.host.toLowerCase() &&
    (!first.streamId || !second.streamId || first.streamId === second.streamId)
  );
}

/** Guests may share a return feed, so only pairs that include an outbound endpoint collide. */
function hasCollision(first, second) {
  return (
    isSameTarget(first.outbound, second.outbound) ||
    isSameTarget(first.outbound, second.inbound) ||
    isSameTarget(first.inbound, second.outbound)
  );
}

function getGuestLimit(profile) {
  const {streamId} = profile.outbound;
  if (isCaller(profile.outbound) && streamId && !streamId.includes(SLOT_PLACEHOLDER)) {
    return {maxGuestCount: 1, guestLimitReason: 'FIXED_STREAM_ID'};
  }

  const slots = [];
  while (slots.length < MAX_GUEST_COUNT) {
    const nextSlot = resolveEndpoints(profile, slots.length + 1);
    if (nextSlot.outbound.port > MAX_PORT || nextSlot.inbound?.port > MAX_PORT) {
      return {maxGuestCount: slots.length, guestLimitReason: 'PORT_RANGE'};
    }
    if (slots.some(slot => hasCollision(slot, nextSlot))) {
      return {maxGuestCount: slots.length, guestLimitReason: 'ENDPOINT_COLLISION'};
    }
    slots.push(nextSlot);
  }
  return {maxGuestCount: MAX_GUEST_COUNT, guestLimitReason: null};
}

/**
 * Returns the guest's previous slot, else a never-used one, else a vacated one, else null. Vacated
 * slots come last because the studio may still have them labelled, or on air, as someone else.
 */
function chooseSlotNumber({maxGuestCount, usedSlotCount, occupiedSlotNumbers, previousSlotNumber}) {
  const freeSlotNumbers = Array.from({length: maxGuestCount}, (_, index) => index + 1).filter(
    slotNumber => !occupiedSlotNumbers.includes(slotNumber),
  );
  return (
    freeSlotNumbers.find(slotNumber => slotNumber === previousSlotNumber) ??
    freeSlotNumbers.find(slotNumber => slotNumber > usedSlotCount) ??
    freeSlotNumbers[0] ??
    null
  );
}

module.exports = {resolveEndpoints, getGuestLimit, chooseSlotNumber};
