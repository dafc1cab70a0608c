import { expect, test } from '@playwright/test';
import { openPreview, pressButton } from './preview';

test('a missing item opens the editor on its first required field', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /Completeness/);

  await pressButton(page, /^Travel insurance/);

  await expect(page.getByRole('textbox', { name: 'Policy number' })).toBeFocused();
});

test('an incomplete card opens the editor on its first missing field', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /Completeness/);

  await pressButton(page, /Missing: serial number/);

  await expect(page.getByRole('textbox', { name: 'Serial number' })).toBeFocused();
});
