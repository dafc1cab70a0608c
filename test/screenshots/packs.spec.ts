import type { Page } from '@playwright/test';
import { enterText, openTemplate, pressButton } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

async function openPack(page: Page, name: RegExp) {
  await pressButton(page, 'Packs');
  await pressButton(page, name);
}

defineScreenshot('packs', {}, (page) => pressButton(page, 'Packs'));
defineScreenshot('packs-plus', { plan: 'plus' }, (page) => pressButton(page, 'Packs'));
defineScreenshot('packs-checklist', {}, (page) => openPack(page, /^Travel documents/));

defineScreenshot('packs-dismissed', {}, async (page) => {
  await openPack(page, /^Travel documents/);
  await pressButton(page, 'Not for me: Visa or travel permit');
  await page.getByText('Bring back').scrollIntoViewIfNeeded();
});

defineScreenshot('packs-refunded', { plan: 'plus' }, async (page) => {
  await openPack(page, /^Sizes.*saved/);
  await page.evaluate(() => window.fakes.billing.setPurchaseState('none'));
  await page.getByText('This pack is part of Plus').waitFor();
});

defineScreenshot('completeness', {}, (page) => pressButton(page, /Completeness/));

defineScreenshot('completeness-locked', {}, async (page) => {
  await pressButton(page, /Completeness/);
  await page.getByText('Browse packs').scrollIntoViewIfNeeded();
});

defineScreenshot('completeness-long', { sample: 'long' }, (page) =>
  pressButton(page, /Completeness/),
);

defineScreenshot('completeness-other-cards', { sample: 'empty' }, async (page) => {
  await openTemplate(page, 'Products', 'Bicycle');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, /Completeness/);
  await page.getByText('Browse packs').scrollIntoViewIfNeeded();
});

defineScreenshot('completeness-complete', { sample: 'empty' }, async (page) => {
  await openTemplate(page, 'Sizes', 'Shoe size');
  await enterText(page, 'Size', 'EU 42');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, /Completeness/);
  await pressButton(page, 'Not for me: the rest of Sizes');
  await page.getByText('Everything they suggest is saved.').waitFor();
});
