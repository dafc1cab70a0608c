import { buildCard, buildDraft } from '../../../../../test/builders';
import { launchStore, relaunchStore } from '../../../../../test/testDevice';
import { resetInstallation } from '../app';
import { deleteCard, saveCard } from '../cards';
import { completeOnboarding, selectIsOnboardingComplete } from './onboarding';

it('stays complete after a relaunch', async () => {
  const app = await launchStore({ isFreshInstall: true });
  await app.store.dispatch(completeOnboarding([]));

  const { store } = await relaunchStore(app);

  expect(selectIsOnboardingComplete(store.getState())).toBe(true);
});

it('is complete once a card is saved', async () => {
  const { store } = await launchStore({ isFreshInstall: true });

  await store.dispatch(saveCard(buildDraft()));

  expect(selectIsOnboardingComplete(store.getState())).toBe(true);
});

it('stays complete after the last card is deleted', async () => {
  const card = buildCard();
  const { store } = await launchStore({ isFreshInstall: true, cards: [card] });

  await store.dispatch(deleteCard(card.id));

  expect(selectIsOnboardingComplete(store.getState())).toBe(true);
});

it('is pending again after the installation is reset', async () => {
  const { store } = await launchStore();

  store.dispatch(resetInstallation());

  expect(selectIsOnboardingComplete(store.getState())).toBe(false);
});
