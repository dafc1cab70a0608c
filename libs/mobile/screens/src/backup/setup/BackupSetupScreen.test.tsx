import { deleteCloudBackups } from '@holdall/features';
import { screen } from '@testing-library/react-native';
import {
  createVaultDevice,
  launchBackedUpVault,
  launchSecondPhone,
  listBackupRecords,
  listServerBackups,
  RECOVERY_KEY,
} from '../../../../../../test/backup/backupDevice';
import { COMPLETE_VAULT } from '../../../../../../test/backup/completeVault';
import { enterText, openTab, pressButton, renderOnDevice } from '../../../../../../test/renderApp';
import type { TestDevice } from '../../../../../../test/testDevice';

async function signInOnDevice(device: TestDevice) {
  const app = await renderOnDevice(device);
  await openTab('Settings');
  await pressButton(/^Back up now/);
  await pressButton(/^Continue with/);
  return app;
}

async function signInOnNewPhone() {
  return signInOnDevice(await launchSecondPhone(await launchBackedUpVault(COMPLETE_VAULT)));
}

async function saveAndConfirmKey({ fakes }: TestDevice) {
  await pressButton('Save a copy');
  const savedKey = fakes.shareSheet.sharedTexts[0].split('\n')[1];
  await pressButton('I’ve saved it');
  await enterText('Last four characters', savedKey.slice(-4).toLowerCase());
  await pressButton('Turn on backup');
  return savedKey;
}

it('backs up with the key that the user saved', async () => {
  const app = await signInOnDevice(await createVaultDevice(COMPLETE_VAULT));

  const savedKey = await saveAndConfirmKey(app);

  expect(await app.fakes.keychain.getSecret('recoveryKey')).toBe(savedKey);
  expect(screen.getByText('Last backup today, 10:00')).toBeOnTheScreen();
});

it('uploads nothing until the user shows that they have the key', async () => {
  const app = await signInOnDevice(await createVaultDevice(COMPLETE_VAULT));

  await pressButton('I’ve saved it');
  await enterText('Last four characters', 'UUUU');
  await pressButton('Turn on backup');

  expect(screen.getByText('That isn’t how your recovery key ends')).toBeOnTheScreen();
  expect(listServerBackups(app)).toEqual([]);
});

it('reports and records a cancelled sign-in', async () => {
  const app = await signInOnDevice(
    await createVaultDevice({}, { outcomes: { signIn: 'cancelled' } }),
  );

  expect(screen.getByText('You’re not signed in.')).toBeOnTheScreen();
  expect(await listBackupRecords(app)).toMatchObject([{ state: 'failed', error: 'notSignedIn' }]);
});

it('reuses the key of an earlier set-up', async () => {
  const device = await launchBackedUpVault(COMPLETE_VAULT);
  await device.store.dispatch(deleteCloudBackups());

  const savedKey = await saveAndConfirmKey(await signInOnDevice(device));

  expect(savedKey).toBe(RECOVERY_KEY);
});

describe('on a new phone where a backup exists', () => {
  it('offers Restore, and uploads nothing', async () => {
    const app = await signInOnNewPhone();

    await pressButton('Restore it');

    expect(await screen.findByRole('button', { name: /^Latest backup/ })).toBeOnTheScreen();
    expect(listServerBackups(app)).toHaveLength(1);
  });

  it('backs up with the existing key after confirmation', async () => {
    const app = await signInOnNewPhone();

    await pressButton('Back up this phone instead');
    await pressButton('Back up this phone');
    await enterText('Recovery key', RECOVERY_KEY);
    await pressButton('Unlock backup');

    expect(listServerBackups(app)).toHaveLength(2);
    expect(await app.fakes.keychain.getSecret('recoveryKey')).toBe(RECOVERY_KEY);
  });

  it('makes a new key when the user starts over', async () => {
    const app = await signInOnNewPhone();

    await pressButton('Start over with a new key');
    await pressButton('Make a new key');
    const savedKey = await saveAndConfirmKey(app);

    expect(savedKey).not.toBe(RECOVERY_KEY);
    expect(listServerBackups(app)).toHaveLength(2);
  });
});
