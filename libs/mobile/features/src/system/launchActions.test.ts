import {
  deleteAllData,
  selectActiveCards,
  selectDrafts,
  selectNextLaunchResult,
  setAppLockEnabled,
  setLockTimeout,
  unlockApp,
} from '@holdall/features';
import { buildCards } from '../../../../../test/builders';
import {
  createTestDevice,
  flushPromises,
  launchStore,
  relaunchStore,
  type TestDevice,
  type TestStore,
} from '../../../../../test/testDevice';

function sendDetail({ fakes }: TestDevice, title = 'Shoe size') {
  fakes.launchActionQueue.sendShortcut('detail', { title, detail: 'UK 9' });
  return flushPromises();
}

function listCards({ store }: TestStore) {
  return selectActiveCards(store.getState());
}

async function launchWithAppLock() {
  const app = await launchStore();
  await app.store.dispatch(setAppLockEnabled(true));
  app.store.dispatch(setLockTimeout(0));
  app.fakes.outcomes.setOutcome('authentication', 'cancelled');
  return app;
}

describe('a shortcut', () => {
  it('becomes a card while the app runs', async () => {
    const app = await launchStore();

    await sendDetail(app);

    expect(listCards(app)).toMatchObject([{ title: 'Shoe size', fields: [{ value: 'UK 9' }] }]);
  });

  it('becomes a card at the next launch', async () => {
    const device = await createTestDevice();
    await sendDetail(device);

    const app = await relaunchStore(device);

    expect(listCards(app)).toMatchObject([{ title: 'Shoe size' }]);
  });

  it('counts a warranty from the day of the request', async () => {
    const device = await createTestDevice();
    device.fakes.launchActionQueue.sendShortcut('warranty', { title: 'Kettle', length: '2 years' });
    device.clock.setNow(new Date(2027, 1, 20, 10));

    const app = await relaunchStore(device);

    expect(listCards(app)[0]?.fields.find((field) => field.isKeyDate)?.value).toBe('2029-01-09');
  });

  it('has no effect when it is delivered again', async () => {
    const firstLaunch = await launchStore({ outcomes: { launchActionRemoval: 'failed' } });
    await sendDetail(firstLaunch);

    const app = await relaunchStore(firstLaunch);

    expect(listCards(app)).toHaveLength(1);
    expect(selectNextLaunchResult(app.store.getState())).toBeUndefined();
  });

  it('is retried after a failed save', async () => {
    const firstLaunch = await launchStore();
    firstLaunch.fakes.outcomes.setOutcome('database', 'full');
    await sendDetail(firstLaunch);
    firstLaunch.fakes.outcomes.setOutcome('database', 'working');

    const app = await relaunchStore(firstLaunch);

    expect(listCards(app)).toMatchObject([{ title: 'Shoe size' }]);
  });

  it('waits as a stored draft past the free limit', async () => {
    const firstLaunch = await launchStore({ cards: buildCards(25) });
    await sendDetail(firstLaunch);

    const app = await relaunchStore(firstLaunch);

    expect(listCards(app)).toHaveLength(25);
    expect(selectDrafts(app.store.getState())).toMatchObject([{ title: 'Shoe size' }]);
  });

  it('takes the last free card when it is the earlier of two', async () => {
    const device = await createTestDevice({ cards: buildCards(24) });
    await sendDetail(device, 'Earlier');
    device.clock.setNow(new Date(2027, 0, 9, 11));
    await sendDetail(device, 'Later');

    const { store } = await relaunchStore(device);

    expect(selectDrafts(store.getState())).toMatchObject([{ title: 'Later' }]);
  });

  it.each([
    ['no title', { length: '2 years' }],
    ['a title of 121 characters', { title: 'x'.repeat(121), length: '2 years' }],
    ['an unreadable length', { title: 'Kettle', length: 'lifetime' }],
    ['an end date after 2200', { title: 'Kettle', length: '999 years' }],
  ])('with %s waits as a stored draft', async (_name, parameters) => {
    const app = await launchStore();

    app.fakes.launchActionQueue.sendShortcut('warranty', parameters);
    await flushPromises();

    expect(listCards(app)).toEqual([]);
    expect(selectDrafts(app.store.getState())).toHaveLength(1);
  });
});

describe('the queue', () => {
  it('saves nothing for a link', async () => {
    const app = await launchStore();

    app.fakes.launchActionQueue.sendLink('holdall://new/detail?title=Shoe+size&detail=UK+9');
    await flushPromises();

    expect(listCards(app)).toEqual([]);
    expect(selectDrafts(app.store.getState())).toEqual([]);
  });

  it('drops a link that it cannot read', async () => {
    const { fakes } = await launchStore();

    fakes.launchActionQueue.sendLink('holdall://delete/everything');
    await flushPromises();

    expect(await fakes.launchActionQueue.listActions()).toEqual([]);
  });

  it('waits while the app is locked', async () => {
    const app = await relaunchStore(await launchWithAppLock());

    await sendDetail(app);

    expect(listCards(app)).toEqual([]);
  });

  it('waits when the app locks on its return from the background', async () => {
    const app = await launchWithAppLock();
    app.fakes.appLifecycle.setState('background');
    await sendDetail(app);

    app.fakes.appLifecycle.setState('active');
    await flushPromises();

    expect(listCards(app)).toEqual([]);
  });

  it('continues when the app is unlocked', async () => {
    const app = await relaunchStore(await launchWithAppLock());
    await sendDetail(app);
    app.fakes.outcomes.setOutcome('authentication', 'success');

    await app.store.dispatch(unlockApp());
    await flushPromises();

    expect(listCards(app)).toHaveLength(1);
  });

  it('is emptied by Delete all data', async () => {
    const app = await launchStore();
    app.fakes.outcomes.setOutcome('database', 'full');
    await sendDetail(app);
    app.fakes.outcomes.setOutcome('database', 'working');

    await app.store.dispatch(deleteAllData());
    await flushPromises();

    expect(listCards(await relaunchStore(app))).toEqual([]);
  });
});
