import type { PlusServices } from '@holdall/services';
import NativeBilling from '../specs/NativeBilling';
import { createStoreBilling } from './storeBilling';

export function createPlusServices(): PlusServices {
  return { billing: createStoreBilling(NativeBilling) };
}
