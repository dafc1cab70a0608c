import type { ReactElement } from 'react';
import { SwitchIndicator } from '../controls/SwitchIndicator';
import { ListItem, type ListItemProps } from './ListItem';

interface SwitchItemProps extends Pick<ListItemProps, 'leading' | 'isDisabled' | 'isCompact'> {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchItem({ isOn, onChange, ...itemProps }: SwitchItemProps): ReactElement {
  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-label={itemProps.title}
      accessibilityHint={itemProps.subtitle}
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
