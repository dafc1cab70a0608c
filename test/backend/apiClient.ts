import { createHash, randomUUID } from 'node:crypto';
import { request } from 'node:http';

export const NONCE = 'a-nonce-of-sufficient-length';

export function computeDigest(body: string | Buffer) {
  return createHash('sha256').update(body).digest('hex');
}

export function postSession(serverUrl: string, body: unknown) {
  return fetch(`${serverUrl}/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

interface ServerUnderTest {
  url: string;
  signIdToken: (request: { subject: string; nonce: string }) => Promise<string>;
}

export async function signInClient(server: ServerUnderTest, subject: string = randomUUID()) {
  const idToken = await server.signIdToken({ subject, nonce: NONCE });
  const response = await postSession(server.url, { provider: 'apple', idToken, nonce: NONCE });
  const { token } = await response.json();
  const authorization = { Authorization: `Bearer ${token}` };

  function sendRequest(method: string, path: string) {
    return fetch(server.url + path, { method, headers: authorization });
  }

  return {
    token,
    idToken,
    sendRequest,
    downloadText: async (path: string) => (await sendRequest('GET', path)).text(),
    uploadArchive: (body: string, headers: Record<string, string> = {}) =>
      fetch(`${server.url}/backups`, {
        method: 'POST',
        headers: {
          ...authorization,
          'X-Archive-Bytes': String(body.length),
          'X-Archive-Sha256': computeDigest(body),
          ...headers,
        },
        body,
      }),
    /** Sends only the headers of an upload; the caller writes the body. */
    beginUpload(headers: Record<string, string | number>) {
      const upload = request(`${server.url}/backups`, {
        method: 'POST',
        headers: { ...authorization, ...headers },
        agent: false,
      });
      upload.flushHeaders();
      return upload;
    },
  };
}
