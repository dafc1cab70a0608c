import {
  isUsableTextLayer,
  joinLines,
  limitRecognizedText,
  MAX_RECOGNIZED_TEXT_LENGTH,
} from '@holdall/domain';
import type { RecognizedImage } from '@holdall/services';
import type { AppThunk } from '../store/types';
import { resolveLocalPath } from './absolutePaths';
import {
  countAttachmentPages,
  readTextAttachment,
  renderPageImage,
  type AttachmentFile,
} from './previews';

/** Recognition takes about a second a page, which bounds the work for one file to minutes. */
const MAX_RECOGNIZED_PAGE_COUNT = 100;

export interface RecognizedPage extends RecognizedImage {
  /** The upright image that the line frames refer to. */
  imageUri: string;
}

/** Recognises an image, or one page of a PDF. */
export function recognizePage(file: AttachmentFile, pageIndex = 0): AppThunk<RecognizedPage> {
  return async (dispatch, _getState, { fileSystem, textRecognizer }) => {
    const imagePath = await dispatch(renderPageImage(file, pageIndex));
    const recognizedImage = await textRecognizer.recognizeText(imagePath);
    return { ...recognizedImage, imageUri: fileSystem.getFileUri(imagePath) };
  };
}

/** Prefers a PDF's own text layer, which is exact and needs no rendering. */
function readPageText(file: AttachmentFile, pageIndex: number): AppThunk<string> {
  return async (dispatch, _getState, { fileSystem, pdfReader }) => {
    const path = resolveLocalPath(fileSystem, file.localPath);
    const textLayer = file.kind === 'pdf' ? await pdfReader.readPageText({ path, pageIndex }) : '';
    if (isUsableTextLayer(textLayer)) {
      return textLayer.trim();
    }
    const { lines } = await dispatch(recognizePage(file, pageIndex));
    return joinLines(lines) || textLayer.trim();
  };
}

/** Returns the searchable text of an attachment of any kind. */
export function extractAttachmentText(file: AttachmentFile): AppThunk<string> {
  return async (dispatch) => {
    if (file.kind === 'text') {
      return limitRecognizedText(await dispatch(readTextAttachment(file)));
    }
    const pageCount = Math.min(
      await dispatch(countAttachmentPages(file)),
      MAX_RECOGNIZED_PAGE_COUNT,
    );
    let text = '';
    for (let index = 0; index < pageCount && text.length < MAX_RECOGNIZED_TEXT_LENGTH; index += 1) {
      text += `${await dispatch(readPageText(file, index))}\n`;
    }
    return limitRecognizedText(text);
  };
}
