import { completeLaunch, reportFailure, resetInstallation } from '../app/actions';
import type { FeatureContext } from '../store/types';
import { applyRestoredSettings } from './archive/installArchive';
import { backUpAtLaunch } from './cloud/backUpAtLaunch';
import { turnOffBackup } from './cloud/backupSetup';
import { loadBackupSetup } from './cloud/backupSlice';

export function startBackup({ dispatch, startListening }: FeatureContext): void {
  dispatch(loadBackupSetup());
  startListening({
    actionCreator: completeLaunch,
    effect: async () => {
      await dispatch(applyRestoredSettings());
      await dispatch(backUpAtLaunch()).catch((error) => dispatch(reportFailure('backUp', error)));
    },
  });
  startListening({ actionCreator: resetInstallation, effect: () => dispatch(turnOffBackup()) });
}
