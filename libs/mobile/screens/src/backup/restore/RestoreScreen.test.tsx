import { screen } from '@testing-library/react-native';
import {
  launchBackedUpVault,
  launchSecondPhone,
  listServerBackups,
  listTemporaryFiles,
  RECOVERY_KEY,
} from '../../../../../../test/backup/backupDevice';
import { COMPLETE_VAULT } from '../../../../../../test/backup/completeVault';
import { buildCards } from '../../../../../../test/builders';
import { enterText, openTab, pressButton, renderOnDevice } from '../../../../../../test/renderApp';

async function openRestore(outcomes?: Record<string, string>) {
  const oldPhone = await launchBackedUpVault(COMPLETE_VAULT);
  const app = await renderOnDevice(
    await launchSecondPhone(oldPhone, { cards: buildCards(3) }, { plan: 'free', outcomes }),
  );
  await openTab('Settings');
  await pressButton('Restore');
  await pressButton('Continue with Apple');
  return app;
}

async function unlockLatestBackup(recoveryKey: string) {
  await pressButton(/^Latest backup/);
  await enterText('Recovery key', recoveryKey);
  await pressButton('Unlock backup');
}

it('restores from onboarding, and opens the Vault', async () => {
  const oldPhone = await launchBackedUpVault(COMPLETE_VAULT);
  await renderOnDevice(
    await launchSecondPhone(oldPhone, {}, { plan: 'free', isFreshInstall: true }),
  );

  await pressButton(/^Restore/);
  await pressButton('Continue with Apple');
  await unlockLatestBackup(RECOVERY_KEY.toLowerCase().replaceAll('-', ' '));
  await pressButton('Restore');

  expect(await screen.findByText('Søren’s kayak')).toBeOnTheScreen();
});

it('asks with the date and the card counts before it replaces the vault', async () => {
  await openRestore();

  await unlockLatestBackup(RECOVERY_KEY);

  expect(screen.getByText('Made today, 10:00, with 2 cards and 1 attachment.')).toBeOnTheScreen();
  expect(screen.getByText('It replaces the 3 cards on this phone')).toBeOnTheScreen();
});

it('says that a key is wrong, and keeps it for correction', async () => {
  await openRestore();

  await unlockLatestBackup('0000-1111-2222-3333-4444-5555-6666');

  expect(screen.getByText(/This recovery key doesn’t open this backup/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery key')).toHaveDisplayValue(
    '0000-1111-2222-3333-4444-5555-6666',
  );
});

it('says that a backup is damaged', async () => {
  const app = await openRestore();
  listServerBackups(app)[0].bytes.fill(0, 200, 210);

  await pressButton(/^Latest backup/);

  expect(
    screen.getByText('The file is damaged or incomplete. Your vault is unchanged.'),
  ).toBeOnTheScreen();
});

it('deletes the decrypted files when the user leaves the confirmation', async () => {
  const app = await openRestore();
  await unlockLatestBackup(RECOVERY_KEY);

  await pressButton('Back');

  expect(listTemporaryFiles(app)).toEqual([]);
});

it('finds the backup after a change of account', async () => {
  const { fakes } = await openRestore({ signIn: 'otherOwner' });
  fakes.outcomes.setOutcome('signIn', 'owner');

  await pressButton('Use another account');
  await pressButton('Continue with Apple');

  expect(screen.getByRole('button', { name: /^Latest backup/ })).toBeOnTheScreen();
});
