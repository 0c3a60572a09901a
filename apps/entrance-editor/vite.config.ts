import { defineConfig } from 'vite';

export default defineConfig({
  // Relative, so that the site also works behind a proxy that adds a path prefix.
  base: './',
  build: {
    // MapLibre alone is 1 MB. Only a desktop browser loads its chunk.
    chunkSizeWarningLimit: 1500,
    // The libraries' "use client" directives matter only to server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
