import {
  reportFailure,
  runSystemInteraction,
  selectLifecycleState,
  useAppDispatch,
  useAppSelector,
} from '@holdall/features';
import { useEffect, useState } from 'react';
import { useServices } from '../../common/services';

/** Asks for the camera on mount, and follows a change that the user makes in Settings. */
export function useCameraPermission(): 'granted' | 'requesting' | 'denied' {
  const dispatch = useAppDispatch();
  const { cameraPermission } = useServices();
  const [isRequesting, setIsRequesting] = useState(() => !cameraPermission.isGranted());
  // Renders again on the return from Settings.
  useAppSelector(selectLifecycleState);

  useEffect(() => {
    if (isRequesting) {
      dispatch(runSystemInteraction(() => cameraPermission.requestPermission()))
        .catch((error) => dispatch(reportFailure('capturePhoto', error)))
        .finally(() => setIsRequesting(false));
    }
  }, [cameraPermission, dispatch, isRequesting]);

  if (isRequesting) {
    return 'requesting';
  }
  return cameraPermission.isGranted() ? 'granted' : 'denied';
}
