import type { Page } from '@playwright/test';
import { enterText, openPreview, openTab, pressButton } from './preview';

export async function startBackup(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up now/);
}

export async function openRecoveryKeyStep(page: Page) {
  await startBackup(page);
  await pressButton(page, /^Continue with/);
  await page.getByRole('button', { name: 'Save a copy' }).waitFor();
}

/** Completes the set-up and the first backup, and resolves with the recovery key. */
export async function setUpBackup(page: Page) {
  await openRecoveryKeyStep(page);
  const recoveryKey = await page.getByRole('img', { name: /^Recovery key/ }).textContent();
  await pressButton(page, 'I’ve saved it');
  await enterText(page, 'Last four characters', recoveryKey.slice(-4));
  await pressButton(page, 'Turn on backup');
  await page.getByText(/^Last backup today/).waitFor();
  return recoveryKey;
}

/** Sets backup up, then resets the preview to a phone that has only the same sign-in. */
export async function moveToNewPhone(page: Page, parameters: Record<string, string> = {}) {
  const recoveryKey = await setUpBackup(page);
  await openPreview(page, parameters);
  return recoveryKey;
}

export async function openRestore(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Restore');
}

export async function unlockLatestBackup(page: Page, recoveryKey: string) {
  await pressButton(page, /^Continue with/);
  await pressButton(page, /^Latest backup/);
  await enterText(page, 'Recovery key', recoveryKey);
  await pressButton(page, 'Unlock backup');
}

export async function pickExport(page: Page, filePath: string) {
  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import an export');
  await (await fileChooser).setFiles(filePath);
}
