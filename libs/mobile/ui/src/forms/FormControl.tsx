import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { SPACING } from '../theme/dimensions';
import { useIsLargeText } from '../theme/useIsLargeText';

export interface FormControlProps {
  label: string;
  /** Badges or a menu at the end of the label's line. */
  labelAccessory?: ReactNode;
  error?: string;
  /** Shown while there is no `error`. */
  warning?: string;
  /** Shown while there is neither an `error` nor a `warning`. */
  hint?: string;
  children: ReactNode;
  /** Suggestions below the message. */
  footer?: ReactNode;
}

/** A label above a control, and its message below. */
export function FormControl({
  label,
  labelAccessory,
  error,
  warning,
  hint,
  children,
  footer,
}: FormControlProps): ReactElement {
  const message = error ?? warning;
  const color = error ? 'danger' : 'warningText';
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <View style={styles.control}>
      <View style={[styles.line, isLargeText && styles.wrappingLine]}>
        <AppText variant="small" font="semibold" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory && <View style={styles.line}>{labelAccessory}</View>}
      </View>
      {children}
      {message !== undefined && (
        <View accessible role="alert" style={styles.line}>
          <AppIcon icon={error ? CircleAlert : TriangleAlert} size={14} color={color} />
          <AppText variant="caption" font="medium" color={color} style={styles.text}>
            {message}
          </AppText>
        </View>
      )}
      {message === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrappingLine: { flexWrap: 'wrap' },
  label: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1 },
});
