import fc from 'fast-check';
import { flushPromises, launchStore } from '../testDevice';
import { setTimeZone } from '../timeZone';
import { START_COMMANDS, USER_COMMANDS, type Simulation } from './commands';
import { isActive, takeDueDeliveries } from './reminderModel';

const MILLISECONDS_PER_HOUR = 3_600_000;
const END_INSTANT = new Date('2032-01-09T10:00Z');
const TIME_ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const stepArbitrary = fc.record({
  maxDelayHours: fc.oneof(fc.nat(30), fc.nat(120 * 24)),
  /** Ends the delay this close to the next delivery, where a duplicate or a loss is most likely. */
  deliveryOffsetHours: fc.option(fc.integer({ min: -12, max: 12 }), { freq: 2 }),
  startCommand: fc.constantFrom(...Object.keys(START_COMMANDS)),
  userCommand: fc.constantFrom(...Object.keys(USER_COMMANDS)),
  input: fc.record({
    targetIndex: fc.nat(99),
    dayCount: fc.oneof(fc.integer({ min: 1, max: 7 }), fc.integer({ min: 1, max: 400 })),
    leadDays: fc.oneof(fc.nat(30), fc.nat(365)),
    repeat: fc.constantFrom('none', 'monthly', 'yearly'),
    repeatInterval: fc.integer({ min: 1, max: 3 }),
    hasOwnDate: fc.boolean(),
    isUndone: fc.boolean(),
    timeZone: fc.constantFrom(...TIME_ZONES),
  }),
});

function advanceClock({ device, reminders }: Simulation, { maxDelayHours, deliveryOffsetHours }) {
  const startTime = device.clock.getNow().getTime();
  const deliveryTime = Math.min(
    ...reminders.filter(isActive).map(({ upcoming }) => upcoming[0]?.fireTime ?? Infinity),
  );
  const endTime = Math.min(
    startTime + maxDelayHours * MILLISECONDS_PER_HOUR,
    deliveryTime + (deliveryOffsetHours ?? Infinity) * MILLISECONDS_PER_HOUR,
  );
  device.clock.setNow(new Date(Math.max(startTime, endTime)));
}

it('delivers each due occurrence exactly once, and nothing else, over five years', async () => {
  let totalDeliveryCount = 0;
  const property = fc.asyncProperty(fc.infiniteStream(stepArbitrary), async (steps) => {
    setTimeZone('Europe/London');
    const device = await launchStore({ plan: 'plus' });
    const simulation: Simulation = { device, cards: [], reminders: [] };
    const expectedDeliveries: string[] = [];

    for (const step of steps.takeWhile(() => device.clock.getNow() < END_INSTANT)) {
      advanceClock(simulation, step);
      expectedDeliveries.push(
        ...simulation.reminders.flatMap((reminder) =>
          takeDueDeliveries(reminder, device.clock.getNow()),
        ),
      );
      await START_COMMANDS[step.startCommand](simulation, step.input);
      await USER_COMMANDS[step.userCommand](simulation, step.input);
      await flushPromises();
    }

    const deliveries = device.fakes.notifier
      .listDeliveredNotifications()
      .map(({ fireAt, payload }) => `${fireAt} ${payload.target?.reminderId}`);
    expect(deliveries.sort()).toEqual(expectedDeliveries.sort());
    totalDeliveryCount += deliveries.length;
  });

  await fc.assert(property, { seed: 20270109, numRuns: 20, unbiased: true });

  expect(totalDeliveryCount).toBeGreaterThan(500);
});
