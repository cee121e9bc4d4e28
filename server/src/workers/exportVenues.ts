import { exportVenues } from '../modules/content-import/export.service';
import { serveDatabaseTask } from '../tasks/serveDatabaseTask';

serveDatabaseTask(exportVenues);
