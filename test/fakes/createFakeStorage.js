export function createFakeStorage() {
  const items = new Map();
  const readItem = key => items.get(key) ?? null;
  return {
    items,
    getItem: async key => readItem(key),
    setItem: async (key, text) => {
      items.set(key, text);
    },
    removeItem: async key => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readItem(key)])),
    removeMany: async keys => keys.forEach(key => items.delete(key)),
  };
}

export function createFakeSecretStore() {
  const {items, getItem, setItem, removeItem, getAllKeys} = createFakeStorage();
  return {
    items,
    getSecret: getItem,
    setSecret: setItem,
    deleteSecret: removeItem,
    listKeys: getAllKeys,
  };
}
