import { getGenericPassword } from 'react-native-keychain';
import { deviceKeychain } from './deviceKeychain';

jest.mock('react-native-keychain', () => ({ ACCESSIBLE: {}, getGenericPassword: jest.fn() }));

it('treats an item whose Android Keystore key was lost as missing', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('Decryption failed: Authentication tag verification failed. '));

  expect(await deviceKeychain.getSecret('sessionToken')).toBeUndefined();
});

it('rejects while the keychain is locked', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(deviceKeychain.getSecret('recoveryKey')).rejects.toThrow('not allowed');
});
