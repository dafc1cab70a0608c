import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import pg from 'pg';
import { createLogger, transports } from 'winston';
import { startBackend } from '../../apps/backend/src/startBackend';
import { CLIENT_IDS, createLocalIdentityProvider } from './localIdentityProvider';

/** Starts the real backend on loopback, in a temporary schema and media directory. */
export async function startTestServer() {
  const schemaName = `test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? '');
  databaseUrl.searchParams.set('options', `-c search_path=${schemaName}`);
  const databaseClient = new pg.Client(databaseUrl.href);
  await databaseClient.connect();
  await databaseClient.query(`CREATE SCHEMA ${schemaName}`);

  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'holdall-media-'));
  const { signIdToken, verifyIdToken } = await createLocalIdentityProvider();
  const logLines: string[] = [];
  const logStream = new PassThrough().on('data', (line) => logLines.push(String(line)));
  const logger = createLogger({ transports: [new transports.Stream({ stream: logStream })] });
  const config = {
    databaseUrl: databaseUrl.href,
    ownerIdSecret: randomBytes(32).toString('hex'),
    clientIds: CLIENT_IDS,
    media: { directory: mediaDirectory },
    host: '127.0.0.1',
    port: 0,
    trustedProxyCount: 0,
  };

  function startInstance() {
    return startBackend(config, verifyIdToken, logger);
  }

  const server = await startInstance();

  async function stopServer() {
    await server.stopServer();
    await databaseClient.query(`DROP SCHEMA ${schemaName} CASCADE`);
    await databaseClient.end();
    await rm(mediaDirectory, { recursive: true });
  }

  return {
    url: `http://127.0.0.1:${server.port}`,
    config,
    mediaDirectory,
    databaseClient,
    logLines,
    signIdToken,
    startInstance,
    stopServer,
  };
}
