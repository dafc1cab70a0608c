import type { Attachment } from '@holdall/domain';
import { createThemedStyles, GUTTER, RADII, SPACING } from '@holdall/ui';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AttachmentTile, REMOVE_BUTTON_OFFSET } from '../AttachmentTile';

const THUMBNAIL_SIZE = { width: 64, height: 80 };

interface PhotoStripProps {
  photos: Attachment[];
  onChange: (photos: Attachment[]) => void;
}

/** The photos so far, scrolled to the latest. */
export function PhotoStrip({ photos, onChange }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
    >
      {photos.length === 0 && <View style={styles.placeholder} />}
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.item}>
          <AttachmentTile
            attachment={photo}
            index={index}
            onPress={() =>
              navigation.navigate('AttachmentViewer', { attachments: photos, initialIndex: index })
            }
            onRemove={() => onChange(photos.filter(({ id }) => id !== photo.id))}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  item: { width: THUMBNAIL_SIZE.width + REMOVE_BUTTON_OFFSET },
  placeholder: {
    ...THUMBNAIL_SIZE,
    marginTop: REMOVE_BUTTON_OFFSET,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.icon,
    borderColor: colors.panelTrack,
  },
}));
