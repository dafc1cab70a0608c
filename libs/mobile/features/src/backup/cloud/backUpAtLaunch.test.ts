import {
  exportZip,
  launchBackedUpVault,
  launchSecondPhone,
  listBackupRecords,
  listServerBackups,
  restoreFromServer,
} from '../../../../../../test/backup/backupDevice';
import { COMPLETE_VAULT, KAYAK, SHOES } from '../../../../../../test/backup/completeVault';
import { buildDraft } from '../../../../../../test/builders';
import { flushPromises, relaunchStore, type TestStore } from '../../../../../../test/testDevice';
import { purgeCards } from '../../cards/purgeCards';
import { saveCard } from '../../cards/saveCard';
import { deleteCategory } from '../../categories';
import { updateSettings } from '../../settings/settings';
import { setAutomaticBackup } from './backupSetup';
import { selectBackupQuestion } from './backupSlice';
import { backUpNow, cancelBackup } from './runBackup';

let app: TestStore;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  app = await launchBackedUpVault(COMPLETE_VAULT);
});
afterEach(() => jest.useRealTimers());

/** Resolves with the number of backups that the launch uploaded. */
async function countUploadsAtLaunch(elapsedDayCount: number, device = app) {
  const initialCount = listServerBackups(device).length;
  device.clock.advanceDays(elapsedDayCount);
  await flushPromises();
  await relaunchStore(device);
  return listServerBackups(device).length - initialCount;
}

async function attemptBackup(serverMode: string) {
  app.fakes.outcomes.setOutcome('backupServer', serverMode);
  void app.store.dispatch(backUpNow());
  await flushPromises();
  app.fakes.outcomes.setOutcome('backupServer', 'working');
}

describe('the daily backup', () => {
  it.each([
    ['a new card', () => saveCard(buildDraft())],
    ['a purged card', () => purgeCards([SHOES.id])],
    ['a removed category', () => deleteCategory(KAYAK.categoryId)],
    ['a changed setting', () => updateSettings({ defaultLeadDays: 14 })],
  ])('runs after %s', async (_change, createThunk) => {
    await app.store.dispatch(createThunk());

    expect(await countUploadsAtLaunch(1)).toBe(1);
  });

  it('skips a vault that was only exported', async () => {
    await exportZip(app);

    expect(await countUploadsAtLaunch(2)).toBe(0);
  });

  it('skips a vault that was only restored', async () => {
    const newPhone = await launchSecondPhone(app);
    await restoreFromServer(newPhone);

    expect(await countUploadsAtLaunch(2, newPhone)).toBe(0);
  });

  it('runs at most once a day', async () => {
    await app.store.dispatch(saveCard(buildDraft()));

    expect(await countUploadsAtLaunch(0)).toBe(0);
  });

  it('waits for Wi-Fi', async () => {
    await app.store.dispatch(saveCard(buildDraft()));
    app.fakes.outcomes.setOutcome('network', 'other');

    expect(await countUploadsAtLaunch(2)).toBe(0);
  });

  it('obeys its switch', async () => {
    await app.store.dispatch(saveCard(buildDraft()));
    app.store.dispatch(setAutomaticBackup(false));

    expect(await countUploadsAtLaunch(2)).toBe(0);
  });

  it('asks instead of uploading when most cards are gone', async () => {
    await app.store.dispatch(purgeCards([KAYAK.id, SHOES.id]));
    app.clock.advanceDays(2);
    await flushPromises();

    const { store } = await relaunchStore(app);

    expect(selectBackupQuestion(store.getState())).toBe('mostCardsMissing');
    expect(listServerBackups(app)).toHaveLength(1);
  });
});

describe('the retry', () => {
  it('repeats a failed manual backup on any connection', async () => {
    await attemptBackup('unavailable');
    app.fakes.outcomes.setOutcome('network', 'other');

    expect(await countUploadsAtLaunch(0)).toBe(1);
  });

  it('does not repeat a cancelled backup', async () => {
    await attemptBackup('slow');
    await app.store.dispatch(cancelBackup());

    expect(await countUploadsAtLaunch(0)).toBe(0);
  });

  it('marks the record of a killed process as failed, and repeats it', async () => {
    await attemptBackup('slow');

    await relaunchStore(app);

    expect(await listBackupRecords(app)).toMatchObject([
      { state: 'ok' },
      { state: 'failed', error: 'interrupted' },
      { state: 'ok' },
    ]);
  });

  it('never shows the sign-in', async () => {
    await attemptBackup('unauthorized');
    const requestIdToken = jest.spyOn(app.fakes.identityProvider, 'requestIdToken');

    await relaunchStore(app);

    expect(requestIdToken).not.toHaveBeenCalled();
    expect((await listBackupRecords(app))[0].error).toBe('notSignedIn');
  });
});
