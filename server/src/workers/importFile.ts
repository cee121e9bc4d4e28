import { importFile } from '../modules/content-import/import.service';
import { serveDatabaseTask } from '../tasks/serveDatabaseTask';

serveDatabaseTask(importFile);
