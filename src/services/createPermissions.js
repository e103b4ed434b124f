export function createPermissions({PERMISSIONS, RESULTS, check, request, openSettings}, platform) {
  const permissionsByName =
    platform === 'ios'
      ? {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE}
      : {camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO};
  const requestedNames = new Set();

  // DENIED means "not granted". Android's check() also gives it after a permanent refusal.
  function toStatus(name, result) {
    if (result === RESULTS.GRANTED) {
      return 'granted';
    }
    return result === RESULTS.DENIED && !requestedNames.has(name) ? 'undetermined' : 'denied';
  }

  return {
    getStatus: async name => toStatus(name, await check(permissionsByName[name])),

    async request(name) {
      const result = await request(permissionsByName[name]);
      requestedNames.add(name);
      return toStatus(name, result);
    },

    openSettings: () => openSettings('application'),
  };
}
