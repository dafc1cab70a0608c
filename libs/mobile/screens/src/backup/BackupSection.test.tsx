import { purgeCards } from '@holdall/features';
import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import {
  createVaultDevice,
  exportZip,
  getFilePath,
  launchBackedUpVault,
  launchVault,
  listServerBackups,
  readZipJson,
} from '../../../../../test/backup/backupDevice';
import { COMPLETE_VAULT, KAYAK, SHOES } from '../../../../../test/backup/completeVault';
import { completeUpgrade } from '../../../../../test/completeUpgrade';
import {
  openTab,
  pressButton,
  pressElement,
  renderOnDevice,
  runAndSettle,
} from '../../../../../test/renderApp';
import type { TestDevice } from '../../../../../test/testDevice';

async function openSettings(device: Promise<TestDevice>) {
  const app = await renderOnDevice(await device);
  await openTab('Settings');
  return app;
}

describe('Back up now', () => {
  it('shows the time of the last backup', async () => {
    await openSettings(launchBackedUpVault(COMPLETE_VAULT));

    expect(screen.getByText('Last backup today, 10:00')).toBeOnTheScreen();
  });

  it('continues to set-up after a purchase', async () => {
    await openSettings(createVaultDevice({}, { plan: 'free' }));

    await pressButton(/^Back up now/);
    await completeUpgrade();

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
  });

  it('shows progress until it is cancelled', async () => {
    const { fakes } = await openSettings(launchBackedUpVault(COMPLETE_VAULT));
    fakes.outcomes.setOutcome('backupServer', 'slow');
    await pressButton(/^Back up now/);
    expect(screen.getByText('Backing up… 68%')).toBeOnTheScreen();

    await pressButton('Cancel backup');

    expect(screen.getByRole('button', { name: /^Back up now/ })).toBeOnTheScreen();
  });

  it('names the card whose attachment is unreadable', async () => {
    const app = await openSettings(launchBackedUpVault(COMPLETE_VAULT));
    await app.fakes.fileSystem.deletePath(getFilePath(app, COMPLETE_VAULT.attachments[0]));

    await pressButton(/^Back up now/);

    expect(screen.getByText(/An attachment on “Søren’s kayak” can’t be read/)).toBeOnTheScreen();
  });

  it('uploads a vault that lost most cards only after confirmation', async () => {
    const app = await openSettings(launchBackedUpVault(COMPLETE_VAULT));
    await runAndSettle(() => app.store.dispatch(purgeCards([KAYAK.id, SHOES.id])));
    await pressButton(/^Back up now/);
    expect(listServerBackups(app)).toHaveLength(1);

    await pressButton('Back up anyway');

    expect(listServerBackups(app)).toHaveLength(2);
  });
});

it('turns the daily backup off', async () => {
  await openSettings(launchBackedUpVault(COMPLETE_VAULT));

  await pressElement('switch', 'Daily backup');

  expect(screen.getByRole('switch', { name: 'Daily backup' })).not.toBeChecked();
});

it.each([
  ['success', 1],
  ['cancelled', 0],
])(
  'after authentication ends in %s, shows the recovery key %i times',
  async (authentication, expectedCount) => {
    await openSettings(launchBackedUpVault(COMPLETE_VAULT, { outcomes: { authentication } }));

    await pressButton('Recovery key');

    expect(screen.queryAllByText('7K2M')).toHaveLength(expectedCount);
  },
);

it('deletes the cloud backup after confirmation', async () => {
  const app = await openSettings(launchBackedUpVault(COMPLETE_VAULT));

  await pressButton('Delete cloud backup');
  await pressButton('Delete all backups');

  expect(listServerBackups(app)).toEqual([]);
  expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();
});

describe('Export', () => {
  it('holds every card while the Vault is filtered', async () => {
    const { fakes } = await renderOnDevice(await createVaultDevice(COMPLETE_VAULT));
    await pressElement('radio', /^Sizes/);
    await openTab('Settings');

    await pressButton(/^Export/);
    await pressButton('Export vault');

    expect(readZipJson(fakes.shareSheet.sharedFiles[0].bytes, 'cards.json')).toHaveLength(2);
  });

  it('names the card whose attachment was left out', async () => {
    const app = await openSettings(createVaultDevice(COMPLETE_VAULT));
    await app.fakes.fileSystem.deletePath(getFilePath(app, COMPLETE_VAULT.attachments[0]));

    await pressButton(/^Export/);
    await pressButton('Export vault');

    expect(screen.getByText('Some attachments were left out')).toBeOnTheScreen();
    expect(screen.getByText('Søren’s kayak')).toBeOnTheScreen();
  });
});

describe('Import an export', () => {
  it('previews the export, then adds its cards', async () => {
    const zipBytes = await exportZip(await launchVault(COMPLETE_VAULT));
    const { fakes } = await openSettings(createVaultDevice({ cards: [SHOES] }, { plan: 'free' }));
    fakes.zipPicker.queuedFiles.push(zipBytes);

    await pressButton('Import an export');
    await pressButton('Import 1 card');
    await openTab('Vault');

    expect(await screen.findByText('Søren’s kayak')).toBeOnTheScreen();
  });

  it('explains that a file is damaged', async () => {
    const { fakes } = await openSettings(createVaultDevice({}));
    fakes.zipPicker.queuedFiles.push(strToU8('PK'));

    await pressButton('Import an export');

    expect(screen.getByText('The file is damaged or incomplete.')).toBeOnTheScreen();
  });
});
