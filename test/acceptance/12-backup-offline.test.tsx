import { screen } from '@testing-library/react-native';
import { listBackupRecords } from '../backup/backupDevice';
import { openTab, pressButton, renderApp } from '../renderApp';

async function backUpWhileOffline() {
  const app = await renderApp({ plan: 'plus', outcomes: { network: 'offline' } });
  await openTab('Settings');
  await pressButton(/^Back up now/);
  return app;
}

it('shows "Backup unavailable" with its cause', async () => {
  await backUpWhileOffline();

  expect(screen.getByRole('alert', { name: /Backup unavailable/ })).toHaveTextContent(
    /Your phone is offline/,
  );
});

it('writes a failed backup record', async () => {
  const app = await backUpWhileOffline();

  expect(await listBackupRecords(app)).toMatchObject([{ state: 'failed', error: 'offline' }]);
});
