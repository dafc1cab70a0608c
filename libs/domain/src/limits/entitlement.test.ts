import { applyOwnership, isPurchasePending } from './entitlement';

const NOW = new Date('2027-01-09T10:00:00.000Z');

describe('applyOwnership', () => {
  it('records the transaction of an owned purchase', () => {
    const entitlement = applyOwnership(
      { plus: false },
      { status: 'owned', transactionId: '41' },
      NOW,
    );

    expect(entitlement).toEqual({
      plus: true,
      transactionId: '41',
      verifiedAt: '2027-01-09T10:00:00.000Z',
    });
  });

  it('revokes Plus when the store answers notOwned', () => {
    expect(applyOwnership({ plus: true }, { status: 'notOwned' }, NOW).plus).toBe(false);
  });

  it.each(['unknown', 'pending'] as const)('keeps Plus when the answer is %s', (status) => {
    expect(applyOwnership({ plus: true }, { status }, NOW).plus).toBe(true);
  });

  it.each(['unknown', 'pending'] as const)('grants nothing when the answer is %s', (status) => {
    expect(applyOwnership({ plus: false }, { status }, NOW).plus).toBe(false);
  });
});

describe('isPurchasePending', () => {
  it.each([
    ['2027-01-10T09:59:00.000Z', true],
    ['2027-01-10T10:00:00.000Z', false],
  ])('lasts 24 hours from the last report: at %s it is %s', (now, expected) => {
    expect(isPurchasePending({ plus: false, pendingAt: '2027-01-09T10:00:00.000Z' }, now)).toBe(
      expected,
    );
  });
});
