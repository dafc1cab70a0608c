import { formatCount, type Attachment } from '@holdall/domain';
import { selectScanPlan, useAppStore, type SaveScanResult } from '@holdall/features';
import {
  ConfirmationSheet,
  HeaderAction,
  ScreenHeader,
  ScreenLayout,
  useShowSnackbar,
} from '@holdall/ui';
import {
  StackActions,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../common/useAsyncAction';
import { BackAction } from '../../navigation/BackAction';
import { ReviewBody } from '../review/ReviewBody';
import { ReviewFooter } from '../review/ReviewFooter';
import { useBackInterception } from '../useBackInterception';
import { useSaveScan } from '../useSaveScan';
import { BatchEntryList } from './BatchEntryList';
import { useBatchScans } from './useBatchScans';

function describeResults(results: SaveScanResult[]): string {
  const draftCount = results.filter((result) => result === 'addedToDraft').length;
  const summary = `${formatCount(results.length - draftCount, 'card')} saved`;
  return draftCount === 0 ? summary : `${summary}, ${draftCount} added to your unsaved changes`;
}

/** Batch capture's one card per image. Each attachment belongs to a draft of its own. */
export function BatchScanReviewScreen({
  route,
}: StaticScreenProps<{ attachments: Attachment[] }>): ReactElement {
  const { attachments } = route.params;
  const store = useAppStore();
  const showSnackbar = useShowSnackbar();
  const saveReviewedScan = useSaveScan();
  const { entries, isEdited, updateEntry } = useBatchScans(attachments);
  const [openIndex, setOpenIndex] = useState<number>();
  const [saveFailure, setSaveFailure] = useState<string>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const exitScreen = useBackInterception(handleBack);
  const includedCount = entries.filter(({ status }) => status === 'included').length;

  const [saveAndExit, isSaving] = useAsyncAction(
    {
      operation: 'saveCard',
      failureMessage: 'The ticked scans are still here.',
      onFailure: setSaveFailure,
    },
    async () => {
      setSaveFailure(undefined);
      // The plans that the user reviewed: no scan updates a card that this loop adds.
      const reviewedState = store.getState();
      const results: SaveScanResult[] = [];
      for (const [index, { scan, status }] of entries.entries()) {
        if (status === 'included') {
          const { result } = await saveReviewedScan(scan, selectScanPlan(reviewedState, scan));
          if (result === 'cardLimitReached') {
            return;
          }
          results.push(result);
          updateEntry(index, { status: 'saved' });
        }
      }
      exitScreen(StackActions.popToTop());
      showSnackbar({ message: describeResults(results) });
    },
  );

  function handleBack(action: NavigationAction): void {
    if (isSaving) {
      return;
    }
    if (openIndex !== undefined) {
      setOpenIndex(undefined);
    } else if (isEdited) {
      setBlockedAction(action);
    } else {
      exitScreen(action);
    }
  }

  if (openIndex !== undefined && entries[openIndex]) {
    return (
      <ScreenLayout>
        <ScreenHeader
          variant="bar"
          title={`Card ${openIndex + 1} of ${attachments.length}`}
          leading={<BackAction />}
          // In a footer, a double tap would reach the list's Save button.
          trailing={<HeaderAction label="Done" isPrimary onPress={() => setOpenIndex(undefined)} />}
        />
        <ReviewBody
          scan={entries[openIndex].scan}
          onChange={(scan) => updateEntry(openIndex, { scan })}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout>
      <ScreenHeader variant="bar" title="Check the cards" leading={<BackAction />} />
      <BatchEntryList
        entries={entries}
        totalCount={attachments.length}
        isDisabled={isSaving}
        onChangeStatus={(index, status) => updateEntry(index, { status })}
        onOpen={setOpenIndex}
      />
      <ReviewFooter
        label={`Save ${formatCount(includedCount, 'card')}`}
        saveFailure={saveFailure}
        isDisabled={includedCount === 0 || entries.length < attachments.length}
        isBusy={isSaving}
        onPress={saveAndExit}
      />
      {blockedAction && (
        <ConfirmationSheet
          question="Discard your changes?"
          consequence="You keep the photos, but not what you changed here."
          confirmLabel="Discard"
          cancelLabel="Keep checking"
          isDestructive
          onConfirm={() => exitScreen(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
