import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDistanceM, toCoordinate } from '@virage/geo';
import { COLORS } from '@virage/theme';

import { ApiError } from '../src/lib/api-error.ts';
import { selectSessionState } from '../src/store/guidance-slice.ts';
import { selectSettings } from '../src/store/settings-slice.ts';
import { driveEast, getRoutePoint, startGuidance } from '../test/guidance-screen.ts';
import { advanceTimers, createRoute, pressControl, renderTripApp } from '../test/trip-fixtures.ts';

async function renderGuidance(options) {
  const app = await renderTripApp();
  await startGuidance(app, options);
  await driveEast(app, 0, 100);
  return app;
}

const getSessionState = ({ runtime }) => selectSessionState(runtime.store.getState());

test('a fix re-renders neither the route overlay, the map, the controls nor other screens', async () => {
  const app = await renderTripApp();
  fireEvent.press(screen.getByText('Menu'));
  await screen.findByText('Favorites');
  fireEvent.press(screen.getByText('Map'));
  await startGuidance(app);
  await driveEast(app, 0, 100);
  // A component that renders again gives its host view a new props object.
  const getStaticProps = () =>
    [
      screen.getByTestId('map'),
      ...screen
        .getAllByTestId('polyline')
        .filter(({ props }) => props.color !== COLORS.day.dividerLine),
      screen.getByRole('button', { name: 'Mute' }),
      screen.getByText('Favorites', { includeHiddenElements: true }),
    ].map(({ props }) => props);
  const propsBefore = getStaticProps();

  await driveEast(app, 100, 700);

  expect(screen.getByText(/^1\.1\skm$/)).toBeOnTheScreen();
  expect(getStaticProps().map((props, index) => props === propsBefore[index])).toEqual(
    Array(5).fill(true),
  );
});

test('the camera moves evenly between two fixes, heading-up', async () => {
  const app = await renderGuidance();
  await advanceTimers(1100);
  app.cameras.length = 0;

  await driveEast(app, 100, 120);
  await advanceTimers(1100);

  const stepsM = app.cameras
    .slice(1)
    .map(({ center }, index) => getDistanceM(center, app.cameras[index].center));
  expect(stepsM.length).toBeGreaterThan(25);
  expect(Math.max(...stepsM)).toBeLessThan(1);
  expect(getDistanceM(app.cameras.at(-1).center, getRoutePoint(140))).toBeLessThan(2);
  expect(app.cameras.at(-1).headingDeg).toBeCloseTo(90, 0);
});

test('a pan stops the camera until Recenter, or until the map has lain untouched', async () => {
  const app = await renderGuidance();
  fireEvent(screen.getByTestId('map'), 'gestureStart');
  app.cameras.length = 0;
  await driveEast(app, 100, 200);
  await advanceTimers(1000);
  expect(app.cameras).toEqual([]);

  await pressControl('Recenter');
  expect(app.cameras).not.toEqual([]);

  fireEvent(screen.getByTestId('map'), 'gestureStart');
  expect(screen.getByText('Recenter')).toBeOnTheScreen();
  await driveEast(app, 200, 460);
  expect(screen.queryByText('Recenter')).toBeNull();
});

test('Overview shows the route north-up, and Recenter follows the car again', async () => {
  const app = await renderGuidance();
  await pressControl('Overview');
  expect(app.cameras.at(-1)).toMatchObject({ headingDeg: 0, pitchDeg: 0 });
  await pressControl('Recenter');
  expect(app.cameras.at(-1).headingDeg).toBeCloseTo(90, 0);
});

test('the back button asks before it ends the drive', async () => {
  const app = await renderGuidance();
  act(() => void app.pressBack());
  await pressControl('Keep driving');
  expect(getSessionState(app)).toBe('guiding');

  await pressControl('End');
  await pressControl('End drive');
  expect(getSessionState(app)).toBe('ended');
  await startGuidance(app);
  expect(screen.queryByText('End this drive?')).toBeNull();
});

test('Mute silences the prompts', async () => {
  const app = await renderGuidance();
  await pressControl('Mute');
  app.spokenTexts.length = 0;
  await driveEast(app, 100, 1800);
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  expect(app.spokenTexts).toEqual([]);
});

test('the first drive asks about the background and about sharing speeds, and no later one does', async () => {
  const app = await renderGuidance({ isFirstDrive: true });
  expect(screen.getByText(/drain the battery/)).toBeOnTheScreen();
  await pressControl('Turn on');
  await pressControl('Don’t share');
  await advanceTimers(100);
  expect(selectSettings(app.runtime.store.getState())).toMatchObject({
    backgroundGuidance: true,
    shareSpeeds: false,
  });

  screen.unmount();
  await renderTripApp({
    storageEntries: app.storageEntries,
    locationAccess: { isBackgroundGranted: true },
  });
  await pressControl('Resume');
  await screen.findByRole('button', { name: 'End' });
  expect(screen.queryByText(/drain the battery|share your speed/)).toBeNull();
});

