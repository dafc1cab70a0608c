import { ActionButton, CardFan, EmptyView, ScreenScrollView } from '@holdall/ui';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useServices } from '../../common/services';
import { useAsyncAction } from '../../common/useAsyncAction';

const PROBLEM_TEXTS = {
  denied: {
    title: 'Holdall can’t use the camera',
    message: 'Allow camera access in Settings to scan documents. Photos are read on this phone.',
  },
  missing: {
    title: 'No camera found',
    message: 'This phone has no camera that Holdall can use. You can still import photos and PDFs.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Close that app, then try again.',
  },
};

type CameraProblem = keyof typeof PROBLEM_TEXTS;

interface CameraProblemViewProps {
  problem: CameraProblem;
  isImporting: boolean;
  onRetry: () => void;
  onImport: (() => void) | undefined;
}

export function CameraProblemView({
  problem,
  isImporting,
  onRetry,
  onImport,
}: CameraProblemViewProps): ReactElement {
  const { systemSettings } = useServices();
  const [openSettings] = useAsyncAction(
    { operation: 'openSystemSettings', failureMessage: 'Couldn’t open your phone’s settings.' },
    () => systemSettings.openAppSettings(),
  );
  return (
    <ScreenScrollView>
      <EmptyView
        illustration={<CardFan center={{ icon: CameraOff, tint: 'sky' }} />}
        {...PROBLEM_TEXTS[problem]}
      >
        {problem === 'denied' && <ActionButton label="Open Settings" onPress={openSettings} />}
        {problem === 'failed' && <ActionButton label="Try again" onPress={onRetry} />}
        {onImport && (
          <ActionButton
            label="Import instead"
            variant={problem === 'missing' ? 'primary' : 'secondary'}
            isBusy={isImporting}
            onPress={onImport}
          />
        )}
      </EmptyView>
    </ScreenScrollView>
  );
}
