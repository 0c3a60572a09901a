import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBoundingBoxAround, getDistanceM } from '@virage/geo';
import { COLORS } from '@virage/theme';

import { ApiError } from '../src/lib/api-error.ts';
import { openIncidentDetails } from '../src/store/incidents-slice.ts';
import { changeSettings } from '../src/store/settings-slice.ts';
import { clearUserData } from '../src/store/user-data-actions.ts';
import {
  createIncident,
  driveEast,
  getRoutePoint,
  signInDriver,
  startGuidance,
} from '../test/guidance-screen.ts';
import { advanceTimers, pressControl, renderTripApp } from '../test/trip-fixtures.ts';

async function showViewport(offsetM) {
  const center = getRoutePoint(offsetM);
  fireEvent(screen.getByTestId('map'), 'viewportChange', {
    center,
    zoom: 15,
    bounds: getBoundingBoxAround(center, 900),
  });
  await advanceTimers(600);
  await advanceTimers(10);
}

async function renderSignedInApp(options) {
  const app = await renderTripApp(options);
  app.api.incidents = {
    sendReport: jest.fn(async (report) => createIncident(0, { id: report.id, authorId: 'driver' })),
    sendVote: jest.fn(async () => createIncident(900, { confirmations: 1 })),
  };
  await act(async () => signInDriver(app.runtime));
  return app;
}

const getLineColors = () => screen.queryAllByTestId('polyline').map(({ props }) => props.color);

test('the traffic layer refreshes by itself, ignores small pans, and follows its toggle and setting', async () => {
  const app = await renderTripApp();
  const segment = {
    id: '1',
    polyline: [
      [48.11, -1.68],
      [48.11, -1.67],
    ],
  };
  const findSegments = jest
    .fn()
    .mockResolvedValueOnce([{ ...segment, level: 'slow' }])
    .mockResolvedValue([{ ...segment, level: 'jam' }]);
  app.api.traffic = { findSegments };

  await showViewport(0);
  await showViewport(5);
  expect(getLineColors()).toEqual([COLORS.day.trafficSlow]);
  await advanceTimers(30_000);
  expect(getLineColors()).toEqual([COLORS.day.trafficJam]);

  await pressControl('Traffic', 'switch');
  await advanceTimers(30_000);
  expect(getLineColors()).toEqual([]);
  expect(findSegments).toHaveBeenCalledTimes(2);

  act(() => void app.runtime.store.dispatch(changeSettings({ trafficDefault: true })));
  expect(screen.getByRole('switch', { name: 'Traffic' })).toBeChecked();
});

test('incident icons follow socket events, and a reconnection fetches what was missed', async () => {
  const { socket } = await renderTripApp();
  let incidents = [createIncident(100)];
  socket.setHandler('incident:subscribe-viewport', () => ({ ok: true, incidents }));
  const getIconLabels = () =>
    screen
      .queryAllByLabelText(/^(Roadworks|Accident|Hazard)$/)
      .map(({ props }) => props.accessibilityLabel);

  await showViewport(0);
  act(() => socket.emitEvent('incident:new', createIncident(200, { type: 'accident' })));
  expect(getIconLabels()).toEqual(['Roadworks', 'Accident']);
  act(() => socket.emitEvent('incident:update', createIncident(100, { status: 'hidden' })));
  expect(getIconLabels()).toEqual(['Accident']);

  act(() => socket.dropConnection());
  incidents = [createIncident(300, { type: 'hazard' })];
  await act(async () => socket.restoreConnection());
  expect(getIconLabels()).toEqual(['Hazard']);
});

test('the detail sheet shows the comment and age, and takes one vote from each account', async () => {
  const app = await renderSignedInApp();
  await showViewport(900);
  act(() =>
    app.socket.emitEvent(
      'incident:new',
      createIncident(900, { comment: 'Right lane <b>closed</b>' }),
    ),
  );

  await pressControl('Roadworks');
  expect(screen.getByText('Right lane <b>closed</b>')).toBeOnTheScreen();
  expect(screen.getByText('Reported 12 min ago')).toBeOnTheScreen();
  await pressControl('Still there');

  await screen.findByText('Confirmed by 1 driver');
  expect(app.api.incidents.sendVote.mock.calls).toEqual([['incident-900', 'confirm']]);
  expect(screen.queryByText('Still there')).toBeNull();

  await act(async () => {
    app.runtime.store.dispatch(clearUserData());
    signInDriver(app.runtime, 'second-driver');
  });
  expect(screen.getByText('Still there')).toBeOnTheScreen();
});

