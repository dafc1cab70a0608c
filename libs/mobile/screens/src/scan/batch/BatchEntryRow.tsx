import {
  describeKeyDate,
  findPrimaryKeyDate,
  getReviewTitle,
  listReviewedFields,
  SCAN_TYPES,
} from '@holdall/domain';
import { selectDateContext, selectScanPlan, useAppSelector } from '@holdall/features';
import {
  AppText,
  CheckIndicator,
  ListRowLayout,
  RADII,
  SPACING,
  StatusBadge,
  TOUCH_TARGET_SIZE,
  TouchTarget,
  useIsLargeText,
} from '@holdall/ui';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentThumbnail } from '../../capture/AttachmentThumbnail';
import { SCAN_PROBLEM_TEXTS } from '../../capture/ScanProblemSheet';
import { ScanTypeIcon } from '../review/ScanTypeIcon';
import type { BatchEntry } from './useBatchScans';

const THUMBNAIL_SIZE = { width: 48, height: 60 };

interface BatchEntryRowProps {
  entry: BatchEntry;
  isDisabled: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function BatchEntryRow({
  entry: { scan, status },
  isDisabled,
  onToggle,
  onOpen,
}: BatchEntryRowProps): ReactElement {
  const { review } = scan;
  const isLargeText = useIsLargeText();
  const context = useAppSelector(selectDateContext);
  const { updatedCard, reminderOffers } = useAppSelector((state) => selectScanPlan(state, scan));
  const title = updatedCard?.title ?? getReviewTitle(review);
  const titleText = (
    <AppText font="semibold" numberOfLines={2}>
      {title}
    </AppText>
  );
  if (status === 'saved') {
    return (
      <ListRowLayout
        leading={
          !isLargeText && <ScanTypeIcon typeId={review.typeId} size={THUMBNAIL_SIZE.width} />
        }
        trailing={<StatusBadge label="Saved" tone="success" icon={Check} />}
      >
        {titleText}
      </ListRowLayout>
    );
  }

  const keyDate = findPrimaryKeyDate({ fields: listReviewedFields(review) }, context.today);
  const typeName =
    scan.problem && !review.isTypeSetByUser
      ? SCAN_PROBLEM_TEXTS[scan.problem].title
      : SCAN_TYPES[review.typeId].name;
  const checkbox = (
    <TouchTarget
      role="checkbox"
      aria-label={`Save ${title}`}
      aria-checked={status === 'included'}
      isDisabled={isDisabled}
      style={styles.checkbox}
      onPress={onToggle}
    >
      <CheckIndicator isChecked={status === 'included'} />
    </TouchTarget>
  );
  return (
    <ListRowLayout
      accessibilityHint="Opens its details"
      leading={
        !isLargeText && <AttachmentThumbnail attachment={scan.attachment} {...THUMBNAIL_SIZE} />
      }
      action={checkbox}
      isDisabled={isDisabled}
      onPress={onOpen}
    >
      <View style={styles.text}>
        {titleText}
        <AppText variant="caption" color="secondaryText">
          {keyDate ? describeKeyDate(keyDate, context) : typeName}
        </AppText>
        <View style={styles.badges}>
          {review.items.some((item) => item.isIncluded && item.isLowConfidence) && (
            <StatusBadge label="Check" tone="warning" icon={Eye} />
          )}
          {updatedCard && <StatusBadge label="Updates your card" icon={RefreshCw} />}
          {reminderOffers.some((offer) => offer.isAccepted) && (
            <StatusBadge label="Reminder" icon={Bell} />
          )}
        </View>
      </View>
    </ListRowLayout>
  );
}

const styles = StyleSheet.create({
  text: { justifyContent: 'center', minHeight: THUMBNAIL_SIZE.height },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.round,
  },
});
