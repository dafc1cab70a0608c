import type { AppStore } from '@holdall/features';
import type { StoreServices } from '@holdall/services';

export async function addSampleAttachments(
  store: AppStore,
  services: StoreServices,
): Promise<void> {
  void store;
  void services;
}
