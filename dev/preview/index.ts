import { registerRootComponent } from 'expo';
import { Preview } from './src/Preview';

registerRootComponent(Preview);
