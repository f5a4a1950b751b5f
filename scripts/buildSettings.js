const { createHash } = require('node:crypto');
const { version } = require('../package.json');
const { components } = require('../server/openapi.json');

/** Changes whenever the shape of a resource that the app caches can have changed. */
function hashApiSchemas() {
  return createHash('sha256')
    .update(JSON.stringify(components.schemas))
    .digest('hex');
}

/** Returns the values that a phone bundle takes from the build's environment. */
function readBuildSettings(environment = process.env) {
  const apiHost = environment.API_HOST?.trim() ?? '';
  return {
    // 0.0.0.0 is an address to listen on, not one that a phone can reach.
    API_HOST: apiHost === '0.0.0.0' ? '' : apiHost,
    API_SCHEMA_HASH: hashApiSchemas(),
    API_URL: (environment.API_URL ?? '').trim().replace(/\/+$/, ''),
    APP_VERSION: version,
    MAPBOX_ACCESS_TOKEN: environment.MAPBOX_ACCESS_TOKEN?.trim() ?? '',
  };
}

function validateBuildSettings(settings, { isRelease }) {
  if (isRelease && !/^https:\/\/[a-z0-9.-]+(:\d+)?$/i.test(settings.API_URL)) {
    throw new Error(
      `A release build needs API_URL to be an https origin such as https://api.example.com; received API_URL="${settings.API_URL}"`,
    );
  }
  const token = settings.MAPBOX_ACCESS_TOKEN;
  if (token && !token.startsWith('pk.')) {
    throw new Error(
      'MAPBOX_ACCESS_TOKEN must be a public token (prefix "pk."), because the bundle contains it',
    );
  }
}

module.exports = { readBuildSettings, validateBuildSettings };
