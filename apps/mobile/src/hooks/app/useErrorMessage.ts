import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatErrorMessage } from '../../lib/api-error.ts';

export function useErrorMessage(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return useCallback((error) => formatErrorMessage(error, i18n), [i18n]);
}
