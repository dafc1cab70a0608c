import * as fs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import { createDeviceHttpClient } from './deviceHttpClient';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: (path) => `wrapped:${path}`,
}));

const client = createDeviceHttpClient('https://backup.example');

function buildRequest(signal = new AbortController().signal) {
  return {
    path: '/backups',
    headers: { Authorization: 'Bearer t' },
    filePath: '/cache/backup.age',
    signal,
    onProgress: jest.fn(),
  };
}

function mockUploadTask(response: Promise<unknown>) {
  const task = Object.assign(response, { uploadProgress: jest.fn(), cancel: jest.fn() });
  jest.mocked(BlobUtil.fetch).mockReturnValue(task);
  return task;
}

it('uploads with chunked encoding, which iOS streams from the file', async () => {
  mockUploadTask(Promise.resolve({ info: () => ({ status: 201 }), text: () => '{}' }));

  await client.uploadFile(buildRequest());

  expect(BlobUtil.fetch).toHaveBeenLastCalledWith(
    'POST',
    'https://backup.example/backups',
    { Authorization: 'Bearer t', 'Transfer-Encoding': 'chunked' },
    'wrapped:/cache/backup.age',
  );
});

it('cancels the native upload on abort', () => {
  const task = mockUploadTask(new Promise(() => undefined));
  const controller = new AbortController();
  void client.uploadFile(buildRequest(controller.signal));

  controller.abort();

  expect(task.cancel).toHaveBeenCalled();
});

it('lifts the library’s one-hour deadline for a download', () => {
  jest.mocked(fs.downloadFile).mockReturnValue({ jobId: 7, promise: new Promise(() => undefined) });

  void client.downloadFile(buildRequest());

  expect(fs.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ backgroundTimeout: 86_400_000 }),
  );
});

it('stops the native download on abort', () => {
  jest.mocked(fs.downloadFile).mockReturnValue({ jobId: 7, promise: new Promise(() => undefined) });
  const controller = new AbortController();
  void client.downloadFile(buildRequest(controller.signal));

  controller.abort();

  expect(fs.stopDownload).toHaveBeenCalledWith(7);
});
