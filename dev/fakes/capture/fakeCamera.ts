import type { CameraPermission, CameraStatus } from '@holdall/services';
import type { FakeContext } from '../core';
import { SAMPLE_NAMES, type SampleName } from './sampleDocuments';
import { buildSamplePhotoFile } from './sampleFiles';

export interface FakeCamera extends CameraPermission {
  getStatus(): CameraStatus;
  /** Returns the document in front of the lens. */
  getSampleName(): SampleName;
  capturePhoto(): Promise<string>;
}

const ROTATING_NAMES: SampleName[] = ['receipt', 'passport', 'productLabel', 'policy', 'note'];

export function createFakeCamera({ outcomes, fileSystem, createId }: FakeContext): FakeCamera {
  const getOutcome = outcomes.declareOutcome('camera', [
    'granted',
    'undetermined',
    'denied',
    'missing',
    'failed',
  ]);
  const getDocument = outcomes.declareOutcome('cameraDocument', ['rotating', ...SAMPLE_NAMES]);
  let photoCount = 0;

  function isGranted(): boolean {
    return getOutcome() !== 'undetermined' && getOutcome() !== 'denied';
  }

  function getSampleName(): SampleName {
    const document = getDocument();
    const nextName = ROTATING_NAMES[photoCount % ROTATING_NAMES.length] ?? 'blank';
    return document === 'rotating' ? nextName : document;
  }

  return {
    isGranted,
    getSampleName,
    async requestPermission() {
      if (getOutcome() === 'undetermined') {
        outcomes.setOutcome('camera', 'granted');
      }
      return isGranted();
    },
    getStatus() {
      const outcome = getOutcome();
      return outcome === 'missing' || outcome === 'failed'
        ? { state: outcome }
        : { state: 'ready', hasTorch: true };
    },
    async capturePhoto() {
      const path = `${fileSystem.getCacheDirectory()}/${createId()}.jpg`;
      await fileSystem.writeBytes(path, buildSamplePhotoFile(getSampleName()).bytes);
      photoCount += 1;
      return path;
    },
  };
}
