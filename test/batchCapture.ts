import { openTab, pressButton } from './renderApp';

/** The fake camera shows a receipt, a passport, a product label, a policy and a note in turn. */
export async function takePhotos(photoCount: number) {
  for (let index = 0; index < photoCount; index += 1) {
    await pressButton('Take photo');
  }
}

export async function captureBatch(photoCount: number) {
  await openTab('Add');
  await pressButton('Batch');
  await takePhotos(photoCount);
}
