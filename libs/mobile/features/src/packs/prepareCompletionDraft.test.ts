import { buildTemplateCard } from '../../../../../test/packBuilders';
import { launchStore } from '../../../../../test/testDevice';
import { prepareCompletionDraft } from './prepareCompletionDraft';

it('focuses the first missing field', async () => {
  const card = buildTemplateCard('boiler', { model: 'Calor 30i' });
  const { store } = await launchStore({ cards: [card] });

  const { focusFieldKey } = await store.dispatch(prepareCompletionDraft(card));

  expect(focusFieldKey).toBe('serialNumber');
});

it('adds back a required field that was removed', async () => {
  const card = buildTemplateCard('shoeSize', {}, { fields: [] });
  const { store } = await launchStore({ cards: [card] });

  const { draft } = await store.dispatch(prepareCompletionDraft(card));

  expect(draft.fields).toMatchObject([{ key: 'size', value: '', required: true }]);
});
