import {
  decodeTextFile,
  MAX_PAGE_DIMENSION,
  MAX_RECOGNIZED_TEXT_LENGTH,
  MAX_THUMBNAIL_DIMENSION,
  type Attachment,
} from '@holdall/domain';
import { createThunkQueue } from '../store/createThunkQueue';
import type { AppThunk } from '../store/types';
import { resolveLocalPath, resolvePreviewDirectory } from './absolutePaths';

export type AttachmentFile = Pick<Attachment, 'kind' | 'localPath'>;
type Thumbnail = { type: 'image'; uri: string } | { type: 'text' | 'locked' };

/** A character takes at most 4 bytes, as CRLF does in UTF-16. The rest covers a byte order mark. */
const MAX_TEXT_READ_BYTES = (MAX_RECOGNIZED_TEXT_LENGTH + 4) * 4;

/** One decoded page can take 26 MB, so renders never overlap. */
const enqueueRender = createThunkQueue();

function renderPreview(
  file: AttachmentFile,
  pageIndex: number,
  maxDimension: number,
): AppThunk<string> {
  return enqueueRender(async (_dispatch, _getState, { fileSystem, imageResizer, pdfReader }) => {
    const directory = resolvePreviewDirectory(fileSystem, file.localPath);
    const previewPath = `${directory}/${pageIndex}-${maxDimension}.jpg`;
    if (await fileSystem.hasPath(previewPath)) {
      return previewPath;
    }
    // An interrupted write must not leave a truncated image at `previewPath`.
    const partialPath = `${directory}/partial.jpg`;
    const path = resolveLocalPath(fileSystem, file.localPath);
    await fileSystem.createDirectory(directory);
    if (file.kind === 'pdf') {
      await pdfReader.renderPage({ path, pageIndex }, partialPath, maxDimension);
    } else {
      await imageResizer.resizeImage(path, partialPath, maxDimension);
    }
    await fileSystem.moveFile(partialPath, previewPath);
    return previewPath;
  });
}

/** Renders a small upright image of a photo or of a PDF's first page. Rejects a damaged file. */
export function loadThumbnail(file: AttachmentFile): AppThunk<Thumbnail> {
  return async (dispatch, _getState, { fileSystem }) => {
    if (file.kind === 'text') {
      return { type: 'text' };
    }
    if ((await dispatch(countAttachmentPages(file))) === 0) {
      return { type: 'locked' };
    }
    const path = await dispatch(renderPreview(file, 0, MAX_THUMBNAIL_DIMENSION));
    return { type: 'image', uri: fileSystem.getFileUri(path) };
  };
}

/** Resolves with the path of an upright JPEG of an image or a PDF page, at reading size. */
export function renderPageImage(file: AttachmentFile, pageIndex: number): AppThunk<string> {
  return renderPreview(file, pageIndex, MAX_PAGE_DIMENSION);
}

/** Resolves with 0 for a locked PDF. */
export function countAttachmentPages({ kind, localPath }: AttachmentFile): AppThunk<number> {
  return async (_dispatch, _getState, { fileSystem, pdfReader }) =>
    kind === 'pdf' ? pdfReader.countPages(resolveLocalPath(fileSystem, localPath)) : 1;
}

/** Reads a text attachment. A result longer than MAX_RECOGNIZED_TEXT_LENGTH may be a prefix. */
export function readTextAttachment({ localPath }: Pick<Attachment, 'localPath'>): AppThunk<string> {
  return async (_dispatch, _getState, { fileSystem }) => {
    const path = resolveLocalPath(fileSystem, localPath);
    const isLarge = (await fileSystem.getFileSize(path)) > MAX_TEXT_READ_BYTES;
    const range = isLarge ? { offset: 0, length: MAX_TEXT_READ_BYTES } : undefined;
    return decodeTextFile(await fileSystem.readBytes(path, range));
  };
}
