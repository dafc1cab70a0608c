import { z } from 'zod';
import type { S3Config } from './storage/s3MediaStorage';

export interface Config {
  databaseUrl: string;
  ownerIdSecret: string;
  clientIds: { apple?: string; google?: string };
  media: { directory: string } | S3Config;
  host: string;
  port: number;
  trustedProxyCount: number;
}

const requiredString = z.string('is not set');

const serverSchema = z
  .object({
    DATABASE_URL: requiredString.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    OWNER_ID_SECRET: requiredString.min(32, 'must have at least 32 characters'),
    APPLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    MEDIA_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number('must be a number').int().min(0).default(0),
  })
  .refine(
    (values) => values.APPLE_CLIENT_ID ?? values.GOOGLE_CLIENT_ID,
    'set APPLE_CLIENT_ID, GOOGLE_CLIENT_ID or both',
  )
  .refine(
    (values) => Boolean(values.MEDIA_DIRECTORY) !== Boolean(values.S3_BUCKET),
    'set exactly one of MEDIA_DIRECTORY and S3_BUCKET',
  );

const s3Schema = z.object({
  S3_BUCKET: requiredString,
  S3_ENDPOINT: requiredString.pipe(z.url('must be a URL')),
  S3_REGION: requiredString,
  S3_ACCESS_KEY_ID: requiredString,
  S3_SECRET_ACCESS_KEY: requiredString,
});

function parseVariables<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv): Values {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => [...path, message].join(' '));
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}

function parseS3Config(environment: NodeJS.ProcessEnv): S3Config {
  const values = parseVariables(s3Schema, environment);
  return {
    bucket: values.S3_BUCKET,
    endpoint: values.S3_ENDPOINT,
    region: values.S3_REGION,
    credentials: {
      accessKeyId: values.S3_ACCESS_KEY_ID,
      secretAccessKey: values.S3_SECRET_ACCESS_KEY,
    },
  };
}

/** Throws a one-line error that names each missing or invalid variable, and none of the values. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const values = parseVariables(serverSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    ownerIdSecret: values.OWNER_ID_SECRET,
    clientIds: { apple: values.APPLE_CLIENT_ID, google: values.GOOGLE_CLIENT_ID },
    media: values.MEDIA_DIRECTORY
      ? { directory: values.MEDIA_DIRECTORY }
      : parseS3Config(environment),
    host: values.HOST,
    port: values.PORT,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
  };
}
