import type { AppHibernation } from '@holdall/services';
import NativeAppHibernation from '../specs/NativeAppHibernation';

export const deviceAppHibernation: AppHibernation = {
  async getStatus() {
    const status = await NativeAppHibernation?.getStatus();
    return status === 'enabled' || status === 'exempt' ? status : 'unavailable';
  },

  async openSettings() {
    await NativeAppHibernation?.openSettings();
  },
};
