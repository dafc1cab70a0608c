import type { CameraViewProps } from '@holdall/services';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';

export function DeviceCameraView({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
  onError,
}: CameraViewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  const handleFailure = useCallback(
    (error: unknown) => {
      onError(error);
      onStatusChange({ state: 'failed' });
    },
    [onError, onStatusChange],
  );

  // useCameraDevice returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backDevice) => (backDevice ? setDevice(backDevice) : onStatusChange({ state: 'missing' })),
      handleFailure,
    );
  }, [handleFailure, onStatusChange]);

  // The torchMode prop would report a superseded torch request as a failure of the session.
  useEffect(() => {
    if (isRunning && device?.hasTorch) {
      cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(onError);
    }
  }, [device, isRunning, isTorchOn, onError]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return filePath;
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // The motion sensors cannot tell the orientation of a phone that is held flat over a page.
      orientationSource="interface"
      // Android's default surface ignores the parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={StyleSheet.absoluteFill}
      onStarted={() => {
        setIsRunning(true);
        onStatusChange({ state: 'ready', hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      onError={handleFailure}
    />
  );
}
