import { startHttpServer } from '../../apps/backend/src/httpServer';
import { createDevBackupApp } from '../../dev/backupServer/devBackupApp';

let server;
let url;

beforeEach(async () => {
  server = await startHttpServer(createDevBackupApp(), { host: '127.0.0.1', port: 0 });
  url = `http://127.0.0.1:${server.port}`;
});
afterEach(() => server.stopServer());

it.each([
  ['unavailable', 503],
  ['unauthorized', 401],
  ['forbidden', 403],
])('answers in mode %s with %i', async (mode, statusCode) => {
  await fetch(`${url}/mode/${mode}`, { method: 'PUT' });

  expect((await fetch(`${url}/health`)).status).toBe(statusCode);
});

it('takes the mode of one request from its header', async () => {
  const response = await fetch(`${url}/health`, { headers: { 'X-Dev-Mode': 'unavailable' } });

  expect(response.status).toBe(503);
});
