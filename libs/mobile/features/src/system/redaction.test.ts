import fc from 'fast-check';
import { findLeakedValues, sensitiveCardArbitrary } from '../../../../../test/sensitiveCards';
import { launchStore } from '../../../../../test/testDevice';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 50 };

it('puts no sensitive value in the widget snapshot', async () => {
  const property = fc.asyncProperty(sensitiveCardArbitrary, async (sample) => {
    const { fakes } = await launchStore({ cards: [sample.card] });

    expect(fakes.homeWidget.snapshot.rows).toHaveLength(1);
    expect(findLeakedValues(fakes.homeWidget.snapshot, sample)).toEqual([]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('puts no sensitive value in a system search entry', async () => {
  const property = fc.asyncProperty(sensitiveCardArbitrary, async (sample) => {
    const { fakes } = await launchStore({ cards: [sample.card] });

    expect(fakes.systemSearch.listEntries()[0]?.description).toContain('Brand: ');
    expect(findLeakedValues(fakes.systemSearch.takeBatches(), sample)).toEqual([]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
