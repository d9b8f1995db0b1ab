import { configure } from '@testing-library/react-native';

// What is replaced here is native code, which Jest cannot run. Everything above it is the app's own.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'hemstund', extra: { apiUrl: 'http://clinic.test' } } },
}));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: jest.requireActual('./device').sqlite }));
jest.mock('expo-secure-store', () => jest.requireActual('./device').secureStore);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webrtc', () => ({ RTCView: jest.requireActual('react-native').View }));
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

configure({ asyncUtilTimeout: 10_000 });

// Time passes only while a test waits for something, so no timer can redraw the screen between two of its steps.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
