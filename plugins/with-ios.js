const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { IOSConfig, withPlugins, withXcodeProject } = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const SOUNDS = 'assets/sounds';
const ALARM_USAGE = 'Your alarm rings through the mute switch and Focus, even when the app is closed.';

/** The permission dialogs' texts. Model-translated. */
const LOCALES = {
  es: {
    ios: {
      NSAlarmKitUsageDescription:
        'Tu alarma suena con el modo Silencio y los modos de concentración, incluso con la app cerrada.',
      NSCameraUsageDescription: 'La cámara lee el código de barras que detiene tu alarma.',
    },
  },
  de: {
    ios: {
      NSAlarmKitUsageDescription:
        'Dein Wecker klingelt trotz Stummmodus und Fokus, auch wenn die App geschlossen ist.',
      NSCameraUsageDescription: 'Die Kamera liest den Barcode, der deinen Wecker stoppt.',
    },
  },
  ar: {
    ios: {
      NSAlarmKitUsageDescription: 'يرنّ منبّهك رغم الوضع الصامت والتركيز، حتى عندما يكون التطبيق مغلقًا.',
      NSCameraUsageDescription: 'تقرأ الكاميرا الباركود الذي يوقف منبّهك.',
    },
  },
};

/**
 * AlarmKit finds a sound by its file name, at the top of the app's bundle.
 * @type {ConfigPlugin}
 */
const withSounds = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
    for (const name of readdirSync(join(mod.modRequest.projectRoot, SOUNDS))) {
      const filepath = `../${SOUNDS}/${name}`;
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: 'Resources',
        isBuildFile: true,
        project,
      });
    }
    return mod;
  });

/** @type {ConfigPlugin} */
module.exports = (config) => {
  config.locales = LOCALES;
  config.experiments = {
    ...config.experiments,
    inlineModules: { watchedDirectories: ['modules/system-alarms'] },
  };
  config.ios = {
    ...config.ios,
    deploymentTarget: '26.1',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { ...config.ios?.infoPlist, NSAlarmKitUsageDescription: ALARM_USAGE },
  };
  return withPlugins(config, [
    withSounds,
    ['expo-notifications', { enableRemoteNotifications: false }],
    // Background audio keeps a ring sounding when the sleeper leaves the app. Android does not link this library.
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        disableFFmpeg: true,
        androidPermissions: [],
        androidForegroundService: false,
      },
    ],
  ]);
};
