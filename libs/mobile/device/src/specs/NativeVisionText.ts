import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The box is in fractions of the image size, from its bottom left corner. */
export type VisionLine = { text: string; x: number; y: number; width: number; height: number };

export type VisionResult = { imageWidth: number; imageHeight: number; lines: VisionLine[] };

export interface Spec extends TurboModule {
  recognizeText(imagePath: string): Promise<VisionResult>;
}

// Null on Android.
export default TurboModuleRegistry.get<Spec>('HoldallVisionText');
