const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT } = require('./environment');

const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build/preview');
const INPUT_DIRECTORIES = ['src', 'assets', 'dev'];
const INPUT_FILES = ['package-lock.json', 'babel.config.js', 'metro.config.js'];

/** @param {string} entryFile */
function hashInputs(entryFile) {
  const directoryFiles = INPUT_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(path.join(PROJECT_ROOT, directory), {
        recursive: true,
        withFileTypes: true,
      })
      .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
      .map(entry => path.join(entry.parentPath, entry.name)),
  );
  const hash = createHash('sha256');
  for (const file of [entryFile, ...INPUT_FILES, ...directoryFiles.sort()]) {
    hash.update(file).update(fs.readFileSync(path.resolve(PROJECT_ROOT, file)));
  }
  return hash.digest('hex');
}

/** Writes the static preview to `BUILD_DIRECTORY`, unless it is current. */
function buildPreview(entryFile = 'dev/preview/index.tsx') {
  const hashPath = path.join(BUILD_DIRECTORY, 'inputs.sha256');
  const inputHash = hashInputs(entryFile);
  if (
    fs.existsSync(hashPath) &&
    fs.readFileSync(hashPath, 'utf8') === inputHash
  ) {
    return;
  }

  fs.rmSync(BUILD_DIRECTORY, { recursive: true, force: true });
  // Metro serves a project file under /assets/<path>; the build does the same.
  fs.cpSync(
    path.join(PROJECT_ROOT, 'assets/fonts'),
    path.join(BUILD_DIRECTORY, 'assets/assets/fonts'),
    { recursive: true },
  );
  fs.copyFileSync(
    path.join(PROJECT_ROOT, 'dev/preview/index.html'),
    path.join(BUILD_DIRECTORY, 'index.html'),
  );
  execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin/react-native'),
    [
      'bundle',
      '--config=dev/metro.config.js',
      '--platform=web',
      '--dev=false',
      '--minify=false',
      `--entry-file=${entryFile}`,
      `--bundle-output=${path.join(BUILD_DIRECTORY, 'bundle.js')}`,
      `--assets-dest=${BUILD_DIRECTORY}`,
    ],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  fs.writeFileSync(hashPath, inputHash);
}

if (require.main === module) {
  buildPreview(process.argv[2]);
}

module.exports = { BUILD_DIRECTORY, buildPreview };
