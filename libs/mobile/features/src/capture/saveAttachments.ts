import {
  ATTACHMENTS_DIRECTORY,
  getAttachmentPath,
  isDraftFile,
  joinRecognizedTexts,
  type Attachment,
  type CardDraft,
} from '@holdall/domain';
import type { Repositories } from '@holdall/storage';
import type { Dependencies } from '../store/types';
import { resolveLocalPath } from './absolutePaths';

interface AttachmentChanges {
  attachments: Attachment[];
  removedAttachments: Attachment[];
  /** Undefined when the change adds, removes and reorders no text. */
  scannedText?: string;
}

async function copyDraftFile(
  { attachmentRepository, fileSystem }: Dependencies,
  attachment: Attachment,
): Promise<Attachment> {
  const savedAttachment = { ...attachment, localPath: getAttachmentPath(attachment) };
  const targetPath = resolveLocalPath(fileSystem, savedAttachment.localPath);
  // The commit cancels this deletion, so it removes only the copy of a save that failed.
  await attachmentRepository.scheduleFileDeletions([savedAttachment]);
  await fileSystem.createDirectory(resolveLocalPath(fileSystem, ATTACHMENTS_DIRECTORY));
  await fileSystem.deletePath(targetPath);
  await fileSystem.copyFile(resolveLocalPath(fileSystem, attachment.localPath), targetPath);
  return savedAttachment;
}

/**
 * Gives each attachment of `draft` a permanent file, before any row names it. Files are copied and
 * not moved, so that the stored draft stays complete until the commit.
 */
export async function writeAttachmentFiles(
  dependencies: Dependencies,
  draft: CardDraft,
): Promise<Attachment[]> {
  const { attachmentRepository, fileSystem } = dependencies;
  const storedAttachments = await attachmentRepository.listCardAttachments(draft.id);
  const attachments: Attachment[] = [];
  for (const draftAttachment of draft.attachments) {
    const attachment = { ...draftAttachment, cardId: draft.id, pageOrder: attachments.length };
    const storedAttachment = storedAttachments.find(({ id }) => id === attachment.id);
    if (storedAttachment) {
      attachments.push({ ...attachment, localPath: storedAttachment.localPath });
    } else if (isDraftFile(attachment)) {
      attachments.push(await copyDraftFile(dependencies, attachment));
    } else if (await fileSystem.hasPath(resolveLocalPath(fileSystem, attachment.localPath))) {
      // An old draft can name a saved file that a restore has deleted since.
      attachments.push(attachment);
    }
  }
  return attachments;
}

/** Keeps text that was recognised in the background while the draft was open. */
export function planAttachmentChanges(
  storedAttachments: Attachment[],
  nextAttachments: Attachment[],
): AttachmentChanges {
  const storedTexts = new Map(
    storedAttachments.map(({ id, recognizedText }) => [id, recognizedText]),
  );
  const attachments = nextAttachments.map((attachment) => ({
    ...attachment,
    recognizedText: attachment.recognizedText ?? storedTexts.get(attachment.id),
  }));
  const keptIds = new Set(attachments.map(({ id }) => id));
  const scannedText = joinRecognizedTexts(attachments);
  return {
    attachments,
    removedAttachments: storedAttachments.filter(({ id }) => !keptIds.has(id)),
    scannedText: scannedText === joinRecognizedTexts(storedAttachments) ? undefined : scannedText,
  };
}

/** Call it in a transaction, after the rows of the attachments' cards are written. */
export async function writeAttachmentRows(
  { attachmentRepository }: Repositories,
  { attachments, removedAttachments }: AttachmentChanges,
): Promise<void> {
  for (const attachment of removedAttachments) {
    await attachmentRepository.deleteAttachment(attachment.id);
  }
  for (const attachment of attachments) {
    await attachmentRepository.upsertAttachment(attachment);
    if (attachment.recognizedText === undefined) {
      await attachmentRepository.scheduleRecognition(attachment.id);
    }
  }
  await attachmentRepository.scheduleFileDeletions(removedAttachments);
  await attachmentRepository.clearFileDeletions(attachments);
}
