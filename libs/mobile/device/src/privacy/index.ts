import type { PrivacyServices } from '@holdall/services';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Appearance, Platform } from 'react-native';
import NativeFieldClipboard from '../specs/NativeFieldClipboard';
import NativeScreenPrivacy from '../specs/NativeScreenPrivacy';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceErrorMonitor } from './deviceErrorMonitor';

async function dismissContentScreens(): Promise<void> {
  if (Platform.OS === 'android') {
    await DateTimePickerAndroid.dismiss('date');
  } else {
    NativeScreenPrivacy?.dismissContentScreens();
  }
}

export function createPrivacyServices(): PrivacyServices {
  return {
    clipboard: {
      copyText: (text) => NativeFieldClipboard.writeText(text),
      copySensitiveText: (text, expirySeconds) =>
        NativeFieldClipboard.writeSensitiveText(text, expirySeconds),
    },
    deviceAuthenticator,
    errorMonitor: deviceErrorMonitor,
    nativeWindow: {
      setAppearance: (appearance) =>
        Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
      setContentScreensHidden: (isHidden) => NativeScreenPrivacy?.setContentScreensHidden(isHidden),
      dismissContentScreens,
    },
  };
}
