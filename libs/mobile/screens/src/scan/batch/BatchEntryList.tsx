import { AppText, ListGroup, ProgressTrack, ScreenScrollView, SPACING } from '@holdall/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BatchEntryRow } from './BatchEntryRow';
import type { BatchEntry } from './useBatchScans';

interface BatchEntryListProps {
  entries: BatchEntry[];
  totalCount: number;
  isDisabled: boolean;
  onChangeStatus: (entryIndex: number, status: BatchEntry['status']) => void;
  onOpen: (entryIndex: number) => void;
}

export function BatchEntryList({
  entries,
  totalCount,
  isDisabled,
  onChangeStatus,
  onOpen,
}: BatchEntryListProps): ReactElement {
  const isReading = entries.length < totalCount;
  return (
    <ScreenScrollView contentStyle={styles.content}>
      <AppText variant="small" color="secondaryText">
        {isReading
          ? `Reading photo ${entries.length + 1} of ${totalCount}…`
          : 'Each ticked photo becomes a card. Open one to check its details.'}
      </AppText>
      {isReading && (
        <ProgressTrack
          label="Photos read"
          percent={Math.round((100 * entries.length) / totalCount)}
        />
      )}
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry, index) => (
            <BatchEntryRow
              key={entry.scan.attachment.id}
              entry={entry}
              isDisabled={isDisabled}
              onToggle={() =>
                onChangeStatus(index, entry.status === 'included' ? 'excluded' : 'included')
              }
              onOpen={() => onOpen(index)}
            />
          ))}
        </ListGroup>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.lg } });
