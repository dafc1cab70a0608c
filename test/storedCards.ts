import { createStorage } from '@holdall/storage';
import type { TestDevice } from './testDevice';

/** Reads the cards from SQLite, bypassing the store. */
export function listStoredCards({ fakes }: TestDevice) {
  return createStorage(fakes.database).cardRepository.listCards();
}
