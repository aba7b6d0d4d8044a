require('react-native-gesture-handler/jestSetup');

// mmkv then uses its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
// As in the app's bundles, gesture-handler runs without Reanimated.
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/reanimatedWrapper', () => ({}));
jest.mock('react-native-gesture-handler/src/handlers/gestures/reanimatedWrapper', () => ({}));
