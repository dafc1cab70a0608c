import {
  addFailureReason,
  BackupError,
  cloudBackupSchema,
  type BackupFailureReason,
  type CloudBackup,
} from '@holdall/domain';
import type { HttpClient, HttpResponse, IdentityProvider, JsonRequest } from '@holdall/services';
import { z } from 'zod';
import type { EncryptedFile } from '../archive/fileEncryption';
import type { TaskOptions } from '../taskProgress';
import { runWithInactivityTimeout } from './inactivityTimeout';

const STATUS_REASONS: Record<number, BackupFailureReason> = {
  401: 'unauthorized',
  403: 'forbidden',
  413: 'tooLarge',
  422: 'incompleteUpload',
};

export interface ApiContext extends TaskOptions {
  httpClient: HttpClient;
  token?: string;
}

function getAuthorizationHeader({ token }: ApiContext): Record<string, string> {
  return token === undefined ? {} : { Authorization: `Bearer ${token}` };
}

async function sendRequest(
  { signal }: ApiContext,
  request: (signal: AbortSignal, resetTimeout: () => void) => Promise<HttpResponse>,
): Promise<HttpResponse> {
  try {
    return await runWithInactivityTimeout(signal, request);
  } catch (error) {
    throw addFailureReason(error, 'unreachable');
  }
}

function sendJson(
  context: ApiContext,
  method: JsonRequest['method'],
  path: string,
  body?: object,
): Promise<HttpResponse> {
  const headers = getAuthorizationHeader(context);
  return sendRequest(context, (signal) =>
    context.httpClient.sendJson({ method, path, headers, body, signal }),
  );
}

function transferFile(
  context: ApiContext,
  direction: 'uploadFile' | 'downloadFile',
  {
    bytes,
    headers,
    ...paths
  }: { path: string; filePath: string; bytes: number; headers?: Record<string, string> },
): Promise<HttpResponse> {
  return sendRequest(context, (signal, resetTimeout) =>
    context.httpClient[direction]({
      ...paths,
      headers: { ...headers, ...getAuthorizationHeader(context) },
      signal,
      onProgress(byteCount) {
        // A native event can arrive after the abort.
        if (!signal.aborted) {
          resetTimeout();
          context.onProgress?.(Math.min(1, byteCount / bytes));
        }
      },
    }),
  );
}

function assertSuccess({ status }: HttpResponse): void {
  if (status < 200 || status > 299) {
    throw new BackupError(
      STATUS_REASONS[status] ?? 'serverError',
      `Unexpected HTTP status ${status}`,
    );
  }
}

function parseResponse<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  assertSuccess(response);
  try {
    return schema.parse(JSON.parse(response.bodyText));
  } catch (error) {
    throw addFailureReason(error, 'serverError');
  }
}

/** Resolves with the session token. */
export async function createSession(
  context: ApiContext,
  credentials: { provider: IdentityProvider['name']; idToken: string; nonce: string },
): Promise<string> {
  const response = await sendJson(context, 'POST', '/sessions', credentials);
  return parseResponse(response, z.object({ token: z.string().min(1) })).token;
}

export async function deleteSession(context: ApiContext): Promise<void> {
  assertSuccess(await sendJson(context, 'DELETE', '/sessions/current'));
}

/** Latest first. */
export async function fetchBackupList(context: ApiContext): Promise<CloudBackup[]> {
  const response = await sendJson(context, 'GET', '/backups');
  return parseResponse(response, z.object({ backups: z.array(cloudBackupSchema) })).backups;
}

export async function fetchLatestBackup(context: ApiContext): Promise<CloudBackup | undefined> {
  const response = await sendJson(context, 'GET', '/backups/latest/meta');
  return response.status === 404 ? undefined : parseResponse(response, cloudBackupSchema);
}

export async function deleteAllBackups(context: ApiContext): Promise<void> {
  assertSuccess(await sendJson(context, 'DELETE', '/backups'));
}

export async function uploadBackupFile(
  context: ApiContext,
  file: EncryptedFile,
): Promise<CloudBackup> {
  const response = await transferFile(context, 'uploadFile', {
    path: '/backups',
    filePath: file.path,
    bytes: file.bytes,
    headers: {
      'Content-Type': 'application/octet-stream',
      'X-Archive-Bytes': String(file.bytes),
      'X-Archive-Sha256': file.sha256,
    },
  });
  return parseResponse(response, cloudBackupSchema);
}

export async function downloadBackupFile(
  context: ApiContext,
  { id, bytes }: CloudBackup,
  filePath: string,
): Promise<void> {
  const path = `/backups/${encodeURIComponent(id)}`;
  const response = await transferFile(context, 'downloadFile', { path, filePath, bytes });
  if (response.status === 404) {
    throw new BackupError('notFound', `The server has no backup with id "${id}"`);
  }
  assertSuccess(response);
}
