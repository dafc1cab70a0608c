import { MODAL_SCREEN_OPTIONS } from '../navigation/screenOptions';
import { BatchCaptureScreen } from './batch/BatchCaptureScreen';
import { ScanTextScreen } from './scanText/ScanTextScreen';
import { AttachmentViewerScreen } from './viewer/AttachmentViewerScreen';

export const CAPTURE_ROUTES = {
  AttachmentViewer: { screen: AttachmentViewerScreen, options: MODAL_SCREEN_OPTIONS },
  BatchCapture: { screen: BatchCaptureScreen, options: MODAL_SCREEN_OPTIONS },
  ScanText: { screen: ScanTextScreen, options: MODAL_SCREEN_OPTIONS },
};
