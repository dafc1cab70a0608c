import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StatusBadge } from './StatusBadge';

// The statuses differ by icon and fill as well as by hue.
const STATUS_APPEARANCES = {
  upcoming: { tone: 'neutral' },
  expiringSoon: { tone: 'warning', icon: Clock },
  expired: { tone: 'danger', icon: CircleAlert },
} as const;

interface DateBadgeProps {
  status: keyof typeof STATUS_APPEARANCES;
  label: string;
}

export function DateBadge({ status, label }: DateBadgeProps): ReactElement {
  return <StatusBadge label={label} {...STATUS_APPEARANCES[status]} />;
}
