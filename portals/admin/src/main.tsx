import '@fontsource/quicksand/500.css';
import '@fontsource/quicksand/600.css';
import '@fontsource/quicksand/700.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { preloadEditorPages } from './routes';

/** Lets the first page load before the others. */
const PRELOAD_DELAY_MS = 1000;

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
setTimeout(preloadEditorPages, PRELOAD_DELAY_MS);
