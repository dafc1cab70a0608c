import { createLocalIdentityProvider } from '../../../../test/backend/localIdentityProvider';
import { createIdTokenVerifier } from './idTokenVerifier';

const nonce = 'a-nonce-of-sufficient-length';
let identityProvider;

beforeAll(async () => {
  identityProvider = await createLocalIdentityProvider();
});

it.each(['apple', 'google'])('returns the subject of a valid %s token', async (provider) => {
  const idToken = await identityProvider.signIdToken({ provider, subject: 'maya', nonce });

  expect(await identityProvider.verifyIdToken({ provider, idToken, nonce })).toBe('maya');
});

it.each([
  ['another audience', { aud: 'another.app' }],
  ['another issuer', { iss: 'https://accounts.google.com' }],
  ['a past expiry', { exp: 1_000_000 }],
  ['no expiry', { exp: undefined }],
  ['no nonce', { nonce: undefined }],
  ['the unhashed nonce', { nonce }],
])('refuses a token with %s', async (_description, claims) => {
  const idToken = await identityProvider.signIdToken({ subject: 'maya', nonce, claims });

  expect(
    await identityProvider.verifyIdToken({ provider: 'apple', idToken, nonce }),
  ).toBeUndefined();
});

it('refuses a token signed with another key', async () => {
  const idToken = await (
    await createLocalIdentityProvider()
  ).signIdToken({ subject: 'maya', nonce });

  expect(
    await identityProvider.verifyIdToken({ provider: 'apple', idToken, nonce }),
  ).toBeUndefined();
});

it('refuses a provider without a client ID', async () => {
  const verifyIdToken = createIdTokenVerifier({ apple: 'app.holdall' }, identityProvider.keySets);
  const idToken = await identityProvider.signIdToken({
    provider: 'google',
    subject: 'maya',
    nonce,
  });

  expect(await verifyIdToken({ provider: 'google', idToken, nonce })).toBeUndefined();
});

it('rejects when the keys of the provider are unavailable', async () => {
  const keySets = {
    ...identityProvider.keySets,
    apple: () => Promise.reject(new Error('fetch failed')),
  };
  const verifyIdToken = createIdTokenVerifier({ apple: 'app.holdall' }, keySets);
  const idToken = await identityProvider.signIdToken({ subject: 'maya', nonce });

  await expect(verifyIdToken({ provider: 'apple', idToken, nonce })).rejects.toThrow(
    'fetch failed',
  );
});
