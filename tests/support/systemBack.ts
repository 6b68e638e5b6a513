import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Android's back button, or the event with which iOS reports a back swipe that it held back. */
export function goBackThroughSystem(elementOnScreen: Parameters<typeof fireEvent>[0]) {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(elementOnScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}