test('shows a weak signal, and the notice on return from the background for a limited time', async () => {
  const app = await renderGuidance();
  await driveEast(app, 100, 160, { accuracyM: 80 });
  expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  await driveEast(app, 160, 220);

  await act(async () => app.isInForeground.setValue(false));
  await act(async () => app.clock.advanceTime(20_000));
  await act(async () => app.isInForeground.setValue(true));
  await act(async () => app.isOnline.setValue(false));
  await driveEast(app, 220, 280);
  expect(screen.getByText(/paused while Virage was in the background/)).toBeOnTheScreen();

  await driveEast(app, 280, 600);
  expect(screen.queryByText(/paused while Virage/)).toBeNull();
  expect(screen.getByText('No connection. Guidance continues')).toBeOnTheScreen();
});

test('offline and off the route, shows the distance back to it', async () => {
  const app = await renderGuidance();
  await act(async () => app.isOnline.setValue(false));
  await driveEast(app, 100, 300, { northM: 60 });
  expect(screen.getByLabelText(/^60\sm\. Head to the route$/)).toBeOnTheScreen();

  await driveEast(app, 300, 400);
  expect(screen.queryByText('Head to the route')).toBeNull();
});

test('shows the lanes only near their manoeuvre', async () => {
  const route = createRoute(1, 130);
  const lanes = [
    { directions: ['left'] },
    { directions: ['straight', 'right'], activeDirection: 'right' },
  ];
  route.steps.splice(1, 0, { ...route.steps[0], maneuver: 'keep_right', polylineIndex: 1, lanes });
  const app = await renderGuidance({ route });
  expect(screen.queryByLabelText(/^Lanes/)).toBeNull();

  await driveEast(app, 100, 500);
  expect(screen.getByLabelText('Lanes to use, from the left: 2 of 2')).toBeOnTheScreen();
});

test.each([
  [false, 'Speed camera', 1],
  [true, 'Danger zone', 0],
])(
  'a camera with isKindConcealed %s shows as "%s", with %i pins',
  async (isKindConcealed, text, pinCount) => {
    const zone = {
      ...getRoutePoint(200),
      id: 'camera',
      kind: 'camera',
      offsetM: 200,
      radiusM: 150,
      speedLimitKmh: 50,
      speedLimitSource: 'posted',
      isKindConcealed,
    };
    await renderGuidance({ route: createRoute(1, 130, { dangerZones: [zone] }) });
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText('Speed camera')).toHaveLength(pinCount);
    expect(screen.getByLabelText('Speed 72 km/h, over the limit')).toBeOnTheScreen();
  },
);

test('where no parking loop fits, offers the next spot and then shows the way on foot', async () => {
  const app = await renderGuidance();
  const spot = {
    ...getRoutePoint(1600),
    placeId: 'way/1',
    name: 'Parking Hoche',
    kind: 'underground',
    distanceM: 200,
    hasFee: true,
    capacity: 740,
  };
  const polyline = [1400, 1500, 1600].map(getRoutePoint).map(({ lat, lng }) => [lat, lng]);
  app.api.search.findParkingSpots = async () => [spot];
  app.api.routing.findParkingLoop = jest.fn().mockRejectedValue(new ApiError('ROUTE_NOT_FOUND'));
  app.api.routing.findRoutes.mockResolvedValue([
    createRoute(2, 20, { polyline, destination: spot }),
  ]);
  expect(screen.queryByText('Parking')).toBeNull();

  await driveEast(app, 100, 1400);
  await pressControl('Parking');
  await screen.findByText('Underground · Paid · 740 spaces');
  await pressControl('Spot too tight');
  await screen.findByText('There is no short loop from here. The next spot is Parking Hoche.');
  await pressControl('Drive to the next spot');
  await advanceTimers(10);
  await driveEast(app, 1400, 1600);

  expect(screen.getByLabelText(/^2\d0\sm\. On foot to Pharmacie du Thabor$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Parking' })).toBeOnTheScreen();
});

test('shows the following manoeuvre when it is close, then the entrance and its side', async () => {
  const entrance = { ...getRoutePoint(1800), id: 'node/1', label: '2' };
  const route = createRoute(1, 130, { entrance });
  route.polyline[1] = toCoordinate(getRoutePoint(1740));
  route.steps[1].arrivalSide = 'right';
  route.steps.splice(1, 0, {
    ...route.steps[0],
    maneuver: 'keep_left',
    polylineIndex: 1,
    distanceM: 60,
    durationS: 4,
  });
  const app = await renderGuidance({ route });

  await driveEast(app, 100, 1660);
  expect(screen.getByText('Then')).toBeOnTheScreen();
  await driveEast(app, 1660, 1800);
  expect(screen.getByText('Entrance 2 is on your right')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entrance 2').props.point).toEqual(entrance);
});
