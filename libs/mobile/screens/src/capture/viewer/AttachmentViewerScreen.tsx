import { getAttachmentName, type Attachment } from '@holdall/domain';
import {
  listViewerPages,
  openInSystemViewer,
  useAppDispatch,
  type ViewerPage,
} from '@holdall/features';
import { IconAction, useShowSnackbar } from '@holdall/ui';
import type { StaticScreenProps } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo, useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import { CloseHeader } from '../CloseHeader';
import { DarkScreen } from '../DarkScreen';
import { useThunkResult } from '../useThunkResult';
import { PageContent, PageSpinner } from './PageContent';
import { Pager } from './Pager';

type AttachmentViewerParams = { attachments: Attachment[]; initialIndex: number };

function describePosition(
  { attachmentIndex, pageIndex, pageCount }: ViewerPage,
  attachmentCount: number,
): string {
  const attachmentPosition = `${attachmentIndex + 1} of ${attachmentCount}`;
  if (pageCount === 1) {
    return attachmentPosition;
  }
  const pagePosition = `Page ${pageIndex + 1} of ${pageCount}`;
  return attachmentCount === 1 ? pagePosition : `${attachmentPosition} · ${pagePosition}`;
}

export function AttachmentViewerScreen({
  route,
}: StaticScreenProps<AttachmentViewerParams>): ReactElement {
  const { attachments, initialIndex } = route.params;
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const pagesThunk = useMemo(() => listViewerPages(attachments), [attachments]);
  const result = useThunkResult(pagesThunk, 'openAttachment');
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const pages = result.status === 'ready' ? result.value : [];
  const index = selectedIndex ?? pages.findIndex((page) => page.attachmentIndex === initialIndex);
  const currentPage = pages[index];

  const [openOriginal] = useAsyncAction(
    { operation: 'openAttachment', failureMessage: 'Couldn’t open the file.' },
    async (attachment: Attachment) => {
      if ((await dispatch(openInSystemViewer(attachment))) === 'noViewer') {
        showSnackbar({ message: 'No app on this phone can open this kind of file.' });
      }
    },
  );

  if (!currentPage) {
    return (
      <DarkScreen>
        <CloseHeader title="Attachments" />
        <PageSpinner />
      </DarkScreen>
    );
  }
  const { attachment, attachmentIndex } = currentPage;
  return (
    <DarkScreen>
      <CloseHeader
        title={getAttachmentName(attachment, attachmentIndex)}
        trailing={
          <IconAction
            icon={ExternalLink}
            label="Open original"
            color="text"
            onPress={() => openOriginal(attachment)}
          />
        }
      />
      <Pager
        pages={pages}
        index={index}
        positionLabel={describePosition(currentPage, attachments.length)}
        renderPage={(page, zoomProps) => (
          <PageContent
            page={page}
            {...zoomProps}
            onOpenOriginal={() => openOriginal(page.attachment)}
          />
        )}
        onIndexChange={setSelectedIndex}
      />
    </DarkScreen>
  );
}
