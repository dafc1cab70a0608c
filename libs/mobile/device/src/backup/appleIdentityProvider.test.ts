import { appleAuth } from '@invertase/react-native-apple-authentication';
import { appleIdentityProvider } from './appleIdentityProvider';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Error: { CANCELED: '1001' }, Operation: { LOGIN: 1 } },
}));

it('passes the unhashed nonce and requests no name or email address', async () => {
  jest.mocked(appleAuth.performRequest).mockResolvedValue({ identityToken: 'token' });

  await appleIdentityProvider.requestIdToken('nonce');

  expect(appleAuth.performRequest).toHaveBeenLastCalledWith({
    requestedOperation: 1,
    requestedScopes: [],
    nonce: 'nonce',
  });
});

it('resolves undefined when the user cancels', async () => {
  jest.mocked(appleAuth.performRequest).mockRejectedValue({ code: '1001' });

  expect(await appleIdentityProvider.requestIdToken('nonce')).toBeUndefined();
});
