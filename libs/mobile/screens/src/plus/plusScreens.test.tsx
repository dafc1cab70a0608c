import { screen } from '@testing-library/react-native';
import { buildCards } from '../../../../../test/builders';
import { completeUpgrade } from '../../../../../test/completeUpgrade';
import { openTab, pressButton, renderApp, runAndSettle } from '../../../../../test/renderApp';

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

async function renderUpgrade(outcomes = {}) {
  const app = await renderSettings({ outcomes });
  await pressButton(/^Get Holdall Plus/);
  return app;
}

/** As a purchase on another phone, of which this one has had no event. */
function addUnreportedPurchase({ billing }) {
  billing.removeListeners();
  billing.setPurchaseState('acknowledged');
}

describe('Upgrade', () => {
  it.each([
    ['ios', 'In phone search. Free: 10 cards. Plus: Every card.'],
    ['android', 'In phone search. Free: Up to 10. Plus: All that fit.'],
  ])('describes system search on %s', async (platform, expected) => {
    await renderUpgrade({ platform });

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('disables Buy while the price loads', async () => {
    await renderUpgrade({ store: 'unresponsive' });

    expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
  });

  it('explains an unavailable store', async () => {
    await renderUpgrade({ store: 'unavailable' });

    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
  });

  it('loads the price on Try again', async () => {
    const { fakes } = await renderUpgrade({ store: 'unavailable' });
    fakes.outcomes.setOutcome('store', 'available');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Buy for £14.99' })).toBeEnabled();
  });

  it('clears a failed restore on Try again', async () => {
    const { fakes } = await renderUpgrade({ store: 'unavailable' });
    await pressButton('Restore purchase');
    fakes.outcomes.setOutcome('store', 'available');

    await pressButton('Try again');

    expect(screen.queryByText('Can’t reach the store')).not.toBeOnTheScreen();
  });

  it.each([
    ['purchased', 'Plus is yours'],
    ['pending', 'Purchase pending'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
  ])('reports the outcome %s', async (purchase, expected) => {
    await renderUpgrade({ purchase });

    await pressButton('Buy for £14.99');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('leaves Buy enabled while a purchase is pending', async () => {
    await renderUpgrade({ purchase: 'pending' });

    await pressButton('Buy for £14.99');

    expect(screen.getByRole('button', { name: 'Buy for £14.99' })).toBeEnabled();
  });

  it('shows success when a pending purchase is approved', async () => {
    const { fakes } = await renderUpgrade({ purchase: 'pending' });
    await pressButton('Buy for £14.99');

    await runAndSettle(() => fakes.billing.setPurchaseState('purchased'));

    expect(screen.getByText('Plus is yours')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderUpgrade();

    await pressButton('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('shows success after a restore', async () => {
    const { fakes } = await renderUpgrade();
    addUnreportedPurchase(fakes);

    await pressButton('Restore purchase');

    expect(screen.getByText('Plus is yours')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows free usage', async () => {
    await renderSettings({ cards: buildCards(7) });

    expect(screen.getByText('7 of 25 used')).toBeOnTheScreen();
    expect(screen.getByText('0 of 3 used')).toBeOnTheScreen();
  });

  it('shows Plus after a purchase', async () => {
    await renderUpgrade();

    await completeUpgrade();

    expect(screen.getByText('You have Plus')).toBeOnTheScreen();
  });

  it('restores a purchase', async () => {
    const { fakes } = await renderSettings();
    addUnreportedPurchase(fakes);

    await pressButton('Restore purchase');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });
});
