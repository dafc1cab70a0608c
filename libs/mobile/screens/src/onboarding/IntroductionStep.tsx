import {
  ActionButton,
  HeaderAction,
  ScreenFooter,
  ScreenHeader,
  ScreenLayout,
  useAnnouncement,
} from '@holdall/ui';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { IntroductionPanel } from './IntroductionPanel';
import { INTRODUCTION_PANELS } from './introductionPanels';
import { PageIndicator } from './PageIndicator';
import { useAndroidBackHandler } from './useAndroidBackHandler';

const SWIPE_START_DISTANCE = 10;

/** Leaves vertical drags to a panel, which scrolls when its text is large. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE]);
}

export function IntroductionStep({ onFinish }: { onFinish: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const carouselRef = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [panelIndex, setPanelIndex] = useState(0);
  // A carousel item keeps its first size, so the carousel gets explicit dimensions and a key.
  const [size, setSize] = useState<{ width: number; height: number }>();
  useAnnouncement(INTRODUCTION_PANELS[panelIndex]?.title);

  function measureCarousel({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: layout.width, height: layout.height });
  }

  function showPanel(index: number): void {
    setPanelIndex(index);
    carouselRef.current?.scrollTo({ index, animated: true });
  }

  function showNextPanel(): void {
    if (panelIndex === INTRODUCTION_PANELS.length - 1) {
      onFinish();
    } else {
      showPanel(panelIndex + 1);
    }
  }

  useAndroidBackHandler(panelIndex === 0 ? undefined : () => showPanel(panelIndex - 1));

  return (
    <ScreenLayout>
      <ScreenHeader
        variant="collapsing"
        title="Welcome"
        trailing={<HeaderAction label="Skip" onPress={onFinish} />}
      />
      <View style={styles.body} onLayout={measureCarousel}>
        {size && (
          <Carousel
            key={size.width}
            ref={carouselRef}
            defaultIndex={panelIndex}
            data={INTRODUCTION_PANELS}
            loop={false}
            progress={progress}
            style={[styles.carousel, size]}
            renderItem={({ item }) => <IntroductionPanel content={item} width={size.width} />}
            onConfigurePanGesture={configureSwipe}
            onSnapToItem={setPanelIndex}
          />
        )}
      </View>
      <ScreenFooter>
        <PageIndicator
          pageIndex={panelIndex}
          pageCount={INTRODUCTION_PANELS.length}
          progress={progress}
        />
        <ActionButton label="Continue" onPress={showNextPanel} />
        <ActionButton
          label="Restore my vault"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Restore')}
        />
      </ScreenFooter>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 }, carousel: { position: 'absolute' } });
