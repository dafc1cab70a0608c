import { selectIsSpeechAvailable, useAppSelector, type ImportProgress } from '@holdall/features';
import {
  AppIcon,
  AppText,
  createThemedStyles,
  GUTTER,
  MAX_BAR_FONT_SCALE,
  ProgressTrack,
  RADII,
  ScreenFooter,
  SPACING,
  TAB_BAR_HEIGHT,
  TouchTarget,
  type IconComponent,
} from '@holdall/ui';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ImportSourceSheet } from '../capture/ImportSourceSheet';
import { DictationBar } from './DictationBar';
import type { InputMethods } from './useInputMethods';

interface ToolbarButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactElement {
  return (
    <TouchTarget style={useStyles().button} onPress={onPress}>
      <AppIcon icon={icon} />
      <AppText
        variant="tabLabel"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

function ImportProgressBar({ fileIndex, fileCount }: ImportProgress): ReactElement {
  const label = fileCount === 1 ? 'Importing…' : `Importing ${fileIndex + 1} of ${fileCount}…`;
  return (
    <View style={useStyles().progress}>
      <AppText variant="small" font="medium">
        {label}
      </AppText>
      <ProgressTrack label={label} percent={((fileIndex + 0.5) / fileCount) * 100} />
    </View>
  );
}

function ToolbarContent({ methods }: { methods: InputMethods }): ReactElement {
  const styles = useStyles();
  const isSpeechAvailable = useAppSelector(selectIsSpeechAvailable);
  const { dictation, fileImport } = methods;
  if (dictation.status) {
    return <DictationBar {...dictation.status} onStop={dictation.stopDictation} />;
  }
  if (fileImport.progress) {
    return <ImportProgressBar {...fileImport.progress} />;
  }
  return (
    <View role="toolbar" aria-label="Input methods" style={styles.buttons}>
      <ToolbarButton icon={Keyboard} label="Type" onPress={methods.openKeyboard} />
      {isSpeechAvailable && <ToolbarButton icon={Mic} label="Voice" onPress={methods.startVoice} />}
      <ToolbarButton icon={ScanText} label="Scan text" onPress={methods.openScanText} />
      <ToolbarButton
        icon={FileUp}
        label="Import"
        onPress={() => methods.setIsImportSheetOpen(true)}
      />
      <ToolbarButton icon={Images} label="Batch" onPress={methods.openBatchCapture} />
    </View>
  );
}

/** The editor's input methods. It stays above the keyboard. */
export function InputToolbar({ methods }: { methods: InputMethods }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    // The surface continues through the bottom inset.
    <ScreenFooter style={[styles.toolbar, { marginBottom: -bottom, paddingBottom: bottom }]}>
      <ToolbarContent methods={methods} />
      {methods.isImportSheetOpen && (
        <ImportSourceSheet
          onSelect={(source) => {
            methods.setIsImportSheetOpen(false);
            void methods.fileImport.pickFiles(source);
          }}
          onDismiss={() => methods.setIsImportSheetOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    paddingHorizontal: 0,
    paddingTop: 0,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TAB_BAR_HEIGHT,
    borderRadius: RADII.group,
  },
  progress: {
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TAB_BAR_HEIGHT,
    paddingHorizontal: GUTTER,
  },
}));
