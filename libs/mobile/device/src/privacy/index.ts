import type { PrivacyServices } from '@holdall/services';
import { Appearance } from 'react-native';
import NativeFieldClipboard from '../specs/NativeFieldClipboard';
import NativeScreenPrivacy from '../specs/NativeScreenPrivacy';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceErrorMonitor } from './deviceErrorMonitor';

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
      dismissContentScreens: () => NativeScreenPrivacy?.dismissContentScreens(),
    },
  };
}
