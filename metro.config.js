const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./scripts/buildSettings');

// The server's virtual environment alone has tens of thousands of files.
const IGNORED_DIRECTORIES = ['server', 'build', 'screenshots', 'test-results'];

/** @param {string} directory */
function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the settings, so a changed value must invalidate the cache.
  cacheVersion: JSON.stringify(readBuildSettings()),
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
