import { RestoreScreen } from './restore/RestoreScreen';
import { BackupSetupScreen } from './setup/BackupSetupScreen';

export const BACKUP_ROUTES = { BackupSetup: BackupSetupScreen, Restore: RestoreScreen };
