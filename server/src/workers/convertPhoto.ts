import { convertPhoto } from '../modules/photos/convertPhoto';
import { serveTask } from '../tasks/serveTask';

serveTask(({ argument }) => convertPhoto(argument));
