import type { Coordinate, Point, Route } from '@virage/contracts';
import type { ThemeName } from '@virage/theme';

export type GpsQuality = 'good' | 'weak' | 'none';

export interface LocationAccessChange {
  foregroundPermission?: 'undetermined' | 'denied' | 'granted';
  isBackgroundGranted?: boolean;
  isPrecise?: boolean;
  areServicesEnabled?: boolean;
}

/** A drive ends at the first of these limits that it reaches, or else at the end of its path. */
export interface DriveOptions {
  /** Default 50. */
  speedKmh?: number;
  durationS?: number;
  distanceM?: number;
  remainingDistanceM?: number;
  /** Shifts every fix this far to the right of the car. */
  lateralOffsetM?: number;
  /** Stops the clock after the last fix, until the next call that passes time. Otherwise the car stands. */
  shouldFreezeTime?: boolean;
}

export interface SpokenPrompt {
  text: string;
  language: string;
  volume: number;
  timeMs: number;
  position: Point;
}

/** What the app has made the simulated phone do. */
export interface DeviceOutput {
  spokenPrompts: SpokenPrompt[];
  /** The prompt that is being spoken. */
  caption?: string;
  notification?: { title: string; body: string };
  sharedTexts: string[];
  copiedTexts: string[];
  /** URLs, and `app-settings` or `location-settings`. */
  openedLinks: string[];
  keepAwakeLockCount: number;
}

export interface DrawnPolyline {
  polyline: readonly Coordinate[];
  color: string;
  width: number;
  zIndex: number;
}

/** Controls the simulated phone and car. The side panel and the Chromium tests call it. */
export interface SimulatorApi {
  setPosition(position: Point, headingDeg?: number): void;
  getPosition(): Point;
  /** Follows the app's route, reroutes included, as fast as the app and the server keep up. */
  driveRoute(options?: DriveOptions): Promise<void>;
  /** Follows `polyline` from the point on it that is nearest the car, whatever the app's route is. */
  drivePolyline(polyline: Coordinate[], options?: DriveOptions): Promise<void>;
  /** Follows the app's route while time passes by itself. 0 stops the car. */
  setCruiseSpeed(speedKmh: number): void;
  /** Makes the car take another road at the route's next turn. */
  missNextTurn(): Promise<void>;
  /**
   * Has simulated drivers jam the route, and waits in place for the app's next refresh.
   * Resolves to false if the rest of the route has no way round.
   */
  jamRoadAhead(): Promise<boolean>;
  /** Passes time, with one fix a second. */
  advanceSeconds(durationS: number): Promise<void>;
  /** Simulated seconds for each real second. */
  setTimeScale(timeScale: number): void;
  getTimeMs(): number;
  setGpsQuality(quality: GpsQuality): void;
  setLocationAccess(change: LocationAccessChange): void;
  setOnline(isOnline: boolean): void;
  isSocketConnected(): boolean;
  setInForeground(isInForeground: boolean): void;
  /** Changes the theme setting as another device's sync would. */
  setTheme(theme: ThemeName): void;
  /** Makes the map view throw while it renders, which shows the crash screen. */
  setMapFailing(isFailing: boolean): void;
  setVoiceInstalled(isVoiceInstalled: boolean): void;
  /** Presses Android's back button. Returns false if the app let the system handle it. */
  pressBack(): boolean;
  openLink(url: string): void;
  getDeviceOutput(): DeviceOutput;
  getActiveRoute(): Route | undefined;
  /** Every state that the guidance session has been in; the last is the current one. */
  getSessionStates(): string[];
  getDrawnPolylines(): DrawnPolyline[];
  /** Shows `center` as a user's pan would. Returns its position on the page. */
  panMap(center: Point, zoom?: number): { x: number; y: number };
  getMapCamera(): { center: Point; zoom: number; headingDeg: number; pitchDeg: number };
  /** The camera is still, and every tile in view has loaded or failed. */
  isMapIdle(): boolean;
  drawMap(): void;
}

/** The parameters of the preview's URL. */
export interface PreviewParameters {
  /** `phone` shows the app alone, without the frame and the side panel. */
  view?: 'phone';
  api?: 'fake';
  /** Replaces `EXPO_PUBLIC_API_URL`. */
  server?: string;
  /** The car's start: `lat,lng` or `lat,lng,heading`. */
  position?: string;
  /** The clock's start, in milliseconds since the Unix epoch. */
  timeMs?: string;
  permission?: LocationAccessChange['foregroundPermission'];
  /** The system font scale, such as `1.5`. */
  fontScale?: string;
  /** `manual` draws the basemap and its lines only on `drawMap`. */
  mapDrawing?: 'manual';
}

declare global {
  interface Window {
    /** Set in the window that runs the app. */
    simulator?: SimulatorApi;
  }
}
