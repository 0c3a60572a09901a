import { LANGUAGES } from '@virage/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import logoUrl from '../assets/logo.svg';
import { storeLanguage } from '../lib/language.ts';

export function SiteHeader({ children }: { children?: ReactNode }) {
  const { t, i18n } = useTranslation();

  function changeLanguage(language: string): void {
    storeLanguage(language);
    void i18n.changeLanguage(language);
  }

  return (
    <header className="site-header">
      <div className="brand-row">
        <img src={logoUrl} alt="" />
        <span>Virage</span>
        <select
          aria-label={t('editor.language')}
          value={i18n.language}
          onChange={(event) => changeLanguage(event.target.value)}
        >
          {LANGUAGES.map((language) => (
            <option key={language} value={language} lang={language}>
              {t('editor.languageName', { lng: language })}
            </option>
          ))}
        </select>
      </div>
      <div>
        <h1>{t('editor.title')}</h1>
        <p>{t('editor.tagline')}</p>
      </div>
      {children}
    </header>
  );
}
