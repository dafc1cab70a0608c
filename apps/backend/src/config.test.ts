import { parseConfig } from './config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/holdall',
  OWNER_ID_SECRET: 's'.repeat(32),
  APPLE_CLIENT_ID: 'app.holdall',
  MEDIA_DIRECTORY: './media',
};

it('listens on loopback port 3000 by default', () => {
  expect(parseConfig(VALID_ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 3000 });
});

it.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL is not set'],
  [{ OWNER_ID_SECRET: '' }, 'OWNER_ID_SECRET is not set'],
  [{ OWNER_ID_SECRET: 'short' }, 'OWNER_ID_SECRET must have at least 32 characters'],
  [{ APPLE_CLIENT_ID: undefined }, 'set APPLE_CLIENT_ID, GOOGLE_CLIENT_ID or both'],
  [{ S3_BUCKET: 'backups' }, 'set exactly one of MEDIA_DIRECTORY and S3_BUCKET'],
  [{ MEDIA_DIRECTORY: undefined, S3_BUCKET: 'backups' }, 'S3_ACCESS_KEY_ID is not set'],
  [{ PORT: 'http' }, 'PORT must be a number'],
])('rejects %j with "%s"', (overrides, message) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(message);
});
