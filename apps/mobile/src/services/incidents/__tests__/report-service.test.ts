import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { createFakeDependencies } from '../../../../test/fake-dependencies.ts';
import { createAppRuntime } from '../../../app/create-app-runtime.ts';
import { ApiError } from '../../../lib/api-error.ts';
import { updateSession } from '../../../store/auth-session-slice.ts';
import { selectQueuedReports } from '../../../store/incidents-slice.ts';
import { selectToast } from '../../../store/toast-slice.ts';

const sendReport = jest.fn();

async function startOfflinePhone({ userId = 'author', ...options } = {}) {
  const device = createFakeDependencies({ api: { incidents: { sendReport } }, ...options });
  device.isOnline.setValue(false);
  const { store, services, ready } = createAppRuntime(device.dependencies);
  await ready;
  store.dispatch(updateSession({ token: 'token', user: { id: userId } }));

  return {
    ...device,
    getQueuedIds: () => selectQueuedReports(store.getState()).map(({ report }) => report.id),
    getToastMessage: () => selectToast(store.getState())?.message,
    submitReport: (id) => services.incidentReports.submitReport(createReport(id)),
    async advanceSeconds(durationS) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        device.clock.advanceTime(1000);
        await jest.advanceTimersByTimeAsync(0);
      }
    },
  };
}

function createReport(id) {
  return {
    id,
    type: 'hazard',
    lat: 48.11,
    lng: -1.68,
    heading: 90,
    createdAt: '2026-06-15T10:00:00.000Z',
  };
}

const getSentIds = () => sendReport.mock.calls.map(([report]) => report.id);

beforeEach(() => {
  jest.useFakeTimers();
  sendReport.mockReset().mockImplementation(async (report) => ({ ...report, status: 'active' }));
});
afterEach(() => void jest.clearAllTimers());

test('a queued report survives a restart, and is sent once with its original position and time', async () => {
  const firstPhone = await startOfflinePhone();
  expect(await firstPhone.submitReport('first')).toBe('queued');
  await firstPhone.advanceSeconds(1);

  const phone = await startOfflinePhone({ storageEntries: firstPhone.storageEntries });
  await phone.advanceSeconds(300);
  phone.isOnline.setValue(true);
  phone.isOnline.setValue(true);
  await phone.advanceSeconds(60);

  expect(sendReport.mock.calls).toEqual([
    [{ ...createReport('first'), sentAt: '2026-06-15T10:05:00.000Z' }],
  ]);
  expect(phone.getQueuedIds()).toEqual([]);
});

test('queued reports wait for the rate limit', async () => {
  const phone = await startOfflinePhone();
  await phone.submitReport('first');
  await phone.submitReport('second');
  sendReport.mockRejectedValueOnce(new ApiError('RATE_LIMITED', { retryAfterS: 60 }));

  phone.isOnline.setValue(true);
  await phone.advanceSeconds(59);
  expect(getSentIds()).toEqual(['first']);
  await phone.advanceSeconds(20);
  expect(getSentIds()).toEqual(['first', 'first', 'second']);
});

test('a report whose response is lost is repeated with the same id', async () => {
  const phone = await startOfflinePhone();
  phone.isOnline.setValue(true);
  sendReport.mockRejectedValueOnce(new ApiError('NO_CONNECTION'));
  expect(await phone.submitReport('first')).toBe('queued');
  await phone.advanceSeconds(60);
  expect(getSentIds()).toEqual(['first', 'first']);
});

test('a report is dropped after 10 minutes, with a notice', async () => {
  const phone = await startOfflinePhone();
  await phone.submitReport('first');
  await phone.advanceSeconds(599);
  expect(phone.getQueuedIds()).toEqual(['first']);

  await phone.advanceSeconds(1);
  phone.isOnline.setValue(true);
  await phone.advanceSeconds(1);
  expect(phone.getToastMessage()).toMatch(/“Hazard”.*dropped/);
  expect(sendReport).not.toHaveBeenCalled();
});

test('a refused report leaves the queue, with the reason', async () => {
  const phone = await startOfflinePhone();
  await phone.submitReport('first');
  sendReport.mockRejectedValue(new ApiError('FEATURE_DISABLED'));
  phone.isOnline.setValue(true);
  await phone.advanceSeconds(60);
  expect(getSentIds()).toEqual(['first']);
  expect(phone.getToastMessage()).toMatch(/wasn’t accepted\. \w+/);
});

test("another account does not send the first one's report", async () => {
  const firstPhone = await startOfflinePhone();
  await firstPhone.submitReport('first');
  await firstPhone.advanceSeconds(1);

  const phone = await startOfflinePhone({
    storageEntries: firstPhone.storageEntries,
    userId: 'other',
  });
  phone.isOnline.setValue(true);
  await phone.advanceSeconds(60);
  expect(sendReport).not.toHaveBeenCalled();
});
