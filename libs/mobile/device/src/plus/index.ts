import type { PlusServices } from '@holdall/services';

export function createPlusServices(): PlusServices {
  return {};
}
