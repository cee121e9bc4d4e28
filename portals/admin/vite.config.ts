import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      output: {
        // A chunk of its own stays in browsers' caches from one release to the next.
        codeSplitting: {
          groups: [{ name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ }],
        },
      },
    },
  },
});
