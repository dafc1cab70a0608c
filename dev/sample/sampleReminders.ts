import type { AppStore } from '@holdall/features';
import type { StoreServices } from '@holdall/services';

export async function addSampleReminders(store: AppStore, services: StoreServices): Promise<void> {
  void store;
  void services;
}
