import { expect, test } from '@playwright/test';
import { enterText, openPreview, openTab, openTemplate, pressButton } from './preview';

test('a typed passport and its reminder survive a reload', async ({ page }) => {
  await openPreview(page, { sample: 'empty' });
  await openTemplate(page, 'IDs', 'Passport');
  await page.getByRole('textbox', { name: 'Passport number' }).pressSequentially('X4821907K');
  await enterText(page, 'Expiry date', '29/01/2027');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await openTab(page, 'Search');
  await enterText(page, 'Search cards', '4821');
  await pressButton(page, /^Passport/);
  await pressButton(page, 'Remind');
  await enterText(page, 'Days before', '14');
  await pressButton(page, 'Save reminder');
  await pressButton(page, 'Back');
  await page.reload();

  await expect(page.getByRole('button', { name: /^Passport/ })).toContainText('20 days');
  await openTab(page, 'Reminders');
  await expect(page.getByText('Fri 15 Jan, 09:00 · 14 days before')).toBeVisible();
});
