import type { Page } from '@playwright/test';
import { openTab, pressButton, setOutcome } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

function toggleSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name }).click();
}

async function openSharePreview(page: Page, title: RegExp) {
  await pressButton(page, title);
  await pressButton(page, 'Share');
  await page.getByText('Share this card?').waitFor();
}

async function openSetting(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function enableAppLock(page: Page) {
  await openTab(page, 'Settings');
  await toggleSwitch(page, 'App lock');
  await page.getByText('Auto-lock').waitFor();
}

async function lockApp(page: Page, outcomeName: string, outcomeValue: string) {
  await enableAppLock(page);
  await pressButton(page, /^Auto-lock/);
  await page.getByRole('radio', { name: 'Immediately' }).click();
  await setOutcome(page, outcomeName, outcomeValue);
  await page.evaluate(() => window.fakes.appLifecycle.setState('background'));
  await page.evaluate(() => window.fakes.appLifecycle.setState('active'));
}

defineScreenshot('share', {}, (page) => openSharePreview(page, /^Maya’s passport/));

defineScreenshot('share-notes', {}, async (page) => {
  await openSharePreview(page, /^Dishwasher/);
  await toggleSwitch(page, 'Include notes');
});

defineScreenshot('share-long', { sample: 'long' }, async (page) => {
  await openSharePreview(page, /^Buildings/);
  await toggleSwitch(page, 'Include notes');
});

defineScreenshot('share-failed', { shareSheet: 'failed' }, async (page) => {
  await openSharePreview(page, /^Maya’s passport/);
  await pressButton(page, 'Share');
  await page.getByText(/^Couldn’t share/).waitFor();
});

defineScreenshot('settings', { plan: 'plus' }, enableAppLock);

defineScreenshot('settings-general', {}, async (page) => {
  await openTab(page, 'Settings');
  await page.getByText('Delete all data').scrollIntoViewIfNeeded();
});

defineScreenshot('settings-auto-lock', {}, async (page) => {
  await enableAppLock(page);
  await pressButton(page, /^Auto-lock/);
});

defineScreenshot('settings-no-passcode', { screenLock: 'none' }, async (page) => {
  await openTab(page, 'Settings');
  await toggleSwitch(page, 'App lock');
  await page.getByText('Set a passcode first').waitFor();
});

defineScreenshot('settings-lock-paused', {}, async (page) => {
  await lockApp(page, 'screenLock', 'none');
  await page.getByText(/^Paused/).waitFor();
});

defineScreenshot('settings-appearance', {}, (page) => openSetting(page, /^Appearance/));

defineScreenshot('settings-delete', {}, (page) => openSetting(page, /^Delete all data/));

defineScreenshot('settings-delete-failed', {}, async (page) => {
  await openSetting(page, /^Delete all data/);
  await setOutcome(page, 'database', 'unreadable');
  await pressButton(page, 'Delete everything');
  await page.getByText(/^Couldn’t delete everything/).waitFor();
});

defineScreenshot('settings-deleted', {}, async (page) => {
  await openSetting(page, /^Delete all data/);
  await pressButton(page, 'Delete everything');
  await page.getByText('Restore my vault').waitFor();
});

defineScreenshot('lock', {}, async (page) => {
  await lockApp(page, 'authentication', 'cancelled');
  await page.getByText('Holdall is locked').waitFor();
});

defineScreenshot('lock-failed', { platform: 'android' }, async (page) => {
  await lockApp(page, 'authentication', 'failed');
  await page.getByText('Your phone couldn’t check it’s you').waitFor();
});

defineScreenshot('privacy', {}, (page) => openSetting(page, /^Your privacy/));

defineScreenshot('privacy-limits', { platform: 'android' }, async (page) => {
  await openSetting(page, /^Your privacy/);
  await page.getByText(/^Keep passwords/).scrollIntoViewIfNeeded();
});

defineScreenshot('diagnostics', { shareSheet: 'failed' }, async (page) => {
  await openSetting(page, /^Diagnostics/);
  await pressButton(page, 'Share log');
  await page.evaluate(() => window.fakes.errorMonitor.emitUncaughtError(new TypeError()));
  await page.reload();
  await openSetting(page, /^Diagnostics/);
});

defineScreenshot('diagnostics-empty', {}, async (page) => {
  await openSetting(page, /^Diagnostics/);
  await pressButton(page, 'Clear log');
});

defineScreenshot('about', {}, (page) => openSetting(page, /^About/));

defineScreenshot('about-licence', {}, async (page) => {
  await openSetting(page, /^About/);
  await pressButton(page, /^Plus Jakarta Sans/);
});
