import { buildShareText } from '@holdall/domain';
import fc from 'fast-check';
import {
  findLeakedValues,
  sensitiveCardArbitrary,
  type SensitiveCardSample,
} from '../../../../../test/sensitiveCards';
import { flushPromises, launchStore, type TestStore } from '../../../../../test/testDevice';
import {
  addKeyDateReminder,
  loadCardDetails,
  reportFailure,
  shareCardText,
  shareDiagnostics,
} from '../index';

/** Runs `assertProperty` on stores that each hold one generated card. */
function assertForSensitiveCards(
  assertProperty: (app: TestStore, sample: SensitiveCardSample) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(sensitiveCardArbitrary, async (sample) =>
      assertProperty(await launchStore({ cards: [sample.card] }), sample),
    ),
    { seed: 5, numRuns: 40 },
  );
}

it('sends no sensitive value to the share sheet', () =>
  assertForSensitiveCards(async ({ store, fakes }, sample) => {
    const { card } = await store.dispatch(loadCardDetails(sample.card.id));

    await store.dispatch(
      shareCardText(buildShareText(card, { includeNotes: true, locale: 'en-GB' })),
    );

    expect(fakes.shareSheet.sharedTexts).toEqual([expect.stringContaining('Call first.')]);
    expect(findLeakedValues(fakes.shareSheet.sharedTexts, sample)).toEqual([]);
  }));

it('puts no sensitive value in a notification', () =>
  assertForSensitiveCards(async ({ store, fakes }, sample) => {
    for (const fieldKey of ['expiryDate', 'reviewDate']) {
      await store.dispatch(addKeyDateReminder({ cardId: sample.card.id, fieldKey, leadDays: 30 }));
    }
    await flushPromises();

    const payloads = fakes.notifier.listPendingNotifications().map(({ payload }) => payload);
    expect(payloads).toHaveLength(2);
    expect(findLeakedValues(payloads, sample)).toEqual([]);
  }));

it('records no sensitive value from an error that quotes the card', () =>
  assertForSensitiveCards(async ({ store, fakes }, sample) => {
    const error = new Error(JSON.stringify(sample.card));

    store.dispatch(reportFailure('saveCard', error));
    fakes.errorMonitor.emitUncaughtError(error);
    await store.dispatch(shareDiagnostics('1.0.0'));

    expect(fakes.shareSheet.sharedTexts).toEqual([expect.stringContaining('saveCard')]);
    expect(findLeakedValues(fakes.shareSheet.sharedTexts, sample)).toEqual([]);
  }));
