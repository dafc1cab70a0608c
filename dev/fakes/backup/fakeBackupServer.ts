import type { CloudBackup } from '@holdall/domain';
import type {
  FileRequest,
  HttpClient,
  HttpRequest,
  HttpResponse,
  JsonRequest,
} from '@holdall/services';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { FakeContext } from '../core';

const SERVER_MODES = [
  'working',
  'slow',
  'timeout',
  'unavailable',
  'unauthorized',
  'forbidden',
] as const;
type ServerMode = (typeof SERVER_MODES)[number];

const FAILURE_STATUSES: Partial<Record<ServerMode, number>> = {
  unavailable: 503,
  unauthorized: 401,
  forbidden: 403,
};

/** In the mode `slow`, a transfer stays at this fraction until it is aborted. */
export const SLOW_TRANSFER_FRACTION = 0.6;

interface StoredBackup {
  owner: string;
  meta: CloudBackup;
  bytes: Uint8Array;
}

export interface FakeBackupServer extends HttpClient {
  /** Assign another fake's `storage` to connect two devices to one server. Latest backup first. */
  storage: { backups: StoredBackup[]; ownersByToken: Map<string, string> };
  getMode: () => ServerMode;
}

function createResponse(status: number, body: object = {}): HttpResponse {
  return { status, bodyText: JSON.stringify(body) };
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

function getToken({ headers }: HttpRequest): string {
  return headers.Authorization?.replace('Bearer ', '') ?? '';
}

/** Answers the backup API inside the process, for tests that render the app. */
export function createFakeBackupServer({
  clock,
  createId,
  fileSystem,
  outcomes,
}: FakeContext): FakeBackupServer {
  const getMode = outcomes.declareOutcome('backupServer', SERVER_MODES);

  async function respondIfAuthorized(
    request: HttpRequest,
    handleRequest: (owner: string) => Promise<HttpResponse>,
    owner = server.storage.ownersByToken.get(getToken(request)),
  ): Promise<HttpResponse> {
    if (getMode() === 'timeout') {
      return waitForever();
    }
    const failureStatus = FAILURE_STATUSES[getMode()];
    return failureStatus || !owner ? createResponse(failureStatus ?? 401) : handleRequest(owner);
  }

  async function simulateTransfer({ onProgress }: FileRequest, byteCount: number): Promise<void> {
    if (getMode() === 'slow') {
      onProgress(byteCount * SLOW_TRANSFER_FRACTION);
      await waitForever();
    }
    onProgress(byteCount);
  }

  function listBackups(owner: string): StoredBackup[] {
    return server.storage.backups.filter((backup) => backup.owner === owner);
  }

  async function handleJsonRequest(request: JsonRequest, owner: string): Promise<HttpResponse> {
    const { storage } = server;
    const backups = listBackups(owner).map((backup) => backup.meta);
    switch (`${request.method} ${request.path}`) {
      case 'POST /sessions': {
        const token = createId();
        storage.ownersByToken.set(token, owner);
        return createResponse(201, { token });
      }
      case 'DELETE /sessions/current':
        storage.ownersByToken.delete(getToken(request));
        return createResponse(204);
      case 'GET /backups':
        return createResponse(200, { backups });
      case 'GET /backups/latest/meta':
        return createResponse(backups[0] ? 200 : 404, backups[0]);
      case 'DELETE /backups':
        storage.backups = storage.backups.filter((backup) => backup.owner !== owner);
        storage.ownersByToken = new Map(
          [...storage.ownersByToken].filter(([, tokenOwner]) => tokenOwner !== owner),
        );
        return createResponse(204);
      default:
        return createResponse(404);
    }
  }

  const server: FakeBackupServer = {
    storage: { backups: [], ownersByToken: new Map() },
    getMode,
    sendJson(request) {
      const { idToken } = (request.body ?? {}) as { idToken?: string };
      return respondIfAuthorized(request, (owner) => handleJsonRequest(request, owner), idToken);
    },
    uploadFile: (request) =>
      respondIfAuthorized(request, async (owner) => {
        const bytes = await fileSystem.readBytes(request.filePath);
        await simulateTransfer(request, bytes.length);
        const meta = {
          id: createId(),
          bytes: bytes.length,
          sha256: bytesToHex(sha256(bytes)),
          createdAt: clock.getNow().toISOString(),
        };
        server.storage.backups.unshift({ owner, meta, bytes });
        return createResponse(201, meta);
      }),
    downloadFile: (request) =>
      respondIfAuthorized(request, async (owner) => {
        const backup = listBackups(owner).find(
          ({ meta }) => request.path === `/backups/${meta.id}`,
        );
        if (!backup) {
          return createResponse(404);
        }
        await simulateTransfer(request, backup.bytes.length);
        await fileSystem.writeBytes(request.filePath, backup.bytes);
        return createResponse(200);
      }),
  };
  return server;
}
