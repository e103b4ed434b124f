function removePassphrase(endpoint) {
  if (!endpoint) {
    return null;
  }
  const {passphrase, hasPassphrase, ...otherFields} = endpoint;
  // A lost passphrase keeps its flag, so the endpoint never falls back to no encryption.
  return {...otherFields, hasPassphrase: Boolean(passphrase || hasPassphrase)};
}

function addPassphrase(endpoint, passphrase = null) {
  return endpoint && {...endpoint, passphrase: endpoint.hasPassphrase ? passphrase : null};
}

/** Returns the profile as it may be stored or uploaded. */
export function removePassphrases(profile) {
  return {
    ...profile,
    outbound: removePassphrase(profile.outbound),
    inbound: removePassphrase(profile.inbound),
  };
}

/** Returns `{outbound, inbound}`, or null when the profile holds no passphrase. */
export function getPassphrases(profile) {
  const outbound = profile.outbound?.passphrase ?? null;
  const inbound = profile.inbound?.passphrase ?? null;
  return outbound || inbound ? {outbound, inbound} : null;
}

/** Reverses `removePassphrases`. `passphrases` may be null. */
export function addPassphrases(profile, passphrases) {
  return {
    ...profile,
    outbound: addPassphrase(profile.outbound, passphrases?.outbound),
    inbound: addPassphrase(profile.inbound, passphrases?.inbound),
  };
}
