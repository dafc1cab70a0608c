import { getAttachmentName } from '@holdall/domain';
import { readTextAttachment, renderPageImage, type ViewerPage } from '@holdall/features';
import { ActionButton, CardFan, EmptyView, ScreenScrollView, useAppTheme } from '@holdall/ui';
import FileLock from 'lucide-react-native/icons/file-lock';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../common/services';
import { useThunkResult } from '../useThunkResult';
import { TextDocument } from './TextDocument';
import { ZoomableImage, type ZoomProps } from './ZoomableImage';

interface PageContentProps extends ZoomProps {
  page: ViewerPage;
  onOpenOriginal: () => void;
}

export function PageSpinner(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator aria-label="Loading" color={colors.secondaryText} style={styles.spinner} />
  );
}

function UnreadablePage(): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyView
        illustration={<CardFan center={{ icon: ImageOff, tint: 'orange' }} />}
        title="This file can’t be shown"
        message="It may be damaged, or your phone may be out of space. The rest of the card is safe."
      />
    </ScreenScrollView>
  );
}

function ReadablePage({ page, ...zoomProps }: ZoomProps & { page: ViewerPage }): ReactElement {
  const { type, attachment, attachmentIndex, pageIndex } = page;
  const { fileSystem } = useServices();
  const thunk = useMemo(
    () =>
      type === 'text' ? readTextAttachment(attachment) : renderPageImage(attachment, pageIndex),
    [attachment, pageIndex, type],
  );
  const result = useThunkResult(thunk, 'openAttachment');
  if (result.status !== 'ready') {
    return result.status === 'loading' ? <PageSpinner /> : <UnreadablePage />;
  }
  return type === 'text' ? (
    <TextDocument text={result.value} />
  ) : (
    <ZoomableImage
      uri={fileSystem.getFileUri(result.value)}
      label={getAttachmentName(attachment, attachmentIndex)}
      {...zoomProps}
    />
  );
}

export function PageContent({ onOpenOriginal, ...pageProps }: PageContentProps): ReactElement {
  if (pageProps.page.type === 'locked') {
    return (
      <ScreenScrollView>
        <EmptyView
          illustration={<CardFan center={{ icon: FileLock, tint: 'violet' }} />}
          title="This PDF is locked"
          message="Open it in your phone’s viewer to enter its password."
        >
          <ActionButton label="Open PDF" onPress={onOpenOriginal} />
        </EmptyView>
      </ScreenScrollView>
    );
  }
  return pageProps.page.type === 'unreadable' ? (
    <UnreadablePage />
  ) : (
    <ReadablePage {...pageProps} />
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
