import type { CaptureServices, CaptureViews } from '@holdall/services';
import { VisionCamera } from 'react-native-vision-camera';
import { deviceFileSystem } from '../core/deviceFileSystem';
import { deviceRegion } from '../core/deviceRegion';
import NativeDocuments from '../specs/NativeDocuments';
import NativeVisionText from '../specs/NativeVisionText';
import { DeviceCameraView } from './DeviceCameraView';
import { deviceDocumentViewer } from './deviceDocumentViewer';
import { createDeviceFilePicker } from './deviceFilePicker';
import { deviceSpeechRecognizer } from './deviceSpeechRecognizer';
import { createMlKitTextRecognizer } from './mlKitTextRecognizer';
import { createVisionTextRecognizer } from './visionTextRecognizer';

export function createCaptureServices(): CaptureServices & CaptureViews {
  return {
    CameraView: DeviceCameraView,
    cameraPermission: {
      isGranted: () => VisionCamera.cameraPermissionStatus === 'authorized',
      requestPermission: () => VisionCamera.requestCameraPermission(),
    },
    documentViewer: deviceDocumentViewer,
    filePicker: createDeviceFilePicker(deviceFileSystem, NativeDocuments),
    imageResizer: NativeDocuments,
    pdfReader: {
      countPages: (path) => NativeDocuments.countPdfPages(path),
      renderPage: ({ path, pageIndex }, targetPath, maxDimension) =>
        NativeDocuments.renderPdfPage(path, pageIndex, targetPath, maxDimension),
      readPageText: ({ path, pageIndex }) => NativeDocuments.readPdfPageText(path, pageIndex),
    },
    speechRecognizer: deviceSpeechRecognizer,
    textRecognizer: NativeVisionText
      ? createVisionTextRecognizer(NativeVisionText)
      : createMlKitTextRecognizer(deviceFileSystem, deviceRegion),
  };
}
