// Stand-ins for libraries whose native half does not exist under Jest.

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own set-up file swaps in a component that this version does not export. Only its sizes are needed.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 56 }),
  };
});

// These throw as they are imported. The tests of their adapters bring fuller fakes.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
