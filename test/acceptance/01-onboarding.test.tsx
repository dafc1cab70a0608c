import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../renderApp';

it('ends onboarding with no packs on an empty Vault with Add and Browse packs', async () => {
  await renderApp({ isFreshInstall: true });

  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start without a pack');

  expect(screen.getByRole('heading', { name: 'Nothing saved yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Browse packs' })).toBeOnTheScreen();
});
