export function createLinks(linking) {
  return {
    // Android rejects when it cannot read the launch intent, which leaves no link to open.
    getInitialUrl: () => linking.getInitialURL().catch(() => null),

    subscribe(listener) {
      const subscription = linking.addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
  };
}
