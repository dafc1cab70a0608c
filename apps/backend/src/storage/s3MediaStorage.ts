import { S3 } from '@aws-sdk/client-s3';
import type { Readable } from 'node:stream';
import type { MediaStorage } from './interfaces';

export interface S3Config {
  bucket: string;
  endpoint: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 120_000;

/** Rejects when the bucket is unreachable. The SDK's own credential discovery is never used. */
export async function createS3MediaStorage({
  bucket,
  ...clientConfig
}: S3Config): Promise<MediaStorage> {
  const client = new S3({
    ...clientConfig,
    forcePathStyle: true,
    // Many S3-compatible stores reject the SDK's default checksum trailers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_TIMEOUT_MS,
      // Each transfer holds a socket at the phone's speed, and the default limit is 50.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  await client.headBucket({ Bucket: bucket });

  return {
    // One streamed PutObject buffers nothing; a multipart upload holds 5 MB or more per request.
    async writeObject(key, body, byteCount) {
      // The SDK does not end a request whose body fails.
      const controller = new AbortController();
      body.once('error', () => controller.abort());
      await client.putObject(
        { Bucket: bucket, Key: key, Body: body, ContentLength: byteCount },
        { abortSignal: controller.signal },
      );
    },

    async readObject(key) {
      const { Body } = await client.getObject({ Bucket: bucket, Key: key });
      return Body as Readable;
    },

    async deleteObject(key) {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
