import type { PrivacyServices } from '@holdall/services';
import type { FakeContext } from '../core';

export type FakePrivacyServices = PrivacyServices;

export function createFakePrivacyServices(context: FakeContext): FakePrivacyServices {
  void context;
  return {};
}
