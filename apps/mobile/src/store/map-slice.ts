import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MapLayout } from '../lib/map-camera.ts';
import type { MapPadding, MapViewport } from '../ports/map.ts';

interface MapState {
  width: number;
  height: number;
  /** What each mounted panel or sheet covers. */
  paddingById: Record<string, Partial<MapPadding>>;
  viewport?: MapViewport;
  /** The camera follows the car, until the user moves the map. */
  isFollowing: boolean;
}

const initialState: MapState = { width: 0, height: 0, paddingById: {}, isFollowing: true };

function createEdgeSelector(edge: keyof MapPadding) {
  return ({ paddingById }: MapState) =>
    Math.ceil(Math.max(0, ...Object.values(paddingById).map((padding) => padding[edge] ?? 0)));
}

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    setMapSize(state, { payload }: PayloadAction<{ width: number; height: number }>) {
      state.width = payload.width;
      state.height = payload.height;
    },
    setMapPadding(state, { payload }: PayloadAction<{ id: string; padding: Partial<MapPadding> }>) {
      state.paddingById[payload.id] = payload.padding;
    },
    removeMapPadding(state, { payload: id }: PayloadAction<string>) {
      delete state.paddingById[id];
    },
    setMapViewport(state, { payload }: PayloadAction<MapViewport>) {
      state.viewport = payload;
    },
    setMapFollowing(state, { payload }: PayloadAction<boolean>) {
      state.isFollowing = payload;
    },
  },
  selectors: {
    selectMapViewport: ({ viewport }) => viewport,
    selectIsMapFollowing: ({ isFollowing }) => isFollowing,
    selectMapLayout: createSelector(
      [
        ({ width }: MapState) => width,
        ({ height }: MapState) => height,
        createEdgeSelector('top'),
        createEdgeSelector('right'),
        createEdgeSelector('bottom'),
        createEdgeSelector('left'),
      ],
      (width, height, top, right, bottom, left): MapLayout => ({
        width,
        height,
        padding: { top, right, bottom, left },
      }),
    ),
  },
});

export const { setMapSize, setMapPadding, removeMapPadding, setMapViewport, setMapFollowing } =
  mapSlice.actions;
export const { selectMapViewport, selectIsMapFollowing, selectMapLayout } = mapSlice.selectors;
