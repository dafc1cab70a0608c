import fc from 'fast-check';
import { addKeyDateReminder, renewCard, selectCardById, shareCalendarFile } from '..';
import {
  findLeakedValues,
  sensitiveCardArbitrary,
  type SensitiveCardSample,
} from '../../../../../test/sensitiveCards';
import { flushPromises, launchStore } from '../../../../../test/testDevice';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 40 };

/** Sets a reminder on each key date. Renew then turns the current number into an earlier one. */
async function launchWithSample({ card }: SensitiveCardSample, isRenewed: boolean) {
  const device = await launchStore({ cards: [card] });
  for (const fieldKey of ['expiryDate', 'reviewDate']) {
    await device.store.dispatch(addKeyDateReminder({ cardId: card.id, fieldKey, leadDays: 0 }));
  }
  if (isRenewed) {
    await device.store.dispatch(
      renewCard(card.id, { fieldKey: 'expiryDate', date: '2028-06-01', number: 'ZZ900001' }),
    );
  }
  await flushPromises();
  return device;
}

it('puts no current or earlier sensitive value in a notification', async () => {
  const property = fc.asyncProperty(
    sensitiveCardArbitrary,
    fc.boolean(),
    async (sample, isRenewed) => {
      const { fakes } = await launchWithSample(sample, isRenewed);

      const payloads = fakes.notifier.listPendingNotifications().map(({ payload }) => payload);

      expect(payloads).toHaveLength(2);
      expect(findLeakedValues(payloads, sample)).toEqual([]);
      expect(JSON.stringify(payloads)).not.toContain('Call first');
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('puts no current or earlier sensitive value in the calendar file', async () => {
  const property = fc.asyncProperty(
    sensitiveCardArbitrary,
    fc.boolean(),
    async (sample, isRenewed) => {
      const { fakes, store } = await launchWithSample(sample, isRenewed);

      await store.dispatch(shareCalendarFile(selectCardById(store.getState(), sample.card.id)));

      const [{ fileName, bytes }] = fakes.shareSheet.sharedFiles;
      const unfoldedText = new TextDecoder().decode(bytes).replaceAll('\r\n ', '');
      expect(unfoldedText.match(/BEGIN:VEVENT/g)).toHaveLength(1);
      expect(findLeakedValues(fileName + unfoldedText, sample)).toEqual([]);
      expect(unfoldedText).not.toContain('Call first');
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});
