import { flushPromises, launchStore, relaunchStore, type TestStore } from './testDevice';

/** `error` rejects one storage call. `kill` suspends that call and every later one. */
export const FAILURE_MODES = ['error', 'kill'] as const;

type FailureMode = (typeof FAILURE_MODES)[number];
type Operation = () => Promise<unknown>;

/** Until mocks are restored, each of `methodNames` first awaits `beforeCall`, which can reject. */
export function interceptMethods(
  service: object,
  methodNames: string[],
  beforeCall: (...parameters: string[]) => unknown,
) {
  for (const methodName of methodNames) {
    const method = service[methodName];
    jest.spyOn(service, methodName).mockImplementation(async (...parameters) => {
      await beforeCall(...parameters);
      return method(...parameters);
    });
  }
}

/** Does what SQLite does after a killed process. */
export async function rollBackOpenTransaction({ fakes: { database } }: TestStore) {
  // The savepoint opens a transaction when there is none.
  await database.executeSql('SAVEPOINT before_kill');
  await database.executeSql('ROLLBACK');
}

/** Returns whether `runOperation` reached the storage call at `failureIndex`. */
async function runWithFailure(
  app: TestStore,
  runOperation: Operation,
  mode: FailureMode,
  failureIndex: number,
) {
  const { database, fileSystem } = app.fakes;
  const { writeBytes } = fileSystem;
  let callCount = 0;

  /** A failed call leaves an empty file at `targetPath`. */
  async function beginCall(targetPath?: string) {
    const callIndex = callCount;
    callCount += 1;
    if (callIndex < failureIndex || (callIndex > failureIndex && mode === 'error')) {
      return;
    }
    if (callIndex === failureIndex && targetPath !== undefined) {
      await writeBytes(targetPath, new Uint8Array());
    }
    if (mode === 'error') {
      throw new Error(`Injected failure at callIndex ${callIndex}`);
    }
    await new Promise(() => undefined);
  }

  interceptMethods(database, ['executeSql'], () => beginCall());
  interceptMethods(fileSystem, ['createDirectory', 'deletePath', 'moveFile'], () => beginCall());
  interceptMethods(fileSystem, ['writeBytes'], (path) => beginCall(path));
  interceptMethods(fileSystem, ['copyFile'], (_sourcePath, targetPath) => beginCall(targetPath));
  void Promise.allSettled([runOperation()]);
  await flushPromises();
  jest.restoreAllMocks();
  if (mode === 'kill') {
    await rollBackOpenTransaction(app);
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
