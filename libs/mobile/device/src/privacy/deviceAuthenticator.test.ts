import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';
import { deviceAuthenticator } from './deviceAuthenticator';

jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  authenticateWithOptions: jest.fn(),
  isSensorAvailable: jest.fn(),
}));

function rejectPrompt(code: string) {
  jest.mocked(authenticateWithOptions).mockRejectedValue(Object.assign(new Error(code), { code }));
}

it.each([
  [{ available: true, biometryType: 'FaceID', isDeviceSecure: true }, 'faceId'],
  [{ available: true, biometryType: 'TouchID', isDeviceSecure: true }, 'touchId'],
  [{ available: true, biometryType: 'Biometrics', isDeviceSecure: true }, 'biometrics'],
  [{ available: false, isDeviceSecure: true }, 'passcode'],
  [{ available: false, isDeviceSecure: false }, 'none'],
] as const)('maps %j to %s', async (sensorInfo, expectedMethod) => {
  jest.mocked(isSensorAvailable).mockResolvedValue(sensorInfo);

  expect(await deviceAuthenticator.getMethod()).toBe(expectedMethod);
});

it('accepts the device passcode', async () => {
  jest.mocked(authenticateWithOptions).mockResolvedValue({ success: true });

  await deviceAuthenticator.requestAuthentication('Unlock Holdall');

  expect(authenticateWithOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowDeviceCredentials: true }),
  );
});

it.each([
  'USER_CANCEL',
  'USER_CANCELED',
  'SYSTEM_CANCEL',
  'SYSTEM_CANCELED',
  'AUTHENTICATION_FAILED',
])('resolves false for %s', async (code) => {
  rejectPrompt(code);

  expect(await deviceAuthenticator.requestAuthentication('Unlock Holdall')).toBe(false);
});

it('rejects when the prompt cannot open', async () => {
  rejectPrompt('NO_ACTIVITY');

  await expect(deviceAuthenticator.requestAuthentication('Unlock Holdall')).rejects.toThrow(
    'NO_ACTIVITY',
  );
});
