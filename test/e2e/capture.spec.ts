import { expect, test, type Locator, type Page } from '@playwright/test';
import { buildSamplePhotoFile } from '../../dev/fakes/capture/sampleFiles';
import { importIntoNewCard } from './chooseFiles';
import { openPreview, pressButton } from './preview';

/** An APP1 segment whose only EXIF tag is Orientation = 6. */
const ORIENTATION_6_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function buildRotatedPhoto(page: Page) {
  const jpeg = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(4032, 3024);
    canvas.getContext('2d');
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return [...new Uint8Array(await blob.arrayBuffer())];
  });
  const bytes = Uint8Array.from([...jpeg.slice(0, 2), ...ORIENTATION_6_SEGMENT, ...jpeg.slice(2)]);
  return { name: 'Label.jpg', mimeType: 'image/jpeg', bytes };
}

async function getCenter(locator: Locator): Promise<[number, number]> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

async function openPassportViewer(page: Page) {
  await openPreview(page);
  await pressButton(page, /^Maya’s passport/);
  await pressButton(page, 'Photo 1');
  return page.getByRole('img', { name: 'Photo 1' });
}

test('a 4032×3024 JPEG with EXIF orientation 6 gets a small upright thumbnail', async ({
  page,
}) => {
  await openPreview(page, { sample: 'empty' });

  await importIntoNewCard(page, [await buildRotatedPhoto(page)]);

  const thumbnail = page.getByRole('button', { name: 'Label.jpg', exact: true }).locator('img');
  await expect
    .poll(() =>
      thumbnail.evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]),
    )
    .toEqual([360, 480]);
});

test('dragging an attachment reorders it', async ({ page }) => {
  await openPreview(page, { sample: 'empty' });
  await importIntoNewCard(page, [buildSamplePhotoFile('receipt'), buildSamplePhotoFile('note')]);
  const receipt = page.getByRole('button', { name: 'receipt.jpg', exact: true });
  await receipt.hover();
  const restingWidth = (await receipt.boundingBox())!.width;
  const target = await getCenter(page.getByRole('button', { name: 'note.jpg', exact: true }));

  // A held tile grows once it can be dragged. The grid ignores a hold until it has been measured.
  await expect(async () => {
    await page.mouse.move(0, 0);
    await page.mouse.up();
    await receipt.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await receipt.boundingBox())!.width, { timeout: 3_000 })
      .toBeGreaterThan(restingWidth * 1.09);
  }).toPass({ timeout: 15_000 });
  await page.mouse.move(...target, { steps: 20 });
  await page.mouse.up();

  await expect(receipt).toHaveText('2');
});

test('a double tap zooms the viewer', async ({ page }) => {
  const viewport = await openPassportViewer(page);

  await viewport.dblclick();

  await expect.poll(async () => (await viewport.locator('img').boundingBox())?.width).toBe(975);
});

test('a horizontal scroll pages the viewer', async ({ page }) => {
  await (await openPassportViewer(page)).hover();

  await page.mouse.wheel(390, 0);

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the viewer', async ({ page }) => {
    const viewport = await openPassportViewer(page);
    const [x, y] = await getCenter(viewport);
    const devTools = await page.context().newCDPSession(page);

    for (let distance = 20; distance <= 180; distance += 10) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: distance === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x, y: y - distance },
          { x, y: y + distance },
        ],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect
      .poll(async () => (await viewport.locator('img').boundingBox())?.width)
      .toBeGreaterThan(780);
  });
});
