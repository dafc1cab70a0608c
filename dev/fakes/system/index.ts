import type { SystemServices } from '@holdall/services';
import type { FakeContext } from '../core';

export type FakeSystemServices = SystemServices;

export function createFakeSystemServices(context: FakeContext): FakeSystemServices {
  void context;
  return {};
}
