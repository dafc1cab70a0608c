import type { CameraViewProps, CaptureViews } from '@holdall/services';
import { useEffect, useImperativeHandle, useReducer, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { FakeServices } from '../fakeServices';
import { drawSampleDocument } from './sampleDocuments';

export function createFakeCaptureViews({ camera }: FakeServices): CaptureViews {
  /** Shows the sample document that the next photo contains. */
  function FakeCameraView({ ref, isTorchOn, onStatusChange }: CameraViewProps): ReactElement {
    const [, showNextDocument] = useReducer((renderCount: number) => renderCount + 1, 0);
    useEffect(() => onStatusChange(camera.getStatus()), [onStatusChange]);
    useImperativeHandle(ref, () => ({
      capturePhoto: () => camera.capturePhoto().finally(showNextDocument),
    }));
    return (
      <View aria-hidden style={[styles.background, isTorchOn && styles.litBackground]}>
        <Image
          source={{ uri: drawSampleDocument(camera.getSampleName()) }}
          resizeMode="contain"
          style={styles.document}
        />
      </View>
    );
  }
  return { CameraView: FakeCameraView };
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#334155',
  },
  litBackground: { backgroundColor: '#64748B' },
  document: { width: '72%', height: '68%' },
});
