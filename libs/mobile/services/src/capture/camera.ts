import type { ComponentType, Ref } from 'react';

export interface CameraPermission {
  isGranted(): boolean;
  /** Prompts where the system still allows it. Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
}

export interface CameraHandle {
  /** Resolves with the path of a temporary JPEG file, which the caller deletes. */
  capturePhoto(): Promise<string>;
}

export type CameraStatus =
  { state: 'ready'; hasTorch: boolean } | { state: 'starting' | 'missing' | 'failed' };

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onStatusChange: (status: CameraStatus) => void;
  /** Receives every error. One that stops the camera also changes the status. */
  onError: (error: unknown) => void;
}

/** The back camera's preview. It fills its parent; mount it only with permission. */
export type CameraView = ComponentType<CameraViewProps>;
