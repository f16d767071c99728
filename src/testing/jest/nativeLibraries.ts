// Stand-ins for libraries whose native half does not exist under Jest.

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// These throw as they are imported. The tests of their adapters bring fuller fakes.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
