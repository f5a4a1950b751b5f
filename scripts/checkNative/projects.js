const fs = require('node:fs');
const path = require('node:path');
const plist = require('plist');
const xcode = require('xcode');

const ANDROID_MAIN = 'android/app/src/main';

function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

function readAndroidProject() {
  const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`).replace(
    /<!--.*?-->/gs,
    '',
  );
  const permissions = manifest.matchAll(
    /<uses-permission\s+android:name="android\.permission\.(\w+)"\s*\/>/g,
  );
  const gradleScript = readText('android/app/build.gradle');
  return {
    fonts: fs.readdirSync(`${ANDROID_MAIN}/assets/fonts`),
    sounds: fs.readdirSync(`${ANDROID_MAIN}/res/raw`),
    permissions: Array.from(permissions, match => match[1]),
    versions: [gradleScript.match(/versionName "(.+)"/)[1]],
  };
}

function readIosProject() {
  const info = plist.parse(readText('ios/Nowtleft/Info.plist'));
  const { objects } = xcode
    .project('ios/Nowtleft.xcodeproj/project.pbxproj')
    .parseSync().hash.project;
  const resources = Object.values(objects.PBXResourcesBuildPhase)
    .flatMap(phase => phase.files ?? [])
    .map(file => objects.PBXBuildFile[file.value].fileRef)
    .map(fileRef => objects.PBXFileReference[fileRef].path.replaceAll('"', ''))
    .filter(filePath => fs.existsSync(path.join('ios', filePath)))
    .map(filePath => path.basename(filePath));
  return {
    fonts: resources.filter(name => info.UIAppFonts.includes(name)),
    sounds: resources.filter(name => name.endsWith('.wav')),
    permissions: Object.keys(info).filter(
      key => key.endsWith('UsageDescription') && info[key],
    ),
    versions: Object.values(objects.XCBuildConfiguration).flatMap(
      configuration => configuration.buildSettings?.MARKETING_VERSION ?? [],
    ),
  };
}

/** Returns the fonts, sounds, permissions and versions that a project ships. */
function readProject(platform) {
  return platform === 'android' ? readAndroidProject() : readIosProject();
}

module.exports = { readProject };
