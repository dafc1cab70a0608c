import { formatInstant, type DiagnosticRecord } from '@holdall/domain';
import { selectDateContext, useAppSelector } from '@holdall/features';
import { CategoryIcon, ListItem, type CategoryIconProps } from '@holdall/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Power from 'lucide-react-native/icons/power';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { capitalizeText } from '../common/capitalizeText';

const EVENT_DESCRIPTIONS = {
  appLaunched: { title: 'Holdall opened', icon: Power },
  appUnlocked: { title: 'Holdall unlocked', icon: LockOpen },
  cardShared: { title: 'A card was shared', icon: Share },
  operationFailed: { title: 'Something didn’t work', icon: TriangleAlert, tint: 'orange' },
  uncaughtError: { title: 'Holdall stopped unexpectedly', icon: CircleAlert, tint: 'red' },
} satisfies Record<DiagnosticRecord['name'], CategoryIconProps & { title: string }>;

export function DiagnosticRow({ record }: { record: DiagnosticRecord }): ReactElement {
  const { title, ...iconProps } = EVENT_DESCRIPTIONS[record.name];
  const timeText = formatInstant(record.time, useAppSelector(selectDateContext));
  const details = [capitalizeText(timeText), record.operation, record.errorCode];
  return (
    <ListItem
      accessible
      leading={<CategoryIcon {...iconProps} />}
      title={title}
      subtitle={details.filter((detail) => detail !== undefined).join(' · ')}
    />
  );
}
