const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  withMainApplication,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

/** @type {(source: string, anchor: string, replacement: string) => string} */
function patch(source, anchor, replacement) {
  if (source.includes(replacement)) return source;
  if (source.split(anchor).length !== 2) {
    throw new Error(
      `Expo's Android template has changed: plugins/with-android.js needs exactly one "${anchor.trim()}".`,
    );
  }
  return source.replace(anchor, replacement);
}

/**
 * After a restart the alarm runs before the first unlock, when React Native cannot start.
 * @type {(source: string) => string}
 */
function deferReactNative(source) {
  const deferred = patch(
    source,
    '    super.onCreate()\n',
    `    super.onCreate()
    if (getSystemService(android.os.UserManager::class.java)?.isUserUnlocked != false) startReactNative()
  }

  private var reactNativeStarted = false

  fun startReactNative() {
    if (reactNativeStarted) return
    reactNativeStarted = true
`,
  );
  if (deferred.indexOf('loadReactNative(this)') < deferred.indexOf('fun startReactNative')) {
    throw new Error(
      "Expo's Android template has changed: React Native no longer starts after super.onCreate().",
    );
  }
  const dispatch = 'ApplicationLifecycleDispatcher.onConfigurationChanged(';
  return patch(deferred, dispatch, `if (reactNativeStarted) ${dispatch}`);
}

/** @type {ConfigPlugin} */
function withDirectBoot(config) {
  withMainApplication(config, (mod) => {
    mod.modResults.contents = deferReactNative(mod.modResults.contents);
    return mod;
  });
  return withMainActivity(config, (mod) => {
    const onCreate = 'override fun onCreate(savedInstanceState: Bundle?) {\n';
    mod.modResults.contents = patch(
      mod.modResults.contents,
      onCreate,
      `${onCreate}    (application as MainApplication).startReactNative()\n`,
    );
    return mod;
  });
}

/** @type {ConfigPlugin} */
function withNothingLeaving(config) {
  withAndroidManifest(config, (mod) => {
    // This entry has Google Play download a scanner that the app never uses.
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application['meta-data'] ?? []).filter((entry) => entry.$['android:name'] !== name);
    const removal = { 'android:name': name, 'tools:node': 'remove' };
    application['meta-data'] = [...others, { $: removal }];
    return mod;
  });
  // INTERNET is blocked for every build. Only debug builds get it back, to reach Metro.
  return withDangerousMod(config, [
    'android',
    (mod) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml');
        const internet = '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>';
        writeFileSync(
          path,
          patch(readFileSync(path, 'utf8'), '<application', `${internet}\n\n    <application`),
        );
      }
      return mod;
    },
  ]);
}

/** @type {ConfigPlugin} */
const withAndroid = (config) => withNothingLeaving(withDirectBoot(config));

module.exports = Object.assign(withAndroid, { deferReactNative });
