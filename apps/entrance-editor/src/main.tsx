import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import './styles/base.css';

import { createI18n } from '@virage/i18n';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';

import { App } from './app/App.tsx';
import { getInitialLanguage } from './lib/language.ts';
import { createThemeCss } from './styles/theme-css.ts';

document.head.appendChild(document.createElement('style')).textContent = createThemeCss();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <I18nextProvider i18n={createI18n(getInitialLanguage())}>
      <App />
    </I18nextProvider>
  </StrictMode>,
);
