import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  clearScreen: false,
  // One bundle of about 300 kB compressed, so that no page needs a request to open.
  build: { chunkSizeWarningLimit: 1_100 },
  server: {
    strictPort: true,
    // The console calls the API on its own origin, as it does when the server serves it.
    proxy: { '^/(?!console|$)': { target: String(process.env.API_URL), ws: true } },
  },
});
