import { launchStore, relaunchStore } from '../../../../../test/testDevice';
import { selectAppLock, selectIsAppLocked, selectIsAppLockEnabled } from './appLockSlice';
import { setAppLockEnabled, unlockApp } from './appLockThunks';

async function launchLocked() {
  const app = await launchStore();
  await app.store.dispatch(setAppLockEnabled(true));
  app.fakes.outcomes.setOutcome('authentication', 'cancelled');
  return relaunchStore(app);
}

describe('setAppLockEnabled', () => {
  it('requires a device passcode', async () => {
    const { store } = await launchStore({ outcomes: { screenLock: 'none' } });

    expect(await store.dispatch(setAppLockEnabled(true))).toBe('passcodeRequired');
  });

  it('leaves the lock off when the prompt is cancelled', async () => {
    const { store } = await launchStore({ outcomes: { authentication: 'cancelled' } });

    await store.dispatch(setAppLockEnabled(true));

    expect(selectIsAppLockEnabled(store.getState())).toBe(false);
  });

  it('leaves the lock on when the prompt is cancelled', async () => {
    const { store } = await launchLocked();

    await store.dispatch(setAppLockEnabled(false));

    expect(selectIsAppLockEnabled(store.getState())).toBe(true);
  });
});

describe('unlockApp', () => {
  it('unlocks with the passcode after biometrics are removed', async () => {
    const { store, fakes } = await launchLocked();
    fakes.outcomes.setOutcome('screenLock', 'passcode');
    fakes.outcomes.setOutcome('authentication', 'success');

    await store.dispatch(unlockApp());

    expect(selectIsAppLocked(store.getState())).toBe(false);
  });

  it('unlocks after the device passcode is removed', async () => {
    const { store, fakes } = await launchLocked();
    fakes.outcomes.setOutcome('screenLock', 'none');

    await store.dispatch(unlockApp());

    expect(selectIsAppLocked(store.getState())).toBe(false);
  });

  it('locks again once the phone has a new passcode', async () => {
    const app = await launchLocked();
    app.fakes.outcomes.setOutcome('screenLock', 'none');
    await app.store.dispatch(unlockApp());
    app.fakes.outcomes.setOutcome('screenLock', 'passcode');

    const { store } = await relaunchStore(app);

    expect(selectIsAppLocked(store.getState())).toBe(true);
  });

  it('stays locked when the prompt fails', async () => {
    const { store, fakes } = await launchLocked();
    fakes.outcomes.setOutcome('authentication', 'failed');

    await store.dispatch(unlockApp());

    expect(selectAppLock(store.getState()).status).toBe('promptFailed');
  });

  it('shows one prompt for two concurrent calls', async () => {
    const { store, fakes } = await launchLocked();
    fakes.deviceAuthenticator.requestedReasons.length = 0;

    await Promise.all([store.dispatch(unlockApp()), store.dispatch(unlockApp())]);

    expect(fakes.deviceAuthenticator.requestedReasons).toEqual(['Unlock Holdall']);
  });
});
