import { LIGHT_COLORS } from '@holdall/ui';
import { screen } from '@testing-library/react-native';
import { buildCard, buildSerialField } from '../builders';
import { enterText, openTab, renderApp } from '../renderApp';

const cards = [
  buildCard({ title: 'Dishwasher', fields: [buildSerialField('SN-4471')] }),
  buildCard({ title: 'Oven', fields: [buildSerialField('SN-9044')] }),
  buildCard({ title: 'Snow boots', notes: 'Size 44' }),
];

it('lists only the card whose serial number matches', async () => {
  await renderApp({ cards });
  await openTab('Search');

  await enterText('Search cards', 'sn-44');

  expect(screen.getByHintText('Opens the card')).toHaveTextContent(
    'DishwasherSerial number: SN-4471',
  );
});

it('highlights the matched characters', async () => {
  await renderApp({ cards });
  await openTab('Search');

  await enterText('Search cards', 'sn-44');

  expect(screen.getByText('SN-44')).toHaveStyle({ backgroundColor: LIGHT_COLORS.searchHighlight });
});
