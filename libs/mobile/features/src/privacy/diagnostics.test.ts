import { flushPromises, launchStore, relaunchStore } from '../../../../../test/testDevice';
import { reportFailure } from '../app/actions';
import { clearDiagnostics, selectDiagnosticRecords, shareDiagnostics } from './diagnostics';

const NOW = new Date('2027-01-09T09:41:27.123Z');

it('records a failure as an operation, a code and a minute', async () => {
  const { store } = await launchStore({ now: NOW });

  store.dispatch(reportFailure('saveCard', new Error('disk is full while saving SN-4471')));

  expect(selectDiagnosticRecords(store.getState())[0]).toEqual({
    time: '2027-01-09T09:41Z',
    name: 'operationFailed',
    operation: 'saveCard',
    errorCode: 'diskFull',
  });
});

it('keeps an uncaught error for the next launch', async () => {
  const app = await launchStore({ now: NOW });
  app.fakes.errorMonitor.emitUncaughtError(new TypeError('undefined is not a function'));

  const { store } = await relaunchStore(app);

  expect(selectDiagnosticRecords(store.getState())).toContainEqual({
    time: '2027-01-09T09:41Z',
    name: 'uncaughtError',
    errorCode: 'typeError',
  });
});

it('records a repeating failure once a minute', async () => {
  const { store } = await launchStore();
  store.dispatch(clearDiagnostics());

  store.dispatch(reportFailure('saveDraft', new Error()));
  store.dispatch(reportFailure('saveDraft', new Error()));

  expect(selectDiagnosticRecords(store.getState())).toHaveLength(1);
});

it('drops the oldest record beyond 200', async () => {
  const { store, clock } = await launchStore();

  for (let count = 0; count < 200; count += 1) {
    clock.advanceDays(1);
    store.dispatch(reportFailure('saveCard', new Error()));
  }

  const names = selectDiagnosticRecords(store.getState()).map((record) => record.name);
  expect(names).toEqual(Array(200).fill('operationFailed'));
});

it('reports a failure to write the log without looping', async () => {
  const { store, fakes } = await launchStore();
  store.dispatch(clearDiagnostics());
  fakes.keyValueStore.setString = () => {
    throw new Error('ENOSPC');
  };

  store.dispatch(reportFailure('saveCard', new Error('ENOSPC')));
  await flushPromises();

  expect(selectDiagnosticRecords(store.getState()).map((record) => record.operation)).toEqual([
    'runListener',
    'saveCard',
  ]);
});

it('does not restore cleared records at the next launch', async () => {
  const app = await launchStore();
  app.store.dispatch(reportFailure('saveCard', new Error()));
  app.store.dispatch(clearDiagnostics());

  const { store } = await relaunchStore(app);

  expect(selectDiagnosticRecords(store.getState())).toMatchObject([{ name: 'appLaunched' }]);
});

it('shares the version, the platform and the records only', async () => {
  const { store, fakes } = await launchStore({ now: NOW });

  await store.dispatch(shareDiagnostics('1.2.3'));

  expect(fakes.shareSheet.sharedTexts).toEqual([
    'Holdall 1.2.3 (ios)\n2027-01-09T09:41Z appLaunched',
  ]);
});
