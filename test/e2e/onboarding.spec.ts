import { expect, test } from '@playwright/test';
import { openPreview, pressButton } from './preview';

test('a swipe shows the next onboarding panel', async ({ page }) => {
  await openPreview(page, { sample: 'fresh' });
  const title = await page.getByRole('heading', { name: /^Save it once/ }).boundingBox();

  await page.mouse.move(title.x + title.width, title.y - 100);
  await page.mouse.down();
  await page.mouse.move(title.x, title.y - 100, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByLabel('Page 2 of 3')).toBeVisible();
});

test('a picked pack suggests cards after a reload', async ({ page }) => {
  await openPreview(page, { sample: 'fresh' });
  await pressButton(page, 'Skip');
  await page.getByRole('checkbox', { name: /^Travel documents/ }).click();
  await pressButton(page, 'Start with 1 pack');
  await page.getByText('Nothing saved yet').waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Travel insurance/ })).toBeVisible();
});
