import {createPermissions} from '../../src/services/createPermissions';

function buildLibrary({checkResult, requestResult}) {
  return {
    PERMISSIONS: {
      IOS: {CAMERA: 'ios.camera', MICROPHONE: 'ios.microphone'},
      ANDROID: {CAMERA: 'android.camera', RECORD_AUDIO: 'android.recordAudio'},
    },
    RESULTS: {GRANTED: 'granted', DENIED: 'denied'},
    check: async () => checkResult,
    request: jest.fn(async () => requestResult),
  };
}

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the result %s as %s before any request', async (checkResult, expected) => {
  const permissions = createPermissions(buildLibrary({checkResult}), 'ios');

  expect(await permissions.getStatus('camera')).toBe(expected);
});

test("remembers a refusal that Android's check does not report", async () => {
  const library = buildLibrary({checkResult: 'denied', requestResult: 'blocked'});
  const permissions = createPermissions(library, 'android');

  await permissions.request('camera');

  expect(await permissions.getStatus('camera')).toBe('denied');
});

test.each([
  ['ios', 'ios.microphone'],
  ['android', 'android.recordAudio'],
])('requests the microphone permission of %s', async (platform, expected) => {
  const library = buildLibrary({requestResult: 'granted'});

  await createPermissions(library, platform).request('microphone');

  expect(library.request).toHaveBeenCalledWith(expected);
});
