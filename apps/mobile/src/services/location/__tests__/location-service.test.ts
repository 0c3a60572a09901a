import { expect, test } from '@jest/globals';

import {
  selectCoarsePosition,
  selectLocationStatus,
  selectPosition,
} from '../../../store/location-slice.ts';
import { flushPromises, startHeadlessPhone } from '../../guidance/__tests__/headless-phone.ts';

test.each([
  [{ foregroundPermission: 'undetermined' }, 'undetermined', []],
  [{ foregroundPermission: 'denied' }, 'denied', []],
  [{ areServicesEnabled: false }, 'services_off', []],
  [{ isPrecise: false }, 'approximate', ['balanced']],
  [{}, 'granted', ['balanced']],
])(
  'the access %j has the status %s',
  async (locationAccess, expectedStatus, expectedAccuracies) => {
    const phone = await startHeadlessPhone({ locationAccess });
    expect(phone.selectState(selectLocationStatus)).toBe(expectedStatus);
    expect(phone.getWatchedAccuracies()).toEqual(expectedAccuracies);
  },
);

test('turning location services on is noticed without leaving the app', async () => {
  const phone = await startHeadlessPhone({ locationAccess: { areServicesEnabled: false } });
  await phone.runtime.services.location.openSettings();
  expect(phone.systemLinks.openLocationSettings).toHaveBeenCalled();
  phone.location.setAccess({ areServicesEnabled: true });
  phone.clock.advanceTime(3000);
  await flushPromises();
  expect(phone.getWatchedAccuracies()).toEqual(['balanced']);
});

test('a permission that was withdrawn in the system settings clears the position', async () => {
  const phone = await startHeadlessPhone();
  await phone.sendFix({ lat: 48, lng: -1 });
  phone.isInForeground.setValue(false);
  phone.location.setAccess({ foregroundPermission: 'denied' });
  phone.isInForeground.setValue(true);
  await flushPromises();
  expect(phone.selectState(selectPosition)).toBeUndefined();
  expect(phone.getWatchedAccuracies()).toEqual([]);
});

test('the coarse position changes only after 100 m', async () => {
  const phone = await startHeadlessPhone();
  await phone.sendFix({ lat: 48, lng: -1 });
  await phone.sendFix({ lat: 48.0008, lng: -1 });
  expect(phone.selectState(selectCoarsePosition)).toEqual({ lat: 48, lng: -1 });
  await phone.sendFix({ lat: 48.001, lng: -1 });
  expect(phone.selectState(selectCoarsePosition)).toEqual({ lat: 48.001, lng: -1 });
});
