import { expect, type Page } from '@playwright/test';
import { pressButton } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

const FRESH_INSTALL = { sample: 'fresh' };

async function continueToPanel(page: Page, title: RegExp) {
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
}

async function pickFreePacks(page: Page) {
  await pressButton(page, 'Skip');
  await page.getByRole('checkbox', { name: /^Travel documents/ }).click();
  await page.getByRole('checkbox', { name: /^Home & appliances/ }).click();
}

defineScreenshot('onboarding-cards', FRESH_INSTALL, (page) =>
  page.getByRole('heading', { name: /^Save it once/ }).waitFor(),
);

defineScreenshot('onboarding-reminders', FRESH_INSTALL, (page) =>
  continueToPanel(page, /^Hear about it/),
);

defineScreenshot('onboarding-privacy', FRESH_INSTALL, async (page) => {
  await continueToPanel(page, /^Hear about it/);
  await continueToPanel(page, /^Your details/);
});

defineScreenshot('onboarding-packs', FRESH_INSTALL, pickFreePacks);

defineScreenshot('onboarding-suggestions', FRESH_INSTALL, async (page) => {
  await pickFreePacks(page);
  await pressButton(page, 'Start with 2 packs');
  await page.getByText('Next from your packs').waitFor();
});
