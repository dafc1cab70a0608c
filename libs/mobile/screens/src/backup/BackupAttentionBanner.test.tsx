import { saveCard } from '@holdall/features';
import { screen } from '@testing-library/react-native';
import { launchBackedUpVault } from '../../../../../test/backup/backupDevice';
import { buildDraft } from '../../../../../test/builders';
import { pressButton, renderOnDevice } from '../../../../../test/renderApp';

async function launchWithFailingDailyBackup(serverMode: string, elapsedDayCount = 2) {
  const app = await launchBackedUpVault({});
  await app.store.dispatch(saveCard(buildDraft()));
  app.clock.advanceDays(elapsedDayCount);
  app.fakes.outcomes.setOutcome('backupServer', serverMode);
  await renderOnDevice(app);
}

it('leads from the Vault to the cause when the session was revoked', async () => {
  await launchWithFailingDailyBackup('unauthorized');

  await pressButton('Review');

  expect(screen.getByText(/Your sign-in is no longer valid/)).toBeOnTheScreen();
});

it('appears for any failure once the last backup is over a week old', async () => {
  await launchWithFailingDailyBackup('unavailable', 8);

  expect(screen.getByText('Your backup needs attention')).toBeOnTheScreen();
});

it('stays hidden for a failure that the next launch retries', async () => {
  await launchWithFailingDailyBackup('unavailable');

  expect(screen.queryByText('Your backup needs attention')).toBeNull();
});
