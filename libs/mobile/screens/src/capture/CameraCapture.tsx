import {
  reportFailure,
  selectIsAppLocked,
  selectLifecycleState,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import type { CameraHandle, CameraStatus } from '@holdall/services';
import { IconAction, ScreenFooter } from '@holdall/ui';
import { useIsFocused } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { CameraNotice } from './camera/CameraNotice';
import { CameraProblemView } from './camera/CameraProblemView';
import { ShutterBar } from './camera/ShutterBar';
import { useCameraPermission } from './camera/useCameraPermission';
import { Viewfinder } from './camera/Viewfinder';
import { CloseHeader } from './CloseHeader';
import { DarkScreen } from './DarkScreen';

interface CameraCaptureProps {
  title: string;
  hint: string;
  /** Covers the preview and disables the shutter. */
  busyMessage?: string;
  isShutterDisabled?: boolean;
  /** Why the last photo or import failed. The next photo replaces them. */
  notices: string[];
  /** Shown between the preview and the shutter. */
  children?: ReactNode;
  /** Shown beside the shutter. With `children`, it stays when the camera cannot be used. */
  trailingAction?: ReactNode;
  onNoticesChange: (notices: string[]) => void;
  /** Receives a temporary file for createPhotoAttachment. A rejection is reported to the user. */
  onCapture: (photoPath: string) => Promise<void>;
  onImport?: () => void;
}

/** A whole camera screen, with its permission request and its failure states. */
export function CameraCapture(props: CameraCaptureProps): ReactElement {
  const { title, hint, busyMessage, notices, onNoticesChange, onImport } = props;
  const dispatch = useAppDispatch();
  const { CameraView, haptics } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppVisible = useAppSelector(
    (state) => selectLifecycleState(state) !== 'background' && !selectIsAppLocked(state),
  );
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>({ state: 'starting' });
  const [isTorchOn, setIsTorchOn] = useState(false);

  const reportCameraError = useCallback(
    (error: unknown) => dispatch(reportFailure('capturePhoto', error)),
    [dispatch],
  );

  const [capturePhoto, isCapturing] = useAsyncAction(
    {
      operation: 'capturePhoto',
      failureMessage: 'Couldn’t save the photo.',
      onFailure: (message) => onNoticesChange([message]),
    },
    async () => {
      if (cameraRef.current) {
        onNoticesChange([]);
        haptics.playEffect('selection');
        await props.onCapture(await cameraRef.current.capturePhoto());
      }
    },
  );

  const state = permission === 'granted' ? status.state : permission;
  if (state === 'denied' || state === 'missing' || state === 'failed') {
    return (
      <DarkScreen>
        <CloseHeader title={title} />
        <CameraNotice messages={notices} />
        <CameraProblemView
          problem={state}
          onRetry={() => setStatus({ state: 'starting' })}
          onImport={onImport}
          isImporting={busyMessage !== undefined}
        />
        {props.trailingAction && (
          <>
            {props.children}
            <ScreenFooter>{props.trailingAction}</ScreenFooter>
          </>
        )}
      </DarkScreen>
    );
  }

  const torchButton = status.state === 'ready' && status.hasTorch && (
    <IconAction
      role="switch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? Zap : ZapOff}
      label="Torch"
      color={isTorchOn ? 'accentText' : 'text'}
      iconSize={22}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const isBusy = isCapturing || busyMessage !== undefined;
  return (
    <DarkScreen>
      <CloseHeader title={title} trailing={torchButton} />
      <CameraNotice messages={notices} />
      <Viewfinder hint={hint} busyMessage={busyMessage}>
        {permission === 'granted' && (
          <CameraView
            ref={cameraRef}
            isActive={isFocused && isAppVisible}
            isTorchOn={isTorchOn}
            onStatusChange={setStatus}
            onError={reportCameraError}
          />
        )}
      </Viewfinder>
      {props.children}
      <ShutterBar
        isBusy={isBusy}
        isShutterDisabled={state !== 'ready' || props.isShutterDisabled === true}
        trailingAction={props.trailingAction}
        onCapture={capturePhoto}
        onImport={onImport}
      />
    </DarkScreen>
  );
}
