import { registerRootComponent } from 'expo';
import { reportFontScale } from './src/browser/reportFontScale';
import { Preview } from './src/Preview';

reportFontScale();
registerRootComponent(Preview);
