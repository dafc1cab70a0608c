import type { CaptureServices } from '@holdall/services';
import type { FakeContext } from '../core';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import {
  createFakeDocumentViewer,
  createFakeImageResizer,
  createFakePdfReader,
  createFakeTextRecognizer,
  type FakeDocumentViewer,
} from './fakeDocuments';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './fakeSpeechRecognizer';

export interface FakeCaptureServices extends CaptureServices {
  camera: FakeCamera;
  documentViewer: FakeDocumentViewer;
  filePicker: FakeFilePicker;
  speechRecognizer: FakeSpeechRecognizer;
}

export function createFakeCaptureServices(context: FakeContext): FakeCaptureServices {
  const camera = createFakeCamera(context);
  return {
    camera,
    cameraPermission: camera,
    documentViewer: createFakeDocumentViewer(context),
    filePicker: createFakeFilePicker(context.fileSystem),
    imageResizer: createFakeImageResizer(context.fileSystem),
    pdfReader: createFakePdfReader(context.fileSystem),
    speechRecognizer: createFakeSpeechRecognizer(context),
    textRecognizer: createFakeTextRecognizer(context),
  };
}
