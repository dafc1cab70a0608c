import { joinLines, type Attachment } from '@holdall/domain';
import {
  createPhotoAttachment,
  loadCardDetails,
  saveCard,
  selectActiveCards,
  type AppStore,
} from '@holdall/features';
import type { StoreServices } from '@holdall/services';
import { SAMPLE_DOCUMENTS, type SampleName } from '../fakes/capture/sampleDocuments';
import { buildSamplePhotoFile } from '../fakes/capture/sampleFiles';

const SAMPLE_NAMES_BY_TITLE = new Map<string, SampleName[]>([
  ['Maya’s passport', ['passportCover', 'passportStamps']],
  ['Running shoes', ['receipt']],
]);

export async function addSampleAttachments(
  store: AppStore,
  { fileSystem }: StoreServices,
): Promise<void> {
  async function createAttachment(cardId: string, sampleName: SampleName): Promise<Attachment> {
    const photoPath = `${fileSystem.getCacheDirectory()}/${sampleName}.jpg`;
    await fileSystem.writeBytes(photoPath, buildSamplePhotoFile(sampleName).bytes);
    const attachment = await store.dispatch(createPhotoAttachment(cardId, photoPath));
    return { ...attachment, recognizedText: joinLines(SAMPLE_DOCUMENTS[sampleName].lines) };
  }

  for (const { id, title } of selectActiveCards(store.getState())) {
    const sampleNames = SAMPLE_NAMES_BY_TITLE.get(title);
    if (sampleNames) {
      const { card } = await store.dispatch(loadCardDetails(id));
      const attachments = await Promise.all(sampleNames.map((name) => createAttachment(id, name)));
      await store.dispatch(saveCard({ ...card, attachments }));
    }
  }
}
