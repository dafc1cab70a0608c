import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { AppText } from '../content/AppText';
import { createThemedStyles, useAppTheme } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/dimensions';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';

export const INPUT_HEIGHT = 48;
const INPUT_PADDING = 14;
const MAX_VISIBLE_LINE_COUNT = 10;

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  /** The initial height of a `multiline` box, which grows with its text. */
  minLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextBox({
  leading,
  trailing,
  hasError = false,
  minLineCount = 1,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const paddingStyle = {
    paddingLeft: leading ? 0 : INPUT_PADDING,
    paddingRight: trailing ? 0 : INPUT_PADDING,
  };
  const minHeight = INPUT_HEIGHT + (minLineCount - 1) * TEXT_STYLES.body.lineHeight;
  return (
    <View style={[styles.box, style]}>
      {leading}
      <View style={styles.inputContainer}>
        {/* An invisible copy of the text gives a multiline input its height. */}
        {inputProps.multiline && (
          <AppText
            aria-hidden
            numberOfLines={MAX_VISIBLE_LINE_COUNT}
            // Android's default for an input, so that both wrap at the same words.
            textBreakStrategy="simple"
            style={[styles.sizer, paddingStyle, { minHeight }]}
          >
            {`${inputProps.value || inputProps.placeholder || ''} `}
          </AppText>
        )}
        <TextInput
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.controlOutline}
          // Android draws the selection opaque; iOS derives the caret and a translucent one from it.
          selectionColor={Platform.OS === 'android' ? colors.searchHighlight : colors.accentText}
          cursorColor={colors.accentText}
          selectionHandleColor={colors.accentText}
          keyboardAppearance={colorScheme}
          autoComplete="off"
          {...inputProps}
          style={[styles.input, paddingStyle, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      {trailing}
      {/* The outline is an overlay, so a change of its width does not move the text. */}
      <View
        style={[
          styles.outline,
          isFocused && styles.focusedOutline,
          hasError && styles.errorOutline,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  inputContainer: { flex: 1 },
  // lineHeight shifts the text of a single-line input on iOS.
  input: {
    minHeight: INPUT_HEIGHT,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    ...StyleSheet.absoluteFill,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: 'top',
  },
  sizer: { paddingVertical: SPACING.md, opacity: 0 },
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlOutline,
  },
  focusedOutline: { borderWidth: 2, borderColor: colors.text },
  errorOutline: { borderWidth: 2, borderColor: colors.danger },
}));
