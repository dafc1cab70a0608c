import { StatusBadge } from '@holdall/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

/** Marks a control that leads to Upgrade. */
export function PlusBadge(): ReactElement {
  return <StatusBadge label="Plus" icon={Lock} />;
}
