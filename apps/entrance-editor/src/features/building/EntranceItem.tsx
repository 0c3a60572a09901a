import {
  type Building,
  type Entrance,
  ENTRANCE_LABEL_MAX_LENGTH,
  findTextViolation,
  normalizeUserText,
  type Point,
} from '@virage/contracts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { type KeyboardEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { Icon } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { moveAlongOutline, projectOntoOutline } from '../../lib/outline.ts';
import { MapMarker } from '../map/MapMarker.tsx';
import type { ApplyChange } from './useEntranceEdits.ts';

const STEP_BY_KEY_M: Record<string, number> = {
  ArrowRight: 0.5,
  ArrowUp: 0.5,
  ArrowLeft: -0.5,
  ArrowDown: -0.5,
};
/** A series of key presses is saved as one edit. */
const KEY_SAVE_DELAY_MS = 700;
const LABEL_LIMITS = { minLength: 0, maxLength: ENTRANCE_LABEL_MAX_LENGTH };

interface EntranceItemProps {
  map: MapLibreMap;
  building: Building;
  entrance: Entrance;
  /** The position in the list, which names the controls for screen readers. */
  ordinal: number;
  canEdit: boolean;
  onChange: ApplyChange;
}

/** One entrance: its row in the list and its marker on the map, which highlight each other. */
export function EntranceItem({
  map,
  building,
  entrance,
  ordinal,
  canEdit,
  onChange,
}: EntranceItemProps) {
  const { t } = useTranslation();
  const row = useRef<HTMLLIElement>(null);
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const [draftPoint, setDraftPoint] = useState<Point>();
  const [draftLabel, setDraftLabel] = useState<string>();
  const point = draftPoint ?? entrance;
  const savedLabel = entrance.label ?? '';
  const label = draftLabel ?? savedLabel;
  const labelViolation = findTextViolation(draftLabel ?? '', LABEL_LIMITS);
  const isHighlighted = isHovered || isFocused;

  function saveEntrance({ lat, lng }: Point): Promise<boolean> {
    const request = { lat, lng, label: labelViolation ? savedLabel : label };
    return onChange({ kind: 'update', entranceId: entrance.id, request });
  }

  /** After a failure, the marker returns to its saved position. */
  async function savePoint(newPoint: Point): Promise<void> {
    setDraftPoint(newPoint);
    await saveEntrance(newPoint);
    setDraftPoint((current) => (current === newPoint ? undefined : current));
  }

  /** After a failure, the typed text stays in the field. */
  async function saveLabel(): Promise<void> {
    if (labelViolation) return;
    const isSaved = normalizeUserText(label) === savedLabel || (await saveEntrance(point));
    if (isSaved) setDraftLabel((current) => (current === label ? undefined : current));
  }

  const savePointLater = useDebouncedCallback(savePoint, KEY_SAVE_DELAY_MS);

  function moveByKey(event: KeyboardEvent): void {
    const stepM = STEP_BY_KEY_M[event.key];
    if (!stepM || !canEdit) return;
    // The map would pan on the same keys.
    event.stopPropagation();
    event.preventDefault();
    const newPoint = moveAlongOutline(building, point, stepM);
    setDraftPoint(newPoint);
    void savePointLater(newPoint);
  }

  return (
    <li
      ref={row}
      className="list-row entrance-row"
      data-highlighted={isHighlighted}
      onMouseEnter={() => setIsHovered(true)}
      onMouseLeave={() => setIsHovered(false)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    >
      <span className="icon-tile">
        <Icon name="entrance" />
      </span>
      {canEdit ? (
        <>
          <div>
            <input
              aria-invalid={labelViolation !== undefined}
              aria-label={t('editor.labelField', { ordinal })}
              placeholder={t('editor.labelPlaceholder')}
              maxLength={ENTRANCE_LABEL_MAX_LENGTH}
              value={label}
              onChange={(event) => setDraftLabel(event.target.value)}
              onKeyDown={(event) => event.key === 'Enter' && event.currentTarget.blur()}
              onBlur={() => void saveLabel()}
            />
            {labelViolation && (
              <p className="error-text" role="alert">
                {t(`common.errors.${labelViolation}`)}
              </p>
            )}
          </div>
          <IconButton
            icon="remove"
            label={t('editor.removeEntrance', { ordinal })}
            onClick={({ detail: clickCount }) => {
              // The second click of a double click lands on the row that has moved up.
              if (clickCount < 2) void onChange({ kind: 'remove', entranceId: entrance.id });
            }}
          />
        </>
      ) : (
        <span className={savedLabel ? undefined : 'supporting-text'}>
          {savedLabel ? t('place.entrance', { label: savedLabel }) : t('editor.noLabel')}
        </span>
      )}
      <MapMarker
        map={map}
        point={point}
        dragging={
          canEdit
            ? {
                constrainPoint: (dragged) => projectOntoOutline(building, dragged).point,
                onEnd: (dropped) => void savePoint(dropped),
              }
            : undefined
        }
      >
        <button
          type="button"
          className="map-marker"
          data-highlighted={isHighlighted}
          data-draggable={canEdit}
          aria-label={t(canEdit ? 'editor.moveEntrance' : 'editor.showEntrance', { ordinal })}
          onPointerDown={(event) => event.currentTarget.focus()}
          onFocus={() => row.current?.scrollIntoView({ block: 'nearest' })}
          onBlur={() => void savePointLater.flush()}
          onKeyDownCapture={moveByKey}
          onClickCapture={(event) => event.stopPropagation()}
        >
          {savedLabel || <Icon name="entrance" />}
        </button>
      </MapMarker>
    </li>
  );
}
