import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deleteStaleArchives } from '../../apps/backend/src/archives';
import { createBackupRepository } from '../../apps/backend/src/storage/backupRepository';
import { connectDatabase } from '../../apps/backend/src/storage/database';
import { createDirectoryMediaStorage } from '../../apps/backend/src/storage/directoryMediaStorage';
import { computeDigest, NONCE, postSession, signInClient } from './apiClient';
import { startTestServer } from './startTestServer';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stopServer());

async function countObjects() {
  return (await readdir(server.mediaDirectory)).length;
}

async function waitUntilObjectCount(expectedCount) {
  while ((await countObjects()) !== expectedCount) {
    await new Promise(setImmediate);
  }
}

/** Sends half of the body "12345678", and waits until the server is writing it. */
async function uploadFirstHalf(client) {
  const objectCount = await countObjects();
  const upload = client.beginUpload({
    'X-Archive-Bytes': 8,
    'X-Archive-Sha256': computeDigest('12345678'),
  });
  upload.write('1234');
  await waitUntilObjectCount(objectCount + 1);
  return upload;
}

it('keeps the previous backup when an upload is interrupted', async () => {
  const client = await signInClient(server);
  await client.uploadArchive('previous');
  const upload = await uploadFirstHalf(client);

  await once(upload.destroy(), 'error');
  await waitUntilObjectCount(1);

  expect(await client.downloadText('/backups/latest')).toBe('previous');
});

it('logs no error for an upload that the client cancelled', async () => {
  const client = await signInClient(server);
  const upload = await uploadFirstHalf(client);

  await once(upload.destroy(), 'error');
  await waitUntilObjectCount(0);
  await client.uploadArchive('next');

  expect(server.logLines.join()).not.toContain('request failed');
});

it('discards an upload that finishes after its owner deleted their backups', async () => {
  const client = await signInClient(server);
  const upload = await uploadFirstHalf(client);

  await client.sendRequest('DELETE', '/backups');
  const [response] = await once(upload.end('5678'), 'response');

  expect(response.resume().statusCode).toBe(409);
  expect(await countObjects()).toBe(0);
});

it('deletes the object of a displaced backup', async () => {
  const client = await signInClient(server);

  for (const body of ['first', 'second', 'third', 'fourth']) {
    await client.uploadArchive(body);
  }

  expect(await countObjects()).toBe(3);
});

it('serves a backup that another instance stored', async () => {
  const instance = await server.startInstance();
  await (
    await signInClient({ ...server, url: `http://127.0.0.1:${instance.port}` }, 'maya')
  ).uploadArchive('archive');
  await instance.stopServer();

  const client = await signInClient(server, 'maya');

  expect(await client.downloadText('/backups/latest')).toBe('archive');
});

it('finishes a running upload while it shuts down', async () => {
  const instance = await server.startInstance();
  const upload = await uploadFirstHalf(
    await signInClient({ ...server, url: `http://127.0.0.1:${instance.port}` }),
  );

  const shutdown = instance.stopServer();
  const [response] = await once(upload.end('5678'), 'response');
  response.resume();
  await shutdown;

  expect(response.statusCode).toBe(201);
});

it('stores no subject, email or token', async () => {
  const idToken = await server.signIdToken({
    subject: 'maya-subject',
    nonce: NONCE,
    claims: { email: 'maya@example.com' },
  });
  const { token } = await (
    await postSession(server.url, { provider: 'apple', idToken, nonce: NONCE })
  ).json();

  const { rows } = await server.databaseClient.query('SELECT * FROM sessions');

  expect(rows).toEqual([
    { token_hash: computeDigest(token), owner_id: expect.stringMatching(/^[0-9a-f]{64}$/) },
  ]);
});

it('logs only the method, path, status and duration of a request', async () => {
  const client = await signInClient(server);

  await client.uploadArchive('archive');

  expect(JSON.parse(server.logLines[0])).toEqual({
    level: 'info',
    message: 'request',
    method: 'POST',
    path: '/sessions',
    status: 201,
    durationMs: expect.any(Number),
  });
});

it('does not log the body of a malformed sign-in', async () => {
  const response = await fetch(`${server.url}/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"idToken": secret-token',
  });

  expect(response.status).toBe(400);
  expect(server.logLines.join()).not.toContain('secret');
});

it.each([
  [23, 2],
  [25, 1],
])('%i hours after a crashed upload, keeps %i objects', async (hourCount, expectedCount) => {
  await (await signInClient(server)).uploadArchive('complete');
  const database = connectDatabase(server.config.databaseUrl, console.error);
  const storage = {
    backupRepository: createBackupRepository(database),
    mediaStorage: await createDirectoryMediaStorage(server.mediaDirectory),
  };
  const id = randomUUID();
  await storage.backupRepository.insertBackup('owner', {
    id,
    bytes: 8,
    sha256: computeDigest('12345678'),
  });
  await writeFile(path.join(server.mediaDirectory, id), '1234');

  await deleteStaleArchives(storage, new Date(Date.now() + hourCount * 3_600_000));
  await database.destroy();

  expect(await countObjects()).toBe(expectedCount);
});
