jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

require('@/lib/text');

// A keychain that, like the real one, outlives the app's modules.
jest.mock('expo-secure-store', () => {
  const keychain = (global.keychain ??= new Map());
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
// The real icon sets state once its font has loaded, outside any test's control.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
