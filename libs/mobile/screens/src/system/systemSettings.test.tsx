import { screen } from '@testing-library/react-native';
import { buildCard, buildCards, buildKeyDateField } from '../../../../../test/builders';
import { openTab, pressButton, pressElement, renderApp } from '../../../../../test/renderApp';
import type { TestDeviceOptions } from '../../../../../test/testDevice';

async function openSettings(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

it('empties system search when its switch is turned off', async () => {
  const { fakes } = await openSettings({ cards: buildCards(2) });

  await pressElement('switch', 'Show in phone search');

  expect(fakes.systemSearch.listEntries()).toEqual([]);
});

it('says how many cards system search holds when that is not all of them', async () => {
  await openSettings({ cards: buildCards(12) });

  expect(screen.getByText(/your latest 10 cards/)).toBeOnTheScreen();
});

it('draws the widget from the user’s own dates', async () => {
  const passport = buildCard({ title: 'Passport', fields: [buildKeyDateField('2027-01-29')] });
  await openSettings({ cards: [passport] });

  await pressButton(/^Widget/);

  expect(
    screen.getByRole('img', { name: 'Your widget today: Passport, Expires 29 Jan' }),
  ).toBeOnTheScreen();
});

it('lists the Siri phrases on iOS', async () => {
  await openSettings();

  await pressButton(/^Shortcuts/);

  expect(screen.getByText('“Save a detail in Holdall”')).toBeOnTheScreen();
});

it('describes the launcher’s menu instead of Siri on Android', async () => {
  await openSettings({ outcomes: { platform: 'android' } });

  await pressButton(/^Shortcuts/);

  expect(screen.getByRole('heading', { name: 'Touch and hold the icon' })).toBeOnTheScreen();
  expect(screen.queryByText(/Siri/)).not.toBeOnTheScreen();
});
