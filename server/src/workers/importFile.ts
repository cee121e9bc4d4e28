import { importFile } from '../modules/content-import/import.service';
import type { ImportRequest } from '../modules/content-import/import.types';
import { serveDatabaseTask } from '../tasks/serveDatabaseTask';

serveDatabaseTask<Omit<ImportRequest, 'bytes'>>(async (pool, request) => {
  const bytes = Buffer.concat(await process.stdin.toArray());
  return importFile(pool, { ...request, bytes });
});
