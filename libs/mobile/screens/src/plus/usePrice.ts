import { reportFailure, useAppDispatch } from '@holdall/features';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../common/services';

type PriceState = { status: 'loading' | 'unavailable' } | { status: 'loaded'; text: string };

/** Asks the store for the price of Plus on mount. */
export function usePrice(): [price: PriceState, reloadPrice: () => void] {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });

  const loadPrice = useCallback(async () => {
    setPrice({ status: 'loading' });
    try {
      setPrice({ status: 'loaded', text: await billing.getPrice() });
    } catch (error) {
      dispatch(reportFailure('loadPrice', error));
      setPrice({ status: 'unavailable' });
    }
  }, [billing, dispatch]);

  useEffect(() => {
    void loadPrice();
  }, [loadPrice]);

  return [price, loadPrice];
}
