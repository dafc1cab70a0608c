import { expect, test, type Page } from '@playwright/test';
import { openPreview, openTab, pressButton } from './preview';

/** Returns a list that receives the type of every tap and key press that reaches the page. */
async function recordInputEvents(page: Page) {
  const eventTypes: string[] = [];
  await page.exposeFunction('recordInputEvent', (type: string) => eventTypes.push(type));
  await page.evaluate(() => {
    const recordInputEvent = Reflect.get(window, 'recordInputEvent');
    for (const type of ['pointerdown', 'keydown']) {
      window.addEventListener(type, () => recordInputEvent(type), { capture: true });
    }
  });
  return eventTypes;
}

test('saves a passport with its reminder in 4 taps and no typing', async ({ page }) => {
  await openPreview(page, { sample: 'empty', cameraDocument: 'passport' });
  const eventTypes = await recordInputEvents(page);

  await openTab(page, 'Add');
  await pressButton(page, /^Scan it/);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Save card');

  await expect(page.getByRole('heading', { name: 'Leo’s passport' })).toBeVisible();
  await expect(page.getByText('Reminder set for 25 Jun 2030, 09:00.')).toBeVisible();
  expect(eventTypes).toEqual(['pointerdown', 'pointerdown', 'pointerdown', 'pointerdown']);
});
