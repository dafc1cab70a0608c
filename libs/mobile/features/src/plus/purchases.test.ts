import {
  flushPromises,
  launchStore,
  relaunchStore,
  type TestStore,
} from '../../../../../test/testDevice';
import { selectPlan } from './entitlementSlice';
import { buyPlus, refreshEntitlement, restorePurchase, selectIsPurchasePending } from './purchases';

async function launchWithPendingPurchase() {
  const app = await launchStore({ outcomes: { purchase: 'pending' } });
  await app.store.dispatch(buyPlus());
  return app;
}

/** Buys Plus during a query, which then answers with the ownership from before the purchase. */
async function buyDuringQuery({ store, fakes }: TestStore) {
  let resolveQuery;
  jest
    .spyOn(fakes.billing, 'isPlus')
    .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  const refresh = store.dispatch(refreshEntitlement());
  await store.dispatch(buyPlus());
  resolveQuery({ status: 'notOwned' });
  await refresh;
}

describe('buyPlus', () => {
  it('grants Plus', async () => {
    const { store } = await launchStore();

    await store.dispatch(buyPlus());

    expect(selectPlan(store.getState())).toBe('plus');
  });

  it('acknowledges the purchase', async () => {
    const { store, fakes } = await launchStore();

    await store.dispatch(buyPlus());
    await flushPromises();

    expect(fakes.billing.getPurchaseState()).toBe('acknowledged');
  });

  it.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async (purchase) => {
    const { store } = await launchStore({ outcomes: { purchase } });

    await store.dispatch(buyPlus());

    expect(selectPlan(store.getState())).toBe('free');
  });

  it('grants Plus when the acknowledgement fails', async () => {
    const { store, fakes } = await launchStore();
    jest.spyOn(fakes.billing, 'acknowledgePurchase').mockRejectedValueOnce(new Error('Offline'));

    await store.dispatch(buyPlus());

    expect(selectPlan(store.getState())).toBe('plus');
  });

  it('repeats a failed acknowledgement at the next launch', async () => {
    const app = await launchStore();
    jest
      .spyOn(app.fakes.billing, 'acknowledgePurchase')
      .mockRejectedValueOnce(new Error('Offline'));
    await app.store.dispatch(buyPlus());

    await relaunchStore(app);

    expect(app.fakes.billing.getPurchaseState()).toBe('acknowledged');
  });

  it('is not undone by a late answer to an earlier query', async () => {
    const app = await launchStore();

    await buyDuringQuery(app);

    expect(selectPlan(app.store.getState())).toBe('plus');
  });
});

describe('a pending purchase', () => {
  it('stays pending after an offline relaunch', async () => {
    const app = await launchWithPendingPurchase();
    app.fakes.outcomes.setOutcome('store', 'unavailable');

    const { store } = await relaunchStore(app);

    expect(selectIsPurchasePending(store.getState())).toBe(true);
  });

  it('stays pending after a late answer to an earlier query', async () => {
    const app = await launchStore({ outcomes: { purchase: 'pending' } });

    await buyDuringQuery(app);

    expect(selectIsPurchasePending(app.store.getState())).toBe(true);
  });

  it('completes at the launch after its approval', async () => {
    const app = await launchWithPendingPurchase();
    app.fakes.killProcess();
    app.fakes.billing.setPurchaseState('purchased');

    const { store } = await relaunchStore(app);

    expect(selectPlan(store.getState())).toBe('plus');
  });

  it('ends when the store drops it', async () => {
    const { store, fakes } = await launchWithPendingPurchase();

    fakes.billing.setPurchaseState('none');
    await flushPromises();

    expect(selectIsPurchasePending(store.getState())).toBe(false);
  });
});

describe('an owned purchase', () => {
  it('works after an offline relaunch', async () => {
    const app = await launchStore();
    await app.store.dispatch(buyPlus());
    app.fakes.outcomes.setOutcome('store', 'unavailable');

    const { store } = await relaunchStore(app);

    expect(selectPlan(store.getState())).toBe('plus');
  });

  it('survives a restore that cannot reach the store', async () => {
    const { store } = await launchStore({ plan: 'plus', outcomes: { store: 'unavailable' } });

    await expect(store.dispatch(restorePurchase())).rejects.toThrow();

    expect(selectPlan(store.getState())).toBe('plus');
  });

  it('is revoked on foreground after a refund that sent no event', async () => {
    const { store, fakes } = await launchStore({ plan: 'plus' });
    fakes.appLifecycle.setState('background');
    fakes.billing.removeListeners();
    fakes.billing.setPurchaseState('none');

    fakes.appLifecycle.setState('active');
    await flushPromises();

    expect(selectPlan(store.getState())).toBe('free');
  });
});
