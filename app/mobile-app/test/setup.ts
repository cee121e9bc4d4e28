import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const datePicker = { open: jest.fn(() => new Promise(() => undefined)), dismiss: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC\w*(Date|Time)Picker$/.test(name) ? datePicker : registry.getEnforcing(name),
  };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// The test renderer has no layout engine, and FlashList mounts only the items that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));