test('subscribes to the route, warns of an incident on it, and asks "Still there?" after passing', async () => {
  const app = await renderSignedInApp();
  const getSubscribedRoute = () =>
    app.socket.sentEvents.findLast(({ event }) => event === 'incident:subscribe-route').payload
      .polyline;
  app.socket.setHandler('incident:subscribe-route', () => ({
    ok: true,
    incidents: [createIncident(900)],
  }));
  await startGuidance(app);
  expect(getSubscribedRoute()).toHaveLength(3);

  await driveEast(app, 0, 120);
  expect(screen.getByText(/^Roadworks in (780|800)\sm$/)).toBeOnTheScreen();
  await driveEast(app, 120, 980);
  expect(screen.getByText('Roadworks. Still there?')).toBeOnTheScreen();
  await pressControl('Not there');
  await screen.findByText('Thanks for letting other drivers know');
  expect(app.api.incidents.sendVote).toHaveBeenCalledWith('incident-900', 'dismiss');
  expect(screen.queryByText('Roadworks. Still there?')).toBeNull();

  await act(async () => app.runtime.services.guidance.endGuidance());
  expect(getSubscribedRoute()).toBeNull();
});

test('a report takes two taps, and has the position and direction of the first', async () => {
  const app = await renderSignedInApp();
  await startGuidance(app);
  await driveEast(app, 0, 100);
  await pressControl('Report incident');
  await driveEast(app, 100, 300);
  await pressControl('Accident');

  await screen.findByText('Report sent. Thank you');
  const [report] = app.api.incidents.sendReport.mock.lastCall;
  expect(report).toMatchObject({ type: 'accident', heading: expect.closeTo(90, 0) });
  expect(getDistanceM(report, getRoutePoint(100))).toBeLessThan(2);
});

test('a report from a standing car has the direction of the route', async () => {
  const app = await renderSignedInApp();
  await startGuidance(app);
  await pressControl('Report incident');
  await pressControl('Accident');
  await screen.findByText('Report sent. Thank you');
  expect(app.api.incidents.sendReport.mock.lastCall[0].heading).toBeCloseTo(90, 0);
});

test.each([
  ['has not moved since the launch', 0, 0, undefined],
  ['has just stopped', 100, 110, 90],
  ['was driven elsewhere while the app was closed', 100, 1500, undefined],
])('the direction of a report from a car that %s', async (_name, drivenM, offsetM, heading) => {
  const app = await renderSignedInApp();
  await driveEast(app, 0, drivenM);
  await act(async () => {
    app.clock.advanceTime(300_000);
    app.location.emitFix({ ...getRoutePoint(offsetM), speedKmh: 0 });
  });
  await pressControl('Report incident');
  await pressControl('Accident');
  await screen.findByText('Report sent. Thank you');
  const [report] = app.api.incidents.sendReport.mock.lastCall;
  expect(getDistanceM(report, getRoutePoint(offsetM))).toBeLessThan(2);
  expect(report.heading).toBe(heading);
});

test('no report is offered with the approximate location permission', async () => {
  await renderSignedInApp({ locationAccess: { isPrecise: false } });
  await pressControl('Report incident');
  expect(screen.getByText(/A report needs your exact position/)).toBeOnTheScreen();
});

test('no report is offered while the position is not trusted', async () => {
  const app = await renderSignedInApp();
  await startGuidance(app);
  await driveEast(app, 0, 200, { accuracyM: 80 });
  await pressControl('Report incident');
  expect(screen.getByText(/needs your exact position/)).toBeOnTheScreen();
  expect(screen.queryByText('Accident')).toBeNull();
});

test('a comment is checked as it is typed, and is kept after a refusal or an attempt to close', async () => {
  const app = await renderSignedInApp();
  app.api.incidents.sendReport.mockRejectedValue(new ApiError('RATE_LIMITED', { retryAfterS: 42 }));
  await pressControl('Report incident');
  await pressControl('Add a comment');
  const getCommentField = () => screen.getByLabelText('Comment (optional)');

  for (const invalidComment of ['x'.repeat(141), 'see t.me/x']) {
    fireEvent.changeText(getCommentField(), invalidComment);
    expect(screen.getByRole('button', { name: 'Hazard' })).toBeDisabled();
  }
  fireEvent.changeText(getCommentField(), 'Ice');
  await pressControl('Hazard');
  await screen.findByText(/^Wait 42/);
  await pressControl('Close');
  await pressControl('Keep editing');

  expect(getCommentField()).toHaveDisplayValue('Ice');
});

test('a signed-out driver is asked to sign in before reporting', async () => {
  await renderTripApp();
  await pressControl('Report incident');
  expect(screen.getByText('Sign in to warn other drivers')).toBeOnTheScreen();
  expect(screen.queryByText('Accident')).toBeNull();
});

test('selecting an incident that has just expired leaves the driving controls on screen', async () => {
  const app = await renderTripApp();
  await startGuidance(app);
  await driveEast(app, 0, 100);

  await act(async () => app.runtime.store.dispatch(openIncidentDetails('expired-incident')));

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});
