import { MODAL_SCREEN_OPTIONS } from '../navigation/screenOptions';
import { BatchScanReviewScreen } from './batch/BatchScanReviewScreen';
import { ScanScreen } from './ScanScreen';

export const SCAN_ROUTES = {
  Scan: { screen: ScanScreen, options: MODAL_SCREEN_OPTIONS },
  BatchScanReview: { screen: BatchScanReviewScreen, options: { gestureEnabled: false } },
};
