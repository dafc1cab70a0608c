import type { FileRequest, HttpClient, HttpRequest } from '@holdall/services';
import { SLOW_TRANSFER_FRACTION } from '../../fakes/backup/fakeBackupServer';
import { createFetchHttpClient } from '../../fakes/backup/fetchHttpClient';
import type { FakeServices } from '../../fakes/fakeServices';

const PROGRESS_INTERVAL_MS = 250;

/** Calls the in-memory server that the preview mounts, in the mode that the panel selects. */
export function createPreviewHttpClient({
  backupHttpClient: { getMode },
  fileSystem,
}: FakeServices): HttpClient {
  const client = createFetchHttpClient('/backup-server', fileSystem);

  function addModeHeader<Request extends HttpRequest>(request: Request): Request {
    const mode = getMode() === 'slow' ? 'working' : getMode();
    return { ...request, headers: { ...request.headers, 'X-Dev-Mode': mode } };
  }

  async function waitWhileSlow(
    { signal, onProgress }: FileRequest,
    byteCount: number,
  ): Promise<void> {
    while (getMode() === 'slow' && !signal.aborted) {
      onProgress(byteCount * SLOW_TRANSFER_FRACTION);
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
    }
  }

  return {
    sendJson: (request) => client.sendJson(addModeHeader(request)),
    async uploadFile(request) {
      await waitWhileSlow(request, await fileSystem.getFileSize(request.filePath));
      return client.uploadFile(addModeHeader(request));
    },
    async downloadFile(request) {
      await waitWhileSlow(request, 0);
      return client.downloadFile(addModeHeader(request));
    },
  };
}
