import type { SystemServices } from '@holdall/services';

export function createSystemServices(): SystemServices {
  return {};
}
