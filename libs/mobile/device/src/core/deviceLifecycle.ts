import type { AppLifecycle } from '@holdall/services';
import { AppState } from 'react-native';

export const deviceLifecycle: AppLifecycle = {
  addStateListener(listener) {
    AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') {
        listener(state);
      }
    });
  },
};
