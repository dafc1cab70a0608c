import {
  ActionButton,
  AppIcon,
  AppText,
  createThemedStyles,
  GUTTER,
  RADII,
  SPACING,
} from '@holdall/ui';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DictationStatus } from './useDictation';

const VISIBLE_WORD_COUNT = 6;

function getLatestWords(text: string): string {
  const words = text.split(' ');
  return words.length > VISIBLE_WORD_COUNT
    ? `…${words.slice(-VISIBLE_WORD_COUNT).join(' ')}`
    : text;
}

/** Repeats the latest words, because their input may be scrolled out of view. */
export function DictationBar({
  inputLabel,
  partialText,
  onStop,
}: DictationStatus & { onStop: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.microphone}>
        <AppIcon icon={Mic} color="onAccentFill" />
      </View>
      <View style={styles.text}>
        <AppText variant="overline" color="accentText" numberOfLines={2}>
          Listening · {inputLabel}
        </AppText>
        <AppText
          variant="small"
          color={partialText === '' ? 'secondaryText' : 'text'}
          numberOfLines={2}
        >
          {partialText === '' ? 'Speak now' : getLatestWords(partialText)}
        </AppText>
      </View>
      <ActionButton label="Stop" onPress={onStop} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 76,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  microphone: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderWidth: 4,
    borderRadius: RADII.round,
    borderColor: colors.searchHighlight,
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1 },
}));
