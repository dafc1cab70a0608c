import type { Page } from '@playwright/test';
import { buildLockedPdfFile } from '../../dev/fakes/capture/sampleFiles';
import { enterText, openTab, pressButton, setOutcome } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

async function openScanCamera(page: Page) {
  await openTab(page, 'Add');
  await pressButton(page, /^Scan it/);
}

async function takeScan(page: Page) {
  await openScanCamera(page);
  await pressButton(page, 'Take photo');
}

function defineReviewScreenshot(
  name: string,
  cameraDocument: string,
  reachState?: (page: Page) => Promise<unknown>,
) {
  defineScreenshot(name, { sample: 'empty', cameraDocument }, async (page) => {
    await takeScan(page);
    await page.getByText('Check the details').waitFor();
    await reachState?.(page);
  });
}

defineScreenshot('scan-camera', { sample: 'empty', cameraDocument: 'passport' }, openScanCamera);
defineReviewScreenshot('scan-receipt', 'receipt');
defineReviewScreenshot('scan-passport', 'passport');
defineReviewScreenshot('scan-label', 'productLabel');
defineReviewScreenshot('scan-policy', 'policy', (page) =>
  page.getByRole('checkbox', { name: /Policy number/ }).click(),
);
defineReviewScreenshot('scan-check-value', 'receipt', (page) =>
  pressButton(page, 'Check Return by'),
);
defineReviewScreenshot('scan-kind', 'receipt', (page) =>
  pressButton(page, 'Change the kind of document'),
);
defineReviewScreenshot('scan-title', 'receipt', (page) => pressButton(page, /Card title/));

defineReviewScreenshot('scan-invalid-value', 'receipt', async (page) => {
  await pressButton(page, 'Edit Total');
  await enterText(page, 'Total', '90.505');
  await pressButton(page, 'Confirm');
});

defineReviewScreenshot('scan-no-details', 'receipt', async (page) => {
  await pressButton(page, 'Change the kind of document');
  await page.getByRole('radio', { name: 'Passport' }).click();
});

defineReviewScreenshot('scan-retake', 'receipt', async (page) => {
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await pressButton(page, 'Retake');
});

defineReviewScreenshot('scan-save-failed', 'receipt', async (page) => {
  await setOutcome(page, 'database', 'full');
  await pressButton(page, 'Save card');
  await page.getByText('Not saved', { exact: true }).waitFor();
});

defineReviewScreenshot('scan-match', 'policy', async (page) => {
  await pressButton(page, 'Edit Renewal date');
  await enterText(page, 'Renewal date', '18 Oct 2026');
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Save card');
  await pressButton(page, 'Back');
  await takeScan(page);
  await page.getByText('Update card').waitFor();
});

defineScreenshot('scan-no-text', { sample: 'empty', cameraDocument: 'blank' }, async (page) => {
  await takeScan(page);
  await page.getByText('No text found').waitFor();
});

defineScreenshot('scan-failed', { sample: 'empty', textRecognition: 'failed' }, async (page) => {
  await takeScan(page);
  await page.getByText('Couldn’t read the text').waitFor();
});

defineScreenshot('scan-locked-pdf', { sample: 'empty', camera: 'denied' }, async (page) => {
  const { name, mimeType, bytes } = buildLockedPdfFile();
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) }),
  );
  await openScanCamera(page);
  await pressButton(page, 'Import instead');
  await pressButton(page, 'Files');
  await page.getByText('This PDF is locked').waitFor();
});

defineScreenshot('scan-unrecognised', { sample: 'empty', cameraDocument: 'note' }, async (page) => {
  await takeScan(page);
  await page.getByText('New card').waitFor();
});

async function openBatchReview(page: Page) {
  await openTab(page, 'Add');
  await pressButton(page, 'Batch');
  for (const photoCount of [1, 2, 3, 4, 5]) {
    await pressButton(page, 'Take photo');
    await page.getByText(`${photoCount} of 20`).waitFor();
  }
  await pressButton(page, 'Review');
  await pressButton(page, 'One card per photo');
  await page.getByText('Save 5 cards').waitFor();
}

defineScreenshot('scan-batch', { sample: 'empty', plan: 'plus' }, openBatchReview);

defineScreenshot('scan-batch-card', { sample: 'empty', plan: 'plus' }, async (page) => {
  await openBatchReview(page);
  await pressButton(page, /^Scanned document/);
});
