import { registerRootComponent } from 'expo';
import { reportFontScale } from './src/browser/reportFontScale';
import './src/browser/coveredScreens.css';
import { Preview } from './src/Preview';

reportFontScale();
registerRootComponent(Preview);
