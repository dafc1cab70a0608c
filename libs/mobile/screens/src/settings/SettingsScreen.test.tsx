import { selectActiveCards } from '@holdall/features';
import { DARK_COLORS } from '@holdall/ui';
import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../../../test/builders';
import { openTab, pressButton, pressElement, renderApp } from '../../../../../test/renderApp';

async function openSettings(outcomes: Record<string, string> = {}) {
  const app = await renderApp({ cards: [buildCard()], outcomes });
  await openTab('Settings');
  return app;
}

describe('app lock', () => {
  it('shows the method and the chosen timeout', async () => {
    await openSettings();
    await pressElement('switch', 'App lock');
    await pressButton(/^Auto-lock/);

    await pressElement('radio', 'After 5 minutes');

    expect(screen.getByText('Face ID, after 5 minutes')).toBeOnTheScreen();
  });

  it('asks for a screen lock when an Android phone has none', async () => {
    await openSettings({ platform: 'android', screenLock: 'none' });

    await pressElement('switch', 'App lock');

    expect(screen.getByRole('heading', { name: 'Set a screen lock first' })).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it('changes the theme', async () => {
    await openSettings();
    await pressButton(/^Appearance/);

    await pressElement('radio', 'Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: DARK_COLORS.text });
  });

  it('changes the colour scheme of native views', async () => {
    const { fakes } = await openSettings();
    await pressButton(/^Appearance/);

    await pressElement('radio', 'Dark');

    expect(fakes.nativeWindow.appearance).toBe('dark');
  });
});

describe('privacy text', () => {
  it.each([
    ['ios', /part of your own iCloud or computer backup/],
    ['android', /aren’t in Android’s cloud backup/],
  ])('describes the device backup of %s', async (platform, expectedText) => {
    await openSettings({ platform });

    await pressButton(/^Your privacy/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('diagnostics', () => {
  it('lists the launch', async () => {
    await openSettings();

    await pressButton(/^Diagnostics/);

    expect(screen.getByText('Holdall opened')).toBeOnTheScreen();
  });

  it('shares the log', async () => {
    const { fakes } = await openSettings();
    await pressButton(/^Diagnostics/);

    await pressButton('Share log');

    expect(fakes.shareSheet.sharedTexts).toEqual([expect.stringMatching(/appLaunched$/)]);
  });

  it('clears the log', async () => {
    await openSettings();
    await pressButton(/^Diagnostics/);

    await pressButton('Clear log');

    expect(screen.getByText('The log is empty')).toBeOnTheScreen();
  });
});

describe('about', () => {
  it('opens the text of a licence', async () => {
    await openSettings();
    await pressButton(/^About/);

    await pressButton(/^Plus Jakarta Sans/);

    expect(screen.getByText(/The Plus Jakarta Sans Project Authors/)).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  it('deletes nothing when cancelled', async () => {
    const { store } = await openSettings();
    await pressButton('Delete all data');

    await pressButton('Cancel');

    expect(selectActiveCards(store.getState())).toHaveLength(1);
  });

  it('deletes the cards after confirmation', async () => {
    const { store } = await openSettings();
    await pressButton('Delete all data');

    await pressButton('Delete everything');

    expect(selectActiveCards(store.getState())).toEqual([]);
  });

  it('returns to onboarding', async () => {
    await openSettings();
    await pressButton('Delete all data');

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Restore my vault' })).toBeOnTheScreen();
  });

  it('says when the deletion fails', async () => {
    const { fakes } = await openSettings();
    await pressButton('Delete all data');
    fakes.outcomes.setOutcome('database', 'unreadable');

    await pressButton('Delete everything');

    expect(screen.getByText('Couldn’t delete everything. Please try again.')).toBeOnTheScreen();
  });
});
