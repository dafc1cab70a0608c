import type { PlusServices } from '@holdall/services';
import type { FakeContext } from '../core';
import { createFakeBilling, type FakeBilling } from './fakeBilling';

export interface FakePlusServices extends PlusServices {
  billing: FakeBilling;
}

export function createFakePlusServices(context: FakeContext): FakePlusServices {
  const billing = createFakeBilling(context.outcomes, context.externalStore);
  context.addProcessExitListener(billing.removeListeners);
  return { billing };
}
