import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Do not use `presentation: 'modal'`: iOS presents such a screen above the lock screen. */
export const MODAL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
