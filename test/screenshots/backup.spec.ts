import {
  moveToNewPhone,
  openRecoveryKeyStep,
  openRestore,
  pickExport,
  setUpBackup,
  startBackup,
  unlockLatestBackup,
} from '../e2e/backupSteps';
import { enterText, openTab, pressButton, setOutcome } from '../e2e/preview';
import { defineScreenshot } from './defineScreenshot';

const PLUS = { plan: 'plus' };

defineScreenshot('backup-locked', {}, (page) => openTab(page, 'Settings'));

defineScreenshot('backup-offline', { ...PLUS, network: 'offline' }, startBackup);

defineScreenshot('backup-sign-in', PLUS, startBackup);

defineScreenshot(
  'backup-sign-in-failed',
  { ...PLUS, platform: 'android', backupServer: 'unavailable' },
  async (page) => {
    await startBackup(page);
    await pressButton(page, 'Continue with Google');
    await page.getByText('Backup unavailable').filter({ visible: true }).waitFor();
  },
);

defineScreenshot('backup-new-key', PLUS, openRecoveryKeyStep);

defineScreenshot('backup-key-check', PLUS, async (page) => {
  await openRecoveryKeyStep(page);
  await pressButton(page, 'I’ve saved it');
  await enterText(page, 'Last four characters', 'U7K2');
  await pressButton(page, 'Turn on backup');
});

defineScreenshot('backup-running', PLUS, async (page) => {
  await setUpBackup(page);
  await setOutcome(page, 'backupServer', 'slow');
  await pressButton(page, /^Back up now/);
  await page.getByText('Backing up… 68%').waitFor();
});

defineScreenshot('backup-show-key', PLUS, async (page) => {
  await setUpBackup(page);
  await pressButton(page, 'Recovery key');
  await page.getByText('Your recovery key').waitFor();
});

defineScreenshot('backup-delete', PLUS, async (page) => {
  await setUpBackup(page);
  await pressButton(page, 'Delete cloud backup');
});

defineScreenshot('backup-cards-missing', PLUS, async (page) => {
  await setUpBackup(page);
  await page.evaluate(() => window.fakes.database.executeSql('DELETE FROM cards WHERE row_id > 2'));
  await page.reload();
  await startBackup(page);
  await page.getByText('Back up with fewer cards?').waitFor();
});

defineScreenshot('backup-attention', PLUS, async (page) => {
  await setUpBackup(page);
  await page.evaluate(() => window.fakes.fileSystem.deletePath('/container/data/attachments'));
  await pressButton(page, /^Back up now/);
  await page.getByText('Backup unavailable').waitFor();
  await page.reload();
  await page.getByText('Your backup needs attention').waitFor();
});

defineScreenshot('backup-existing', PLUS, async (page) => {
  await moveToNewPhone(page, { ...PLUS, sample: 'empty' });
  await startBackup(page);
  await pressButton(page, 'Continue with Apple');
  await page.getByText('You already have a backup').waitFor();
});

defineScreenshot('restore-sign-in', {}, openRestore);

defineScreenshot('restore-empty', {}, async (page) => {
  await openRestore(page);
  await pressButton(page, 'Continue with Apple');
  await page.getByText('No backup found').waitFor();
});

defineScreenshot('restore-list-failed', PLUS, async (page) => {
  await setUpBackup(page);
  await pressButton(page, /^Back up now/);
  await page.getByText('Backup complete').waitFor();
  await page.reload();
  await openRestore(page);
  await setOutcome(page, 'fileSystem', 'full');
  await pressButton(page, /^Earlier backup/);
  await page.getByText('Couldn’t restore this backup').waitFor();
});

defineScreenshot('restore-downloading', PLUS, async (page) => {
  await setUpBackup(page);
  await setOutcome(page, 'backupServer', 'slow');
  await openRestore(page);
  await pressButton(page, /^Latest backup/);
});

defineScreenshot('restore-wrong-key', PLUS, async (page) => {
  await moveToNewPhone(page, { sample: 'empty' });
  await openRestore(page);
  await unlockLatestBackup(page, '7k2m 9qxd 40tb h1zr c8wn 5eva g3py');
  await page.getByText(/doesn’t open this backup/).waitFor();
});

defineScreenshot('restore-confirmation', PLUS, async (page) => {
  await setUpBackup(page);
  await openRestore(page);
  await pressButton(page, /^Latest backup/);
  await page.getByText('Restore this backup?').waitFor();
});

defineScreenshot('export-warning', PLUS, async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
});

defineScreenshot('export-incomplete', PLUS, async (page) => {
  await page.evaluate(() => window.fakes.fileSystem.deletePath('/container/data/attachments'));
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  await pressButton(page, 'Export vault');
  await page.getByText('Some attachments were left out').waitFor();
});

defineScreenshot('export-import-preview', {}, async (page) => {
  await pickExport(page, 'test/fixtures/format-v1/export.zip');
  await page.getByText('Import this export?').waitFor();
});

defineScreenshot('export-import-damaged', {}, async (page) => {
  await pickExport(page, 'test/fixtures/format-v1/backup.age');
  await page.getByText('Couldn’t import this file').waitFor();
});
