import { ActionButton, AppText } from '@holdall/ui';
import type { ReactElement } from 'react';
import { PurchaseNotice } from './PurchaseNotice';
import { usePrice } from './usePrice';
import { usePurchaseFlow } from './usePurchaseFlow';

export function PurchaseActions(): ReactElement {
  const [price, reloadPrice] = usePrice();
  const flow = usePurchaseFlow();
  const isStoreUnavailable = price.status === 'unavailable';
  const noticeName = flow.noticeName ?? (isStoreUnavailable ? 'storeUnavailable' : undefined);

  function retryConnection(): void {
    flow.clearNotice();
    reloadPrice();
  }

  return (
    <>
      {noticeName ? (
        <PurchaseNotice name={noticeName} />
      ) : (
        <AppText variant="caption" color="secondaryText" align="center">
          Pay once. No subscription.
        </AppText>
      )}
      {isStoreUnavailable ? (
        <ActionButton label="Try again" onPress={retryConnection} />
      ) : (
        // A declined approval sends no event, so a pending purchase leaves this button enabled.
        <ActionButton
          label={price.status === 'loaded' ? `Buy for ${price.text}` : 'Getting the price'}
          isBusy={price.status === 'loading' || flow.isBuying}
          isDisabled={flow.isRestoring}
          onPress={flow.startPurchase}
        />
      )}
      <ActionButton
        label="Restore purchase"
        variant="text"
        isCompact
        isBusy={flow.isRestoring}
        isDisabled={flow.isBuying}
        onPress={flow.startRestore}
      />
    </>
  );
}
