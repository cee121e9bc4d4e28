import type { Pool } from '../database/pool';
import { exportTemplate, exportVenues } from '../modules/content-import/export.service';
import { importFile } from '../modules/content-import/import.service';
import { convertPhoto } from '../modules/photos/convertPhoto';
import type { Tasks } from './tasks.types';

/** Runs each task in the calling process. The server uses `createWorkerTasks` instead. */
export function createTasks(pool: Pool): Tasks {
  return {
    importFile: (request) => importFile(pool, request),
    exportVenues: (format) => exportVenues(pool, format),
    exportTemplate,
    convertPhoto,
  };
}
