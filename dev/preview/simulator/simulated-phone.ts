import { createAppRuntime } from '@virage/mobile/src/app/create-app-runtime.ts';
import { createApiClients } from '@virage/mobile/src/services/api/create-api-clients.ts';
import { createSocketFactory } from '@virage/mobile/src/services/socket/create-socket-factory.ts';
import {
  selectActiveRoute,
  selectGuidanceSession,
} from '@virage/mobile/src/store/guidance-slice.ts';
import { restoreSettings } from '@virage/mobile/src/store/settings-slice.ts';

import { version } from '../../../package.json';
import { SAMPLE_LOCATIONS } from '../../sample-map/town-plan.ts';
import { ServerClient } from '../../server-client.ts';
import { fileStorage, keyValueStorage, tokenStorage } from '../browser-storage.ts';
import { fakeRoutingApi } from '../fakes/fake-routing-api.ts';
import { fakeSearchApi } from '../fakes/fake-search-api.ts';
import { createMapComponents } from '../map/create-map-components.tsx';
import { drawMap } from '../map/manual-drawing.ts';
import { getCamera, type MountedMap, toCameraOptions } from '../map/mounted-map.ts';
import { DriveController } from './drive-controller.ts';
import { Observable } from './observable.ts';
import { SimulatedCar } from './simulated-car.ts';
import { SimulatedClock } from './simulated-clock.ts';
import { SimulatedLocation } from './simulated-location.ts';
import { SimulatedNetwork } from './simulated-network.ts';
import { SimulatedOutputs } from './simulated-outputs.ts';
import type { PreviewParameters, SimulatorApi } from './simulator-api.ts';

function createCar(positionText?: string): SimulatedCar {
  const { southApproach } = SAMPLE_LOCATIONS;
  const [lat = southApproach.lat, lng = southApproach.lng, headingDeg = 0] =
    positionText?.split(',').map(Number) ?? [];
  return new SimulatedCar({ lat, lng }, headingDeg);
}

/** Builds the app's runtime on stand-ins for the phone's hardware. */
export function createSimulatedPhone({
  server = '',
  api,
  position,
  timeMs,
  permission = 'granted',
}: PreviewParameters) {
  const clock = new SimulatedClock(Number(timeMs ?? Date.now()));
  const car = createCar(position);
  const location = new SimulatedLocation(permission);
  const network = new SimulatedNetwork();
  const outputs = new SimulatedOutputs(clock, () => car.position);
  const isInForeground = new Observable(true);
  const mountedMap = new Observable<MountedMap | undefined>(undefined);
  const isMapFailing = new Observable(false);
  const backHandlers = new Set<() => boolean>();

  const runtime = createAppRuntime({
    appVersion: version,
    map: createMapComponents(server, mountedMap, isMapFailing),
    location,
    clock,
    speech: outputs.speech,
    notification: outputs.notification,
    keepAwake: outputs.keepAwake,
    sharing: outputs.sharing,
    systemLinks: outputs.systemLinks,
    isOnline: network.isOnline,
    isInForeground,
    keyValueStorage,
    fileStorage,
    tokenStorage,
    getLanguageTags: () => [...navigator.languages],
    subscribeToBackPress(handler) {
      backHandlers.add(handler);
      return () => void backHandlers.delete(handler);
    },
    createUuid: () => crypto.randomUUID(),
    createSocket: (getToken) => network.attachSocket(createSocketFactory(server)(getToken)),
    createApiClients: (getToken) =>
      network.wrapApiClients({
        ...createApiClients(server, getToken),
        ...(api === 'fake' && { routing: fakeRoutingApi, search: fakeSearchApi }),
      }),
  });
  location.backgroundListener = (fix) => void runtime.receiveBackgroundFixes([fix]);

  const getActiveRoute = () => selectActiveRoute(runtime.store.getState());
  const getMap = () => mountedMap.getValue()!.map;
  const drive = new DriveController({
    clock,
    car,
    getActiveRoute,
    emitFix: (fix) => location.emitFix(fix, isInForeground.getValue()),
    waitForResponses: () => network.waitForResponses(),
  });

  const sessionStates = ['idle'];
  runtime.store.subscribe(() => {
    const { state } = selectGuidanceSession(runtime.store.getState());
    if (state !== sessionStates.at(-1)) sessionStates.push(state);
  });

  const simulator: SimulatorApi = {
    setPosition: (point, headingDeg) => drive.setPosition(point, headingDeg),
    getPosition: () => car.position,
    driveRoute: (options) => drive.drivePath(options),
    drivePolyline: (polyline, options) => drive.drivePolyline(polyline, options),
    setCruiseSpeed: (speedKmh) => void (drive.speedKmh = speedKmh),
    missNextTurn: () => drive.missNextTurn(runtime.api.routing),
    jamRoadAhead: () => drive.jamRoadAhead(new ServerClient(server)),
    advanceSeconds: (durationS) => drive.fastForward(durationS),
    setTimeScale: (timeScale) => void (drive.timeScale = timeScale),
    getTimeMs: clock.getTimeMs,
    setGpsQuality: (quality) => void (drive.gpsQuality = quality),
    setLocationAccess(change) {
      // A user changes these in the system settings, and then returns to the app.
      isInForeground.setValue(false);
      location.access = { ...location.access, ...change };
      isInForeground.setValue(true);
    },
    setOnline: (isOnline) => network.isOnline.setValue(isOnline),
    isSocketConnected: runtime.services.socket.isConnected.getValue,
    setInForeground: (isVisible) => isInForeground.setValue(isVisible),
    setTheme: (theme) => void runtime.store.dispatch(restoreSettings({ theme })),
    setMapFailing: (isFailing) => isMapFailing.setValue(isFailing),
    setVoiceInstalled: (isInstalled) => void (outputs.isVoiceInstalled = isInstalled),
    pressBack: () =>
      // On Android an open Modal takes the press. Its web counterpart listens for Escape.
      document.querySelector('[aria-modal]')
        ? document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }))
        : [...backHandlers].reverse().some((handler) => handler()),
    openLink: (url) => outputs.linkListeners.forEach((listener) => listener(url)),
    getDeviceOutput: outputs.output.getValue,
    getActiveRoute,
    getSessionStates: () => sessionStates,
    getDrawnPolylines: () => [...mountedMap.getValue()!.polylineLayer.polylineById.values()],
    panMap(center, zoom = getCamera(getMap()).zoom) {
      const map = getMap().jumpTo(toCameraOptions({ ...getCamera(getMap()), center, zoom }), {
        originalEvent: new Event('pan'),
      });
      const { x, y } = map.project(map.getCenter());
      const { left, top } = map.getContainer().getBoundingClientRect();
      return { x: left + x, y: top + y };
    },
    getMapCamera: () => getCamera(getMap()),
    isMapIdle: () => !mountedMap.getValue() || (getMap().loaded() && !getMap().isMoving()),
    drawMap: () => mountedMap.getValue() && drawMap(getMap()),
  };

  return { runtime, simulator };
}
