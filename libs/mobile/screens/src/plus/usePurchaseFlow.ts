import {
  buyPlus,
  restorePurchase,
  selectIsPurchasePending,
  selectPlan,
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '@holdall/features';
import type { Plan } from '@holdall/domain';
import { useState } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import {
  BUY_NOTICES,
  PURCHASE_NOTICES,
  RESTORE_NOTICES,
  type PurchaseNoticeName,
} from './purchaseNotices';

interface PurchaseFlow {
  /** The result of the last attempt, or a purchase that is still pending. */
  noticeName: PurchaseNoticeName | undefined;
  isBuying: boolean;
  isRestoring: boolean;
  startPurchase: () => void;
  startRestore: () => void;
  clearNotice: () => void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const isPending = useAppSelector(selectIsPurchasePending);
  const [lastResult, setLastResult] = useState<{ noticeName?: PurchaseNoticeName; plan: Plan }>();

  function showNotice(noticeName: PurchaseNoticeName | undefined): void {
    setLastResult({ noticeName, plan: selectPlan(store.getState()) });
  }

  function clearNotice(): void {
    setLastResult(undefined);
  }

  const [startPurchase, isBuying] = useAsyncAction(
    {
      operation: 'buyPlus',
      failureMessage: PURCHASE_NOTICES.failed.title,
      onFailure: () => showNotice('failed'),
    },
    async () => {
      clearNotice();
      showNotice(BUY_NOTICES[await dispatch(buyPlus())]);
    },
  );

  const [startRestore, isRestoring] = useAsyncAction(
    {
      operation: 'restorePurchase',
      failureMessage: PURCHASE_NOTICES.storeUnavailable.title,
      onFailure: () => showNotice('storeUnavailable'),
    },
    async () => {
      clearNotice();
      showNotice(RESTORE_NOTICES[await dispatch(restorePurchase())]);
    },
  );

  // A later purchase or refund makes the result obsolete.
  const resultNoticeName = lastResult?.plan === plan ? lastResult.noticeName : undefined;
  const noticeName = resultNoticeName ?? (isPending ? 'pending' : undefined);
  return { noticeName, isBuying, isRestoring, startPurchase, startRestore, clearNotice };
}
