/** The format of everything that the app stores. Raising it needs a migration in `parseVersionedJson`. */
const FORMAT_VERSION = 1;

export function stringifyVersionedJson(data) {
  return JSON.stringify({formatVersion: FORMAT_VERSION, data});
}

/** Returns the stored data, or null when `text` is null. Throws when `text` is unreadable. */
export function parseVersionedJson(text) {
  if (text === null) {
    return null;
  }
  const {formatVersion, data} = JSON.parse(text);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`);
  }
  return data;
}
