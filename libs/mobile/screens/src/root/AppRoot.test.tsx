import { screen } from '@testing-library/react-native';
import { buildCard, buildField } from '../../../../../test/builders';
import { pressButton, renderApp, renderOnDevice } from '../../../../../test/renderApp';
import { createTestDevice } from '../../../../../test/testDevice';

afterEach(() => jest.restoreAllMocks());

it('asks for an update when the database is newer than the app', async () => {
  const device = await createTestDevice();
  await device.fakes.database.executeSql('PRAGMA user_version = 99');

  await renderOnDevice(device);

  expect(screen.getByRole('heading', { name: 'Update Holdall' })).toBeOnTheScreen();
});

it('shows the cards when a retry opens the database', async () => {
  const device = await createTestDevice({ cards: [buildCard({ title: 'Dishwasher' })] });
  device.fakes.outcomes.setOutcome('database', 'unreadable');
  await renderOnDevice(device);

  device.fakes.outcomes.setOutcome('database', 'working');
  await pressButton('Try again');

  expect(screen.getByText('Dishwasher')).toBeOnTheScreen();
});

it('returns to the Vault from the recovery screen after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const invalidField = buildField({
    type: 'money',
    value: '1.00',
    currency: 'invalid',
    isSensitive: true,
  });
  await renderApp({ cards: [buildCard({ title: 'Dishwasher', fields: [invalidField] })] });
  await pressButton(/^Dishwasher/);

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Vault' })).toBeOnTheScreen();
});
