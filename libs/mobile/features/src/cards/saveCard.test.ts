import { saveCard, selectDrafts, storeDraft } from '@holdall/features';
import { ZodError } from 'zod';
import { buildDraft, buildField, buildKeyDateField } from '../../../../../test/builders';
import { listStoredCards } from '../../../../../test/storedCards';
import { launchStore, relaunchStore } from '../../../../../test/testDevice';

it.each([
  ['an id that is not a UUID', { id: 'boiler' }],
  ['an empty title', { title: '' }],
  ['a title of 121 characters', { title: 'x'.repeat(121) }],
  ['a date as input text', { fields: [buildKeyDateField('29/01/2027')] }],
  ['an amount as input text', { fields: [buildField({ type: 'money', value: '12,5' })] }],
  [
    'a duplicate field key',
    { fields: [buildField({ key: 'model' }), buildField({ key: 'model' })] },
  ],
])('refuses a card with %s', async (_description, overrides) => {
  const app = await launchStore();

  await expect(app.store.dispatch(saveCard(buildDraft(overrides)))).rejects.toThrow(ZodError);

  expect(await listStoredCards(app)).toEqual([]);
});

it('keeps the stored draft of a refused card', async () => {
  const app = await launchStore();
  const draft = buildDraft({ title: '' });
  await app.store.dispatch(storeDraft(draft));

  await Promise.allSettled([app.store.dispatch(saveCard(draft))]);

  const { store } = await relaunchStore(app);
  expect(selectDrafts(store.getState())).toEqual([draft]);
});
