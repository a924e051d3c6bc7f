import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A folder that is removed after the calling Jest file's tests. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'likeness-test-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
