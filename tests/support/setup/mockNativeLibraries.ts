import 'react-native-gesture-handler/jestSetup';

// Each of these is the mock that the library itself ships.
jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Testing Library finds a switch by role only under the host name that it has on iOS.
jest.mock('react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => ({
  __esModule: true,
  default: 'RCTSwitch',
  Commands: { setNativeValue: () => undefined },
}));
