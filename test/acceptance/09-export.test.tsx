import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { createVaultDevice, readZipJson } from '../backup/backupDevice';
import { COMPLETE_VAULT, getAttachmentBytes } from '../backup/completeVault';
import { openTab, pressButton, renderOnDevice } from '../renderApp';

async function openExport() {
  const app = await renderOnDevice(await createVaultDevice(COMPLETE_VAULT));
  await openTab('Settings');
  await pressButton(/^Export/);
  return app;
}

it('warns about sensitive details before it exports', async () => {
  const { fakes } = await openExport();

  expect(screen.getByText('Sensitive details are included')).toBeOnTheScreen();
  expect(fakes.shareSheet.sharedFiles).toEqual([]);
});

it('shares a ZIP with 2 cards and 1 attachment file', async () => {
  const { fakes } = await openExport();

  await pressButton('Export vault');

  const [{ bytes }] = fakes.shareSheet.sharedFiles;
  const [attachment] = COMPLETE_VAULT.attachments;
  expect(readZipJson(bytes, 'cards.json')).toHaveLength(2);
  expect(unzipSync(bytes)[attachment.localPath]).toEqual(getAttachmentBytes(attachment));
});
