import { screen } from '@testing-library/react-native';
import { completeUpgrade } from '../../../../../test/completeUpgrade';
import { buildCompletePassport, buildTemplateCard } from '../../../../../test/packBuilders';
import {
  enterText,
  pressButton,
  pressElement,
  renderApp,
  runAndSettle,
} from '../../../../../test/renderApp';

async function renderPack(name: RegExp, options = {}) {
  const app = await renderApp({ cards: [buildCompletePassport()], ...options });
  await pressButton('Packs');
  await pressButton(name);
  return app;
}

async function renderCompleteness(cards) {
  await renderApp({ cards });
  await pressButton(/Completeness/);
}

describe('the pack limit', () => {
  it('opens the second pack on the free plan', async () => {
    await renderPack(/^Home & appliances/);

    expect(screen.getByRole('button', { name: 'Add: Boiler' })).toBeOnTheScreen();
  });

  it('opens Upgrade for the third pack', async () => {
    await renderPack(/Sizes/);

    expect(screen.getByText(/^The free plan has 2 guided packs/)).toBeOnTheScreen();
  });

  it('opens the third pack after the purchase', async () => {
    await renderPack(/Sizes/);

    await completeUpgrade();

    expect(screen.getByRole('button', { name: 'Add: Shoe size' })).toBeOnTheScreen();
  });

  it('locks an open pack after a refund', async () => {
    const { fakes } = await renderPack(/Sizes/, { plan: 'plus' });

    await runAndSettle(() => fakes.billing.setPurchaseState('none'));

    expect(screen.getByText('This pack is part of Plus')).toBeOnTheScreen();
  });
});

describe('a checklist', () => {
  it('ticks the item that has a card', async () => {
    await renderPack(/^Travel documents/);

    expect(screen.getByLabelText(/: saved$/)).toHaveAccessibleName('Passport: saved');
  });

  it('opens a blank card of the same template on Add another', async () => {
    await renderPack(/^Travel documents/);

    await pressButton('Add another: Passport');

    expect(screen.getByLabelText('Passport number')).toHaveDisplayValue('');
  });

  it('removes an item from the total on Not for me', async () => {
    await renderPack(/^Travel documents/);

    await pressButton('Not for me: Packing list');

    expect(screen.getByText('1 of 3 saved')).toBeOnTheScreen();
  });

  it.each(['Undo', 'Bring back: Packing list'])(
    'counts a dismissed item again on %s',
    async (label) => {
      await renderPack(/^Travel documents/);
      await pressButton('Not for me: Packing list');

      await pressButton(label);

      expect(screen.getByText('1 of 4 saved')).toBeOnTheScreen();
    },
  );

  it('adds its suggestions to the Vault', async () => {
    await renderPack(/^Home & appliances/);

    await pressElement('switch', 'Suggest on the Vault');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Boiler/ })).toBeOnTheScreen();
  });
});

describe('Completeness', () => {
  it('opens the editor prefilled for a missing item', async () => {
    await renderCompleteness([buildCompletePassport()]);

    await pressButton(/^Travel insurance/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Travel insurance');
  });

  it('updates after a missing field is filled', async () => {
    await renderCompleteness([buildTemplateCard('passport', { expiryDate: '2031-03-01' })]);

    await pressButton(/Missing: passport number/);
    await enterText('Passport number', 'X4821907K');
    await pressButton('Save');

    expect(screen.getByRole('progressbar', { name: 'Overall' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('lists an incomplete card outside every pack', async () => {
    await renderCompleteness([buildTemplateCard('receipt')]);

    expect(screen.getByText('Missing: shop, purchase date')).toBeOnTheScreen();
  });

  it('reaches 100% when the rest of a locked pack is dismissed', async () => {
    await renderCompleteness([buildTemplateCard('shoeSize', { size: 'EU 42' })]);

    await pressButton('Not for me: the rest of Sizes');

    expect(screen.getByRole('progressbar', { name: 'Overall' })).toHaveAccessibilityValue({
      now: 100,
    });
  });
});
