import type { Card } from '@holdall/domain';
import { deleteCard, deleteCategory, saveCard } from '@holdall/features';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCard,
  buildCards,
  buildDraft,
  buildKeyDateField,
  buildSerialField,
} from '../../../../../test/builders';
import { listCardRows } from '../../../../../test/listRows';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runAndSettle,
} from '../../../../../test/renderApp';
import type { TestDeviceOptions } from '../../../../../test/testDevice';

const dishwasher = buildCard({ title: 'Dishwasher', fields: [buildSerialField('SN-4471')] });
const passport = buildCard({
  title: 'Passport',
  categoryId: 'ids',
  fields: [buildKeyDateField('2027-01-29')],
  notes: 'In the drawer beside the dishwasher',
  updatedAt: '2027-01-08T12:00:00.000Z',
});

async function openSearch(cards: Card[] = [dishwasher, passport], options?: TestDeviceOptions) {
  const app = await renderApp({ cards, ...options });
  await openTab('Search');
  return app;
}

function enterQuery(query: string) {
  return enterText('Search cards', query);
}

function getOnlyRow() {
  return screen.getByHintText('Opens the card');
}

describe('before a query', () => {
  it('lists the latest updated card first', async () => {
    await openSearch();

    expect(listCardRows()[0]).toHaveTextContent(/^Passport/);
  });

  it('explains an empty vault', async () => {
    await openSearch([]);

    expect(screen.getByText('Nothing to search yet')).toBeOnTheScreen();
  });

  it('does not search for one character', async () => {
    await openSearch();

    await enterQuery('d');

    expect(screen.getByText('Recently updated')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('open their card', async () => {
    await openSearch();
    await enterQuery('4471');

    await pressButton(/^Dishwasher/);

    expect(screen.getByRole('heading', { name: 'Dishwasher' })).toBeOnTheScreen();
  });

  it('copy the whole value of the matched field', async () => {
    const { fakes } = await openSearch();
    await enterQuery('sn44');

    await pressButton('Copy Serial number of Dishwasher');

    expect(fakes.clipboard.content).toMatchObject({ text: 'SN-4471' });
  });

  it('offer no copy of a field without a value', async () => {
    await openSearch([buildCard({ fields: [buildSerialField('')] })]);

    await enterQuery('serial');

    expect(getOnlyRow()).toHaveTextContent(/Serial number: not filled in/);
    expect(screen.queryByRole('button', { name: /^Copy/ })).toBeNull();
  });

  it('show an edit', async () => {
    const { store } = await openSearch();
    await enterQuery('sn44');

    const draft = buildDraft({ id: dishwasher.id, fields: [buildSerialField('SN-4400')] });
    await runAndSettle(() => store.dispatch(saveCard(draft)));

    expect(getOnlyRow()).toHaveTextContent(/SN-4400/);
  });

  it('lose a deleted card', async () => {
    const { store } = await openSearch();
    await enterQuery('dish');

    await runAndSettle(() => store.dispatch(deleteCard(dishwasher.id)));

    expect(getOnlyRow()).toHaveTextContent(/^Passport/);
  });

  it('continue past the first page at the end of the list', async () => {
    await openSearch(buildCards(60));
    await enterQuery('card');

    await runAndSettle(() => fireEvent(screen.getByText('50+ results'), 'endReached'));

    expect(screen.getByText('60 results')).toBeOnTheScreen();
  });

  it('end when the query is cleared', async () => {
    await openSearch();
    await enterQuery('dish');

    await pressButton('Clear search');

    expect(screen.getByText('Recently updated')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('list cards without a query', async () => {
    await openSearch();

    await pressElement('checkbox', 'Expiring soon');

    expect(getOnlyRow()).toHaveTextContent(/^Passport/);
  });

  it('narrow results to a category', async () => {
    await openSearch();
    await enterQuery('dish');

    await pressButton('Category: All');
    await pressElement('radio', /^IDs/);

    expect(getOnlyRow()).toHaveTextContent(/^Passport/);
  });

  it('can be cleared when they hide every result', async () => {
    await openSearch();
    await enterQuery('sn44');
    await pressElement('checkbox', 'Has date');

    await pressButton('Clear filters');

    expect(getOnlyRow()).toHaveTextContent(/^Dishwasher/);
  });

  it('drop a category that is removed', async () => {
    const { store } = await openSearch([buildCard({ categoryId: 'work' })], {
      seedRows: ({ categoryRepository }) =>
        categoryRepository.upsertCategory({
          id: 'work',
          name: 'Work',
          icon: 'car',
          builtIn: false,
        }),
    });
    await pressButton('Category: All');
    await pressElement('radio', /^Work/);

    await runAndSettle(() => store.dispatch(deleteCategory('work')));

    expect(screen.getByText('Recently updated')).toBeOnTheScreen();
  });
});

it('starts a card titled with a query that has no results', async () => {
  await openSearch();
  await enterQuery(' Bike lock ');

  await pressButton('Create card titled “Bike lock”');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bike lock');
});

it('searches again after a failure', async () => {
  const { fakes } = await openSearch();
  fakes.outcomes.setOutcome('database', 'unreadable');
  await enterQuery('sn44');
  fakes.outcomes.setOutcome('database', 'working');

  await pressButton('Try again');

  expect(getOnlyRow()).toHaveTextContent(/^Dishwasher/);
});
