import {
  appendToNotes,
  describeImportProblem,
  formatCount,
  suggestTitleFromFileName,
  type Attachment,
  type CardDraft,
  type IncomingFile,
} from '@holdall/domain';
import {
  attachIncomingFiles,
  pickAttachments,
  readTextAttachment,
  releaseDraftFiles,
  useAppDispatch,
  type ImportedFiles,
  type ImportProgress,
} from '@holdall/features';
import type { FileSource } from '@holdall/services';
import { useShowSnackbar } from '@holdall/ui';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useAsyncAction } from '../common/useAsyncAction';

const MAX_PICKED_FILE_COUNT = 20;

export interface FileImport {
  /** Defined while files are picked, copied and checked. */
  progress: ImportProgress | undefined;
  notices: string[];
  dismissNotices: () => void;
  pickFiles: (source: FileSource) => Promise<void>;
  receiveFiles: (files: IncomingFile[]) => Promise<void>;
  /** For files that are in the draft's directory already. */
  addAttachments: (attachments: Attachment[]) => Promise<void>;
}

/** Adds files to the form. The text of a text file also goes into notes. */
export function useFileImport(form: UseFormReturn<CardDraft>, cardId: string): FileImport {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const [progress, setProgress] = useState<ImportProgress>();
  const [notices, setNotices] = useState<string[]>([]);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      void dispatch(releaseDraftFiles(cardId));
    };
  }, [cardId, dispatch]);

  /** Returns a notice for each file whose text did not fit. */
  async function appendTextFiles(attachments: Attachment[]): Promise<string[]> {
    const textNotices: string[] = [];
    for (const attachment of attachments.filter(({ kind }) => kind === 'text')) {
      const text = await dispatch(readTextAttachment(attachment));
      const { notes, problem } = appendToNotes(form.getValues('notes'), text);
      form.setValue('notes', notes, { shouldDirty: true });
      if (problem) {
        textNotices.push(describeImportProblem(problem, attachment.displayName));
      }
    }
    return textNotices;
  }

  function addToForm(attachments: Attachment[]): void {
    form.setValue('attachments', [...form.getValues('attachments'), ...attachments], {
      shouldDirty: true,
    });
    const title = suggestTitleFromFileName(attachments[0]?.displayName ?? '');
    if (title !== '' && form.getValues('title').trim() === '') {
      form.setValue('title', title, { shouldDirty: true, shouldValidate: true });
    }
  }

  const [runImport] = useAsyncAction(
    { operation: 'importFile', failureMessage: 'The import didn’t finish.' },
    async (importFiles: () => Promise<ImportedFiles>) => {
      const { attachments, notices: fileNotices } = await importFiles().finally(() =>
        setProgress(undefined),
      );
      if (!isMountedRef.current) {
        await dispatch(releaseDraftFiles(cardId));
        return;
      }
      addToForm(attachments);
      const allNotices = [...fileNotices, ...(await appendTextFiles(attachments))];
      setNotices(allNotices);
      if (attachments.length > 0 && allNotices.length === 0) {
        showSnackbar({ message: `${formatCount(attachments.length, 'attachment')} added` });
      }
    },
  );

  return {
    progress,
    notices,
    dismissNotices: () => setNotices([]),
    pickFiles: (source) =>
      runImport(() => {
        // The photo picker closes before it has downloaded and converted its files.
        setProgress({ fileIndex: 0, fileCount: 1 });
        return dispatch(pickAttachments(cardId, source, MAX_PICKED_FILE_COUNT, setProgress));
      }),
    receiveFiles: (files) =>
      runImport(() => dispatch(attachIncomingFiles(cardId, files, setProgress))),
    addAttachments: (attachments) => runImport(async () => ({ attachments, notices: [] })),
  };
}
