import * as fs from '@dr.pogodin/react-native-fs';
import type { HttpClient } from '@holdall/services';
import BlobUtil from 'react-native-blob-util';
import { sendJsonRequest } from './sendJsonRequest';

const PROGRESS_INTERVAL_MS = 250;
const CONNECTION_TIMEOUT_MS = 15_000;
/** iOS applies `backgroundTimeout` to every download, and 2 GB can exceed its default of an hour. */
const DOWNLOAD_DEADLINE_MS = 24 * 60 * 60 * 1000;

export function createDeviceHttpClient(serverUrl: string): HttpClient {
  return {
    sendJson: (request) => sendJsonRequest(serverUrl, request),

    async uploadFile({ path, headers, filePath, signal, onProgress }) {
      // Without chunked encoding, the library reads the whole file into memory on iOS.
      const chunkedHeaders = { ...headers, 'Transfer-Encoding': 'chunked' };
      const task = BlobUtil.fetch(
        'POST',
        serverUrl + path,
        chunkedHeaders,
        BlobUtil.wrap(filePath),
      );
      task.uploadProgress({ interval: PROGRESS_INTERVAL_MS }, (byteCount) => onProgress(byteCount));
      signal.addEventListener('abort', () => task.cancel());
      const response = await task;
      return { status: response.info().status, bodyText: await response.text() };
    },

    async downloadFile({ path, headers, filePath, signal, onProgress }) {
      const { jobId, promise } = fs.downloadFile({
        fromUrl: serverUrl + path,
        toFile: filePath,
        headers,
        cacheable: false,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        backgroundTimeout: DOWNLOAD_DEADLINE_MS,
        progressInterval: PROGRESS_INTERVAL_MS,
        progress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      signal.addEventListener('abort', () => fs.stopDownload(jobId));
      const { statusCode } = await promise;
      return { status: statusCode, bodyText: '' };
    },
  };
}
