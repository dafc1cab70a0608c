import type { Page } from '@playwright/test';
import { openTab, pressButton, setOutcome } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

async function openHelp(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
  await page.getByRole('heading', { name: title }).waitFor();
}

function sendWarranty(page: Page, length: string) {
  return page.evaluate(
    (parameters) => window.fakes.launchActionQueue.sendShortcut('warranty', parameters),
    { title: 'Coffee machine', length },
  );
}

function sendLink(page: Page, url: string) {
  return page.evaluate((link) => window.fakes.launchActionQueue.sendLink(link), url);
}

defineScreenshot('widget-help', {}, (page) => openHelp(page, 'Widget'));
defineScreenshot('widget-help-android', { platform: 'android' }, (page) =>
  openHelp(page, 'Widget'),
);
defineScreenshot('widget-help-empty', { sample: 'empty' }, (page) => openHelp(page, 'Widget'));
defineScreenshot('widget-help-long', { sample: 'long' }, (page) => openHelp(page, 'Widget'));
defineScreenshot('shortcut-help', {}, (page) => openHelp(page, 'Shortcuts'));
defineScreenshot('shortcut-help-android', { platform: 'android' }, (page) =>
  openHelp(page, 'Shortcuts'),
);

defineScreenshot('shortcut-warranty-saved', {}, async (page) => {
  await sendWarranty(page, 'two years');
  await page.getByText('Warranty saved').waitFor();
});

defineScreenshot('shortcut-incomplete', {}, async (page) => {
  await sendWarranty(page, 'until it breaks');
  await page.getByText('didn’t catch all of that').waitFor();
});

defineScreenshot('shortcut-card-limit', { sample: 'empty' }, async (page) => {
  await page.evaluate(() => {
    for (let boxNumber = 1; boxNumber <= 26; boxNumber += 1) {
      const parameters = { title: `Loft box ${boxNumber}`, detail: 'Winter clothes' };
      window.fakes.launchActionQueue.sendShortcut('detail', parameters);
    }
  });
  await page.getByText('a draft in your Vault').waitFor();
});

defineScreenshot('shortcut-failed', {}, async (page) => {
  await page.getByText('Running shoes').waitFor();
  await setOutcome(page, 'database', 'full');
  await sendWarranty(page, 'two years');
  await page.getByText('Couldn’t add that yet').waitFor();
});

defineScreenshot('link-deleted-card', {}, async (page) => {
  await sendLink(page, 'holdall://card/7b0d6f0e-52a1-4c36-9a55-0f4f1d1c2b3a');
  await page.getByText('This card was deleted').waitFor();
});

defineScreenshot('shortcut-detail-saved', {}, async (page) => {
  await page.evaluate(() =>
    window.fakes.launchActionQueue.sendShortcut('detail', { title: 'Shoe size', detail: 'UK 9' }),
  );
  await page.getByText('Saved “Shoe size”').waitFor();
});

defineScreenshot('system-search-setting', {}, async (page) => {
  await openTab(page, 'Settings');
  await page
    .getByRole('switch', { name: 'Show in phone search' })
    .evaluate((element) => element.scrollIntoView());
});
