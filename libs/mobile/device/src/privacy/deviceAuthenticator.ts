import type { DeviceAuthenticator } from '@holdall/services';
import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';
import { z } from 'zod';

/** The library rejects with these codes when the prompt worked but authenticated nobody. */
const refusalSchema = z.object({
  code: z.enum([
    'USER_CANCEL',
    'USER_CANCELED',
    'SYSTEM_CANCEL',
    'SYSTEM_CANCELED',
    'AUTHENTICATION_FAILED',
  ]),
});

// No key is bound to the enrolled biometrics, so changing them cannot lock the owner out.
export const deviceAuthenticator: DeviceAuthenticator = {
  async getMethod() {
    const { available, biometryType, isDeviceSecure } = await isSensorAvailable();
    if (!available) {
      return isDeviceSecure ? 'passcode' : 'none';
    }
    if (biometryType === 'FaceID') {
      return 'faceId';
    }
    return biometryType === 'TouchID' ? 'touchId' : 'biometrics';
  },

  async requestAuthentication(reason) {
    try {
      const { success } = await authenticateWithOptions({
        title: reason,
        // Without it, Android shows the library's default subtitle.
        subtitle: '',
        allowDeviceCredentials: true,
      });
      return success;
    } catch (error) {
      if (refusalSchema.safeParse(error).success) {
        return false;
      }
      throw error;
    }
  },
};
