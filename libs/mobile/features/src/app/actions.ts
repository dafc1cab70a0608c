import { classifyError, type OperationName } from '@holdall/domain';
import { createAction } from '@reduxjs/toolkit';
import type { VaultSnapshot } from './vaultSnapshot';

/** Replaces all records in the store: at launch, and after a restore, import or erase. */
export const replaceVault = createAction<VaultSnapshot>('app/replaceVault');

/** Follows the load that the user interface starts. A headless start does not dispatch it. */
export const completeLaunch = createAction('app/completeLaunch');

/** The app is active again after being in the background; `app.now` is already current. */
export const enterForeground = createAction('app/enterForeground');

/** "Delete all data" has erased storage; each feature resets its installation state. */
export const resetInstallation = createAction('app/resetInstallation');

/** Records a handled error in the diagnostic log, without its message. */
export const reportFailure = createAction(
  'app/reportFailure',
  (operation: OperationName, error: unknown) => ({
    payload: { operation, errorCode: classifyError(error) },
  }),
);
