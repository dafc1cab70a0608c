import type { ViewerPage } from '@holdall/features';
import { AppText, IconAction, MAX_BAR_FONT_SCALE, SPACING, useAnnouncement } from '@holdall/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { ZoomProps } from './ZoomableImage';

interface PagerProps {
  pages: ViewerPage[];
  index: number;
  positionLabel: string;
  renderPage: (page: ViewerPage, zoomProps: ZoomProps) => ReactElement;
  onIndexChange: (index: number) => void;
}

/** Pages by swipe or by button. Only the current page and its neighbours have content. */
export function Pager({
  pages,
  index,
  positionLabel,
  renderPage,
  onIndexChange,
}: PagerProps): ReactElement {
  const listRef = useRef<FlatList<ViewerPage>>(null);
  // The frame is an estimate until the first layout.
  const [{ width, height }, setLayout] = useState(useSafeAreaFrame());
  const [isZoomed, setIsZoomed] = useState(false);
  const size = { width, height };
  useAnnouncement(positionLabel);

  function showPage(targetIndex: number): void {
    setIsZoomed(false);
    onIndexChange(targetIndex);
    listRef.current?.scrollToIndex({ index: targetIndex, animated: false });
  }

  function followScroll(offset: number, viewportWidth: number): void {
    const visibleIndex = Math.round(offset / width);
    // A resize also scrolls the list, with an offset that belongs to another page width.
    if (Math.abs(viewportWidth - width) < 1 && pages[visibleIndex]) {
      onIndexChange(visibleIndex);
    }
  }

  return (
    <>
      <View style={styles.viewport} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        <FlatList
          key={width}
          ref={listRef}
          tabIndex={0}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          data={pages}
          initialScrollIndex={index}
          keyExtractor={(page) => `${page.attachment.id}/${page.pageIndex}`}
          getItemLayout={(_pages, itemIndex) => ({
            index: itemIndex,
            length: width,
            offset: width * itemIndex,
          })}
          renderItem={({ item, index: itemIndex }) => (
            <View aria-hidden={itemIndex !== index} style={size}>
              {Math.abs(itemIndex - index) <= 1 &&
                renderPage(item, {
                  size,
                  isZoomed: isZoomed && itemIndex === index,
                  onZoomChange: setIsZoomed,
                })}
            </View>
          )}
          onScroll={({ nativeEvent }) =>
            followScroll(nativeEvent.contentOffset.x, nativeEvent.layoutMeasurement.width)
          }
        />
      </View>
      {pages.length > 1 && (
        <View style={styles.controls}>
          <IconAction
            icon={ChevronLeft}
            label="Previous"
            color="text"
            iconSize={24}
            isDisabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <AppText variant="small" font="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {positionLabel}
          </AppText>
          <IconAction
            icon={ChevronRight}
            label="Next"
            color="text"
            iconSize={24}
            isDisabled={index === pages.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
  },
});
