import 'maplibre-gl/dist/maplibre-gl.css';
import '../styles/controls.css';
import '../styles/map.css';
import '../styles/side-panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { getErrorResponse } from '../api/errors.ts';
import { EditorPage } from './EditorPage.tsx';

// The map draws each glyph once, so every subset of the font must be loaded first. Without it, a system font serves.
await document.fonts.load('1em Inter', 'aşяқ').catch(() => {});

const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && !getErrorResponse(error),
    },
    mutations: { networkMode: 'always' },
  },
});

export default function Editor() {
  return (
    <QueryClientProvider client={queryClient}>
      <EditorPage />
    </QueryClientProvider>
  );
}
