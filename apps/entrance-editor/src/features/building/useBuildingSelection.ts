import type { Building, Point } from '@virage/contracts';
import { useEffect, useState } from 'react';

import { findBuildingAt, WALL_TOLERANCE_M } from '../../lib/outline.ts';

const URL_PARAMETER = 'building';

/** A link selects by `id` and a click by `point`; `building` follows once it has loaded. */
interface Selection {
  id?: string | null;
  point?: Point;
  building?: Building;
  /** The list that the selection was last looked up in. */
  source?: Building[];
}

/** The selected building stays selected outside the viewport, and its id is part of the URL. */
export function useBuildingSelection(buildings: Building[]) {
  const [selection, setSelection] = useState<Selection>(() => ({
    id: new URLSearchParams(location.search).get(URL_PARAMETER),
  }));

  if (selection.source !== buildings) {
    const { id, point } = selection;
    const building = point
      ? findBuildingAt(buildings, point, WALL_TOLERANCE_M)
      : buildings.find((candidate) => candidate.id === id);
    setSelection({ ...(building ? { id: building.id, building } : selection), source: buildings });
  }

  useEffect(() => {
    const url = new URL(location.href);
    if (selection.id) url.searchParams.set(URL_PARAMETER, selection.id);
    else url.searchParams.delete(URL_PARAMETER);
    history.replaceState(history.state, '', url);
  }, [selection.id]);

  return {
    selectedBuilding: selection.building,
    selectBuilding: (building: Building | undefined) =>
      setSelection({ id: building?.id, building, source: buildings }),
    selectBuildingAt: (point: Point) => setSelection({ point }),
  };
}
