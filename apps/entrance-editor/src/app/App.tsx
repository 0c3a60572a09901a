import { lazy, Suspense, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { getDeviceTraits, isDesktopComputer } from '../lib/device.ts';
import { NoticePage } from './NoticePage.tsx';

const Editor = lazy(() => import('./Editor.tsx'));

export function App() {
  const { t, i18n } = useTranslation();

  useEffect(() => {
    document.documentElement.lang = i18n.language;
    document.title = `${t('editor.title')} · Virage`;
  }, [t, i18n.language]);

  if (!isDesktopComputer(getDeviceTraits())) {
    return (
      <NoticePage
        icon="desktop"
        title={t('editor.desktopOnly.title')}
        message={t('editor.desktopOnly.message')}
      />
    );
  }
  return (
    <ErrorBoundary
      fallback={
        <NoticePage
          icon="alert"
          title={t('editor.crash.title')}
          message={t('editor.crash.message')}
        />
      }
    >
      <Suspense>
        <Editor />
      </Suspense>
    </ErrorBoundary>
  );
}
