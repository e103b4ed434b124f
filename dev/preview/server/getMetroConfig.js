import {mergeConfig} from '@react-native/metro-config';

import phoneConfig from '../../../metro.config';

function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest({...context, preferNativePlatform: false}, webModuleName, platform);
}

/** Returns the phone's Metro configuration, retargeted at a browser. */
export function getMetroConfig() {
  return mergeConfig(phoneConfig, {
    watchFolders: [phoneConfig.projectRoot],
    reporter: {
      update: event => event.type === 'bundling_error' && console.error(event.error.message),
    },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest,
    },
    serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
    transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
  });
}
