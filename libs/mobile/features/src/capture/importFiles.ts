import {
  classifyError,
  describeImportProblem,
  findFileType,
  findSizeProblem,
  formatCount,
  type Attachment,
  type ImportProblem,
  type IncomingFile,
} from '@holdall/domain';
import type { FileSource, PickedFile } from '@holdall/services';
import { reportFailure } from '../app/actions';
import { runSystemInteraction } from '../app/lifecycle';
import type { AppThunk } from '../store/types';
import { deleteWithPreviews } from './deleteFiles';
import { writeDraftAttachment } from './draftAttachments';
import { loadThumbnail } from './previews';

export interface ImportedFiles {
  attachments: Attachment[];
  /** User-facing messages: one for each file that was refused, or attached with a limitation. */
  notices: string[];
}

export interface ImportProgress {
  fileIndex: number;
  fileCount: number;
}

type ImportProgressListener = (progress: ImportProgress) => void;

interface FileOutcome {
  attachment?: Attachment;
  problem?: ImportProblem;
}

function catchFailure(thunk: AppThunk<FileOutcome>): AppThunk<FileOutcome> {
  return (dispatch) =>
    dispatch(thunk).catch((error) => {
      dispatch(reportFailure('importFile', error));
      return { problem: classifyError(error) === 'diskFull' ? 'diskFull' : 'unreadable' };
    });
}

/** Decodes the content, and rejects when that fails. */
function inspectContent(attachment: Attachment): AppThunk<FileOutcome> {
  return async (dispatch) => {
    const sizeProblem = findSizeProblem(attachment.bytes);
    if (sizeProblem) {
      return { problem: sizeProblem };
    }
    const thumbnail = await dispatch(loadThumbnail(attachment));
    return { attachment, problem: thumbnail.type === 'locked' ? 'locked' : undefined };
  };
}

function importFile(cardId: string, file: PickedFile): AppThunk<FileOutcome> {
  return async (dispatch, _getState, { fileSystem }) => {
    const fileType = findFileType(file.name, file.mimeType);
    if (!fileType) {
      return { problem: 'unsupportedType' };
    }
    const sizeProblem =
      file.reportedByteCount === undefined ? undefined : findSizeProblem(file.reportedByteCount);
    if (sizeProblem) {
      return { problem: sizeProblem };
    }
    const description = { ...fileType, cardId, displayName: file.name || undefined };
    const attachment = await dispatch(writeDraftAttachment(description, file.transferTo));
    const outcome = await dispatch(catchFailure(inspectContent(attachment)));
    if (!outcome.attachment) {
      await deleteWithPreviews(fileSystem, attachment.localPath);
    }
    return outcome;
  };
}

function importFiles(
  cardId: string,
  files: PickedFile[],
  onProgress?: ImportProgressListener,
): AppThunk<ImportedFiles> {
  return async (dispatch) => {
    const result: ImportedFiles = { attachments: [], notices: [] };
    for (const [fileIndex, file] of files.entries()) {
      onProgress?.({ fileIndex, fileCount: files.length });
      const { attachment, problem } = await dispatch(catchFailure(importFile(cardId, file)));
      await file.releaseFile().catch((error) => dispatch(reportFailure('deleteFiles', error)));
      if (attachment) {
        result.attachments.push(attachment);
      }
      if (problem) {
        result.notices.push(describeImportProblem(problem, file.name));
      }
    }
    return result;
  };
}

/** Opens a picker, and turns each chosen file into an attachment of the draft of `cardId`. */
export function pickAttachments(
  cardId: string,
  source: FileSource,
  maxCount: number,
  onProgress?: ImportProgressListener,
): AppThunk<ImportedFiles> {
  return async (dispatch, _getState, { filePicker }) => {
    const files = await dispatch(
      runSystemInteraction(() => filePicker.pickFiles(source, maxCount)),
    );
    if (files.length > maxCount) {
      await Promise.all(files.map((file) => file.releaseFile()));
      return {
        attachments: [],
        notices: [`Choose at most ${formatCount(maxCount, 'file')} at a time.`],
      };
    }
    return dispatch(importFiles(cardId, files, onProgress));
  };
}

/** Turns temporary files into attachments of the draft of `cardId`, and deletes every `path`. */
export function attachIncomingFiles(
  cardId: string,
  files: readonly IncomingFile[],
  onProgress?: ImportProgressListener,
): AppThunk<ImportedFiles> {
  return (dispatch, _getState, { fileSystem }) => {
    const pickedFiles = files.map(({ path, name, mimeType }): PickedFile => ({
      name,
      mimeType,
      reportedByteCount: undefined,
      transferTo: (targetPath) => fileSystem.moveFile(path, targetPath),
      releaseFile: () => fileSystem.deletePath(path),
    }));
    return dispatch(importFiles(cardId, pickedFiles, onProgress));
  };
}
