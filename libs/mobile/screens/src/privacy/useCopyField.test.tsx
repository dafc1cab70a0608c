import { screen } from '@testing-library/react-native';
import { buildCard, buildField, buildSerialField } from '../../../../../test/builders';
import { pressButton, renderApp } from '../../../../../test/renderApp';

async function openCard(platform = 'ios') {
  const card = buildCard({
    fields: [buildField({ value: 'DW-600' }), buildSerialField('SN-4471')],
  });
  const app = await renderApp({ cards: [card], outcomes: { platform } });
  await pressButton(/^Dishwasher/);
  return app;
}

it('copies an ordinary value without an expiry', async () => {
  const { fakes } = await openCard();

  await pressButton(/^Model/);

  expect(fakes.clipboard.content).toEqual({ text: 'DW-600' });
});

it('copies a sensitive value with an expiry of 60 seconds', async () => {
  const { fakes } = await openCard();

  await pressButton(/^Serial number/);

  expect(fakes.clipboard.content).toEqual({ text: 'SN-4471', expirySeconds: 60 });
});

it.each([
  ['ios', 'Serial number copied for 60 seconds'],
  ['android', 'Serial number copied'],
])('on %s confirms with "%s"', async (platform, expectedMessage) => {
  await openCard(platform);

  await pressButton(/^Serial number/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
