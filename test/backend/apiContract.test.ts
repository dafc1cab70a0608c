import { once } from 'node:events';
import { startHttpServer } from '../../apps/backend/src/httpServer';
import { createDevBackupApp } from '../../dev/backupServer/devBackupApp';
import { computeDigest, NONCE, postSession, signInClient } from './apiClient';
import { startTestServer } from './startTestServer';

async function startDevServer() {
  const { port, stopServer } = await startHttpServer(createDevBackupApp(), {
    host: '127.0.0.1',
    port: 0,
  });
  return {
    url: `http://127.0.0.1:${port}`,
    signIdToken: async ({ subject }) => `fake:${subject}`,
    stopServer,
  };
}

describe.each([
  ['the backend', startTestServer],
  ['the in-memory server', startDevServer],
])('%s', (_name, startServer) => {
  let server;
  let client;

  beforeAll(async () => {
    server = await startServer();
  });
  beforeEach(async () => {
    client = await signInClient(server);
  });
  afterAll(() => server.stopServer());

  it('reports its health without a session', async () => {
    const response = await fetch(`${server.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });

  it('refuses an invalid ID token', async () => {
    const response = await postSession(server.url, {
      provider: 'apple',
      idToken: 'invalid',
      nonce: NONCE,
    });

    expect(response.status).toBe(401);
  });

  it('refuses a sign-in without a nonce', async () => {
    const response = await postSession(server.url, { provider: 'apple', idToken: client.idToken });

    expect(response.status).toBe(400);
  });

  it.each([
    ['GET', '/backups'],
    ['GET', '/backups/latest'],
    ['GET', '/backups/latest/meta'],
    ['POST', '/backups'],
    ['DELETE', '/backups'],
  ])('refuses %s %s without a session', async (method, path) => {
    const response = await fetch(server.url + path, { method });

    expect(response.status).toBe(401);
  });

  it('refuses a session after sign-out', async () => {
    await client.sendRequest('DELETE', '/sessions/current');

    expect((await client.sendRequest('GET', '/backups')).status).toBe(401);
  });

  it('answers 404 before the first backup', async () => {
    expect((await client.sendRequest('GET', '/backups/latest/meta')).status).toBe(404);
  });

  it('describes the latest backup', async () => {
    const { id } = await (await client.uploadArchive('archive')).json();

    const response = await client.sendRequest('GET', '/backups/latest/meta');

    expect(await response.json()).toEqual({
      id,
      bytes: 7,
      sha256: computeDigest('archive'),
      createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  it('serves a backup to a later session of the same subject', async () => {
    await (await signInClient(server, 'maya')).uploadArchive('archive');

    const laterClient = await signInClient(server, 'maya');

    expect(await laterClient.downloadText('/backups/latest')).toBe('archive');
  });

  it('keeps the last three backups, latest first', async () => {
    for (const body of ['first', 'second', 'third', 'fourth']) {
      await client.uploadArchive(body);
    }

    const { backups } = await (await client.sendRequest('GET', '/backups')).json();

    const bodies = await Promise.all(
      backups.map(({ id }) => client.downloadText(`/backups/${id}`)),
    );
    expect(bodies).toEqual(['fourth', 'third', 'second']);
  });

  it('does not serve a backup to another owner', async () => {
    const { id } = await (await client.uploadArchive('archive')).json();
    const otherClient = await signInClient(server);

    const response = await otherClient.sendRequest('GET', `/backups/${id}`);

    expect(response.status).toBe(404);
  });

  it.each([
    ['another SHA-256', { 'X-Archive-Sha256': computeDigest('original') }],
    ['fewer bytes', { 'X-Archive-Bytes': '10' }],
    ['more bytes', { 'X-Archive-Bytes': '8' }],
  ])('refuses an upload with %s than declared', async (_description, headers) => {
    await client.uploadArchive('previous');

    const response = await client.uploadArchive('corrupted', headers);

    expect(response.status).toBe(422);
    expect(await client.downloadText('/backups/latest')).toBe('previous');
  });

  it.each([
    [413, 'over 2 GB', { 'X-Archive-Bytes': 2_000_000_001 }],
    [400, 'without a size', {}],
    [400, 'of zero bytes', { 'X-Archive-Bytes': 0 }],
  ])('answers %i to an upload %s before its body', async (statusCode, _description, headers) => {
    const upload = client.beginUpload({ ...headers, 'X-Archive-Sha256': computeDigest('') });

    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(statusCode);
  });

  it('deletes every backup of the owner', async () => {
    const deletingClient = await signInClient(server, 'jonas');
    await deletingClient.uploadArchive('archive');

    await deletingClient.sendRequest('DELETE', '/backups');

    const response = await (await signInClient(server, 'jonas')).sendRequest('GET', '/backups');
    expect(await response.json()).toEqual({ backups: [] });
  });

  it('revokes the sessions of an owner who deletes their backups', async () => {
    await client.sendRequest('DELETE', '/backups');

    expect((await client.sendRequest('GET', '/backups')).status).toBe(401);
  });

  it('keeps a backup when another owner deletes theirs', async () => {
    await client.uploadArchive('archive');

    await (await signInClient(server)).sendRequest('DELETE', '/backups');

    expect(await client.downloadText('/backups/latest')).toBe('archive');
  });

  it('answers 429 to the 31st upload in an hour', async () => {
    for (let uploadCount = 0; uploadCount < 30; uploadCount += 1) {
      await client.uploadArchive('archive');
    }

    expect((await client.uploadArchive('archive')).status).toBe(429);
  });
});
