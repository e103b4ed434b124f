export function createKeepAwake({activateKeepAwake, deactivateKeepAwake}) {
  const holders = new Set();

  return {
    acquire() {
      const holder = {};
      holders.add(holder);
      activateKeepAwake();

      return () => {
        if (holders.delete(holder) && holders.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
