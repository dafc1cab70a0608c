import type { PackChoices } from '@holdall/domain';
import type { Repositories } from '@holdall/storage';

export interface PackSnapshot {
  packChoices: PackChoices;
}

export async function readPackSnapshot({ packRepository }: Repositories): Promise<PackSnapshot> {
  return { packChoices: await packRepository.getPackChoices() };
}
