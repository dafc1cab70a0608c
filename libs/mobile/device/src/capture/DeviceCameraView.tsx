import type { CameraViewProps } from '@holdall/services';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';

export function DeviceCameraView({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.UHD_4_3,
  });

  // useCameraDevice returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backDevice) => (backDevice ? setDevice(backDevice) : onStatusChange({ state: 'missing' })),
      () => onStatusChange({ state: 'failed' }),
    );
  }, [onStatusChange]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return filePath;
    },
  }));

  if (!device) {
    return null;
  }
  // Setting any torch mode fails on a device without a torch, and on a stopped session.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // The motion sensors cannot tell the orientation of a phone that is held flat over a page.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={StyleSheet.absoluteFill}
      onStarted={() => {
        setIsRunning(true);
        onStatusChange({ state: 'ready', hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      onError={() => onStatusChange({ state: 'failed' })}
    />
  );
}
