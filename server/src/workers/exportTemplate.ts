import type { SpreadsheetFormat } from '@rambla/core';
import { exportTemplate } from '../modules/content-import/export.service';
import { serveTask } from '../tasks/serveTask';

serveTask<SpreadsheetFormat>(({ argument }) => exportTemplate(argument));
