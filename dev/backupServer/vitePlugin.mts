import { require as requireTypeScript } from 'tsx/cjs/api';
import type { Connect, Plugin } from 'vite';
import type * as devBackupApp from './devBackupApp';

function mountBackupServer({ middlewares }: { middlewares: Connect.Server }): void {
  // The backend runs on tsx; a static import would bundle it into Vite's configuration.
  const { createDevBackupApp }: typeof devBackupApp = requireTypeScript(
    './devBackupApp.ts',
    import.meta.url,
  );
  middlewares.use('/backup-server', createDevBackupApp());
}

export function createBackupServerPlugin(): Plugin {
  return {
    name: 'backup-server',
    configureServer: mountBackupServer,
    configurePreviewServer: mountBackupServer,
  };
}
