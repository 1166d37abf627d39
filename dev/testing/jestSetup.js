/* global jest, beforeEach */
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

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
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

beforeEach(async () => {
  const { Dimensions } = require('react-native');
  const dimensions = { width: 390, height: 844, fontScale: 1, scale: 3 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  await require('@react-native-async-storage/async-storage').clear();
  jest.clearAllMocks();
});

// Importing moti reads React Native's deprecated SafeAreaView, which warns once for each test file.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated')) warn(message, ...details);
};
