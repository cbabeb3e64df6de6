import {
  buildFleet,
  createBackupDevice,
  exportFleet,
  ignoreProgress,
  restartBackupDevice,
} from '../../../test/backupDevice';

const OLD_FLEET = buildFleet('A', 'B');
const FILE_FLEET = buildFleet('B', 'C', 'D');
/** Small enough that the file takes several reads. */
const CHUNK_BYTE_COUNT = 2048;

const FAULT_KINDS = {
  'a failure at': (index, faultIndex) => index === faultIndex,
  'a kill at': (index, faultIndex) => index >= faultIndex,
};

function resolvesWithoutError(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

/** Imports FILE_FLEET over OLD_FLEET. Operations whose index matches isFaulty fail. */
async function runImport(text, mode, isFaulty) {
  const device = await createBackupDevice(OLD_FLEET, CHUNK_BYTE_COUNT);
  const { faults } = device.platform;
  let staged = null;
  let operationCount = 0;
  faults.failWhen(() => isFaulty(operationCount++));
  const hasSucceeded = await resolvesWithoutError(
    device.stageFile(text).then(result => {
      staged = result;
      return device.service.applyBackup(staged, mode, ignoreProgress);
    }),
  );
  faults.clearFaults();
  return { device, staged, hasSucceeded, operationCount };
}

/** Runs one import per file and SQL operation, with the fault at that operation. */
async function runImportPerOperation(mode, faultKind) {
  const text = await exportFleet(FILE_FLEET);
  const { operationCount } = await runImport(text, mode, () => false);
  const results = [];
  for (let faultIndex = 0; faultIndex < operationCount; faultIndex += 1) {
    results.push(
      await runImport(text, mode, index =>
        FAULT_KINDS[faultKind](index, faultIndex),
      ),
    );
  }
  return results;
}

describe.each([
  ['merge', buildFleet('A', 'B', 'C', 'D')],
  ['replace', FILE_FLEET],
])('%s', (mode, newFleet) => {
  test.each(Object.keys(FAULT_KINDS))(
    '%s any operation leaves the whole fleet that the result implies',
    async faultKind => {
      const results = await runImportPerOperation(mode, faultKind);
      for (const { device, hasSucceeded } of results) {
        const fleet = await restartBackupDevice(device).readFleet();
        expect(fleet).toEqual(hasSucceeded ? newFleet : OLD_FLEET);
      }
      expect(new Set(results.map(result => result.hasSucceeded)).size).toBe(2);
    },
  );

  test('after a failure at any operation, the same staged backup imports whole', async () => {
    const results = await runImportPerOperation(mode, 'a failure at');
    const failures = results.filter(
      result => result.staged && !result.hasSucceeded,
    );
    expect(failures).not.toHaveLength(0);
    for (const { device, staged } of failures) {
      await device.service.applyBackup(staged, mode, ignoreProgress);
      expect(await device.readFleet()).toEqual(newFleet);
      expect(await device.photoStore.listFileNames()).toHaveLength(
        newFleet.photos.size,
      );
    }
  });

  test('a staged backup that has lost a photo is rejected', async () => {
    const device = await createBackupDevice(OLD_FLEET);
    const staged = await device.stageFile(await exportFleet(FILE_FLEET));
    await device.platform.fileSystem.remove(
      staged.contents.photoPaths.get('D'),
    );
    await expect(
      device.service.applyBackup(staged, mode, ignoreProgress),
    ).rejects.toThrow('ENOENT');
    expect(await device.readFleet()).toEqual(OLD_FLEET);
  });
});

test.each(Object.keys(FAULT_KINDS))(
  'after %s any operation, a replaced fleet has a safety backup and each listed one is whole',
  async faultKind => {
    for (const { device, hasSucceeded } of await runImportPerOperation(
      'replace',
      faultKind,
    )) {
      const { service, readFleet } = restartBackupDevice(device);
      const safetyBackups = await service.listSafetyBackups();
      expect(safetyBackups.length).toBeGreaterThanOrEqual(hasSucceeded ? 1 : 0);
      for (const { path } of safetyBackups) {
        const staged = await service.stageBackup(path, ignoreProgress);
        await service.applyBackup(staged, 'replace', ignoreProgress);
        expect(await readFleet()).toEqual(OLD_FLEET);
      }
    }
  },
);
