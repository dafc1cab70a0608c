import { deleteAllData, deleteCard, saveCard } from '@holdall/features';
import { buildCard, buildDraft, buildKeyDateField } from '../../../../../test/builders';
import { flushPromises, launchStore } from '../../../../../test/testDevice';

const PASSPORT = buildCard({ title: 'Passport', fields: [buildKeyDateField('2027-01-29')] });

it('writes an edited date', async () => {
  const { store, fakes } = await launchStore({ cards: [PASSPORT] });

  await store.dispatch(
    saveCard(buildDraft({ id: PASSPORT.id, fields: [buildKeyDateField('2037-01-29')] })),
  );
  await flushPromises();

  expect(fakes.homeWidget.snapshot.rows).toMatchObject([{ date: '2037-01-29' }]);
});

it('removes the row of a deleted card', async () => {
  const { store, fakes } = await launchStore({ cards: [PASSPORT] });

  await store.dispatch(deleteCard(PASSPORT.id));
  await flushPromises();

  expect(fakes.homeWidget.snapshot.rows).toEqual([]);
});

it('is empty after Delete all data', async () => {
  const { store, fakes } = await launchStore({ cards: [PASSPORT] });

  await store.dispatch(deleteAllData());
  await flushPromises();

  expect(fakes.homeWidget.snapshot.rows).toEqual([]);
});

it('does not write again for a change that the widget does not show', async () => {
  const { store, fakes } = await launchStore({ cards: [PASSPORT] });

  await store.dispatch(saveCard(buildDraft()));
  await flushPromises();

  expect(fakes.homeWidget.writeCount).toBe(1);
});

it('retries a failed write on foreground', async () => {
  const { fakes } = await launchStore({ cards: [PASSPORT], outcomes: { widget: 'failed' } });
  fakes.outcomes.setOutcome('widget', 'working');

  fakes.appLifecycle.setState('background');
  fakes.appLifecycle.setState('active');
  await flushPromises();

  expect(fakes.homeWidget.snapshot.rows).toMatchObject([{ title: 'Passport' }]);
});
