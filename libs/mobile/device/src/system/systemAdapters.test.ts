import { createSystemServices } from '.';

jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({
      getCapacity: async () => null,
      listActions: async () => [{ id: 'a', directoryPath: '/queue/a', json: '{"type":"link"}' }],
    }),
  },
}));

it('reports an index without a native limit as infinite', async () => {
  const capacity = await createSystemServices().systemSearch.getCapacity();

  expect(capacity).toBe(Infinity);
});

it('parses the record of a queued action', async () => {
  const actions = await createSystemServices().launchActionQueue.listActions();

  expect(actions).toEqual([{ id: 'a', directoryPath: '/queue/a', record: { type: 'link' } }]);
});
