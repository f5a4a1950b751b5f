const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const RELEASE_SETTINGS = {
  API_URL: 'https://api.example.com',
  API_HOST: 'development-host.invalid',
  MAPBOX_ACCESS_TOKEN: 'pk.example',
};
const MAX_BYTECODE_BYTES = 6_500_000;
const FORBIDDEN_MODULE = /^(dev|e2e)\/|node_modules\/react-native-web\//;
const DEVELOPMENT_ADDRESS = /development-host\.invalid|:8000\b/;

/** Builds a release bundle with the flags that Gradle and Xcode use. */
function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
    ],
    {
      env: { ...process.env, ...RELEASE_SETTINGS },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );

  const sourceMap = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    code: fs.readFileSync(bundlePath, 'utf8'),
    bytecodeSize: fs.statSync(bytecodePath).size,
    modules: sourceMap.sources.map((sourcePath, index) => ({
      path: path.relative('.', sourcePath).replaceAll(path.sep, '/'),
      source: sourceMap.sourcesContent[index],
    })),
  };
}

function checkBundle({ code, bytecodeSize, modules }) {
  const problems = modules
    .filter(module => FORBIDDEN_MODULE.test(module.path))
    .map(module => `the release bundle contains ${module.path}`);
  const developmentAddress = code.match(DEVELOPMENT_ADDRESS)?.[0];
  if (developmentAddress) {
    problems.push(
      `the release bundle contains the development address ${developmentAddress}`,
    );
  }
  if (!code.includes(RELEASE_SETTINGS.API_URL)) {
    problems.push('the release bundle lacks the value of API_URL');
  }
  if (bytecodeSize > MAX_BYTECODE_BYTES) {
    problems.push(
      `bytecodeSize=${bytecodeSize} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
  }
  return problems;
}

module.exports = { buildReleaseBundle, checkBundle };
