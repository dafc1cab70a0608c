import type { CameraPermission, CameraView } from './camera';
import type {
  DocumentViewer,
  FilePicker,
  ImageResizer,
  PdfReader,
  TextRecognizer,
} from './documents';
import type { SpeechRecognizer } from './speech';

export * from './camera';
export * from './documents';
export * from './speech';

export interface CaptureServices {
  cameraPermission: CameraPermission;
  documentViewer: DocumentViewer;
  filePicker: FilePicker;
  imageResizer: ImageResizer;
  pdfReader: PdfReader;
  speechRecognizer: SpeechRecognizer;
  textRecognizer: TextRecognizer;
}

export interface CaptureViews {
  CameraView: CameraView;
}
