import { createSystemServices } from '.';

jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({
      getCapacity: async () => null,
      listActions: async () => [
        { id: 'a', directoryPath: '/queue/a', json: '{"type":"link"}' },
        { id: 'b', directoryPath: '/queue/b', json: '{"ty' },
      ],
    }),
  },
}));

it('reports an index without a native limit as infinite', async () => {
  const capacity = await createSystemServices().systemSearch.getCapacity();

  expect(capacity).toBe(Infinity);
});

it('parses the record of a queued action', async () => {
  const actions = await createSystemServices().launchActionQueue.listActions();

  expect(actions[0]).toEqual({ id: 'a', directoryPath: '/queue/a', record: { type: 'link' } });
});

it('lists an action with truncated JSON without a record', async () => {
  const actions = await createSystemServices().launchActionQueue.listActions();

  expect(actions[1]).toEqual({ id: 'b', directoryPath: '/queue/b', record: undefined });
});
