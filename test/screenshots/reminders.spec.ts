import type { Page } from '@playwright/test';
import { enterText, openTab, pressButton, setOutcome } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

const PLUS = { plan: 'plus' };

function openReminders(page: Page) {
  return openTab(page, 'Reminders');
}

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openReminderMenu(page: Page) {
  await openReminders(page);
  await pressButton(page, 'Reminder options for Maya’s passport');
}

async function openForm(page: Page, cardTitle: RegExp, tileName = 'Remind') {
  await pressButton(page, cardTitle);
  await pressButton(page, tileName);
}

defineScreenshot('reminders', PLUS, openReminders);
defineScreenshot('reminders-empty', { sample: 'empty' }, openReminders);
defineScreenshot('reminders-long', { sample: 'long' }, openReminders);
defineScreenshot('reminders-denied', { notifications: 'denied' }, openReminders);
defineScreenshot(
  'reminders-scheduling-failed',
  { notificationScheduling: 'failed' },
  openReminders,
);
defineScreenshot('reminders-hibernation', { platform: 'android' }, openReminders);
defineScreenshot('reminders-menu', PLUS, openReminderMenu);

defineScreenshot('reminders-snooze', PLUS, async (page) => {
  await openReminders(page);
  await pressButton(page, 'Snooze Breakdown cover');
});

defineScreenshot('reminders-snooze-date', PLUS, async (page) => {
  await openReminderMenu(page);
  await pressButton(page, 'Snooze');
  await pressButton(page, 'Choose a date');
});

defineScreenshot('reminders-late', {}, async (page) => {
  await openForm(page, /^Maya’s passport/);
  await pressButton(page, 'Save reminder');
  await pressButton(page, 'Back');
  await openReminders(page);
});

for (const [name, monthName] of [
  ['reminders-month', /^January/],
  ['reminders-month-empty', /^February/],
] as const) {
  defineScreenshot(name, {}, async (page) => {
    await openReminders(page);
    await pressButton(page, monthName);
  });
}

defineScreenshot('reminder-form', {}, (page) => openForm(page, /^Family car/));
defineScreenshot('reminder-form-late', {}, (page) => openForm(page, /^Maya’s passport/));

defineScreenshot('reminder-form-repeat', {}, async (page) => {
  await openForm(page, /^Boiler/);
  await selectOption(page, 'Another date');
  await enterText(page, 'Remind me on', '1 Mar 2027');
  await selectOption(page, 'Monthly');
  await enterText(page, 'Months between reminders', '3');
});

defineScreenshot('reminder-form-key-date-repeat', {}, async (page) => {
  await openForm(page, /^Boiler/);
  await selectOption(page, 'Yearly');
  await enterText(page, 'Years between reminders', '2');
});

defineScreenshot('reminder-form-invalid', {}, async (page) => {
  await openForm(page, /^Boiler/);
  await enterText(page, 'Days before', '400');
});

defineScreenshot('reminder-form-save-failed', {}, async (page) => {
  await openForm(page, /^Boiler/);
  await setOutcome(page, 'database', 'full');
  await pressButton(page, 'Save reminder');
  await page.getByText('Not saved', { exact: true }).waitFor();
});

defineScreenshot('renew', {}, (page) => openForm(page, /^Maya’s passport/, 'Renew'));

defineScreenshot('card-renewed', {}, async (page) => {
  await openForm(page, /^Home insurance/, 'Renew');
  await enterText(page, 'Policy number, if it changed', 'HM-6104-772');
  await pressButton(page, 'Save renewal');
  await page.getByText('HM-5520-193', { exact: true }).waitFor();
});

defineScreenshot('card-key-dates', PLUS, (page) => pressButton(page, /^Family car/));

defineScreenshot('card-menu', {}, async (page) => {
  await pressButton(page, /^Maya’s passport/);
  await pressButton(page, 'More actions');
});

defineScreenshot('settings-reminders', { platform: 'android' }, async (page) => {
  await openTab(page, 'Settings');
  await page.getByText('Keep reminders working').scrollIntoViewIfNeeded();
});

defineScreenshot('settings-lead-time', {}, async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Default reminder/);
});
