import type { FileSystem, HttpClient } from '@holdall/services';
import { sendJsonRequest } from '../../../libs/mobile/device/src/backup/sendJsonRequest';

/** Talks to a real server from Node or a browser. JSON calls run the phone's own code. */
export function createFetchHttpClient(serverUrl: string, fileSystem: FileSystem): HttpClient {
  return {
    sendJson: (request) => sendJsonRequest(serverUrl, request),

    async uploadFile({ path, headers, filePath, signal, onProgress }) {
      const body = new Uint8Array(await fileSystem.readBytes(filePath));
      const response = await fetch(serverUrl + path, { method: 'POST', headers, body, signal });
      onProgress(body.length);
      return { status: response.status, bodyText: await response.text() };
    },

    async downloadFile({ path, headers, filePath, signal, onProgress }) {
      const response = await fetch(serverUrl + path, { headers, signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.ok) {
        await fileSystem.writeBytes(filePath, bytes);
        onProgress(bytes.length);
      }
      return { status: response.status, bodyText: '' };
    },
  };
}
