import type { AppLifecycle } from '@holdall/services';
import { AppState } from 'react-native';
import NativeTimeZoneCache from '../specs/NativeTimeZoneCache';

export const deviceLifecycle: AppLifecycle = {
  addStateListener(listener) {
    AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        // Hermes caches the time zone, which can change while the app is in the background.
        NativeTimeZoneCache.resetCache();
      }
      if (state === 'active' || state === 'inactive' || state === 'background') {
        listener(state);
      }
    });
  },
};
