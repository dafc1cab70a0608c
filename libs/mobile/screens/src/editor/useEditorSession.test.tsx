import { fireEvent, screen } from '@testing-library/react-native';
import { buildCard } from '../../../../../test/builders';
import {
  enterText,
  openTemplate,
  pressButton,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../../../../../test/renderApp';
import { listStoredCards } from '../../../../../test/storedCards';

async function typeNewCard() {
  const app = await renderApp();
  await openTemplate('Other', 'Quick detail');
  await enterText('Title', 'Bin day');
  return app;
}

it('shows the card after saving it', async () => {
  await typeNewCard();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Bin day' })).toBeOnTheScreen();
});

it('leaves no draft after saving', async () => {
  const app = await typeNewCard();

  await pressButton('Save');
  await relaunchApp(app);

  expect(screen.queryByText('Draft')).toBeNull();
});

it('saves one card for a double tap', async () => {
  const app = await typeNewCard();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await listStoredCards(app)).toHaveLength(1);
});

it('asks for a title', async () => {
  await typeNewCard();
  await enterText('Title', ' ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give this card a title');
});

it('shows edited notes on the card', async () => {
  await renderApp({ cards: [buildCard({ title: 'Dishwasher', notes: 'Old notes' })] });
  await pressButton(/^Dishwasher/);
  await pressButton('Edit');

  await enterText('Notes', 'New notes');
  await pressButton('Save');

  expect(screen.getByText('New notes')).toBeOnTheScreen();
});

it('saves a duplicate as a second card', async () => {
  const app = await renderApp({ cards: [buildCard({ title: 'Dishwasher' })] });
  await pressButton(/^Dishwasher/);

  await pressButton('Duplicate');
  await pressButton('Save');

  expect((await listStoredCards(app)).map((card) => card.title).sort()).toEqual([
    'Dishwasher',
    'Dishwasher (copy)',
  ]);
});

it('closes an unchanged form without a question', async () => {
  await renderApp();
  await openTemplate('IDs', 'Passport');

  await pressButton('Cancel');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('keeps the form when the user declines to discard it', async () => {
  await typeNewCard();

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bin day');
});

it('leaves no draft after discarding', async () => {
  const app = await typeNewCard();

  await pressButton('Cancel');
  await pressButton('Discard');
  await relaunchApp(app);

  expect(screen.queryByText('Bin day')).toBeNull();
});

it('offers the draft after the process was killed', async () => {
  const app = await typeNewCard();
  await enterText('Detail', 'Tuesday');
  await runAndSettle(() => app.fakes.appLifecycle.setState('background'));
  // A killed process writes nothing more.
  app.fakes.outcomes.setOutcome('database', 'full');

  await relaunchApp(app);
  await pressButton(/^Bin day/);

  expect(screen.getByLabelText('Detail')).toHaveDisplayValue('Tuesday');
});

it('says that a save failed because the disk is full', async () => {
  const app = await typeNewCard();
  app.fakes.outcomes.setOutcome('database', 'full');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved.*out of space/);
});

it('saves the same form on a retry after a failure', async () => {
  const app = await typeNewCard();
  app.fakes.outcomes.setOutcome('database', 'full');
  await pressButton('Save');

  app.fakes.outcomes.setOutcome('database', 'working');
  await pressButton('Save');

  expect(await listStoredCards(app)).toMatchObject([{ title: 'Bin day' }]);
});
