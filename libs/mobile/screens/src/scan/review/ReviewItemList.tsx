import {
  confirmReviewField,
  findCorrespondingField,
  formatReviewLabel,
  toggleReviewItem,
  type CardSummary,
  type ReviewItem,
  type ScanReview,
} from '@holdall/domain';
import type { Scan } from '@holdall/features';
import { ActionButton, AlertBanner, ChipGroup, ListGroup, SPACING } from '@holdall/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReviewItemRow } from './ReviewItemRow';
import { ValueFormSheet } from './ValueFormSheet';

interface ReviewItemListProps {
  scan: Scan;
  updatedCard: CardSummary | undefined;
  /** Shown between the values and the buttons. */
  children: ReactNode;
  onChange: (review: ScanReview) => void;
}

/** Lists the values that were read, followed by a button for each one that was not. */
export function ReviewItemList({
  scan: { review, pages },
  updatedCard,
  children,
  onChange,
}: ReviewItemListProps): ReactElement {
  const [editedItem, setEditedItem] = useState<ReviewItem>();
  const filledItems = review.items.filter(({ field }) => field.value !== '');
  const emptyItems = review.items.filter(({ field }) => field.value === '');
  return (
    <View style={styles.list}>
      {filledItems.length === 0 ? (
        <AlertBanner message="No details were found. Add them here, or change the kind of document." />
      ) : (
        <ListGroup>
          {filledItems.map((item) => (
            <ReviewItemRow
              key={item.field.key}
              item={item}
              label={formatReviewLabel(review, item)}
              savedField={updatedCard && findCorrespondingField(updatedCard.fields, item.field)}
              onToggle={() => onChange(toggleReviewItem(review, item.field.key))}
              onEdit={() => setEditedItem(item)}
            />
          ))}
        </ListGroup>
      )}
      {children}
      {emptyItems.length > 0 && (
        <ChipGroup>
          {emptyItems.map((item) => (
            <ActionButton
              key={item.field.key}
              label={item.field.label}
              accessibleLabel={`Add ${item.field.label}`}
              icon={Plus}
              variant="secondary"
              isCompact
              onPress={() => setEditedItem(item)}
            />
          ))}
        </ChipGroup>
      )}
      {editedItem && (
        <ValueFormSheet
          item={editedItem}
          pages={pages}
          onConfirm={(field) => {
            setEditedItem(undefined);
            onChange(confirmReviewField(review, field));
          }}
          onDismiss={() => setEditedItem(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
