import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { completeUpgrade } from '../../../../../test/completeUpgrade';
import { pressButton, pressElement, renderApp, runAndSettle } from '../../../../../test/renderApp';

async function renderPackChoice() {
  const app = await renderApp({ isFreshInstall: true });
  await pressButton('Skip');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('advances one panel on Continue', async () => {
  await renderApp({ isFreshInstall: true });

  await pressButton('Continue');

  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

it('returns one panel on Android’s Back', async () => {
  await renderApp({ isFreshInstall: true });
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Continue');
  const [, handleBackPress] = addListener.mock.lastCall;

  await runAndSettle(handleBackPress);

  expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
});

it('keeps the picked packs after a return to the introduction', async () => {
  await renderPackChoice();
  await pressElement('checkbox', /^Travel documents/);

  await pressButton('Back');
  await pressButton('Skip');

  expect(screen.getByRole('checkbox', { name: /^Travel documents/ })).toBeChecked();
});

it('shows the next cards of a picked pack on the Vault', async () => {
  await renderPackChoice();

  await pressElement('checkbox', /^Travel documents/);
  await pressButton('Start with 1 pack');

  expect(screen.getByRole('button', { name: /^Travel insurance/ })).toBeOnTheScreen();
});

it('unpicks a pack on a second tap', async () => {
  await renderPackChoice();
  await pressElement('checkbox', /^Travel documents/);

  await pressElement('checkbox', /^Travel documents/);

  expect(screen.getByRole('button', { name: 'Start without a pack' })).toBeOnTheScreen();
});

it('picks a locked pack after the purchase', async () => {
  await renderPackChoice();
  await pressElement('checkbox', /^Sizes/);

  await completeUpgrade();

  expect(screen.getByRole('checkbox', { name: /^Sizes/ })).toBeChecked();
});

it('leaves a locked pack unpicked when Upgrade is closed', async () => {
  await renderPackChoice();
  await pressElement('checkbox', /^Sizes/);

  await pressButton('Close');

  expect(screen.getByRole('checkbox', { name: /^Sizes/ })).not.toBeChecked();
});

it('opens Restore before any pack is picked', async () => {
  await renderApp({ isFreshInstall: true });

  await pressButton('Restore my vault');

  expect(screen.getByRole('heading', { name: 'Restore' })).toBeOnTheScreen();
});
