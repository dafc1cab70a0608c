import type { Page } from '@playwright/test';
import {
  buildLockedPdfFile,
  buildSamplePdfFile,
  buildSamplePhotoFile,
  buildTextFile,
} from '../../dev/fakes/capture/sampleFiles';
import { importIntoNewCard } from '../e2e/chooseFiles';
import { enterText, openTab, openTemplate, pressButton } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

const EMPTY_VAULT = { sample: 'empty' };
const FILES = [
  { ...buildSamplePdfFile('policy', { pages: ['policy', 'blank'] }), name: 'Pet insurance.pdf' },
  buildTextFile('Passports\nChargers and adapter\nLeo’s swimming things\nSun cream'),
  buildLockedPdfFile(),
];

async function openAppliance(page: Page, focusedLabel: string) {
  await openTemplate(page, 'Home', 'Appliance');
  await enterText(page, 'Title', 'Washing machine');
  await enterText(page, focusedLabel, '');
}

async function openScanText(page: Page) {
  await openAppliance(page, 'Serial number');
  await pressButton(page, 'Scan text');
}

async function scanDocument(page: Page) {
  await openScanText(page);
  await pressButton(page, 'Take photo');
}

async function captureBatch(page: Page, photoCount: number) {
  await openTab(page, 'Add');
  await pressButton(page, 'Batch');
  for (let index = 1; index <= photoCount; index += 1) {
    await pressButton(page, 'Take photo');
    await page.getByText(`${index} of 20`).waitFor();
  }
}

async function importSampleFiles(page: Page) {
  await importIntoNewCard(page, FILES);
  await pressButton(page, 'OK');
}

defineScreenshot(
  'capture-camera',
  { ...EMPTY_VAULT, cameraDocument: 'productLabel' },
  openScanText,
);

for (const camera of ['denied', 'missing', 'failed']) {
  defineScreenshot(`capture-camera-${camera}`, { ...EMPTY_VAULT, camera }, openScanText);
}

for (const [textRecognition, message] of [
  ['pending', 'Reading the text…'],
  ['noText', 'No text found'],
  ['failed', 'Couldn’t read the text'],
]) {
  const parameters = { ...EMPTY_VAULT, textRecognition, cameraDocument: 'receipt' };
  defineScreenshot(`capture-recognition-${textRecognition}`, parameters, async (page) => {
    await scanDocument(page);
    await page.getByText(message).waitFor();
  });
}

defineScreenshot('capture-disk-full', { ...EMPTY_VAULT, fileSystem: 'full' }, scanDocument);

defineScreenshot(
  'capture-lines',
  { ...EMPTY_VAULT, cameraDocument: 'productLabel' },
  async (page) => {
    await scanDocument(page);
    await page.getByRole('checkbox', { name: /^Serial No/ }).click();
  },
);

for (const [name, utterance] of [
  ['capture-voice', '3rd March 2030'],
  ['capture-voice-waiting', 'silence'],
]) {
  defineScreenshot(name, { ...EMPTY_VAULT, utterance }, async (page) => {
    await openAppliance(page, 'Warranty ends');
    await pressButton(page, 'Voice');
  });
}

defineScreenshot('capture-import-source', EMPTY_VAULT, async (page) => {
  await openTab(page, 'Add');
  await pressButton(page, 'Import');
});

defineScreenshot('capture-import-progress', EMPTY_VAULT, async (page) => {
  await page.evaluate(() => {
    window.fakes.fileSystem.moveFile = () => new Promise(() => undefined);
  });
  await importIntoNewCard(page, [FILES[1], FILES[0], FILES[2]]);
  await page.getByText('Importing 2 of 3').waitFor();
});

defineScreenshot('capture-import-refused', EMPTY_VAULT, async (page) => {
  await importIntoNewCard(page, [
    { name: 'Boiler manual.pdf', mimeType: 'application/pdf', bytes: new Uint8Array(26_214_401) },
    { ...buildSamplePhotoFile('receipt'), bytes: Uint8Array.of(1) },
    buildTextFile(''),
    buildLockedPdfFile(),
  ]);
  await page.getByText('Check these files').waitFor();
});

defineScreenshot('capture-editor-attachments', EMPTY_VAULT, importSampleFiles);

defineScreenshot('capture-attachment-menu', EMPTY_VAULT, async (page) => {
  await importSampleFiles(page);
  await pressButton(page, 'Packing list.txt');
});

defineScreenshot('capture-gallery', EMPTY_VAULT, async (page) => {
  await importSampleFiles(page);
  await pressButton(page, 'Save');
  await page.getByText('Attachments · 3').waitFor();
});

for (const [name, fileName] of [
  ['capture-viewer-pdf', 'Pet insurance.pdf'],
  ['capture-viewer-text', 'Packing list.txt'],
  ['capture-viewer-locked', 'Payslip.pdf'],
]) {
  defineScreenshot(name, EMPTY_VAULT, async (page) => {
    await importSampleFiles(page);
    await pressButton(page, 'Save');
    await page.getByText('Attachments · 3').waitFor();
    await pressButton(page, fileName);
  });
}

defineScreenshot('capture-viewer', {}, async (page) => {
  await pressButton(page, /^Maya’s passport/);
  await pressButton(page, 'Photo 2');
  await page.getByRole('img', { name: 'Photo 2' }).waitFor();
});

defineScreenshot('capture-viewer-unreadable', {}, async (page) => {
  await page.evaluate(() => window.fakes.fileSystem.deletePath('/container/data/attachments'));
  await pressButton(page, /^Running shoes/);
  await pressButton(page, 'Photo 1');
});

for (const photoCount of [0, 3, 20]) {
  defineScreenshot(`capture-batch-${photoCount}`, { plan: 'plus' }, (page) =>
    captureBatch(page, photoCount),
  );
}

for (const [name, ...buttonNames] of [
  ['capture-batch-review', 'Review'],
  ['capture-batch-card-picker', 'Review', 'Add to a saved card'],
  ['capture-batch-discard', 'Close'],
]) {
  defineScreenshot(name, { plan: 'plus' }, async (page) => {
    await captureBatch(page, 5);
    for (const buttonName of buttonNames) {
      await pressButton(page, buttonName);
    }
  });
}
