import { launchStore, relaunchStore } from '../../../../../test/testDevice';
import { selectPackChoices, setPackItemsDismissed, setPacksSelected } from './packChoices';

it('keeps two concurrent choices after a relaunch', async () => {
  const app = await launchStore();

  await Promise.all([
    app.store.dispatch(setPacksSelected(['home'], true)),
    app.store.dispatch(setPackItemsDismissed(['travel.visa'], true)),
  ]);

  const { store } = await relaunchStore(app);
  expect(selectPackChoices(store.getState())).toEqual({
    selectedPackIds: ['home'],
    dismissedPackItemIds: ['travel.visa'],
  });
});

it('stores a pack that is selected twice once', async () => {
  const { store } = await launchStore();
  await store.dispatch(setPacksSelected(['home'], true));

  await store.dispatch(setPacksSelected(['home'], true));

  expect(selectPackChoices(store.getState()).selectedPackIds).toEqual(['home']);
});

it('deselects only the named pack', async () => {
  const { store } = await launchStore();
  await store.dispatch(setPacksSelected(['travel', 'home'], true));

  await store.dispatch(setPacksSelected(['travel'], false));

  expect(selectPackChoices(store.getState()).selectedPackIds).toEqual(['home']);
});
