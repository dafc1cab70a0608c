import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** The space that stays visible above the focused input, for its label. */
const LABEL_CLEARANCE = 48;

interface SheetScrollViewProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** A sheet's body. The keyboard shrinks it, and iOS then leaves the focused input out of view. */
export function SheetScrollView({ children, contentStyle }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    function scrollToFocusedInput(): void {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
        );
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
