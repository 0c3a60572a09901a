import { type Building, ENTRANCE_MAX_SNAP_DISTANCE_M, type Point } from '@virage/contracts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventListener } from 'usehooks-ts';

import { Button } from '../../components/Button.tsx';
import { Icon } from '../../components/Icon.tsx';
import { findBuildingAt, projectOntoOutline } from '../../lib/outline.ts';
import { MapMarker } from '../map/MapMarker.tsx';
import { useMapEvent } from '../map/useMapEvent.ts';
import type { ApplyChange } from './useEntranceEdits.ts';

interface EntrancePlacementProps {
  map: MapLibreMap;
  building: Building;
  onChange: ApplyChange;
  onEnd: () => void;
}

/** Shows where on the outline a click would put the new entrance, and adds it on that click. */
export function EntrancePlacement({ map, building, onChange, onEnd }: EntrancePlacementProps) {
  const { t } = useTranslation();
  const [previewPoint, setPreviewPoint] = useState<Point>();
  const [wasClickTooFar, setWasClickTooFar] = useState(false);

  function snapPoint(point: Point): Point | undefined {
    return (
      findBuildingAt([building], point, ENTRANCE_MAX_SNAP_DISTANCE_M) &&
      projectOntoOutline(building, point).point
    );
  }

  useEffect(() => map.getCanvas().focus(), [map]);
  useEventListener('keydown', ({ key }) => key === 'Escape' && onEnd());
  useMapEvent(map, 'mousemove', (point) => setPreviewPoint(snapPoint(point)));
  useMapEvent(map, 'click', (point) => {
    const snappedPoint = snapPoint(point);
    if (!snappedPoint) return setWasClickTooFar(true);
    onEnd();
    void onChange({ kind: 'add', request: { buildingId: building.id, ...snappedPoint } });
  });

  return (
    <>
      <p className={wasClickTooFar ? 'warning-notice' : 'info-notice'} role="status">
        {t(wasClickTooFar ? 'common.errors.ENTRANCE_TOO_FAR' : 'editor.placementHint')}
      </p>
      <Button onClick={onEnd}>{t('common.cancel')}</Button>
      {previewPoint && (
        <MapMarker map={map} point={previewPoint}>
          <span className="map-marker passive-marker">
            <Icon name="add" />
          </span>
        </MapMarker>
      )}
    </>
  );
}
