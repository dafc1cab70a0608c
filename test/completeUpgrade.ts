import { pressButton } from './renderApp';

/** Buys Plus on the open Upgrade screen and returns to the screen that opened it. */
export async function completeUpgrade() {
  await pressButton('Buy for £14.99');
  await pressButton('Continue');
}
