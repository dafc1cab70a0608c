import {
  createScanReview,
  joinLines,
  limitRecognizedText,
  stackPageLines,
  type Attachment,
  type RecognizedLine,
  type ScannedPage,
  type ScanReview,
} from '@holdall/domain';
import { reportFailure } from '../app/actions';
import { countAttachmentPages, readTextAttachment } from '../capture/previews';
import { recognizePage } from '../capture/recognizeText';
import type { AppThunk } from '../store/types';
import { selectScanContext } from './scanSelectors';

export type ScanProblem = 'noText' | 'locked' | 'recognitionFailed';

interface DocumentContent {
  /** Empty for a text file. */
  pages: ScannedPage[];
  lines: RecognizedLine[];
  problem?: ScanProblem;
}

/** A document under review. */
export interface Scan extends DocumentContent {
  attachment: Attachment;
  review: ScanReview;
}

const MAX_TEXT_LINE_COUNT = 2_000;

/** A page takes about a second. Details are on the first two, and an invoice's total on the last. */
function listPageIndexes(pageCount: number): number[] {
  return [...new Set([0, Math.min(1, pageCount - 1), pageCount - 1])];
}

function readContent(attachment: Attachment): AppThunk<DocumentContent> {
  return async (dispatch) => {
    if (attachment.kind === 'text') {
      const fileText = await dispatch(readTextAttachment(attachment));
      return {
        pages: [],
        lines: fileText.split('\n', MAX_TEXT_LINE_COUNT).map((text) => ({ text, frame: null })),
      };
    }
    const pageCount = await dispatch(countAttachmentPages(attachment));
    if (pageCount === 0) {
      return { pages: [], lines: [], problem: 'locked' };
    }
    const pages: ScannedPage[] = [];
    for (const pageIndex of listPageIndexes(pageCount)) {
      pages.push(await dispatch(recognizePage(attachment, pageIndex)));
    }
    const lines = stackPageLines(pages);
    return { pages, lines, problem: lines.length === 0 ? 'noText' : undefined };
  };
}

/** Recognises a draft attachment and extracts its details. A failure becomes the scan's `problem`. */
export function readScan(attachment: Attachment): AppThunk<Scan> {
  return async (dispatch, getState) => {
    const content = await dispatch(readContent(attachment)).catch((error): DocumentContent => {
      dispatch(reportFailure('recognizeText', error));
      return { pages: [], lines: [], problem: 'recognitionFailed' };
    });
    // Without recognizedText, the whole file is recognised in the background after the save.
    const isTextComplete = attachment.kind === 'image' && content.problem === undefined;
    const recognizedText = isTextComplete
      ? limitRecognizedText(joinLines(content.lines))
      : undefined;
    return {
      ...content,
      attachment: { ...attachment, recognizedText },
      review: createScanReview(content.lines, selectScanContext(getState())),
    };
  };
}
