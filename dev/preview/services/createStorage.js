/** Returns AsyncStorage's interface on the keys of `localStorage` that start with `prefix`. */
export function createStorage(prefix) {
  const readItem = key => localStorage.getItem(prefix + key);
  const removeItem = key => localStorage.removeItem(prefix + key);

  return {
    getItem: async key => readItem(key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => removeItem(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readItem(key)])),
    removeMany: async keys => keys.forEach(removeItem),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** A browser has no keychain, so these secrets are plain text. */
export function createSecretStore(prefix) {
  const {getItem, setItem, removeItem, getAllKeys} = createStorage(prefix);
  return {getSecret: getItem, setSecret: setItem, deleteSecret: removeItem, listKeys: getAllKeys};
}
