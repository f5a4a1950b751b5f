const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

function runReactNativeScript(scriptPath, ...parameters) {
  return execFileSync(
    process.execPath,
    [path.join('node_modules/react-native', scriptPath), ...parameters],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
}

/** Returns the autolinking result that Gradle and CocoaPods read. */
function readLinkedPackages() {
  return JSON.parse(runReactNativeScript('cli.js', 'config')).dependencies;
}

function findNativePackages(modules) {
  const packageNames = modules.flatMap(
    module => module.path.match(/^node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? [],
  );
  return [...new Set(packageNames)].filter(
    name =>
      name !== 'react-native' &&
      fs
        .readdirSync(path.join('node_modules', name))
        .some(fileName => fileName.endsWith('.podspec')),
  );
}

function checkAutolinking(platform, nativePackageNames, linkedPackages) {
  return nativePackageNames
    .filter(name => !linkedPackages[name]?.platforms[platform])
    .map(name => `${name} is in the bundle but is not autolinked`);
}

/** Throws if a library's spec is invalid. Returns the iOS module registry. */
function runCodegen(outputDirectory) {
  runReactNativeScript(
    'scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  );
  const registryPath = fs
    .readdirSync(outputDirectory, { recursive: true })
    .find(filePath => filePath.endsWith('RCTModuleProviders.mm'));
  return fs.readFileSync(path.join(outputDirectory, registryPath), 'utf8');
}

function checkModuleRegistry(registrySource) {
  return registrySource.includes('RNDatePickerManager')
    ? [
        'ios: the date picker patch is not applied, so the app crashes at launch',
      ]
    : [];
}

module.exports = {
  checkAutolinking,
  checkModuleRegistry,
  findNativePackages,
  readLinkedPackages,
  runCodegen,
};
