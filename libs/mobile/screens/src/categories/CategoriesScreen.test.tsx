import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { buildCard } from '../../../../../test/builders';
import {
  enterText,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../../../../test/renderApp';

async function openCategoriesWithWorkCard() {
  const app = await renderApp({
    cards: [buildCard({ title: 'Door badge', categoryId: 'work' })],
    seedRows: ({ categoryRepository }) =>
      categoryRepository.upsertCategory({
        id: 'work',
        name: 'Work',
        icon: 'briefcase',
        builtIn: false,
      }),
  });
  await openTab('Settings');
  await pressButton('Categories');
  return app;
}

async function submitName(name) {
  await enterText('Category name', name);
  await pressButton('Save category');
}

it('adds a category', async () => {
  await openCategoriesWithWorkCard();

  await pressButton('New category');
  await submitName(' Garden ');

  expect(screen.getByRole('button', { name: 'Edit Garden' })).toBeOnTheScreen();
});

it('refuses the name of another category', async () => {
  await openCategoriesWithWorkCard();

  await pressButton('New category');
  await submitName('HOME');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a category with this name');
});

it('keeps a new name after a relaunch', async () => {
  const app = await openCategoriesWithWorkCard();

  await pressButton('Edit Work');
  await submitName('Office');
  await relaunchApp(app);

  expect(screen.getByRole('radio', { name: 'Office' })).toBeOnTheScreen();
});

it('moves the cards of a removed category to Other', async () => {
  const app = await openCategoriesWithWorkCard();

  await pressButton('Remove Work');
  await pressButton('Remove category');
  await relaunchApp(app);

  expect(screen.getByRole('radio', { name: 'Other' })).toBeOnTheScreen();
});

it('closes the keyboard first on a tap outside the form', async () => {
  await openCategoriesWithWorkCard();
  await pressButton('New category');
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Close sheet');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Category name')).toBeOnTheScreen();
});
