import {
  getDraftAttachmentPath,
  getDraftDirectory,
  MAX_PAGE_DIMENSION,
  type Attachment,
} from '@holdall/domain';
import type { AppThunk } from '../store/types';
import { resolveLocalPath } from './absolutePaths';

type AttachmentDescription = Pick<Attachment, 'cardId' | 'kind' | 'mime' | 'displayName'>;

/** Has `writeFile` create a file in the draft's directory. saveCard sets the final path and order. */
export function writeDraftAttachment(
  { cardId, kind, mime, displayName }: AttachmentDescription,
  writeFile: (targetPath: string) => Promise<void>,
): AppThunk<Attachment> {
  return async (_dispatch, _getState, { attachmentRepository, clock, createId, fileSystem }) => {
    const id = createId();
    const draftDirectory = getDraftDirectory(cardId);
    const localPath = getDraftAttachmentPath({ id, cardId, mime });
    const path = resolveLocalPath(fileSystem, localPath);
    // The deletion falls due when the draft is saved, discarded, or lost with the process.
    await attachmentRepository.scheduleFileDeletions([{ cardId, localPath: draftDirectory }]);
    await fileSystem.createDirectory(resolveLocalPath(fileSystem, draftDirectory));
    await writeFile(path);
    const bytes = await fileSystem.getFileSize(path);
    const createdAt = clock.getNow().toISOString();
    return { id, cardId, kind, localPath, mime, bytes, pageOrder: 0, createdAt, displayName };
  };
}

/** Stores a camera photo upright, scaled down and without metadata, and deletes `photoPath`. */
export function createPhotoAttachment(cardId: string, photoPath: string): AppThunk<Attachment> {
  return async (dispatch, _getState, { fileSystem, imageResizer }) => {
    try {
      return await dispatch(
        writeDraftAttachment({ cardId, kind: 'image', mime: 'image/jpeg' }, (targetPath) =>
          imageResizer.resizeImage(photoPath, targetPath, MAX_PAGE_DIMENSION),
        ),
      );
    } finally {
      await fileSystem.deletePath(photoPath);
    }
  };
}

/** Copies an attachment into the draft of `cardId`, so that it outlives its present draft. */
export function copyAttachment(attachment: Attachment, cardId: string): AppThunk<Attachment> {
  return (dispatch, _getState, { fileSystem }) =>
    dispatch(
      writeDraftAttachment({ ...attachment, cardId }, (targetPath) =>
        fileSystem.copyFile(resolveLocalPath(fileSystem, attachment.localPath), targetPath),
      ),
    );
}
