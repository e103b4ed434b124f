import {AppRegistry, BackHandler} from 'react-native';

import {App} from '../../App';
import {name as appName} from '../../app.json';
import {seedAccount, withSampleProfiles} from './seedAccount';
import {createPreviewServices} from './services/createPreviewServices';
import {createSimulatedDevice} from './services/createSimulatedDevice';

async function startApp(config) {
  const query = new URLSearchParams(location.search);
  const device = createSimulatedDevice();
  const services = createPreviewServices({
    device,
    phoneName: (config.phoneNamePrefix ?? '') + (query.get('phone') ?? '1'),
    serverUrl: config.serverUrl,
    initialUrl: query.get('link'),
  });

  window.cuelinePreview = {...device.controls, services};
  device.controls.setPermissions(config.permissions ?? {});
  device.controls.setCapabilities(config.capabilities ?? {});
  if (config.account) {
    await seedAccount(services, config);
  }
  if (config.isStorageStalled) {
    services.storage.getMany = () => new Promise(() => {});
  }
  await Promise.all(Array.from(document.fonts, font => font.load()));

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {services: withSampleProfiles(services, config)},
  });
}

// react-native-modal subscribes to Android's back button, which react-native-web logs as an error.
BackHandler.addEventListener = () => ({remove() {}});

startApp(window.cuelinePreviewConfig);
