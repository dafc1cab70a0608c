import type { Plugin } from 'vite';

export function createBackupServerPlugin(): Plugin {
  return { name: 'backup-server' };
}
