const FONT_NAME = /\b(Figtree-[A-Za-z]+)['"]|fontFamily: ['"]([\w-]+)['"]/g;
const SOUND_NAME = /['"](\w+)\.wav['"]|\bsound: ['"](\w+)['"]/g;

// The permissions that each platform needs when the app's source matches `usage`.
const PERMISSION_RULES = [
  { usage: /'axios'/, android: ['INTERNET'] },
  {
    usage: /'@react-native-community\/netinfo'/,
    android: ['ACCESS_NETWORK_STATE'],
  },
  { usage: /\bVibration\b|vibrationPattern/, android: ['VIBRATE'] },
  { usage: /displayNotification/, android: ['POST_NOTIFICATIONS'] },
  {
    usage: /asForegroundService/,
    android: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE'],
  },
  {
    usage: /'react-native-vision-camera'/,
    android: ['CAMERA'],
    // The App Store wants a description for each API that a library links.
    ios: [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
    ],
  },
  { usage: /launchImageLibrary/, ios: ['NSPhotoLibraryUsageDescription'] },
];

function findFileNames(source, pattern, extension) {
  return Array.from(
    source.matchAll(pattern),
    match => `${match[1] ?? match[2]}.${extension}`,
  );
}

/** Lists each font, sound and permission that `appSource` uses and `project` lacks. */
function checkResources(platform, appSource, project) {
  const required = {
    fonts: findFileNames(appSource, FONT_NAME, 'ttf'),
    sounds: findFileNames(appSource, SOUND_NAME, 'wav'),
    permissions: PERMISSION_RULES.filter(rule =>
      rule.usage.test(appSource),
    ).flatMap(rule => rule[platform] ?? []),
  };
  return Object.entries(required).flatMap(([category, names]) =>
    [...new Set(names)]
      .filter(name => !project[category].includes(name))
      .map(name => `the project's ${category} lack ${name}`),
  );
}

function checkVersions(project, expectedVersion) {
  return [...new Set(project.versions)]
    .filter(version => version !== expectedVersion)
    .map(
      version =>
        `the project's version=${version} differs from package.json version=${expectedVersion}`,
    );
}

module.exports = { checkResources, checkVersions };
