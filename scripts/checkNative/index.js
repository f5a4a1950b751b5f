// Checks the phone builds as far as is possible without the platform SDKs.
const fs = require('node:fs');
const path = require('node:path');
const { version } = require('../../package.json');
const { buildReleaseBundle, checkBundle } = require('./bundle');
const {
  checkAutolinking,
  checkModuleRegistry,
  findNativePackages,
  readLinkedPackages,
  runCodegen,
} = require('./linking');
const { readProject } = require('./projects');
const { checkResources, checkVersions } = require('./resources');

const OUTPUT_DIRECTORY = path.resolve('build/native');

function checkPlatform(platform, linkedPackages) {
  const project = readProject(platform);
  const bundle = buildReleaseBundle(platform, OUTPUT_DIRECTORY);
  const nativePackageNames = findNativePackages(bundle.modules);
  const appSource = bundle.modules
    .filter(module => module.path.startsWith('src/'))
    .map(module => module.source)
    .join('\n');

  const megabytes = (bundle.bytecodeSize / 1e6).toFixed(2);
  console.log(
    `${platform}: ${bundle.modules.length} modules, ${nativePackageNames.length} native packages, ${megabytes} MB of bytecode`,
  );
  return [
    ...checkBundle(bundle),
    ...checkAutolinking(platform, nativePackageNames, linkedPackages),
    ...checkResources(platform, appSource, project),
    ...checkVersions(project, version),
  ].map(problem => `${platform}: ${problem}`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const linkedPackages = readLinkedPackages();
const problems = [
  ...checkModuleRegistry(runCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'))),
  ...checkPlatform('android', linkedPackages),
  ...checkPlatform('ios', linkedPackages),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The native checks passed.');
}
