import {getServerConfig} from '../../src/services/getServerConfig';

const buildSettings = {defaultServerUrl: 'https://cueline.example.com'};

test.each([
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
  ['http://localhost:8081/index.bundle', 'http://localhost:3000'],
  ['http://[fd00::2]:8081/index.bundle', 'http://[fd00::2]:3000'],
  ['file:///Cueline.app/main.jsbundle', 'https://cueline.example.com'],
])('a debug build loaded from %s uses %s', (bundleUrl, defaultServerUrl) => {
  const config = getServerConfig({buildSettings, isDebugBuild: true, bundleUrl});

  expect(config).toEqual({defaultServerUrl, isHttpAllowed: true});
});

test('a release build uses the build setting and refuses HTTP', () => {
  const bundleUrl = 'http://localhost:8081/index.bundle';

  const config = getServerConfig({buildSettings, isDebugBuild: false, bundleUrl});

  expect(config).toEqual({defaultServerUrl: 'https://cueline.example.com', isHttpAllowed: false});
});
