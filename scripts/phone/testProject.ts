import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Writes files, keyed by relative path, to a temporary directory that exists while check runs. */
export function runInTestProject<Result>(
  files: Record<string, string>,
  check: (projectDirectory: string) => Result,
): Result {
  const projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'quadbay-'));
  try {
    for (const [relativePath, content] of Object.entries(files)) {
      const filePath = path.join(projectDirectory, relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    }
    return check(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
