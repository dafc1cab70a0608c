import type { PrivacyServices } from '@holdall/services';

export function createPrivacyServices(): PrivacyServices {
  return {};
}
