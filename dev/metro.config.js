const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const PAGE_PATH = path.join(__dirname, 'preview', 'index.html');
const BUNDLE_URL = '/dev/preview/index.bundle?platform=web&dev=true&lazy=false';

/** Metro configuration of the browser preview. */
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path. It is part of the transform cache key,
    // so it would give every checkout a cold cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) => {
      if (request.url?.split('?')[0] !== '/') {
        return metroMiddleware(request, response, next);
      }
      const page = fs.readFileSync(PAGE_PATH, 'utf8');
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(page.replace('/bundle.js', BUNDLE_URL));
    },
  },
});
