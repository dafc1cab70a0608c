import {
  ActionButton,
  IconAction,
  useAppTheme,
  useIsLargeText,
  type IconComponent,
} from '@holdall/ui';
import type { ReactElement } from 'react';

interface InlineActionProps {
  label: string;
  accessibleLabel?: string;
  /** Replaces `label` with large text, which would leave no room for the content beside it. */
  largeTextIcon: IconComponent;
  isAccented?: boolean;
  onPress: () => void;
}

/** A compact button that shares a row with other content. */
export function InlineAction({
  label,
  accessibleLabel = label,
  largeTextIcon,
  isAccented = false,
  onPress,
}: InlineActionProps): ReactElement {
  const { colors } = useAppTheme();
  return useIsLargeText() ? (
    <IconAction
      icon={largeTextIcon}
      label={accessibleLabel}
      color={isAccented ? 'onAccentFill' : 'text'}
      iconSize={24}
      style={isAccented && { backgroundColor: colors.accentFill }}
      onPress={onPress}
    />
  ) : (
    <ActionButton
      label={label}
      accessibleLabel={accessibleLabel}
      variant={isAccented ? 'accent' : 'text'}
      isCompact
      onPress={onPress}
    />
  );
}
