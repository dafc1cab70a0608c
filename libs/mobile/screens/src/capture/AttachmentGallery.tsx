import { getAttachmentName, type Attachment } from '@holdall/domain';
import { AppText, GUTTER, RADII, SPACING, TitledSection, TouchTarget } from '@holdall/ui';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AttachmentThumbnail } from './AttachmentThumbnail';

const THUMBNAIL_SIZE = { width: 112, height: 140 };

/** A saved card's thumbnails. Each opens the viewer. */
export function AttachmentGallery({
  attachments,
}: {
  attachments: Attachment[];
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (attachments.length === 0) {
    return null;
  }
  return (
    <TitledSection title="Attachments" count={attachments.length}>
      <FlatList
        horizontal
        data={attachments}
        keyExtractor={(attachment) => attachment.id}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: attachment, index }) => (
          <TouchTarget
            aria-label={getAttachmentName(attachment, index)}
            accessibilityHint="Opens the attachment"
            style={styles.item}
            onPress={() =>
              navigation.navigate('AttachmentViewer', { attachments, initialIndex: index })
            }
          >
            <AttachmentThumbnail attachment={attachment} {...THUMBNAIL_SIZE} />
            {attachment.displayName !== undefined && (
              <AppText
                variant="caption"
                color="secondaryText"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.name}
              >
                {attachment.displayName}
              </AppText>
            )}
          </TouchTarget>
        )}
      />
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  item: { width: THUMBNAIL_SIZE.width, borderRadius: RADII.icon },
  name: { paddingVertical: SPACING.xs },
});
