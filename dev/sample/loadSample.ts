import {
  createAppStore,
  loadVault,
  prepareTemplateDraft,
  saveCard,
  selectToday,
} from '@holdall/features';
import type { StoreServices } from '@holdall/services';
import { addSampleAttachments } from './sampleAttachments';
import { listHouseholdCards, listLongContentCards } from './sampleCards';
import { addSampleReminders } from './sampleReminders';

/** Saves a sample through the app's own thunks, in a store of its own. */
export async function loadSample(
  services: StoreServices,
  sampleName: 'household' | 'long',
): Promise<void> {
  const store = createAppStore(services);
  await store.dispatch(loadVault());
  const listCards = sampleName === 'household' ? listHouseholdCards : listLongContentCards;
  for (const { templateId, title, values, notes = '' } of listCards(
    selectToday(store.getState()),
  )) {
    const draft = store.dispatch(prepareTemplateDraft(templateId));
    const fields = draft.fields.map((field) => ({ ...field, value: values[field.key] ?? '' }));
    await store.dispatch(saveCard({ ...draft, title, fields, notes }));
  }
  await addSampleAttachments(store, services);
  await addSampleReminders(store, services);
}
