import type { Repositories } from '@holdall/storage';

export type PackSnapshot = object;

export async function readPackSnapshot(repositories: Repositories): Promise<PackSnapshot> {
  void repositories;
  return {};
}
