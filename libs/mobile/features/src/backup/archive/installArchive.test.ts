import {
  exportZip,
  getFilePath,
  importZip,
  launchBackedUpVault,
  launchSecondPhone,
  readStoredVault,
  restoreFromServer,
} from '../../../../../../test/backup/backupDevice';
import { buildScan, COMPLETE_VAULT, KAYAK } from '../../../../../../test/backup/completeVault';
import { buildCard } from '../../../../../../test/builders';
import { interceptMethods, rollBackOpenTransaction } from '../../../../../../test/injectFailures';
import { relaunchStore, type TestStore } from '../../../../../../test/testDevice';

const LOCAL_CARD = buildCard({ title: 'Local' });
/** One of its files has the path of an archived file, and different bytes. */
const OLD_VAULT = {
  cards: [
    LOCAL_CARD,
    buildCard({ id: KAYAK.id, title: 'Old kayak', updatedAt: '2026-01-01T00:00:00.000Z' }),
  ],
  attachments: [buildScan(LOCAL_CARD), { ...COMPLETE_VAULT.attachments[0], bytes: 10 }],
  customCategories: [{ id: 'pets', name: 'Pets', icon: 'paw-print', builtIn: false }],
};

const STEP_METHODS = {
  backupHttpClient: ['sendJson', 'downloadFile'],
  database: ['executeSql'],
  fileSystem: [
    'hasPath',
    'getFileSize',
    'createDirectory',
    'readBytes',
    'writeBytes',
    'appendBytes',
    'moveFile',
    'deletePath',
  ],
  keychain: ['getSecret', 'setSecret'],
  zipArchiver: ['listEntries', 'extractZip'],
};

let source: TestStore;
let zipBytes: Uint8Array;
let scryptKey: Promise<Uint8Array>;

beforeAll(async () => {
  source = await launchBackedUpVault(COMPLETE_VAULT);
  zipBytes = await exportZip(source);
  // Every run derives the same key, and scrypt is slow by design.
  const { cryptography } = source.fakes;
  const { deriveScryptKey } = cryptography;
  cryptography.deriveScryptKey = (...parameters) => (scryptKey ??= deriveScryptKey(...parameters));
});

/** Runs `operation` while the calls that `shouldFail` selects throw, then relaunches. */
async function runWithFailures(operation, shouldFail: (stepIndex: number) => boolean) {
  const app = await launchSecondPhone(source, OLD_VAULT);
  const { fakes } = app;
  let stepCount = 0;

  function beginStep() {
    stepCount += 1;
    if (shouldFail(stepCount - 1)) {
      throw new Error('Injected failure');
    }
  }

  for (const [serviceName, methodNames] of Object.entries(STEP_METHODS)) {
    interceptMethods(fakes[serviceName], methodNames, beginStep);
  }
  const { setString } = fakes.keyValueStore;
  jest.spyOn(fakes.keyValueStore, 'setString').mockImplementation((key, value) => {
    beginStep();
    setString(key, value);
  });

  const { ok } = await operation(app);
  jest.restoreAllMocks();
  await rollBackOpenTransaction(app);
  return { ok, stepCount, vault: await describeVault(await relaunchStore(app)) };
}

/** Omits the generated file names, and lists the files that no attachment names. */
async function describeVault(app: TestStore) {
  const vault = await readStoredVault(app);
  const attachmentPaths = vault.attachments.map((attachment) => getFilePath(app, attachment));
  return {
    ...vault,
    attachments: vault.attachments.map(({ localPath, ...attachment }) => attachment),
    orphanedPaths: app.fakes.fileSystem
      .listFilePaths()
      .filter((path) => !attachmentPaths.includes(path)),
  };
}

describe.each([
  ['restore', (app: TestStore) => restoreFromServer(app)],
  ['import', (app: TestStore) => importZip(app, zipBytes)],
])('%s', (_name, operation) => {
  it('leaves no orphaned file', async () => {
    const { ok, vault } = await runWithFailures(operation, () => false);

    expect([ok, vault.orphanedPaths]).toEqual([true, []]);
  });

  it.each([
    ['one step fails', (stepIndex, failedIndex) => stepIndex === failedIndex],
    ['the process is killed at any step', (stepIndex, failedIndex) => stepIndex >= failedIndex],
  ])(
    'leaves the old vault or the new one, as it reports, when %s',
    async (_failure, shouldFail) => {
      const oldVault = await describeVault(await launchSecondPhone(source, OLD_VAULT));
      const { stepCount, vault: newVault } = await runWithFailures(operation, () => false);
      expect(stepCount).toBeGreaterThan(40);

      for (let failedIndex = 0; failedIndex < stepCount; failedIndex += 1) {
        const { ok, vault } = await runWithFailures(operation, (stepIndex) =>
          shouldFail(stepIndex, failedIndex),
        );

        expect({ failedIndex, vault }).toEqual({ failedIndex, vault: ok ? newVault : oldVault });
      }
    },
  );
});
