import type { Page } from '@playwright/test';
import { enterText, openTab, openTemplate, pressButton, setOutcome } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

async function deletePassport(page: Page) {
  await pressButton(page, /^Maya’s passport/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
}

defineScreenshot('vault', {}, (page) => page.getByText('Running shoes').waitFor());
defineScreenshot('vault-empty', { sample: 'empty' }, (page) =>
  page.getByText('Nothing saved yet').waitFor(),
);
defineScreenshot('vault-long', { sample: 'long' }, (page) =>
  page.getByText(/^Buildings/).waitFor(),
);
defineScreenshot('vault-open-failed', { sample: 'empty', database: 'unreadable' }, (page) =>
  page.getByText('Your vault didn’t open').waitFor(),
);

defineScreenshot('vault-draft', {}, async (page) => {
  await openTemplate(page, 'Home', 'Appliance');
  await enterText(page, 'Title', 'Tumble dryer');
  await page.evaluate(() => window.fakes.appLifecycle.setState('background'));
  await page.getByText('Not saved yet').waitFor({ state: 'attached' });
  await page.reload();
  await page.getByText('Tumble dryer').waitFor();
});

defineScreenshot('vault-undo', {}, async (page) => {
  await deletePassport(page);
  await pressButton(page, 'Delete card');
  await page.getByText('Card deleted').waitFor();
});

defineScreenshot('add', {}, (page) => openTab(page, 'Add'));

defineScreenshot('add-templates', {}, async (page) => {
  await openTab(page, 'Add');
  await pressButton(page, 'Home');
});

defineScreenshot('card', {}, (page) => pressButton(page, /^Maya’s passport/));
defineScreenshot('card-long', { sample: 'long' }, (page) => pressButton(page, /^Buildings/));
defineScreenshot('card-delete', {}, deletePassport);

defineScreenshot('card-delete-after-copy', {}, async (page) => {
  await pressButton(page, /^Maya’s passport/);
  await pressButton(page, /^Passport number/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
});

defineScreenshot('editor', {}, (page) => openTemplate(page, 'IDs', 'Passport'));

defineScreenshot('editor-long', { sample: 'long' }, async (page) => {
  await pressButton(page, /^Buildings/);
  await pressButton(page, 'Edit');
});

defineScreenshot('editor-invalid', {}, async (page) => {
  await openTemplate(page, 'Receipts', 'Receipt');
  await enterText(page, 'Title', 'Desk lamp');
  await enterText(page, 'Purchase date', '4/1/27');
  await enterText(page, 'Total', '449.9999');
  await enterText(page, 'Return by', '1/1/27');
  await page.getByRole('button', { name: 'Return by: +14 days' }).scrollIntoViewIfNeeded();
});

defineScreenshot('editor-save-failed', {}, async (page) => {
  await openTemplate(page, 'Home', 'Paint colour');
  await setOutcome(page, 'database', 'full');
  await pressButton(page, 'Save');
  await page.getByText('Not saved', { exact: true }).waitFor();
});

for (const [name, buttonName] of [
  ['editor-field-menu', 'Warranty ends options'],
  ['editor-add-field', 'Add a field'],
  ['editor-category', 'Category: Home'],
  ['editor-currency', 'Price currency: GBP'],
  ['editor-date-picker', 'Pick Purchase date'],
]) {
  defineScreenshot(name, { sample: 'empty' }, async (page) => {
    await openTemplate(page, 'Home', 'Appliance');
    await pressButton(page, buttonName);
  });
}

defineScreenshot('editor-discard', { sample: 'empty' }, async (page) => {
  await openTemplate(page, 'Home', 'Appliance');
  await enterText(page, 'Title', 'Tumble dryer');
  await pressButton(page, 'Cancel');
});

defineScreenshot('categories', {}, async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Categories');
  await pressButton(page, 'New category');
  await enterText(page, 'Category name', 'Work');
  await pressButton(page, 'Save category');
});

defineScreenshot('categories-form', {}, async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Categories');
  await pressButton(page, 'New category');
  await enterText(page, 'Category name', 'home');
  await pressButton(page, 'Save category');
});

defineScreenshot('deleted', {}, async (page) => {
  await deletePassport(page);
  await pressButton(page, 'Delete card');
  await page.getByText('Card deleted').waitFor();
  await page.reload();
  await openTab(page, 'Settings');
  await pressButton(page, /^Recently deleted/);
});

defineScreenshot('deleted-empty', { sample: 'empty' }, async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Recently deleted');
});
