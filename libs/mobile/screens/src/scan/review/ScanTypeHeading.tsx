import { SCAN_TYPE_IDS, SCAN_TYPES, type ScanReview, type ScanTypeId } from '@holdall/domain';
import { ActionButton, ListGroup, ModalSheet, RadioItem, SectionHeading } from '@holdall/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScanTypeIcon } from './ScanTypeIcon';

interface ScanTypeHeadingProps {
  review: ScanReview;
  onSelect: (typeId: ScanTypeId) => void;
}

export function ScanTypeHeading({ review, onSelect }: ScanTypeHeadingProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, name, indefiniteName } = SCAN_TYPES[review.typeId];
  const isDetected = !review.isTypeSetByUser && kind !== 'unknown';

  function selectType(typeId: ScanTypeId): void {
    setIsSheetOpen(false);
    if (typeId !== review.typeId) {
      onSelect(typeId);
    }
  }

  return (
    <View style={styles.row}>
      <SectionHeading
        title={isDetected ? `Looks like ${indefiniteName}` : name}
        style={styles.heading}
      />
      <ActionButton
        label="Change"
        accessibleLabel="Change the kind of document"
        variant="text"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title="What is this?" onDismiss={() => setIsSheetOpen(false)}>
          <ListGroup>
            {SCAN_TYPE_IDS.map((typeId) => (
              <RadioItem
                key={typeId}
                leading={<ScanTypeIcon typeId={typeId} size={32} />}
                title={SCAN_TYPES[typeId].name}
                isSelected={typeId === review.typeId}
                onPress={() => selectType(typeId)}
              />
            ))}
          </ListGroup>
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
