/**
 * Returns the storage or SecretStore key for data that belongs to the user `ownerId`.
 * Account deletion removes every key that starts with `getOwnerKey(ownerId, '')`.
 */
export function getOwnerKey(ownerId, path) {
  return `users/${ownerId}/${path}`;
}
