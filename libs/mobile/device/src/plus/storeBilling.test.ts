import { createStoreBilling } from './storeBilling';

it('requests the price of the Plus product', async () => {
  const getPrice = jest.fn().mockResolvedValue('14,99 €');

  await createStoreBilling({ getPrice }).getPrice();

  expect(getPrice).toHaveBeenCalledWith('app.holdall.plus');
});

it.each([
  { status: 'owned', transactionId: '41' },
  { status: 'pending' },
  { status: 'notOwned' },
  { status: 'cancelled' },
])('passes on a purchase that is $status', async (nativeResult) => {
  const billing = createStoreBilling({ purchaseProduct: async () => nativeResult });

  expect(await billing.buyPlus()).toEqual(nativeResult);
});

it.each([{ status: 'owned' }, { status: 'deferred' }])(
  'treats the malformed answer %j as unknown',
  async (nativeResult) => {
    const billing = createStoreBilling({ getOwnership: async () => nativeResult });

    expect(await billing.isPlus()).toEqual({ status: 'unknown' });
  },
);

it('subscribes before the native module starts to emit', () => {
  const calls: string[] = [];
  const billing = createStoreBilling({
    onPurchaseChange: () => calls.push('onPurchaseChange'),
    observePurchases: () => calls.push('observePurchases'),
  });

  billing.addPurchaseListener(jest.fn());

  expect(calls).toEqual(['onPurchaseChange', 'observePurchases']);
});
