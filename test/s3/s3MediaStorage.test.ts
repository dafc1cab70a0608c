import { S3 } from '@aws-sdk/client-s3';
import { createS3MediaStorage } from '../../apps/backend/src/storage/s3MediaStorage';
import { defineMediaStorageContract } from '../backend/mediaStorageContract';

const { S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
if (!S3_ENDPOINT || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
  throw new Error(
    'Missing prerequisite: set S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
  );
}

const clientConfig = {
  endpoint: S3_ENDPOINT,
  region: 'us-east-1',
  credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
};
const client = new S3({ ...clientConfig, forcePathStyle: true });
const bucket = `holdall-test-${crypto.randomUUID()}`;

beforeAll(() => client.createBucket({ Bucket: bucket }));
afterAll(() => client.deleteBucket({ Bucket: bucket }));

defineMediaStorageContract(() => createS3MediaStorage({ ...clientConfig, bucket }));

it('rejects a bucket that does not exist', async () => {
  await expect(
    createS3MediaStorage({ ...clientConfig, bucket: 'holdall-missing' }),
  ).rejects.toMatchObject({ name: 'NotFound' });
});
