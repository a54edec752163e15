// Metro's configuration for the browser preview. Its only module mapping is
// react-native to react-native-web.
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(path.resolve(__dirname, '..'));

module.exports = mergeConfig(defaults, {
  resolver: {
    platforms: ['web'],
    assetExts: [...defaults.resolver.assetExts, 'css'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  server: {
    // Metro serves the page, styles, fonts and tones from its asset route.
    rewriteRequestUrl: url =>
      url.replace(/^\/(\?.*)?$/, '/assets/dev/index.html'),
  },
});
