import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

const PURCHASE_RESULT_TITLES = {
  purchased: 'Plus is yours',
  pending: 'Purchase pending',
  cancelled: 'Purchase cancelled',
  failed: 'The purchase didn’t go through',
};

async function openUpgrade(page: Page) {
  await pressButton(page, 'Browse packs');
  await pressButton(page, /Sizes/);
}

defineScreenshot('upgrade', { sample: 'empty' }, openUpgrade);
defineScreenshot('upgrade-android', { sample: 'empty', platform: 'android' }, openUpgrade);
defineScreenshot('upgrade-price-loading', { sample: 'empty', store: 'unresponsive' }, openUpgrade);
defineScreenshot(
  'upgrade-store-unavailable',
  { sample: 'empty', store: 'unavailable' },
  openUpgrade,
);

for (const [purchase, title] of Object.entries(PURCHASE_RESULT_TITLES)) {
  defineScreenshot(`upgrade-${purchase}`, { sample: 'empty', purchase }, async (page) => {
    await openUpgrade(page);
    await pressButton(page, 'Buy for £14.99');
    await page.getByText(title).waitFor();
  });
}

defineScreenshot('upgrade-nothing-to-restore', { sample: 'empty' }, async (page) => {
  await openUpgrade(page);
  await pressButton(page, 'Restore purchase');
  await page.getByText('Nothing to restore').waitFor();
});

defineScreenshot('plus-settings-free', {}, (page) => openTab(page, 'Settings'));

defineScreenshot('plus-settings-restored', { plan: 'plus' }, async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Restore purchase');
  await page.getByText('Purchase restored').waitFor();
});
