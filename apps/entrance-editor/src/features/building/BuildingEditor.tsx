import { type Building, MAX_ENTRANCES_PER_BUILDING } from '@virage/contracts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.tsx';
import { BuildingHeading } from './BuildingHeading.tsx';
import { EntranceItem } from './EntranceItem.tsx';
import { EntrancePlacement } from './EntrancePlacement.tsx';
import type { ApplyChange } from './useEntranceEdits.ts';

interface BuildingEditorProps {
  map: MapLibreMap;
  building: Building;
  canEdit: boolean;
  /** The next click on the map adds an entrance. */
  isPlacing: boolean;
  onPlacingChange: (isPlacing: boolean) => void;
  /** Present when signed out. */
  onSignIn?: () => void;
  onChange: ApplyChange;
  onClose: () => void;
}

export function BuildingEditor({
  map,
  building,
  canEdit,
  isPlacing,
  onPlacingChange,
  onSignIn,
  onChange,
  onClose,
}: BuildingEditorProps) {
  const { t } = useTranslation();
  const { entrances } = building;

  return (
    <div className="building-editor">
      <BuildingHeading building={building} onClose={onClose} />
      {entrances.length > 0 ? (
        <ul className="card" aria-label={t('editor.entrances')}>
          {entrances.map((entrance, index) => (
            <EntranceItem
              key={entrance.id}
              map={map}
              building={building}
              entrance={entrance}
              ordinal={index + 1}
              canEdit={canEdit}
              onChange={onChange}
            />
          ))}
        </ul>
      ) : (
        <p className="card list-row supporting-text">{t('editor.noEntrances')}</p>
      )}
      <div className="building-actions">
        {onSignIn && (
          <Button variant="primary" onClick={onSignIn}>
            {t('editor.signInToEdit')}
          </Button>
        )}
        {isPlacing && (
          <EntrancePlacement
            map={map}
            building={building}
            onChange={onChange}
            onEnd={() => onPlacingChange(false)}
          />
        )}
        {canEdit && !isPlacing && (
          <>
            {entrances.length > 0 && <p className="supporting-text">{t('editor.moveHint')}</p>}
            <Button
              variant="primary"
              icon="add"
              disabled={entrances.length >= MAX_ENTRANCES_PER_BUILDING}
              onClick={() => onPlacingChange(true)}
            >
              {t('editor.addEntrance')}
            </Button>
          </>
        )}
      </div>
    </div>
  );
}
