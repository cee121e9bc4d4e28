import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach } from 'vitest';

/** Gives each test of the calling file an empty directory. */
export function useTemporaryDirectory() {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'city-builder-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  const getPath = (name: string) => join(directory, name);
  function createFile(name: string, contents: string | Uint8Array) {
    writeFileSync(getPath(name), contents);
    return getPath(name);
  }
  return { getPath, createFile };
}
