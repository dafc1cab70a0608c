import { addSeconds } from 'date-fns/addSeconds';
import {
  flushPromises,
  launchStore,
  relaunchStore,
  type TestStore,
} from '../../../../../test/testDevice';
import { runSystemInteraction } from '../app/lifecycle';
import { selectIsAppLocked, type LockTimeoutMinutes } from './appLockSlice';
import { setAppLockEnabled, setLockTimeout, unlockApp } from './appLockThunks';

/** Later prompts are cancelled, so an app that locks stays locked. */
async function launchWithLock(timeoutMinutes: LockTimeoutMinutes, platform = 'ios') {
  const app = await launchStore({ outcomes: { platform } });
  await app.store.dispatch(setAppLockEnabled(true));
  app.store.dispatch(setLockTimeout(timeoutMinutes));
  app.fakes.outcomes.setOutcome('authentication', 'cancelled');
  return app;
}

async function leaveAndReturn({ fakes, clock }: TestStore, elapsedSeconds: number) {
  fakes.appLifecycle.setState('background');
  clock.setNow(addSeconds(clock.getNow(), elapsedSeconds));
  fakes.appLifecycle.setState('active');
  await flushPromises();
}

function isLocked({ store }: TestStore) {
  return selectIsAppLocked(store.getState());
}

it('never locks by default', async () => {
  const app = await launchStore({ outcomes: { authentication: 'cancelled' } });

  await leaveAndReturn(app, 3_600);

  expect(isLocked(app)).toBe(false);
});

it('starts locked', async () => {
  const app = await relaunchStore(await launchWithLock(15));

  expect(isLocked(app)).toBe(true);
});

it.each([
  [0, 0, true],
  [1, 59, false],
  [1, 60, true],
  [5, 299, false],
  [5, 300, true],
  [15, 899, false],
  [15, 900, true],
] as const)(
  'with a timeout of %i minutes, after %i seconds locked is %s',
  async (timeoutMinutes, elapsedSeconds, expected) => {
    const app = await launchWithLock(timeoutMinutes);

    await leaveAndReturn(app, elapsedSeconds);

    expect(isLocked(app)).toBe(expected);
  },
);

it('locks when the clock was set back', async () => {
  const app = await launchWithLock(15);

  await leaveAndReturn(app, -1);

  expect(isLocked(app)).toBe(true);
});

it('does not restart the timeout at a second background event', async () => {
  const app = await launchWithLock(1);
  app.fakes.appLifecycle.setState('background');
  app.clock.advanceDays(1);

  await leaveAndReturn(app, 0);

  expect(isLocked(app)).toBe(true);
});

it('stays unlocked under an iOS system prompt', async () => {
  const app = await launchWithLock(0);

  app.fakes.appLifecycle.setState('inactive');
  app.fakes.appLifecycle.setState('active');

  expect(isLocked(app)).toBe(false);
});

it('stays unlocked after its own picker on Android', async () => {
  const app = await launchWithLock(0, 'android');

  await app.store.dispatch(runSystemInteraction(() => leaveAndReturn(app, 299)));

  expect(isLocked(app)).toBe(false);
});

it('locks after five minutes in its own picker on Android', async () => {
  const app = await launchWithLock(0, 'android');

  await app.store.dispatch(runSystemInteraction(() => leaveAndReturn(app, 300)));

  expect(isLocked(app)).toBe(true);
});

it('locks when the user leaves with a picker open on iOS', async () => {
  const app = await launchWithLock(0);

  await app.store.dispatch(runSystemInteraction(() => leaveAndReturn(app, 1)));

  expect(isLocked(app)).toBe(true);
});

it('closes the document viewer and share sheet when it locks', async () => {
  const app = await launchWithLock(0);

  await leaveAndReturn(app, 1);

  expect(app.fakes.nativeWindow.dismissalCount).toBe(1);
});

it('hides the document viewer and share sheet in the background', async () => {
  const app = await launchWithLock(5);

  app.fakes.appLifecycle.setState('background');

  expect(app.fakes.nativeWindow.areContentScreensHidden).toBe(true);
});

it('shows the document viewer and share sheet again before the timeout', async () => {
  const app = await launchWithLock(5);

  await leaveAndReturn(app, 299);

  expect(app.fakes.nativeWindow).toMatchObject({
    areContentScreensHidden: false,
    dismissalCount: 0,
  });
});

it('keeps the document viewer and share sheet hidden after the timeout', async () => {
  const app = await launchWithLock(5);

  await leaveAndReturn(app, 300);

  expect(app.fakes.nativeWindow.areContentScreensHidden).toBe(true);
});

it('prompts on return without a tap', async () => {
  const app = await launchWithLock(0);

  await leaveAndReturn(app, 1);

  expect(app.fakes.deviceAuthenticator.requestedReasons).toEqual([
    'Turn on app lock',
    'Unlock Holdall',
  ]);
});

it('does not reopen a cancelled prompt that was an Android activity', async () => {
  const app = await relaunchStore(await launchWithLock(0, 'android'));
  app.fakes.deviceAuthenticator.requestAuthentication = jest.fn(async () => {
    app.fakes.appLifecycle.setState('background');
    return false;
  });

  await app.store.dispatch(unlockApp());
  app.fakes.appLifecycle.setState('active');
  await flushPromises();

  expect(app.fakes.deviceAuthenticator.requestAuthentication).toHaveBeenCalledTimes(1);
});
