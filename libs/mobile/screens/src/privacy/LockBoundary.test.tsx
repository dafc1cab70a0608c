import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../../../test/builders';
import {
  enterText,
  openTab,
  openTemplate,
  pressButton,
  pressElement,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../../../../../test/renderApp';
import type { TestStore } from '../../../../../test/testDevice';

const CARD = buildCard({ notes: 'Salt goes on the left' });

async function renderWithAppLock() {
  const app = await renderApp({ cards: [CARD] });
  await openTab('Settings');
  await pressElement('switch', 'App lock');
  await openTab('Vault');
  app.fakes.outcomes.setOutcome('authentication', 'cancelled');
  return app;
}

async function returnAfterTimeout({ fakes, clock }: TestStore) {
  await runAndSettle(() => fakes.appLifecycle.setState('background'));
  await runAndSettle(() => clock.advanceDays(1));
  await runAndSettle(() => fakes.appLifecycle.setState('active'));
}

async function pressUnlock({ fakes }: TestStore) {
  fakes.outcomes.setOutcome('authentication', 'success');
  await pressButton('Unlock with Face ID');
}

function tapNotification({ fakes, clock }: TestStore) {
  const target = { cardId: CARD.id, reminderId: crypto.randomUUID() };
  return runAndSettle(() =>
    fakes.notifier.emitEvent('open', {
      id: 'notification',
      fireAt: clock.getNow().toISOString(),
      payload: { title: CARD.title, body: '', target },
    }),
  );
}

it('shows only the lock screen at launch', async () => {
  await relaunchApp(await renderWithAppLock());

  expect(screen.getByRole('heading')).toHaveTextContent('Holdall is locked');
});

it('hides the vault in the background, before the timeout is known', async () => {
  const { fakes } = await renderWithAppLock();

  await runAndSettle(() => fakes.appLifecycle.setState('background'));

  expect(screen.queryByText('Dishwasher')).toBeNull();
});

it('covers an open sheet', async () => {
  const app = await renderWithAppLock();
  await pressButton(/^Dishwasher/);
  await pressButton('Share');

  await returnAfterTimeout(app);

  expect(screen.getByRole('heading')).toHaveTextContent('Holdall is locked');
});

it('keeps an open draft', async () => {
  const app = await renderWithAppLock();
  await openTemplate('Home', 'Appliance');
  await enterText('Title', 'Tumble dryer');
  await returnAfterTimeout(app);

  await pressUnlock(app);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tumble dryer');
});

it('hides the card of a tapped notification', async () => {
  const app = await relaunchApp(await renderWithAppLock());

  await tapNotification(app);

  expect(screen.queryByText('Salt goes on the left')).toBeNull();
});

it('shows the card of a tapped notification after unlocking', async () => {
  const app = await relaunchApp(await renderWithAppLock());
  await tapNotification(app);

  await pressUnlock(app);

  expect(screen.getByText('Salt goes on the left')).toBeOnTheScreen();
});
