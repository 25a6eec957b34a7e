require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../src/styles/global.css', () => ({}));

// Jest lays nothing out, so FlashList is given a phone's screen and rows of 20 dp.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 20 }),
}));

// expo-router/testing-library installs this mock, which lacks two functions that bottom sheets call.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  makeMutable: jest.requireActual('react-native-reanimated').makeMutable,
  useReducedMotion: () => false,
}));
jest.requireActual('react-native-reanimated').configureReanimatedLogger({ strict: false });

// Metro resolves the drawer's source. Jest would resolve a build whose callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedDrawerLayout', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedDrawerLayout'),
);

// The test renderer's nodes have no native tag, which a bottom sheet's list looks up.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// jest-expo's fake of the native module lacks this function.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));
