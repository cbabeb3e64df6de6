import { buildFleet, createBackupDevice } from '../../../test/backupDevice';
import { runWithProgress } from './progress';

async function recordProgress(runTask) {
  const fractions = [];
  const result = await runTask(fraction => fractions.push(fraction));
  return { result, fractions };
}

afterEach(() => jest.restoreAllMocks());

test('export, staging and applying each report increasing steps that end at 1', async () => {
  const { service } = await createBackupDevice(buildFleet(...'ABCDE'));
  const exported = await recordProgress(service.exportBackup);
  const staged = await recordProgress(onProgress =>
    service.stageBackup(exported.result.path, onProgress),
  );
  const applied = await recordProgress(onProgress =>
    service.applyBackup(staged.result, 'replace', onProgress),
  );
  for (const { fractions } of [exported, staged, applied]) {
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...new Set(fractions)].sort());
    expect(fractions.at(-1)).toBe(1);
  }
});

test('progress is reported at most once per percent', async () => {
  const { fractions } = await recordProgress(onProgress =>
    runWithProgress(onProgress, async reportProgress => {
      for (let step = 1; step <= 1000; step += 1) {
        await reportProgress(step / 1000);
      }
    }),
  );
  expect(fractions.length).toBeLessThanOrEqual(100);
});

test('a task that has used its time slice lets a pending timer run', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  const drawFrame = jest.fn();
  await runWithProgress(jest.fn(), async reportProgress => {
    setTimeout(drawFrame, 0);
    clock.mockReturnValue(1000);
    await reportProgress(0.5);
  });
  expect(drawFrame).toHaveBeenCalled();
});
