import type { BoundingBox, Coordinate, Language, Point } from '@virage/contracts';
import type { ThemeName } from '@virage/theme';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapCamera {
  /** Drawn at the centre of the area inside the map's `padding`. */
  center: Point;
  /** The world is 256 dp wide at zoom 0. */
  zoom: number;
  headingDeg: number;
  pitchDeg: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  center: Point;
  zoom: number;
  bounds: BoundingBox;
}

export interface MapHandle {
  /** Jumps when `durationMs` is 0. A call before the map has loaded takes effect once it has. */
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialCamera: MapCamera;
  /** The edges that panels and sheets cover. The map's credit stays inside them. */
  padding: MapPadding;
  theme: ThemeName;
  language: Language;
  accessibilityLabel: string;
  onPress: (point: Point) => void;
  onLongPress: (point: Point) => void;
  /** The user has started to pan, zoom or rotate. */
  onGestureStart: () => void;
  /** The camera has stopped, or the map has loaded. It fires after every jump. */
  onViewportChange: (viewport: MapViewport) => void;
  /** Elements that render, at any depth, only `MapPolyline` and `MapMarker`. */
  children: ReactNode;
}

export interface MapPolylineProps {
  polyline: readonly Coordinate[];
  color: string;
  width: number;
  zIndex: number;
  onPress?: () => void;
}

export interface MapMarkerProps {
  /** The marker is centred on it. */
  point: Point;
  zIndex: number;
  accessibilityLabel: string;
  /** Makes the marker lie flat and point this way, clockwise from north. */
  headingDeg?: number;
  onPress?: () => void;
  /** The Google map draws it once, as a bitmap: change the element's `key` when its look changes. */
  children: ReactNode;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  MapPolyline: ComponentType<MapPolylineProps>;
  MapMarker: ComponentType<MapMarkerProps>;
}
