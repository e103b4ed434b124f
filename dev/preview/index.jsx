import {AppRegistry} from 'react-native';

import {App} from '../../App';
import {name as appName} from '../../app.json';
import {seedAccount, withSampleProfiles} from './seedAccount';
import {createPreviewServices} from './services/createPreviewServices';
import {createSimulatedDevice} from './services/createSimulatedDevice';
import {installPlatformStandIns} from './services/installPlatformStandIns';

async function startApp(config) {
  const query = new URLSearchParams(location.search);
  const device = createSimulatedDevice();
  const services = createPreviewServices({
    device,
    phoneName: query.get('phone') ?? config.phoneName ?? '1',
    serverUrl: config.serverUrl,
    initialUrl: query.get('link'),
  });

  installPlatformStandIns(services);
  window.cuelinePreview = {...device.controls, services};
  device.controls.setPermissions(config.permissions ?? {});
  device.controls.setCapabilities(config.capabilities ?? {});
  if (config.account) {
    await seedAccount(services, config);
  }
  await Promise.all(Array.from(document.fonts, font => font.load()));

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {services: withSampleProfiles(services, config)},
  });
}

startApp(window.cuelinePreviewConfig);
