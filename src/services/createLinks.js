export function createLinks(linking) {
  return {
    getInitialUrl: () => linking.getInitialURL(),

    subscribe(listener) {
      const subscription = linking.addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
  };
}
