import { getFileExtension, type Attachment } from '@holdall/domain';
import { reportFailure } from '../app/actions';
import { runSystemInteraction } from '../app/lifecycle';
import { createTemporaryDirectory } from '../app/temporaryFiles';
import type { AppThunk } from '../store/types';
import { resolveLocalPath } from './absolutePaths';
import { countAttachmentPages } from './previews';

export interface ViewerPage {
  type: 'image' | 'text' | 'locked' | 'unreadable';
  attachment: Attachment;
  attachmentIndex: number;
  pageIndex: number;
  pageCount: number;
}

function listAttachmentPages(
  attachment: Attachment,
  attachmentIndex: number,
): AppThunk<ViewerPage[]> {
  return async (dispatch) => {
    const page = { attachment, attachmentIndex, pageIndex: 0, pageCount: 1 };
    const type = attachment.kind === 'text' ? 'text' : 'image';
    try {
      const pageCount = await dispatch(countAttachmentPages(attachment));
      return pageCount === 0
        ? [{ ...page, type: 'locked' }]
        : Array.from({ length: pageCount }, (_, pageIndex) => ({
            ...page,
            type,
            pageIndex,
            pageCount,
          }));
    } catch (error) {
      dispatch(reportFailure('openAttachment', error));
      return [{ ...page, type: 'unreadable' }];
    }
  };
}

/** Lists one page for each image and text file, and every page of each PDF. */
export function listViewerPages(attachments: readonly Attachment[]): AppThunk<ViewerPage[]> {
  return async (dispatch) => {
    const pageLists = await Promise.all(
      attachments.map((attachment, index) => dispatch(listAttachmentPages(attachment, index))),
    );
    return pageLists.flat();
  };
}

/** Hands the system's viewer a temporary copy, so that it cannot change the attachment. */
export function openInSystemViewer({
  localPath,
  mime,
}: Attachment): AppThunk<'opened' | 'noViewer'> {
  return async (dispatch, _getState, dependencies) => {
    const { documentViewer, fileSystem } = dependencies;
    const path = `${await createTemporaryDirectory(dependencies)}/Document.${getFileExtension(mime)}`;
    await fileSystem.copyFile(resolveLocalPath(fileSystem, localPath), path);
    return dispatch(runSystemInteraction(() => documentViewer.openDocument(path, mime)));
  };
}
