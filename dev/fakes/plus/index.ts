import type { PlusServices } from '@holdall/services';
import type { FakeContext } from '../core';

export type FakePlusServices = PlusServices;

export function createFakePlusServices(context: FakeContext): FakePlusServices {
  void context;
  return {};
}
