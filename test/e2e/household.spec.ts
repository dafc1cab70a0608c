import { expect, test, type Page } from '@playwright/test';
import { setUpBackup } from './backupSteps';
import { enterText, openPreview, openTab, openTemplate, pressButton } from './preview';

const PEOPLE = ['Maya', 'Jonas', 'Leo', 'Ada'];
const APPLIANCES = [
  'Dishwasher',
  'Oven',
  'Hob',
  'Fridge',
  'Freezer',
  'Washer',
  'Dryer',
  'Microwave',
  'Kettle',
  'Toaster',
];

/** 25 cards, as category, template and title. */
const FREE_HOUSEHOLD = [
  ...PEOPLE.map((name) => ['IDs', 'Passport', `${name}’s passport`]),
  ...['Estate', 'Hatchback'].map((title) => ['Products', 'Car', title]),
  ...APPLIANCES.map((title) => ['Home', 'Appliance', title]),
  ...['Home insurance', 'Car insurance'].map((title) => ['Contracts', title, title]),
  ...PEOPLE.map((name) => ['Sizes', 'Shoe size', `${name}’s shoes`]),
  ...['Dad', 'Mum', 'Gran'].map((name) => ['Gifts', 'Gift ideas', `Ideas for ${name}`]),
];

async function submitCard(page: Page, [categoryName, templateName, title]: string[]) {
  await openTemplate(page, categoryName, templateName);
  await enterText(page, 'Title', title);
  await pressButton(page, 'Save');
}

test('a new household fills the free plan and buys Plus for its 26th card', async ({ page }) => {
  test.slow();
  await openPreview(page, { sample: 'fresh' });
  await pressButton(page, 'Skip');
  await pressButton(page, 'Start without a pack');
  for (const card of FREE_HOUSEHOLD) {
    await submitCard(page, card);
    await pressButton(page, 'Back');
  }

  await submitCard(page, ['Other', 'Pet', 'Biscuit']);
  await pressButton(page, 'Buy for £14.99');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'No date · 26' })).toBeVisible();
});

test('renewing a policy moves its date by one term', async ({ page }) => {
  await openPreview(page);

  await pressButton(page, /^Home insurance/);
  await pressButton(page, 'Renew');
  await pressButton(page, 'Save renewal');

  await expect(page.getByText('Thu 16 Mar 2028')).toBeVisible();
});

test('sharing a size sends its text', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Search');
  await enterText(page, 'Search cards', 'leo');

  await pressButton(page, /^Leo’s shoes/);
  await pressButton(page, 'Share');
  await page.getByRole('dialog').getByRole('button', { name: 'Share' }).click();

  await expect
    .poll(() => page.evaluate(() => window.fakes.shareSheet.sharedTexts))
    .toEqual(['Leo’s shoes\nSize: EU 33 · UK 1']);
});

test('a backup brings the household back after Delete all data', async ({ page }) => {
  await openPreview(page, { plan: 'plus' });
  await setUpBackup(page);
  await pressButton(page, 'Delete all data');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();

  await pressButton(page, /^Restore/);
  await pressButton(page, 'Continue with Apple');
  await pressButton(page, /^Latest backup/);
  await pressButton(page, 'Restore');
  await pressButton(page, /^Maya’s passport/);

  await expect(page.getByText('X4821907K')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Attachments · 2' })).toBeVisible();
});
