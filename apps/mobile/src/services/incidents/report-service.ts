import {
  type IncidentReport,
  incidentReportSchema,
  QUEUED_REPORT_LIFETIME_S,
} from '@virage/contracts';
import { z } from 'zod';

import {
  ApiError,
  formatErrorMessage,
  hasErrorCode,
  isRetryableError,
} from '../../lib/api-error.ts';
import type { Unsubscribe } from '../../ports/subscription.ts';
import { selectCurrentUser } from '../../store/auth-session-slice.ts';
import {
  dequeueReport,
  enqueueReports,
  type QueuedReport,
  receiveIncidents,
  selectQueuedReports,
} from '../../store/incidents-slice.ts';
import { runAuthorized } from '../auth/run-authorized.ts';
import type { ServiceContext } from '../service-context.ts';
import { persistState } from '../storage/persist-state.ts';
import { createValidItemsSchema } from '../storage/stored-value.ts';

const RETRY_DELAY_MS = 15_000;

const queuedReportSchema = z.object({
  authorId: z.string(),
  report: incidentReportSchema.required({ id: true, createdAt: true }),
});

/** Sends incident reports, and queues those that cannot reach the server. */
export function createReportService(context: ServiceContext) {
  const { api, store, i18n, showToast } = context;
  const { clock, isOnline } = context.dependencies;
  let isFlushing = false;
  let rateLimitEndMs = 0;
  let cancelScheduledFlush: Unsubscribe | undefined;

  async function sendReport(report: IncidentReport): Promise<void> {
    const incident = await runAuthorized(context, () => api.incidents.sendReport(report));
    store.dispatch(receiveIncidents([incident]));
  }

  async function processQueuedReport({ authorId, report }: QueuedReport): Promise<void> {
    const type = i18n.t(`incidents.types.${report.type}`);
    if (clock.getTimeMs() - Date.parse(report.createdAt) >= QUEUED_REPORT_LIFETIME_S * 1000) {
      store.dispatch(dequeueReport(report.id));
      return showToast(i18n.t('incidents.report.dropped', { type }), 'warning');
    }
    const isAuthorSignedIn = selectCurrentUser(store.getState())?.id === authorId;
    if (!isOnline.getValue() || !isAuthorSignedIn || clock.getTimeMs() < rateLimitEndMs) return;

    try {
      await sendReport({ ...report, sentAt: new Date(clock.getTimeMs()).toISOString() });
      showToast(i18n.t('incidents.report.sent'), 'success');
    } catch (error) {
      if (error instanceof ApiError && error.retryAfterS) {
        rateLimitEndMs = clock.getTimeMs() + error.retryAfterS * 1000;
      }
      if (isRetryableError(error) || hasErrorCode(error, 'UNAUTHORIZED')) return;
      const reason = formatErrorMessage(error, i18n);
      showToast(i18n.t('incidents.report.refused', { type, reason }), 'error');
    }
    store.dispatch(dequeueReport(report.id));
  }

  async function sendQueuedReports(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    for (const queuedReport of selectQueuedReports(store.getState())) {
      await processQueuedReport(queuedReport);
    }
    isFlushing = false;
    scheduleFlush();
  }

  function scheduleFlush(): void {
    cancelScheduledFlush?.();
    if (selectQueuedReports(store.getState()).length === 0) return;
    cancelScheduledFlush = clock.startTimeout(() => void sendQueuedReports(), RETRY_DELAY_MS);
  }

  /** Rejects with the server's refusal. The report's `id` makes a retry after a lost response safe. */
  async function submitReport(report: QueuedReport['report']): Promise<'sent' | 'queued'> {
    const author = selectCurrentUser(store.getState());
    if (!author) throw new ApiError('UNAUTHORIZED');
    if (isOnline.getValue()) {
      try {
        // The server dates a live report itself, so that a wrong clock on the phone cannot expire it.
        await sendReport({ ...report, createdAt: undefined });
        return 'sent';
      } catch (error) {
        if (!hasErrorCode(error, 'NO_CONNECTION', 'SERVICE_UNAVAILABLE')) throw error;
      }
    }
    store.dispatch(enqueueReports([{ authorId: author.id, report }]));
    scheduleFlush();
    return 'queued';
  }

  async function startReportQueue(): Promise<void> {
    await persistState(context, {
      key: 'queued-reports',
      version: 1,
      schema: createValidItemsSchema(queuedReportSchema),
      select: selectQueuedReports,
      restore: enqueueReports,
    });
    isOnline.subscribe(() => void sendQueuedReports());
    void sendQueuedReports();
  }

  return { submitReport, startReportQueue };
}
