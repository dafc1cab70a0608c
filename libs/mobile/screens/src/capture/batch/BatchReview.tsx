import { formatCount, type Attachment } from '@holdall/domain';
import {
  AppText,
  GUTTER,
  HeaderAction,
  ScreenFooter,
  ScreenHeader,
  ScreenLayout,
  SPACING,
  useDoubleTapGuard,
} from '@holdall/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { AttachmentGrid } from '../AttachmentGrid';

interface BatchReviewProps {
  photos: Attachment[];
  /** The footer's buttons. */
  children: ReactNode;
  onChange: (photos: Attachment[]) => void;
  onBack: () => void;
}

export function BatchReview({
  photos,
  children,
  onChange,
  onBack,
}: BatchReviewProps): ReactElement {
  // The grid scrolls this view while a photo is dragged near its edge.
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  // The footer appears where the camera's Review button was.
  const guardProps = useDoubleTapGuard('review');
  return (
    <ScreenLayout>
      <ScreenHeader
        variant="bar"
        title={formatCount(photos.length, 'photo')}
        leading={<HeaderAction icon={ChevronLeft} label="Back" onPress={onBack} />}
      />
      <Animated.ScrollView ref={scrollableRef} contentContainerStyle={styles.content}>
        <AppText variant="small" color="secondaryText">
          Hold and drag to reorder. Tap for options.
        </AppText>
        <AttachmentGrid attachments={photos} scrollableRef={scrollableRef} onChange={onChange} />
      </Animated.ScrollView>
      <View {...guardProps}>
        <ScreenFooter>{children}</ScreenFooter>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, padding: GUTTER } });
