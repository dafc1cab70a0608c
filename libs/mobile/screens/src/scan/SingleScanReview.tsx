import {
  selectDraftById,
  selectScanPlan,
  storeScanDraft,
  useAppSelector,
  useAppStore,
  type Scan,
} from '@holdall/features';
import { ConfirmationSheet, HeaderAction, ScreenHeader, ScreenLayout } from '@holdall/ui';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { ReviewBody } from './review/ReviewBody';
import { ReviewFooter } from './review/ReviewFooter';
import { useBackInterception } from './useBackInterception';
import { useSaveScan } from './useSaveScan';

interface SingleScanReviewProps {
  initialScan: Scan;
  onRetake: () => void;
}

export function SingleScanReview({ initialScan, onRetake }: SingleScanReviewProps): ReactElement {
  const store = useAppStore();
  const { haptics } = useServices();
  const saveReviewedScan = useSaveScan();
  const [scan, setScan] = useState(initialScan);
  const [saveFailure, setSaveFailure] = useState<string>();
  const [isRetakePromptOpen, setIsRetakePromptOpen] = useState(false);
  const plan = useAppSelector((state) => selectScanPlan(state, scan));
  const exitScreen = useBackInterception(requestRetake);

  const [saveAndExit, isSaving] = useAsyncAction(
    {
      operation: 'saveCard',
      failureMessage: 'Your scan is still here.',
      onFailure: setSaveFailure,
    },
    async () => {
      setSaveFailure(undefined);
      const { result, cardId } = await saveReviewedScan(scan, plan);
      if (result === 'saved') {
        haptics.playEffect('success');
        exitScreen(StackActions.replace('CardDetail', { cardId }));
      } else if (result === 'addedToDraft') {
        exitScreen(
          StackActions.replace('CardEditor', { draft: selectDraftById(store.getState(), cardId) }),
        );
      }
    },
  );

  function changeScan(nextScan: Scan): void {
    // The save deletes the draft, and a later change would store it again.
    if (!isSaving) {
      setScan(nextScan);
      void store.dispatch(storeScanDraft(nextScan));
    }
  }

  function requestRetake(): void {
    if (isSaving) {
      return;
    }
    if (scan === initialScan) {
      onRetake();
    } else {
      setIsRetakePromptOpen(true);
    }
  }

  return (
    <ScreenLayout>
      <ScreenHeader
        variant="bar"
        title="Check the details"
        leading={<HeaderAction label="Retake" onPress={requestRetake} />}
      />
      <ReviewBody scan={scan} onChange={changeScan} />
      <ReviewFooter
        label={plan.updatedCard ? 'Update card' : 'Save card'}
        saveFailure={saveFailure}
        isBusy={isSaving}
        onPress={saveAndExit}
      />
      {isRetakePromptOpen && (
        <ConfirmationSheet
          question="Discard this scan?"
          consequence="Your changes to it haven’t been saved."
          confirmLabel="Discard and retake"
          cancelLabel="Keep checking"
          isDestructive
          onConfirm={onRetake}
          onCancel={() => setIsRetakePromptOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
