import { BUILDINGS_MIN_ZOOM } from '@virage/contracts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useTranslation } from 'react-i18next';

import { formatErrorMessage } from '../../api/errors.ts';
import { Button } from '../../components/Button.tsx';

interface MapNoticeProps {
  map: MapLibreMap;
  zoom: number;
  error: Error | null;
  onRetry: () => void;
}

/** Says why the map shows no entrances. */
export function MapNotice({ map, zoom, error, onRetry }: MapNoticeProps) {
  const { t, i18n } = useTranslation();
  if (!error && zoom >= BUILDINGS_MIN_ZOOM) return null;
  return (
    <div className="map-banner map-notice" data-tone={error ? 'error' : undefined}>
      <span role="status">{error ? formatErrorMessage(error, i18n) : t('editor.map.tooFar')}</span>
      <Button variant="plain" onClick={error ? onRetry : () => map.zoomTo(BUILDINGS_MIN_ZOOM)}>
        {t(error ? 'common.retry' : 'editor.map.showEntrances')}
      </Button>
    </div>
  );
}
