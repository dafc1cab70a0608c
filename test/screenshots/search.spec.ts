import type { Page } from '@playwright/test';
import { openTab, pressButton, setOutcome } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

async function enterQuery(page: Page, query: string, expectedText: string | RegExp = /results?$/) {
  await openTab(page, 'Search');
  await page.getByRole('textbox', { name: 'Search cards' }).fill(query);
  await page.getByRole('heading', { name: expectedText }).waitFor();
}

function toggleFilter(page: Page, name: string) {
  return page.getByRole('checkbox', { name }).click();
}

defineScreenshot('search', {}, (page) => openTab(page, 'Search'));
defineScreenshot('search-empty', { sample: 'empty' }, (page) => openTab(page, 'Search'));
defineScreenshot('search-code', {}, (page) => enterQuery(page, 'sn-44'));
defineScreenshot('search-word', {}, (page) => enterQuery(page, 'ca'));
defineScreenshot('search-long', { sample: 'long' }, (page) => enterQuery(page, 'cottage ncm'));
defineScreenshot('search-no-results', {}, (page) => enterQuery(page, 'Bike lock'));

defineScreenshot('search-no-results-long', {}, async (page) => {
  await enterQuery(page, 'Kühlgefrierkombinationsgerät'.repeat(4));
  await toggleFilter(page, 'Has date');
});

defineScreenshot('search-categories', {}, async (page) => {
  await openTab(page, 'Search');
  await pressButton(page, 'Category: All');
});

defineScreenshot('search-filtered', {}, async (page) => {
  await openTab(page, 'Search');
  await toggleFilter(page, 'Expiring soon');
});

defineScreenshot('search-filtered-empty', { sample: 'empty' }, async (page) => {
  await openTab(page, 'Search');
  await toggleFilter(page, 'Has date');
});

defineScreenshot('search-failed', {}, async (page) => {
  await openTab(page, 'Search');
  await setOutcome(page, 'database', 'unreadable');
  await enterQuery(page, 'passport', 'Search didn’t work');
});
