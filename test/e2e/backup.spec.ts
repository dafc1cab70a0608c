import { expect, test } from '@playwright/test';
import { moveToNewPhone, pickExport, unlockLatestBackup } from './backupSteps';
import { openPreview, openTab, pressButton } from './preview';

test('a fresh install restores the backup from onboarding', async ({ page }) => {
  await openPreview(page, { plan: 'plus' });
  const recoveryKey = await moveToNewPhone(page, { sample: 'fresh' });

  await pressButton(page, /^Restore/);
  await unlockLatestBackup(page, recoveryKey);
  await pressButton(page, 'Restore');

  await expect(page.getByText('Maya’s passport')).toBeVisible();
});

test('an empty vault imports a downloaded export', async ({ page }) => {
  await openPreview(page, { plan: 'plus' });
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export vault');
  const filePath = await (await download).path();
  await openPreview(page, { sample: 'empty' });

  await pickExport(page, filePath);
  await pressButton(page, /^Import \d+ cards/);
  await openTab(page, 'Vault');

  await expect(page.getByText('Maya’s passport')).toBeVisible();
});
