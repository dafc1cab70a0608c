import { flushPromises, launchStore, relaunchStore, type TestStore } from './testDevice';

/** `error` rejects one storage call. `kill` suspends that call and every later one. */
export const FAILURE_MODES = ['error', 'kill'] as const;

type FailureMode = (typeof FAILURE_MODES)[number];
type Operation = () => Promise<unknown>;

/** Returns whether `runOperation` reached the storage call at `failureIndex`. */
async function runWithFailure(
  { fakes: { database, fileSystem } }: TestStore,
  runOperation: Operation,
  mode: FailureMode,
  failureIndex: number,
) {
  const { writeBytes } = fileSystem;
  let callCount = 0;

  /** A failed call leaves an empty file at the path in parameter `targetIndex`. */
  function interceptMethod(service: object, name: string, targetIndex?: number) {
    const method = service[name];
    jest.spyOn(service, name).mockImplementation(async (...parameters) => {
      const callIndex = callCount;
      callCount += 1;
      if (callIndex < failureIndex || (callIndex > failureIndex && mode === 'error')) {
        return method(...parameters);
      }
      if (callIndex === failureIndex && targetIndex !== undefined) {
        await writeBytes(parameters[targetIndex], new Uint8Array());
      }
      return mode === 'kill'
        ? new Promise(() => undefined)
        : Promise.reject(new Error(`Injected failure in ${name}`));
    });
  }

  interceptMethod(database, 'executeSql');
  interceptMethod(fileSystem, 'createDirectory');
  interceptMethod(fileSystem, 'deletePath');
  interceptMethod(fileSystem, 'moveFile');
  interceptMethod(fileSystem, 'writeBytes', 0);
  interceptMethod(fileSystem, 'copyFile', 1);
  void Promise.allSettled([runOperation()]);
  await flushPromises();
  jest.restoreAllMocks();
  if (mode === 'kill') {
    // A kill rolls back the open transaction. The savepoint opens one when there is none.
    await database.executeSql('SAVEPOINT before_kill');
    await database.executeSql('ROLLBACK');
  }
  return callCount > failureIndex;
}

/**
 * Fails an operation at each of its storage calls in turn, and finally at none, each time on a new
 * device. Returns the distinct results of `inspectApp` after a relaunch, sorted.
 */
export async function collectFailureOutcomes(
  mode: FailureMode,
  prepareOperation: (app: TestStore) => Promise<Operation>,
  inspectApp: (app: TestStore) => Promise<unknown[]>,
) {
  const outcomes = new Set<string>();
  for (let failureIndex = 0, hasFailed = true; hasFailed; failureIndex += 1) {
    const app = await launchStore();
    hasFailed = await runWithFailure(app, await prepareOperation(app), mode, failureIndex);
    outcomes.add((await inspectApp(await relaunchStore(app))).join('; '));
  }
  return [...outcomes].sort();
}
